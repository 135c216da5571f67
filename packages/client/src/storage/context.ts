import { nextStamp, Refusal, type Account, type Lock, type Stamp } from "@smartlock/domain";
import { randomId } from "@smartlock/protocol";
import { uniq } from "es-toolkit";
import type { ClientPorts } from "../platform/ports";
import { Database } from "./database";
import { ServerTime } from "./serverTime";
import { blankNote, blankProfile, type LockNote, type Profile } from "./tables";

/** One account's records on this device, and the time, ids and stamps that changes to them need. */
export interface StorageContext {
  db: Database;
  profile(): Profile;
  /** The server's time where it is known, else the device's. */
  now(): number;
  serverTime: ServerTime;
  newId(): string;
  /** A stamp of this device that wins over all of `seen`. */
  stampAfter(...seen: (Stamp | undefined)[]): Stamp;
  /** Refuses a lock that the account does not own. */
  ownedLock(lockId: string): Lock;
  /** The locks with this hardware ID that the account owns, has access to or helps with. */
  lockIdsAt(hardwareId: string): string[];
  noteOf(lockId: string): LockNote;
  editNote(lockId: string, edit: (note: LockNote) => Partial<LockNote>): Promise<void>;
}

export function createStorageContext(
  ports: Pick<ClientPorts, "storage" | "clock" | "random">,
  deviceId: string,
  account: Account
): StorageContext {
  const newId = (): string => randomId(ports.random);
  const db = new Database(ports, account.id, newId);
  const profile = (): Profile => db.tables.profile.get("profile") ?? blankProfile(account);
  const now = (): number => ports.clock.now() + profile().clock_offset;
  const noteOf = (lockId: string): LockNote => db.tables.note.get(lockId) ?? blankNote(lockId);
  return {
    db,
    profile,
    now,
    serverTime: new ServerTime(ports.clock, () => profile().clock_offset),
    newId,
    noteOf,

    stampAfter: (...seen) =>
      nextStamp(
        seen.filter((stamp) => stamp !== undefined),
        deviceId,
        now()
      ),

    ownedLock(lockId) {
      const lock = db.tables.lock.get(lockId);
      if (!lock) throw new Refusal("not_found", "This lock is no longer in your account.");
      return lock;
    },

    lockIdsAt: (hardwareId) =>
      uniq([
        ...db.tables.lock.ofHardware(hardwareId).map(({ id }) => id),
        ...db.tables.access.ofHardware(hardwareId).map(({ lock_id }) => lock_id),
        ...db.tables.roundStop.ofHardware(hardwareId).map(({ lock_id }) => lock_id),
      ]),

    editNote: (lockId, edit) =>
      db.transact((tx) => {
        const note = noteOf(lockId);
        const changes = edit(note);
        if (Object.keys(changes).length > 0) tx.put("note", { ...note, ...changes });
      }),
  };
}
