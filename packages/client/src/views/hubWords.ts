/** What differs for a Matter lock: it keeps no times of its own, and no phone can reach it. */
import {
  count,
  formatDoorTime,
  pinLengthProblem,
  type Gateway,
  type Grant,
  type Lock,
} from "@smartlock/domain";
import type { LockProblem } from "./state";

export const PIN_NOT_CLEARED = "The hub has not confirmed that it took this PIN off the lock.";
export const SET_HUB_CLOCK = "Set the time on the hub's computer.";

/** A Matter lock gives no reason. */
export function describePinRefusal({ pin_length }: Grant, lock: Lock): string {
  const cause =
    (pin_length && pinLengthProblem(lock, pin_length)) ||
    "The lock refused this PIN. Another app may have put the same one there.";
  return `${cause} Choose another.`;
}

export function describeHubWait(lock: Lock, uploaded = true): string {
  if (!uploaded) return "Waiting for this device to be online.";
  return lock.online
    ? "Waiting for the lock to confirm it."
    : "Waiting for the hub to reach the lock.";
}

/** For a confirmed grant whose PIN may not be where its times say. */
export function unconfirmedTimes(
  grant: Grant,
  { hub, online }: Lock,
  now: number
): { label: string; detail: string } | null {
  const start = grant.valid_from ?? 0;
  if (!hub || start > now) return null;
  if (start > hub.schedules_applied_at) {
    const detail = "The hub has not confirmed that it put this PIN on the lock.";
    return { label: "May not have started", detail };
  }
  if (grant.schedule_type !== "weekly" || (online && !hub.clear_refused)) return null;
  const detail = online
    ? "The lock has refused to clear a PIN, so this one may open outside its hours."
    : "While the hub is off or cannot reach the lock, this PIN stays on or off whatever the hour.";
  return { label: "Hours unconfirmed", detail };
}

/** `since` is in door time. */
export function hubOutOfReach(hub: Gateway, since: string): LockProblem {
  if (hub.online) {
    const text = `Its hub cannot reach it, so no PIN starts or ends. Check its batteries and network. Last seen on ${since}.`;
    return { kind: "unreachable", tone: "warning", text };
  }
  const text = `Its hub, ${hub.name}, has been offline since ${since}. If it is switched off, no PIN starts or ends.`;
  return { kind: "gateway_offline", tone: "warning", text };
}

export function crowdedAhead({ hub, capacity, time_zone }: Lock, now: number): LockProblem | null {
  if (!hub?.crowded_at) return null;
  const when = hub.crowded_at > now ? `From ${formatDoorTime(hub.crowded_at, time_zone)}` : "Now";
  const text = `${when}, more people have access than the ${count(capacity, "PIN")} that the lock holds at once. The last to start may be kept out.`;
  return { kind: "crowded", tone: "warning", text };
}
