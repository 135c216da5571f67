import { MINUTE_MS } from "@smartlock/domain";
import { hashSecret, toHex } from "@smartlock/protocol";
import type { Context } from "../context";
import { prepared } from "../storage/prepared";
import type { Write } from "../storage/write";

export interface Session {
  id: string;
  account_id: string;
  email: string;
  token_hash: string;
}

const LAST_SEEN_PRECISION_MS = 10 * MINUTE_MS;

const sessionByHash = prepared((db, tokenHash) =>
  db
    .selectFrom("sessions")
    .innerJoin("accounts", "accounts.id", "sessions.account_id")
    .select(["sessions.id", "account_id", "email", "token_hash", "last_seen_at"])
    .where("token_hash", "=", tokenHash)
);

export async function findSession(context: Context, token: string): Promise<Session | undefined> {
  const { db } = context.store;
  const [session] = await sessionByHash(db, hashSecret(token));
  const now = context.clock.now();
  if (session && now - session.last_seen_at > LAST_SEEN_PRECISION_MS) {
    context.background.run(() =>
      db.updateTable("sessions").set({ last_seen_at: now }).where("id", "=", session.id).execute()
    );
  }
  return session;
}

/** Returns the token, of which only a hash is kept. */
export async function startSession(
  { random }: Context,
  write: Write,
  accountId: string,
  deviceName: string
): Promise<string> {
  const token = toHex(random(32));
  await write.db
    .insertInto("sessions")
    .values({
      id: write.newId(),
      account_id: accountId,
      token_hash: hashSecret(token),
      name: deviceName,
      created_at: write.now,
      last_seen_at: write.now,
    })
    .execute();
  return token;
}

/** Signs devices out and closes their sockets. Returns how many there were. */
export async function endSessions(
  write: Write,
  accountId: string,
  which: { only?: string; except?: string }
): Promise<number> {
  let query = write.db.deleteFrom("sessions").where("account_id", "=", accountId);
  if (which.only) query = query.where("id", "=", which.only);
  if (which.except) query = query.where("id", "!=", which.except);
  const ended = await query.returning("id").execute();
  if (ended.length > 0) write.notify({ type: "signed_out", account: accountId });
  return ended.length;
}
