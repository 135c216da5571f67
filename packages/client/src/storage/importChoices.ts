import { readingChoicesSchema } from "@smartlock/domain";
import { z } from "zod";

/** What the owner has said about a file to import. */
export const importChoicesSchema = readingChoicesSchema.extend({
  /** The id of the lock for a file that names none. */
  lock: z.string().optional(),
  /** Lock ids by a listing's folded name. Null leaves its rows out. */
  locks: z.record(z.string(), z.string().nullable()).optional(),
  /** The ids of planned rows. */
  unticked: z.array(z.string()).optional(),
});
export type ImportChoices = z.infer<typeof importChoicesSchema>;
