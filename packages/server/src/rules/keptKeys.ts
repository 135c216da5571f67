import type { KeptKey } from "@smartlock/domain";
import { fromBase64, hashSecret, keptKeyClaim, verify } from "@smartlock/protocol";
import { attempt, pick } from "es-toolkit";
import { updateAccount, type AccountRow } from "../queries/accounts";
import type { Write } from "../storage/write";
import { announce } from "./announce";
import { recoveryColumns, retireAccountKey } from "./credentials";
import { endSessions } from "./sessions";

/** Whether the device holds the key that the server knows, as its current key or an earlier one. */
export function holdsAccountKey(account: AccountRow, secret: string, kept: KeptKey): boolean {
  const claim = keptKeyClaim(secret, kept);
  return kept.signatures.some(
    (signature) =>
      attempt(() => verify(fromBase64(account.public_key), claim, fromBase64(signature)))[1]
  );
}

export function keptColumns(kept: KeptKey): Partial<AccountRow> {
  return {
    ...pick(kept, ["public_key", "account_key_enc", "past_keys_enc", "key_replaced_at"]),
    ...recoveryColumns(kept.recovery),
  };
}

/** Takes from a device that `holdsAccountKey` the password and keys that a restore undid. */
export async function catchUpAccount(
  write: Write,
  known: AccountRow,
  secret: string,
  kept: KeptKey
): Promise<AccountRow> {
  const hasNewerKey = kept.public_key !== known.public_key;
  const hasNewerRecovery =
    known.recovery_restored === 1 &&
    (kept.recovery?.created_at ?? 0) > (known.recovery_created_at ?? 0);
  const account = await updateAccount(write.db, known.id, {
    secret_hash: hashSecret(secret),
    account_key_enc: kept.account_key_enc,
    ...(hasNewerRecovery && recoveryColumns(kept.recovery)),
    ...(hasNewerKey && keptColumns(kept)),
  });
  await announce(write, { type: "account", accountId: account.id });
  if (hasNewerKey) {
    await endSessions(write, account.id, {});
    await retireAccountKey(write, account);
  }
  return account;
}
