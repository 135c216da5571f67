import { accept, personNameSchema, type Account } from "@smartlock/domain";
import type { AccountActions } from "../actions";
import { newRecoveryKey, passwordWrapper, recoveryWrapper, rewrap } from "../keys/accountKeys";
import type { Session } from "./session";

function keep(session: Session, account: Account): Promise<void> {
  return session.db.transact((tx) => tx.put("profile", { ...session.profile, account }));
}

export function createAccountActions(current: () => Session): AccountActions {
  return {
    async setDisplayName(name) {
      const session = current();
      const body = { display_name: accept(personNameSchema, name, "display_name") };
      await keep(session, await session.api("editAccount", { body }));
    },

    async changePassword(newPassword) {
      const session = current();
      const { email } = session.profile.account;
      const wrapper = await passwordWrapper(session.ports.scrypt, email, newPassword);
      await session.api(
        "setPassword",
        rewrap("setPassword", wrapper, session.setup, session.ports.random)
      );
    },

    async createRecoveryKey() {
      const session = current();
      const recoveryKey = newRecoveryKey(session.ports.random);
      const request = rewrap(
        "setRecoveryKey",
        recoveryWrapper(recoveryKey),
        session.setup,
        session.ports.random
      );
      const account = await session.api("setRecoveryKey", request);
      // The server has it now, so the user must see it even if this device cannot note that.
      await keep(session, account).catch(() => null);
      return recoveryKey;
    },

    devices: async () => current().api("listDevices"),

    async signOutDevice(deviceId) {
      await current().api("signOutDevice", { id: deviceId });
    },
  };
}
