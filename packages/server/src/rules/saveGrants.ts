import {
  appUserOf,
  CREDENTIAL_LIMITS,
  grantVersion,
  mergeGrants,
  scheduleSchema,
  type Echo,
  type Grant,
  type GrantSave,
} from "@smartlock/domain";
import { compact, isEqual } from "es-toolkit";
import { HttpError, invalid, keyChanged, notFound } from "../common/errors";
import { currentSealedKey, presentStoredGrant } from "../presenters/grants";
import { findAccountsBy } from "../queries/accounts";
import { findGrants, type StoredGrant } from "../queries/grants";
import { changeLock, findLocks, type LockRecord, type StoredLock } from "../queries/locks";
import { findReceipts, receiptKey } from "../queries/receipts";
import type { Session } from "../queries/sessions";
import type { Write } from "../storage/write";
import { hasOversizedFrame, prepareToAdmit } from "./admitGrants";
import type { GrantChange } from "./announce";
import { isAllowed } from "./authorise";
import type { Context } from "./context";
import { park } from "./frames";
import { mailInvites, recordInvites } from "./invites";
import { oversized } from "./quotas";
import { writeLocks } from "./saveLock";
import { reconcileGrant, storeGrants } from "./storeGrants";

type Accounts = Map<string, NonNullable<StoredGrant["account"]>>;

/** One transaction and a fixed number of statements, however many saves there are. */
export async function saveGrants(
  context: Context,
  caller: Session,
  saves: GrantSave[]
): Promise<{ results: (Grant | HttpError)[]; echo: Echo | undefined }> {
  const ownerId = caller.account_id;
  const { results, write, told, mailWaits } = await context.store.write(ownerId, async (write) => {
    const { db, now } = write;
    const intents = saves.map(({ grant }) => grant);
    const ids = intents.map(({ id }) => id);
    const locks = await findLocks(
      db,
      intents.map(({ lock_id }) => lock_id)
    );
    const stored = await findGrants(db, ids);
    const earlyReceipts = await findReceipts(
      db,
      ids.filter((id) => !stored.has(id))
    );
    const accounts = await findInvitees(write, [
      ...intents.map(({ invite_email }) => invite_email),
      ...[...stored.values()].map(({ intent }) => intent.invite_email),
    ]);

    const admit = await prepareToAdmit(write, ownerId, intents);

    const changes = new Map<string, GrantChange>();
    const results = saves.map((save) => {
      const { id, lock_id } = save.grant;
      const lock = locks.get(lock_id)?.record;
      if (!lock || !isAllowed(caller, "lock.edit", lock)) return notFound("lock");
      const held = earlyReceipts.get(receiptKey(lock_id, id)) ?? null;
      // A gateway that reaches the lock is about to be handed the grant, so this saves a write.
      const onlySession = locks.get(lock_id)?.online ? undefined : caller.id;
      const blank = {
        intent: save.grant,
        sealed: null,
        held,
        frames: [],
        account: null,
        left: null,
        onlySession,
      };
      const current = changes.get(id)?.after ?? stored.get(id) ?? blank;
      const isUnsent = save.unsent && current.onlySession === caller.id;
      const merged = applySave(
        isUnsent ? current : { ...current, onlySession: undefined },
        save,
        lock,
        accounts,
        now
      );
      if (merged instanceof HttpError) return merged;
      const after = admit(current === blank ? undefined : current, merged);
      if (after instanceof HttpError) return after;
      changes.set(id, { lock, before: stored.get(id), after });
      return presentStoredGrant(after, lock, now);
    });

    const changed = [...changes.values()];
    await storeGrants(write, changed);
    await writeLocks(write, withoutEntriesNowKnown(locks, changes));
    const told = changed.filter(isToldByReply).map(({ after }) => after.intent.id);
    return { results, write, told, mailWaits: await recordInvites(write, ownerId, changed) };
  });
  if (mailWaits) context.background.run(() => mailInvites(context, ownerId));
  return { results, echo: write.echo(ownerId, { kind: "grant", ids: told }, context.epoch) };
}

/** Only the feed says whether an invitation was mailed, and has a device repair edits that met. */
function isToldByReply({ before, after }: GrantChange): boolean {
  if (after.intent.revoked) return true;
  return (
    !after.intent.invite_email && (before ? isEqual(before.intent, after.intent) : !after.held)
  );
}

function applySave(
  current: StoredGrant,
  save: GrantSave,
  lock: LockRecord,
  accounts: Accounts,
  now: number
): StoredGrant | HttpError {
  if (current.intent.lock_id !== lock.id) return notFound("grant");
  if (save.key_id !== lock.key_id) return keyChanged();
  if (hasOversizedFrame(save)) return oversized("frame");
  const [flaw] = scheduleSchema.safeParse(save.grant).error?.issues ?? [];
  if (flaw) return invalid(flaw.message);

  const intent = mergeGrants(current.intent, save.grant);
  if (intent.credentials.length > CREDENTIAL_LIMITS.ever) {
    if (!intent.revoked)
      return invalid("This person has had too many tags and fingers. Add them anew.");
    intent.credentials = current.intent.credentials;
  }
  const account = accounts.get(appUserOf(intent) ?? "") ?? null;
  const frames = park(current.frames, {
    kind: save.grant.revoked ? "delete" : "grant",
    grant_id: intent.id,
    version: grantVersion(save.grant),
    envelope: save.frame,
  });
  const merged = { ...current, intent, account, frames };
  const sealed = currentSealedKey(merged, lock) ?? save.sealed_key;
  return reconcileGrant({ ...merged, sealed }, lock, now);
}

async function findInvitees({ db }: Write, emails: (string | null)[]): Promise<Accounts> {
  const accounts = await findAccountsBy(db, "email", compact(emails));
  return new Map(accounts.map(({ email, id, public_key }) => [email, { id, public_key }]));
}

function withoutEntriesNowKnown(
  locks: Map<string, StoredLock>,
  changes: Map<string, GrantChange>
): StoredLock[] {
  return [...locks.values()].flatMap((lock) => {
    const { id, unknown_entries: before } = lock.record;
    const unknown_entries = before.filter(({ grant }) => changes.get(grant)?.lock.id !== id);
    return unknown_entries.length < before.length ? [changeLock(lock, { unknown_entries })] : [];
  });
}
