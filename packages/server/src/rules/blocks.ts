import { conflict } from "../common/errors";
import { changeAppUserLeft } from "../queries/appUsers";
import { declineTransfersFrom, deleteBlock, insertBlock } from "../queries/blocks";
import type { Owned } from "../storage/tables";
import type { Write } from "../storage/write";
import { announce } from "./announce";
import type { Caller } from "./authorise";
import { endHelpers } from "./helpers";

// Leaving hides a grant from its app user and tells the owner. Only the owner can end the grant.

export async function leaveLock(write: Write, caller: Caller, lock: Owned): Promise<void> {
  const grantIds = await changeAppUserLeft(write.db, caller.email, ["id", lock.id], {
    from: null,
    to: "door",
  });
  await announce(write, {
    type: "appUserLeft",
    accountId: caller.account_id,
    ownerId: lock.owner_id,
    grantIds,
  });
}

export async function blockOwner(
  write: Write,
  { account_id, email }: Caller,
  ownerId: string
): Promise<void> {
  if (ownerId === account_id) throw conflict("own_account", "You cannot block yourself.");
  const { db } = write;
  const block = { account_id, owner_id: ownerId };
  await insertBlock(db, block);
  const grantIds = await changeAppUserLeft(db, email, ["owner_id", ownerId], {
    from: null,
    to: "owner",
  });
  await announce(write, { type: "appUserLeft", accountId: account_id, ownerId, grantIds });
  await endHelpers(write, { owner_id: ownerId, email }, "helper");
  await announce(write, { type: "transfers", transfers: await declineTransfersFrom(db, block) });
}

export async function unblockOwner(
  write: Write,
  { account_id, email }: Caller,
  ownerId: string
): Promise<void> {
  await deleteBlock(write.db, { account_id, owner_id: ownerId });
  const grantIds = await changeAppUserLeft(write.db, email, ["owner_id", ownerId], {
    from: "owner",
    to: null,
  });
  await announce(write, { type: "appUserLeft", accountId: account_id, ownerId, grantIds });
}
