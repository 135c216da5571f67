import type { Grant, GrantSave } from "@smartlock/domain";
import type { Context } from "../context";
import { HttpError, invalid } from "../errors";
import { findGrants, presentStoredGrant } from "../records/grants";
import { ownedLock } from "../records/locks";
import { saveGrants } from "../records/saveGrants";
import type { Handlers } from "./handler";
import { DEFAULT_PAGE_SIZE, idAfter, toPage } from "./paging";

export const grantHandlers: Handlers<"listGrants" | "saveGrant" | "revokeGrant" | "saveGrants"> = {
  listGrants: ({ store, clock }, { id, query: { after, limit = DEFAULT_PAGE_SIZE }, caller }) =>
    store.read(async (db) => {
      const { record } = await ownedLock(db, id, caller.account_id);
      const rows = await db
        .selectFrom("grants")
        .select("id")
        .where("lock_id", "=", id)
        .where("id", ">", idAfter(after))
        .orderBy("id")
        .limit(limit + 1)
        .execute();
      const ids = rows.map((row) => row.id);
      const stored = await findGrants(db, ids);
      const grants = ids.map((key) => presentStoredGrant(stored.get(key)!, record, clock.now()));
      return toPage(grants, limit, (grant) => grant.id);
    }),

  async saveGrant(context, { id, body, caller }) {
    if (body.grant.lock_id !== id) throw invalid("The grant is for another lock than the address.");
    return saveOne(context, caller.account_id, body);
  },

  async revokeGrant(context, { id, body, caller }) {
    if (body.grant.id !== id) throw invalid("The grant is not the one in the address.");
    if (!body.grant.revoked) throw invalid("Send the grant as revoked, with its delete frame.");
    return saveOne(context, caller.account_id, body);
  },

  async saveGrants(context, { body, caller }) {
    const results = await saveGrants(context, caller.account_id, body.saves);
    return {
      results: results.map((result) => (result instanceof HttpError ? result.body : result)),
    };
  },
};

async function saveOne(context: Context, ownerId: string, save: GrantSave): Promise<Grant> {
  const [result] = await saveGrants(context, ownerId, [save]);
  if (result instanceof HttpError) throw result;
  return result!;
}
