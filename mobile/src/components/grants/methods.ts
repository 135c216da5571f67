import type { Method } from "@smartlock/domain";
import type { IconName } from "@/components/ui";

export const METHODS: Record<Method, { label: string; icon: IconName }> = {
  pin: { label: "PIN", icon: "keypad-outline" },
  nfc: { label: "NFC", icon: "pricetag-outline" },
  fingerprint: { label: "Fingerprint", icon: "finger-print-outline" },
  ble: { label: "Bluetooth", icon: "bluetooth-outline" },
};
