import {
  TAKES_NO_PINS,
  takesPeople,
  type Credential,
  type Grant,
  type Lock,
} from "@smartlock/domain";
import { format, isSameDay, isSameYear } from "date-fns";
import { countOf } from "@/utils/countOf";

/** A moment on the owner's own clock, with no more of the date than is needed. */
export function formatMoment(instant: number, now: number): string {
  if (isSameDay(instant, now)) return format(instant, "'today,' HH:mm");
  return format(instant, isSameYear(instant, now) ? "EEE d MMM, HH:mm" : "d MMM yyyy, HH:mm");
}

export function describeCredential({ held }: Grant, { id, enrolled_at }: Credential): string {
  if (held?.missing?.includes(id)) return "Does not work. Remove it and enrol it again.";
  return `Enrolled ${format(enrolled_at, "d MMM yyyy")}`;
}

export const UNKNOWN_ZONE =
  "This version of the app does not know the lock’s time zone. Update it to change times there. You can still pause and revoke.";

export function describeSlots({ slots_used, capacity, hub }: Lock): string {
  return `${slots_used} of ${countOf(capacity, "slot")} used${hub ? " now" : ""}`;
}

export function whatToGive(lock: Lock): string {
  if (!takesPeople(lock)) return TAKES_NO_PINS;
  return `Add a person to give them a PIN${lock.hub ? "" : ", a tag, a fingerprint or Bluetooth access"}.`;
}
