import { z } from "zod";
import { emailSchema } from "../rules";
import { idSchema } from "./fields";
import { lockSchema } from "./lock";

/** The owner's request that an account's phones carry the changes for a group's locks. */
export const helperIntentSchema = z.object({
  id: idSchema,
  group_id: idSchema,
  email: emailSchema,
  /** Final: asking again makes a new record. */
  ended_by: z.enum(["helper", "owner"]).nullable(),
});
export type HelperIntent = z.infer<typeof helperIntentSchema>;

export const helperSchema = helperIntentSchema.extend({ has_account: z.boolean() });
export type Helper = z.infer<typeof helperSchema>;

/** The owner's ending wins, since that is how they put away a helper who has stopped. */
export function mergeHelpers<Ours extends HelperIntent>(ours: Ours, theirs: HelperIntent): Ours {
  const ended_by = ours.ended_by === "owner" ? "owner" : (theirs.ended_by ?? ours.ended_by);
  return { ...ours, ended_by };
}

/** A lock that needs a visit, as a helper sees it. It says nothing of any person. */
export const roundStopSchema = z.object({
  lock_id: idSchema,
  lock: lockSchema.pick({ name: true, hardware_id: true, key_id: true, cursor: true }),
  group: z.string(),
  /** Changes when the lock's parked frames are worth fetching again. */
  frames_version: z.string(),
});
export type RoundStop = z.infer<typeof roundStopSchema>;

/** All that one owner asks of one helper. It has no groups once that has ended. */
export const roundSchema = z.object({
  /** The owner's id. */
  id: idSchema,
  owner_name: z.string(),
  groups: z.array(z.string()),
  stops: z.array(roundStopSchema),
});
export type Round = z.infer<typeof roundSchema>;
