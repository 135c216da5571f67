import {
  grantAsSentSchema,
  INTENT_FIELDS,
  type Grant,
  type GrantAsSent,
  type GrantSave,
} from "@smartlock/domain";
import { isEqual, pick } from "es-toolkit";
import { HttpError, invalid } from "../common/errors";
import { presentStoredGrant } from "../presenters/grants";
import { findGrants, grantIdsOfLock } from "../queries/grants";
import type { Session } from "../queries/sessions";
import { authorisedLock } from "../rules/authorise";
import type { Context } from "../rules/context";
import { saveGrants } from "../rules/saveGrants";
import type { Handlers } from "./handler";
import { DEFAULT_PAGE_SIZE, idAfter, toPage } from "./paging";

const ADDED_FIELDS = grantAsSentSchema.keyof().exclude(["as_sent"]).options;

export const grantHandlers: Handlers<"listGrants" | "saveGrant" | "revokeGrant" | "saveGrants"> = {
  listGrants: ({ store, clock }, { id, query: { after, limit = DEFAULT_PAGE_SIZE }, caller }) =>
    store.read(async (db) => {
      const { record } = await authorisedLock(db, caller, "lock.read", id);
      const ids = await grantIdsOfLock(db, id, { afterId: idAfter(after), limit: limit + 1 });
      const stored = await findGrants(db, ids);
      const grants = ids.map((key) => presentStoredGrant(stored.get(key)!, record, clock.now()));
      return toPage(grants, limit, (grant) => grant.id);
    }),

  async saveGrant(context, { id, body, caller }) {
    if (body.grant.lock_id !== id) throw invalid("The grant is for another lock than the address.");
    return saveOne(context, caller, body);
  },

  async revokeGrant(context, { id, body, caller }) {
    if (body.grant.id !== id) throw invalid("The grant is not the one in the address.");
    if (!body.grant.revoked) throw invalid("Send the grant as revoked, with its delete frame.");
    return saveOne(context, caller, body);
  },

  async saveGrants(context, { body, caller }) {
    const { results, echo } = await saveGrants(context, caller, body.saves);
    return {
      results: results.map((result, index) => {
        if (result instanceof HttpError) return result.body;
        return body.brief ? withoutRepeating(result, body.saves[index]!) : result;
      }),
      echo,
    };
  },
};

function withoutRepeating(grant: Grant, { grant: sent }: GrantSave): Grant | GrantAsSent {
  if (INTENT_FIELDS.some((field) => !isEqual(grant[field], sent[field]))) return grant;
  return { as_sent: true, ...pick(grant, ADDED_FIELDS) };
}

async function saveOne(context: Context, caller: Session, save: GrantSave): Promise<Grant> {
  const [result] = (await saveGrants(context, caller, [save])).results;
  if (result instanceof HttpError) throw result;
  return result!;
}
