/** What differs for a Matter lock: it keeps no times of its own, and no phone can reach it. */
import { count, formatDoorTime, type Gateway, type Grant, type Lock } from "@smartlock/domain";
import type { LockProblem } from "./state";

export const PIN_NOT_CLEARED = "The hub has not confirmed that it took this PIN off the lock.";
export const PIN_REFUSED =
  "The lock refused this PIN. Another app may have put the same one there. Choose another.";
export const SET_HUB_CLOCK = "Set the time on the hub's computer.";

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
  if (online || grant.schedule_type !== "weekly") return null;
  const detail =
    "While the hub is off or cannot reach the lock, this PIN stays on or off whatever the hour.";
  return { label: "Hours unconfirmed", detail };
}

/** `since` is in door time. */
export function hubOutOfReach(hub: Gateway, since: string): LockProblem {
  const cause = hub.online
    ? `Its hub cannot reach it, so no PIN starts or ends. Check its batteries and network. Last seen on ${since}.`
    : `Its hub, ${hub.name}, has been offline since ${since}. If it is switched off, no PIN starts or ends.`;
  return { kind: hub.online ? "unreachable" : "gateway_offline", tone: "warning", text: cause };
}

export function crowdedAhead({ hub, capacity, time_zone }: Lock, now: number): LockProblem | null {
  if (!hub?.crowded_at) return null;
  const when = hub.crowded_at > now ? `From ${formatDoorTime(hub.crowded_at, time_zone)}` : "Now";
  const text = `${when}, more people have access than the ${count(capacity, "PIN")} that the lock holds at once. The last to start may be kept out.`;
  return { kind: "crowded", tone: "warning", text };
}
