import { findBlockedOwners } from "../queries/blocks";
import { findTransfer } from "../queries/transfers";
import { authorise, authorisedLockAndGrants } from "../rules/authorise";
import { blockOwner, leaveLock, unblockOwner } from "../rules/blocks";
import type { Handlers } from "./handler";

export const blockHandlers: Handlers<
  "leaveLock" | "blockLockOwner" | "blockTransferSender" | "listBlocks" | "unblockOwner"
> = {
  leaveLock: ({ store }, { id, caller }) =>
    store.writeAtLock(id, async (write) => {
      const { lock } = await authorisedLockAndGrants(write.db, caller, "lock.leave", id);
      await leaveLock(write, caller, lock.record);
      return {};
    }),

  blockLockOwner: ({ store }, { id, caller }) =>
    store.writeAtLock(id, async (write) => {
      const { lock } = await authorisedLockAndGrants(write.db, caller, "lock.leave", id);
      await blockOwner(write, caller, lock.record.owner_id);
      return {};
    }),

  async blockTransferSender({ store }, { id, caller }) {
    const { from_id } = authorise(caller, "transfer.answer", await findTransfer(store.db, id));
    await store.write(from_id, (write) => blockOwner(write, caller, from_id));
    return {};
  },

  async listBlocks({ store }, { caller }) {
    const owners = await findBlockedOwners(store.db, caller.account_id);
    return owners.map(({ id, display_name, email }) => ({ id, name: display_name || email }));
  },

  async unblockOwner({ store }, { id, caller }) {
    await store.write(id, (write) => unblockOwner(write, caller, id));
    return {};
  },
};
