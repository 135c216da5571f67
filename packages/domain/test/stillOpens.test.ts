import fc from "fast-check";
import { expect, it } from "vitest";
import { admitsMore, ALWAYS, checkSchedule, mergeGrants, stillOpens, ZERO_STAMP } from "../src";

const HOUR = 3_600_000;
const stamp = (counter) => `${counter.toString(16).padStart(10, "0")}.00000001`;
const lock = { paired_rev: 1, door_pairing: 1, contents: "5.1", capacity: 3, slots_used: 1 };
const stamps = { pin: stamp(1), schedule: stamp(1), paused: ZERO_STAMP, ble: ZERO_STAMP };
const first = {
  ...ALWAYS,
  ...{ code_enc: "pin 1", paused: false, invite_email: null, credentials: [], revoked: false },
  ...{ stamps: { ...stamps, holder: stamp(1) }, proofs: {}, earlier: [] },
  ...{ shared_at: null, changed_at: 1, created_at: 1 },
  held: { ok: true, slot: 0, rev: 5, stamps },
};
const withPin = (n) => ({
  ...first,
  code_enc: `pin ${n}`,
  stamps: { ...first.stamps, pin: stamp(n) },
});
const oldPins = (grant) => stillOpens(grant, lock, 0)?.withdrawn.map(({ value }) => value);

it("finds every hour of the week that one schedule has and another lacks", () => {
  const time = fc.constantFrom("00:00", "06:00", "12:00", "22:00");
  const window = fc
    .record({
      day: fc.constantFrom(0, 1, 6),
      start: time,
      end: fc.oneof(time, fc.constant("23:59")),
    })
    .filter(({ start, end }) => start !== end);
  const schedule = fc
    .array(window, { maxLength: 5 })
    .map((all) =>
      all.length ? { ...ALWAYS, schedule_type: "weekly", weekly_windows: all } : ALWAYS
    );
  const week = Array.from({ length: 7 * 24 }, (_, hour) => hour * HOUR);
  const opens = (one, at) => checkSchedule(one, at, [[0, 0]]) === null;
  fc.assert(
    fc.property(schedule, schedule, (a, b) => {
      expect(admitsMore(a, b, 0)).toBe(week.some((at) => opens(a, at) && !opens(b, at)));
    }),
    { seed: 1, numRuns: 300 }
  );
});

it("compares dates only from now on", () => {
  const range = (valid_from, valid_to) => ({
    ...ALWAYS,
    schedule_type: "range",
    valid_from,
    valid_to,
  });
  expect(admitsMore(range(1, 9), range(3, 9), 2)).toBe(true);
  expect(admitsMore(range(1, 9), range(3, 9), 3)).toBe(false);
  expect(admitsMore(range(1, 9), range(1, 5), 8)).toBe(true);
  expect(admitsMore(range(1, 9), range(1, 5), 9)).toBe(false);
});

it("remembers each PIN that the lock may hold, in whatever order the copies merge", () => {
  fc.assert(
    fc.property(fc.shuffledSubarray([1, 2, 2, 3, 4], { minLength: 5 }), (order) => {
      expect(oldPins(order.map(withPin).reduce(mergeGrants))).toEqual(["pin 1", "pin 2", "pin 3"]);
    }),
    { seed: 1, numRuns: 30 }
  );
});

it("keeps a bounded list, and takes what it left out for any value", () => {
  const grant = Array.from({ length: 50 }, (_, n) => withPin(n + 1)).reduce(mergeGrants);
  expect(grant.earlier).toHaveLength(8);
  expect(oldPins(grant)).toEqual(expect.arrayContaining(["pin 1", "?"]));
});

it("warns of an edit that was saved without its earlier values", () => {
  const grant = { ...withPin(2), earlier: undefined, changed_at: 2 };
  expect(stillOpens(grant, lock, 0)).toMatchObject({ confirmed: false });
  expect(oldPins({ ...grant, held: null })).toEqual(["?"]);
});

it("counts a share only for the PIN that was shared", () => {
  const shared = { ...first, shared_at: 7 };
  expect(mergeGrants(first, shared).shared_at).toBe(7);
  expect(mergeGrants(shared, withPin(2)).shared_at).toBeNull();
  expect(mergeGrants(withPin(2), shared).shared_at).toBeNull();
});
