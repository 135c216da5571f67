import { z } from "zod";

export interface Route {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** `:id` is always a UUID. */
  path: string;
  summary: string;
  /** Needs no session. */
  open?: true;
  /** A write that can do no harm in the hands of a token's thief, and so is not signed. */
  unsigned?: true;
  /** A replay could undo a later change, so each signature is taken once. */
  singleUse?: true;
  body?: z.ZodType;
  query?: z.ZodType;
  reply: z.ZodType;
}

/** A session token alone only reads: a write must also be signed with the account's key. */
export function needsSignature(route: Route): boolean {
  return route.method !== "GET" && !route.open && !route.unsigned;
}

/** The body of every refusal. `message` is a sentence for the user. */
export const apiErrorSchema = z.object({ error: z.string(), message: z.string() });
export type ApiError = z.infer<typeof apiErrorSchema>;

export const doneSchema = z.object({});

/**
 * A stretch of the change feed that holds only what a reply has told its caller. A device whose cursor
 * is `since` may move it to `cursor`.
 */
export const echoSchema = z.object({ epoch: z.string(), since: z.int(), cursor: z.int() });
export type Echo = z.infer<typeof echoSchema>;

export const pageQuerySchema = z.object({
  /** The `next` of the page before. */
  after: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(1000).optional(),
});

export function pageSchema<Item extends z.ZodType>(
  item: Item
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}
