import type { Transaction } from "../storage/database";
import type { Session } from "./session";

/** For actions that only change records: each runs as one transaction of the open session. */
export function transacting(
  current: () => Session
): <T>(work: (session: Session, tx: Transaction) => T | Promise<T>) => Promise<T> {
  return async (work) => {
    const session = current();
    return session.db.transact((tx) => work(session, tx));
  };
}
