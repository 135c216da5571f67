import { DAY_MS, INSTANT_CODE_LENGTH, type InstantTerms } from "@smartlock/domain";
import { v4 } from "uuid";
import { toHex, toUtf8 } from "./bytes";
import { mac, subkey, type Key } from "./keys";

export interface InstantCode {
  grant: string;
  code: string;
}

/** The id and the digits come from different bytes, so the server learns nothing from the id. */
export function deriveInstantCode(
  adminKey: Key,
  { kind, day, nights }: InstantTerms,
  variant: number
): InstantCode {
  const date = new Date(day * DAY_MS).toISOString().slice(0, 10);
  const tag = mac(subkey(adminKey, "instant-code"), toUtf8(`${kind}/${date}/${nights}/${variant}`));
  const digits = parseInt(toHex(tag.subarray(16, 22)), 16) % 10 ** INSTANT_CODE_LENGTH;
  return {
    grant: v4({ random: tag.slice(0, 16) }),
    code: String(digits).padStart(INSTANT_CODE_LENGTH, "0"),
  };
}
