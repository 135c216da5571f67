import { isTransferOpen, type Transfer } from "@smartlock/domain";
import type { Context } from "../context";
import { conflict, keyChanged, lockRemoving, notFound, type HttpError } from "../errors";
import { findAccount, type AccountRow } from "../records/accounts";
import { findGrants, grantsOf, settleGrant } from "../records/grants";
import { changeLock, ownedLock } from "../records/locks";
import { releaseLock, saveLock } from "../records/saveLock";
import type { Session } from "../records/sessions";
import { storeGrants } from "../records/storeGrants";
import {
  bumpTransfer,
  endTransfers,
  findTransfer,
  presentTransfer,
  type TransferRow,
} from "../records/transfers";
import type { Db } from "../storage/tables";
import type { Write } from "../storage/write";
import type { Handlers } from "./handler";

export const transferHandlers: Handlers<
  "findRecipient" | "sendTransfer" | "acceptTransfer" | "declineTransfer" | "cancelTransfer"
> = {
  async findRecipient({ store, limiter }, { id, body, caller }) {
    limiter.spend("transfers", caller.account_id);
    await ownedLock(store.db, id, caller.account_id);
    const { public_key } = await recipientAt(store.db, body.email, caller);
    return { public_key };
  },

  sendTransfer: ({ store, limiter }, { body, caller }) =>
    store.write(caller.account_id, async (write) => {
      const { db, now } = write;
      limiter.spend("transfers", caller.account_id);
      const known = await findTransfer(db, body.id);
      if (known && known.from_id !== caller.account_id) throw notFound("transfer");
      if (known) return presentTransfer(known);

      const { record: lock } = await ownedLock(db, body.lock_id, caller.account_id);
      const recipient = await recipientAt(db, body.to_email, caller);
      if (lock.removing) throw lockRemoving();
      if (body.key_id !== lock.key_id) throw keyChanged();
      if (body.to_public_key !== recipient.public_key) {
        throw conflict(
          "recipient_changed",
          "The recipient's key has changed. Send the transfer again."
        );
      }
      const earlier = await db
        .selectFrom("transfers")
        .selectAll()
        .where("lock_id", "=", lock.id)
        .execute();
      if (earlier.some((transfer) => isTransferOpen(transfer, now))) {
        throw conflict(
          "transfer_pending",
          "This lock already has a pending transfer. Cancel it first."
        );
      }

      const transfer: TransferRow = {
        id: body.id,
        lock_id: lock.id,
        lock_name: lock.name,
        from_id: caller.account_id,
        from_email: caller.email,
        to_id: recipient.id,
        to_email: recipient.email,
        state: "pending",
        key_id: body.key_id,
        handover: body.handover,
        created_at: now,
      };
      await db.insertInto("transfers").values(transfer).execute();
      bumpTransfer(write, transfer);
      return presentTransfer(transfer);
    }),

  async acceptTransfer({ store }, { id, caller }) {
    // Checked first, so that only a real acceptance makes every other writer wait.
    const seen = await transferOf(store.db, id, "to_id", caller);
    if (seen.state === "accepted") return presentTransfer(seen);
    if (seen.state !== "pending") throw closed(seen);
    return store.writeAlone(async (write) => {
      const transfer = await transferOf(write.db, id, "to_id", caller);
      if (transfer.state === "accepted") return presentTransfer(transfer);
      if (!isTransferOpen(transfer, write.now) || !transfer.handover) throw closed(transfer);
      await endTransfers(write, "id", id, "accepted");
      await handOver(write, transfer);
      return presentTransfer({ ...transfer, state: "accepted" });
    });
  },

  declineTransfer: (context, { id, caller }) => end(context, id, "to_id", caller, "declined"),
  cancelTransfer: (context, { id, caller }) => end(context, id, "from_id", caller, "cancelled"),
};

async function recipientAt(db: Db, email: string, caller: Session): Promise<AccountRow> {
  if (email === caller.email) throw conflict("own_account", "This lock is already yours.");
  const account = await findAccount(db, email);
  if (account) return account;
  throw conflict("no_account", "That address has no account yet. Ask them to sign in first.");
}

async function transferOf(
  db: Db,
  id: string,
  party: "from_id" | "to_id",
  caller: Session
): Promise<TransferRow> {
  const transfer = await findTransfer(db, id);
  if (transfer?.[party] !== caller.account_id) throw notFound("transfer");
  return transfer;
}

function closed({ state }: TransferRow): HttpError {
  const fate = state === "pending" ? "has expired" : `has been ${state}`;
  return conflict("transfer_closed", `This transfer ${fate}.`);
}

async function end(
  { store }: Context,
  id: string,
  party: "from_id" | "to_id",
  caller: Session,
  state: "declined" | "cancelled"
): Promise<Transfer> {
  const { from_id } = await transferOf(store.db, id, party, caller);
  return store.write(from_id, async (write) => {
    const transfer = await transferOf(write.db, id, party, caller);
    if (transfer.state !== "pending" && transfer.state !== state) throw closed(transfer);
    await endTransfers(write, "id", id, state);
    return presentTransfer({ ...transfer, state });
  });
}

async function handOver(write: Write, transfer: TransferRow): Promise<void> {
  const { db, now } = write;
  const lock = await ownedLock(db, transfer.lock_id, transfer.from_id);
  const { id, key_id, removing } = lock.record;
  if (removing) throw lockRemoving();
  if (key_id !== transfer.key_id) throw keyChanged();

  await releaseLock(write, lock.record);
  await db
    .updateTable("events")
    .set({ owner_id: transfer.to_id })
    .where("lock_id", "=", id)
    .execute();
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

  const senders = await grantsOf(db, id, transfer.from_email);
  const unrevoked = senders.filter(({ revoked }) => !revoked).map((grant) => grant.id);
  const changes = [...(await findGrants(db, unrevoked)).values()].map((before) => {
    const intent = { ...before.intent, revoked: true, changed_at: now };
    return { lock: record, before, after: settleGrant({ ...before, intent }, record, now) };
  });
  await storeGrants(write, changes);
}
