import type { LockGroup } from "@smartlock/domain";
import { compact } from "es-toolkit";
import { findAccountsBy, type AccountRow } from "../queries/accounts";
import {
  appUsersGrants,
  grantIdsOfLock,
  grantIdsUnderKey,
  grantsInviting,
  type StoredGrant,
} from "../queries/grants";
import { accountsHelping, findCurrentHelpers, type HelperRow } from "../queries/helpers";
import { lockIdsBy, locksOfGateways, locksOfGroup, type LockRecord } from "../queries/locks";
import type { TransferRow } from "../queries/transfers";
import type { FeedKind, Owned } from "../storage/tables";
import type { Write } from "../storage/write";

type Change =
  | { type: "account"; accountId: string }
  /** App users see the name of their lock's owner. */
  | { type: "displayName"; accountId: string }
  /** A new account or public key, to which owners must seal its grant keys. */
  | { type: "publicKey"; account: AccountRow }
  /** With `ownerOnly`, nothing has changed that a helper sees. */
  | { type: "locks"; locks: Owned[]; ownerOnly?: boolean }
  /** Frames were parked for these locks, or dropped. */
  | { type: "frames"; locks: Owned[] }
  | { type: "helpers"; helpers: HelperRow[] }
  /** A lock's name, or something else that even its revoked app users see. */
  | { type: "lockIdentity"; lockIds: string[] }
  /** What only current app users need: battery, settings, being online, waiting frames. */
  | { type: "lockStatus"; lockIds: string[] }
  | { type: "allGrantsOfLock" | "grantsUnderKey"; lock: Owned }
  | { type: "droppedFrames"; lock: Owned; grantIds: string[] }
  | { type: "grants"; changes: GrantChange[] }
  /** An app user has left these grants, or taken them back. */
  | { type: "appUserLeft"; accountId: string; ownerId: string; grantIds: string[] }
  | { type: "people"; ownerId: string; ids: string[] }
  /** The invitations for these grants were mailed, or have to wait again. */
  | { type: "invitations"; ownerId: string; grantIds: string[] }
  | { type: "group"; group: LockGroup }
  | { type: "gateway"; gateway: Owned }
  /** These gateways came online or went offline, and their locks with them. */
  | { type: "presence"; gateways: Owned[] }
  | { type: "transfers"; transfers: TransferRow[] };

export interface GrantChange {
  lock: LockRecord;
  before: StoredGrant | undefined;
  after: StoredGrant;
}

/** The one function that says who hears of a change, by adding it to their feeds. */
export async function announce(write: Write, change: Change): Promise<void> {
  const { db } = write;
  switch (change.type) {
    case "account":
      return write.addToFeed(change.accountId, "account", change.accountId);
    case "displayName":
      write.addToFeed(change.accountId, "account", change.accountId);
      tellHelpers(write, [{ owner_id: change.accountId }]);
      return tellAppUsers(write, await lockIdsBy(db, "owner_id", change.accountId), "all");
    case "publicKey": {
      const { id, email } = change.account;
      const grants = await grantsInviting(db, email);
      write.addToFeed(id, "account", id);
      for (const grant of grants) write.addToFeed(id, "access", grant.id);
      await announce(write, { type: "helpers", helpers: await findCurrentHelpers(db, { email }) });
      return tellOwners(write, "grant", grants);
    }
    case "locks":
      if (!change.ownerOnly) tellHelpers(write, change.locks);
      return tellOwners(write, "lock", change.locks);
    case "frames":
      return tellHelpers(write, change.locks);
    case "helpers":
      return tellOwnersAndHelpers(write, change.helpers);
    case "lockIdentity":
      return tellAppUsers(write, change.lockIds, "all");
    case "lockStatus":
      return write.gather(tellCurrentAppUsers, change.lockIds);
    case "droppedFrames":
      return change.grantIds.forEach((id) => write.addToFeed(change.lock.owner_id, "grant", id));
    case "grantsUnderKey":
    case "allGrantsOfLock": {
      const { id, owner_id } = change.lock;
      const grantIds = await (change.type === "grantsUnderKey"
        ? grantIdsUnderKey(db, id, write.now)
        : grantIdsOfLock(db, id));
      for (const grantId of grantIds) write.addToFeed(owner_id, "grant", grantId);
      return tellAppUsers(write, [id], "all");
    }
    case "grants":
      for (const { lock, before, after } of change.changes) {
        write.addToFeed(lock.owner_id, "grant", after.intent.id);
        for (const { account, left } of compact([before, after])) {
          if (account && !left) write.addToFeed(account.id, "access", after.intent.id);
        }
      }
      return;
    case "appUserLeft":
      for (const id of change.grantIds) {
        write.addToFeed(change.ownerId, "grant", id);
        write.addToFeed(change.accountId, "access", id);
      }
      return;
    case "people":
      return change.ids.forEach((id) => write.addToFeed(change.ownerId, "person", id));
    case "invitations":
      for (const id of change.grantIds) write.addToFeed(change.ownerId, "grant", id);
      return;
    case "group": {
      const locks = await locksOfGroup(db, change.group);
      tellOwners(write, "group", [change.group]);
      if (change.group.deleted) tellOwners(write, "lock", locks);
      tellHelpers(write, [change.group]);
      return tellCurrentAppUsers(write, idsOf(locks));
    }
    case "gateway":
      return tellOwners(write, "gateway", [change.gateway]);
    case "presence": {
      const locks = await locksOfGateways(db, idsOf(change.gateways));
      tellOwners(write, "gateway", change.gateways);
      tellHelpers(write, locks);
      tellOwners(write, "lock", locks);
      return tellCurrentAppUsers(write, idsOf(locks));
    }
    case "transfers":
      for (const { id, from_id, to_id } of change.transfers) {
        for (const party of [from_id, to_id]) write.addToFeed(party, "transfer", id);
      }
  }
}

const idsOf = (records: Owned[]): string[] => records.map(({ id }) => id);

function tellOwners(write: Write, kind: FeedKind, records: Owned[]): void {
  for (const { id, owner_id } of records) write.addToFeed(owner_id, kind, id);
}

async function tellAppUsers(
  write: Write,
  lockIds: string[],
  which: keyof typeof appUsersGrants
): Promise<void> {
  const grants = await appUsersGrants[which](write.db, lockIds);
  for (const { id, account_id } of grants) write.addToFeed(account_id, "access", id);
}

function tellCurrentAppUsers(write: Write, lockIds: string[]): Promise<void> {
  return tellAppUsers(write, lockIds, "unrevoked");
}

function tellHelpers(write: Write, records: { owner_id: string }[]): void {
  write.gather(
    tellHelpersOfOwners,
    records.map(({ owner_id }) => owner_id)
  );
}

async function tellHelpersOfOwners(write: Write, ownerIds: string[]): Promise<void> {
  const accounts = await accountsHelping(write.db, ownerIds);
  for (const { id, owner_id } of accounts) write.addToFeed(id, "round", owner_id);
}

async function tellOwnersAndHelpers(write: Write, helpers: HelperRow[]): Promise<void> {
  tellOwners(write, "helper", helpers);
  const accounts = await findAccountsBy(
    write.db,
    "email",
    helpers.map(({ email }) => email)
  );
  const accountIds = new Map(accounts.map(({ id, email }) => [email, id]));
  for (const { email, owner_id } of helpers) {
    const accountId = accountIds.get(email);
    if (accountId) write.addToFeed(accountId, "round", owner_id);
  }
}
