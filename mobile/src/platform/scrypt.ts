import type { Scrypt } from "@smartlock/client";
import { scrypt as nativeScrypt } from "react-native-quick-crypto";

// Native, because Hermes is far too slow at this in JavaScript.
export const scrypt: Scrypt = (password, salt, { N, r, p, dkLen }) =>
  new Promise((resolve, reject) => {
    // The default memory limit is below what this cost needs, which is 128 * N * r bytes.
    nativeScrypt(password, salt, dkLen, { N, r, p, maxmem: 256 * N * r }, (error, key) =>
      key ? resolve(new Uint8Array(key)) : reject(error)
    );
  });
