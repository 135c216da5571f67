/**
 * A receipt names stamps, not values. To tell what a lock that is behind would open for, a grant keeps
 * each value that was replaced, until a receipt shows that the lock has moved past it.
 */
import { pick, sortBy, uniqBy } from "es-toolkit";
import { z } from "zod";
import { emailSchema, scheduleShape } from "../rules";
import { idSchema, sealedSecretSchema } from "./fields";
import { DOOR_FIELDS, doorStampsSchema, perSwitch, switchesShape, type DoorField } from "./receipt";
import { proofSchema, stampIn, stampSchema, ZERO_STAMP, type Stamped } from "./stamp";

/** The stamped values that decide what a lock opens for. */
export const doorValuesSchema = z.object({
  code_enc: sealedSecretSchema.nullable(),
  ...scheduleShape,
  paused: z.boolean(),
  /** The account that may unlock by Bluetooth; null means no Bluetooth. */
  invite_email: emailSchema.nullable(),
  /** Absent until the lock is told whose the grant is. */
  pass_id: idSchema.optional(),
  ...switchesShape,
});
export type DoorValues = z.infer<typeof doorValuesSchema>;

export const DOOR_COLUMNS: Record<DoorField, readonly (keyof DoorValues)[]> = {
  pin: ["code_enc"],
  schedule: ["schedule_type", "valid_from", "valid_to", "weekly_windows", "once"],
  paused: ["paused"],
  ble: ["invite_email"],
  pass: ["pass_id"],
  ...perSwitch((field) => [field]),
};

const KEPT_PER_FIELD = 8;

const earlierValueSchema = z.object({
  field: doorStampsSchema.keyof(),
  stamp: stampSchema,
  /** The field's columns. Without them, it stands for any value up to this stamp. */
  values: doorValuesSchema.partial().optional(),
  proof: proofSchema.optional(),
});
export type EarlierValue = z.infer<typeof earlierValueSchema>;

export const earlierValuesSchema = z
  .array(earlierValueSchema)
  .max(KEPT_PER_FIELD * DOOR_FIELDS.length);

interface Edited extends DoorValues, Stamped<DoorField | "holder"> {
  earlier?: EarlierValue[];
  changed_at: number;
  created_at: number;
}

/** A grant that was saved without the list may have had any value in each field that was edited. */
export function earlierValues(grant: Edited): EarlierValue[] {
  const { earlier, stamps, changed_at, created_at } = grant;
  if (earlier || changed_at === created_at) return earlier ?? [];
  return DOOR_FIELDS.filter(
    (field) => ![ZERO_STAMP, stamps.holder].includes(stampIn(grant, field))
  ).map((field) => ({ field, stamp: ZERO_STAMP }));
}

/** The earlier values of two copies of a grant, with each value that loses when they merge. */
export function mergeEarlierValues(ours: Edited, theirs: Edited): EarlierValue[] {
  const listed = [...earlierValues(ours), ...earlierValues(theirs)];
  const isAlike = (field: DoorField): boolean => ours.stamps[field] === theirs.stamps[field];
  if (listed.length === 0 && DOOR_FIELDS.every(isAlike)) return listed;
  return DOOR_FIELDS.flatMap((field) => {
    const [older, newer] =
      stampIn(ours, field) < stampIn(theirs, field) ? [ours, theirs] : [theirs, ours];
    const all = listed.filter((one) => one.field === field && one.stamp < stampIn(newer, field));
    if (stampIn(older, field) < stampIn(newer, field)) {
      const values = pick(older, DOOR_COLUMNS[field]);
      const proof = older.proofs?.[field];
      all.push({ field, stamp: stampIn(older, field), values, ...(proof && { proof }) });
    }
    return all.length > 1 ? bounded(all) : all;
  });
}

/** The oldest value is the one that the lock is known to hold, so the newest lose their detail. */
function bounded(ofOneField: EarlierValue[]): EarlierValue[] {
  const sorted = sortBy(ofOneField, ["stamp", ({ values }) => !values]);
  const distinct = uniqBy(sorted, ({ stamp }) => stamp);
  if (distinct.length < KEPT_PER_FIELD) return distinct;
  return [...distinct.slice(0, KEPT_PER_FIELD - 1), pick(distinct.at(-1)!, ["field", "stamp"])];
}
