/** Whether what the server passes on as a lock's word really is the lock's. */
import {
  clockErrorMinutes,
  lockCan,
  type GrantRecord,
  type Lock,
  type Receipt,
} from "@smartlock/domain";
import {
  fromBase64,
  proveDeletion,
  proveForgetting,
  proveReading,
  unlessForged,
  verifyReport,
} from "@smartlock/protocol";
import { difference } from "es-toolkit";
import type { Keyring } from "./keyring";
import { wasEditedUnder } from "./proofs";

/** False for a lock with the first firmware, which makes no tally and no proofs. */
export function mustProve(keyring: Keyring, lock: Lock): boolean {
  if (lock.tally || lockCan(lock, "holders")) return true;
  const key = keyring.keyById(lock, lock.key_id);
  return !key || keyring.provenSince(key) !== undefined;
}

/** The lock's time is in its reading, so an old one passes as new only with a wrong clock. */
export function isReadingProven(keyring: Keyring, lock: Lock): boolean {
  const { reading, battery_updated_at: readAt, clock_lost, open, lockout_until } = lock;
  if (!lock.tally) return true;
  const key = keyring.keyById(lock, lock.key_id);
  if (!key || !reading || readAt === null) return false;
  const said = Object.assign({}, lock, reading, {
    lockout_ms: (lockout_until ?? readAt) - readAt,
    features: difference(lock.capabilities, Object.keys(lock.settings_held ?? {})),
  });
  return (
    reading.proof === proveReading(key, reading.serial, said) &&
    lock.clock_error_minutes === (clock_lost ? 0 : clockErrorMinutes(reading.now, readAt)) &&
    (open === null || (open === reading.open && lock.status_serial === reading.serial))
  );
}

/** A report from before the lock was paired, or last read, does not count. */
export function isResetProven(keyring: Keyring, lock: Lock, report: string | null): boolean {
  if (!mustProve(keyring, lock)) return true;
  const key = keyring.keyById(lock, lock.key_id);
  // Only the wrapping of that key vouches for the lock's public key.
  if (!key || !report) return false;
  const signer = { hardwareId: lock.hardware_id, publicKey: fromBase64(lock.public_key) };
  const lastPaired = Math.max(keyring.provenSince(key) ?? 0, lock.reading?.serial ?? 0);
  return unlessForged(false, () => {
    const { pairing, key_id, serial } = verifyReport(signer, fromBase64(report));
    return pairing !== lock.paired_rev && !keyring.keyById(lock, key_id) && serial > lastPaired;
  });
}

/** `grant` is this device's own copy. One from before the lock made proofs may lack one. */
export function isDeletionProven(
  keyring: Keyring,
  lock: Lock,
  grant: GrantRecord,
  receipt: Receipt
): boolean {
  if (grant.held?.deleted || !mustProve(keyring, lock)) return true;
  const keys = keyring.keysOf(lock);
  const isLocksWord = keys.some(
    (key) =>
      receipt.proof === proveDeletion(key, { ...receipt, grant: grant.id }) ||
      receipt.proof === proveForgetting(key, receipt.rev)
  );
  const olderKeys = keys.filter((key) => keyring.provenSince(key) === undefined);
  return isLocksWord || (!grant.instant && wasEditedUnder(olderKeys, grant));
}
