import { mapValues } from "es-toolkit";
import { z } from "zod";
import { scheduleShape } from "../rules";
import { counterSchema, idSchema, sealedMessageSchema, sealedSecretSchema } from "./fields";
import { methodSchema } from "./grant";
import { lockSchema } from "./lock";
import { sharedSettingsShape } from "./settings";
import { stampSchema } from "./stamp";

/** A grant as its app user sees it. It says nothing of anyone else. */
export const accessSchema = z.object({
  /** The grant's id. */
  id: idSchema,
  lock_id: idSchema,
  lock: lockSchema.pick({
    name: true,
    hardware_id: true,
    ...mapValues(sharedSettingsShape, () => true as const),
    clock_error_minutes: true,
    online: true,
    battery_pct: true,
    battery_updated_at: true,
    key_id: true,
    cursor: true,
  }),
  /** The name of the lock's group. */
  group: z.string().optional(),
  has_gateway: z.boolean().optional(),
  /** The lock has lost its clock, so timed access opens nothing. */
  clock_lost: z.boolean().optional(),
  /** Absent from what release 0.1.0 stored on a phone. */
  owner_id: idSchema.optional(),
  /** The owner's display name, or else their address. */
  owner_name: z.string(),
  methods: z.array(methodSchema),
  ...scheduleShape,
  paused: z.boolean(),
  revoked: z.boolean(),
  synced: z.boolean(),
  /** The lock has confirmed a lockdown that shuts this grant out. */
  locked_down: z.boolean().optional(),
  ble_stamp: stampSchema,
  /** Null until the owner's app has sealed the current grant key, and once the grant is revoked. */
  sealed_key: sealedSecretSchema.nullable(),
  /** The account has had new keys since this was given, which the owner has to trust by hand. */
  keys_replaced: z.boolean().optional(),
  /** The lock may still take a grant key from a phone that this account has lost. */
  lost_key_opens: z.boolean().optional(),
  /** How many parked frames the lock has; 0 once the grant is revoked. */
  frames_waiting: counterSchema,
});
export type Access = z.infer<typeof accessSchema>;

export const parcelKindSchema = z.enum(["key", "wipe", "delete", "settings", "grant"]);
export type ParcelKind = z.infer<typeof parcelKindSchema>;

/** A sealed frame that waits on the server for anyone to carry it to the lock. */
export const parkedFrameSchema = z.object({
  id: z.string(),
  /** Rises in the order of parking. A key change has none. */
  position: counterSchema.optional(),
  /** The same for all frames about one grant, without saying which. */
  subject: z.string().optional(),
  kind: parcelKindSchema,
  /** It changes the grant of the person who carries it. */
  own: z.boolean(),
  /** Until it arrives, the lock may open for something that the owner has ended. */
  still_opens: z.boolean().optional(),
  /** It holds an order to start or end a lockdown, which the lock has not confirmed. */
  lockdown: z.enum(["starting", "ending"]).optional(),
  /** The lock's `contents` when it refused this frame. It is sent again once that changes. */
  tried: z.string().nullable(),
  envelope: sealedMessageSchema,
});
export type ParkedFrame = z.infer<typeof parkedFrameSchema>;
