import {
  describeClockError,
  formatDoorTime,
  isClockWrong,
  isKnownZone,
  isSameZone,
  zoneName,
  type AccessEvent,
  type EventMethod,
} from "@smartlock/domain";
import type { IconName } from "@/components/ui";

export const METHOD_ICONS: Record<EventMethod, IconName> = {
  pin: "keypad",
  nfc: "pricetag",
  fingerprint: "finger-print",
  ble: "bluetooth",
  remote: "wifi",
  keypad_invalid: "keypad",
  manual: "key",
  other_app: "apps",
};

export function eventTime(event: AccessEvent, doorZone: string, viewerZone: string): string {
  const foreign = isKnownZone(doorZone) && !isSameZone(doorZone, viewerZone);
  const zone = foreign ? ` (${zoneName(doorZone)} time)` : "";
  const time = formatDoorTime(event.occurred_at, doorZone) + zone;
  if (isClockWrong(event))
    return `Time unsure: ${time}, by a clock found ${describeClockError(event)}`;
  return event.time_unsure ? `Time unsure: ${time} or later` : time;
}
