import { z } from "zod";
import type { SettingsField } from "./settings";

/** What a lock may be able to do, apart from its settings. */
export const LOCK_FEATURES = [
  "pin",
  "nfc",
  "fingerprint",
  "ble",
  "once",
  "instant",
  "holders",
] as const;
/** Assumed of a lock that names none, as the first firmware did not. This list never grows. */
export const BASIC_FEATURES = ["pin", "nfc", "fingerprint", "ble"];
export const BASIC_CAPABILITIES = [...BASIC_FEATURES, "toggle_mode", "time_zone"];

export type Capability = (typeof LOCK_FEATURES)[number] | SettingsField;

/** Any names, since a lock may be newer than its reader. */
export const capabilitiesSchema = z.array(z.string().regex(/^\w{1,32}$/)).max(128);

/** False for a Matter lock that only locks and unlocks. */
export function takesPeople({ capabilities }: { capabilities: string[] }): boolean {
  return BASIC_FEATURES.some((method) => capabilities.includes(method));
}

export function lockCan(lock: { capabilities: string[] }, capability: Capability): boolean {
  return lock.capabilities.includes(capability);
}
