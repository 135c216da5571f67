import { ed25519, ED25519_TORSION_SUBGROUP } from "@noble/curves/ed25519.js";
import { bytesToNumberLE, numberToBytesLE } from "@noble/curves/utils.js";
import fc from "fast-check";
import { describe, expect, test, vi } from "vitest";
import { concatBytes, fromHex, mac, toHex, toUtf8, verify } from "../src";
import { primitives as browser } from "../src/primitives/browser";
import { primitives as node } from "../src/primitives/node";
import { primitives as phone } from "../src/primitives/phone";

vi.mock("react-native-quick-crypto", () => import("../../../tests/support/quickCrypto"));

const EMPTY = new Uint8Array();
// RFC 8032, section 7.1, test 1.
const SECRET = fromHex("9d61b19deffd5a60ba844af492ec2cc44449c5697b326919703bac031cae7f60");
const PUBLIC_KEY = fromHex("d75a980182b10ab7d54bfed3c964073a0ee172f3daa62325af021a68f707511a");
const R = fromHex("e5564300c360ac729086e2cc806e828a84877f1eb8e5d974d873e06522490155");
const S = fromHex("5fb8821590a33bacc61e39701cf9b46bd25bf5f0595bbe24655141438e7a100b");
const SIGNATURE = concatBytes(R, S);

test("Node gets its own primitives", () => {
  expect(mac).toBe(node.hmacSha256);
});

describe.each(Object.entries({ browser, node, phone }))("the primitives of %s", (_name, twin) => {
  test("give the values of FIPS 180 and of RFCs 4231, 5869, 7748 and 8032", () => {
    expect(toHex(twin.sha256(toUtf8("abc")))).toBe(
      "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad"
    );
    expect(toHex(twin.hmacSha256(fromHex("0b".repeat(20)), toUtf8("Hi There")))).toBe(
      "b0344c61d8db38535ca8afceaf0bf12b881dc200c9833da726e9376c2e32cff7"
    );
    expect(toHex(twin.hkdfSha256(fromHex("0b".repeat(22)), EMPTY, EMPTY, 42))).toBe(
      "8da4e775a563c18f715f802a063c5a31b8a11f5c5ee1879ec3454e5f3c738d2d9d201395faa4b61a96c8"
    );
    const alice = fromHex("77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a");
    const bob = fromHex("de9edb7d7b7dc1b4d35b61c2ece435373f8343c85b78674dadfc7e146f882b4f");
    expect(toHex(twin.x25519(alice, bob))).toBe(
      "4a5d9d5ba4ce2de1728e3bf480350f25e07e21c947d19e3376f09b3c1e161742"
    );
    expect(twin.signEd25519(SECRET, EMPTY)).toStrictEqual(SIGNATURE);
    expect(twin.verifyEd25519(PUBLIC_KEY, EMPTY, SIGNATURE)).toBe(true);
  });

  test("give the same plain bytes as the others, also from part of a buffer", () => {
    const other = twin === browser ? node : browser;
    const agrees = (bytes) => {
      const [key, message] = [bytes.subarray(1, 33), bytes.subarray(33)];
      const results = (side) => [
        side.toBase64(message),
        side.aes256Ctr(key, key.subarray(16), message),
        side.aes256Ctr(key, new Uint8Array(16).fill(255), message),
        side.sha256(message),
        side.hmacSha256(key, message),
        side.hkdfSha256(key, message, message, 64),
        side.signEd25519(key, message),
        side.x25519(key, PUBLIC_KEY),
      ];
      expect(results(twin)).toStrictEqual(results(other));
    };
    const bytes = fc.uint8Array({ minLength: 33, maxLength: 300, size: "max" });
    fc.assert(fc.property(bytes, agrees), { seed: 1, numRuns: 20 });
  });

  test("refuse another message, a signature's second spelling and a point of small order", () => {
    const respelt = numberToBytesLE(bytesToNumberLE(S) + ed25519.Point.Fn.ORDER, 32);
    expect(twin.verifyEd25519(PUBLIC_KEY, Uint8Array.of(0), SIGNATURE)).toBe(false);
    expect(twin.verifyEd25519(PUBLIC_KEY, EMPTY, concatBytes(R, respelt))).toBe(false);
    expect(twin.verifyEd25519(numberToBytesLE(2n, 32), EMPTY, SIGNATURE)).toBe(false);
    expect(() => twin.x25519(SECRET, new Uint8Array(32))).toThrow();
  });
});

test("nothing is signed by a key that is weak, unreduced or cut short", () => {
  const fitsAnyMessage = concatBytes(numberToBytesLE(1n, 32), new Uint8Array(32));
  const unreduced = numberToBytesLE(ed25519.Point.Fp.ORDER + 1n, 32);
  for (const key of [...ED25519_TORSION_SUBGROUP.map(fromHex), unreduced, PUBLIC_KEY.subarray(1)]) {
    expect(verify(key, EMPTY, fitsAnyMessage)).toBe(false);
  }
  expect(verify(PUBLIC_KEY, EMPTY, R)).toBe(false);
  expect(verify(PUBLIC_KEY, EMPTY, SIGNATURE)).toBe(true);
});
