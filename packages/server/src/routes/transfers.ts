import {
  isTransferOpen,
  MATTER_TRANSFER_REFUSAL,
  MAX_UNSENT_GRANTS,
  type Transfer,
} from "@smartlock/domain";
import { intersection, union } from "es-toolkit";
import { conflict, keyChanged, lockRemoving, type HttpError } from "../common/errors";
import { RECORD_LIMITS } from "../common/limits";
import { presentTransfer } from "../presenters/transfers";
import { findAccount, type AccountRow } from "../queries/accounts";
import { findBlockers } from "../queries/blocks";
import { grantIdsOfLock } from "../queries/grants";
import type { Session } from "../queries/sessions";
import {
  findTransfer,
  findTransfersBy,
  insertTransfer,
  unsentGrantsColumn,
  updateTransfer,
  type TransferRow,
} from "../queries/transfers";
import { announce } from "../rules/announce";
import { authorise, authorisedLock, type Action } from "../rules/authorise";
import type { Context } from "../rules/context";
import { endTransfer } from "../rules/endTransfers";
import { handOver } from "../rules/handOver";
import { admitRecord, oversized } from "../rules/quotas";
import { mailTransferNewsSoon } from "../rules/transferMail";
import type { Db } from "../storage/tables";
import type { Handlers } from "./handler";

export const transferHandlers: Handlers<
  | "findRecipient"
  | "sendTransfer"
  | "acceptTransfer"
  | "declineTransfer"
  | "cancelTransfer"
  | "reportUnsentChanges"
> = {
  async findRecipient({ store, limiter }, { id, body, caller }) {
    await limiter.spend("transfers", caller.account_id);
    await authorisedLock(store.db, caller, "lock.transfer", id);
    const { public_key } = await recipientAt(store.db, body.email, caller);
    return { public_key };
  },

  async sendTransfer(context, { body, caller }) {
    const { store, limiter } = context;
    await limiter.spend("transfers", caller.account_id);
    return store.write(caller.account_id, async (write) => {
      const { db, now } = write;
      const known = await findTransfer(db, body.id);
      if (known) return presentTransfer(authorise(caller, "transfer.offer", known));

      const { record: lock } = await authorisedLock(db, caller, "lock.transfer", body.lock_id);
      const recipient = await recipientAt(db, body.to_email, caller);
      if (lock.removing) throw lockRemoving();
      if (lock.hub) throw conflict("needs_hub", MATTER_TRANSFER_REFUSAL);
      if (body.handover.length > RECORD_LIMITS.handover) throw oversized("set of keys");
      if (body.key_id !== lock.key_id) throw keyChanged();
      if (body.to_public_key !== recipient.public_key) {
        throw conflict(
          "recipient_changed",
          "The recipient's key has changed. Send the transfer again."
        );
      }
      const earlier = await findTransfersBy(db, "lock_id", [lock.id]);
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
        cancelled_by: null,
        unsent_grant_ids: unsentGrantsColumn.write([]),
        next_mail: "offer",
      };
      await admitRecord(write, caller.account_id, transfer);
      await insertTransfer(db, transfer);
      await announce(write, { type: "transfers", transfers: [transfer] });
      mailTransferNewsSoon(context);
      return presentTransfer(transfer);
    });
  },

  async acceptTransfer(context, { id, caller }) {
    const { store } = context;
    // Checked first, so that only a real acceptance makes every other writer wait.
    const seen = authorise(caller, "transfer.answer", await findTransfer(store.db, id));
    if (seen.state === "accepted") return presentTransfer(seen);
    if (seen.state !== "pending") throw closed(seen);
    return store.writeExclusive(async (write) => {
      const transfer = authorise(caller, "transfer.answer", await findTransfer(write.db, id));
      if (transfer.state === "accepted") return presentTransfer(transfer);
      if (!isTransferOpen(transfer, write.now) || !transfer.handover) throw closed(transfer);
      await endTransfer(write, id, "accepted");
      await handOver(write, transfer);
      mailTransferNewsSoon(context);
      return presentTransfer({ ...transfer, state: "accepted" });
    });
  },

  declineTransfer: (context, { id, caller }) =>
    end(context, id, "transfer.answer", caller, "declined"),
  cancelTransfer: (context, { id, caller }) =>
    end(context, id, "transfer.offer", caller, "cancelled"),

  async reportUnsentChanges({ store, limiter }, { id, body, caller }) {
    await limiter.spend("transfers", caller.account_id);
    return store.write(caller.account_id, async (write) => {
      const known = authorise(caller, "transfer.offer", await findTransfer(write.db, id));
      if (known.state !== "accepted") return presentTransfer(known);
      const reported = union(unsentGrantsColumn.read(known.unsent_grant_ids), body.grant_ids);
      const real = intersection(reported, await grantIdsOfLock(write.db, known.lock_id));
      const change = {
        unsent_grant_ids: unsentGrantsColumn.write(real.slice(0, MAX_UNSENT_GRANTS)),
      };
      await updateTransfer(write.db, id, change);
      await announce(write, { type: "transfers", transfers: [known] });
      return presentTransfer({ ...known, ...change });
    });
  },
};

async function recipientAt(db: Db, email: string, caller: Session): Promise<AccountRow> {
  if (email === caller.email) throw conflict("own_account", "This lock is already yours.");
  const account = await findAccount(db, email);
  if ((await findBlockers(db, caller.account_id, [email])).length > 0) {
    throw conflict("blocked", "That account does not take locks from you.");
  }
  if (account) return account;
  throw conflict("no_account", "That address has no account yet. Ask them to sign in first.");
}

function closed({ state }: TransferRow): HttpError {
  const fate = state === "pending" ? "has expired" : `has been ${state}`;
  return conflict("transfer_closed", `This transfer ${fate}.`);
}

async function end(
  context: Context,
  id: string,
  action: Action<"transfer">,
  caller: Session,
  state: "declined" | "cancelled"
): Promise<Transfer> {
  const { store } = context;
  const { from_id } = authorise(caller, action, await findTransfer(store.db, id));
  return store.write(from_id, async (write) => {
    const transfer = authorise(caller, action, await findTransfer(write.db, id));
    if (transfer.state !== "pending" && transfer.state !== state) throw closed(transfer);
    await endTransfer(write, id, state);
    if (transfer.state === "pending") mailTransferNewsSoon(context);
    return presentTransfer({ ...transfer, state });
  });
}
