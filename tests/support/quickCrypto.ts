/** Stands in for react-native-quick-crypto, which is Node's API on OpenSSL, plus `Ed` for raw keys. */
import { primitives } from "../../packages/protocol/src/primitives/node";

export { createCipheriv, createHash, createHmac, hkdfSync, scrypt } from "node:crypto";

export function Ed(curve) {
  return {
    ed25519: {
      signSync: (message, key) => primitives.signEd25519(key, message).buffer,
      verifySync: (signature, message, key) => primitives.verifyEd25519(key, message, signature),
    },
    x25519: { getSharedSecret: (secret, point) => primitives.x25519(secret, point).buffer },
  }[curve];
}
