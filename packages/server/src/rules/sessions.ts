import { MINUTE_MS } from "@smartlock/domain";
import { hashSecret, toHex } from "@smartlock/protocol";
import { sortBy } from "es-toolkit";
import { ACCOUNT_LIMITS } from "../common/limits";
import {
  deleteSessions,
  findSessionByHash,
  insertSession,
  listSessions,
  markSessionSeen,
  type Session,
  type SessionChoice,
} from "../queries/sessions";
import { addTombstone } from "../queries/tombstones";
import type { Write } from "../storage/write";
import type { Context } from "./context";

const LAST_SEEN_PRECISION_MS = 10 * MINUTE_MS;

export async function findSession(context: Context, token: string): Promise<Session | undefined> {
  const { db } = context.store;
  const session = await findSessionByHash(db, hashSecret(token));
  const now = context.clock.now();
  if (session && now - session.last_seen_at > LAST_SEEN_PRECISION_MS) {
    context.background.run(() => markSessionSeen(db, session.id, now));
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
  await makeRoomForSession(write, accountId);
  await insertSession(write.db, {
    id: write.newId(),
    account_id: accountId,
    token_hash: hashSecret(token),
    name: deviceName,
    created_at: write.now,
    last_seen_at: write.now,
  });
  return token;
}

/** Drops those unused for longest. They get no tombstone, so each device keeps its key and unsent work. */
async function makeRoomForSession(write: Write, accountId: string): Promise<void> {
  const sessions = sortBy(await listSessions(write.db, accountId), ["last_seen_at"]);
  const surplus = sessions.slice(0, 1 - ACCOUNT_LIMITS.sessions);
  for (const { id } of surplus) await deleteSessions(write.db, accountId, { only: id });
  if (surplus.length > 0) write.notify({ type: "signed_out", account: accountId });
}

/** Signs devices out and closes their sockets. Returns how many there were. */
export async function endSessions(
  write: Write,
  accountId: string,
  which: SessionChoice
): Promise<number> {
  const ended = await deleteSessions(write.db, accountId, which);
  // A device erases the account's key only once it hears that its session was ended on purpose.
  for (const { token_hash } of ended)
    await addTombstone(write.db, { kind: "session", id: token_hash });
  if (ended.length > 0) write.notify({ type: "signed_out", account: accountId });
  return ended.length;
}
