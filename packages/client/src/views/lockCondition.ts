import {
  BATTERY_STALE_MS,
  batteryWarning,
  describeAge,
  describeDuration,
  formatDoorTime,
  HOUR_MS,
  MINUTE_MS,
  unconfirmedSettings,
  type Lock,
} from "@smartlock/domain";
import { compact } from "es-toolkit";
import type { ViewContext } from "./context";
import { crowdedAhead, hubOutOfReach } from "./hubWords";
import type { LockProblem, LockView } from "./state";
import { describeWait } from "./waitWords";

const LEFT_OPEN_MS = 12 * HOUR_MS;

/** Only toggle mode holds a door open, and the lock is in it until it confirms otherwise. */
export function mayBeHeldOpen(lock: Lock): boolean {
  // A Matter lock relocks by a setting of its own, or not at all.
  if (lock.hub) return true;
  const unconfirmed = unconfirmedSettings(lock, lock.settings_held);
  return lock.toggle_mode || lock.open === true || unconfirmed.includes("toggle_mode");
}

/** Whether this device hears at once of what happens at the door. */
export function isLive({ links }: ViewContext, lock: Lock): boolean {
  return links.isFollowing(lock.id) || (lock.online && links.connection() === "online");
}

/** Open or locked, with its age. */
export function describeBolt(lock: LockView, now: number): string {
  if (lock.open_now === false) return "Locked";
  if (lock.open_now) return `Open for ${describeDuration(now - (lock.open_since ?? now))}`;
  if (lock.open === null || lock.last_seen_at === null) return "Open or locked: unknown";
  return `${lock.open ? "Open" : "Locked"} when last seen, ${describeAge(lock.last_seen_at, now)}`;
}

/** The moments at which time alone changes what `conditionProblems` says. */
export function conditionChangesAt({ battery_updated_at, open_since }: Lock): (number | null)[] {
  return [
    battery_updated_at && battery_updated_at + BATTERY_STALE_MS + 1,
    open_since && open_since + LEFT_OPEN_MS,
  ];
}

/** What is wrong with the lock itself, whoever has access to it. */
export function conditionProblems(
  context: ViewContext,
  lock: LockView,
  now: number
): LockProblem[] {
  return compact([
    leftOpen(lock, now),
    outOfReach(context, lock),
    crowdedAhead(lock, now),
    lowBattery(lock),
    keypadShut(lock, now),
  ]);
}

function leftOpen(lock: LockView, now: number): LockProblem | null {
  if (lock.open_since === null || now - lock.open_since < LEFT_OPEN_MS) return null;
  const text = lock.live
    ? `Left open since ${doorTime(lock, lock.open_since)}`
    : `May have been left open. It was open when last seen, on ${doorTime(lock, lock.last_seen_at)}.`;
  return { kind: "left_open", tone: "danger", text };
}

function outOfReach({ db }: ViewContext, lock: Lock): LockProblem | null {
  const gateway = db.tables.gateway.get(lock.gateway_id ?? "");
  if (!gateway || lock.online) return null;
  if (lock.hub)
    return hubOutOfReach(gateway, doorTime(lock, (gateway.online ? lock : gateway).last_seen_at));
  if (gateway.online) {
    const text = `Its gateway cannot reach it. Check its battery and range. Last seen on ${doorTime(lock, lock.last_seen_at)}.`;
    return { kind: "unreachable", tone: "warning", text };
  }
  const state =
    gateway.last_seen_at === null
      ? "has not connected yet"
      : `has been offline since ${doorTime(lock, gateway.last_seen_at)}`;
  const text = `Its gateway, ${gateway.name}, ${state}. Check its power and Wi-Fi.`;
  return { kind: "gateway_offline", tone: "warning", text };
}

function lowBattery(lock: LockView): LockProblem | null {
  const warning = batteryWarning(lock.battery_pct);
  if (!warning) return null;
  const age =
    lock.battery === "unknown"
      ? ` when last read, on ${doorTime(lock, lock.battery_updated_at)}`
      : "";
  const tone = warning === "low" ? "warning" : "danger";
  return { kind: "battery", tone, text: `Low battery: ${lock.battery_pct}%${age}` };
}

function keypadShut(lock: Lock, now: number): LockProblem | null {
  if (lock.lockout_until === null || lock.lockout_until <= now) return null;
  const until = doorTime(lock, Math.ceil(lock.lockout_until / MINUTE_MS) * MINUTE_MS);
  const isClearing = unconfirmedSettings(lock, lock.settings_held).includes("keypad_cleared_at");
  const clearing = isClearing ? ` It is not cleared yet. ${describeWait(lock)}` : "";
  const text = `Keypad shut after too many wrong tries, until ${until}.${clearing}`;
  return { kind: "lockout", tone: "warning", text };
}

function doorTime(lock: Lock, instant: number | null): string {
  return formatDoorTime(instant ?? lock.created_at, lock.time_zone);
}
