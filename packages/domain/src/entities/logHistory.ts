import { z } from "zod";
import { MINUTE_MS } from "../rules";
import { hardwareIdSchema, idSchema, instantSchema } from "./fields";

const KEPT_GAPS = 20;

/** From a lock's last sync until its memory was lost to the account. */
export const logGapSchema = z.object({
  from: instantSchema,
  to: instantSchema,
  cause: z.enum(["reset", "replaced", "removed"]),
});
export type LogGap = z.infer<typeof logGapSchema>;

/** What is kept of a lock that was removed or forgotten, so that its log can still be read. */
export const removedLockSchema = z.object({
  id: idSchema,
  hardware_id: hardwareIdSchema,
  name: z.string(),
  group_id: idSchema.nullable(),
  time_zone: z.string(),
  log_gaps: z.array(logGapSchema),
  removed_at: instantSchema,
  /** It left the account unwiped, so its key and codes still work. */
  forgotten: z.boolean().default(false),
});
export type RemovedLock = z.infer<typeof removedLockSchema>;

/** The lock's gaps once whatever it logged after its last sync is lost, at the time `to`. */
export function logGapsAfter(
  lock: { log_gaps: LogGap[]; synced_at: number | null; created_at: number },
  cause: LogGap["cause"],
  to: number
): LogGap[] {
  const from = lock.synced_at ?? lock.created_at;
  if (to - from < MINUTE_MS) return lock.log_gaps;
  return [...lock.log_gaps, { from, to, cause }].slice(-KEPT_GAPS);
}
