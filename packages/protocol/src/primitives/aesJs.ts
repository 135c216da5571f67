import aes from "aes-js";
import type { Primitives } from "./types";

export const aesJsCtr: Primitives["aes256Ctr"] = (key, iv, data) =>
  new aes.ModeOfOperation.ctr(key, new aes.Counter(iv.slice())).encrypt(data);
