import { appUserOf, DAY_MS } from "@smartlock/domain";
import { uniq } from "es-toolkit";
import { HttpError } from "../common/errors";
import type { Mail } from "../common/mail";
import { loadAccount, type AccountRow } from "../queries/accounts";
import {
  deleteInvitesWaitingSince,
  grantsOfNewcomers,
  markInviteUnmailed,
  ownersWithWaitingInvites,
  queueInvites,
  takeInvites,
} from "../queries/invites";
import type { Write } from "../storage/write";
import { announce, type GrantChange } from "./announce";
import type { Context } from "./context";
import { isListedForSignUp } from "./signUp";

const INVITES_PER_DAY = { firstWeek: 20, firstMonth: 200, later: 2000 };
const INVITE_WAITS_MS = 7 * DAY_MS;

/** Each owner invites an address once, whatever the number of locks. Returns whether mail waits. */
export function recordInvites(
  write: Write,
  ownerId: string,
  changes: GrantChange[]
): Promise<boolean> {
  const emails = changes.flatMap(({ after: { intent, account } }) =>
    !intent.revoked && account?.id !== ownerId ? (appUserOf(intent) ?? []) : []
  );
  return queueInvites(write, ownerId, uniq(emails));
}

/** Mails what today's allowance has room for. The rest, and any that fail, go on waiting. */
export async function mailInvites(context: Context, ownerId: string): Promise<void> {
  const { store } = context;
  const owner = await loadAccount(store.db, ownerId);
  if (!isListedForSignUp(context, owner.email)) return;
  async function tellOwner(write: Write, emails: string[]): Promise<void> {
    const grants = await grantsOfNewcomers(write.db, ownerId, emails);
    await announce(write, { type: "invitations", ownerId, grantIds: grants.map(({ id }) => id) });
  }
  const emails = await store.write(ownerId, async (write) => {
    const taken = await takeInvites(write, ownerId, dailyAllowance(write.now - owner.created_at));
    await tellOwner(write, taken);
    return taken;
  });
  for (const email of emails) {
    if (await trySending(context, invitation(owner, email))) continue;
    await store.write(ownerId, async (write) => {
      await markInviteUnmailed(write.db, ownerId, email);
      await tellOwner(write, [email]);
    });
  }
}

/** For mail that another account's action causes, of which an address gets only a few a day. */
export async function trySending({ limiter, mailer, log }: Context, mail: Mail): Promise<boolean> {
  try {
    await limiter.spend("invitesByRecipient", mail.to);
    await mailer.send(mail);
    return true;
  } catch (err) {
    if (err instanceof HttpError) return false;
    log.error({ err }, "An invitation could not be mailed");
    await limiter.refund("invitesByRecipient", mail.to);
    return false;
  }
}

export async function mailWaitingInvites(context: Context): Promise<void> {
  const { db } = context.store;
  await deleteInvitesWaitingSince(db, context.clock.now() - INVITE_WAITS_MS);
  for (const ownerId of await ownersWithWaitingInvites(db)) await mailInvites(context, ownerId);
}

function dailyAllowance(accountAgeMs: number): number {
  if (accountAgeMs < 7 * DAY_MS) return INVITES_PER_DAY.firstWeek;
  return accountAgeMs < 30 * DAY_MS ? INVITES_PER_DAY.firstMonth : INVITES_PER_DAY.later;
}

/** What a mail program might turn into a link or a number to call. */
const LINK_LIKE = /[/:@]|[.。]\S|\d{3}/;

function invitation({ display_name, email }: AccountRow, to: string): Mail {
  // Anyone can choose a display name, so the proven address goes beside it.
  const isPlainName = display_name && !LINK_LIKE.test(display_name.normalize("NFKC"));
  const sender = isPlainName ? `${display_name} (${email})` : email;
  return {
    to,
    subject: "You have been given access in Smart Lock Manager",
    text:
      `${sender} has given you access to a door.\n\n` +
      `Sign in to the Smart Lock Manager app as ${to}, and look under My access. ` +
      "If you have no account yet, signing in makes one.\n\n" +
      "If you do not know the sender, ignore this mail.",
  };
}
