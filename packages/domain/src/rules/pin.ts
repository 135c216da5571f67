import { z } from "zod";
import { Refusal } from "./refusal";

export const PIN_LENGTH = { min: 6, max: 8 } as const;
/** Longer than any PIN that can be typed or generated, so the two never clash. */
export const INSTANT_CODE_LENGTH = 10;

const WRONG_LENGTH = `A PIN needs ${PIN_LENGTH.min} to ${PIN_LENGTH.max} digits.`;
const MAX_TYPED_LENGTH = 64;
const FULL_WIDTH = /[０-９＃]/g;
const MOST_PEOPLE_WITH_SHORT_PINS = 10;
const MAX_DRAWS = 1000;
// Bytes from 250 up would make the digits 0 to 5 more likely than the others.
const UNBIASED_BYTES = 250;

/** Whether each digit is `step` more than the one before, with 0 following 9. */
function runsBy(pin: string, step: number): boolean {
  return [...pin].every((digit, i) => Number(digit) === (Number(pin[0]) + i * step) % 10);
}

function pinProblem(pin: string): string | null {
  if (/\D/.test(pin)) return "A PIN can hold only the digits 0 to 9.";
  if (pin.length < PIN_LENGTH.min || pin.length > PIN_LENGTH.max) return WRONG_LENGTH;
  if (runsBy(pin, 0)) return "A PIN with all digits the same is too easy to guess.";
  if (runsBy(pin, 1) || runsBy(pin, 9)) return "A PIN of sequential digits is too easy to guess.";
  return null;
}

function tidyPin(typed: string): string {
  return typed
    .replace(FULL_WIDTH, (character) => character.normalize("NFKC"))
    .replace(/[\s\p{Pd}\p{Cf}]/gu, "")
    .replace(/#$/, "");
}

export const pinSchema = z
  .string(WRONG_LENGTH)
  .max(MAX_TYPED_LENGTH, { error: WRONG_LENGTH, abort: true })
  .overwrite(tidyPin)
  .superRefine((pin, context) => {
    const message = pinProblem(pin);
    if (message) context.addIssue({ code: "custom", message });
  });

/** What a lock takes as a PIN. */
export const doorCodeSchema = z.union([
  pinSchema,
  z.string().length(INSTANT_CODE_LENGTH).regex(/^\d+$/),
]);

/** An instant code is shown as "123 456 7890", and any other PIN as it is. */
export function formatPin(pin: string): string {
  return pin.replace(/^(\d{3})(\d{3})(\d{4})$/, "$1 $2 $3");
}

/** Each PIN on a lock is one more that a guess can hit, so a busy lock gets the longest. */
export function pinLengthFor(peopleOnLock: number): number {
  return peopleOnLock > MOST_PEOPLE_WITH_SHORT_PINS ? PIN_LENGTH.max : PIN_LENGTH.min;
}

/** A PIN drawn evenly from all those that are allowed and free. */
export function generatePin(
  randomBytes: (n: number) => Uint8Array,
  isTaken: (pin: string) => boolean,
  length: number = PIN_LENGTH.min
): string {
  if (!Number.isInteger(length) || length < PIN_LENGTH.min || length > PIN_LENGTH.max) {
    throw new Refusal("invalid", WRONG_LENGTH, "pin");
  }
  for (let draw = 0; draw < MAX_DRAWS; draw++) {
    const bytes = Array.from(randomBytes(length));
    if (bytes.some((byte) => byte >= UNBIASED_BYTES)) continue;
    const pin = bytes.map((byte) => byte % 10).join("");
    if (!pinProblem(pin) && !isTaken(pin)) return pin;
  }
  throw new Refusal(
    "no_free_pin",
    "No free PIN of this length was found. Try a longer one.",
    "pin"
  );
}

export function pinMessage(parts: { lockName: string; code: string; window: string }): string {
  return `Your access code for ${parts.lockName}: ${formatPin(parts.code)}. Valid ${parts.window}.`;
}
