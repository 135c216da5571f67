import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { MINUTE_MS } from "./calendar";

/** "A", "A and B", "A, B and C". Hermes has no Intl.ListFormat. */
export function listWithAnd(items: readonly string[]): string {
  return items.length < 2 ? items.join("") : `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;
}

/** "A, B, C and 4 more". */
export function firstFew(items: readonly string[], shown: number): string {
  const more = items.length - shown;
  return items.slice(0, shown).join(", ") + (more > 0 ? ` and ${more} more` : "");
}

/** "1 change", "2,000 changes". */
export function count(amount: number, one: string, many = `${one}s`): string {
  return `${String(amount).replace(/\B(?=(\d{3})+$)/g, ",")} ${amount === 1 ? one : many}`;
}

/** "under a minute", "5 minutes", "3 days". */
export function describeDuration(ms: number): string {
  return ms < MINUTE_MS
    ? "under a minute"
    : formatDistanceStrict(0, ms, { roundingMethod: "floor" });
}

/** "just now", "5 minutes ago". */
export function describeAge(instant: number, now: number): string {
  return now - instant < MINUTE_MS ? "just now" : `${describeDuration(now - instant)} ago`;
}
