import {
  describeClockError,
  formatDoorTime,
  isClockWrong,
  isKnownZone,
  isOwnersUnlock,
  isSameZone,
  zoneName,
  type AccessEvent,
  type EventMethod,
} from "@smartlock/domain";
import type { IconName } from "@/components/ui";

export const EVENT_METHODS: Record<EventMethod, { label: string; icon: IconName }> = {
  pin: { label: "PIN", icon: "keypad" },
  nfc: { label: "NFC tag", icon: "pricetag" },
  fingerprint: { label: "Fingerprint", icon: "finger-print" },
  ble: { label: "Bluetooth", icon: "bluetooth" },
  remote: { label: "Remote", icon: "wifi" },
  keypad_invalid: { label: "Invalid PIN", icon: "keypad" },
  manual: { label: "Key or knob", icon: "key" },
  other_app: { label: "Another app", icon: "apps" },
};

export const EVENT_RESULTS = { granted: "Granted", denied: "Denied" } as const;

export function eventPerson(event: AccessEvent): string {
  return event.holder_name ?? (isOwnersUnlock(event) ? "Owner" : "Unknown person");
}

export function eventTime(event: AccessEvent, doorZone: string, viewerZone: string): string {
  const foreign = isKnownZone(doorZone) && !isSameZone(doorZone, viewerZone);
  const zone = foreign ? ` (${zoneName(doorZone)} time)` : "";
  const time = formatDoorTime(event.occurred_at, doorZone) + zone;
  if (isClockWrong(event))
    return `Time unsure: ${time}, by a clock found ${describeClockError(event)}`;
  return event.time_unsure ? `Time unsure: ${time} or later` : time;
}
