import { scryptAsync } from "@noble/hashes/scrypt.js";
import type { Scrypt } from "@smartlock/client";

export const scrypt: Scrypt = scryptAsync;
