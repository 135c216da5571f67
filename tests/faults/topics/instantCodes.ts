import assert from "node:assert/strict";
import { checkSchedule, issuedValues, ONCE_GRACE_MS, toDoorTime } from "@smartlock/domain";
import { fromBase64, keyIdOf } from "@smartlock/protocol";
import { ALWAYS } from "../../support/phone";
import { byOwner, DAY, grantsOn, onGrant } from "../actors";

/** Whether nothing has happened at the door that would stop a code, and that a phone could not know. */
function isAsPromised({ door, flash }, { id, instant }, now) {
  const real = door.snapshot();
  const settings = flash.entries.get("settings");
  return (
    !flash.rows.has(id) &&
    flash.failingWrites <= 0 &&
    real.paired &&
    keyIdOf(fromBase64(flash.entries.get("mode").admin_key)) === instant.key_id &&
    real.battery_pct > 0 &&
    real.lockout_ms === 0 &&
    real.slots_used < real.capacity &&
    !real.clock_lost &&
    Math.abs(real.now - now) < 60_000 &&
    !settings.lockdown?.on &&
    settings.check_in === (instant.check_in ?? settings.check_in)
  );
}

/** Instant codes open as their cards say, go to one person each, and one-time PINs open once. */
export function instantCodes(history) {
  const { dice, world, phones } = history;
  /** Each `{ lock, id, code }` that was given out. */
  const given = [];
  /** By grant id, when a one-time PIN opened. */
  const usedAt = new Map();

  function note(lock, phone, id) {
    given.push({ lock, id, code: phone.client.grants.pinOf(id), database: world.database });
    history.tell("saved", lock, phone, id);
  }

  async function save(lock, phone, pass) {
    const passes = [{ ...pass, lock_ids: [lock.id] }];
    const [{ grant_ids }] = await phone.client.people.give([{ person: { name: "Guest" }, passes }]);
    note(lock, phone, grant_ids[0]);
  }

  const giveInstant = byOwner(async (_, lock, phone) => {
    const to = toDoorTime(world.clock.now() + 3 * DAY, "Europe/Berlin");
    const schedule = { ...ALWAYS, ...dice.pick([{}, { once: true }, { to }]) };
    const { offer } = phone.client.instant.offer(lock.id, schedule);
    if (!offer) return;
    const seeds = await phone.client.instant.reserve([offer]);
    await save(lock, phone, { schedule, seeds });
  });

  const giveOnce = byOwner((_, lock, phone) => {
    const pin = `7100${dice.below(9000) + 1000}`;
    return save(lock, phone, { own_pin: pin, schedule: { ...ALWAYS, once: true } });
  });

  const replaceByCode = onGrant(async (_, lock, phone, { id }) => {
    const offer = phone.client.instant.offerFor(id)?.offer;
    if (offer) note(lock, phone, (await phone.client.instant.replace({ [id]: offer }))[0]);
  });

  function typeCode(_, lock) {
    const { id, code } = dice.pick(given.filter((one) => one.lock === lock)) ?? {};
    if (!code) return;
    const { door, flash } = lock;
    const now = world.clock.now();
    const card = phones
      .flatMap((phone) => grantsOn(phone, lock))
      .find((grant) => grant.id === id && grant.status.label === "Works without a sync");
    const isPromised =
      card &&
      isAsPromised(lock, card, now) &&
      !checkSchedule(issuedValues(card), door.snapshot().now, []);
    const opened = door.keypad(code);
    assert.ok(opened || !isPromised, "A code that works without a sync did not open");
    if (!opened || flash.events.at(-1).grant !== id) return;
    assert.ok(now - (usedAt.get(id) ?? now) < ONCE_GRACE_MS, "A one-time PIN opened twice");
    if (flash.rows.get(id).used && !usedAt.has(id)) usedAt.set(id, now);
  }

  /** The code is given and typed while nobody can reach the door. */
  async function guestAtFarDoor(_, lock) {
    const { in_range, gateway_range } = lock.door.snapshot();
    lock.door.set({ in_range: false, gateway_range: false });
    for (let left = dice.pick([1, 2]); left > 0; left--) giveInstant(history, lock);
    await world.settle(1500);
    if (dice.chance(0.7)) typeCode(history, lock);
    if (dice.chance(0.5)) lock.door.set({ in_range, gateway_range });
  }

  return {
    steps: {
      giveInstant: [2, giveInstant],
      guestAtFarDoor: [3, guestAtFarDoor],
      giveOnce: [2, giveOnce],
      replaceByCode: [1, replaceByCode],
      typeCode: [7, typeCode],
      checkInTime: [
        1,
        byOwner((_, lock, { client }) =>
          client.locks.changeSettings([lock.id], { check_in: dice.pick(["06:00", "16:00"]) })
        ),
      ],
    },

    calm() {
      for (const { door } of history.locks) door.set({ in_range: true, gateway_range: true });
    },

    checkEnd(lock, [owner]) {
      const here = given.filter((one) => one.lock === lock);
      // A restore forgets reservations.
      for (const { id, database } of here) {
        const same = here.filter((one) => one.id === id && one.database === database);
        assert.equal(same.length, 1, "One code was given out twice");
      }
      for (const { id } of here.filter(({ id }) => usedAt.has(id) && owner.grant(id)))
        assert.equal(owner.grant(id).state, "revoked", "A used one-time PIN is shown as working");
    },
  };
}
