import assert from "node:assert/strict";
import { stampIn } from "@smartlock/domain";
import { pick } from "es-toolkit";

/** Each field that the app shows, with the switch that can overrule it. */
const SWITCHES = {
  pin: ["pin_off"],
  schedule: [],
  paused: ["person_paused"],
  ble: ["ble_off"],
  nfc_off: [],
};
export const FIELDS = Object.keys(SWITCHES);

/** The stamps that decide what a field shows. */
export const stampsOf = (record, field) =>
  [field, ...SWITCHES[field]].map((name) => stampIn(record, name));

export const isNoNewer = (a, b, field) =>
  stampsOf(a, field).every((stamp, index) => stamp <= stampsOf(b, field)[index]);

/** A lock's row with its switches applied, as the app shows a grant. */
export const inForce = (row) => ({
  ...row,
  code: row.pin_off ? null : row.code,
  paused: row.paused || !!row.person_paused,
  ble: row.ble && !row.ble_off,
  nfc_off: !!row.nfc_off,
});

const timesOf = ({ valid_from, valid_to, weekly_windows }) => [
  valid_from,
  valid_to,
  weekly_windows,
];

export function shownValues(phone, grant) {
  return {
    pin: phone.client.grants.pinOf(grant.id),
    schedule: timesOf(grant),
    paused: grant.paused,
    ble: grant.invite_email !== null,
    nfc_off: !!grant.nfc_off,
  };
}

export function assertRowIsAsShown(row, phone, grant) {
  assert.equal(row?.grant, grant.id, "Synced with no such row");
  for (const field of FIELDS)
    assert.deepEqual(stampsOf(row, field), stampsOf(grant, field), `Stamp of ${field}`);
  if (grant.state === "expired") return;
  assert.ok(row.slot !== null && !row.suspended && !row.deleted, "Synced, but it opens nothing");
  assert.deepEqual(
    { ...pick(inForce(row), FIELDS), pin: inForce(row).code, schedule: timesOf(row.schedule) },
    shownValues(phone, grant)
  );
  const live = grant.credentials.filter(({ removed }) => !removed).map(({ id }) => id);
  assert.deepEqual([...row.credentials].sort(), live.sort());
}
