import { z } from "zod";
import { idSchema, instantSchema } from "./fields";
import { ZERO_STAMP, type Stamp } from "./stamp";

/** Keeps the settings frame small enough for any carrier. */
export const MAX_EXEMPT_IDS = 60;

/** What a lock reports of the last order that it took. */
export const heldLockdownSchema = z.object({ on: z.boolean(), ordered_at: instantSchema });

/** The owner's last order to start or end a lockdown. */
export const lockdownSchema = heldLockdownSchema.extend({
  /** People, and their grants too, since the lock does not know the holder of every grant. */
  exempt: z.array(idSchema).max(MAX_EXEMPT_IDS),
});
export type Lockdown = z.infer<typeof lockdownSchema>;

/** `starting` and `ending` last until the lock confirms, and the door may be either way meanwhile. */
export type LockdownState = "off" | "starting" | "on" | "ending";

interface WithLockdown {
  lockdown: Lockdown | null;
  lockdown_held: z.infer<typeof heldLockdownSchema> | null;
  stamps: { lockdown: Stamp };
  settings_held: { lockdown?: Stamp } | null;
}

export function shutsOut(
  lockdown: Lockdown | null,
  grantId: string,
  holder?: string | null
): boolean {
  return !!lockdown?.on && !lockdown.exempt.some((id) => id === grantId || id === holder);
}

/** The lock has taken a later order, from a device that this record has not heard from. */
export function isLockdownOvertaken(lock: WithLockdown): boolean {
  return (lock.settings_held?.lockdown ?? ZERO_STAMP) > lock.stamps.lockdown;
}

export function lockdownState(lock: WithLockdown): LockdownState {
  const { lockdown: wanted, lockdown_held: held } = lock;
  if (!wanted || isLockdownOvertaken(lock)) return held?.on ? "on" : "off";
  const isConfirmed = held?.on === wanted.on && held.ordered_at === wanted.ordered_at;
  if (wanted.on) return isConfirmed ? "on" : "starting";
  const lacksSetting = lock.settings_held !== null && lock.settings_held.lockdown === undefined;
  return isConfirmed || lacksSetting ? "off" : "ending";
}

/** The lock has confirmed a lockdown that this grant is not exempt from. */
export function isLockedDownFor(
  lock: WithLockdown,
  grant: { id: string; person_id: string }
): boolean {
  return (
    shutsOut(lock.lockdown, grant.id, grant.person_id) &&
    lockdownState(lock) === "on" &&
    !isLockdownOvertaken(lock)
  );
}
