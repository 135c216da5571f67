import { accept, personNameSchema, type Account } from "@smartlock/domain";
import type { Key } from "@smartlock/protocol";
import { newRecoveryKey, passwordWrapper, recoveryWrapper, rewrap } from "../keys/accountKeys";
import type { ActionContext } from "./context";
import type { AccountActions } from "./types";

function saveAccount(context: ActionContext, account: Account): Promise<void> {
  return context.db.transact((tx) => tx.put("profile", { ...context.profile(), account }));
}

const signerOf = ({ token, keyring }: ActionContext): { token: string; accountKey: Key } => ({
  token,
  accountKey: keyring.accountKey,
});

export function createAccountActions(current: () => ActionContext): AccountActions {
  return {
    async setDisplayName(name) {
      const context = current();
      const body = { display_name: accept(personNameSchema, name, "display_name") };
      await saveAccount(context, await context.api("editAccount", { body }));
    },

    async changePassword(newPassword) {
      const context = current();
      const { email } = context.profile().account;
      const wrapper = await passwordWrapper(context.ports.scrypt, email, newPassword);
      await context.api(
        "setPassword",
        rewrap("setPassword", wrapper, signerOf(context), context.ports.random)
      );
    },

    async createRecoveryKey() {
      const context = current();
      const recoveryKey = newRecoveryKey(context.ports.random);
      const request = rewrap(
        "setRecoveryKey",
        recoveryWrapper(recoveryKey),
        signerOf(context),
        context.ports.random
      );
      const account = await context.api("setRecoveryKey", request);
      // The server has it now, so the user must see it even if this device cannot note that.
      await saveAccount(context, account).catch(() => null);
      return recoveryKey;
    },

    devices: async () => current().api("listDevices"),

    async signOutDevice(deviceId) {
      await current().api("signOutDevice", { id: deviceId });
    },
  };
}
