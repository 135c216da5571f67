import { omit } from "es-toolkit";
import { z } from "zod";
import {
  grantIntentSchema,
  grantSchema,
  idSchema,
  keyIdSchema,
  sealedMessageSchema,
  sealedSecretSchema,
  settingsStampsSchema,
} from "../entities";
import { INSTANT_KINDS } from "../rules";
import { apiErrorSchema, echoSchema, pageQuerySchema, pageSchema, type Route } from "./route";

export const GRANT_BATCH_LIMIT = 250;
const MOST_VARIANTS = Math.max(...Object.values(INSTANT_KINDS).map(({ variants }) => variants));

const grantSaveSchema = z.object({
  grant: grantIntentSchema,
  /** The admin key that sealed `frame`. If it is not the current one, the answer is `key_changed`. */
  key_id: keyIdSchema,
  /** Exactly `grant`, for the lock: the whole grant, or its delete. */
  frame: sealedMessageSchema,
  /** The grant key for the app user. It is kept only if `sealed_for` is the current label. */
  sealed_key: z.object({ sealed_for: z.string().max(100), box: sealedSecretSchema }).nullable(),
  /** This device made the grant, and has not tried to give it to the lock. */
  unsent: z.boolean().optional(),
});
export type GrantSave = z.infer<typeof grantSaveSchema>;

export const INTENT_FIELDS = grantIntentSchema.keyof().options;

/** What the server adds to a grant that it holds just as it was sent. */
export const grantAsSentSchema = z.object({
  id: idSchema,
  as_sent: z.literal(true),
  ...omit(grantSchema.shape, INTENT_FIELDS),
});
export type GrantAsSent = z.infer<typeof grantAsSentSchema>;

const reservationSchema = z.object({
  /** Only the code for a stay depends on the check-in and check-out times. */
  for_stay: z.boolean().default(true),
  /** The admin key and the settings that the codes were worked out from. */
  key_id: keyIdSchema,
  stamps: settingsStampsSchema,
  /** For each code that is wanted, the grant ids of its variants. */
  choices: z.array(z.array(idSchema).max(MOST_VARIANTS)).min(1).max(GRANT_BATCH_LIMIT),
});

export const grantRoutes = {
  listGrants: {
    method: "GET",
    path: "/locks/:id/grants",
    summary: "List a lock's grants",
    query: pageQuerySchema,
    reply: pageSchema(grantSchema),
  },
  saveGrant: {
    method: "POST",
    path: "/locks/:id/grants",
    summary: "Create a grant or merge a change, and park its frame",
    body: grantSaveSchema,
    reply: grantSchema,
  },
  revokeGrant: {
    method: "POST",
    path: "/grants/:id/revoke",
    summary: "Revoke a grant for good, and park its delete",
    body: grantSaveSchema,
    reply: grantSchema,
  },
  saveGrants: {
    method: "POST",
    path: "/grants",
    summary: "Save or revoke many grants; each has its own result, in the same order",
    body: z.object({
      saves: z.array(grantSaveSchema).min(1).max(GRANT_BATCH_LIMIT),
      /** Lets a result be `as_sent`, in place of repeating the grant. */
      brief: z.boolean().optional(),
    }),
    reply: z.object({
      results: z.array(z.union([grantAsSentSchema, grantSchema, apiErrorSchema])),
      echo: echoSchema.optional(),
    }),
  },
  reserveInstantCodes: {
    method: "POST",
    path: "/locks/:id/instant-codes",
    summary: "Reserve one id of each choice for this device, for good; null where all are taken",
    body: reservationSchema,
    reply: z.object({ ids: z.array(idSchema.nullable()) }),
  },
} satisfies Record<string, Route>;
