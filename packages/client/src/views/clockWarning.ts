import { clockErrorMinutes, describeClockError } from "@smartlock/domain";
import type { ViewContext } from "./context";

export function clockWarning({ serverTime, profile }: ViewContext): string | null {
  if (!serverTime.isDisputed()) return null;
  const error = { clock_error_minutes: clockErrorMinutes(profile().clock_offset, 0) };
  return `The server's clock is ${describeClockError(error)}, or this device's is wrong. Until they agree, this device will not correct a lock's clock.`;
}
