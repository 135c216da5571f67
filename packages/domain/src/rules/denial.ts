export const DENIAL_REASONS = [
  "unknown_credential",
  "expired",
  "not_started",
  "outside_hours",
  "paused",
  "method_off",
  "revoked",
  "used",
  "suspended",
  "clock_lost",
  "locked_out",
  "not_synced",
  "too_late",
  "lockdown",
  "lock_refused",
] as const;

export type DenialReason = (typeof DENIAL_REASONS)[number];

const DESCRIPTIONS: Record<DenialReason, string> = {
  unknown_credential: "Not recognised by the lock",
  expired: "Access has expired",
  not_started: "Access has not started yet",
  outside_hours: "Outside the allowed hours",
  paused: "Access is paused",
  method_off: "This way in is switched off",
  revoked: "Access was revoked",
  used: "One-time code was already used",
  suspended: "Access is on hold until the owner reviews it",
  clock_lost: "The lock has lost its clock",
  locked_out: "Keypad shut after too many wrong tries",
  not_synced: "Access has not reached the lock yet",
  too_late: "The request reached the lock too late",
  lockdown: "The door is locked down",
  lock_refused: "The lock refused, or its bolt did not move",
};

/** A short phrase with no full stop, for a log row or for the person at the door. */
export function describeDenial(reason: DenialReason): string {
  return DESCRIPTIONS[reason];
}
