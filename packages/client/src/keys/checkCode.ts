import { fromBase64, hashSecret, toHex } from "@smartlock/protocol";

/** Twenty digits, since an altered server could search for a key of its own that fits a shorter code. */
export function checkCodeOf(publicKey: string): string {
  const hash = fromBase64(hashSecret(`check-code ${publicKey}`));
  return [0, 5, 10, 15]
    .map((start) => parseInt(toHex(hash.subarray(start, start + 5)), 16) % 100_000)
    .map((group) => String(group).padStart(5, "0"))
    .join(" ");
}
