import type { RandomBytes } from "@smartlock/protocol";
import { getRandomValues } from "expo-crypto";

// Not getRandomBytes, which falls back to an insecure source in development builds.
export const random: RandomBytes = (length) => getRandomValues(new Uint8Array(length));
