import { Refusal, type Account, type RouteBody } from "@smartlock/domain";
import { KEY_BYTES } from "@smartlock/protocol";
import {
  acceptCode,
  acceptNewPassword,
  newRecoveryKey,
  passwordWrapper,
  publishedKeys,
  recoveryWrapper,
  withPastKeys,
  wrappedCopy,
} from "../keys/accountKeys";
import { askScreenLock } from "../platform/screenLock";
import { isRefusal } from "../serverLink/api";
import { saveAccount } from "./accountActions";
import type { ActionContext } from "./context";
import type { CredentialActions, IdentityCheck } from "./types";

type ChangeRequest = RouteBody<"changeCredentials">;

interface Change {
  /** What the screen lock's prompt says. */
  prompt: string;
  newPassword?: string;
  replacesRecoveryKey(account: Account): boolean;
  replacesAccountKey?: true;
}

/** Whoever holds an unlocked phone can often read its mail, so a code alone is not enough. */
async function requireScreenLock({ ports }: ActionContext): Promise<void> {
  if (await ports.screenLock?.isSet()) return;
  throw new Refusal(
    "no_screen_lock",
    "A mailed code works only on a phone or tablet with a screen lock. Use one that is signed in, or your recovery key on the sign-in screen."
  );
}

async function proofOf(
  context: ActionContext,
  check: IdentityCheck
): Promise<ChangeRequest["check"]> {
  if ("code" in check) {
    await requireScreenLock(context);
    return { code: acceptCode(check.code) };
  }
  const { email } = context.profile().account;
  const { secret } = await passwordWrapper(
    context.ports.scrypt,
    email,
    check.password,
    "current_password"
  );
  return { secret };
}

/** Never reports a failure for a change that the server may have made. */
async function send({ api }: ActionContext, body: ChangeRequest): Promise<Account> {
  try {
    return await api("changeCredentials", { body });
  } catch (error) {
    if (!isRefusal(error, "offline") && !isRefusal(error, "server_error")) throw error;
    const account = await api("getAccount").catch(() => null);
    if (account?.last_change_id === body.id) return account;
    if (account) throw error;
    const advice = [
      "The server's answer was lost, so the change may have been made.",
      body.password && "Keep both passwords, and try again once you are online.",
      body.recovery && "If there is a new recovery key, it is shown as soon as the server answers.",
    ];
    throw new Refusal("unconfirmed", advice.filter(Boolean).join(" "));
  }
}

async function change(context: ActionContext, check: IdentityCheck, wanted: Change): Promise<void> {
  const { ports, keyring, secrets, api } = context;
  const { newPassword } = wanted;
  const proof = await proofOf(context, check);
  const password =
    newPassword === undefined
      ? null
      : await passwordWrapper(
          ports.scrypt,
          context.profile().account.email,
          acceptNewPassword(newPassword)
        );
  if ("secret" in proof && proof.secret === password?.secret) {
    throw new Refusal("invalid", "Choose a password other than the current one.", "password");
  }
  await askScreenLock(ports, wanted.prompt);

  await context.server.alone(async () => {
    // Settles an earlier try whose answer was lost, and fails harmlessly if there is no connection.
    await saveAccount(context, await api("getAccount"));
    const nextKey = wanted.replacesAccountKey ? ports.random(KEY_BYTES) : null;
    const accountKey = nextKey ?? keyring.accountKey;
    const recoveryKey = wanted.replacesRecoveryKey(context.profile().account)
      ? newRecoveryKey(ports.random)
      : null;
    await secrets.expect(nextKey, recoveryKey);
    const account = await send(context, {
      id: context.newId(),
      check: proof,
      ...(password && { password: wrappedCopy(password, accountKey, ports.random) }),
      ...(recoveryKey && {
        recovery: wrappedCopy(recoveryWrapper(recoveryKey), accountKey, ports.random),
      }),
      ...(nextKey && {
        key: publishedKeys(withPastKeys(nextKey, keyring.accountKeys), ports.random),
      }),
    });
    // The change is made. If this device cannot note that now, the next sync does.
    await saveAccount(context, account).catch(() => null);
  });
  context.server.refreshSoon();
}

export function createCredentialActions(current: () => ActionContext): CredentialActions {
  return {
    async requestCode() {
      await requireScreenLock(current());
      await current().api("requestChangeCode");
    },

    changePassword: async (check, newPassword, { keepRecoveryKey = false } = {}) =>
      change(current(), check, {
        prompt: "Change your password",
        newPassword,
        replacesRecoveryKey: (account) => account.has_recovery_key && !keepRecoveryKey,
      }),

    createRecoveryKey: async (check) =>
      change(current(), check, {
        prompt: "Create a recovery key",
        replacesRecoveryKey: () => true,
      }),

    lockOutLostPhone: async (check, newPassword) =>
      change(current(), check, {
        prompt: "Shut out the lost phone",
        newPassword,
        replacesRecoveryKey: () => true,
        replacesAccountKey: true,
      }),

    markRecoveryKeySaved: async () => current().secrets.forgetRecoveryKey(),
  };
}
