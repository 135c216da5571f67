import { SETTINGS_FIELDS, ZERO_STAMP, type Lock, type LockIntent } from "@smartlock/domain";
import {
  ask,
  blankStatus,
  readReport,
  unlessForged,
  type Key,
  type Link,
  type Report,
} from "@smartlock/protocol";
import type { Session } from "../account/session";
import { ensureGroup } from "../fleet/groupActions";
import { reportReader } from "../keys/keyring";
import { proveSetting } from "../keys/proofs";
import type { Transaction } from "../storage/database";
import type { PairingCandidate } from "../storage/tables";
import { recordReport } from "./storedReports";

/** The record that this same physical lock had before it was reset. */
export function knownLock(session: Session, publicKey: string): Lock | undefined {
  return session.db.tables.lock
    .all()
    .find((lock) => lock.public_key === publicKey && !lock.removing);
}

/** The settings that a pairing sends, and that its record starts with. */
export function pairedIntent(
  candidate: PairingCandidate,
  key: Key,
  known: Lock | undefined
): LockIntent {
  const { name, time_zone, stamp } = candidate;
  const intent = {
    name,
    time_zone,
    group_id: known?.group_id ?? null,
    toggle_mode: known?.toggle_mode ?? false,
    removing: false,
    stamps: {
      name: stamp,
      time_zone: stamp,
      toggle_mode: stamp,
      group_id: known?.stamps.group_id ?? ZERO_STAMP,
    },
  };
  const proofs = SETTINGS_FIELDS.map((field) => [field, proveSetting(key, intent, field)]);
  return { ...intent, proofs: Object.fromEntries(proofs) };
}

function pairedLock(
  session: Session,
  tx: Transaction,
  candidate: PairingCandidate,
  pairing: number
): Lock {
  const known = knownLock(session, candidate.public_key);
  // Stored already, by a run that ended before it could drop the candidate.
  if (known && known.paired_rev >= pairing) return known;
  const { hardware_id, public_key, admin_key_enc, group, stamp } = candidate;
  const intent = pairedIntent(candidate, session.keyring.unwrap(candidate, admin_key_enc), known);
  const lock: Lock = {
    id: known?.id ?? session.newId(),
    owner_id: session.profile.account.id,
    hardware_id,
    public_key,
    ...intent,
    ...(group && {
      group_id: ensureGroup(session, tx, group),
      stamps: { ...intent.stamps, group_id: stamp },
    }),
    ...blankStatus(pairing, candidate.id),
    paired_rev: pairing,
    key_changes: 0,
    key_id: candidate.id,
    admin_key_enc,
    past_keys_enc: known ? session.keyring.retire(known) : [],
    key_frames: [],
    handover: null,
    inherited_key_ids: known?.inherited_key_ids ?? [],
    gateway_id: known?.gateway_id ?? null,
    online: known?.online ?? false,
    cursor: known?.cursor ?? { rev: 0, seq: 0 },
    unknown_entries: [],
    settings_parked: false,
    delivery_failed: false,
    created_at: known?.created_at ?? candidate.created_at,
  };
  tx.save("lock", lock, "pair");
  return lock;
}

/** Turns a candidate into a lock, on the lock's receipt under its key. */
async function adopt(
  session: Session,
  candidate: PairingCandidate,
  report: Report,
  bytes: Uint8Array
): Promise<string> {
  const lockId = await session.db.transact((tx) => {
    const { id } = pairedLock(session, tx, candidate, report.pairing!);
    recordReport(session, tx, id, report, bytes);
    return id;
  });
  await session.db.transact((tx) => tx.remove("pairing", candidate.id));
  return lockId;
}

/**
 * Settles this lock's candidates by a report, and returns the lock's id if it took one of their keys.
 * A key is dropped only on the lock's signed word, dated after the exchange, that it took another.
 */
export async function settlePairings(
  session: Session,
  hardwareId: string,
  bytes: Uint8Array
): Promise<string | null> {
  let lockId: string | null = null;
  for (const candidate of session.db.tables.pairing.all()) {
    if (candidate.hardware_id !== hardwareId) continue;
    const report = unlessForged(null, () => {
      const key = session.keyring.unwrap(candidate, candidate.admin_key_enc);
      return readReport(reportReader(candidate, key), bytes);
    });
    if (!report || report.pairing === null) continue;
    if (report.body) lockId = await adopt(session, candidate, report, bytes);
    else if (report.serial > candidate.serial) {
      await session.db.transact((tx) => tx.remove("pairing", candidate.id));
    }
  }
  return lockId;
}

export async function finishPairings(
  session: Session,
  hardwareId: string,
  link: Link
): Promise<string | null> {
  const { report } = await ask(link, { t: "sync", envelopes: [], cursor: null }, "synced");
  return settlePairings(session, hardwareId, report);
}
