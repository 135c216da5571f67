import { CHANGES_PAGE_LIMIT, type Grant } from "@smartlock/domain";
import { difference } from "es-toolkit";
import { feedEntriesAfter, feedHead } from "../queries/feed";
import { findGrants } from "../queries/grants";
import { countPeopleThatFit } from "../queries/people";
import { listDamagedGrants } from "../rules/damagedRecords";
import { readFeedRecords } from "../rules/feed";
import { handOut, isUnsent } from "../rules/handOut";
import type { Db, FeedKind } from "../storage/tables";
import type { Handlers } from "./handler";

/** The device that made a grant says itself when it sends it. Any other might, and not say. */
async function unsentByOthers(db: Db, grants: Grant[], sessionId: string): Promise<string[]> {
  const stored = await findGrants(
    db,
    grants.filter(({ reach }) => reach).map(({ id }) => id)
  );
  return [...stored.values()]
    .filter((grant) => isUnsent(grant) && grant.onlySession !== sessionId)
    .map(({ intent }) => intent.id);
}

type FeedEntries = Awaited<ReturnType<typeof feedEntriesAfter>>;

/** People can be far larger than other records, so their size ends a page too. */
async function withinOneReply(db: Db, ownerId: string, entries: FeedEntries): Promise<FeedEntries> {
  const people = entries.filter(({ kind }) => kind === "person");
  const firstLeftOut =
    people[
      await countPeopleThatFit(
        db,
        ownerId,
        people.map(({ record_id }) => record_id)
      )
    ];
  return firstLeftOut ? entries.slice(0, entries.indexOf(firstLeftOut)) : entries;
}

export const changeHandlers: Handlers<"changes"> = {
  changes: ({ store, epoch, clock, background }, { query, caller }) =>
    handOut(store, () =>
      store.read(async (db) => {
        const head = await feedHead(db, caller.account_id);
        const isOurCursor = (query.epoch ?? epoch) === epoch && query.since <= head;
        const since = isOurCursor ? query.since : 0;
        const now = clock.now();
        const { limit = CHANGES_PAGE_LIMIT } = query;
        const entries = await feedEntriesAfter(db, caller.account_id, since, limit + 1);
        const page = await withinOneReply(db, caller.account_id, entries.slice(0, limit));
        const more = entries.length > page.length;
        const idsOf = (kind: FeedKind): string[] =>
          page.filter((entry) => entry.kind === kind).map(({ record_id }) => record_id);
        const cursor = page.at(-1)?.seq ?? head;
        const records = await readFeedRecords(db, caller, idsOf, now);
        const unread = difference(
          idsOf("grant"),
          records.grants.map(({ id }) => id)
        );
        if (unread.length > 0) {
          const ownerId = caller.account_id;
          background.run(() =>
            store.write(ownerId, (write) => listDamagedGrants(write, ownerId, unread))
          );
        }
        return {
          value: { epoch, now, cursor, more, ...records },
          ownerId: caller.account_id,
          unsentIds: await unsentByOthers(db, records.grants, caller.id),
        };
      })
    ),
};
