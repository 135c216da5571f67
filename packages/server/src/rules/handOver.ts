import { keyChanged, lockRemoving } from "../common/errors";
import { moveEventsToOwner } from "../queries/events";
import { findAppUserGrants, findGrants } from "../queries/grants";
import { changeLock } from "../queries/locks";
import type { TransferRow } from "../queries/transfers";
import type { Write } from "../storage/write";
import { authorisedLock } from "./authorise";
import { detachFromOwner, saveLock } from "./saveLock";
import { reconcileGrant, storeGrants } from "./storeGrants";

/** Moves the lock and its history to the recipient, and revokes the grants that name the sender. */
export async function handOver(write: Write, transfer: TransferRow): Promise<void> {
  const { db, now } = write;
  const sender = { account_id: transfer.from_id, email: transfer.from_email };
  const lock = await authorisedLock(db, sender, "lock.transfer", transfer.lock_id);
  const { id, key_id, removing } = lock.record;
  if (removing) throw lockRemoving();
  if (key_id !== transfer.key_id) throw keyChanged();

  await detachFromOwner(write, lock.record);
  await moveEventsToOwner(db, id, transfer.to_id);
  const handedOver = changeLock(lock, {
    owner_id: transfer.to_id,
    group_id: null,
    gateway_id: null,
    delivery_failed: false,
    admin_key_enc: null,
    past_keys_enc: [],
    handover: transfer.handover,
    inherited_key_ids: lock.keyIds,
  });
  const { record } = await saveLock(write, lock, handedOver);

  const senders = await findAppUserGrants(db, id, transfer.from_email);
  const unrevoked = senders.filter(({ revoked }) => !revoked).map((grant) => grant.id);
  const changes = [...(await findGrants(db, unrevoked)).values()].map((before) => {
    const intent = { ...before.intent, revoked: true, changed_at: now };
    return { lock: record, before, after: reconcileGrant({ ...before, intent }, record, now) };
  });
  await storeGrants(write, changes);
}
