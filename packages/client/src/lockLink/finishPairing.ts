import {
  DEFAULT_SETTINGS,
  isSameHardware,
  RESTAMPED_SETTINGS,
  SETTINGS_FIELDS,
  ZERO_STAMP,
  type Cursor,
  type Lock,
  type LockIntent,
} from "@smartlock/domain";
import {
  ask,
  blankStatus,
  readReport,
  unlessForged,
  type Key,
  type Link,
  type Report,
} from "@smartlock/protocol";
import { mapValues, pick } from "es-toolkit";
import type { KeyContext } from "../keys/context";
import { reportReader } from "../keys/keyring";
import { proveSetting } from "../keys/proofs";
import { ensureGroup } from "../rules/groups";
import { retireKeys } from "../rules/pastKeys";
import type { Transaction } from "../storage/database";
import type { PairingCandidate } from "../storage/tables";
import { recordReport } from "./storedReports";

/** A pairing reads the lock's log like any visit, so the lock counts as synced from then. */
export const FROM_THE_START: Cursor = { rev: 0, seq: 0 };

/** The record that this same physical lock had before it was reset. */
export function knownLock(context: KeyContext, publicKey: string): Lock | undefined {
  return context.db.tables.lock.where("publicKey", publicKey).find((lock) => !lock.removing);
}

/** The settings that a pairing sends, and that its record starts with. */
export function pairedIntent(
  candidate: PairingCandidate,
  key: Key,
  known: Lock | undefined
): LockIntent {
  const { name, time_zone, stamp } = candidate;
  const intent = {
    ...pick(known ?? DEFAULT_SETTINGS, SETTINGS_FIELDS),
    name,
    time_zone,
    group_id: known?.group_id ?? null,
    entrance_of: known?.entrance_of ?? null,
    removing: false,
    stamps: {
      ...mapValues(DEFAULT_SETTINGS, (_, field) =>
        RESTAMPED_SETTINGS.includes(field) ? stamp : (known?.stamps[field] ?? ZERO_STAMP)
      ),
      name: stamp,
      group_id: known?.stamps.group_id ?? ZERO_STAMP,
      entrance_of: known?.stamps.entrance_of ?? ZERO_STAMP,
    },
  };
  const proofs = RESTAMPED_SETTINGS.map((field) => [field, proveSetting(key, intent, field)]);
  return { ...intent, proofs: { ...known?.proofs, ...Object.fromEntries(proofs) } };
}

/** If that record has gone or moved on meanwhile, the pairing makes a lock of its own. */
function replacedLock(
  context: KeyContext,
  { replaces = "" }: PairingCandidate,
  pairing: number
): Lock | undefined {
  const lock = context.db.tables.lock.get(replaces);
  return lock && !lock.removing && lock.paired_rev < pairing ? lock : undefined;
}

function pastKeysFor(
  context: KeyContext,
  tx: Transaction,
  candidate: PairingCandidate,
  known: Lock
): string[] {
  const wrapped = retireKeys(context, tx, known);
  return isSameHardware(known, candidate)
    ? wrapped
    : context.keyring.rewrap(wrapped, known, candidate);
}

function pairedLock(
  context: KeyContext,
  tx: Transaction,
  candidate: PairingCandidate,
  report: Report
): Lock {
  const pairing = report.pairing!;
  const known =
    knownLock(context, candidate.public_key) ?? replacedLock(context, candidate, pairing);
  // Stored already, by a run that ended before it could drop the candidate.
  if (known && known.paired_rev >= pairing) return known;
  const { hardware_id, public_key, group, stamp } = candidate;
  const key = context.keyring.unwrap(candidate, candidate.admin_key_enc);
  const intent = pairedIntent(candidate, key, known);
  const lock: Lock = {
    id: known?.id ?? context.newId(),
    owner_id: context.profile().account.id,
    hardware_id,
    public_key,
    ...intent,
    ...((group || candidate.ungroups) && {
      group_id: group && ensureGroup(context, tx, group),
      stamps: { ...intent.stamps, group_id: stamp },
    }),
    ...blankStatus(pairing, candidate.id),
    paired_rev: pairing,
    key_changes: 0,
    key_id: candidate.id,
    admin_key_enc: report.body?.proof
      ? context.keyring.markProven(candidate, candidate.admin_key_enc, report.serial)
      : candidate.admin_key_enc,
    past_keys_enc: known ? pastKeysFor(context, tx, candidate, known) : [],
    key_frames: [],
    handover: null,
    inherited_key_ids: known?.inherited_key_ids ?? [],
    gateway_id: known?.gateway_id ?? null,
    online: known?.online ?? false,
    cursor: known?.cursor ?? { rev: 0, seq: 0 },
    unknown_entries: [],
    settings_parked: false,
    delivery_failed: false,
    log_gaps: known?.log_gaps ?? [],
    created_at: known?.created_at ?? candidate.created_at,
  };
  tx.save("lock", lock, "pair");
  return lock;
}

/** Turns a candidate into a lock, on the lock's receipt under its key. */
async function savePairedLock(
  context: KeyContext,
  candidate: PairingCandidate,
  report: Report,
  bytes: Uint8Array
): Promise<string> {
  const lockId = await context.db.transact((tx) => {
    const { id } = pairedLock(context, tx, candidate, report);
    recordReport(context, tx, id, report, bytes);
    return id;
  });
  await context.db.transact((tx) => tx.remove("pairing", candidate.id));
  return lockId;
}

/**
 * Settles this lock's candidates by a report, and returns the lock's id if it took one of their keys.
 * A key is dropped only on the lock's signed word, dated after the exchange, that it took another.
 */
export async function settlePairings(
  context: KeyContext,
  hardwareId: string,
  bytes: Uint8Array
): Promise<string | null> {
  let lockId: string | null = null;
  for (const candidate of context.db.tables.pairing.all()) {
    if (candidate.hardware_id !== hardwareId) continue;
    const report = unlessForged(null, () => {
      const key = context.keyring.unwrap(candidate, candidate.admin_key_enc);
      return readReport(reportReader(candidate, key), bytes);
    });
    if (!report || report.pairing === null) continue;
    if (report.body) lockId = await savePairedLock(context, candidate, report, bytes);
    else if (report.serial > candidate.serial) {
      await context.db.transact((tx) => tx.remove("pairing", candidate.id));
    }
  }
  return lockId;
}

export async function finishPairings(
  context: KeyContext,
  hardwareId: string,
  link: Link
): Promise<string | null> {
  const { report } = await ask(
    link,
    { t: "sync", envelopes: [], cursor: FROM_THE_START },
    "synced"
  );
  return settlePairings(context, hardwareId, report);
}
