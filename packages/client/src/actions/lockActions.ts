import { accept, lockNameSchema, Refusal, type Lock, type LockField } from "@smartlock/domain";
import { groupRecords } from "../rules/groups";
import { withLockField } from "../rules/stamping";
import { isRefusal } from "../serverLink/api";
import { changeKey, refuseIfKeyChangesPileUp } from "../serverLink/changeKey";
import { dropLock } from "../serverLink/mergeLock";
import { changeSettings } from "./changeSettings";
import type { ActionContext } from "./context";
import { blankGrant } from "./passDoors";
import type { LockActions } from "./types";
import { moveBolt } from "./unlock";

function setField<Field extends LockField>(
  context: ActionContext,
  lockIds: string[],
  field: Field,
  value: () => Lock[Field]
): Promise<void> {
  return context.db.transact((tx) => {
    const checked = value();
    for (const id of lockIds)
      tx.save("lock", withLockField(context, context.ownedLock(id), field, checked));
  });
}

async function retry(context: ActionContext, lockId: string): Promise<void> {
  const { lock: locks, grant: grants } = context.db.tables;
  await context.db.transact((tx) => {
    if (locks.entry(lockId)?.op) tx.save("lock", context.ownedLock(lockId));
    for (const { record } of grants.pending())
      if (record.lock_id === lockId) tx.save("grant", record);
  });
  await context.lockLink.of(lockId).retry();
  if (!locks.get(lockId)?.delivery_failed) return;
  await context.api("retryDelivery", { id: lockId });
  await context.server.syncNow();
}

export function createLockActions(current: () => ActionContext): LockActions {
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

    setEntrance: async (lockId, on) =>
      setField(current(), [lockId], "entrance_of", () => {
        const { owner_id, group_id } = current().ownedLock(lockId);
        const isGrouped = current().db.tables.group.get(group_id ?? "")?.deleted === false;
        if (!on) return null;
        return isGrouped ? group_id : owner_id;
      }),

    changeSettings: async (lockIds, changes) => changeSettings(current(), lockIds, changes),

    unlock: async (lockId, options) =>
      moveBolt(current(), lockId, { op: "unlock", keep_open: options?.keepOpen }),

    lock: async (lockId) => moveBolt(current(), lockId, { op: "lock" }),

    retry: async (lockId) => retry(current(), lockId),

    async removeUnknownEntry(lockId, grantId) {
      const context = current();
      await context.db.transact((tx) => {
        const held = context
          .ownedLock(lockId)
          .unknown_entries.find(({ grant }) => grant === grantId);
        if (!held || tx.get("grant", grantId))
          throw new Refusal("not_found", "This entry is no longer unknown.");
        const blank = blankGrant(context, lockId, "Unknown entry");
        tx.save("grant", { ...blank, id: grantId, revoked: true, held });
      });
    },

    async remove(lockId) {
      const context = current();
      await context.db.transact((tx) => {
        const lock = context.ownedLock(lockId);
        if (!context.keyring.usableKey(lock)) {
          throw new Refusal(
            "no_key",
            "This device has no key to wipe the lock with. It can only be forgotten."
          );
        }
        tx.save("lock", { ...lock, removing: true });
      });
    },

    async forget(lockId) {
      const context = current();
      await context.server.online(async () => {
        await context.api("forgetLock", { id: lockId }).catch((error: unknown) => {
          if (!isRefusal(error, "not_found")) throw error;
        });
        await context.db.transact((tx) => {
          const lock = tx.get("lock", lockId);
          if (lock) tx.put("lock", lock, null);
          dropLock(context, tx, lockId);
        });
      });
    },

    async changeKey(lockId) {
      const context = current();
      await context.server.online(async () => {
        // Begun offline, it would retire the app users' keys with no way to send them new ones.
        if (context.links.connection() === "offline") {
          throw new Refusal(
            "offline",
            "Changing a lock's key needs the server. Go online and try again."
          );
        }
        refuseIfKeyChangesPileUp(context.ownedLock(lockId));
        await changeKey(context, lockId);
      });
    },
  };
}
