import { count, DAY_MS, MINUTE_MS, TRANSFER_LIFETIME_MS } from "@smartlock/domain";
import { groupBy } from "es-toolkit";
import type { Mail } from "../common/mail";
import { takeTransfersToMail, updateTransfer, type TransferRow } from "../queries/transfers";
import type { Context } from "./context";
import { trySending } from "./invites";

const OUTCOMES = { accepted: "accepted", declined: "declined", pending: "not answered in time" };

/** Waits a minute, so that the offers or answers for a whole site go in one mail. */
export function mailTransferNewsSoon(context: Context): void {
  context.background.after(MINUTE_MS, () => mailTransferNews(context));
}

/** Tells recipients of offers, and senders of how they ended. A mail that fails goes on waiting. */
export async function mailTransferNews(context: Context): Promise<void> {
  const { db } = context.store;
  for (const next_mail of ["offer", "outcome"] as const) {
    const due = await takeTransfersToMail(db, next_mail, context.clock.now());
    const batches = groupBy(due, ({ from_id, to_id, state }) => from_id + to_id + state);
    for (const batch of Object.values(batches)) {
      const compose = next_mail === "offer" ? offerMail : outcomeMail;
      const mail = compose(batch[0]!, count(batch.length, "lock"));
      if (!mail || (await trySending(context, mail))) continue;
      for (const { id } of batch) await updateTransfer(db, id, { next_mail });
    }
  }
}

// No lock is named: a stranger could put any text in a name.
function offerMail({ from_email, to_email }: TransferRow, locks: string): Mail {
  return {
    to: to_email,
    subject: "A lock transfer waits for your answer",
    text:
      `${from_email} wants to transfer ${locks} to you.\n\n` +
      `Accept or decline on the Locks screen of Smart Lock Manager. An offer lasts ${TRANSFER_LIFETIME_MS / DAY_MS} days.\n\n` +
      "If you do not know the sender, ignore this mail.",
  };
}

function outcomeMail({ from_email, to_email, state }: TransferRow, locks: string): Mail | null {
  if (state === "cancelled") return null;
  const effect = state === "accepted" ? "They are now the owner." : "You are still the owner.";
  return {
    to: from_email,
    subject: `Your lock transfer was ${OUTCOMES[state]}`,
    text: `Your offer of ${locks} to ${to_email} was ${OUTCOMES[state]}. ${effect}`,
  };
}
