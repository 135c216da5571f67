import { accept, personNameSchema, type Account } from "@smartlock/domain";
import type { AccountActions } from "../actions";
import {
  newRecoveryKey,
  passwordWrapper,
  recoveryWrapper,
  type Wrapper,
} from "../keys/accountKeys";
import type { Session } from "./session";

function wrappedBy(
  session: Session,
  wrapper: Wrapper
): { secret: string; account_key_enc: string } {
  const account_key_enc = wrapper.wrap(session.keyring.accountKey, session.ports.random);
  return { secret: wrapper.secret, account_key_enc };
}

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
      await session.api("setPassword", { body: wrappedBy(session, wrapper) });
    },

    async createRecoveryKey() {
      const session = current();
      const recoveryKey = newRecoveryKey(session.ports.random);
      const body = wrappedBy(session, recoveryWrapper(recoveryKey));
      const account = await session.api("setRecoveryKey", { body });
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
