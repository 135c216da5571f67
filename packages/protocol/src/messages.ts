import { decode, encode } from "@msgpack/msgpack";
import { counterSchema, cursorSchema, keyIdSchema } from "@smartlock/domain";
import { z } from "zod";
import { primitives } from "#primitives";
import { ProtocolError, parseUntrusted } from "./errors";
import { challengeSchema } from "./frames";

export const MAX_MESSAGE_BYTES = 16_384;
const MAX_ENVELOPES = 128;

export const binarySchema = z.custom<Uint8Array>(ArrayBuffer.isView);
const keySchema = binarySchema.refine(({ length }) => length === 32);

export const requestSchema = z.discriminatedUnion("t", [
  z.object({
    t: z.literal("sync"),
    envelopes: z.array(binarySchema).max(MAX_ENVELOPES),
    /** Also report the changes and events after this; null asks for neither. */
    cursor: cursorSchema.nullable(),
    /** For a hub: the newest `contents` known, by which it finds that it was restored from a backup. */
    seen_contents: z.string().max(40).optional(),
  }),
  z.object({ t: z.literal("identify") }),
  z.object({ t: z.literal("pair"), ephemeral: keySchema }),
  /** To a gateway, after `pair`. */
  z.object({ t: z.literal("wifi"), envelope: binarySchema }),
]);
export type Request = z.infer<typeof requestSchema>;

/** What any carrier may read. None of it is proof; only `report` and `answer` are. */
const syncReplySchema = z.object({
  t: z.literal("synced"),
  /** Null in setup mode. */
  key_id: keyIdSchema.nullable(),
  challenge: challengeSchema,
  /** One for each envelope. `refused`: it opened, but some frame in it was not carried out. */
  results: z.array(z.enum(["ok", "refused", "unreadable"])),
  /** Where reading got to, and whether there is more. */
  cursor: cursorSchema.nullable(),
  more: z.boolean(),
  /** Changes whenever a slot or PIN may have become free. */
  contents: z.string().max(40),
  /** The change counter that the lock's advert now carries. */
  news: counterSchema,
  report: binarySchema,
  answer: binarySchema.nullable(),
  /** From a hub: it has stored the frames and is still writing to the lock. `news` will change. */
  applying: z.boolean().optional(),
});
export type SyncReply = z.infer<typeof syncReplySchema>;

const deviceErrorSchema = z.enum([
  "malformed",
  "not_in_setup",
  "storage",
  "wifi_password",
  "wifi_not_found",
]);
export type DeviceErrorCode = z.infer<typeof deviceErrorSchema>;

export const replySchema = z.discriminatedUnion("t", [
  syncReplySchema,
  z.object({ t: z.literal("offer"), public_key: keySchema, salt: keySchema }),
  z.object({ t: z.literal("done") }),
  z.object({ t: z.literal("error"), err: deviceErrorSchema }),
]);
export type Reply = z.infer<typeof replySchema>;

/** The device answered, and the answer was no. */
export class DeviceError extends Error {
  override name = "DeviceError";
  constructor(readonly code: DeviceErrorCode) {
    super(`The device refused: ${code}`);
  }
}

export const { compiled } = primitives;

export const encodeMessage = (message: object): Uint8Array => encode(message);

export function decodeMessage<T>(bytes: Uint8Array, schema: z.ZodType<T>): T {
  if (bytes.length > MAX_MESSAGE_BYTES) throw new ProtocolError("The message is too large");
  // A few bytes can claim billions of items, which the decoder would set room aside for.
  const limits = { maxArrayLength: MAX_ENVELOPES, maxMapLength: 32 };
  return parseUntrusted("message", () => compiled(schema).parse(decode(bytes, limits)));
}
