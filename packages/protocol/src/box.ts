import { concatBytes, type RandomBytes } from "./bytes";
import { open, seal } from "./envelope";
import { acceptKey, KEY_BYTES, offerKey, type Key } from "./keys";

export type BoxSealer = (scope: string, plaintext: Uint8Array) => Uint8Array;

/**
 * Seals bytes to an account's public key: an ephemeral X25519 key, then an envelope. One exchange
 * serves many boxes, since a cleaner's 200 doors would otherwise cost 200 of them.
 */
export function boxSealer(publicKey: Uint8Array, random: RandomBytes): BoxSealer {
  const { ephemeral, agree } = offerKey(random);
  const key = agree(publicKey, "box", ephemeral);
  return (scope, plaintext) =>
    concatBytes(ephemeral, seal({ key, purpose: "box", scope }, plaintext, random));
}

export function openBox(secret: Key, scope: string, box: Uint8Array): Uint8Array {
  const ephemeral = box.subarray(0, KEY_BYTES);
  const key = acceptKey(secret, ephemeral, "box", ephemeral);
  return open({ key, purpose: "box", scope }, box.subarray(KEY_BYTES));
}
