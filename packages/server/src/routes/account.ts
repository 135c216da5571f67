import type { RouteBody } from "@smartlock/domain";
import { fromBase64, hashSecret, rewrapClaim, verify, type RewrapRoute } from "@smartlock/protocol";
import { attempt } from "es-toolkit";
import { HttpError, notFound } from "../errors";
import { bumpAccess } from "../records/bumps";
import { loadAccount, presentAccount, updateAccount } from "../records/accounts";
import { lockIdsBy } from "../records/locks";
import { endSessions, type Session } from "../records/sessions";
import type { Db } from "../storage/tables";
import type { Handlers } from "./handler";

export const accountHandlers: Handlers<
  "editAccount" | "setPassword" | "setRecoveryKey" | "listDevices" | "signOutDevice"
> = {
  editAccount: ({ store }, { body: { display_name }, caller: { account_id } }) =>
    store.write(account_id, async (write) => {
      const account = await loadAccount(write.db, account_id);
      if (account.display_name === display_name) return presentAccount(account);
      write.bump(account_id, "account", account_id);
      await bumpAccess(write, await lockIdsBy(write.db, "owner_id", account_id), "all");
      return presentAccount(await updateAccount(write.db, account_id, { display_name }));
    }),

  setPassword: ({ store }, { body, caller }) =>
    store.write(caller.account_id, async (write) => {
      await requireAccountKey(write.db, caller, "setPassword", body);
      const change = {
        secret_hash: hashSecret(body.secret),
        account_key_enc: body.account_key_enc,
      };
      await updateAccount(write.db, caller.account_id, change);
      await endSessions(write, caller.account_id, { except: caller.id });
      return {};
    }),

  setRecoveryKey: ({ store }, { body, caller }) =>
    store.write(caller.account_id, async (write) => {
      const { account_id } = caller;
      await requireAccountKey(write.db, caller, "setRecoveryKey", body);
      const { recovery_hash } = await loadAccount(write.db, account_id);
      if (recovery_hash === null) write.bump(account_id, "account", account_id);
      const account = await updateAccount(write.db, account_id, {
        recovery_hash: hashSecret(body.secret),
        recovery_key_enc: body.account_key_enc,
      });
      return presentAccount(account);
    }),

  async listDevices({ store }, { caller }) {
    const sessions = await store.db
      .selectFrom("sessions")
      .select(["id", "name", "created_at", "last_seen_at"])
      .where("account_id", "=", caller.account_id)
      .orderBy("created_at")
      .orderBy("id")
      .execute();
    return sessions.map((session) => ({ ...session, current: session.id === caller.id }));
  },

  signOutDevice: ({ store }, { id, caller: { account_id } }) =>
    store.write(account_id, async (write) => {
      if ((await endSessions(write, account_id, { only: id })) === 0) throw notFound("device");
      return {};
    }),
};

async function requireAccountKey(
  db: Db,
  caller: Session,
  route: RewrapRoute,
  body: RouteBody<RewrapRoute>
): Promise<void> {
  const { public_key } = await loadAccount(db, caller.account_id);
  const claim = rewrapClaim(route, caller.token_hash, body);
  const [, isSigned] = attempt(() =>
    verify(fromBase64(public_key), claim, fromBase64(body.signature))
  );
  if (!isSigned)
    throw new HttpError(403, "forbidden", "This device does not hold the account's key.");
}
