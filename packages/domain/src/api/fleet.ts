import { z } from "zod";
import {
  accessEventSchema,
  accessSchema,
  accountSchema,
  bytes32Schema,
  counterSchema,
  gatewaySchema,
  grantSchema,
  groupIntentSchema,
  groupSchema,
  hardwareIdSchema,
  helperSchema,
  hubEnvelopeSchema,
  idSchema,
  instantSchema,
  keyIdSchema,
  lockSchema,
  logFilterSchema,
  MAX_UNSENT_GRANTS,
  removedLockSchema,
  sealedMessageSchema,
  roundSchema,
  sealedPersonSchema,
  transferSchema,
} from "../entities";
import { emailSchema, lockNameSchema } from "../rules";
import { doneSchema, pageQuerySchema, pageSchema, type Route } from "./route";

export const CHANGES_PAGE_LIMIT = 1000;

const changesSchema = z.object({
  /** Changes when the database is restored. Asked with another epoch, the feed starts from 0. */
  epoch: z.string(),
  cursor: counterSchema,
  more: z.boolean(),
  now: instantSchema,
  account: accountSchema.nullable(),
  /** With the lock of every grant on this page, so that no grant arrives before its lock. */
  locks: z.array(lockSchema),
  grants: z.array(grantSchema),
  people: z.array(sealedPersonSchema),
  groups: z.array(groupSchema),
  gateways: z.array(gatewaySchema),
  transfers: z.array(transferSchema),
  access: z.array(accessSchema),
  helpers: z.array(helperSchema),
  rounds: z.array(roundSchema),
  /** A removed lock takes its grants with it. One that was wiped comes with its report of that. */
  removed: z.array(
    z.object({
      kind: z.enum(["lock", "gateway", "access"]),
      id: idSchema,
      reset_report: sealedMessageSchema.optional(),
    })
  ),
});
export type Changes = z.infer<typeof changesSchema>;

export const fleetRoutes = {
  changes: {
    method: "GET",
    path: "/changes",
    summary: "Fetch the account's records that changed after a cursor",
    query: z.object({
      since: z.coerce.number().pipe(counterSchema),
      epoch: z.string().max(64).optional(),
      limit: z.coerce.number().int().min(1).max(CHANGES_PAGE_LIMIT).optional(),
    }),
    reply: changesSchema,
  },
  listGroups: {
    method: "GET",
    path: "/groups",
    summary: "List groups",
    reply: z.array(groupSchema),
  },
  saveGroup: {
    method: "POST",
    path: "/groups",
    summary: "Create, rename, reorder or delete a group",
    body: groupIntentSchema,
    reply: groupSchema,
  },
  listLogs: {
    method: "GET",
    path: "/logs",
    summary: "List the events of the account's locks, newest first",
    query: logFilterSchema.extend({
      ...pageQuerySchema.shape,
      /** Several are joined by commas, since the app shows groups with one name as one. */
      group_id: z
        .string()
        .regex(/^[0-9a-f-]{36}(,[0-9a-f-]{36}){0,49}$/)
        .optional(),
    }),
    reply: pageSchema(accessEventSchema),
  },
  listRemovedLocks: {
    method: "GET",
    path: "/removed-locks",
    summary: "List the removed and forgotten locks whose events are still in the log",
    query: pageQuerySchema,
    reply: pageSchema(removedLockSchema),
  },
  addGateway: {
    method: "POST",
    path: "/gateways",
    singleUse: true,
    summary: "Register a gateway by the SHA-256 of its token",
    body: z.object({
      id: idSchema,
      hardware_id: hardwareIdSchema,
      name: lockNameSchema,
      token_hash: bytes32Schema,
      removal_key_enc: gatewaySchema.shape.removal_key_enc,
      hub_key_enc: gatewaySchema.shape.hub_key_enc,
    }),
    reply: gatewaySchema,
  },
  linkLocks: {
    method: "POST",
    path: "/gateways/:id/locks",
    singleUse: true,
    summary: "Link locks to a gateway, or unlink them",
    body: z.object({ link: z.array(idSchema).max(2000), unlink: z.array(idSchema).max(2000) }),
    reply: doneSchema,
  },
  removeGateway: {
    method: "POST",
    path: "/gateways/:id/remove",
    singleUse: true,
    summary: "Remove a gateway, unlink its locks, and order it to forget its settings",
    body: z.object({ removal_key: bytes32Schema.nullable() }),
    reply: doneSchema,
  },
  orderHub: {
    method: "POST",
    path: "/gateways/:id/orders",
    summary: "Pass a sealed order to a hub, such as to add a Matter lock, and return its answer",
    body: z.object({ envelope: hubEnvelopeSchema }),
    reply: z.object({ answer: hubEnvelopeSchema }),
  },
  findRecipient: {
    method: "POST",
    path: "/locks/:id/recipient",
    summary: "Fetch the public key of the account that a lock is to be transferred to",
    body: z.object({ email: emailSchema }),
    reply: z.object({ public_key: bytes32Schema }),
  },
  sendTransfer: {
    method: "POST",
    path: "/transfers",
    summary: "Offer a lock to another account, with its keys sealed to that account",
    body: z.object({
      id: idSchema,
      lock_id: idSchema,
      to_email: emailSchema,
      /** What `handover` is sealed to, and the newest key in it: both must still be current. */
      to_public_key: bytes32Schema,
      key_id: keyIdSchema,
      handover: z.base64().min(1).max(65_536),
    }),
    reply: transferSchema,
  },
  acceptTransfer: {
    method: "POST",
    path: "/transfers/:id/accept",
    summary: "Become the lock's owner",
    reply: transferSchema,
  },
  declineTransfer: {
    method: "POST",
    path: "/transfers/:id/decline",
    summary: "Decline a transfer",
    reply: transferSchema,
  },
  reportUnsentChanges: {
    method: "POST",
    path: "/transfers/:id/unsent",
    summary: "Tell the new owner whose access had been ended too late to go with the lock",
    body: z.object({ grant_ids: z.array(idSchema).max(MAX_UNSENT_GRANTS) }),
    reply: transferSchema,
  },
  cancelTransfer: {
    method: "POST",
    path: "/transfers/:id/cancel",
    summary: "Take back a transfer",
    reply: transferSchema,
  },
} satisfies Record<string, Route>;
