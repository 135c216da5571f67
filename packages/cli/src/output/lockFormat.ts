import { describeBolt, type AccessView, type LockView } from "@smartlock/client";
import { describeAge, lockdownState, UNGROUPED, type BatteryLevel } from "@smartlock/domain";
import type { Advert } from "@smartlock/protocol";
import type { Format } from "./printer";
import { recordOf } from "./records";

function batteryText(level: BatteryLevel, pct: number | null): string {
  if (level === "unknown") return level;
  return level === "ok" ? `${pct}%` : `${pct}% (${level})`;
}

function ownRecord(lock: LockView): object {
  return {
    ...recordOf(lock, [
      "id",
      "owner_id",
      "hardware_id",
      "name",
      "group_id",
      "group",
      "entrance",
      "battery_pct",
      "battery_updated_at",
      "battery",
      "firmware",
      "toggle_mode",
      "time_zone",
      "check_in",
      "check_out",
      "instant_codes",
      "settings_waiting",
      "gateway_id",
      "online",
      "in_range",
      "last_seen_at",
      "synced_at",
      "open",
      "open_since",
      "capacity",
      "slots_used",
      "people",
      "clock_lost",
      "clock_error_minutes",
      "capabilities",
      "removing",
      "created_at",
    ]),
    lockdown: lockdownState(lock),
    owned: true,
    hub:
      lock.hub &&
      recordOf(lock.hub, [
        "hardware_id",
        "model",
        "certified",
        "pin_digits",
        "schedules_applied_at",
        "crowded_at",
      ]),
    unknown_entries: lock.unknown_entries.map(({ grant, slot, other_app = null }) => ({
      id: grant,
      slot,
      other_app,
    })),
    problems: lock.problems.map(({ kind, text }) => ({ kind, text })),
  };
}

function grantedRecord({ lock_id, lock, battery, owner_name }: AccessView): object {
  return {
    id: lock_id,
    ...recordOf(lock, [
      "hardware_id",
      "name",
      "battery_pct",
      "battery_updated_at",
      "toggle_mode",
      "time_zone",
      "online",
    ]),
    battery,
    group_id: null,
    group: null,
    owned: false,
    owner_name,
  };
}

function notes(item: LockView | AccessView): string {
  if ("lock" in item) return `Owned by ${item.owner_name}`;
  const others = item.unknown_entries.flatMap(({ other_app: name }) =>
    name === undefined ? [] : [name || "unnamed"]
  );
  const otherApps = others.length > 0 ? [`Users of another app: ${others.join(", ")}`] : [];
  return [...item.problems.map(({ text }) => text), ...otherApps].join("; ");
}

export const lockFormat: Format<LockView | AccessView> = {
  record: (item) => ("lock" in item ? grantedRecord(item) : ownRecord(item)),
  row(item) {
    const [lock, own] = "lock" in item ? [item.lock, null] : [item, item];
    const hasGateway = "lock" in item ? item.has_gateway : item.gateway_id !== null;
    return {
      Name: lock.name,
      Group: own && (own.group ?? UNGROUPED),
      "Hardware ID": lock.hardware_id,
      Battery: batteryText(item.battery, lock.battery_pct),
      Gateway: lock.online ? "online" : hasGateway ? "offline" : "none",
      Toggle: (lock.toggle_mode ? "on" : "off") + (own?.settings_waiting ? " (unconfirmed)" : ""),
      Door: own && describeBolt(own, Date.now()),
      "Last synced": own?.synced_at && describeAge(own.synced_at, Date.now()),
      People: own?.people,
      Notes: notes(item),
    };
  },
};

export const advertFormat: Format<Advert> = {
  record: (advert) => recordOf(advert, ["hardware_id", "rssi"]),
  row: ({ hardware_id, rssi }) => ({ "Hardware ID": hardware_id, Signal: `${rssi} dBm` }),
};
