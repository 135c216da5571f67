import { isExpired, type Access, type Changes } from "@smartlock/domain";
import { difference, uniq } from "es-toolkit";
import { ACCOUNT_LIMITS } from "../common/limits";
import { presentAccess } from "../presenters/access";
import { presentAccount } from "../presenters/accounts";
import { presentGateway } from "../presenters/gateways";
import { presentStoredGrant } from "../presenters/grants";
import { presentLock } from "../presenters/locks";
import { presentTransfer } from "../presenters/transfers";
import { findAccountsBy } from "../queries/accounts";
import { ownersWithMoreGrants } from "../queries/appUsers";
import { countFrames } from "../queries/frames";
import { findGateways } from "../queries/gateways";
import { findGrants, type StoredGrant } from "../queries/grants";
import { findGroups } from "../queries/groups";
import { findHelpers } from "../queries/helpers";
import { findLocks, lockIdsBy } from "../queries/locks";
import { findPeople } from "../queries/people";
import { findResetReports } from "../queries/tombstones";
import { findTransfersBy } from "../queries/transfers";
import type { Db, FeedKind } from "../storage/tables";
import { isAllowed, type Caller } from "./authorise";
import { describeHelpers, readRound } from "./helpers";

type Records = Omit<Changes, "epoch" | "cursor" | "more" | "now">;

/** The feed holds only ids. A record that is gone, or is now someone else's, counts as removed. */
export async function readFeedRecords(
  db: Db,
  caller: Caller,
  idsOf: (kind: FeedKind) => string[],
  now: number
): Promise<Records> {
  const [account] = await findAccountsBy(db, "id", idsOf("account"));
  const { locks, grants } = await readLocksAndGrants(
    db,
    caller,
    idsOf("lock"),
    idsOf("grant"),
    now
  );
  const gateways = (await findGateways(db, idsOf("gateway"))).map(presentGateway);
  const access = await readAccess(db, caller, idsOf("access"), now);

  function gone(
    kind: Changes["removed"][number]["kind"],
    found: { id: string }[]
  ): Changes["removed"] {
    const foundIds = found.map(({ id }) => id);
    return difference(idsOf(kind), foundIds).map((id) => ({ kind, id }));
  }
  const unread = gone("lock", locks);
  // A lock whose record is damaged is still the owner's, and their phone may have its only key.
  const owned = new Set(
    unread.length > 0 ? await lockIdsBy(db, "owner_id", caller.account_id) : []
  );
  const resetReports = await findResetReports(
    db,
    unread.map(({ id }) => id)
  );
  const goneLocks = unread
    .filter(({ id }) => !owned.has(id))
    .map((lock) => ({ reset_report: resetReports.get(lock.id), ...lock }));
  return {
    account: account ? presentAccount(account) : null,
    locks,
    grants,
    people: await findPeople(db, caller.account_id, idsOf("person")),
    groups: await findGroups(db, idsOf("group")),
    gateways,
    transfers: (await findTransfersBy(db, "id", idsOf("transfer"))).map(presentTransfer),
    access,
    helpers: await describeHelpers(db, await findHelpers(db, idsOf("helper"))),
    rounds: await Promise.all(idsOf("round").map((id) => readRound(db, id, caller.email))),
    removed: [...goneLocks, ...gone("gateway", gateways), ...gone("access", access)],
  };
}

/** With the lock of every grant, so that no grant reaches a phone before its lock. */
async function readLocksAndGrants(
  db: Db,
  caller: Caller,
  lockIds: string[],
  grantIds: string[],
  now: number
): Promise<Pick<Records, "locks" | "grants">> {
  const grants = [...(await findGrants(db, grantIds)).values()];
  const locks = await findLocks(db, [...lockIds, ...grants.map(({ intent }) => intent.lock_id)]);
  for (const [id, { record }] of locks)
    if (!isAllowed(caller, "lock.read", record)) locks.delete(id);
  return {
    locks: [...locks.values()].map(presentLock),
    grants: grants.flatMap((grant) => {
      const lock = locks.get(grant.intent.lock_id);
      return lock ? [presentStoredGrant(grant, lock.record, now)] : [];
    }),
  };
}

async function readAccess(
  db: Db,
  caller: Caller,
  grantIds: string[],
  now: number
): Promise<Access[]> {
  const found = await findGrants(db, grantIds);
  const grants = [...found.values()].filter(
    ({ intent, left }) => !left && isAllowed(caller, "access.read", { grants: [intent] })
  );
  const lockIds = uniq(grants.map(({ intent }) => intent.lock_id));
  const locks = await findLocks(db, lockIds);
  const frameCounts = await countFrames(db, lockIds);
  const ownerIds = [...locks.values()].map(({ record }) => record.owner_id);
  const owners = new Map((await findAccountsBy(db, "id", ownerIds)).map((row) => [row.id, row]));
  const groupIds = uniq([...locks.values()].flatMap(({ record }) => record.group_id ?? []));
  const groups = new Map((await findGroups(db, groupIds)).map((group) => [group.id, group]));

  // Only current grants are limited when they are saved, so ended ones could pile up without bound.
  const hasEnded = ({ intent }: StoredGrant): boolean => intent.revoked || isExpired(intent, now);
  const overLimit = grants.some(hasEnded)
    ? await ownersWithMoreGrants(db, caller.email, ACCOUNT_LIMITS.grantsPerAppUser)
    : [];

  return grants.flatMap((grant) => {
    const lock = locks.get(grant.intent.lock_id);
    if (!lock) return [];
    const { id, owner_id, group_id } = lock.record;
    if (hasEnded(grant) && overLimit.includes(owner_id)) return [];
    const sources = {
      lock,
      owner: owners.get(owner_id)!,
      group: groups.get(group_id ?? ""),
      frameCount: frameCounts.get(id) ?? 0,
    };
    return presentAccess(grant, sources, now);
  });
}
