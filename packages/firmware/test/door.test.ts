import { reportKeyOf, sealJson } from "@smartlock/protocol";
import { describe, expect, test } from "vitest";
import { grant, HOUR, id, paired, pinOf, settings, START } from "./bench";

function opensAt(bench, instants, n = 1) {
  return instants.map((clock) => {
    bench.lock.set({ clock });
    return bench.lock.keypad(pinOf(n));
  });
}

function miss(bench, times = 5) {
  for (let n = 0; n < times; n++) bench.lock.keypad("908172");
}

describe("schedules", () => {
  test("daylight saving needs no visit", () => {
    const bench = paired();
    bench.send(grant(1, { weekly: [{ day: 1, start: "09:00", end: "17:00" }] }));
    const times = ["22T07:59", "22T08:00", "29T06:59", "29T07:00", "29T15:00"];
    const instants = times.map((time) => `2027-03-${time}:00Z`);
    expect(opensAt(bench, instants)).toEqual([false, true, false, true, false]);
  });

  test("a night window runs into the next day, and not into its own morning", () => {
    const bench = paired();
    bench.send(grant(1, { weekly: [{ day: 5, start: "22:00", end: "06:00" }] }));
    const times = ["05T23:00", "06T05:59", "05T05:00", "06T06:00"];
    const instants = times.map((time) => `2027-03-${time}:00+01:00`);
    expect(opensAt(bench, instants)).toEqual([true, true, false, false]);
  });

  test.each([
    ["expired", { to: START - 300_000 }],
    ["not_started", { from: START + 1 }],
    ["outside_hours", { weekly: [{ day: 0, start: "00:00", end: "23:59" }] }],
    ["paused", { paused: true }],
  ])("a known PIN that is %s is logged under its holder, and is no wrong try", (reason, fields) => {
    const bench = paired();
    bench.send(grant(1, fields));
    for (let n = 0; n < 6; n++) expect(bench.lock.keypad(pinOf(1))).toBe(false);
    const event = { at: START, method: "pin", result: "denied", grant: id(1), slot: 1, reason };
    expect(bench.events().at(-1)).toEqual({ seq: 6, ...event, proof: expect.any(String) });
  });
});

describe("the keypad", () => {
  test("a wrong PIN leaves the door locked, names nobody and is not stored", () => {
    const bench = paired();
    bench.send(grant(1));
    miss(bench, 1);
    expect(bench.lock.snapshot().open).toBe(false);
    expect(bench.events()).toEqual([
      {
        seq: 1,
        at: START,
        method: "keypad_invalid",
        result: "denied",
        reason: "unknown_credential",
        proof: expect.any(String),
      },
    ]);
    expect(JSON.stringify(bench.flash())).not.toContain("908172");
  });

  test("a leading zero counts, and so does a digit too many", () => {
    const bench = paired();
    bench.send(grant(1, { code: "048291" }));
    const tries = ["48291", "0482910", "048291"].map((code) => bench.lock.keypad(code));
    expect(tries).toEqual([false, false, true]);
  });

  test("the right PIN is refused during a lockout and works after it", () => {
    const bench = paired();
    bench.send(grant(1));
    miss(bench);
    bench.clock.tick(29_999);
    expect(bench.lock.keypad(pinOf(1))).toBe(false);
    expect(bench.events().at(-1)).toMatchObject({ grant: id(1), reason: "locked_out" });
    expect(bench.unlock().ok).toBe(true);
    bench.clock.tick(1);
    expect(bench.lock.keypad(pinOf(1))).toBe(true);
  });

  test("lockouts double up to 15 minutes, and shorten with quiet time alone", () => {
    const bench = paired();
    bench.send(grant(1));
    const seconds = Array.from({ length: 7 }, () => {
      miss(bench, 8);
      const { lockout_ms } = bench.sync();
      bench.clock.tick(lockout_ms);
      return lockout_ms / 1000;
    });
    expect(seconds).toEqual([30, 60, 120, 240, 480, 900, 900]);
    bench.lock.keypad(pinOf(1));
    miss(bench);
    expect(bench.sync().lockout_ms).toBe(900_000);
    bench.clock.tick(3 * HOUR);
    miss(bench);
    expect(bench.sync().lockout_ms).toBe(30_000);
  });

  test.each([
    [4, 1],
    [1, 5],
    [4, 20],
    [9, 15],
    [9, 45],
    [24, 120],
    [1000, 0],
  ])("%i guesses, a valid entry and a pause of %i minutes are no quicker", (guesses, minutes) => {
    const bench = paired();
    bench.send(grant(1));
    let tries = 0;
    while (bench.clock.now() < START + 24 * HOUR) {
      miss(bench, 1);
      bench.clock.tick(bench.lock.snapshot().lockout_ms);
      if (++tries % guesses > 0) continue;
      expect(bench.lock.keypad(pinOf(1))).toBe(true);
      bench.clock.tick(minutes * 60_000);
    }
    expect(tries).toBeLessThanOrEqual(500);
  });

  test("a slip every six minutes all day never shuts the keypad", () => {
    const bench = paired();
    for (let slips = 0; slips < 240; slips++) {
      miss(bench, 1);
      expect(bench.lock.snapshot().lockout_ms).toBe(0);
      bench.clock.tick(6 * 60_000);
    }
  });

  test("a battery swap forgets neither tries nor a lockout, and brings back no old one", () => {
    const bench = paired();
    miss(bench, 4);
    bench.lock.batterySwap();
    miss(bench, 1);
    bench.lock.batterySwap();
    expect(bench.sync().lockout_ms).toBe(30_000);
    bench.clock.tick(30_000);
    bench.lock.batterySwap();
    expect(bench.sync().lockout_ms).toBe(0);
    miss(bench);
    expect(bench.sync().lockout_ms).toBe(60_000);
  });

  test("setting the clock back does not stretch a lockout", () => {
    const bench = paired();
    miss(bench);
    bench.lock.set({ clock: START - HOUR });
    expect(bench.sync().lockout_ms).toBe(30_000);
  });
});

describe("the bolt", () => {
  const ways = {
    pin: (bench) => bench.lock.keypad(pinOf(1)),
    nfc: (bench) => bench.lock.tag("04A2"),
    fingerprint: (bench) => bench.lock.finger("thumb"),
    ble: (bench) => bench.unlock({ user: [1, 1] }),
    remote: (bench) => bench.unlock({ via: "remote" }),
  };

  test.each(Object.keys(ways))("%s relocks after 5 s, or toggles", (method) => {
    const bench = paired();
    bench.enrol(71, "04A2");
    bench.enrol(72, "thumb", "fingerprint");
    bench.send(grant(1, { ble: true, credentials: [id(71), id(72)] }));
    function openAfter(ms) {
      bench.clock.tick(ms);
      return bench.lock.snapshot().open;
    }
    ways[method](bench);
    expect([openAfter(4999), openAfter(1)]).toEqual([true, false]);
    expect(bench.events()).toMatchObject([{ method, result: "granted" }]);
    bench.send(settings(2, true));
    ways[method](bench);
    expect(openAfter(HOUR)).toBe(true);
    ways[method](bench);
    expect(openAfter(0)).toBe(false);
  });

  test("a door held open stays so through a swap, and relocks when toggle mode ends", () => {
    const bench = paired();
    bench.send(settings(2, true));
    expect([1, 2, 3].map(() => bench.unlock().open)).toEqual([true, false, true]);
    bench.lock.batterySwap();
    expect(bench.lock.snapshot().open).toBe(true);
    bench.send(settings(3, false), settings(2, true));
    bench.clock.tick(5000);
    expect(bench.lock.snapshot()).toMatchObject({ open: false, toggle_mode: false });
  });

  test("lock never opens, keep_open never locks, and the log says which way each went", () => {
    const bench = paired();
    expect(bench.unlock({ op: "lock" })).toEqual({ ok: true, open: false });
    bench.unlock();
    bench.send(settings(2, true));
    const frames = [{ keep_open: true }, { keep_open: true }, { op: "lock" }, { op: "lock" }];
    expect(frames.map((frame) => bench.unlock(frame).open)).toEqual([true, true, false, false]);
    const logged = bench.events().map(({ open }) => open);
    expect(logged).toEqual([false, undefined, true, true, false, false]);
  });

  test("someone who may not unlock may not lock", () => {
    const bench = paired();
    bench.send(settings(2, true), grant(1, { ble: true, paused: true }));
    bench.unlock();
    expect(bench.unlock({ op: "lock", user: [1, 1] })).toEqual({ ok: false, err: "paused" });
    expect(bench.sync().open).toBe(true);
  });

  test("reports say since when it is held open, unless the clock was lost then", () => {
    const bench = paired();
    bench.send(settings(2, true), grant(1));
    bench.lock.keypad(pinOf(1));
    bench.clock.tick(HOUR);
    miss(bench, 1);
    bench.unlock({ keep_open: true });
    expect(bench.sync()).toMatchObject({ open: true, open_since: START });
    bench.lock.batterySwap();
    bench.lock.keypad(pinOf(1));
    expect(bench.sync().open).toBe(false);
    bench.lock.keypad(pinOf(1));
    expect(bench.sync()).not.toHaveProperty("open_since");
  });

  test("a flat battery answers nothing and opens nothing", () => {
    const bench = paired();
    bench.send(grant(1));
    bench.lock.set({ battery_pct: 0 });
    expect([bench.lock.keypad(pinOf(1)), bench.lock.handle(Uint8Array.of(0))]).toEqual([
      false,
      null,
    ]);
  });
});

describe("the clock", () => {
  function fromServer(bench, frame) {
    const sealing = { key: reportKeyOf(bench.key), purpose: "clock", scope: bench.scope };
    return bench.sync([sealJson(sealing, [frame], bench.random)]);
  }
  const setClock = (bench, now) => ({ op: "set_clock", challenge: bench.challenge(), now });

  test("once lost, only 'always' opens, until it is set again", () => {
    const bench = paired();
    bench.send(grant(1, { to: START + HOUR }), grant(2, { to: START + 9 * HOUR }), grant(3));
    bench.clock.tick(2 * HOUR);
    bench.lock.batterySwap();
    const opens = () => [1, 2, 3].map((n) => bench.lock.keypad(pinOf(n)));
    expect(opens()).toEqual([false, false, true]);
    expect(bench.events()[1]).toMatchObject({ reason: "clock_lost", unsure: true });
    expect(bench.sync().clock_lost).toBe(true);
    expect(bench.send(setClock(bench, bench.clock.now())).clock_lost).toBe(false);
    expect(opens()).toEqual([false, true, true]);
  });

  test("the report key moves a running clock by two hours in all, and then a minute a day", () => {
    const bench = paired();
    const move = (ms) => fromServer(bench, setClock(bench, bench.sync().now + ms)).results[0];
    expect([-3 * HOUR, -HOUR, HOUR, -1000].map(move)).toEqual(["refused", "ok", "ok", "refused"]);
    bench.lock.batterySwap();
    expect([-1000, 0].map(move)).toEqual(["refused", "ok"]);
    bench.clock.tick(24 * HOUR);
    expect([-61_000, -59_000].map(move)).toEqual(["refused", "ok"]);
  });

  test("the report key sets a lost clock, but never to long before the last contact", () => {
    const bench = paired();
    bench.clock.tick(2 * HOUR);
    expect(fromServer(bench, setClock(bench, START + 5 * HOUR)).now).toBe(START + 2 * HOUR);
    bench.lock.batterySwap();
    expect(fromServer(bench, setClock(bench, START - HOUR)).clock_lost).toBe(true);
    expect(fromServer(bench, grant(1)).results).toEqual(["unreadable"]);
    expect(fromServer(bench, setClock(bench, START + 3 * HOUR)).now).toBe(START + 3 * HOUR);
  });

  test("neither a replayed set_clock nor a replayed commit turns it back", () => {
    const bench = paired();
    const recorded = [bench.commitEnvelope(), bench.seal([setClock(bench, START)])];
    const heldUp = bench.seal([setClock(bench, START)]);
    bench.sync(recorded);
    bench.clock.tick(HOUR);
    expect(bench.sync([...recorded, heldUp])).toMatchObject({
      now: START + HOUR,
      results: ["ok", "refused", "refused"],
    });
  });
});
