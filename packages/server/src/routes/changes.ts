import { CHANGES_PAGE_LIMIT } from "@smartlock/domain";
import { feedEntriesAfter, feedHead } from "../queries/feed";
import { readFeedRecords } from "../rules/feed";
import type { FeedKind } from "../storage/tables";
import type { Handlers } from "./handler";

export const changeHandlers: Handlers<"changes"> = {
  changes: ({ store, epoch, clock }, { query, caller }) =>
    store.read(async (db) => {
      const head = await feedHead(db, caller.account_id);
      const isOurCursor = (query.epoch ?? epoch) === epoch && query.since <= head;
      const since = isOurCursor ? query.since : 0;
      const now = clock.now();
      const { limit = CHANGES_PAGE_LIMIT } = query;
      const entries = await feedEntriesAfter(db, caller.account_id, since, limit + 1);
      const more = entries.length > limit;
      const page = entries.slice(0, limit);
      const idsOf = (kind: FeedKind): string[] =>
        page.filter((entry) => entry.kind === kind).map(({ record_id }) => record_id);
      const cursor = page.at(-1)?.seq ?? head;
      return { epoch, now, cursor, more, ...(await readFeedRecords(db, caller, idsOf, now)) };
    }),
};
