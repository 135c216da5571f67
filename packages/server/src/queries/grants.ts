import {
  appUserOf,
  grantIntentSchema,
  isReclaimed,
  LONG_OVER_MS,
  type GrantIntent,
  type GrantSave,
  type Receipt,
} from "@smartlock/domain";
import { groupBy, omit, uniq } from "es-toolkit";
import { sql, type Insertable } from "kysely";
import { z } from "zod";
import { jsonColumn } from "../storage/jsonColumn";
import { preparedSlices } from "../storage/prepared";
import { UNIQUE_VIOLATION } from "../storage/store";
import type { AppUserLeft, Db, Owned, Tables } from "../storage/tables";
import { inSlices } from "../storage/write";
import { findGrantFrames, type StoredFrame } from "./frames";
import { receiptColumn } from "./receipts";

export interface StoredGrant {
  intent: GrantIntent;
  sealed: GrantSave["sealed_key"];
  /** The Bluetooth stamp whose grant key was on a phone that the app user has lost. */
  lostStamp?: string | null;
  held: Receipt | null;
  frames: StoredFrame[];
  /** The account at `invite_email`. */
  account: { id: string; public_key: string } | null;
  left: AppUserLeft;
  inviteUnmailed?: true;
  /** The session that made the grant, until that sends it to the lock or anyone else is handed it. */
  onlySession?: string;
}

const intentColumn = jsonColumn(
  "grants.intent",
  grantIntentSchema.extend({ only_session: z.string().optional() })
);

function readIntent(row: {
  id: string;
  intent: string;
}): Pick<StoredGrant, "intent" | "onlySession"> | null {
  const intent = intentColumn.readIfIntact(row.intent, row.id);
  if (!intent) return null;
  const onlySession = intent.only_session;
  return { intent: onlySession ? omit(intent, ["only_session"]) : intent, onlySession };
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
    .select([
      "grants.id",
      "intent",
      "sealed_for",
      "sealed_key",
      "lost_stamp",
      "app_user_left",
      "receipt",
    ])
    .select(["accounts.id as account_id", "public_key"])
    .select((eb) =>
      eb
        .selectFrom("invites")
        .innerJoin("locks", "locks.owner_id", "invites.owner_id")
        .select("mailed_at")
        .whereRef("locks.id", "=", "grants.lock_id")
        .whereRef("invites.email", "=", "grants.invite_email")
        .as("invited_at")
    )
    .where("grants.id", "in", slice)
);

/** A damaged grant counts as absent, and a damaged receipt as none. */
export async function findGrants(db: Db, ids: string[]): Promise<Map<string, StoredGrant>> {
  const rows = await grantsById(db, uniq(ids));
  const found = rows.map(({ id }) => id);
  const frames = groupBy(await findGrantFrames(db, found), (frame) => frame.grant_id!);
  const grants = new Map<string, StoredGrant>();
  for (const row of rows) {
    const intact = readIntent(row);
    if (!intact) continue;
    const isUnmailed = intact.intent.invite_email && !row.account_id && row.invited_at === null;
    grants.set(row.id, {
      intent: intact.intent,
      onlySession: intact.onlySession,
      sealed: row.sealed_for ? { sealed_for: row.sealed_for, box: row.sealed_key! } : null,
      lostStamp: row.lost_stamp,
      held: row.receipt === null ? null : receiptColumn.readIfIntact(row.receipt, row.id),
      frames: frames[row.id] ?? [],
      left: row.app_user_left ?? null,
      ...(isUnmailed && { inviteUnmailed: true }),
      account: row.account_id ? { id: row.account_id, public_key: row.public_key! } : null,
    });
  }
  return grants;
}

/** The grants on a lock that name an address as their app user. */
export async function findAppUserGrants(
  db: Db,
  lockId: string,
  email: string
): Promise<GrantIntent[]> {
  const rows = await db
    .selectFrom("grants")
    .select(["id", "intent"])
    .where("invite_email", "=", email)
    .where("lock_id", "=", lockId)
    .execute();
  return rows.flatMap((row) => readIntent(row)?.intent ?? []);
}

/** In the order of their ids. */
export async function grantIdsOfLock(
  db: Db,
  lockId: string,
  page?: { afterId: string; limit: number }
): Promise<string[]> {
  const all = db.selectFrom("grants").select("id").where("lock_id", "=", lockId).orderBy("id");
  const rows = await (page ? all.where("id", ">", page.afterId).limit(page.limit) : all).execute();
  return rows.map(({ id }) => id);
}

/** A lock's grants, less those with no grant key that are long over, or that the lock has dropped. */
export async function grantIdsUnderKey(db: Db, lockId: string, now: number): Promise<string[]> {
  const rows = await db
    .selectFrom("grants")
    .leftJoin("receipts", (join) =>
      join
        .onRef("receipts.grant_id", "=", "grants.id")
        .onRef("receipts.lock_id", "=", "grants.lock_id")
    )
    .select(["grants.id", "sealed_for", "receipt"])
    .where("grants.lock_id", "=", lockId)
    .where((eb) =>
      eb.or([
        eb("over_at", "is", null),
        eb("over_at", ">=", now - LONG_OVER_MS),
        eb("sealed_for", "is not", null),
      ])
    )
    .orderBy("grants.id")
    .execute();
  return rows.flatMap(({ id, sealed_for, receipt }) => {
    const held = receipt && !sealed_for && receiptColumn.readIfIntact(receipt, id);
    return held && (held.deleted || isReclaimed(held)) ? [] : id;
  });
}

export async function lockIdsOfGrants(db: Db, ownerId: string, ids: string[]): Promise<string[]> {
  const rows = await inSlices(ids, (slice) =>
    db
      .selectFrom("grants")
      .innerJoin("locks", "locks.id", "grants.lock_id")
      .select("lock_id")
      .where("locks.owner_id", "=", ownerId)
      .where("grants.id", "in", slice)
  );
  return rows.map(({ lock_id }) => lock_id);
}

/** The grants, on anyone's locks, that name an address as their app user. */
export function grantsInviting(db: Db, email: string): Promise<Owned[]> {
  return db
    .selectFrom("grants")
    .innerJoin("locks", "locks.id", "grants.lock_id")
    .select(["grants.id", "locks.owner_id"])
    .where("invite_email", "=", email)
    .execute();
}

function selectAppUsersGrants(db: Db, lockIds: string[]) {
  return db
    .selectFrom("grants")
    .innerJoin("accounts", "accounts.email", "grants.invite_email")
    .select(["grants.id", "accounts.id as account_id"])
    .where("lock_id", "in", lockIds)
    .where("invite_email", "is not", null)
    .where("app_user_left", "is", null);
}

export const appUsersGrants = {
  all: preparedSlices(selectAppUsersGrants),
  unrevoked: preparedSlices((db, ids) =>
    selectAppUsersGrants(db, ids).where("revoked", "=", sql.lit(0))
  ),
};

const putRows = preparedSlices((db, slice: Insertable<Tables["grants"]>[]) =>
  db
    .insertInto("grants")
    .values(slice)
    .onConflict((conflict) =>
      conflict
        .column("id")
        .doUpdateSet((eb) => ({
          person_id: eb.ref("excluded.person_id"),
          holder_name: eb.ref("excluded.holder_name"),
          invite_email: eb.ref("excluded.invite_email"),
          revoked: eb.ref("excluded.revoked"),
          over_at: eb.ref("excluded.over_at"),
          sealed_for: eb.ref("excluded.sealed_for"),
          sealed_key: eb.ref("excluded.sealed_key"),
          intent: eb.ref("excluded.intent"),
          app_user_left: eb.ref("excluded.app_user_left"),
        }))
        .whereRef("grants.lock_id", "=", "excluded.lock_id")
    )
    .returning("id")
);

/** Also replaces a damaged row. Of two accounts that race for one id, the second fails. */
export async function putGrants(db: Db, grants: StoredGrant[]): Promise<void> {
  const stored = await putRows(db, grants.map(toRow));
  if (stored.length < grants.length) {
    throw Object.assign(new Error("A grant's id is taken at another lock"), {
      code: UNIQUE_VIOLATION,
    });
  }
}

function toRow({ intent, sealed, left, onlySession }: StoredGrant): Insertable<Tables["grants"]> {
  const { id, lock_id, person_id, holder_name } = intent;
  return {
    id,
    lock_id,
    person_id,
    holder_name,
    invite_email: appUserOf(intent),
    revoked: Number(intent.revoked),
    over_at: intent.valid_to === null ? null : Math.max(intent.valid_to, intent.changed_at),
    app_user_left: left,
    sealed_for: sealed?.sealed_for ?? null,
    sealed_key: sealed?.box ?? null,
    intent: intentColumn.write(onlySession ? { only_session: onlySession, ...intent } : intent),
  };
}
