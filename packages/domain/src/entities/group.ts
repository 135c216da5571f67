import { z } from "zod";
import { foldName, groupNameSchema } from "../rules";
import { idSchema } from "./fields";
import { mergeStamped, stampSchema } from "./stamp";

export const groupIntentSchema = z.object({
  id: idSchema,
  name: groupNameSchema,
  /** Shared by the records that were renamed together. Null if it still has its first name. */
  renamed_as: idSchema.nullable().default(null),
  sort: z.int32(),
  /** Final. Locks that name a deleted group are ungrouped. */
  deleted: z.boolean(),
  stamps: z.object({ name: stampSchema, sort: stampSchema }),
});
export type GroupIntent = z.infer<typeof groupIntentSchema>;

export const groupSchema = groupIntentSchema.extend({ owner_id: idSchema });
export type LockGroup = z.infer<typeof groupSchema>;

/** Records that agree in this were made alike on two devices, and count as one group. */
export const groupIdentity = ({ renamed_as, name }: GroupIntent): string =>
  `${renamed_as} ${foldName(name)}`;

export function mergeGroups<Ours extends GroupIntent>(ours: Ours, theirs: GroupIntent): Ours {
  return {
    ...mergeStamped(ours, theirs, { name: ["name", "renamed_as"], sort: ["sort"] }),
    deleted: ours.deleted || theirs.deleted,
  };
}
