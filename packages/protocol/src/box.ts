import { concatBytes, type RandomBytes } from "./bytes";
import { open, seal } from "./envelope";
import { acceptKey, KEY_BYTES, offerKey, type Key } from "./keys";

/** Seals bytes to an account's public key: an ephemeral X25519 key, then an envelope. */
export function sealBox(
  publicKey: Uint8Array,
  scope: string,
  plaintext: Uint8Array,
  random: RandomBytes
): Uint8Array {
  const { ephemeral, agree } = offerKey(random);
  const key = agree(publicKey, "box", ephemeral);
  return concatBytes(ephemeral, seal({ key, purpose: "box", scope }, plaintext, random));
}

export function openBox(secret: Key, scope: string, box: Uint8Array): Uint8Array {
  const ephemeral = box.subarray(0, KEY_BYTES);
  const key = acceptKey(secret, ephemeral, "box", ephemeral);
  return open({ key, purpose: "box", scope }, box.subarray(KEY_BYTES));
}
