import type { BlockedOwner } from "@smartlock/domain";
import type { ActionContext } from "./context";

/** Turning down doors that others have shared. All of these need the server. */
export interface BlockActions {
  /** The door leaves all the account's devices, until its owner invites them anew. */
  leaveLock(lockId: string): Promise<void>;
  /** Hides all that owner's doors, and refuses their invitations and transfers. */
  blockOwnerOf(lockId: string): Promise<void>;
  blockSenderOf(transferId: string): Promise<void>;
  unblock(ownerId: string): Promise<void>;
  list(): Promise<BlockedOwner[]>;
}

export function createBlockActions(current: () => ActionContext): BlockActions {
  async function call(
    route: "leaveLock" | "blockLockOwner" | "blockTransferSender" | "unblockOwner",
    id: string
  ): Promise<void> {
    const { api, server } = current();
    // Before any download, which could be the very flood that the user wants stopped.
    await api(route, { id });
    await server.syncNow();
  }
  return {
    leaveLock: (id) => call("leaveLock", id),
    blockOwnerOf: (id) => call("blockLockOwner", id),
    blockSenderOf: (id) => call("blockTransferSender", id),
    unblock: (id) => call("unblockOwner", id),
    list: async () => current().api("listBlocks"),
  };
}
