import { bytes32Schema } from "@smartlock/domain";
import { z } from "zod";

export const WIFI_LIMITS = { ssid: 32, password: 64 } as const;

/** For a gateway, sealed under the key from its pairing exchange, with purpose `wifi`. */
export const wifiSetupSchema = z.object({
  ssid: z.string().min(1).max(WIFI_LIMITS.ssid),
  password: z.string().max(WIFI_LIMITS.password),
  server: z.url().max(300),
  token: z.string().max(200),
  /** Of the key that only the owner can show, to make it forget all this. 0.1.0 sent none. */
  removal_key_hash: bytes32Schema.optional(),
});
export type WifiSetup = z.infer<typeof wifiSetupSchema>;
