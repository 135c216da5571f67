import type { KeptKey } from "@smartlock/domain";
import { toUtf8 } from "./bytes";

/** What a signed-out device signs to show that it holds an account's key. */
export function keptKeyClaim(secret: string, kept: Omit<KeptKey, "signatures">): Uint8Array {
  const { account_id, public_key, account_key_enc, past_keys_enc, recovery } = kept;
  const keys = [
    public_key,
    account_key_enc,
    past_keys_enc,
    recovery?.hash,
    recovery?.account_key_enc,
  ];
  return toUtf8(JSON.stringify(["smartlock/1/kept-key", account_id, secret, ...keys]));
}
