import { nextStamp, Refusal, type Account, type Lock, type Stamp } from "@smartlock/domain";
import { randomId, type Key } from "@smartlock/protocol";
import type { StoreApi } from "zustand/vanilla";
import { Doors } from "../doors/doors";
import { LiveLog } from "../fleet/liveLog";
import { Keyring } from "../keys/keyring";
import type { ClientPorts } from "../ports";
import { createApi, type Api } from "../server/api";
import { ServerSync } from "../server/serverSync";
import type { ClientState } from "../state";
import { Database, type Change } from "../storage/database";
import {
  blankNote,
  FIRST_TABLES,
  LATER_TABLES,
  type LockNote,
  type Profile,
} from "../storage/tables";
import { Publisher } from "../views/publisher";

export interface SessionSetup {
  ports: ClientPorts;
  store: StoreApi<ClientState>;
  deviceId: string;
  account: Account;
  token: string;
  accountKey: Key;
  background: boolean;
  onUnauthorised(): void;
}

/** One signed-in account on this device, and the parts that work for it. */
export class Session {
  readonly ports: ClientPorts;
  readonly keyring: Keyring;
  readonly api: Api;
  readonly db: Database;
  readonly views: Publisher;
  readonly server: ServerSync;
  readonly doors: Doors;
  readonly log: LiveLog;
  closed = false;

  constructor(readonly setup: SessionSetup) {
    this.ports = setup.ports;
    this.keyring = new Keyring(setup.accountKey, this.ports.random);
    this.api = createApi(this.ports, setup);
    this.db = new Database(this.ports.storage, setup.account.id, this.newId, (changes) =>
      this.changed(changes)
    );
    this.views = new Publisher(this, setup.store);
    this.server = new ServerSync(this);
    this.doors = new Doors(this);
    this.log = new LiveLog(this);
  }

  async start(): Promise<void> {
    await this.db.load(FIRST_TABLES);
    // Loading the rest waits a turn, so that the locks are drawn first.
    const drawn = new Promise<void>((resolve) => this.ports.clock.after(0, resolve));
    const loaded = this.db.load(LATER_TABLES, () =>
      this.setup.background ? drawn : Promise.resolve()
    );
    this.views.publishAll({ phase: "ready", expiredEmail: null, storageProblem: null });
    await loaded;
    await this.views.publishGrants();
    this.server.start();
    this.doors.start();
  }

  async close(): Promise<void> {
    this.closed = true;
    this.views.stop();
    this.server.stop();
    this.doors.stop();
    await this.db.close();
  }

  /** The server goes first, for keys and other devices' changes, and last, for the locks' reports. */
  async sync(lockIds?: string[]): Promise<void> {
    await this.server.syncNow();
    await this.doors.syncNow(lockIds);
    await this.server.uploadNow();
  }

  get profile(): Profile {
    const { account } = this.setup;
    const blank = {
      id: "profile",
      epoch: null,
      cursor: 0,
      clock_offset: 0,
      synced_at: null,
    } as const;
    return this.db.tables.profile.get("profile") ?? { ...blank, account };
  }

  now(): number {
    return this.ports.clock.now() + this.profile.clock_offset;
  }

  readonly newId = (): string => randomId(this.ports.random);

  stampAfter(...seen: (Stamp | undefined)[]): Stamp {
    return nextStamp(
      seen.filter((stamp) => stamp !== undefined),
      this.setup.deviceId,
      this.now()
    );
  }

  ownedLock(lockId: string): Lock {
    const lock = this.db.tables.lock.get(lockId);
    if (!lock) throw new Refusal("not_found", "This lock is no longer in your account.");
    return lock;
  }

  noteOf(lockId: string): LockNote {
    return this.db.tables.note.get(lockId) ?? blankNote(lockId);
  }

  editNote(lockId: string, edit: (note: LockNote) => Partial<LockNote>): Promise<void> {
    return this.db.transact((tx) => {
      const note = this.noteOf(lockId);
      const changes = edit(note);
      if (Object.keys(changes).length > 0) tx.put("note", { ...note, ...changes });
    });
  }

  /** For work that nobody waits for. A refusal shows in the state; anything else is a fault. */
  detach(work: Promise<unknown>): void {
    work.catch((error: unknown) => {
      if (!this.closed && !(error instanceof Refusal)) this.ports.onError?.(error);
    });
  }

  private changed(changes: Change[]): void {
    if (this.closed) return;
    const byLockId = ["lock", "note", "carried"];
    const lockIds = new Set(
      changes.flatMap(({ table, record }) =>
        byLockId.includes(table) ? record.id : (record.lock_id ?? [])
      )
    );
    this.views.publishChanges(new Set(changes.map(({ table }) => table)), lockIds);
    if (changes.some(({ entry }) => entry?.op?.attempts === 0)) this.server.uploadSoon();
    for (const lockId of lockIds) this.doors.of(lockId).consider();
  }
}
