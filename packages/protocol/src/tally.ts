import {
  stampIn,
  ZERO_STAMP,
  type LockStatus,
  type Receipt,
  type Version,
} from "@smartlock/domain";
import type { Key } from "./keys";
import { shortMac } from "./lockProofs";

/** What a lock holds at `rev`. Receipts without a slot are left out of its tally. */
export interface Holdings extends Pick<LockStatus, "settings_held" | "lockdown_held"> {
  rev: number;
  receipts: Receipt[];
}

// These lists never grow, so that a lock and a reader of different versions agree.
const SETTINGS = [
  "toggle_mode",
  "time_zone",
  "check_in",
  "check_out",
  "instant_codes",
  "lockdown",
  "keypad_cleared_at",
];
const FIELDS = [
  "pin",
  "schedule",
  "paused",
  "ble",
  "pass",
  "person_paused",
  "pin_off",
  "nfc_off",
  "fingerprint_off",
  "ble_off",
];

function stampsText(version: Version, fields: string[]): string {
  const stamps = fields.map((field) => stampIn(version, field));
  return stamps.map((stamp) => (stamp === ZERO_STAMP ? "" : stamp)).join();
}

function rowOf(receipt: Receipt): unknown[] {
  const { grant, rev, err = null, credentials = [], dropped = [], missing = [] } = receipt;
  const flags = [receipt.deleted, receipt.used, receipt.suspended, receipt.contested];
  const bits = flags.map((flag) => (flag ? 1 : 0)).join("");
  return [grant, rev, err, bits, stampsText(receipt, FIELDS), credentials, dropped, missing];
}

/** Under the admin key, so that the owner can check what the server passes on as the lock's word. */
export function tallyOf(adminKey: Key, holdings: Holdings): string {
  const { rev, settings_held, lockdown_held, receipts } = holdings;
  const slotted = receipts.filter(({ slot }) => slot !== undefined).sort((a, b) => a.rev - b.rev);
  const tag = shortMac(adminKey, [
    rev,
    stampsText({ stamps: settings_held ?? {} }, SETTINGS),
    lockdown_held && [lockdown_held.on, lockdown_held.ordered_at],
    slotted.map(rowOf),
  ]);
  return `${rev}.${tag}`;
}

/** The lock's change counter when it made its last tally, or 0 if there is none. */
export const tallyRev = ({ tally }: Pick<LockStatus, "tally">): number => parseInt(tally ?? "0");
