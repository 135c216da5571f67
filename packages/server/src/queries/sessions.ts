import type { Db, Tables } from "../storage/tables";

export interface Session {
  id: string;
  account_id: string;
  email: string;
  /** The account's. */
  public_key: string;
  token_hash: string;
}

export type SessionRow = Tables["sessions"];

export function findSessionByHash(
  db: Db,
  tokenHash: string
): Promise<(Session & SessionRow) | undefined> {
  return db
    .selectFrom("sessions")
    .innerJoin("accounts", "accounts.id", "sessions.account_id")
    .selectAll("sessions")
    .select(["email", "public_key"])
    .where("token_hash", "=", tokenHash)
    .executeTakeFirst();
}

export function listSessions(db: Db, accountId: string): Promise<SessionRow[]> {
  return db
    .selectFrom("sessions")
    .selectAll()
    .where("account_id", "=", accountId)
    .orderBy("created_at")
    .orderBy("id")
    .execute();
}

export async function insertSession(db: Db, session: SessionRow): Promise<void> {
  await db.insertInto("sessions").values(session).execute();
}

export async function markSessionSeen(db: Db, id: string, now: number): Promise<void> {
  await db.updateTable("sessions").set({ last_seen_at: now }).where("id", "=", id).execute();
}

/** With neither field, all of the account's sessions. */
export interface SessionChoice {
  only?: string;
  except?: string;
}

export function deleteSessions(
  db: Db,
  accountId: string,
  which: SessionChoice
): Promise<SessionRow[]> {
  let query = db.deleteFrom("sessions").where("account_id", "=", accountId);
  if (which.only) query = query.where("id", "=", which.only);
  if (which.except) query = query.where("id", "!=", which.except);
  return query.returningAll().execute();
}
