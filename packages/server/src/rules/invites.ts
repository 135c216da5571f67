import { uniq } from "es-toolkit";
import { loadAccount } from "../queries/accounts";
import { deleteInvite, findInvited, insertInvites } from "../queries/invites";
import { Write } from "../storage/write";
import type { GrantChange } from "./announce";
import type { Context } from "./context";

/** Returns the addresses to mail: each owner invites an address once, whatever the number of locks. */
export async function recordInvites(
  { limiter }: Context,
  { db }: Write,
  ownerId: string,
  changes: GrantChange[]
): Promise<string[]> {
  const emails = uniq(
    changes.flatMap(({ after: { intent, account } }) =>
      intent.invite_email && !intent.revoked && account?.id !== ownerId ? [intent.invite_email] : []
    )
  );
  const invited = await findInvited(db, ownerId, emails);
  const fresh = emails.filter((email) => !invited.has(email) && limiter.allows("invites", ownerId));
  await insertInvites(db, ownerId, fresh);
  return fresh;
}

/** An invitation that cannot be mailed is forgotten, so that the next save of the grant tries again. */
export async function mailInvites(
  { store, mailer, log }: Context,
  ownerId: string,
  emails: string[]
): Promise<void> {
  const owner = await loadAccount(store.db, ownerId);
  // Anyone can choose a display name, so the proven address goes beside it.
  const sender = owner.display_name ? `${owner.display_name} (${owner.email})` : owner.email;
  for (const email of emails) {
    try {
      await mailer.send({
        to: email,
        subject: `${owner.display_name || owner.email} has given you access in Smart Lock Manager`,
        text:
          `${sender} has given you access to a door.\n\n` +
          `Sign in to the Smart Lock Manager app as ${email}, and look under My access. ` +
          "If you have no account yet, signing in makes one.",
      });
    } catch (err) {
      log.error({ err }, "An invitation could not be mailed");
      await deleteInvite(store.db, ownerId, email);
    }
  }
}
