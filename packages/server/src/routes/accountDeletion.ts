import { hashSecret } from "@smartlock/protocol";
import { conflict, HttpError } from "../common/errors";
import { loadAccount } from "../queries/accounts";
import { eraseAccount, remainingGateways } from "../queries/eraseAccount";
import { lockIdsBy } from "../queries/locks";
import type { Session } from "../queries/sessions";
import { announce } from "../rules/announce";
import type { Context } from "../rules/context";
import { cancelTransfers } from "../rules/endTransfers";
import { deleteGateway } from "../rules/gateways";
import { endHelpers } from "../rules/helpers";
import { endSessions } from "../rules/sessions";
import type { Handlers } from "./handler";

export const accountDeletionHandlers: Handlers<"checkPassword" | "deleteAccount"> = {
  async checkPassword(context, { body, caller }) {
    await requirePassword(context, caller, body.secret);
    return {};
  },

  async deleteAccount(context, { body, caller }) {
    await requirePassword(context, caller, body.secret);
    await context.store.writeExclusive(async (write) => {
      const account = await loadAccount(write.db, caller.account_id);
      if ((await lockIdsBy(write.db, "owner_id", account.id)).length > 0) {
        throw conflict("owns_locks", "This account owns locks. Transfer or remove them first.");
      }
      for (const gateway of await remainingGateways(write.db, account.id)) {
        await deleteGateway(write, gateway, null);
      }
      await cancelTransfers(write, "to_id", account.id, "account_change");
      await endHelpers(write, { owner_id: account.id }, "owner");
      await endHelpers(write, { email: account.email }, "helper");
      await endSessions(write, account.id, {});
      await announce(write, { type: "publicKey", account });
      await eraseAccount(write.db, account);
    });
    context.background.run(() =>
      context.mailer.send({
        to: caller.email,
        subject: "Your Smart Lock Manager account is deleted",
        text: "Your account has been deleted. Signing in with this address makes a new, empty one.",
      })
    );
    return {};
  },
};

async function requirePassword(
  { store, limiter }: Context,
  { id, account_id }: Session,
  secret: string
): Promise<void> {
  await limiter.spend("wrongSecrets", `session ${id}`);
  if ((await loadAccount(store.db, account_id)).secret_hash !== hashSecret(secret)) {
    throw new HttpError(403, "wrong_password", "That password is not right.");
  }
  await limiter.refund("wrongSecrets", `session ${id}`);
}
