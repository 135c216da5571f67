import type { Day, Locale, Month } from "date-fns";
import { de } from "date-fns/locale/de";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";
import { fr } from "date-fns/locale/fr";
import { it } from "date-fns/locale/it";
import { nl } from "date-fns/locale/nl";
import { pt } from "date-fns/locale/pt";
import { sv } from "date-fns/locale/sv";
import { once, range } from "es-toolkit";

// Not from Intl: a phone has only some languages, and a file must read the same everywhere.
const LOCALES: Locale[] = [enUS, de, es, fr, it, nl, pt, sv];
const FILLERS =
  "at of st nd rd th er de del a as las le den um om kl alle ore feira 年 月 日 년 월 일";

/** Lower case without accents, and with full-width digits and special spaces made plain. */
export function plainText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f\u200e\u200f]/g, "")
    .normalize("NFC")
    .toLowerCase();
}

function spellings(wide: string, abbreviated: string): string[] {
  const [full = "", short = ""] = [wide, abbreviated].map((name) =>
    plainText(name).replace(/[.-].*/, "")
  );
  return [full, full.slice(0, 3), full.slice(0, 4), short];
}

const vocabulary = once(() => {
  // Excel writes März as Mrz. A spelling that fits two months, such as "jui", maps to null.
  const months = new Map<string, number | null>([["mrz", 3]]);
  const others = new Set([...FILLERS.split(" "), "thur", "thurs"]);
  for (const { localize } of LOCALES) {
    for (const month of range(12) as Month[]) {
      const wide = localize.month(month, { width: "wide" });
      for (const word of spellings(wide, localize.month(month, { width: "abbreviated" }))) {
        months.set(word, months.has(word) && months.get(word) !== month + 1 ? null : month + 1);
      }
    }
    for (const day of range(7) as Day[]) {
      const wide = localize.day(day, { width: "wide" });
      for (const word of spellings(wide, localize.day(day, { width: "abbreviated" }))) {
        others.add(word);
      }
    }
  }
  return { months, others };
});

/** The month, from 1 to 12, that a plain word names. */
export function monthNamed(word: string): number | null {
  return vocabulary().months.get(word) ?? null;
}

/** Whether a plain word is a weekday or a connecting word, which add nothing to a full date. */
export function isIdleWord(word: string): boolean {
  return vocabulary().others.has(word);
}
