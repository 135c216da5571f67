import { formatDoorTime, isSameZone, type AccessEvent, type EventMethod } from "@smartlock/domain";
import type { IconName } from "@/components/ui";

export const EVENT_METHODS: Record<EventMethod, { label: string; icon: IconName }> = {
  pin: { label: "PIN", icon: "keypad" },
  nfc: { label: "NFC tag", icon: "card" },
  fingerprint: { label: "Fingerprint", icon: "finger-print" },
  ble: { label: "Bluetooth", icon: "bluetooth" },
  remote: { label: "Remote", icon: "wifi" },
  keypad_invalid: { label: "Invalid PIN", icon: "keypad" },
};

export const EVENT_RESULTS = { granted: "Granted", denied: "Denied" } as const;

export function eventPerson({ holder_name, grant_id, method, result }: AccessEvent): string {
  if (holder_name !== null) return holder_name;
  const byApp = method === "ble" || method === "remote";
  return byApp && grant_id === null && result === "granted" ? "Owner" : "Unknown person";
}

export function eventTime(event: AccessEvent, doorZone: string, viewerZone: string): string {
  const zone = isSameZone(doorZone, viewerZone) ? "" : ` (${doorZone} time)`;
  const time = formatDoorTime(event.occurred_at, doorZone) + zone;
  return event.time_unsure ? `Time unsure: ${time} or later` : time;
}
