import { accept, emailSchema, Refusal, type Transfer } from "@smartlock/domain";
import { accountPublicKey } from "../keys/accountKeys";
import { checkCodeOf } from "../keys/checkCode";
import type { ActionContext } from "./context";
import type { TransferActions } from "./types";

const digitsOf = (code: string): string => code.replace(/\D/g, "");

async function send(
  context: ActionContext,
  lockId: string,
  email: string,
  checkCode?: string
): Promise<Transfer> {
  const { api, keyring } = context;
  const { lock: locks, grant: grants } = context.db.tables;
  const { public_key } = await api("findRecipient", { id: lockId, body: { email } });
  if (checkCode !== undefined && digitsOf(checkCode) !== digitsOf(checkCodeOf(public_key))) {
    const message = `The server's key for ${email} has another check code, so nothing was sent.`;
    throw new Refusal("untrusted", message);
  }
  const lock = context.ownedLock(lockId);
  keyring.adminKey(lock);
  if (locks.entry(lockId)?.op || grants.pending().some(({ record }) => record.lock_id === lockId)) {
    throw new Refusal(
      "unsent",
      "Some changes to this lock have not reached the server. Retry them first."
    );
  }
  return api("sendTransfer", {
    body: {
      id: context.newId(),
      lock_id: lockId,
      to_email: email,
      to_public_key: public_key,
      key_id: lock.key_id,
      handover: keyring.sealHandover(lock, public_key),
    },
  });
}

export function createTransferActions(current: () => ActionContext): TransferActions {
  async function answer(
    route: `${"accept" | "decline" | "cancel"}Transfer`,
    id: string
  ): Promise<Transfer> {
    const { api, server } = current();
    return server.online(() => api(route, { id }));
  }
  return {
    ownCheckCode: () => checkCodeOf(accountPublicKey(current().keyring.accountKey)),
    async recipientCheckCode(lockId, typedEmail) {
      const { api, server } = current();
      const body = { email: accept(emailSchema, typedEmail, "email") };
      const { public_key } = await server.online(() => api("findRecipient", { id: lockId, body }));
      return checkCodeOf(public_key);
    },
    async send(lockId, typedEmail, checkCode) {
      const context = current();
      const email = accept(emailSchema, typedEmail, "email");
      return context.server.online(() => send(context, lockId, email, checkCode));
    },
    accept: (id) => answer("acceptTransfer", id),
    decline: (id) => answer("declineTransfer", id),
    cancel: (id) => answer("cancelTransfer", id),
    dismissNews: async (ids) =>
      current().db.transact((tx) => ids.forEach((id) => tx.put("dismissedNews", { id }))),
  };
}
