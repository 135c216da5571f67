import type { Changes, LockGroup } from "@smartlock/domain";
import { difference } from "es-toolkit";
import { findAccess } from "../records/access";
import { loadAccount, presentAccount } from "../records/accounts";
import { presentGateway } from "../records/gateways";
import { findGrants, presentStoredGrant } from "../records/grants";
import { findLocks, presentLock } from "../records/locks";
import { presentTransfer } from "../records/transfers";
import { prepared } from "../storage/prepared";
import type { Db, FeedKind } from "../storage/tables";
import { inSlices } from "../storage/write";
import type { Handlers } from "./handler";

type Records = Omit<Changes, "epoch" | "cursor" | "more" | "now">;

const FEED_PAGE_SIZE = 1000;
const NO_RECORDS: Records = {
  account: null,
  locks: [],
  grants: [],
  groups: [],
  gateways: [],
  transfers: [],
  access: [],
  removed: [],
};

const feedHead = prepared((db, accountId) =>
  db.selectFrom("feed_heads").select("seq").where("account_id", "=", accountId)
);

export const changeHandlers: Handlers<"changes"> = {
  async changes({ store, epoch, clock }, { query, caller: { account_id } }) {
    const [head] = await feedHead(store.db, account_id);
    const isOurCursor = (query.epoch ?? epoch) === epoch && query.since <= head!.seq;
    const since = isOurCursor ? query.since : 0;
    const now = clock.now();
    if (since === head!.seq) return { epoch, now, cursor: since, more: false, ...NO_RECORDS };

    return store.read(async (db) => {
      const entries = await db
        .selectFrom("feed")
        .select(["kind", "record_id", "seq"])
        .where("account_id", "=", account_id)
        .where("seq", ">", since)
        .orderBy("seq")
        .limit(FEED_PAGE_SIZE + 1)
        .execute();
      const more = entries.length > FEED_PAGE_SIZE;
      const page = entries.slice(0, FEED_PAGE_SIZE);
      const idsOf = (kind: FeedKind): string[] =>
        page.filter((entry) => entry.kind === kind).map(({ record_id }) => record_id);
      const cursor = page.at(-1)?.seq ?? head!.seq;
      return { epoch, now, cursor, more, ...(await readRecords(db, account_id, idsOf, now)) };
    });
  },
};

/** The feed holds only ids. A record that is gone, or is now someone else's, counts as removed. */
async function readRecords(
  db: Db,
  accountId: string,
  idsOf: (kind: FeedKind) => string[],
  now: number
): Promise<Records> {
  const storedGrants = [...(await findGrants(db, idsOf("grant"))).values()];
  const lockIds = [...idsOf("lock"), ...storedGrants.map(({ intent }) => intent.lock_id)];
  const storedLocks = await findLocks(db, lockIds);
  const locks = [...storedLocks.values()]
    .filter(({ record }) => record.owner_id === accountId)
    .map(presentLock);
  const grants = storedGrants.flatMap((grant) => {
    const { record } = storedLocks.get(grant.intent.lock_id)!;
    return record.owner_id === accountId ? [presentStoredGrant(grant, record, now)] : [];
  });
  const groups = await inSlices(idsOf("group"), (ids) =>
    db.selectFrom("lock_groups").select("record").where("id", "in", ids)
  );
  const gateways = await inSlices(idsOf("gateway"), (ids) =>
    db.selectFrom("gateways").selectAll().where("id", "in", ids)
  );
  const transfers = await inSlices(idsOf("transfer"), (ids) =>
    db.selectFrom("transfers").selectAll().where("id", "in", ids)
  );
  const access = await findAccess(db, accountId, idsOf("access"), now);

  const gone = (kind: "lock" | "gateway" | "access", found: { id: string }[]): Changes["removed"] =>
    difference(
      idsOf(kind),
      found.map(({ id }) => id)
    ).map((id) => ({ kind, id }));
  return {
    account: idsOf("account").length > 0 ? presentAccount(await loadAccount(db, accountId)) : null,
    locks,
    grants,
    groups: groups.map(({ record }) => JSON.parse(record) as LockGroup),
    gateways: gateways.map(presentGateway),
    transfers: transfers.map(presentTransfer),
    access,
    removed: [...gone("lock", locks), ...gone("gateway", gateways), ...gone("access", access)],
  };
}
