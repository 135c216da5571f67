import { lockCan, Refusal, type Lock, type Method } from "@smartlock/domain";

export const METHOD_NAMES: Record<Method, string> = {
  pin: "PINs",
  nfc: "NFC tags",
  fingerprint: "fingerprints",
  ble: "Bluetooth users",
};

export function requireMethods(lock: Lock, methods: Method[]): void {
  const lacking = methods.find((method) => !lockCan(lock, method));
  if (lacking)
    throw new Refusal(
      "unsupported",
      `${lock.name} does not take ${METHOD_NAMES[lacking]}.`,
      "methods"
    );
}
