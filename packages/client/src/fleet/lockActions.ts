import {
  accept,
  lockNameSchema,
  Refusal,
  timeZoneSchema,
  type Lock,
  type LockField,
} from "@smartlock/domain";
import type { Session } from "../account/session";
import type { LockActions } from "../actions";
import { unlock } from "../doors/unlock";
import { blankGrant } from "../grants/editGrant";
import { isRefusal } from "../server/api";
import { dropLock } from "../server/mergeLock";
import { changeKey } from "./changeKey";
import { withLockField } from "./editLock";
import { groupRecords } from "./groupActions";

function setField<Field extends LockField>(
  session: Session,
  lockIds: string[],
  field: Field,
  value: () => Lock[Field]
): Promise<void> {
  return session.db.transact((tx) => {
    const checked = value();
    for (const id of lockIds)
      tx.save("lock", withLockField(session, session.ownedLock(id), field, checked));
  });
}

async function retry(session: Session, lockId: string): Promise<void> {
  const { lock: locks, grant: grants } = session.db.tables;
  await session.db.transact((tx) => {
    if (locks.entry(lockId)?.op) tx.save("lock", session.ownedLock(lockId));
    for (const grant of grants.ofLock(lockId))
      if (grants.entry(grant.id)?.op) tx.save("grant", grant);
  });
  await session.doors.of(lockId).retry();
  if (!locks.get(lockId)?.delivery_failed) return;
  await session.api("retryDelivery", { id: lockId });
  await session.server.syncNow();
}

export function createLockActions(current: () => Session): LockActions {
  return {
    rename: async (lockId, name) =>
      setField(current(), [lockId], "name", () => accept(lockNameSchema, name, "name")),

    move: async (lockIds, groupId) =>
      setField(
        current(),
        lockIds,
        "group_id",
        () => groupId && groupRecords(current(), groupId)[0]!.id
      ),

    setToggleMode: async (lockId, on) => setField(current(), [lockId], "toggle_mode", () => on),

    setTimeZone: async (lockId, zone) =>
      setField(current(), [lockId], "time_zone", () => accept(timeZoneSchema, zone, "time_zone")),

    unlock: async (lockId) => unlock(current(), lockId),

    retry: async (lockId) => retry(current(), lockId),

    async removeUnknownEntry(lockId, grantId) {
      const session = current();
      await session.db.transact((tx) => {
        const held = session
          .ownedLock(lockId)
          .unknown_entries.find(({ grant }) => grant === grantId);
        if (!held || tx.get("grant", grantId))
          throw new Refusal("not_found", "This entry is no longer unknown.");
        const blank = blankGrant(session, lockId, "Unknown entry");
        tx.save("grant", { ...blank, id: grantId, revoked: true, held });
      });
    },

    async remove(lockId) {
      const session = current();
      await session.db.transact((tx) => {
        const lock = session.ownedLock(lockId);
        if (!session.keyring.usableKey(lock)) {
          throw new Refusal(
            "no_key",
            "This device has no key to wipe the lock with. It can only be forgotten."
          );
        }
        tx.save("lock", { ...lock, removing: true });
      });
    },

    async forget(lockId) {
      const session = current();
      await session.server.online(async () => {
        await session.api("forgetLock", { id: lockId }).catch((error: unknown) => {
          if (!isRefusal(error, "not_found")) throw error;
        });
        await session.db.transact((tx) => {
          const lock = tx.get("lock", lockId);
          if (lock) tx.put("lock", lock, null);
          dropLock(session, tx, lockId);
        });
      });
    },

    async changeKey(lockId) {
      const session = current();
      await session.server.online(async () => {
        // Begun offline, it would retire the app users' keys with no way to send them new ones.
        if (session.server.connection !== "online") {
          throw new Refusal(
            "offline",
            "Changing a lock's key needs the server. Go online and try again."
          );
        }
        await changeKey(session, lockId);
      });
    },
  };
}
