import { Memo } from "./memo";
import { foldName, lockNameSchema } from "./names";

// Intl.Collator crosses into native code for every comparison on Hermes, so names are compared by
// a key that is worked out once for each.
const sortKeys = new Memo<string>(50_000);

function sortKey(name: string): string {
  return foldName(name)
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/0*(\d+)/g, (_, digits: string) => String(digits.length).padStart(3, "0") + digits);
}

function compareText(a: string, b: string): number {
  return a === b ? 0 : a < b ? -1 : 1;
}

/** Natural order, whatever the case and accents: "Unit 2" comes before "unit 10". */
export function compareNames(a: string, b: string): number {
  return compareText(sortKeys.get(a, sortKey), sortKeys.get(b, sortKey)) || compareText(a, b);
}

const ENDS_IN_LETTER = /^(|.*[\d #./_-])([a-z])$/i;
const LAST_NUMBER = /^(.*\D|)(\d{1,15})(?!st|nd|rd|th)(\D*)$/;

function successor(name: string): string | null {
  const [, stem = "", letter] = ENDS_IN_LETTER.exec(name) ?? [];
  if (letter) {
    return /z/i.test(letter) ? null : stem + String.fromCharCode(letter.charCodeAt(0) + 1);
  }
  const [, before = "", digits, after = ""] = LAST_NUMBER.exec(name) ?? [];
  return digits ? before + String(Number(digits) + 1).padStart(digits.length, "0") + after : null;
}

/** The next free lock name in the series that `last` belongs to, or null if it is in none. */
export function suggestNextName(last: string, taken: Iterable<string>): string | null {
  const used = new Set(Array.from(taken, foldName));
  let next = successor(last.trim());
  while (next !== null && used.has(foldName(next))) next = successor(next);
  return lockNameSchema.safeParse(next).data ?? null;
}
