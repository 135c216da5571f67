import { countGraphemes } from "unicode-segmenter/grapheme";
import { z } from "zod";

export const UNGROUPED = "Ungrouped";
/** In characters as people count them. */
export const NAME_LIMITS = { lock: 40, group: 30, person: 60, label: 40 } as const;

// Room for the longest emoji sequences, but not for an endless pile of accents on one letter.
const CODE_UNITS_PER_CHARACTER = 16;
const MAX_EMAIL_LENGTH = 254;

// Pasted text carries these unseen, and the direction overrides can disguise the text after them.
const STRAY_FORMATTING = /[\u200b\u202a-\u202e\u2066-\u2069\ufeff]/g;
const IGNORABLE = /\p{Default_Ignorable_Code_Point}/gu;
const UNPRINTABLE = /[\p{Cc}\p{Cs}]/u;
const VISIBLE = /[^\s\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;
const PHONE_NUMBER = /^\(?\+?[\d ()./\p{Pd}]+(?:(?:x|ext\.?) ?\d{1,6})?$/iu;

function tidy(text: string): string {
  return text
    .replace(STRAY_FORMATTING, "")
    .normalize("NFC")
    .replace(/[\s\u0085]+/g, " ")
    .trim();
}

/** Length as people see it: an emoji or an accented letter is one character. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** A key that is equal for names that differ only in case, spacing or unseen characters. */
export function foldName(text: string): string {
  // Going through upper case makes "Straße" and "STRASSE" meet.
  return tidy(text.replace(IGNORABLE, "").toLowerCase().toUpperCase().toLowerCase());
}

export function isUngrouped(groupName: string): boolean {
  return foldName(groupName) === foldName(UNGROUPED);
}

// These schemas clean with overwrite, not transform, so that they also encode and have a JSON Schema.
function nameSchema(subject: string, maxCharacters: number): z.ZodString {
  const maxCodeUnits = maxCharacters * CODE_UNITS_PER_CHARACTER;
  const missing = `Enter a ${subject}.`;
  const tooLong = `A ${subject} can have at most ${maxCharacters} characters.`;
  return z
    .string(missing)
    .max(maxCodeUnits, { error: tooLong, abort: true })
    .overwrite(tidy)
    .refine((name) => !UNPRINTABLE.test(name), {
      error: `This ${subject} holds a hidden control character. Type it again instead of pasting it.`,
      abort: true,
    })
    .refine((name) => VISIBLE.test(name), { error: missing, abort: true })
    .refine(
      (name) =>
        name.length <= maxCharacters ||
        (name.length <= maxCodeUnits && countCharacters(name) <= maxCharacters),
      tooLong
    );
}

export const lockNameSchema = nameSchema("lock name", NAME_LIMITS.lock);
export const personNameSchema = nameSchema("name", NAME_LIMITS.person);
export const labelSchema = nameSchema("label", NAME_LIMITS.label);
export const groupNameSchema = nameSchema("group name", NAME_LIMITS.group).refine(
  (name) => !isUngrouped(name),
  `"${UNGROUPED}" is where locks without a group are listed. Choose another name.`
);

function tidyAddress(text: string): string {
  return tidy(text.replace(IGNORABLE, "")).toLowerCase();
}

function isEmail(text: string): boolean {
  return z.regexes.email.test(text);
}

function isPhoneNumber(text: string): boolean {
  const digits = text.replace(/\D/g, "").length;
  return digits >= 5 && digits <= 21 && PHONE_NUMBER.test(text);
}

const NOT_AN_EMAIL = "Enter an e-mail address such as name@example.com.";
const NOT_A_CONTACT = "Enter a phone number or an e-mail address as the contact.";

export const emailSchema = z
  .string(NOT_AN_EMAIL)
  .max(MAX_EMAIL_LENGTH, { error: "This e-mail address is too long.", abort: true })
  .overwrite(tidyAddress)
  .refine(isEmail, NOT_AN_EMAIL);

/** An e-mail address, or a phone number with the spacing that its owner gave it. */
export const contactSchema = z
  .string(NOT_A_CONTACT)
  .max(MAX_EMAIL_LENGTH, { error: "This contact is too long.", abort: true })
  .overwrite(tidyAddress)
  .refine((text) => isEmail(text) || isPhoneNumber(text), NOT_A_CONTACT);
