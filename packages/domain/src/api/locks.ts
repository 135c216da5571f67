import { z } from "zod";
import {
  bytes32Schema,
  counterSchema,
  cursorSchema,
  hardwareIdSchema,
  idSchema,
  instantSchema,
  keyIdSchema,
  lockIntentSchema,
  lockKeysSchema,
  lockSchema,
  parkedFrameSchema,
  sealedMessageSchema,
  sealedSecretSchema,
} from "../entities";
import {
  apiErrorSchema,
  doneSchema,
  echoSchema,
  pageQuerySchema,
  pageSchema,
  type Route,
} from "./route";

export const LOCK_BATCH_LIMIT = 50;
export const REPORT_BATCH_LIMIT = 20;
const MAX_KEY_FRAMES = 40;
/** The most that an app user's phone is given to carry to one lock. */
export const CARRIED_BYTES_PER_LOCK = 256 * 1024;
export const UNLOCK_TIMEOUT_MS = 15_000;
export const UNLOCK_TIMEOUT_MESSAGE = "Lock did not respond";

const newKeyShape = {
  key_id: keyIdSchema,
  admin_key_enc: sealedSecretSchema,
  past_keys_enc: lockKeysSchema.shape.past_keys_enc,
  report_key: bytes32Schema,
};

const lockEditSchema = lockIntentSchema.extend({
  key_id: keyIdSchema,
  /** The wipe when `removing`, else the settings; null when the lock needs neither. */
  frame: sealedMessageSchema.nullable(),
  /** The lockdown by itself, if it waits together with other settings. */
  lockdown_frame: sealedMessageSchema.optional(),
});

export const lockRoutes = {
  listLocks: {
    method: "GET",
    path: "/locks",
    summary: "List the locks that the account owns",
    query: pageQuerySchema,
    reply: pageSchema(lockSchema),
  },
  getLock: { method: "GET", path: "/locks/:id", summary: "Read one lock", reply: lockSchema },
  pairLock: {
    method: "POST",
    path: "/locks",
    summary: "Register a paired lock, or a later pairing or the replacement of a known one",
    body: lockIntentSchema.extend({
      id: idSchema,
      hardware_id: hardwareIdSchema,
      public_key: bytes32Schema,
      paired_rev: counterSchema,
      key_changes: counterSchema,
      /** For a restored server: the key that the lock last confirmed, and the changes since. */
      door_key_id: keyIdSchema.nullish(),
      key_frames: lockKeysSchema.shape.key_frames.max(MAX_KEY_FRAMES).optional(),
      ...newKeyShape,
      created_at: instantSchema,
    }),
    reply: lockSchema,
  },
  editLock: {
    method: "PATCH",
    path: "/locks/:id",
    summary: "Merge a lock's name, group and settings, or order its wipe",
    body: lockEditSchema,
    reply: lockSchema,
  },
  editLocks: {
    method: "PATCH",
    path: "/locks",
    summary: "Edit many locks; each has its own result, in the same order",
    body: z.object({
      edits: z
        .array(lockEditSchema.extend({ id: idSchema }))
        .min(1)
        .max(LOCK_BATCH_LIMIT),
    }),
    reply: z.object({
      results: z.array(z.union([lockSchema, apiErrorSchema])),
      echo: echoSchema.optional(),
    }),
  },
  forgetLock: {
    method: "DELETE",
    path: "/locks/:id",
    singleUse: true,
    summary: "Forget a lock without waiting for its wipe",
    reply: doneSchema,
  },
  changeLockKey: {
    method: "POST",
    path: "/locks/:id/key",
    summary: "Replace the admin key, and park the frame that tells the lock",
    body: z.object({ from_key_id: keyIdSchema, ...newKeyShape, frame: sealedMessageSchema }),
    reply: lockSchema,
  },
  retryDelivery: {
    method: "POST",
    path: "/locks/:id/retry",
    summary: "Have the gateway try the parked frames again",
    reply: doneSchema,
  },
  listFrames: {
    method: "GET",
    path: "/locks/:id/frames",
    summary: "Fetch the parked frames, to carry them to the door",
    query: z.object({
      max_bytes: z.coerce.number().int().min(0).optional(),
      /** Leaves out the frames up to this `position`. The digest still covers them. */
      after: z.coerce.number().int().min(0).optional(),
    }),
    reply: z.object({ frames: z.array(parkedFrameSchema), digest: z.string() }),
  },
  uploadReports: {
    method: "POST",
    path: "/locks/:id/reports",
    summary:
      "Hand in the lock's signed reports, oldest first; those that prove nothing are ignored",
    unsigned: true,
    body: z.object({
      /** `read_at` is null if the carrier has found that its clock was wrong. */
      reports: z
        .array(z.object({ report: sealedMessageSchema, read_at: instantSchema.nullable() }))
        .min(1)
        .max(REPORT_BATCH_LIMIT),
    }),
    reply: z.object({ cursor: cursorSchema }),
  },
  remoteUnlock: {
    method: "POST",
    path: "/locks/:id/remote-unlock",
    summary:
      "Unlock through the gateway: first fetch a challenge, then send the sealed answer to it",
    body: z.object({ envelope: sealedSecretSchema.optional() }),
    reply: z.object({ challenge: z.string(), answer: sealedSecretSchema.nullable() }),
  },
} satisfies Record<string, Route>;
