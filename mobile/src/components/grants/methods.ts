import type { PersonView } from "@smartlock/client";
import { methodSchema, type Method } from "@smartlock/domain";
import type { IconName } from "@/components/ui";

export const METHODS: Record<Method, { label: string; icon: IconName }> = {
  pin: { label: "PIN", icon: "keypad-outline" },
  nfc: { label: "NFC", icon: "pricetag-outline" },
  fingerprint: { label: "Fingerprint", icon: "finger-print-outline" },
  ble: { label: "Bluetooth", icon: "bluetooth-outline" },
};

/** What the person has, whether or not it is switched on at a door. */
export function methodsOf({ has_pin, invite_email, credentials }: PersonView): Method[] {
  return methodSchema.options.filter((method) => {
    if (method === "pin") return has_pin;
    if (method === "ble") return invite_email !== null;
    return credentials.some(({ kind, removed }) => kind === method && !removed);
  });
}
