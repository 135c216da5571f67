import { equalBytes } from "@noble/curves/utils.js";
import { base32crockford } from "@scure/base";
import { Refusal } from "@smartlock/domain";
import { attempt } from "es-toolkit";
import { concatBytes, toBase64, toHex, type RandomBytes } from "./bytes";
import { derive, type Key } from "./keys";

const ID_BYTES = 4;
const SECRET_BYTES = 14;
const CHECK_BYTES = 2;
const CODE_LENGTH = 32;

/** All that follows from a hub's setup code. The server is shown only the first two. */
export interface HubIdentity {
  hardwareId: string;
  token: string;
  key: Key;
}

const checkOf = (body: Uint8Array): Uint8Array => derive(body, "hub/check", CHECK_BYTES);

/** With `replaced`, the new code is for the same hardware ID, which the hub's locks name. */
export function newSetupCode(random: RandomBytes, replaced?: string): string {
  const id = replaced ? checkedBody(replaced).subarray(0, ID_BYTES) : random(ID_BYTES);
  const body = concatBytes(id, random(SECRET_BYTES));
  return base32crockford.encode(concatBytes(body, checkOf(body))).replace(/.{4}\B/g, "$&-");
}

/** Takes any letter case and spacing, with O for 0 and I or L for 1. */
export function readSetupCode(typed: string): HubIdentity {
  const body = checkedBody(typed);
  return {
    hardwareId: `HUB-${toHex(body.subarray(0, ID_BYTES)).toUpperCase()}`,
    token: toBase64(derive(body, "hub/token")),
    key: derive(body, "hub/key"),
  };
}

/** The ID and the secret. */
function checkedBody(typed: string): Uint8Array {
  const text = typed.normalize("NFKC").replace(/[\s\p{Pd}\p{Cf}]/gu, "");
  if (text.length !== CODE_LENGTH) {
    const message = `A hub's setup code has ${CODE_LENGTH} letters and digits. The hub prints it when it starts.`;
    throw new Refusal("invalid", message, "setup_code");
  }
  const [, bytes] = attempt(() => base32crockford.decode(text));
  const body = bytes?.subarray(0, -CHECK_BYTES);
  if (!bytes || !body || !equalBytes(checkOf(body), bytes.subarray(-CHECK_BYTES))) {
    const message = "This setup code has a mistake in it. Compare it with what the hub printed.";
    throw new Refusal("invalid", message, "setup_code");
  }
  return body;
}
