import {
  grantVersion,
  heldBy,
  isExpired,
  isOutstanding,
  isReset,
  refusedAt,
  settingsOutstanding,
  settingsVersion,
  stillOpens,
  type GrantRecord,
  type Lock,
} from "@smartlock/domain";
import { lockdownMark, type Frame, type Parcel } from "@smartlock/protocol";
import type { KeyContext } from "../keys/context";
import { isGrantProven } from "../keys/proofs";
import { grantsInPlay } from "../rules/grantsInPlay";
import { canSendSettings, grantFrame, lockdownFrame, settingsFrame } from "../rules/wantedFrames";

/** A frame to seal when its turn comes, or a key change that is sealed already. */
export type OwnerParcel = Parcel & { unsent?: boolean } & (
    { frame(): Frame } | { envelope: string }
  );

/** The grant gives access, and is on record as never having been sent. */
export const isUnsent = ({ reach, revoked }: GrantRecord): boolean => !!reach && !revoked;

const PLAIN = { own: false, tried: null } as const;

function settingsParcels(lock: Lock, now: number): OwnerParcel[] {
  const id = JSON.stringify(settingsVersion(lock));
  const all = { ...PLAIN, id, kind: "settings", frame: () => settingsFrame(lock, now) } as const;
  const urgent = { ...all, ...lockdownMark(lock) };
  const alone = lockdownFrame(lock, now);
  return alone ? [{ ...urgent, id: lock.stamps.lockdown, frame: () => alone }, all] : [urgent];
}

/** The difference between what the owner wants and what the lock is known to hold. */
export function ownerParcels(context: KeyContext, lock: Lock): OwnerParcel[] {
  const { keyring } = context;
  if (isReset(lock) || !keyring.usableKey(lock) || !keyring.keyById(lock, lock.door_key_id))
    return [];
  const parcels: OwnerParcel[] = (lock.door_key_id === lock.key_id ? [] : lock.key_frames).map(
    (envelope) => ({ ...PLAIN, id: envelope, kind: "key", envelope })
  );
  if (lock.removing) {
    return [...parcels, { ...PLAIN, id: "wipe", kind: "wipe", frame: () => ({ op: "wipe" }) }];
  }
  const now = context.now();
  if (settingsOutstanding(lock) && canSendSettings(keyring, lock))
    parcels.push(...settingsParcels(lock, now));
  for (const grant of grantsInPlay(context, lock)) {
    const version = grantVersion(grant);
    const held = heldBy(lock, grant.held);
    if (!isOutstanding(version, held, isExpired(grant, now))) continue;
    if (!isGrantProven(keyring, lock, grant)) continue;
    parcels.push({
      // A receipt that changed since, such as by a key change, calls for the same frame again.
      id: JSON.stringify([grant.id, version, held?.err ? null : held?.rev]),
      kind: grant.revoked ? "delete" : "grant",
      own: false,
      still_opens: stillOpens(grant, lock, now) !== null,
      unsent: isUnsent(grant),
      tried: refusedAt(held, version),
      frame: () => grantFrame(keyring, lock, grant),
    });
  }
  return parcels;
}
