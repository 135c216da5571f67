import { hashSecret } from "@smartlock/protocol";
import { notFound } from "../errors";
import { bumpAccess } from "../records/bumps";
import { loadAccount, presentAccount, updateAccount } from "../records/accounts";
import { lockIdsBy } from "../records/locks";
import { endSessions } from "../records/sessions";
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

  setPassword: ({ store }, { body: { secret, account_key_enc }, caller: { id, account_id } }) =>
    store.write(account_id, async (write) => {
      const change = { secret_hash: hashSecret(secret), account_key_enc };
      await updateAccount(write.db, account_id, change);
      await endSessions(write, account_id, { except: id });
      return {};
    }),

  setRecoveryKey: ({ store }, { body, caller: { account_id } }) =>
    store.write(account_id, async (write) => {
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
