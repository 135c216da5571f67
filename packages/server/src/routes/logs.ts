import { idSchema, type AccessEvent } from "@smartlock/domain";
import { z } from "zod";
import { presentEvent } from "../presenters/events";
import { logQuery } from "../queries/logs";
import { authorisedLock } from "../rules/authorise";
import type { Handlers } from "./handler";
import { badPageKey, toPage } from "./paging";

const LOG_PAGE_SIZE = 50;

const wholeNumberSchema = z.coerce.number<string>().pipe(z.int().min(0));
const pageKeySchema = z.tuple([wholeNumberSchema, wholeNumberSchema, idSchema]);

const pageKeyOf = ({ occurred_at, seq, id }: AccessEvent): string => `${occurred_at}_${seq}_${id}`;

export const logHandlers: Handlers<"listLogs"> = {
  async listLogs({ store }, { query: { after, limit = LOG_PAGE_SIZE, ...filter }, caller }) {
    const key = after === undefined ? undefined : pageKeySchema.safeParse(after.split("_")).data;
    if (after !== undefined && !key) throw badPageKey();
    const { rows } = await store.read(async (db) => {
      if (filter.lock_id) await authorisedLock(db, caller, "lock.read", filter.lock_id);
      return logQuery(caller.account_id, filter, key, limit + 1).execute(db);
    });
    return toPage(rows.map(presentEvent), limit, pageKeyOf);
  },
};
