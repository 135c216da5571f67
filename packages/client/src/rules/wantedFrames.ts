import {
  DEFAULT_SETTINGS,
  doorStamps,
  grantVersion,
  isKnownZone,
  perSwitch,
  SETTINGS_FIELDS,
  unconfirmedSettings,
  ZERO_STAMP,
  ZONE_RULES,
  zoneTable,
  type GrantRecord,
  type Lock,
  type LockIntent,
} from "@smartlock/domain";
import { lockdownMark, type Frame } from "@smartlock/protocol";
import { mapValues, pick } from "es-toolkit";
import type { Keyring } from "../keys/keyring";
import { isSettingProven } from "../keys/proofs";

/** Undefined fields stay out of the JSON, which keeps frames short. */
const unlessEmpty = <T>(list: T[] | undefined): T[] | undefined =>
  list?.length ? list : undefined;

export function tagsOf(
  keyring: Keyring,
  lock: Lock,
  grant: GrantRecord
): [id: string, uid: string][] {
  return grant.credentials.flatMap((credential): [string, string][] => {
    const uid = !credential.removed && keyring.openTag(lock, grant.id, credential);
    return uid ? [[credential.id, uid]] : [];
  });
}

export function grantFrame(keyring: Keyring, lock: Lock, grant: GrantRecord): Frame {
  // The downloaded cursor: only with it has this device heard of every deletion up to there.
  const seen_rev = lock.cursor.rev;
  if (grant.revoked)
    return { op: "delete_grant", grant: grant.id, pass: grant.ended_pass, seen_rev };
  const { credentials, dropped } = grantVersion(grant);
  const { person_id, pass_id } = grant;
  const code = keyring.openPin(lock, grant);
  const fields = {
    slot: grant.held?.slot,
    grant: grant.id,
    from: grant.valid_from ?? undefined,
    to: grant.valid_to ?? undefined,
    weekly: unlessEmpty(grant.weekly_windows),
    once: grant.once || undefined,
    paused: grant.paused || undefined,
    ble: grant.invite_email !== null || undefined,
    credentials: unlessEmpty(credentials),
    dropped: unlessEmpty(dropped),
    tags: unlessEmpty(tagsOf(keyring, lock, grant)),
    holder: pass_id && person_id !== grant.id ? person_id : undefined,
    pass: pass_id === person_id ? undefined : pass_id,
    ...perSwitch((field) => grant[field] || undefined),
    stamps: doorStamps(grant),
    seen_rev,
  };
  return code === null ? { op: "add_grant", ...fields } : { op: "add_pin", code, ...fields };
}

/** When false, another of the owner's devices sends the settings. This one still sends the grants. */
export function canSendSettings(keyring: Keyring, lock: Lock): boolean {
  return (
    isKnownZone(lock.time_zone) &&
    SETTINGS_FIELDS.every((field) => isSettingProven(keyring, lock, field))
  );
}

export function settingsFrame(lock: LockIntent, now: number): Frame {
  const { time_zone, ...values } = pick(lock, SETTINGS_FIELDS);
  return {
    op: "set_settings",
    ...values,
    zone: zoneTable(time_zone, now),
    zone_rules: ZONE_RULES,
    stamps: pick(lock.stamps, SETTINGS_FIELDS),
  };
}

/** A lockdown goes ahead of the grants, so it travels alone while other settings wait too. */
export function lockdownFrame(lock: Lock, now: number): Frame | null {
  const waiting = unconfirmedSettings(lock, lock.settings_held);
  if (!lockdownMark(lock).lockdown || waiting.every((field) => field === "lockdown")) return null;
  const stamps = { ...mapValues(lock.stamps, () => ZERO_STAMP), lockdown: lock.stamps.lockdown };
  return settingsFrame({ ...lock, ...DEFAULT_SETTINGS, lockdown: lock.lockdown, stamps }, now);
}
