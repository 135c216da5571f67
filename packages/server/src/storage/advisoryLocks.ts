import { sql } from "kysely";
import type { Db } from "./tables";

// PostgreSQL only. Every writer takes these in one order, which rules out deadlocks among them:
// the database (shared, or alone), then one subject such as an owner, then feed heads by id.
const DATABASE = sql.raw("1936485236, 0");
const SUBJECTS = sql.raw("1936485237");

export async function lockDatabase(db: Db): Promise<void> {
  await sql`select pg_advisory_xact_lock(${DATABASE})`.execute(db);
}

export async function lockDatabaseShared(db: Db): Promise<void> {
  await sql`select pg_advisory_xact_lock_shared(${DATABASE})`.execute(db);
}

export async function lockSubject(db: Db, subject: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(${SUBJECTS}, hashtext(${subject}))`.execute(db);
}
