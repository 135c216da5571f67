import assert from "node:assert/strict";
import { DAY, grantsOn, onPhone } from "../actors";

const MINUTE = 60_000;
const PHONE_SKEWS = [-30 * DAY, -2 * DAY, 0, 60 * MINUTE, 2 * DAY, 365 * DAY];
const LOCK_JUMPS = [-5 * DAY, -72 * MINUTE, 10 * MINUTE, 72 * MINUTE, 5 * DAY];
/** A history lasts minutes, so its clocks gain or lose a second in ten. */
const DRIFT_PPM = 100_000;
/** What one step can add by drift, or by a correction that arrives late. */
const SLACK_MS = MINUTE;

/** Phones and locks with the wrong time. */
export function clocks({ world, locks, phones }) {
  /** By lock, how far out its clock was at the last look, and in which pairing. */
  const lastSeen = new Map();

  function look(lock) {
    const { now, clock_lost } = lock.door.snapshot();
    const errorMs = clock_lost ? Infinity : Math.abs(now - world.clock.now());
    lastSeen.set(lock, { errorMs, pairing: lock.flash.entries.get("mode").rev });
    return lastSeen.get(lock);
  }

  const onLock =
    (act) =>
    ({ dice }, lock) => {
      act(dice, lock.door);
      look(lock);
    };

  return {
    begin: () => locks.forEach(look),

    steps: {
      phoneClock: [
        2,
        onPhone(({ dice }, _, phone) => (phone.clockSkewMs = dice.pick(PHONE_SKEWS))),
      ],
      lockClock: [
        2,
        onLock((dice, door) => door.set({ clock: world.clock.now() + dice.pick(LOCK_JUMPS) })),
      ],
      lockDrift: [
        1,
        onLock((dice, door) => door.set({ drift_ppm: dice.pick([-1, 1]) * DRIFT_PPM })),
      ],
      batterySwap: [1, onLock((_, door) => door.batterySwap())],
    },

    check(lock) {
      const [before, after] = [lastSeen.get(lock), look(lock)];
      // Pairing takes the time of the phone that does it, and a dead battery loses it.
      if (before.pairing === after.pairing && after.errorMs < Infinity)
        assert.ok(after.errorMs <= before.errorMs + SLACK_MS, "A running clock was made worse");
      for (const phone of phones) {
        const timed = grantsOn(phone, lock).filter(
          ({ schedule_type }) => schedule_type !== "always"
        );
        if (timed.length === 0 || Math.abs(phone.lock(lock).clock_error_minutes) < 2) continue;
        assert.ok(
          !timed.some(({ status }) => ["active", "upcoming"].includes(status.kind)),
          "A card hides a wrong clock"
        );
      }
    },

    calm() {
      for (const { door } of locks) door.set({ drift_ppm: 0 });
      // As the app asks: while it and the server are over two hours apart, it sets no lock's clock.
      for (const phone of phones)
        if (Math.abs(phone.clockSkewMs) > 120 * MINUTE) phone.clockSkewMs = 0;
    },

    checkEnd(lock, owners) {
      assert.ok(look(lock).errorMs < 2 * MINUTE, "The clock was left wrong");
      for (const phone of owners)
        assert.ok(
          !phone.lock(lock).problems.some(({ kind }) => kind === "clock_wrong"),
          "A right clock is flagged"
        );
    },
  };
}
