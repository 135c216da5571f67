import { ZERO_STAMP } from "@smartlock/domain";
import { chunk, range } from "es-toolkit";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { deletion, grant, HOUR, id, paired, pinOf, stamp, START } from "./bench";

describe("merging", () => {
  test("a receipt states what is held, and leaves out what is empty", () => {
    const bench = paired();
    const frame = grant(1, { slot: 3 });
    expect(bench.receipt(frame)).toEqual({
      ok: true,
      slot: 3,
      grant: id(1),
      rev: expect.any(Number),
      stamps: frame.stamps,
    });
    expect(bench.lock.keypad(pinOf(1))).toBe(true);
  });

  test("a repeat writes nothing", () => {
    const bench = paired();
    const frames = [grant(1), grant(2, { code: pinOf(1) }), deletion(3)];
    const first = bench.send(...frames);
    bench.lock.flashFault = () => true;
    const again = bench.send(...frames);
    expect(again.receipts.map(({ rev }) => rev)).toEqual(first.receipts.map(({ rev }) => rev));
  });

  test("a stale device's date edit does not bring back a replaced PIN", () => {
    const bench = paired();
    bench.send(grant(1), grant(1, { code: "591837", at: { pin: 2 } }));
    const { stamps } = bench.receipt(grant(1, { to: START + HOUR, at: { schedule: 3 } }));
    expect(stamps).toMatchObject({ pin: stamp(2), schedule: stamp(3) });
    expect([bench.lock.keypad(pinOf(1)), bench.lock.keypad("591837")]).toEqual([false, true]);
    bench.clock.tick(HOUR);
    expect(bench.lock.keypad("591837")).toBe(false);
  });

  test("the order of frames never changes what the lock ends up holding", () => {
    const version = fc.integer({ min: 1, max: 3 });
    const ids = fc.subarray([id(71), id(72), id(73)]);
    const frame = fc
      .tuple(version, version, version, ids, ids)
      .map(([pin, schedule, paused, ...sets]) =>
        grant(1, {
          code: pin === 2 ? null : pinOf(pin),
          to: START + schedule * HOUR,
          paused: paused === 2,
          credentials: sets[0],
          dropped: sets[1],
          at: { pin, schedule, paused },
        })
      );
    function held(frames) {
      const bench = paired();
      bench.send(...frames);
      return { ...JSON.parse(bench.flash()[`row/${id(1)}`]), rev: 0 };
    }
    fc.assert(
      fc.property(fc.array(frame, { minLength: 2, maxLength: 5 }), (frames) => {
        expect(held(frames.toReversed())).toEqual(held(frames));
      }),
      { seed: 1, numRuns: 30 }
    );
  });

  test("a delete that overtakes its add still wins", () => {
    const bench = paired();
    bench.send(deletion(1));
    expect(bench.receipt(grant(1, { at: { pin: 9 } }))).toMatchObject({ ok: true, deleted: true });
    expect(bench.lock.keypad(pinOf(1))).toBe(false);
  });

  test("a delete leaves no digits in flash", () => {
    const bench = paired();
    bench.send(grant(1, { code: "59183742" }));
    expect(JSON.stringify(bench.flash())).toContain("59183742");
    bench.send(deletion(1));
    expect(JSON.stringify(bench.flash())).not.toContain("59183742");
  });

  test("a reused slot inherits nothing, and old frames for it change nothing", () => {
    const bench = paired();
    const weekly = [{ day: 1, start: "09:00", end: "12:00" }];
    const [add, remove] = [bench.seal([grant(1, { slot: 3, weekly })]), bench.seal([deletion(1)])];
    bench.sync([add, remove]);
    expect(bench.receipt(grant(2, { slot: 3 })).slot).toBe(3);
    bench.sync([remove, add]);
    bench.lock.set({ clock: "2027-03-02T20:00:00+01:00" });
    expect(bench.lock.keypad(pinOf(2))).toBe(true);
    bench.lock.set({ clock: "2027-03-08T10:00:00+01:00" });
    expect(bench.lock.keypad(pinOf(1))).toBe(false);
  });

  test("a wished slot never overwrites another grant", () => {
    const bench = paired({ capacity: 4 });
    const wishes = [4, 4, 0, 900].map((slot, n) => grant(n, { slot }));
    expect(bench.send(...wishes).receipts.map(({ slot }) => slot)).toEqual([4, 1, 2, 3]);
  });

  test.each([
    ["5 digits", { code: "48291" }],
    ["9 digits", { code: "482915370" }],
    ["hour 24", { weekly: [{ day: 1, start: "09:00", end: "24:00" }] }],
    ["minute 60", { weekly: [{ day: 1, start: "09:60", end: "11:00" }] }],
    ["day 7", { weekly: [{ day: 7, start: "09:00", end: "11:00" }] }],
    ["a week with no days", { weekly: [] }],
  ])("%s is refused, and nothing of its envelope is stored", (_name, fields) => {
    const bench = paired();
    const before = bench.flash();
    expect(bench.send(grant(1), grant(2, fields)).results).toEqual(["unreadable"]);
    expect(bench.flash()).toEqual(before);
  });
});

describe("a PIN that is taken", () => {
  test("leaves the second grant with its other fields and no PIN", () => {
    const bench = paired();
    bench.send(grant(1), grant(2));
    const reply = bench.send(grant(2, { code: pinOf(1), ble: true, at: { pin: 2, ble: 2 } }));
    expect(reply.results).toEqual(["refused"]);
    expect(reply.receipts[0]).toMatchObject({
      ok: false,
      err: "duplicate",
      slot: 2,
      stamps: { pin: stamp(2) },
      tried: reply.contents,
    });
    expect(bench.lock.keypad(pinOf(2))).toBe(false);
    expect(bench.unlock({ user: [2, 2] }).ok).toBe(true);
    bench.lock.keypad(pinOf(1));
    expect(bench.events().at(-1).grant).toBe(id(1));
  });

  test("fits once it is free, and an older PIN does not come back meanwhile", () => {
    const bench = paired();
    const clash = grant(2, { code: pinOf(1), at: { pin: 2 } });
    const { contents } = bench.send(grant(1), grant(2), clash);
    expect(bench.receipt(grant(2)).err).toBe("duplicate");
    expect(bench.lock.keypad(pinOf(2))).toBe(false);
    expect(bench.send(deletion(1)).contents).not.toBe(contents);
    expect(bench.receipt(clash)).toMatchObject({ ok: true, slot: 2 });
    expect(bench.lock.keypad(pinOf(1))).toBe(true);
  });

  test("is given up by an expired grant, but not to another expired one", () => {
    const bench = paired();
    bench.send(grant(1, { to: START + HOUR }));
    bench.clock.tick(HOUR);
    expect(bench.receipt(grant(2, { code: pinOf(1), to: START })).err).toBe("duplicate");
    expect(bench.receipt(grant(3, { code: pinOf(1) })).ok).toBe(true);
    expect(bench.row(1).slot).toBeUndefined();
    expect(bench.lock.keypad(pinOf(1))).toBe(true);
  });
});

describe("a full lock", () => {
  test("says slot_full, and takes the same frame once there is room", () => {
    const bench = paired({ capacity: 1 });
    const reply = bench.send(grant(1), grant(2));
    expect(reply.receipts[1]).toMatchObject({ ok: false, err: "slot_full", tried: reply.contents });
    expect(reply.receipts[1].slot).toBeUndefined();
    expect(JSON.stringify(bench.flash())).not.toContain(pinOf(2));
    expect(bench.send(deletion(1), grant(2)).results).toEqual(["ok"]);
    expect(bench.lock.keypad(pinOf(2))).toBe(true);
  });

  test("an expiry touches no other slot, and changes the contents", () => {
    const bench = paired();
    const stays = [5, 6, 7].map((slot) => grant(slot, { slot, to: START + slot * HOUR }));
    const { contents } = bench.send(...stays);
    const writes = bench.writes();
    bench.clock.tick(5 * HOUR);
    expect([5, 6, 7].map((n) => bench.lock.keypad(pinOf(n)))).toEqual([false, true, true]);
    expect(bench.sync()).toMatchObject({
      slots_used: 2,
      contents: expect.not.stringMatching(contents),
    });
    expect(bench.writes()).toBe(writes);
  });

  test("an expiry is news while a refused grant is waiting for it", () => {
    const bench = paired({ capacity: 1 });
    const heard = [];
    bench.send(grant(1, { to: START + 3 * HOUR }), grant(2));
    bench.simulator.createRadio().scan({ found: ({ news }) => heard.push(news) });
    bench.clock.tick(3 * HOUR - 1);
    expect(heard).toHaveLength(1);
    bench.clock.tick(1);
    expect([new Set(heard).size, bench.clock.pending()]).toEqual([2, 0]);
  });

  test("reclaims only when full, and the grant that ended first", () => {
    const bench = paired({ capacity: 3 });
    bench.send(grant(1, { to: START + 2 * HOUR }), grant(2, { to: START + HOUR }));
    bench.clock.tick(2 * HOUR);
    expect(bench.send(grant(3), grant(4)).receipts.map(({ slot }) => slot)).toEqual([3, 2]);
    expect(bench.row(1).slot).toBe(1);
    expect(bench.row(2)).toMatchObject({ ok: true, stamps: grant(2).stamps });
  });

  test("reclaims nothing for an expired frame, or with its clock lost", () => {
    const bench = paired({ capacity: 1 });
    bench.send(grant(1, { to: START + HOUR }));
    bench.clock.tick(HOUR);
    expect(bench.receipt(grant(2, { to: START })).err).toBe("slot_full");
    bench.lock.batterySwap();
    expect(bench.receipt(grant(3)).err).toBe("slot_full");
    expect(bench.row(1).slot).toBe(1);
  });

  test("the grant that starts last waits for one that starts sooner", () => {
    const bench = paired({ capacity: 2 });
    const startingIn = (n) => grant(n, { from: START + n * HOUR });
    bench.send(startingIn(9), startingIn(5));
    expect(bench.receipt(grant(1, { from: START + 9 * HOUR })).err).toBe("slot_full");
    expect(bench.receipt(grant(2, { paused: true })).err).toBe("slot_full");
    expect(bench.receipt(startingIn(3)).slot).toBe(1);
    expect([bench.row(9).err, bench.row(5).slot]).toEqual(["slot_full", 2]);
    expect(bench.send(deletion(3), startingIn(9)).results).toEqual(["ok"]);
  });

  test("no grant gives way that has begun, or whose finger would be lost", () => {
    const bench = paired({ capacity: 2 });
    bench.enrol(7, "thumb", "fingerprint");
    bench.send(grant(1, { from: START }), grant(2, { from: START + HOUR, credentials: [id(7)] }));
    expect(bench.receipt(grant(3)).err).toBe("slot_full");
  });

  test("a replayed 'always' frame does not reopen a reclaimed grant", () => {
    const bench = paired({ capacity: 1 });
    bench.send(grant(1), grant(1, { to: START + HOUR, at: { schedule: 2 } }));
    bench.clock.tick(HOUR);
    bench.send(grant(2), deletion(2));
    const before = bench.row(1);
    expect(bench.receipt(grant(1, { at: { pin: 5 } }))).toEqual(before);
    expect(bench.lock.keypad(pinOf(1))).toBe(false);
    expect(bench.receipt(grant(1, { to: START + 2 * HOUR, at: { schedule: 3 } })).slot).toBe(1);
    expect(bench.lock.keypad(pinOf(1))).toBe(true);
  });

  test("a full table makes room for a sender who is up to date, and for no recorded frame", () => {
    const bench = paired();
    const recorded = bench.seal([grant(1, { seen_rev: bench.read().cursor.rev })]);
    bench.sync([recorded]);
    const seen_rev = bench.receipt(deletion(1)).rev;
    for (const some of chunk(range(1001, 9000), 128)) bench.send(...some.map(deletion));
    expect(bench.receipt(grant(2)).err).toBe("slot_full");
    expect(bench.receipt(deletion(3)).err).toBe("slot_full");

    expect(bench.receipt(grant(2, { seen_rev })).slot).toBe(1);
    expect(bench.flash()).not.toHaveProperty(`row/${id(1)}`);
    const writes = bench.writes();
    expect(bench.sync([recorded]).results).toEqual(["refused"]);
    expect([bench.lock.keypad(pinOf(1)), bench.writes()]).toEqual([false, writes]);

    bench.changeKey();
    expect(bench.receipt(grant(4)).stamps.pin).not.toBe(ZERO_STAMP);
  });
});
