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
import { groupBy, isEqual } from "es-toolkit";
import { preparedSlices } from "../storage/prepared";
import type { Db, Tables } from "../storage/tables";
import { inSlices, type Write } from "../storage/write";
import { bumpAccess } from "./bumps";
import { findGrantFrames, replaceFrames, type Frame } from "./frames";
import { awaitsKeyChange, type LockRecord } from "./locks";

export interface StoredGrant {
  intent: GrantIntent;
  sealed: GrantSave["sealed_key"];
  held: Receipt | null;
  frames: Frame[];
  /** The account at `invite_email`. */
  account: { id: string; public_key: string } | null;
}

export interface GrantChange {
  lock: LockRecord;
  before: StoredGrant | undefined;
  after: StoredGrant;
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
  const rows = await grantsById(db, [...new Set(ids)]);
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

/** Stores what differs in bulk, but not receipts, and tells owners and app users. */
export async function storeGrants(write: Write, all: GrantChange[]): Promise<void> {
  const changes = all.filter(({ before, after }) => !isEqual(before, after));
  const edited = changes.filter(
    ({ before, after }) => !isEqual([before?.intent, before?.sealed], [after.intent, after.sealed])
  );
  await writeRows(write, edited);
  await attributeEvents(write, edited);

  const carried = changes
    .map(({ lock, before, after }) => ({ lock, before: before?.frames ?? [], after: after.frames }))
    .filter(({ before, after }) => !isEqual(before, after));
  await replaceFrames(write, carried);
  await bumpAccess(write, [...new Set(carried.map(({ lock }) => lock.id))], "unrevoked");

  for (const { lock, before, after } of changes) {
    write.bump(lock.owner_id, "grant", after.intent.id);
    for (const account of [before?.account, after.account]) {
      if (account) write.bump(account.id, "access", after.intent.id);
    }
  }
}

async function writeRows({ db }: Write, changes: GrantChange[]): Promise<void> {
  const rows = (wanted: (change: GrantChange) => unknown): Tables["grants"][] =>
    changes.filter(wanted).map(({ after }) => toRow(after));
  // A plain insert, so that two accounts which race for one id cannot overwrite each other.
  await inSlices(
    rows(({ before }) => !before),
    (slice) => db.insertInto("grants").values(slice)
  );
  await inSlices(
    rows(({ before }) => before),
    (slice) =>
      db
        .insertInto("grants")
        .values(slice)
        .onConflict((conflict) =>
          conflict.column("id").doUpdateSet((eb) => ({
            person_id: eb.ref("excluded.person_id"),
            holder_name: eb.ref("excluded.holder_name"),
            invite_email: eb.ref("excluded.invite_email"),
            revoked: eb.ref("excluded.revoked"),
            sealed_for: eb.ref("excluded.sealed_for"),
            sealed_key: eb.ref("excluded.sealed_key"),
            intent: eb.ref("excluded.intent"),
          }))
        )
  );
}

function toRow({ intent, sealed }: StoredGrant): Tables["grants"] {
  const { id, lock_id, person_id, holder_name, invite_email } = intent;
  return {
    ...{ id, lock_id, person_id, holder_name, invite_email },
    revoked: Number(intent.revoked),
    sealed_for: sealed?.sealed_for ?? null,
    sealed_key: sealed?.box ?? null,
    intent: JSON.stringify(intent),
  };
}

/** Events follow their grant's person, also when they arrived before it. */
async function attributeEvents({ db }: Write, changes: GrantChange[]): Promise<void> {
  const moved = changes
    .filter(({ before, after }) => before?.intent.person_id !== after.intent.person_id)
    .map(({ after }) => after.intent.id);
  await inSlices(moved, (ids) =>
    db
      .updateTable("events")
      .set((eb) => ({
        person_id: eb
          .selectFrom("grants")
          .select("grants.person_id")
          .whereRef("grants.id", "=", "events.grant_id")
          .whereRef("grants.lock_id", "=", "events.lock_id"),
      }))
      .where("grant_id", "in", ids)
  );
}
