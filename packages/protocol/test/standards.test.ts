import { ed25519 } from "@noble/curves/ed25519.js";
import { bytesToNumberLE, numberToBytesLE } from "@noble/curves/utils.js";
import { expect, test } from "vitest";
import {
  concatBytes,
  derive,
  fromHex,
  mac,
  offerKey,
  publicKeyOf,
  sign,
  toHex,
  toUtf8,
} from "../src";
import { aesJsCtr } from "../src/primitives/aesJs";

test("X25519 gives the values of RFC 7748, section 6.1", () => {
  const alice = offerKey(() =>
    fromHex("77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a")
  );
  expect(toHex(alice.ephemeral)).toBe(
    "8520f0098930a754748b7ddcb43ef75a0dbf3a0d26381af4eba4a98eaa9b4e6a"
  );
  // A device's key is in Edwards form, so Bob's is mapped to it: y = (u - 1) / (u + 1).
  const { Fp } = ed25519.Point;
  const u = bytesToNumberLE(
    fromHex("de9edb7d7b7dc1b4d35b61c2ece435373f8343c85b78674dadfc7e146f882b4f")
  );
  const bob = numberToBytesLE(Fp.div(u - 1n, u + 1n), 32);
  const shared = fromHex("4a5d9d5ba4ce2de1728e3bf480350f25e07e21c947d19e3376f09b3c1e161742");
  const salt = Uint8Array.of(1);
  expect(alice.agree(bob, "pairing", salt)).toEqual(derive(shared, "pairing", 32, salt));
});

test("Ed25519 gives the values of RFC 8032, section 7.1, test 1", () => {
  const secret = fromHex("9d61b19deffd5a60ba844af492ec2cc44449c5697b326919703bac031cae7f60");
  expect(toHex(publicKeyOf(secret))).toBe(
    "d75a980182b10ab7d54bfed3c964073a0ee172f3daa62325af021a68f707511a"
  );
  expect(toHex(sign(secret, new Uint8Array()))).toBe(
    "e5564300c360ac729086e2cc806e828a84877f1eb8e5d974d873e06522490155" +
      "5fb8821590a33bacc61e39701cf9b46bd25bf5f0595bbe24655141438e7a100b"
  );
});

test.each([
  {
    name: "A.1",
    salt: "000102030405060708090a0b0c",
    info: "f0f1f2f3f4f5f6f7f8f9",
    prk: "077709362c2e32df0ddc3f0dc47bba6390b6c73bb50f9c3122ec844ad7c2b3e5",
    okm: "3cb25f25faacd57a90434f64d0362f2a2d2d0a90cf1a5a4c5db02d56ecc4c5bf34007208d5b887185865",
  },
  {
    name: "A.3",
    salt: "",
    info: "",
    prk: "19ef24a32c717b167f33a91d6f648bdf96596776afdb6377ac434c1c293ccb04",
    okm: "8da4e775a563c18f715f802a063c5a31b8a11f5c5ee1879ec3454e5f3c738d2d9d201395faa4b61a96c8",
  },
])("HKDF agrees with RFC 5869, $name", ({ salt, info, prk, okm }) => {
  // Our info has a fixed prefix. So the RFC's output checks this expansion, and it checks `derive`.
  function expand(label) {
    const first = mac(fromHex(prk), concatBytes(label, Uint8Array.of(1)));
    const second = mac(fromHex(prk), concatBytes(first, label, Uint8Array.of(2)));
    return toHex(concatBytes(first, second).subarray(0, 42));
  }
  expect(expand(fromHex(info))).toBe(okm);
  const derived = derive(fromHex("0b".repeat(22)), "test", 42, salt ? fromHex(salt) : undefined);
  expect(toHex(derived)).toBe(expand(toUtf8("smartlock/1/test")));
});

test.each([
  [
    1,
    "0b".repeat(20),
    "Hi There",
    "b0344c61d8db38535ca8afceaf0bf12b881dc200c9833da726e9376c2e32cff7",
  ],
  [
    2,
    "4a656665",
    "what do ya want for nothing?",
    "5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843",
  ],
  [
    6,
    "aa".repeat(131),
    "Test Using Larger Than Block-Size Key - Hash Key First",
    "60e431591ee0b67f0d8a26aacbf5b77f8e0bc6213728c5140546040f0ee37f54",
  ],
])("HMAC-SHA256 gives the value of RFC 4231, case %i", (_case, key, text, tag) => {
  expect(toHex(mac(fromHex(key), toUtf8(text)))).toBe(tag);
});

test("AES-256-CTR gives the values of NIST SP 800-38A, F.5.5, and leaves the IV alone", () => {
  const key = fromHex("603deb1015ca71be2b73aef0857d77811f352c073b6108d72d9810a30914dff4");
  const iv = fromHex("f0f1f2f3f4f5f6f7f8f9fafbfcfdfeff");
  const plaintext =
    "6bc1bee22e409f96e93d7e117393172aae2d8a571e03ac9c9eb76fac45af8e51" +
    "30c81c46a35ce411e5fbc1191a0a52eff69f2445df4f9b17ad2b417be66c3710";
  const ciphertext =
    "601ec313775789a5b7a7f504bbf3d228f443e3ca4d62b59aca84e990cacaf5c5" +
    "2b0930daa23de94ce87017ba2d84988ddfc9c58db67aada613c2dd08457941a6";
  expect(toHex(aesJsCtr(key, iv, fromHex(plaintext)))).toBe(ciphertext);
  expect(toHex(aesJsCtr(key, iv, fromHex(ciphertext)))).toBe(plaintext);
});
