import type { RouteBody } from "@smartlock/domain";
import { fromBase64, hashSecret, rewrapClaim, verify, type RewrapRoute } from "@smartlock/protocol";
import { attempt } from "es-toolkit";
import { HttpError, notFound } from "../common/errors";
import { presentAccount, presentDevice } from "../presenters/accounts";
import { loadAccount, updateAccount } from "../queries/accounts";
import { listSessions, type Session } from "../queries/sessions";
import { announce } from "../rules/announce";
import { endSessions } from "../rules/sessions";
import type { Db } from "../storage/tables";
import type { Handlers } from "./handler";

export const accountHandlers: Handlers<
  "editAccount" | "setPassword" | "setRecoveryKey" | "listDevices" | "signOutDevice"
> = {
  editAccount: ({ store }, { body: { display_name }, caller: { account_id } }) =>
    store.write(account_id, async (write) => {
      const account = await loadAccount(write.db, account_id);
      if (account.display_name === display_name) return presentAccount(account);
      await announce(write, { type: "displayName", accountId: account_id });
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
      if (recovery_hash === null) await announce(write, { type: "account", accountId: account_id });
      const account = await updateAccount(write.db, account_id, {
        recovery_hash: hashSecret(body.secret),
        recovery_key_enc: body.account_key_enc,
      });
      return presentAccount(account);
    }),

  async listDevices({ store }, { caller }) {
    const sessions = await listSessions(store.db, caller.account_id);
    return sessions.map((session) => presentDevice(session, caller));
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
