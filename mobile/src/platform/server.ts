import { Refusal } from "@smartlock/domain";
import axios from "axios";
import { Platform } from "react-native";
import { z } from "zod";
import { BUILD } from "@/constants/app";
import type { Demo } from "@/stores/preferences";

const HEALTH_TIMEOUT_MS = 5000;

const demoSchema = z.object({ email: z.string().optional(), password: z.string().optional() });
const healthSchema = z.object({ demo: demoSchema.nullish() });

/** The web app talks to the server that served it. */
export const SERVER_IS_FIXED = Platform.OS === "web";

export function serverInUse(chosen: string | null): string | null {
  return SERVER_IS_FIXED ? window.location.origin : (chosen ?? BUILD.server ?? null);
}

/** Takes an address as people type or paste it. */
export function parseServerAddress(text: string): string {
  const typed = text.trim();
  const full = typed.includes("://") ? typed : `https://${typed}`;
  const url = !/\s/.test(full) && URL.canParse(full) ? new URL(full) : null;
  if (!url?.hostname || url.username || url.password) {
    throw new Refusal("bad_address", "Enter an address such as locks.example.com.");
  }
  if (url.protocol !== "https:" && !(__DEV__ && url.protocol === "http:")) {
    throw new Refusal("insecure", "The address must start with https://.");
  }
  return url.origin;
}

/** Resolves to the demo's sign-in if the server is a demo, else to null. */
export async function probeServer(server: string): Promise<Demo | null> {
  try {
    const { data } = await axios.get(`${server}/api/health`, { timeout: HEALTH_TIMEOUT_MS });
    return healthSchema.parse(data).demo ?? null;
  } catch {
    const message = "No lock server answered there. Check the address and your connection.";
    throw new Refusal("unreachable", message);
  }
}
