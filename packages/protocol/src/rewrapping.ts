import { toUtf8 } from "./bytes";

export type RewrapRoute = "setPassword" | "setRecoveryKey";

/**
 * What the account's key pair signs to replace a wrapped copy of the account key. A session alone
 * must not be enough: a stolen one could overwrite every copy, and with them the keys of all the locks.
 */
export function rewrapClaim(
  route: RewrapRoute,
  tokenHash: string,
  wrapped: { secret: string; account_key_enc: string }
): Uint8Array {
  return toUtf8(
    ["smartlock/1", route, tokenHash, wrapped.secret, wrapped.account_key_enc].join("\n")
  );
}
