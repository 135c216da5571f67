import type { LockProblem, LockView } from "@smartlock/client";
import type { IconName } from "@/components/ui";
import type { Tone } from "@/themes";
import { countOf } from "@/utils/countOf";

export interface Reading {
  icon: IconName;
  label: string;
  tone: Tone;
}

export const ONLINE: Reading = { icon: "wifi", label: "Online", tone: "success" };
export const TOGGLE_MODE: Reading = { icon: "toggle", label: "Toggle mode", tone: "accent" };

export function needAttention(count: number): string {
  return `${countOf(count, "lock")} ${count === 1 ? "needs" : "need"} attention`;
}

export function batteryReading({
  battery,
  battery_pct,
}: Pick<LockView, "battery" | "battery_pct">): Reading {
  if (battery === "unknown" || battery_pct === null) {
    return { icon: "battery-dead-outline", label: "unknown", tone: "neutral" };
  }
  const label = `${battery_pct}%`;
  if (battery === "ok") {
    return { icon: battery_pct > 60 ? "battery-full" : "battery-half", label, tone: "neutral" };
  }
  return { icon: "battery-dead", label, tone: battery === "low" ? "warning" : "danger" };
}

export function gatewayReading({ gateway_id, online, problems }: LockView): Reading {
  if (online) return ONLINE;
  const label = problems.some(({ kind }) => kind === "unreachable") ? "Out of reach" : "Offline";
  return gateway_id
    ? { icon: "cloud-offline-outline", label, tone: "warning" }
    : { icon: "cloud-offline-outline", label: "No gateway", tone: "neutral" };
}

/** A padlock is drawn open or closed only when that is known. */
export function boltIcon({ open_now }: LockView): IconName {
  if (open_now === null) return "help";
  return open_now ? "lock-open" : "lock-closed";
}

const PROBLEMS: Record<LockProblem["kind"], [IconName, string]> = {
  lockdown_starting: ["alert-circle", "Lockdown not confirmed"],
  lockdown_ending: ["hourglass", "Lockdown ending"],
  lockdown: ["shield", "Locked down"],
  still_opens: ["alert-circle", "Still opens"],
  key_change: ["key", "Old key still works"],
  reset: ["refresh-circle", "Was reset"],
  replacing: ["swap-horizontal", "Replacement unfinished"],
  foreign_key: ["key", "Key not recognised"],
  removing: ["trash", "Removing"],
  failed: ["alert-circle", "Sync failed"],
  refused: ["close-circle", "Change refused"],
  unverified: ["help-circle", "May be out of date"],
  unconfirmed: ["help-circle", "Unconfirmed"],
  unknown_entries: ["help-circle", "Unknown access"],
  crowded: ["people", "Too many PINs"],
  waiting: ["hourglass", "Changes waiting"],
  clock_lost: ["time", "Clock lost"],
  clock_wrong: ["time", "Clock wrong"],
  left_open: ["lock-open", "Left open"],
  gateway_offline: ["cloud-offline", "Gateway offline"],
  unreachable: ["cloud-offline", "Not responding"],
  battery: ["battery-dead", "Low battery"],
  lockout: ["keypad", "Keypad blocked"],
};

export function problemReading({ kind, tone }: LockProblem, lock?: LockView): Reading {
  const [icon, usualLabel] = PROBLEMS[kind];
  const label = lock?.hub && kind === "gateway_offline" ? "Hub offline" : usualLabel;
  return { icon, label, tone: tone === "good" ? "success" : tone };
}
