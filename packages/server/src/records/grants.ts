import {
  covers,
  grantVersion,
  heldBy,
  isExpired,
  isOutstanding,
  presentGrant,
  sealingLabel,
  type Grant,
  type GrantIntent,
  type GrantSave,
  type Receipt,
  type Version,
} from "@smartlock/domain";
import { groupBy, uniq } from "es-toolkit";
import { preparedSlices } from "../storage/prepared";
import type { Db } from "../storage/tables";
import { findGrantFrames, type StoredFrame } from "./frames";
import { awaitsKeyChange, type LockRecord } from "./locks";

export interface StoredGrant {
  intent: GrantIntent;
  sealed: GrantSave["sealed_key"];
  held: Receipt | null;
  frames: StoredFrame[];
  /** The account at `invite_email`. */
  account: { id: string; public_key: string } | null;
}

const grantsById = preparedSlices((db, slice) =>
  db
    .selectFrom("grants")
    .leftJoin("receipts", (join) =>
      join
        .onRef("receipts.grant_id", "=", "grants.id")
        .onRef("receipts.lock_id", "=", "grants.lock_id")
    )
    .leftJoin("accounts", "accounts.email", "grants.invite_email")
    .select(["grants.id", "intent", "sealed_for", "sealed_key", "receipt"])
    .select(["accounts.id as account_id", "public_key"])
    .where("grants.id", "in", slice)
);

export async function findGrants(db: Db, ids: string[]): Promise<Map<string, StoredGrant>> {
  const rows = await grantsById(db, uniq(ids));
  const found = rows.map(({ id }) => id);
  const frames = groupBy(await findGrantFrames(db, found), (frame) => frame.grant_id!);
  return new Map(
    rows.map((row) => [
      row.id,
      {
        intent: JSON.parse(row.intent) as GrantIntent,
        sealed: row.sealed_for ? { sealed_for: row.sealed_for, box: row.sealed_key! } : null,
        held: JSON.parse(row.receipt ?? "null") as Receipt | null,
        frames: frames[row.id] ?? [],
        account: row.account_id ? { id: row.account_id, public_key: row.public_key! } : null,
      },
    ])
  );
}

/** The grants on a lock that name an address as their app user. */
export async function grantsOf(db: Db, lockId: string, email: string): Promise<GrantIntent[]> {
  const rows = await db
    .selectFrom("grants")
    .select("intent")
    .where("invite_email", "=", email)
    .where("lock_id", "=", lockId)
    .execute();
  return rows.map(({ intent }) => JSON.parse(intent) as GrantIntent);
}

/** The sealed grant key, unless the admin key, the Bluetooth stamp or the account's key has moved on. */
export function currentSealedKey(grant: StoredGrant, lock: LockRecord): StoredGrant["sealed"] {
  const { intent, sealed, account } = grant;
  if (!sealed || !account || intent.revoked) return null;
  const label = sealingLabel(lock.key_id, intent.stamps.ble, account.public_key);
  return sealed.sealed_for === label ? sealed : null;
}

function isNeeded(version: Version, grant: StoredGrant, lock: LockRecord, now: number): boolean {
  const held = awaitsKeyChange(lock) && !grant.held?.deleted ? null : heldBy(lock, grant.held);
  return isOutstanding(version, held, isExpired(grant.intent, now));
}

/** Applies what the lock holds: its delete is final, and frames that can change nothing go. */
export function settleGrant(grant: StoredGrant, lock: LockRecord, now: number): StoredGrant {
  const revoked = grant.intent.revoked || grant.held?.deleted === true;
  const settled = { ...grant, intent: { ...grant.intent, revoked } };
  const frames = grant.frames.filter(
    ({ kind, version }) => (kind === "delete" || !revoked) && isNeeded(version, grant, lock, now)
  );
  return { ...settled, frames, sealed: currentSealedKey(settled, lock) };
}

export function presentStoredGrant(grant: StoredGrant, lock: LockRecord, now: number): Grant {
  const version = grantVersion(grant.intent);
  const record = {
    ...grant.intent,
    account_id: grant.account?.id ?? null,
    account_public_key: grant.account?.public_key ?? null,
    sealed_for: currentSealedKey(grant, lock)?.sealed_for ?? null,
    held: grant.held,
    parked:
      !isNeeded(version, grant, lock, now) ||
      grant.frames.some((frame) => covers(frame.version, version)),
  };
  return presentGrant(record, lock, now);
}
