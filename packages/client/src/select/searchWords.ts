import { foldName } from "@smartlock/domain";
import { deburr, escapeRegExp } from "es-toolkit";

const LONGEST_QUERY = 80;

/**
 * A label is a number, or a single letter after a word: the "2" of "Block 2". A query is read in
 * these ways in turn, until one finds something.
 * - `attached`: each label is whole, and follows the word that it was typed after.
 * - `apart`: it may stand elsewhere if that word has no label of its own, as in "Harbour 11".
 * - `unfinished`: it may also be only the beginning of a word.
 */
const READINGS = ["attached", "apart", "unfinished"] as const;
export type Reading = (typeof READINGS)[number];

/** Letters and digits part ways, so that "B12" and "b 12" find each other. */
export function splitWords(text: string): string[] {
  return deburr(foldName(text)).match(/\d+|[^\d\s\p{P}]+/gu) ?? [];
}

export const queryWords = (query: string): string[] => splitWords(query.slice(0, LONGEST_QUERY));

/** As " unit 12 ". Two of them joined have two spaces between, which no label reaches across. */
export const spaced = (words: string[]): string => ` ${words.join(" ")} `;

export const isNumber = (word: string): boolean => /^\d/.test(word);

function isLabel(word: string, place: number): boolean {
  return isNumber(word) || (place > 0 && /^[a-z]$/.test(word));
}

export function readingsOf(words: string[]): readonly Reading[] {
  return words.some(isLabel) ? READINGS : ["unfinished"];
}

/** Tests `spaced` text for all the words. `similarTo` gives other spellings that count as a word. */
export function wordTest(
  words: string[],
  reading: Reading,
  similarTo: (word: string) => string[] = () => []
): (text: string) => boolean {
  const patterns = words.map((word, place) => {
    const mayGoOn = reading === "unfinished" && (!isNumber(word) || place === words.length - 1);
    if (isNumber(word)) return `0*${word}${mayGoOn ? "\\d*" : ""}`;
    if (isLabel(word, place) && !mayGoOn) return word;
    return `(?:${[`${escapeRegExp(word)}\\S*`, ...similarTo(word).map(escapeRegExp)].join("|")})`;
  });
  const demands = patterns.flatMap((pattern, place) => {
    const [word, before] = [words[place]!, patterns[place - 1]];
    if (!before || !isLabel(word, place)) return ` ${pattern} `;
    if (reading === "attached") return ` ${before} ${pattern} `;
    const otherLabel = isNumber(word) ? "\\d" : "[a-z] ";
    return [` ${pattern} `, ` ${before} (?:${pattern} |(?!${otherLabel}))`];
  });
  const expressions = demands.map((demand) => new RegExp(demand));
  return (text) => expressions.every((expression) => expression.test(text));
}

/** The items whose texts, such as a lock's name and its group, hold every word of the query. */
export function filterByWords<Item>(
  items: readonly Item[],
  query: string,
  textsOf: (item: Item) => string[]
): Item[] {
  if (query.trim() === "") return [...items];
  const words = queryWords(query);
  if (words.length === 0) return [];
  const texts = items.map((item) => textsOf(item).map(splitWords).map(spaced).join(""));
  const fromMidWord = (text: string): boolean => text.includes(words.join(" "));
  for (const holds of [...readingsOf(words).map((it) => wordTest(words, it)), fromMidWord]) {
    const found = items.filter((_, place) => holds(texts[place]!));
    if (found.length > 0) return found;
  }
  return [];
}
