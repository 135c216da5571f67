import assert from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";
import { issuedValues, ZERO_STAMP } from "@smartlock/domain";
import { ALWAYS } from "../../support/phone";
import { grantsOn, knowsFittedLock } from "../actors";
import { FIELDS, inForce, isNoNewer, stampsOf } from "../grantValues";
import { PINS } from "./access";

/** A phone's idea of the server's time can be this far out. */
const LEEWAY_MS = 5000;

const workingTags = (row) =>
  row.credentials.filter((id) => !row.nfc_off && !row.missing.includes(id));

const UNSTAMPED = Object.fromEntries(FIELDS.map((field) => [field, ZERO_STAMP]));

/** The row that the lock makes when the grant's instant code is typed. */
function instantRow(grant, pin) {
  const schedule = issuedValues(grant);
  const code = (schedule.code_enc === grant.code_enc && pin) || "as issued";
  return { slot: 0, code, schedule, stamps: UNSTAMPED, credentials: [], missing: [] };
}

/** Whether the row opens, now or later, for anything that the grant does not allow. */
function opensTooMuch(stored, grant, pin, now) {
  const row = stored && inForce(stored);
  if (!row || row.slot === null || row.suspended || row.paused) return false;
  const [held, tags] = [row.schedule, workingTags(row)];
  if (now >= (held.valid_to ?? Infinity)) return false;
  if (row.code === null && !row.ble && tags.length === 0) return false;
  const isBehind = (field) => isNoNewer(row, grant, field);
  const hasMoreTimes =
    Math.max(now, held.valid_from ?? 0) < (grant.valid_from ?? 0) ||
    (held.valid_to ?? Infinity) > (grant.valid_to ?? Infinity) ||
    // No two of the windows that the steps choose overlap.
    (grant.weekly_windows.length > 0 &&
      !isDeepStrictEqual(held.weekly_windows, grant.weekly_windows));
  return (
    grant.revoked ||
    (isBehind("paused") && grant.paused) ||
    (isBehind("schedule") && hasMoreTimes) ||
    (isBehind("pin") && row.code !== null && row.code !== pin) ||
    (isBehind("ble") && row.ble && grant.invite_email === null) ||
    (isBehind("nfc_off") && grant.nfc_off && tags.length > 0) ||
    grant.credentials.some(({ id, removed }) => removed && tags.includes(id))
  );
}

/** Gives or widens access, and ends it again while its receipt cannot have come back. */
async function endUnconfirmed(history, lock) {
  const { dice, phones, gateway, world, start } = history;
  const owner = dice.pick(phones.filter((phone) => !phone.isDead && phone.lock(lock)));
  if (!owner) return;
  const { grants } = owner.client;
  const values = { pin: dice.pick(PINS.slice(2)), schedule: ALWAYS };
  const draft = { ...values, holder_name: "Someone", contact: null, invite_email: null };
  let ids = dice.sample(grantsOn(owner, lock), dice.below(2)).map(({ id }) => id);
  const radios = [...phones, gateway].filter(Boolean).map(({ radio }) => [radio, radio.fault]);
  for (const [radio] of radios) radio.fault = () => "disconnect_after";
  dice.pick(phones).radio.setState("on");

  if (ids.length > 0) start(grants.edit(ids, { ...values, paused: false }));
  else start(grants.create([{ lock_id: lock.id, draft }]).then((made) => (ids = made)));
  await world.settle(300);
  history.tell("check", lock);
  const change = dice.pick([null, { paused: true }, { pin: "60271948" }]);
  if (!owner.isDead) start(change ? grants.edit(ids, change) : grants.revoke(ids));
  for (const [radio] of radios) radio.fault = () => "disconnect";
  await world.settle(60);
  history.tell("check", lock);
  for (const [radio, fault] of radios) radio.fault = fault;
}

/** "Still opens" is said of every door that opens for what was ended, and of no other. */
export function stillOpens(history) {
  /** By phone, each stamped value and tag that it has shown. */
  const seen = new Map();
  let worstSkewMs = 0;
  const partsOf = (id, stamps, tags) =>
    [
      ...FIELDS.flatMap((field) =>
        stampsOf({ stamps }, field).map((stamp, index) => field + index + stamp)
      ),
      ...tags,
    ].map((part) => id + part);

  function checkGrant(lock, phone, grant) {
    const { flash } = lock;
    const { id, held, status, stamps, credentials } = grant;
    if (!seen.has(phone)) seen.set(phone, new Set());
    const known = seen.get(phone);
    for (const part of partsOf(
      id,
      stamps,
      credentials.map(({ id }) => id)
    ))
      known.add(part);
    if (grant.instant) for (const part of partsOf(id, UNSTAMPED, [])) known.add(part);
    assert.equal(grant.still_opens, status.kind === "still_opens");

    const [now, pin, row] = [phone.client.now(), phone.client.grants.pinOf(id), flash.rows.get(id)];
    // The card may have been drawn before the phone's own clock was last moved.
    worstSkewMs = Math.max(worstSkewMs, Math.abs(phone.clockSkewMs));
    const leeway = LEEWAY_MS + 2 * worstSkewMs;
    const lockLag = Math.max(0, -phone.lock(lock).clock_error_minutes * 60_000);
    if (status.detail?.startsWith("Does not open the door yet."))
      assert.equal(row, undefined, "Said not to open, but it is on the lock");
    if (status.detail?.startsWith("Still opens")) {
      const claimed = held ? flash.rowAtRev.get(held.rev) : instantRow(grant, pin);
      assert.ok(
        opensTooMuch(claimed, grant, pin, now - leeway - lockLag),
        `"Still opens" for a door that refused: ${status.detail}`
      );
    } else if (!grant.still_opens && opensTooMuch(row, grant, pin, now + leeway)) {
      const isFromElsewhere = partsOf(id, row.stamps, workingTags(row)).some(
        (part) => !known.has(part)
      );
      const gotInSinceRefusal = held?.err && held.rev < row.rev && status.since !== null;
      // As for a seller who has not heard that the buyer changed the key.
      const saysItCannotCheck =
        status.kind === "unconfirmed" &&
        phone.lock(lock).problems.some(({ kind }) => kind === "foreign_key");
      assert.ok(
        saysItCannotCheck || isFromElsewhere || gotInSinceRefusal,
        `"${status.label}" for a door that still opens`
      );
    }
  }

  return {
    steps: { endUnconfirmed: [5, endUnconfirmed] },

    check(lock) {
      for (const phone of history.phones.filter(knowsFittedLock(lock))) {
        const grants = grantsOn(phone, lock);
        for (const grant of grants) checkGrant(lock, phone, grant);
        if (grants.length === 0) continue;
        assert.equal(
          phone.lock(lock).problems.some(({ kind }) => kind === "still_opens"),
          grants.some(({ still_opens }) => still_opens)
        );
      }
    },

    checkEnd(lock, owners) {
      for (const phone of owners)
        assert.ok(
          !grantsOn(phone, lock).some(({ still_opens }) => still_opens),
          "A warning is left over"
        );
    },
  };
}
