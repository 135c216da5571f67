import type { RouteBody, RouteReply } from "@smartlock/domain";
import { hashSecret } from "@smartlock/protocol";
import { conflict, HttpError, invalid } from "../common/errors";
import { presentAccount } from "../presenters/accounts";
import { findAccount, insertAccount, updateAccount, type AccountRow } from "../queries/accounts";
import { lockIdsBy } from "../queries/locks";
import { announce } from "../rules/announce";
import { checkCode, mailCode, spendCode } from "../rules/codes";
import type { Context } from "../rules/context";
import { cancelTransfers } from "../rules/endTransfers";
import { endSessions, startSession } from "../rules/sessions";
import { requireSignUpAllowed } from "../rules/signUp";
import type { Write } from "../storage/write";
import type { Handlers } from "./handler";

type SignedIn = RouteReply<"recover">;
type Credentials = RouteBody<"recover">;

const SECRETS = {
  password: { hash: "secret_hash", key: "account_key_enc", name: "password" },
  recovery_key: { hash: "recovery_hash", key: "recovery_key_enc", name: "recovery key" },
} as const;

export const authHandlers: Handlers<"signIn" | "recover" | "requestReset" | "reset" | "signOut"> = {
  async signIn(context, { body, caller }) {
    const { email, code, keys } = body;
    if (await findAccount(context.store.db, email)) return signInBy("password", context, body);
    await requireSignUpAllowed(context, email);
    if (code === undefined) {
      await limitCodes(context, email, caller.address);
      await mailCode(context, email, "sign-in");
      return { status: "code_sent" };
    }
    if (!keys) throw invalid("A new account needs its keys along with the code.");
    await checkCode(context, email, code);
    return context.store.writeExclusive(async (write) => {
      await spendCode(write, email, code);
      const account: AccountRow = {
        id: write.newId(),
        email,
        display_name: "",
        ...freshKeys(body.secret, keys),
        created_at: write.now,
      };
      await insertAccount(write.db, account);
      await announce(write, { type: "publicKey", account });
      return signedIn(context, write, account, body);
    });
  },

  recover: (context, { body }) => signInBy("recovery_key", context, body),

  async requestReset(context, { body: { email }, caller }) {
    await limitCodes(context, email, caller.address);
    if (await findAccount(context.store.db, email)) await mailCode(context, email, "reset");
    return {};
  },

  async reset(context, { body }) {
    await checkCode(context, body.email, body.code);
    return context.store.writeExclusive(async (write) => {
      const known = await findAccount(write.db, body.email);
      if (!known) throw conflict("no_account", "This address has no account. Sign in to make one.");
      if ((await lockIdsBy(write.db, "owner_id", known.id)).length > 0) {
        throw conflict(
          "owns_locks",
          "This account owns locks, and a reset would lose their keys. " +
            "Use your recovery key, or set a new password on a device that is signed in."
        );
      }
      await spendCode(write, body.email, body.code);
      const account = await updateAccount(write.db, known.id, freshKeys(body.secret, body.keys));
      await endSessions(write, account.id, {});
      await cancelTransfers(write, "to_id", account.id);
      await announce(write, { type: "publicKey", account });
      return signedIn(context, write, account, body);
    });
  },

  async signOut({ store }, { caller }) {
    const { account_id, id } = caller;
    await store.write(account_id, (write) => endSessions(write, account_id, { only: id }));
    return {};
  },
};

async function limitCodes(
  { limiter }: Context,
  email: string,
  clientAddress: string
): Promise<void> {
  await limiter.spend("codesByClient", clientAddress);
  await limiter.spend("codesByEmail", email);
}

function freshKeys(
  secret: string,
  keys: RouteBody<"reset">["keys"]
): Omit<AccountRow, "id" | "email" | "display_name" | "created_at"> {
  return { ...keys, secret_hash: hashSecret(secret), recovery_hash: null, recovery_key_enc: null };
}

async function signInBy(
  kind: keyof typeof SECRETS,
  context: Context,
  credentials: Credentials
): Promise<SignedIn> {
  const { store, limiter } = context;
  const { hash, key, name } = SECRETS[kind];
  const { email, secret } = credentials;
  // Counted first and given back on success, so that guesses sent at once cannot all slip through.
  await limiter.spend("wrongSecrets", `${kind} ${email}`);
  const known = await findAccount(store.db, email);
  const reply = await store.write(known?.id ?? email, async (write) => {
    // Read again under the account's lock: a session must not outlive a password being changed.
    const account = await findAccount(write.db, email);
    if (account?.[hash] !== hashSecret(secret)) {
      throw new HttpError(403, `wrong_${kind}`, `That ${name} is not right for this address.`);
    }
    const session = await signedIn(context, write, account, credentials);
    return { ...session, account_key_enc: account[key]! };
  });
  await limiter.refund("wrongSecrets", `${kind} ${email}`);
  return reply;
}

async function signedIn(
  context: Context,
  write: Write,
  account: AccountRow,
  { device_name }: Credentials
): Promise<SignedIn> {
  return {
    status: "signed_in",
    token: await startSession(context, write, account.id, device_name),
    account: presentAccount(account),
    account_key_enc: account.account_key_enc,
  };
}
