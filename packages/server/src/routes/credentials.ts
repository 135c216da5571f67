import type { RouteBody } from "@smartlock/domain";
import { hashSecret } from "@smartlock/protocol";
import { HttpError } from "../common/errors";
import { presentAccount } from "../presenters/accounts";
import { loadAccount, updateAccount, type AccountRow } from "../queries/accounts";
import { findSessionByHash, type Session } from "../queries/sessions";
import { announce } from "../rules/announce";
import { checkCode, mailCode, spendCode } from "../rules/codes";
import { recoveryColumns, retireAccountKey } from "../rules/credentials";
import { mailSecurityNotice, type SecurityNotice } from "../rules/securityMail";
import { endSessions } from "../rules/sessions";
import type { Handlers } from "./handler";

type Change = RouteBody<"changeCredentials">;

/** Codes and wrong tries count by device, so that a lost phone cannot use up its owner's. */
const counterOf = (caller: Session): string => `change ${caller.id}`;

export const credentialHandlers: Handlers<"requestChangeCode" | "changeCredentials"> = {
  async requestChangeCode(context, { caller }) {
    await context.limiter.spend("codesByEmail", counterOf(caller));
    await mailCode(context, caller.email, "change", counterOf(caller));
    return {};
  },

  async changeCredentials(context, { body, caller }) {
    const { store, limiter } = context;
    const { check } = body;
    await limiter.spend("wrongSecrets", counterOf(caller));
    if ("code" in check) await checkCode(context, counterOf(caller), check.code);
    const { account, device } = await store.writeExclusive(async (write) => {
      // Read again in turn: of two devices that sign each other out at once, only one may win.
      const device = await findSessionByHash(write.db, caller.token_hash);
      if (!device) throw new HttpError(401, "unauthorised", "You are signed out. Sign in again.");
      if ("code" in check) await spendCode(write, counterOf(caller), check.code);
      else requireSecret(await loadAccount(write.db, caller.account_id), check.secret, body);

      const columns = changedColumns(body, device.name, write.now);
      const account = await updateAccount(write.db, caller.account_id, columns);
      if (body.password) await endSessions(write, account.id, { except: caller.id });
      if (body.key) await retireAccountKey(write, account);
      await announce(write, { type: "account", accountId: account.id });
      return { account, device };
    });
    await limiter.refund("wrongSecrets", counterOf(caller));
    for (const notice of noticesOf(body))
      mailSecurityNotice(context, notice, account.email, device.name);
    return presentAccount(account);
  },
};

/** Someone who repeats a change whose answer was lost gives the present password as the new one. */
function requireSecret(account: AccountRow, secret: string, { password }: Change): void {
  if ([account.secret_hash, account.recovery_hash].includes(hashSecret(secret))) return;
  if (password && hashSecret(password.secret) === account.secret_hash) return;
  throw new HttpError(403, "wrong_current_password", "That is not your current password.");
}

function changedColumns(change: Change, device_name: string, now: number): Partial<AccountRow> {
  const { id, password, recovery, key } = change;
  return {
    last_change_id: id,
    ...(password && {
      secret_hash: hashSecret(password.secret),
      account_key_enc: password.account_key_enc,
      password_restored: 0,
    }),
    ...(recovery && {
      ...recoveryColumns({
        ...recovery,
        hash: hashSecret(recovery.secret),
        created_at: now,
        device_name,
      }),
      recovery_restored: 0,
    }),
    ...(key && { ...key, key_replaced_at: now }),
  };
}

function noticesOf({ password, recovery, key }: Change): SecurityNotice[] {
  if (key) return ["lostPhone"];
  return [password && ("password" as const), recovery && ("recoveryKey" as const)].filter(
    (notice) => !!notice
  );
}
