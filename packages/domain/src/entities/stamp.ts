import { z } from "zod";

/** Ten hex digits of counter, a dot, eight of device id: text order is stamp order. */
export const stampSchema = z.string().regex(/^[0-9a-f]{10}\.[0-9a-f]{8}$/);
export type Stamp = string;
export const ZERO_STAMP: Stamp = "0000000000.00000000";

/** The counter follows the clock, so the later of two offline edits wins, but never falls back. */
export function nextStamp(seen: Stamp[], deviceId: string, now: number): Stamp {
  const counter = Math.max(Math.floor(now / 1000), ...seen.map((stamp) => stampCounter(stamp) + 1));
  return `${counter.toString(16).padStart(10, "0")}.${deviceId}`;
}

export function stampJustAbove(stamp: Stamp): Stamp {
  return nextStamp([stamp], stampDevice(stamp), 0);
}

export function stampDevice(stamp: Stamp): string {
  return stamp.slice(11);
}

const MOST_SECONDS_AHEAD = 120;

/** A fast clock made this stamp or one before it, so it does not say when its edit was made. */
export function isStampAhead(stamp: Stamp, now: number): boolean {
  return stampCounter(stamp) > now / 1000 + MOST_SECONDS_AHEAD;
}

function stampCounter(stamp: Stamp): number {
  return parseInt(stamp.slice(0, 10), 16);
}

/** Roughly when a stamp was made. */
export const stampTime = (stamp: Stamp): number => stampCounter(stamp) * 1000;

export interface Stamped<Field extends string> {
  /** A field that is left out has the zero stamp. */
  stamps: Partial<Record<Field, Stamp>>;
  /** The owner's MAC of a field's value and stamp, which travels with them. */
  proofs?: Partial<Record<Field, string>>;
}

export function stampIn(record: Pick<Version, "stamps"> | null, field: string): Stamp {
  return record?.stamps?.[field] ?? ZERO_STAMP;
}

/** Takes each field from the side with the higher stamp. Phone, server and lock all merge by this. */
export function mergeStamped<
  Field extends string,
  Theirs extends Stamped<Field>,
  Ours extends Theirs,
>(ours: Ours, theirs: Theirs, columns: Record<Field, readonly (keyof Theirs)[]>): Ours {
  const merged: Theirs = { ...ours, stamps: { ...ours.stamps } };
  for (const field of Object.keys(columns) as Field[]) {
    if (stampIn(theirs, field) <= stampIn(ours, field)) continue;
    merged.stamps[field] = theirs.stamps[field];
    for (const column of columns[field]) merged[column] = theirs[column];
    if (theirs.proofs?.[field]) merged.proofs = { ...merged.proofs, [field]: theirs.proofs[field] };
  }
  return merged as Ours;
}

export const proofSchema = z.string().regex(/^[0-9a-f]{16}\.[A-Za-z0-9+/]{22}==$/);

/** Which state of a record something is: what a frame carries, or what a lock holds. */
export interface Version {
  deleted?: boolean;
  stamps?: Partial<Record<string, Stamp>>;
  credentials?: string[];
  dropped?: string[];
}

/** True when merging `older` into `newer` would change nothing. */
export function covers(newer: Version, older: Version): boolean {
  if (newer.deleted || older.deleted) return newer.deleted === true;
  const dropped = newer.dropped ?? [];
  return (
    Object.entries(older.stamps ?? {}).every(
      ([field, stamp = ZERO_STAMP]) => stampIn(newer, field) >= stamp
    ) &&
    (older.dropped ?? []).every((id) => dropped.includes(id)) &&
    (older.credentials ?? []).every((id) => newer.credentials?.includes(id) || dropped.includes(id))
  );
}
