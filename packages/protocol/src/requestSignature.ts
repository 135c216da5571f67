import { MINUTE_MS, type Route } from "@smartlock/domain";
import { toBase64, toUtf8 } from "./bytes";
import { hashSecret, sign, type Key } from "./keys";

/** Holds `<time>.<signature>`. */
export const SIGNATURE_HEADER = "smartlock-signature";
/** Comes with a `signature_expired` refusal, so that a device whose clock is wrong can sign again. */
export const SERVER_TIME_HEADER = "smartlock-time";
export const SIGNATURE_LIFETIME_MS = 5 * MINUTE_MS;

export interface SignedRequest {
  route: Pick<Route, "method" | "path">;
  id: string;
  tokenHash: string;
  time: number;
  /** Exactly as sent; empty if there is none. */
  body: string;
}

export function requestClaim({ route, id, tokenHash, time, body }: SignedRequest): Uint8Array {
  const path = route.path.replace(":id", id);
  return toUtf8(
    ["smartlock/1/request", route.method, path, tokenHash, time, hashSecret(body)].join("\n")
  );
}

/** The value of the signature header. `identity` is the secret half of the account's key pair. */
export function signRequest(identity: Key, request: SignedRequest): string {
  return `${request.time}.${toBase64(sign(identity, requestClaim(request)))}`;
}
