/**
 * The one definition of access that has not ended yet: what a lock may hold that is no longer wanted.
 * Status, Needs attention, reserved PINs, retries and the order of delivery all follow from it.
 */
import { mapValues, pick, uniqBy } from "es-toolkit";
import { admitsMore, ALWAYS, isExpired, lockTimeAt } from "../rules";
import { DOOR_COLUMNS, earlierValues, type DoorValues } from "./earlierValues";
import {
  grantVersion,
  heldBy,
  isPaused,
  OFF_SWITCH,
  type GrantIntent,
  type GrantRecord,
  type Method,
} from "./grant";
import { isReset, type Lock, type LockPairing } from "./lock";
import {
  DOOR_FIELDS,
  perSwitch,
  staysOnHold,
  type DoorField,
  type Receipt,
  type SwitchField,
} from "./receipt";
import { stampIn, ZERO_STAMP, type Stamp } from "./stamp";

type TrackedGrant = GrantIntent & Pick<GrantRecord, "held" | "parked" | "reach">;
export type LockAsReported = LockPairing &
  Pick<Lock, "contents" | "capacity" | "slots_used" | "clock_error_minutes" | "hub">;

/** One PIN, tag, finger or app account. */
export interface WayIn {
  method: Method;
  /** The sealed PIN, the credential's id or the account's address; `UNKNOWN_VALUE` if not known. */
  value: string;
}

export interface StillOpens {
  /** Ways in that the grant no longer has. */
  withdrawn: WayIn[];
  /** Ways in that it has, but that open although it is revoked or paused, or outside its times. */
  unrestricted: WayIn[];
  /** The lock's last receipt shows it. Otherwise it may have arrived since, and nobody knows. */
  confirmed: boolean;
}

export const UNKNOWN_VALUE = "?";

/** What a field is under the zero stamp, unless an instant code has filled it. */
const BLANK: DoorValues = {
  code_enc: null,
  ...ALWAYS,
  paused: false,
  invite_email: null,
  ...perSwitch(() => false),
};
/** What a field must be taken for when its value is not known: whatever opens most. */
const WIDEST: DoorValues = { ...BLANK, code_enc: UNKNOWN_VALUE, invite_email: UNKNOWN_VALUE };

/** The lock merges field by field, so its row may be any combination of these. */
type PossibleRow = Record<DoorField, DoorValues[]> & { credentials: WayIn[] };

/**
 * Null when the lock opens for nothing of this grant, now or later, that the owner has ended.
 * `samePins` are other sealed forms of its PIN, which only the holder of the lock's key can tell.
 */
export function stillOpens(
  grant: TrackedGrant,
  lock: LockAsReported,
  now: number,
  samePins: string[] = []
): StillOpens | null {
  const held = heldBy(lock, grant.held);
  if (isReset(lock) || held?.deleted || wasNeverSent(grant)) return null;
  if (!held && isAsIssued(grant, now)) return null;
  if (held?.contested && staysOnHold(grantVersion(grant), held)) return null;
  const refusal = held && refusalStands(held, lock) ? held.err : undefined;
  if (refusal === "slot_full") return null;

  // A row that is on hold opens nothing, and even an older frame may replace it.
  const row = held?.suspended ? null : held;
  const wanted = wantedValues(grant, row);
  const pins = [wanted.code_enc, ...samePins];
  // A slow clock keeps access open past its end, and so does a hub that has not cleared the PIN.
  const appliedAt = lock.hub?.schedules_applied_at ?? now;
  const time = { now, atLock: Math.min(now, lockTimeAt(lock, now), appliedAt) };
  const possible = unwanted(grant, wanted, pins, possibleRow(grant, row, refusal), time);
  if (!possible) return null;
  const reported = reportedRow(grant, row);
  return { ...possible, confirmed: !!reported && !!unwanted(grant, wanted, pins, reported, time) };
}

/** Drops the earlier values that no lock can hold any more. */
export function pruneEarlierValues<Grant extends TrackedGrant>(grant: Grant): Grant {
  const { held } = grant;
  const row = held?.suspended ? null : held;
  const listed = held?.deleted || wasNeverSent(grant) ? [] : earlierValues(grant);
  return { ...grant, earlier: listed.filter(({ field, stamp }) => stamp >= stampIn(row, field)) };
}

/** Nothing of it has ended. Most waiting grants are like this, so they skip the work below. */
function isAsIssued(grant: GrantIntent, now: number): boolean {
  const isEdited =
    earlierValues(grant).length > 0 || grant.credentials.some(({ removed }) => removed);
  return !grant.revoked && !isEdited && !isExpired(grant, now);
}

/** Nobody has taken the grant to the lock, and nobody can still take an older state of it. */
function wasNeverSent({ reach, parked, held }: TrackedGrant): boolean {
  return !held && (reach === "device" || (reach === "server" && parked));
}

/** A refused frame is tried again, by anyone, once the lock's contents have changed. */
function refusalStands(held: Receipt, lock: LockAsReported): boolean {
  // A hub tries again by itself, also while nobody hears from it.
  if (lock.hub) return false;
  const isStillFull = held.err === "slot_full" && lock.slots_used >= lock.capacity;
  return isStillFull || held.tried === lock.contents;
}

/** A field that another device has since changed on the lock is wanted as it is there. */
function wantedValues(grant: GrantIntent, row: Receipt | null): DoorValues {
  return DOOR_FIELDS.filter(
    (field) => stampIn(row, field) > stampIn(grant, field)
  ).reduce<DoorValues>(
    (values, field) => ({ ...values, ...pick(WIDEST, DOOR_COLUMNS[field]) }),
    grant
  );
}

/** Only the field's own columns mean anything in the result. */
function valuesAt(grant: GrantIntent, field: DoorField, stamp: Stamp): DoorValues {
  if (stamp === stampIn(grant, field)) return grant;
  const known = grant.earlier?.find((one) => one.field === field && one.stamp === stamp)?.values;
  return known ? { ...WIDEST, ...known } : WIDEST;
}

function heldValues(grant: GrantIntent, row: Receipt, field: DoorField): DoorValues {
  const stamp = stampIn(row, field);
  const isUnset = stamp === ZERO_STAMP && !grant.instant;
  const isEmpty = isUnset || (field === "pin" && row.err === "duplicate");
  return isEmpty ? BLANK : valuesAt(grant, field, stamp);
}

function heldCredentials(grant: GrantIntent, row: Receipt | null): WayIn[] {
  return (row?.credentials ?? [])
    .filter((id) => !row?.missing?.includes(id))
    .map((value) => ({
      method: grant.credentials.find(({ id }) => id === value)?.kind ?? "nfc",
      value,
    }));
}

/** The row as its last receipt shows it, if it has a slot and all of its values are known. */
function reportedRow(grant: GrantIntent, row: Receipt | null): PossibleRow | null {
  if (row?.slot === undefined) return null;
  const fields = mapValues(DOOR_COLUMNS, (_, field) => [heldValues(grant, row, field)]);
  if (Object.values(fields).some(([values]) => values === WIDEST)) return null;
  return { ...fields, credentials: heldCredentials(grant, row) };
}

/** That row, and whatever may have reached it since. */
function possibleRow(
  grant: GrantIntent,
  row: Receipt | null,
  refusal: Receipt["err"]
): PossibleRow {
  const earlier = earlierValues(grant);
  const fields = mapValues(DOOR_COLUMNS, (_, field) => {
    const since = stampIn(row, field);
    const held = row?.slot === undefined ? [] : [heldValues(grant, row, field)];
    // A row without a slot, or without its PIN, keeps the stamp and can still take that value.
    const lacksValue = held.length === 0 || (field === "pin" && row?.err !== refusal);
    const later = [
      ...earlier.filter((one) => one.field === field),
      { stamp: stampIn(grant, field) },
    ]
      .filter(({ stamp }) => stamp > since || (stamp === since && lacksValue))
      .map(({ stamp }) => valuesAt(grant, field, stamp));
    return [...held, ...later];
  });
  const mayHaveRetried = row?.err && row.err !== refusal;
  const named = [row?.credentials, row?.dropped].flat();
  const added = grant.credentials
    .filter(({ id }) => !named.includes(id) || (mayHaveRetried && row.missing?.includes(id)))
    .map(({ kind, id }) => ({ method: kind, value: id }));
  return { ...fields, credentials: [...heldCredentials(grant, row), ...added] };
}

function isSurelySet(row: PossibleRow, field: SwitchField | "paused"): boolean {
  return row[field].every((values) => values[field]);
}

function waysIn(row: PossibleRow): WayIn[] {
  const ways = (method: Method, values: (string | null)[]): WayIn[] =>
    values.flatMap((value) => (value === null ? [] : [{ method, value }]));
  const pins = row.pin.map(({ code_enc }) => code_enc);
  const accounts = row.ble.map(({ invite_email }) => invite_email);
  const isOn = ({ method }: WayIn): boolean => !isSurelySet(row, OFF_SWITCH[method]);
  return uniqBy(
    [...ways("pin", pins), ...row.credentials, ...ways("ble", accounts)].filter(isOn),
    ({ method, value }) => method + value
  );
}

function unwanted(
  grant: GrantIntent,
  wanted: DoorValues,
  wantedPins: (string | null)[],
  row: PossibleRow,
  { now, atLock }: { now: number; atLock: number }
): Omit<StillOpens, "confirmed"> | null {
  const schedules = row.schedule.filter((schedule) => !isExpired(schedule, atLock));
  if (schedules.length === 0 || isSurelySet(row, "paused") || isSurelySet(row, "person_paused"))
    return null;

  const isWithdrawn = ({ method, value }: WayIn): boolean => {
    if (wanted[OFF_SWITCH[method]]) return true;
    if (method === "pin") return !wantedPins.includes(value);
    if (method === "ble") return value !== wanted.invite_email;
    return grant.credentials.some(({ id, removed }) => id === value && removed);
  };
  const admitsTooMuch =
    grant.revoked ||
    isPaused(wanted) ||
    isExpired(wanted, now) ||
    schedules.some((held) => admitsMore(held, wanted, now));
  const ways = waysIn(row);
  const withdrawn = ways.filter(isWithdrawn);
  const unrestricted = admitsTooMuch ? ways.filter((way) => !isWithdrawn(way)) : [];
  return withdrawn.length + unrestricted.length > 0 ? { withdrawn, unrestricted } : null;
}
