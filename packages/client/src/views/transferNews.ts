import {
  compareNames,
  count,
  firstFew,
  isTransferOpen,
  TRANSFER_LIFETIME_MS,
  type Transfer,
} from "@smartlock/domain";
import { groupBy, partition, uniq } from "es-toolkit";
import type { ViewContext } from "./context";
import type { TransferNews } from "./state";
import { unwipedNews } from "./unwipedNews";

/** An outcome is news for at least a week. */
const NEWS_FOR_MS = 2 * TRANSFER_LIFETIME_MS;
const NAMES_SHOWN = 10;

const CAUSES: Record<NonNullable<Transfer["cancelled_by"]>, string> = {
  key_change: "a change of key",
  removal: "removing the lock",
  account_change: "a change to one of the two accounts",
  restore: "a restore of the server",
};

function namesOf(grants: { holder_name: string }[]): string {
  return firstFew(uniq(grants.map((it) => it.holder_name)).sort(compareNames), NAMES_SHOWN);
}

/** Null for what the account did itself. */
function describeOutcome(transfer: Transfer, isSender: boolean, subject: string): string | null {
  const { state, cancelled_by, from_email, to_email } = transfer;
  const offer = isSender
    ? `Your offer of ${subject} to ${to_email}`
    : `The offer of ${subject} from ${from_email}`;
  if (state === "pending") return `${offer} ran out without an answer.`;
  if (cancelled_by) return `${offer} was cancelled by ${CAUSES[cancelled_by]}.`;
  if (state === "cancelled") return isSender ? null : `${offer} was taken back.`;
  return isSender ? `${offer} was ${state}.` : null;
}

function outcomes(context: ViewContext, transfers: Transfer[], now: number): TransferNews[] {
  const { transfer: table, dismissedNews } = context.db.tables;
  const ended = transfers.filter(
    (it) =>
      now < it.created_at + NEWS_FOR_MS &&
      !isTransferOpen(it, now) &&
      !dismissedNews.get(it.id) &&
      !table.ofLock(it.lock_id).some(({ created_at }) => created_at > it.created_at)
  );
  const alike = groupBy(ended, (it) => [it.from_id, it.to_email, it.state, it.cancelled_by].join());
  return Object.values(alike).flatMap((batch) => {
    const first = batch[0]!;
    const subject = batch.length > 1 ? count(batch.length, "lock") : first.lock_name;
    const text = describeOutcome(first, first.from_id === context.profile().account.id, subject);
    return text ? { ids: batch.map(({ id }) => id), tone: "neutral", text, lock_id: null } : [];
  });
}

function lateChangesOfSender({ db }: ViewContext, transfer: Transfer): TransferNews[] {
  const { id, lock_name, to_email } = transfer;
  const entry = db.tables.lateChanges.entry(id);
  if (!entry) return [];
  const [ended, others] = partition(entry.record.grants, (grant) => grant.ends_access);
  const told = entry.op ? "Tell the new owner." : "The new owner has been told.";
  const text = [
    `${to_email} took over ${lock_name} before this device had sent all its changes.`,
    ended.length > 0 &&
      `The access that you ended or cut for ${namesOf(ended)} still stands. ${told}`,
    others.length > 0 && `The new owner did not get your changes for ${namesOf(others)}.`,
  ];
  return [
    { ids: [`${id} late`], tone: "danger", text: text.filter(Boolean).join(" "), lock_id: null },
  ];
}

function lateChangesForRecipient({ db }: ViewContext, transfer: Transfer): TransferNews[] {
  const { id, lock_id, from_email, unsent_grant_ids } = transfer;
  const lock = db.tables.lock.get(lock_id);
  const standing = unsent_grant_ids
    .flatMap((grantId) => db.tables.grant.get(grantId) ?? [])
    .filter(({ revoked }) => !revoked);
  if (!lock || standing.length === 0) return [];
  const text = `${from_email} had ended or cut the access of ${namesOf(standing)} at ${lock.name}, but that was not sent before the transfer. It still stands, so check it.`;
  return [{ ids: [`${id} ${unsent_grant_ids.length} late`], tone: "danger", text, lock_id }];
}

/** What became of transfers that are no longer open, and of removals, the gravest first. */
export function transferNews(context: ViewContext, now: number): TransferNews[] {
  const { transfer, dismissedNews } = context.db.tables;
  const transfers = transfer.all();
  const late = transfers
    .flatMap((it) => [...lateChangesOfSender(context, it), ...lateChangesForRecipient(context, it)])
    .filter(({ ids }) => !ids.every((id) => dismissedNews.get(id)));
  return [...unwipedNews(context), ...late, ...outcomes(context, transfers, now)];
}
