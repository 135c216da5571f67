/**
 * Of two edits that did not see each other, the later wins. When a wrong clock hides which that is,
 * the one that opens less is stamped again. No stamp is ever lowered, since a lock may have it.
 */
import {
  admitsMore,
  DOOR_FIELDS,
  GRANT_COLUMNS,
  isExpired,
  isStampAhead,
  mergeGrants,
  perSwitch,
  stampDevice,
  stampIn,
  ZERO_STAMP,
  type ConflictRule,
  type DoorField,
  type GrantRecord,
  type Lock,
  type RegisterName,
  type Schedule,
} from "@smartlock/domain";
import { pick } from "es-toolkit";
import type { KeyContext } from "../keys/context";
import { isGrantProven } from "../keys/proofs";
import type { Entry, PendingOp } from "../storage/tables";
import { restamp, withChangeTime } from "./stamping";

const endOf = (schedule: Schedule): number => schedule.valid_to ?? Infinity;

const SHUTS_DOOR: Record<DoorField, (grant: GrantRecord, now: number) => boolean> = {
  pin: (grant) => grant.code_enc === null,
  schedule: isExpired,
  paused: (grant) => grant.paused,
  ble: (grant) => grant.invite_email === null,
  pass: () => false,
  ...perSwitch((field) => (grant: GrantRecord) => !!grant[field]),
};

function opensLess(field: DoorField, a: GrantRecord, b: GrantRecord, now: number): boolean {
  if (field !== "schedule") return SHUTS_DOOR[field](a, now) && !SHUTS_DOOR[field](b, now);
  return hasFewerTimes(a, b, now);
}

function hasFewerTimes(a: Schedule, b: Schedule, now: number): boolean {
  if (endOf(a) !== endOf(b)) return endOf(a) < endOf(b);
  return admitsMore(b, a, now) && !admitsMore(a, b, now);
}

/** `grant` with a field of `source`, stamped above all that is known of it. */
function reassert(
  context: KeyContext,
  lock: Lock,
  grant: GrantRecord,
  source: GrantRecord,
  field: DoorField
): GrantRecord {
  const key = context.keyring.usableKey(lock);
  if (!key || grant.revoked || !isGrantProven(context.keyring, lock, source)) return grant;
  const edited = { ...grant, ...pick(source, GRANT_COLUMNS[field]) };
  return withChangeTime(context, restamp(context, key, edited, [field], grant));
}

/** Merges this device's copy, with any unsent edits, and the server's. */
export function mergeWithUnsentEdits(
  context: KeyContext,
  lock: Lock,
  { record: ours, op }: Entry<GrantRecord>,
  theirs: GrantRecord
): GrantRecord {
  let merged = mergeGrants(ours, theirs);
  if (!op?.base) return merged;
  const now = context.now();
  for (const field of DOOR_FIELDS) {
    const [loser, winner] =
      stampIn(ours, field) < stampIn(theirs, field) ? [ours, theirs] : [theirs, ours];
    const [lower, higher] = [stampIn(loser, field), stampIn(winner, field)];
    const bothEdited =
      lower > (op.base[field] ?? ZERO_STAMP) && stampDevice(lower) !== stampDevice(higher);
    const isOrderUnknown = op.misdated || isStampAhead(higher, now);
    if (bothEdited && isOrderUnknown && opensLess(field, loser, winner, now)) {
      merged = reassert(context, lock, merged, loser, field);
    }
  }
  return merged;
}

/**
 * For a grant that has just got a new receipt. An end of access that had not reached the lock is
 * stamped again if a fast device got there first. Returns the same object if there is none.
 */
export function keepEndedAccess(
  context: KeyContext,
  lock: Lock,
  before: GrantRecord,
  grant: GrantRecord
): GrantRecord {
  const now = context.now();
  return DOOR_FIELDS.filter((field) => {
    const onLock = grant.held?.stamps?.[field] ?? ZERO_STAMP;
    const wasWaiting = (before.held?.stamps?.[field] ?? ZERO_STAMP) < stampIn(grant, field);
    const isOvertaken = onLock > stampIn(grant, field) && isStampAhead(onLock, now);
    return wasWaiting && isOvertaken && SHUTS_DOOR[field](grant, now);
  }).reduce((kept, field) => reassert(context, lock, kept, grant, field), grant);
}

function valueOpensLess(name: RegisterName, a: unknown, b: unknown, now: number): boolean {
  if (name === "schedule") return hasFewerTimes(a as Schedule, b as Schedule, now);
  if (name === "pin" || name === "ble") return a === null && b !== null;
  return a === true && b === false;
}

/** The same rule for a person's record, of which this device may have unsent edits. */
export function misdatedConflictRule(
  context: KeyContext,
  op: PendingOp | null
): ConflictRule | undefined {
  if (!op) return undefined;
  const now = context.now();
  return (name, winner, loser) => {
    const bothEdited =
      loser.stamp > (winner.seen ?? ZERO_STAMP) &&
      stampDevice(loser.stamp) !== stampDevice(winner.stamp);
    const isOrderUnknown = op.misdated || isStampAhead(winner.stamp, now);
    if (!bothEdited || !isOrderUnknown || !valueOpensLess(name, loser.value, winner.value, now))
      return winner;
    return { value: loser.value, stamp: context.stampAfter(winner.stamp), seen: winner.stamp };
  };
}
