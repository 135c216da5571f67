import { clockErrorMinutes, MINUTE_MS, type Lock } from "@smartlock/domain";
import type { ReportBody } from "@smartlock/protocol";
import type { StorageContext } from "../storage/context";

/** Three times what a poor crystal does. */
const FASTEST_DRIFT = 200 / 1e6;

/** `limited` goes under the report key, which the lock lets move its clock only so far. */
export type ClockCorrection = "unlimited" | "limited" | null;

/**
 * Unless this device and the server agree, its time may be wrong. It then starts a lost clock, and
 * corrects only what the lock could have drifted since `lock` was last read.
 */
export function clockCorrectionFor(
  context: StorageContext,
  lock: Lock,
  body: ReportBody
): ClockCorrection {
  const now = context.now();
  if (!body.clock_lost && clockErrorMinutes(body.now, now) === 0) return null;
  if (context.serverTime.isTrusted()) return "unlimited";
  const unseenMs = Math.max(0, Math.min(now, body.now) - (lock.last_seen_at ?? now));
  const isDrift = Math.abs(body.now - now) <= MINUTE_MS + unseenMs * FASTEST_DRIFT;
  return body.clock_lost || isDrift ? "limited" : null;
}
