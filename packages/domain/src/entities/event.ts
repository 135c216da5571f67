import { z } from "zod";
import { DENIAL_REASONS } from "../rules";
import { counterSchema, idSchema, instantSchema, lockProofSchema } from "./fields";

export * from "./logHistory";

export const eventMethodSchema = z.enum([
  "pin",
  "nfc",
  "fingerprint",
  "ble",
  "remote",
  "keypad_invalid",
  // At Matter locks only: a key or the knob, and whatever another app controls.
  "manual",
  "other_app",
]);
export type EventMethod = z.infer<typeof eventMethodSchema>;
export const eventResultSchema = z.enum(["granted", "denied"]);
export const denialReasonSchema = z.enum(DENIAL_REASONS);

export const accessEventSchema = z.object({
  id: idSchema,
  lock_id: idSchema,
  seq: counterSchema,
  /** Null for an unknown credential, and for the owner's own `ble` and `remote` unlocks. */
  grant_id: idSchema.nullable(),
  person_id: idSchema.nullable(),
  holder_name: z.string().nullable(),
  slot: counterSchema.nullable(),
  method: eventMethodSchema,
  result: eventResultSchema,
  reason: denialReasonSchema.nullable(),
  /** True if it left the door held open, false if it locked it; null if it did neither. */
  open: z.boolean().nullable().default(null),
  occurred_at: instantSchema,
  /** The lock's clock was wrong, or else lost, which makes `occurred_at` a lower bound. */
  time_unsure: z.boolean(),
  /** How far ahead a wrong clock was when that was found, which may be after the event; else 0. */
  clock_error_minutes: z.int().default(0),
  /** Events just before this one that the lock overwrote before anyone read them. */
  lost_before: counterSchema,
  /** A Matter lock restarted before this event, and may have lost others. */
  gap_before: z.boolean().default(false),
  source: z.enum(["ble_sync", "gateway"]),
  /** Null if the lock made none. The owner's device keeps only one that it has verified. */
  proof: lockProofSchema.nullable().default(null),
});
export type AccessEvent = z.infer<typeof accessEventSchema>;

/** The owner's own key belongs to no grant, so such an event names nobody. */
export function isOwnersUnlock({ grant_id, method }: AccessEvent): boolean {
  return grant_id === null && (method === "ble" || method === "remote");
}

/** Which way the event moved the door, if it did more than open it briefly. */
export function describeBoltMove({ open }: AccessEvent): string | null {
  if (open === null) return null;
  return open ? "Held open" : "Locked";
}

export const logFilterSchema = z.object({
  lock_id: idSchema.optional(),
  /** The locks that are in the group now, or were when they were removed. */
  group_id: idSchema.optional(),
  person_id: idSchema.optional(),
  method: eventMethodSchema.optional(),
  result: eventResultSchema.optional(),
  /** Included. */
  from: z.coerce.number().pipe(instantSchema).optional(),
  /** Excluded. */
  to: z.coerce.number().pipe(instantSchema).optional(),
});
export type LogFilter = z.infer<typeof logFilterSchema>;

/** A denied PIN is a wrong one too. */
export function methodsMatching({ method, result }: LogFilter): readonly EventMethod[] {
  if (!method) return eventMethodSchema.options;
  return method === "pin" && result === "denied" ? ["pin", "keypad_invalid"] : [method];
}

/** `groupId` is the group of the event's lock. */
export function matchesLogFilter(
  event: AccessEvent,
  filter: LogFilter,
  groupId?: string | null
): boolean {
  const { from = 0, to = Infinity, group_id = groupId, method: _, ...exact } = filter;
  return (
    event.occurred_at >= from &&
    event.occurred_at < to &&
    group_id === groupId &&
    methodsMatching(filter).includes(event.method) &&
    (Object.keys(exact) as (keyof typeof exact)[]).every(
      (key) => exact[key] === undefined || exact[key] === event[key]
    )
  );
}

/** The order of a log: by time, then by the lock's own sequence, then by id; all descending. */
export function newestFirst(a: AccessEvent, b: AccessEvent): number {
  return b.occurred_at - a.occurred_at || b.seq - a.seq || (a.id < b.id ? 1 : -1);
}
