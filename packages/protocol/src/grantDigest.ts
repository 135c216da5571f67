import {
  stampIn,
  SWITCH_FIELDS,
  ZERO_STAMP,
  type DoorStamps,
  type Schedule,
  type SwitchField,
} from "@smartlock/domain";
import { toHex, toUtf8 } from "./bytes";
import { mac, subkey, type Key } from "./keys";

export interface GrantContents extends Partial<Record<SwitchField, boolean>> {
  grant: string;
  code: string | null;
  schedule: Schedule;
  paused: boolean;
  credentials: string[];
  holder?: string | null;
  pass?: string | null;
  /** The id and UID of each tag that came in a frame. */
  tags?: [string, string][];
  stamps: Omit<DoorStamps, "ble">;
}

/** Covers values as well as stamps, because the old key could have put any value under a stamp. */
export function grantDigest(newAdminKey: Key, contents: GrantContents): string {
  const { grant, code, schedule, paused, credentials, stamps } = contents;
  const { holder = null, pass = null, tags = [] } = contents;
  const newerStamps = ["pass", ...SWITCH_FIELDS].map((field) => stampIn(contents, field));
  const switches = SWITCH_FIELDS.filter((field) => contents[field]);
  const hasNewerFields =
    tags.length + switches.length > 0 || newerStamps.some((stamp) => stamp !== ZERO_STAMP);
  const text = JSON.stringify([
    grant,
    code,
    schedule.valid_from,
    schedule.valid_to,
    schedule.weekly_windows.map(({ day, start, end }) => [day, start, end]),
    paused,
    [...credentials].sort(),
    [stamps.pin, stamps.schedule, stamps.paused],
    // Left out while unused, so that a lock without these fields gets the same digest.
    ...(hasNewerFields ? [[holder, pass, switches, [...tags].sort(), newerStamps]] : []),
  ]);
  return toHex(mac(subkey(newAdminKey, "accepted"), toUtf8(text)).subarray(0, 8));
}
