import type { z } from "zod";

/** What each platform supplies as `#primitives`. The bundler picks one, by `imports` in package.json. */
export interface Primitives {
  /** The same schema, several times faster where code may be generated. Call it at each use. */
  compiled<Schema extends z.ZodType>(schema: Schema): Schema;
  toBase64(bytes: Uint8Array): string;
  /** Encrypts and decrypts. */
  aes256Ctr(key: Uint8Array, iv: Uint8Array, data: Uint8Array): Uint8Array;
  sha256(message: Uint8Array): Uint8Array;
  hmacSha256(key: Uint8Array, message: Uint8Array): Uint8Array;
  hkdfSha256(key: Uint8Array, salt: Uint8Array, info: Uint8Array, length: number): Uint8Array;
  signEd25519(secret: Uint8Array, message: Uint8Array): Uint8Array;
  /** Platforms differ over malformed and weak keys, which `verify` in keys.ts keeps from them. */
  verifyEd25519(publicKey: Uint8Array, message: Uint8Array, signature: Uint8Array): boolean;
  /** Throws if the point is of small order. */
  x25519(secret: Uint8Array, point: Uint8Array): Uint8Array;
}
