import type { Account } from "@smartlock/domain";
import type { AccountRow } from "../queries/accounts";
import { markGrantKeysLost } from "../queries/lostGrantKeys";
import type { Write } from "../storage/write";
import { announce } from "./announce";
import { cancelTransfers } from "./endTransfers";

type RecoveryColumns = Pick<
  AccountRow,
  "recovery_hash" | "recovery_key_enc" | "recovery_created_at" | "recovery_device"
>;

export function recoveryColumns(recovery: Account["recovery"]): RecoveryColumns {
  return {
    recovery_hash: recovery?.hash ?? null,
    recovery_key_enc: recovery?.account_key_enc ?? null,
    recovery_created_at: recovery?.created_at ?? null,
    recovery_device: recovery?.device_name ?? null,
  };
}

/**
 * All that the server does when an account's key is replaced: it ends what the old key could still
 * use. What must be sealed or proven again is a device's work, in the client's `afterLostPhone.ts`.
 */
export async function retireAccountKey(write: Write, account: AccountRow): Promise<void> {
  await cancelTransfers(write, "from_id", account.id, "account_change");
  await cancelTransfers(write, "to_id", account.id, "account_change");
  await markGrantKeysLost(write.db, account.email);
  await announce(write, { type: "publicKey", account });
}
