import assert from "node:assert/strict";

export const FIELDS = ["pin", "schedule", "paused", "ble"];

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
  };
}

export function assertRowIsAsShown(row, phone, grant) {
  assert.equal(row?.grant, grant.id, "Synced with no such row");
  for (const field of FIELDS)
    assert.equal(row.stamps[field], grant.stamps[field], `Stamp of ${field}`);
  if (grant.state === "expired") return;
  assert.ok(row.slot !== null && !row.suspended && !row.deleted, "Synced, but it opens nothing");
  assert.deepEqual(
    { pin: row.code, schedule: timesOf(row.schedule), paused: row.paused, ble: row.ble },
    shownValues(phone, grant)
  );
  const live = grant.credentials.filter(({ removed }) => !removed).map(({ id }) => id);
  assert.deepEqual([...row.credentials].sort(), live.sort());
}
