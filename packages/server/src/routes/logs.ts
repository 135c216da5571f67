import { idSchema, type AccessEvent } from "@smartlock/domain";
import { z } from "zod";
import { presentEvent } from "../presenters/events";
import { findLock } from "../queries/locks";
import { logQuery } from "../queries/logs";
import { findRemovedLock, pageOfRemovedLocks } from "../queries/removedLocks";
import { authorise } from "../rules/authorise";
import type { Handlers } from "./handler";
import { badPageKey, DEFAULT_PAGE_SIZE, idAfter, toPage } from "./paging";

const LOG_PAGE_SIZE = 50;

const wholeNumberSchema = z.coerce.number<string>().pipe(z.int().min(0));
const pageKeySchema = z.tuple([wholeNumberSchema, wholeNumberSchema, idSchema]);

const pageKeyOf = ({ occurred_at, seq, id }: AccessEvent): string => `${occurred_at}_${seq}_${id}`;

export const logHandlers: Handlers<"listLogs" | "listRemovedLocks"> = {
  async listRemovedLocks({ store }, { query: { after, limit = DEFAULT_PAGE_SIZE }, caller }) {
    const locks = await pageOfRemovedLocks(store.db, caller.account_id, idAfter(after), limit + 1);
    return toPage(locks, limit, ({ id }) => id);
  },

  async listLogs({ store }, { query: { after, limit = LOG_PAGE_SIZE, ...filter }, caller }) {
    const key = after === undefined ? undefined : pageKeySchema.safeParse(after.split("_")).data;
    if (after !== undefined && !key) throw badPageKey();
    const { rows } = await store.read(async (db) => {
      const { lock_id: id } = filter;
      if (id)
        authorise(
          caller,
          "lock.read",
          (await findLock(db, id))?.record ?? (await findRemovedLock(db, id))
        );
      return logQuery(caller.account_id, filter, key, limit + 1).execute(db);
    });
    return toPage(rows.map(presentEvent), limit, pageKeyOf);
  },
};
