import { z } from "zod";
import { sealedPersonSchema } from "../entities";
import { apiErrorSchema, echoSchema, type Route } from "./route";

export const PEOPLE_BATCH_LIMIT = 500;

const personSaveSchema = sealedPersonSchema.extend({
  /** The `sealedVersion` of the server's copy that this one includes. */
  replaces: z.string().max(64).nullable(),
});
export type PersonSave = z.infer<typeof personSaveSchema>;

/** `newer` is the server's copy, if that is not the one replaced: merge it, and save again. */
const personSavedSchema = z.object({ newer: sealedPersonSchema.nullable() });

export const peopleRoutes = {
  savePeople: {
    method: "POST",
    path: "/people",
    summary: "Store sealed people with their passes; each has its own result, in the same order",
    body: z.object({ saves: z.array(personSaveSchema).min(1).max(PEOPLE_BATCH_LIMIT) }),
    reply: z.object({
      results: z.array(z.union([personSavedSchema, apiErrorSchema])),
      echo: echoSchema.optional(),
    }),
  },
} satisfies Record<string, Route>;
