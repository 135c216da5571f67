import { z } from "zod";
import { isExpired, PIN_LENGTH, type Schedule } from "../rules";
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
  /** The lock refuses to give up a PIN that should be off it. */
  clear_refused: z.boolean().optional(),
  /** The first moment ahead when more PINs may be needed than it has room for. */
  crowded_at: instantSchema.nullable(),
});
export type HubStatus = z.infer<typeof hubStatusSchema>;

type MaybeBehindHub = { name: string; hub: HubStatus | null };

/** The lengths of PIN that all of these locks take. */
export function pinLengthsAt(locks: MaybeBehindHub[]): { min: number; max: number } {
  const limits = [PIN_LENGTH, ...locks.flatMap(({ hub }) => hub?.pin_digits ?? [])];
  return {
    min: Math.max(...limits.map(({ min }) => min)),
    max: Math.min(...limits.map(({ max }) => max)),
  };
}

/** Why the lock would refuse a PIN of this length, or null. */
export function pinLengthProblem(lock: MaybeBehindHub, length: number): string | null {
  const { min, max } = lock.hub?.pin_digits ?? { min: length, max: length };
  if (length > max) return `${lock.name} takes PINs of at most ${max} digits.`;
  return length < min ? `${lock.name} takes PINs of at least ${min} digits.` : null;
}

/**
 * The first moment, from `now`, at which these stays need more slots than there are. Those with one
 * `pin` share a slot. Weekly hours count as all day, so this may warn of a clash that never comes.
 */
export function firstCrowdedAt(
  stays: { pin: string; schedule: Schedule }[],
  capacity: number,
  now: number
): number | null {
  const pinsAt = (at: number): number =>
    new Set(
      stays
        .filter(({ schedule }) => (schedule.valid_from ?? 0) <= at && !isExpired(schedule, at))
        .map(({ pin }) => pin)
    ).size;
  const starts = stays.map(({ schedule }) => Math.max(now, schedule.valid_from ?? 0));
  return [...new Set(starts)].sort((a, b) => a - b).find((at) => pinsAt(at) > capacity) ?? null;
}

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
  "It may not be certified for Matter: the hub could not confirm who made it.";
export const TAKES_NO_PINS =
  "This lock takes no PINs over Matter. You can lock it, unlock it and read its log here; give out PINs in its maker's app.";
