import { equalBytes } from "@noble/curves/utils.js";
import { base32crockford } from "@scure/base";
import { Refusal } from "@smartlock/domain";
import { attempt } from "es-toolkit";
import { concatBytes, toBase64, toHex, type RandomBytes } from "./bytes";
import { derive, type Key } from "./keys";

const SECRET_BYTES = 13;
const CHECK_BYTES = 2;
const CODE_LENGTH = 24;

/** All that follows from a hub's setup code. The server is shown only the first two. */
export interface HubIdentity {
  hardwareId: string;
  token: string;
  key: Key;
}

const checkOf = (secret: Uint8Array): Uint8Array => derive(secret, "hub/check", CHECK_BYTES);

export function newSetupCode(random: RandomBytes): string {
  const secret = random(SECRET_BYTES);
  return base32crockford.encode(concatBytes(secret, checkOf(secret))).replace(/.{4}\B/g, "$&-");
}

/** Takes any letter case and spacing, with O for 0 and I or L for 1. */
export function readSetupCode(typed: string): HubIdentity {
  const text = typed.normalize("NFKC").replace(/[\s\p{Pd}\p{Cf}]/gu, "");
  if (text.length !== CODE_LENGTH) {
    const message = `A hub's setup code has ${CODE_LENGTH} letters and digits. The hub prints it when it starts.`;
    throw new Refusal("invalid", message, "setup_code");
  }
  const [, bytes] = attempt(() => base32crockford.decode(text));
  const secret = bytes?.subarray(0, SECRET_BYTES);
  if (!bytes || !secret || !equalBytes(checkOf(secret), bytes.subarray(SECRET_BYTES))) {
    const message = "This setup code has a mistake in it. Compare it with what the hub printed.";
    throw new Refusal("invalid", message, "setup_code");
  }
  return {
    hardwareId: `HUB-${toHex(derive(secret, "hub/id", 4)).toUpperCase()}`,
    token: toBase64(derive(secret, "hub/token")),
    key: derive(secret, "hub/key"),
  };
}
