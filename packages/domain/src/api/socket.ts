import { z } from "zod";
import {
  accessEventSchema,
  bytes32Schema,
  counterSchema,
  hardwareIdSchema,
  sealedMessageSchema,
} from "../entities";

/** JSON messages on `/api/socket`. The first one carries the token; pings follow. */
export const SOCKET_PATH = "/api/socket";
export const HEARTBEAT_MS = 10_000;
/** Either side gives a socket up after this long without a message. */
export const SILENCE_LIMIT_MS = 25_000;
export const SOCKET_UNAUTHORISED = 4401;

export const toServerSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("phone"), token: z.string().max(200) }),
  z.object({ type: z.literal("gateway"), token: z.string().max(200) }),
  z.object({ type: z.literal("ping") }),
  /** From a gateway: the lock's reply to a `relay`, or null if the lock gave none. */
  z.object({ type: z.literal("relayed"), id: counterSchema, data: sealedMessageSchema.nullable() }),
  /** From a gateway: a watched lock came into its range, or its advert's `news` changed. */
  z.object({ type: z.literal("news"), hardware_id: hardwareIdSchema, news: counterSchema }),
  /** From a gateway: it no longer hears a watched lock's advert. */
  z.object({ type: z.literal("lost"), hardware_id: hardwareIdSchema }),
]);
export type ToServer = z.infer<typeof toServerSchema>;

export const fromServerSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ready") }),
  z.object({ type: z.literal("pong") }),
  /** To a phone: there is something new in `/changes`. */
  z.object({ type: z.literal("changed") }),
  /** To the owner's phone: new events. Null stands for too many to send. */
  z.object({ type: z.literal("events"), events: z.array(accessEventSchema).nullable() }),
  /** To a gateway: all the locks that are linked to it. */
  z.object({ type: z.literal("watch"), hardware_ids: z.array(hardwareIdSchema) }),
  /** To a gateway: its owner has removed it. */
  z.object({ type: z.literal("forget"), removal_key: bytes32Schema.nullable() }),
  /** To a gateway: one message for a lock. */
  z.object({
    type: z.literal("relay"),
    id: counterSchema,
    hardware_id: hardwareIdSchema,
    data: sealedMessageSchema,
  }),
]);
export type FromServer = z.infer<typeof fromServerSchema>;
