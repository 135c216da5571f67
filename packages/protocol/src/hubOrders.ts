/** What an owner and their hub tell each other through the server, sealed under the hub's key. */
import { hardwareIdSchema, idSchema, pairingCodeSchema } from "@smartlock/domain";
import { z } from "zod";
import { challengeSchema } from "./frames";

const orderSchema = z.discriminatedUnion("op", [
  /** Its locks that the server does not ask about. */
  z.object({ op: z.literal("list") }),
  /** Repeated with the same `attempt` for as long as the result is `working`. */
  z.object({
    op: z.literal("commission"),
    attempt: idSchema,
    code: pairingCodeSchema,
    address: z.object({ host: z.string().max(253), port: z.int().min(1).max(65_535) }).optional(),
  }),
  /** One message for a lock. A hub takes `pair` in no other way, and clears its own PINs first. */
  z.object({ op: z.literal("relay"), hardware_id: hardwareIdSchema, message: z.base64() }),
]);
export type HubOrder = z.infer<typeof orderSchema>;

const commissioningProblemSchema = z.enum([
  "mistyped",
  "wrong_code",
  "not_found",
  "not_a_lock",
  "failed",
]);
export type CommissioningProblem = z.infer<typeof commissioningProblemSchema>;

const resultSchema = z.discriminatedUnion("t", [
  /** Nothing was done. The order must come again, with the answer's challenge. */
  z.object({ t: z.literal("stale") }),
  z.object({ t: z.literal("working") }),
  z.object({
    t: z.literal("locks"),
    locks: z.array(z.object({ hardware_id: hardwareIdSchema, model: z.string() })),
  }),
  /** `known`: the hub was managing this lock already. */
  z.object({ t: z.literal("commissioned"), hardware_id: hardwareIdSchema, known: z.boolean() }),
  z.object({ t: z.literal("problem"), problem: commissioningProblemSchema }),
  z.object({ t: z.literal("relayed"), reply: z.base64().nullable() }),
]);
export type HubResult = z.infer<typeof resultSchema>;

/** Purpose `hub-order`, with the hub's hardware ID as its scope. */
export const hubRequestSchema = z.object({
  id: idSchema,
  challenge: challengeSchema.nullable(),
  order: orderSchema,
});

/** Purpose `hub-answer`, with the request's id as its scope. */
export const hubAnswerSchema = z.object({ challenge: challengeSchema, result: resultSchema });
