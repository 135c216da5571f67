import { foldName } from "@smartlock/domain";
import { deburr } from "es-toolkit";

const fold = (text: string): string => deburr(foldName(text));

/** Tests whether a text holds every word of `query`, whatever their order, case and accents. */
export function matcher(query: string): (text: string) => boolean {
  const words = fold(query).split(" ").filter(Boolean);
  if (words.length === 0) return () => true;
  return (text) => {
    const folded = fold(text);
    return words.every((word) => folded.includes(word));
  };
}
