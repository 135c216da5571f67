import { accept, personNameSchema, type Account } from "@smartlock/domain";
import { askScreenLock } from "../platform/screenLock";
import type { ActionContext } from "./context";
import type { AccountActions } from "./types";

export async function saveAccount(context: ActionContext, account: Account): Promise<void> {
  await context.secrets.follow(account);
  await context.db.transact((tx) => tx.put("profile", { ...context.profile(), account }));
}

export function createAccountActions(current: () => ActionContext): AccountActions {
  return {
    async setDisplayName(name) {
      const context = current();
      const body = { display_name: accept(personNameSchema, name, "display_name") };
      await saveAccount(context, await context.api("editAccount", { body }));
    },

    devices: async () => current().api("listDevices"),

    async signOutDevice(deviceId) {
      await askScreenLock(current().ports, "Sign the device out");
      await current().api("signOutDevice", { id: deviceId });
    },
  };
}
