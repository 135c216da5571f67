import { z } from "zod";
import { counterSchema, hardwareIdSchema, instantSchema } from "./fields";

/** Starts the hardware ID that a hub makes up for a Matter lock. */
export const MATTER_ID_PREFIX = "MT-";
/** The most characters kept of a name that a Matter lock supplies. */
export const MATTER_TEXT_LENGTH = 65;

/** What a hub adds to its reports for a Matter lock. */
export const hubStatusSchema = z.object({
  /** The hub's own. */
  hardware_id: hardwareIdSchema,
  model: z.string().max(MATTER_TEXT_LENGTH),
  /** Its certificates lead to a maker that the hub knows. */
  certified: z.boolean(),
  pin_digits: z.object({ min: counterSchema, max: counterSchema }).nullable(),
  /** The lock has no schedules. Its PINs were last made to match them at this time. */
  schedules_applied_at: instantSchema,
  /** The first moment ahead when more PINs may be needed than it has room for. */
  crowded_at: instantSchema.nullable(),
});
export type HubStatus = z.infer<typeof hubStatusSchema>;

/** An order or its answer. It is small enough to pass between server processes. */
export const hubEnvelopeSchema = z.base64().min(1).max(6000);

const NOT_A_PAIRING_CODE =
  "A Matter pairing code has 11 digits, such as 3497-011-2332, or now and then 21.";

/** The digits, or the text of the QR code. The hub tests the check digit. */
export const pairingCodeSchema = z
  .string(NOT_A_PAIRING_CODE)
  .max(255, { error: NOT_A_PAIRING_CODE, abort: true })
  .overwrite((typed) => {
    const text = typed
      .normalize("NFKC")
      .replace(/[\s\p{Cf}]/gu, "")
      .toUpperCase();
    return text.startsWith("MT:") ? text : text.replace(/[\p{Pd}.]/gu, "");
  })
  .regex(/^(\d{11}|\d{21}|MT:[0-9A-Z.*-]{19,})$/, NOT_A_PAIRING_CODE);

export const MATTER_TRANSFER_REFUSAL =
  "A Matter lock cannot be transferred, because your hub holds its key. Remove it, and the new owner can add it to their own hub.";
export const NOT_CERTIFIED =
  "It is not certified for Matter: the hub could not confirm who made it.";
export const TAKES_NO_PINS =
  "This lock takes no PINs over Matter. You can lock it, unlock it and read its log here; give out PINs in its maker's app.";
