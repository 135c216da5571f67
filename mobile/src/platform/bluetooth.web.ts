import type { Radio } from "@smartlock/protocol";

/** Browsers cannot scan for locks. */
export async function openBluetooth(): Promise<Radio | null> {
  return null;
}
