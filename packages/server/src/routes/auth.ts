import type { RouteBody } from "@smartlock/domain";
import { hashSecret } from "@smartlock/protocol";
import { conflict, invalid } from "../common/errors";
import {
  findAccount,
  findAccountsBy,
  insertAccount,
  updateAccount,
  type AccountRow,
} from "../queries/accounts";
import { lockIdsBy } from "../queries/locks";
import { hasTombstone } from "../queries/tombstones";
import { announce } from "../rules/announce";
import { checkCode, mailCode, spendCode } from "../rules/codes";
import type { Context } from "../rules/context";
import { recoveryColumns, retireAccountKey } from "../rules/credentials";
import { keptColumns } from "../rules/keptKeys";
import { endSessions } from "../rules/sessions";
import { mailSecurityNotice } from "../rules/securityMail";
import { signedIn, signInBy } from "../rules/signIn";
import { requireSignUpAllowed } from "../rules/signUp";
import type { Write } from "../storage/write";
import type { Handlers } from "./handler";

export const authHandlers: Handlers<
  "signIn" | "recover" | "requestReset" | "reset" | "signOut" | "checkSignedOut"
> = {
  async signIn(context, { body, caller }) {
    const { email, code, keys, kept } = body;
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
        id: await idForNewAccount(write, kept?.account_id),
        email,
        display_name: "",
        ...freshKeys(body.secret, keys),
        ...(kept && keptColumns(kept)),
        created_at: write.now,
      };
      await insertAccount(write.db, account);
      await announce(write, { type: "publicKey", account });
      return signedIn(context, write, account, body.device_name);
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
    const reply = await context.store.writeExclusive(async (write) => {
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
      await retireAccountKey(write, account);
      return signedIn(context, write, account, body.device_name);
    });
    mailSecurityNotice(context, "reset", body.email, body.device_name);
    return reply;
  },

  checkSignedOut: async ({ store }, { body }) => ({
    on_purpose: await hasTombstone(store.db, { kind: "session", id: body.token_hash }),
  }),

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
  return {
    ...keys,
    ...recoveryColumns(null),
    secret_hash: hashSecret(secret),
    past_keys_enc: null,
    key_replaced_at: null,
    last_change_id: null,
    password_restored: 0,
    recovery_restored: 0,
  };
}

/** An account that a restore lost gets its id back, under which its devices hold its records. */
async function idForNewAccount(write: Write, wanted: string | undefined): Promise<string> {
  const isFree = wanted && (await findAccountsBy(write.db, "id", [wanted])).length === 0;
  return isFree ? wanted : write.newId();
}
