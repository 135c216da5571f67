import type { RouteBody, RouteReply } from "@smartlock/domain";
import { hashSecret } from "@smartlock/protocol";
import { HttpError } from "../common/errors";
import { presentAccount } from "../presenters/accounts";
import { findAccount, updateAccount, type AccountRow } from "../queries/accounts";
import type { Write } from "../storage/write";
import { checkCode, mailCode, spendCode } from "./codes";
import type { Context } from "./context";
import { catchUpAccount, holdsAccountKey } from "./keptKeys";
import { mailSecurityNotice } from "./securityMail";
import { startSession } from "./sessions";

type Credentials = Omit<RouteBody<"signIn">, "keys">;

/** The values of `password_restored`. Changing the password sets it to `trusted`. */
const RESTORED_PASSWORD = {
  trusted: 0,
  /** Nobody has signed in since the restore. */
  unused: 1,
  /** A new device used it first. It may have been replaced since the backup, so it goes on needing a code. */
  unconfirmed: 2,
} as const;

const SECRETS = {
  password: {
    name: "password",
    hash: "secret_hash",
    key: "account_key_enc",
    restored: "password_restored",
    notice: "signIn",
  },
  recovery_key: {
    name: "recovery key",
    hash: "recovery_hash",
    key: "recovery_key_enc",
    restored: "recovery_restored",
    notice: "recovered",
  },
} as const;
type SecretKind = keyof typeof SECRETS;

/** Signs in to an account that exists. A secret from a restored backup needs a mailed code as well. */
export async function signInBy(
  kind: SecretKind,
  context: Context,
  credentials: Credentials
): Promise<RouteReply<"signIn">> {
  const { store, limiter } = context;
  const { key, restored, notice } = SECRETS[kind];
  const { email, secret, code = "", device_name } = credentials;
  // Apart from reset codes, whose tries any stranger can use up.
  const counter = `${kind} ${email}`;
  // Counted first and given back on success, so that guesses sent at once cannot all slip through.
  await limiter.spend("wrongSecrets", counter);
  const { account: seen } = admit(kind, await findAccount(store.db, email), credentials);
  await limiter.refund("wrongSecrets", counter);
  if (seen[restored] && !code) {
    await limiter.spend("codesByEmail", counter);
    await mailCode(context, email, "restored", counter);
    return { status: "restored" };
  }
  if (seen[restored]) await checkCode(context, counter, code);

  const reply = await store.write(seen.id, async (write) => {
    // Read again under the account's lock: a session must not outlive a password being changed.
    const { account: known, kept } = admit(kind, await findAccount(write.db, email), credentials);
    if (seen[restored]) await spendCode(write, counter, code);
    if (known.password_restored === RESTORED_PASSWORD.unused && kind === "password") {
      const password_restored = RESTORED_PASSWORD[kept ? "trusted" : "unconfirmed"];
      await updateAccount(write.db, known.id, { password_restored });
    }
    const account = kept ? await catchUpAccount(write, known, secret, kept) : known;
    return {
      ...(await signedIn(context, write, account, device_name)),
      account_key_enc: account[key]!,
    };
  });
  mailSecurityNotice(context, notice, email, device_name);
  return reply;
}

/** After a restore, the account's key stands in for a password that was set since the backup. */
function admit(
  kind: SecretKind,
  account: AccountRow | undefined,
  { secret, kept: offered }: Credentials
): { account: AccountRow; kept: Credentials["kept"] } {
  const { hash, name, restored } = SECRETS[kind];
  const kept =
    account && offered && holdsAccountKey(account, secret, offered) ? offered : undefined;
  const keyStandsIn = kept && account?.password_restored === RESTORED_PASSWORD.unused;
  if (account && (account[hash] === hashSecret(secret) || keyStandsIn)) {
    return { account, kept };
  }
  const hint = account?.[restored]
    ? ` The server was restored from a backup, which may hold an earlier ${name}. If you can, sign in first on the device that you used last.`
    : "";
  throw new HttpError(403, `wrong_${kind}`, `That ${name} is not right for this address.${hint}`);
}

export async function signedIn(
  context: Context,
  write: Write,
  account: AccountRow,
  deviceName: string
): Promise<RouteReply<"reset">> {
  return {
    status: "signed_in",
    token: await startSession(context, write, account.id, deviceName),
    account: presentAccount(account),
    account_key_enc: account.account_key_enc,
    past_keys_enc: account.past_keys_enc,
  };
}
