import { isEqual, pick } from "es-toolkit";
import { z } from "zod";
import { isExpired, scheduleShape, type Schedule } from "../rules";
import { idSchema } from "./fields";
import type { GrantIntent } from "./grant";
import {
  mergeByKey,
  mergeRegisters,
  registersSchema,
  type ConflictRule,
  type Register,
} from "./registers";
import { stampSchema, ZERO_STAMP, type Stamp } from "./stamp";

const passDoorSchema = z.object({
  /** Each grant that this door was ever given, with the stamp of that. Only the newest can stand. */
  grants: z.record(idSchema, stampSchema),
  fields: registersSchema,
});
export type PassDoor = z.infer<typeof passDoorSchema>;

/** One person's access to some doors, at one set of times. */
export const passSchema = z.object({
  /** The person's revocation stamp when it was made. */
  made_under: stampSchema,
  /** Final. */
  revoked: z.boolean(),
  /** Made for a grant from version 0.1.0 or a previous owner, whose PIN and account it holds. */
  adopted: z.boolean().optional(),
  fields: registersSchema,
  /** By lock id. */
  doors: z.record(idSchema, passDoorSchema),
});
export type Pass = z.infer<typeof passSchema>;

const higher = (a: Stamp, b: Stamp): Stamp => (a > b ? a : b);

/** Whether the door was last taken away or given, as a register. */
function revokedState({ grants, fields: { revoked } }: PassDoor): Register<boolean> {
  const given = Object.values(grants).reduce(higher, ZERO_STAMP);
  return revoked && revoked.stamp > given
    ? revoked
    : { value: false, stamp: given, seen: revoked?.stamp };
}

function mergeDoors(ours: PassDoor, theirs: PassDoor, rule?: ConflictRule): PassDoor {
  const { revoked } = mergeRegisters(
    { revoked: revokedState(ours) },
    { revoked: revokedState(theirs) },
    rule
  );
  return {
    grants: mergeByKey(ours.grants, theirs.grants, higher),
    fields: {
      ...mergeRegisters(ours.fields, theirs.fields, rule),
      ...(revoked?.value && { revoked }),
    },
  };
}

export function mergePasses(ours: Pass, theirs: Pass, rule?: ConflictRule): Pass {
  return {
    ...theirs,
    made_under: ours.made_under < theirs.made_under ? ours.made_under : theirs.made_under,
    revoked: ours.revoked || theirs.revoked,
    fields: mergeRegisters(ours.fields, theirs.fields, rule),
    doors: mergeByKey(ours.doors, theirs.doors, (a, b) => mergeDoors(a, b, rule)),
  };
}

/** The door has been taken away, or given again, since it got this grant. */
export function isGrantSuperseded({ grants, fields }: PassDoor, grantId: string): boolean {
  const given = grants[grantId]!;
  return (fields.revoked?.stamp ?? "") > given || Object.values(grants).some((at) => at > given);
}

const SCHEDULE_COLUMNS = Object.keys(scheduleShape) as (keyof Schedule)[];

/** Only the schedule of a grant or a view. */
export function scheduleOf(holder: Schedule): Schedule {
  return pick(holder, SCHEDULE_COLUMNS);
}

export function isSameSchedule(a: Schedule, b: Schedule): boolean {
  return a.valid_to === b.valid_to && isEqual(scheduleOf(a), scheduleOf(b));
}

/** The pass's own times or, if every door is an exception to them, those of its first door. */
export function passSchedule(pass: Pass | undefined, atDoors: Schedule[]): Schedule {
  const own = pass?.fields.schedule?.value;
  const applies = own && (atDoors.length === 0 || atDoors.some((at) => isSameSchedule(at, own)));
  return applies ? own : scheduleOf(atDoors[0]!);
}

/** The same on all of an account's devices, and unlike that of any other owner of the lock. */
export function adoptionPassId(accountId: string, grantId: string): string {
  return accountId.slice(0, 8) + grantId.slice(8);
}

/**
 * What "Extend" moves: the passes that run or are to come, or else those that ended last. Of several
 * stays only the last counts, so that an earlier one never grows over the gap between them.
 */
export function latestOf<Item extends Schedule>(
  passes: Item[],
  grants: Pick<GrantIntent, "revoked" | "changed_at">[],
  now: number
): Item[] {
  const endOf = ({ valid_to }: Schedule): number => valid_to ?? Infinity;
  const current = passes.filter((pass) => !isExpired(pass, now));
  if (current.length === 0) {
    // If a later stay was revoked, the one before it is not the last.
    const revocations = grants.filter(({ revoked }) => revoked).map(({ changed_at }) => changed_at);
    const last = Math.max(...passes.map(endOf), ...revocations);
    return passes.filter((pass) => endOf(pass) === last);
  }
  const lastStart = Math.max(...current.map(({ valid_from }) => valid_from ?? 0));
  return current.filter((pass) => endOf(pass) > lastStart);
}
