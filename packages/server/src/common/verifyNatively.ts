import { createPublicKey, verify } from "node:crypto";
import type { Verify } from "@smartlock/protocol";

export const verifyNatively: Verify = (publicKey, message, signature) => {
  const key = { kty: "OKP", crv: "Ed25519", x: Buffer.from(publicKey).toString("base64url") };
  return verify(null, message, createPublicKey({ key, format: "jwk" }), signature);
};
