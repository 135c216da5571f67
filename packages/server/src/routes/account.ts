import { notFound } from "../common/errors";
import { presentAccount, presentDevice } from "../presenters/accounts";
import { loadAccount, updateAccount } from "../queries/accounts";
import { listSessions } from "../queries/sessions";
import { announce } from "../rules/announce";
import { endSessions } from "../rules/sessions";
import type { Handlers } from "./handler";

export const accountHandlers: Handlers<
  "getAccount" | "editAccount" | "listDevices" | "signOutDevice"
> = {
  getAccount: async ({ store }, { caller }) =>
    presentAccount(await loadAccount(store.db, caller.account_id)),

  editAccount: ({ store }, { body: { display_name }, caller: { account_id } }) =>
    store.write(account_id, async (write) => {
      const account = await loadAccount(write.db, account_id);
      if (account.display_name === display_name) return presentAccount(account);
      await announce(write, { type: "displayName", accountId: account_id });
      return presentAccount(await updateAccount(write.db, account_id, { display_name }));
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
