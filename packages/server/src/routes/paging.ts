import { idSchema } from "@smartlock/domain";
import { HttpError, invalid } from "../common/errors";

export const DEFAULT_PAGE_SIZE = 200;

export const badPageKey = (): HttpError =>
  invalid("`after` must be the `next` of the page before.");

/** For lists in the order of their ids. The empty text sorts before them all. */
export function idAfter(after: string | undefined): string {
  if (after !== undefined && !idSchema.safeParse(after).success) throw badPageKey();
  return after ?? "";
}

/** `rows` were fetched with one to spare, which shows whether there is a next page. */
export function toPage<Item>(
  rows: Item[],
  limit: number,
  keyOf: (item: Item) => string
): { items: Item[]; next: string | null } {
  const items = rows.slice(0, limit);
  return { items, next: rows.length > limit ? keyOf(items.at(-1)!) : null };
}
