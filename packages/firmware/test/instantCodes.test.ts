import {
  DAY_MS,
  doorDay,
  firstUseDeadline,
  instantSchedule,
  parseDoorTime,
  termsOpenOn,
  variantsOf,
  zoneTable,
} from "@smartlock/domain";
import { deriveInstantCode } from "@smartlock/protocol";
import { sumBy } from "es-toolkit";
import { describe, expect, onTestFinished, test } from "vitest";
import { LOCK_LIMITS } from "../src/lock/ports";
import { deletion, grant, HOUR, id, paired, pinOf, settings, stamp, START } from "./bench";

/** The bench starts on this day, at 13:00 in Berlin. */
const TODAY = Math.floor(START / DAY_MS);
const codeOf = (bench, kind, { day = TODAY, nights = 0, variant = 0 } = {}) =>
  deriveInstantCode(bench.key, { kind, day, nights }, variant);
const lastEvent = (bench) => bench.events().at(-1);
const goTo = (bench, instant) => bench.clock.tick(Date.parse(instant) - bench.clock.now());

describe("an instant code", () => {
  test.each([
    ["in winter", "2027-03-01", "2027-03-01T14:00Z", "2027-03-04T10:00Z"],
    ["as the clocks go forward", "2027-03-25", "2027-03-25T14:00Z", "2027-03-28T09:00Z"],
    ["as the clocks go back", "2027-10-28", "2027-10-28T13:00Z", "2027-10-31T10:00Z"],
  ])("opens from check-in to check-out %s", (_, date, from, to) => {
    const bench = paired();
    const { code, grant } = codeOf(bench, "stay", { day: Date.parse(date) / DAY_MS, nights: 3 });
    for (const instant of [from, to]) {
      bench.clock.tick(Date.parse(instant) - 1 - bench.clock.now());
      bench.lock.keypad(code);
      bench.clock.tick(1);
      bench.lock.keypad(code);
    }
    expect(bench.events().map((event) => [event.grant, event.reason ?? event.result])).toEqual(
      ["not_started", "granted", "granted", "expired"].map((outcome) => [grant, outcome])
    );
  });

  test.each([
    ["stay", 5, "2027-03-02T23:00Z"],
    ["once", 0, "2027-03-02T23:00Z"],
    ["open", 0, "2027-03-07T23:00Z"],
  ])("of kind %s must be first used in time", (kind, nights, deadline) => {
    const bench = paired();
    bench.clock.tick(Date.parse(deadline) - 1 - START);
    expect(bench.lock.keypad(codeOf(bench, kind, { nights }).code)).toBe(true);
    goTo(bench, deadline);
    expect(bench.lock.keypad(codeOf(bench, kind, { nights, variant: 1 }).code)).toBe(false);
    expect(lastEvent(bench).method).toBe("keypad_invalid");
  });

  test.each([
    ["replaced", (id, code) => ({ ...grant(1, { code: code.slice(2) }), grant: id })],
    ["taken away", (id) => ({ ...grant(1, { code: null }), grant: id })],
    ["revoked", (id) => ({ op: "delete_grant", grant: id })],
  ])("stays shut once it is %s, used or not", (_, frameFor) => {
    const bench = paired();
    const [used, unused] = [0, 1].map((variant) => codeOf(bench, "open", { variant }));
    expect(bench.lock.keypad(used.code)).toBe(true);
    for (const { grant, code } of [used, unused]) {
      bench.send(frameFor(grant, code));
      expect(bench.lock.keypad(code)).toBe(false);
      expect(lastEvent(bench)).toMatchObject({ grant, reason: "revoked" });
    }
  });

  test("stays revoked when a full table forgets its deletion", () => {
    const { rows } = LOCK_LIMITS;
    LOCK_LIMITS.rows = 2;
    onTestFinished(() => void (LOCK_LIMITS.rows = rows));
    const bench = paired();
    const { grant: revoked, code } = codeOf(bench, "open");
    expect(bench.send(grant(1)).spare_rows).toBe(1);
    expect(bench.send(deletion(2)).spare_rows).toBe(0);
    expect(bench.receipt({ op: "delete_grant", grant: revoked }).err).toBe("slot_full");
    expect(bench.lock.keypad(code)).toBe(false);
    bench.send({ op: "delete_grant", grant: revoked, seen_rev: 99 });
    bench.send({ ...deletion(3), seen_rev: 99 });
    expect(bench.flash()).not.toHaveProperty(`row/${revoked}`);
    expect(bench.lock.keypad(code)).toBe(false);
  });

  test("opens only once its row and slot are stored", () => {
    const bench = paired({ capacity: 1 });
    const { code } = codeOf(bench, "open");
    bench.send(grant(1, { to: START + HOUR }));
    expect(bench.lock.keypad(code)).toBe(false);
    bench.clock.tick(HOUR);
    bench.lock.flashFault = () => true;
    expect([bench.lock.keypad(code), bench.lock.snapshot().open]).toEqual([false, false]);
    bench.lock.flashFault = null;
    expect(bench.lock.keypad(code)).toBe(true);
  });

  test.each([
    ["the clock is lost", (bench) => bench.lock.batterySwap()],
    ["the key has changed", (bench) => bench.changeKey()],
    [
      "they are switched off",
      (bench) =>
        bench.send({ ...settings(1), instant_codes: false, stamps: { instant_codes: stamp(2) } }),
    ],
  ])("is unknown when %s", (_, change) => {
    const bench = paired();
    const { code } = codeOf(bench, "open");
    change(bench);
    expect(bench.lock.keypad(code)).toBe(false);
    expect(lastEvent(bench).reason).toBe("unknown_credential");
  });
});

describe("guessing", () => {
  // Lord Howe moves by half an hour, and Santiago at midnight.
  test.each(["Europe/Berlin", "Australia/Lord_Howe", "America/Santiago"])(
    "202 codes are live at every hour of a year in %s, each until the deadline that the app gives",
    (name) => {
      const zone = zoneTable(name, START);
      const counts = new Set();
      for (let now = START; now < START + 366 * DAY_MS; now += HOUR) {
        const today = doorDay(zone, now);
        const live = termsOpenOn(today);
        const promised = termsOpenOn(today - 1).filter((one) => now < firstUseDeadline(one, zone));
        counts.add(sumBy(live, (terms) => variantsOf(terms).length));
        if (promised.length !== live.filter(({ day }) => day < today).length) expect.fail(`${now}`);
      }
      expect([...counts]).toEqual([202]);

      // Times inside the hours that these zones skip or repeat.
      const door = { zone, check_in: "02:15", check_out: "00:30" };
      const at = (day, time, edge) =>
        parseDoorTime(`${new Date(day * DAY_MS).toISOString().slice(0, 11)}${time}`, name, edge);
      for (let day = TODAY; day < TODAY + 366; day++) {
        expect(instantSchedule({ kind: "stay", day, nights: 2 }, door)).toMatchObject({
          valid_from: at(day, door.check_in, "start"),
          valid_to: at(day + 2, door.check_out, "end"),
        });
      }
    }
  );

  test("ten digits at a time get the same 500 tries a day as any other guess", () => {
    const bench = paired();
    let tries = 0;
    for (; bench.clock.now() < START + DAY_MS; tries++) {
      bench.lock.keypad(String(5_000_000_000 + tries));
      bench.clock.tick(bench.lock.snapshot().lockout_ms);
    }
    expect(tries).toBe(500);
  });
});

describe("a one-time PIN", () => {
  test("opens once, and again for two minutes, and no frame brings it back", () => {
    const bench = paired();
    bench.send(grant(1, { once: true }));
    expect(bench.lock.keypad(pinOf(1))).toBe(true);
    bench.clock.tick(119_999);
    expect(bench.lock.keypad(pinOf(1))).toBe(true);
    expect(lastEvent(bench).grant).toBe(id(1));
    bench.clock.tick(1);
    const writes = bench.writes();
    bench.send(grant(1, { at: { schedule: 9 } }));
    expect(bench.lock.keypad(pinOf(1))).toBe(false);
    expect(bench.receipt(deletion(1))).toMatchObject({ deleted: true, used: true, used_at: START });
    expect(bench.writes()).toBe(writes);
  });

  test.each([
    ["a restart", (bench) => bench.lock.restart()],
    ["its revocation", (bench) => bench.send(deletion(1))],
    ["its pause", (bench) => bench.send(grant(1, { paused: true, at: { paused: 2 } }))],
    ["a key change", (bench) => bench.changeKey()],
  ])("loses those minutes at %s", (_, end) => {
    const bench = paired();
    bench.send(grant(1, { once: true }));
    bench.lock.keypad(pinOf(1));
    end(bench);
    expect(bench.lock.keypad(pinOf(1))).toBe(false);
  });

  test("is not spent by a refusal, and never leaves the door held open", () => {
    const bench = paired();
    bench.send(settings(2, true), grant(1, { once: true, from: START + HOUR }));
    expect(bench.lock.keypad(pinOf(1))).toBe(false);
    bench.clock.tick(HOUR);
    expect(bench.lock.keypad(pinOf(1))).toBe(true);
    bench.clock.tick(5000);
    expect(bench.lock.snapshot().open).toBe(false);
  });

  test("as an instant code is logged as used when it is tried again", () => {
    const bench = paired();
    const { code, grant } = codeOf(bench, "once");
    expect(bench.lock.keypad(code)).toBe(true);
    bench.lock.restart();
    expect(bench.lock.keypad(code)).toBe(false);
    expect(lastEvent(bench)).toMatchObject({ grant, reason: "used" });
  });
});
