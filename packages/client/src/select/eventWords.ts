import {
  count,
  describeBoltMove,
  describeClockError,
  describeDenial,
  isClockWrong,
  isOwnersUnlock,
  type AccessEvent,
  type EventMethod,
} from "@smartlock/domain";
import { compact } from "es-toolkit";

export const EVENT_METHODS: Record<EventMethod, string> = {
  pin: "PIN",
  nfc: "NFC tag",
  fingerprint: "Fingerprint",
  ble: "Bluetooth",
  remote: "Remote",
  keypad_invalid: "Invalid PIN",
  manual: "Key or knob",
  other_app: "Another app",
};

export const EVENT_RESULTS = { granted: "Granted", denied: "Denied" } as const;

export const UNVERIFIED_EVENT = "Not verified: only the server vouches for this";

export function eventPerson(event: AccessEvent): string | null {
  return event.holder_name ?? (isOwnersUnlock(event) ? "Owner" : null);
}

/** All that a table's other columns leave out. */
export function eventNotes(event: AccessEvent): string {
  return compact([
    !event.proof && UNVERIFIED_EVENT,
    describeBoltMove(event),
    event.reason && describeDenial(event.reason),
    event.time_unsure &&
      (isClockWrong(event)
        ? `Time unsure: the lock's clock was found ${describeClockError(event)}`
        : "Time unsure: the lock had lost its clock"),
    event.lost_before > 0 && `${count(event.lost_before, "event")} lost before this`,
    event.gap_before && "Events may be missing before this: the lock restarted",
  ]).join("; ");
}
