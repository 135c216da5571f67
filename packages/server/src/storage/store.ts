import { randomId, type Clock, type RandomBytes } from "@smartlock/protocol";
import type pg from "pg";
import { lockDatabase, lockDatabaseShared, lockSubject } from "./advisoryLocks";
import type { Engine } from "./engine";
import { notifyOtherProcesses, type Notice } from "./notices";
import { SharedCommits } from "./sharedCommits";
import type { Db } from "./tables";
import { Write } from "./write";

const DEADLOCK = "40P01";
export const UNIQUE_VIOLATION = "23505";
/** A deadlock, and two accounts that insert one id at once: the second try sees the winner. */
const RETRIED_ERRORS = new Set([DEADLOCK, UNIQUE_VIOLATION]);
const MAX_ATTEMPTS = 4;

/** Work inside a transaction must use the `db` it is given: on SQLite, `store.db` would wait for it. */
export class Store {
  readonly db: Db;
  readonly postgres: pg.ClientConfig | null;
  readonly processId: string;
  /** For what gateways cause, which comes in bursts. */
  readonly shared = new SharedCommits((subject, work) => this.write(subject, work));
  /** Receives every process's notices, after the commit that caused them. */
  onNotices: (notices: Notice[]) => void = () => {};

  constructor(
    engine: Engine,
    private readonly clock: Clock,
    private readonly random: RandomBytes
  ) {
    this.db = engine.db;
    this.postgres = engine.postgres;
    this.processId = randomId(random);
  }

  /** Several queries that see one moment. */
  read<T>(work: (db: Db) => Promise<T>): Promise<T> {
    return this.db.transaction().setIsolationLevel("repeatable read").execute(work);
  }

  /** Writes with the same subject, which is usually the owner's id, run one after another. */
  write<T>(subject: string, work: (write: Write) => Promise<T>): Promise<T> {
    return this.transact(async (db) => {
      await lockDatabaseShared(db);
      await lockSubject(db, subject);
    }, work);
  }

  /** A write to a lock's records by someone who may not be its owner. */
  writeAtLock<T>(lockId: string, work: (write: Write) => Promise<T>): Promise<T> {
    return this.transact(async (db) => {
      await lockDatabaseShared(db);
      const lock = await db
        .selectFrom("locks")
        .select("owner_id")
        .where("id", "=", lockId)
        .executeTakeFirst();
      await lockSubject(db, lock?.owner_id ?? lockId);
    }, work);
  }

  /** For the rare write that spans owners: a new account, a reset, a transfer's acceptance. */
  writeExclusive<T>(work: (write: Write) => Promise<T>): Promise<T> {
    return this.transact(lockDatabase, work);
  }

  async tellOtherProcesses(notice: Notice): Promise<void> {
    if (this.postgres) await notifyOtherProcesses(this.db, this.processId, [notice]);
  }

  private async transact<T>(
    hold: (db: Db) => Promise<void>,
    work: (write: Write) => Promise<T>
  ): Promise<T> {
    for (let attempt = 1; ; attempt++) {
      try {
        const { result, notices } = await this.db.transaction().execute(async (db) => {
          if (this.postgres) await hold(db);
          const write = new Write(db, this.clock.now(), () => randomId(this.random));
          const result = await work(write);
          const notices = await write.finish();
          if (this.postgres) await notifyOtherProcesses(db, this.processId, notices);
          return { result, notices };
        });
        this.onNotices(notices);
        return result;
      } catch (error) {
        const { code = "" } = error as { code?: string };
        if (attempt === MAX_ATTEMPTS || !RETRIED_ERRORS.has(code)) throw error;
      }
    }
  }
}
