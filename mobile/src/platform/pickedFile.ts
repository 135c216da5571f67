import { IMPORT_LIMITS, Refusal } from "@smartlock/domain";

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

/** Checked before reading, so that a video picked by mistake is never loaded. */
export function refuseIfTooLarge(bytes: number): void {
  if (bytes <= IMPORT_LIMITS.bytes) return;
  const message = `This file is over ${IMPORT_LIMITS.bytes / 2 ** 20} MB, too large to import.`;
  throw new Refusal("too_large", message);
}
