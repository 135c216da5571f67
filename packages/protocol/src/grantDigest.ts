import type { Schedule } from "@smartlock/domain";
import { toHex, toUtf8 } from "./bytes";
import { mac, subkey, type Key } from "./keys";

export interface GrantContents {
  grant: string;
  code: string | null;
  schedule: Schedule;
  paused: boolean;
  credentials: string[];
  stamps: Record<"pin" | "schedule" | "paused", string>;
}

/** Covers values as well as stamps, because the old key could have put any value under a stamp. */
export function grantDigest(newAdminKey: Key, contents: GrantContents): string {
  const { grant, code, schedule, paused, credentials, stamps } = contents;
  const text = JSON.stringify([
    grant,
    code,
    schedule.valid_from,
    schedule.valid_to,
    schedule.weekly_windows.map(({ day, start, end }) => [day, start, end]),
    paused,
    [...credentials].sort(),
    [stamps.pin, stamps.schedule, stamps.paused],
  ]);
  return toHex(mac(subkey(newAdminKey, "accepted"), toUtf8(text)).subarray(0, 8));
}
