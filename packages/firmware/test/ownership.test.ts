import { ZERO_STAMP } from "@smartlock/domain";
import { frameSchedule, grantDigest, keyIdOf, toBase64 } from "@smartlock/protocol";
import { describe, expect, test } from "vitest";
import { Bench, deletion, grant, HOUR, id, paired, pinOf, settings, START } from "./bench";

const NOT_IN_SETUP = { t: "error", err: "not_in_setup" };
const askToPair = (bench) => bench.ask({ t: "pair", ephemeral: bench.random(32) });

describe("pairing", () => {
  test("the commit sets key, clock and settings at once", () => {
    const bench = new Bench();
    bench.lock.set({ clock: 0 });
    expect(bench.pair()).toMatchObject({
      results: ["ok"],
      key_id: keyIdOf(bench.key),
      now: START,
      settings: settings(1).stamps,
    });
    expect([askToPair(bench), bench.ask({ t: "identify" })]).toEqual([NOT_IN_SETUP, NOT_IN_SETUP]);
  });

  test.each([
    ["60 s pass", (bench) => bench.clock.tick(60_000)],
    ["the lock restarts", (bench) => bench.lock.restart()],
    ["another phone begins", askToPair],
  ])("an uncommitted key is dropped when %s, and the lock can still be paired", (_when, happen) => {
    const bench = new Bench();
    bench.exchangeKey();
    happen(bench);
    const reply = bench.sync([bench.commitEnvelope()]);
    expect(reply).toMatchObject({ results: ["unreadable"], key_id: null });
    expect(bench.pair().results).toEqual(["ok"]);
  });

  test("nothing but a commit works under the uncommitted key", () => {
    const bench = new Bench();
    bench.exchangeKey();
    expect(bench.send(grant(1), { op: "commit", now: START }).results).toEqual(["unreadable"]);
    expect(bench.unlock()).toBe("unreadable");
  });

  test("a public key that would fix the result is refused", () => {
    const zero = new Uint8Array(32);
    expect(new Bench().ask({ t: "pair", ephemeral: zero }).err).toBe("malformed");
    const bench = paired();
    const reply = bench.send({ op: "change_key", ephemeral: toBase64(zero), accepted: [] });
    expect(reply).toMatchObject({ results: ["refused"], key_id: keyIdOf(bench.key) });
  });
});

describe("a wipe", () => {
  test("leaves nothing that opens, repeats its receipt, and waits for the inside button", () => {
    const bench = paired();
    bench.send(grant(1));
    const receipt = { key_id: null, pairing: null, body: null };
    expect(bench.send({ op: "wipe" }, grant(2))).toMatchObject(receipt);
    bench.lock.restart();
    expect(bench.sync()).toMatchObject(receipt);
    expect(JSON.stringify(bench.flash())).not.toMatch(/row\/|admin_key/);
    expect(bench.lock.advertFor("phone").setup).toBe(false);
    expect(askToPair(bench)).toEqual(NOT_IN_SETUP);
    bench.lock.pressButton();
    expect(bench.pair().results).toEqual(["ok"]);
  });

  test("cannot be undone by replaying the pairing", () => {
    const bench = paired();
    const recorded = bench.commitEnvelope();
    bench.send({ op: "wipe" });
    bench.lock.pressButton();
    expect(bench.sync([recorded]).results).toEqual(["unreadable"]);
  });

  test("the inside button does nothing to a paired lock", () => {
    const bench = paired();
    bench.lock.pressButton();
    expect(askToPair(bench)).toEqual(NOT_IN_SETUP);
  });

  test("a factory reset keeps the lock's own key, and its counters go on rising", () => {
    const bench = paired();
    const { publicKey } = bench;
    const before = bench.send(grant(1));
    bench.lock.keypad(pinOf(1));
    bench.lock.factoryReset();
    const after = bench.pair();
    bench.lock.keypad(pinOf(1));
    expect(bench.publicKey).toEqual(publicKey);
    expect(after.serial).toBeGreaterThan(before.serial);
    expect(after.pairing).toBeGreaterThan(before.receipts[0].rev);
    expect(bench.read()).toMatchObject({ lost: 0, events: [{ seq: 2, result: "denied" }] });
    expect(bench.receipt(grant(1)).rev).toBeGreaterThan(after.pairing);
  });
});

describe("a key change", () => {
  const accepting =
    (...frames) =>
    (key) =>
      frames.map((frame) =>
        grantDigest(key, {
          code: null,
          paused: false,
          credentials: [],
          ...frame,
          schedule: frameSchedule(frame),
        })
      );

  test("keeps accepted PINs and tags, and ends all that the old key could do", () => {
    const bench = paired();
    const kept = grant(1, { ble: true, credentials: [id(71)], to: START + HOUR });
    bench.enrol(71, "04A2");
    bench.send(kept, deletion(2));
    const adminKey = bench.key;
    const reply = bench.changeKey(accepting(kept), [grant(3)]);
    expect(new Set(Object.values(reply.settings))).toEqual(new Set([ZERO_STAMP]));
    expect([bench.lock.keypad(pinOf(1)), bench.lock.tag("04A2")]).toEqual([true, true]);
    expect(bench.unlock({ adminKey })).toBe("unreadable");
    expect(bench.unlock({ adminKey, user: [1, 1] })).toBe("unreadable");
    expect(bench.sync([bench.seal([deletion(1)], adminKey)]).results).toEqual(["unreadable"]);
    expect([bench.row(2).deleted, bench.row(3)]).toEqual([true, undefined]);

    expect(bench.unlock({ user: [1, 1] }).err).toBe("not_synced");
    bench.send(kept);
    expect(bench.unlock({ user: [1, 1] }).ok).toBe(true);
  });

  test("suspends a grant that was not accepted, or whose value differs under its stamp", () => {
    const bench = paired();
    bench.send(grant(1, { code: "591837" }), grant(2));
    bench.changeKey(accepting(grant(1)));
    expect([bench.lock.keypad("591837"), bench.lock.keypad(pinOf(2))]).toEqual([false, false]);
    expect(bench.events().map(({ reason }) => reason)).toEqual(["suspended", "suspended"]);
    expect(bench.row(2)).toMatchObject({ suspended: true, slot: 2 });
  });

  test("a frame replaces a suspended row, however high its stamps, with only its own tags", () => {
    const bench = paired();
    bench.enrol(71, "04A2");
    bench.enrol(72, "BEEF");
    bench.send(grant(1, { code: "591837", credentials: [id(71), id(72)], at: { pin: 2 ** 39 } }));
    bench.changeKey();
    const wanted = grant(1, { credentials: [id(71)] });
    expect(bench.receipt(wanted)).toMatchObject({ stamps: wanted.stamps, credentials: [id(71)] });
    expect([bench.lock.keypad(pinOf(1)), bench.lock.tag("04A2")]).toEqual([true, true]);
    expect([bench.lock.keypad("591837"), bench.lock.tag("BEEF")]).toEqual([false, false]);
  });

  test("suspends slotless rows, forgets unclaimed tags and challenges, and tells readers", () => {
    const bench = paired({ capacity: 1 });
    bench.enrol(71, "04A2");
    bench.send(grant(1), grant(2, { at: { pin: 2 ** 39 } }), deletion(1));
    const { cursor, challenge } = bench.read();
    bench.changeKey();
    const [slotless] = bench.read(cursor).receipts;
    expect(slotless).toMatchObject({ ok: true, grant: id(2), suspended: true });
    expect(bench.send({ op: "set_clock", challenge, now: 0 }).now).toBe(START);
    const receipt = bench.receipt(grant(2, { credentials: [id(71)] }));
    expect(receipt).toMatchObject({ slot: 1, missing: [id(71)] });
  });
});
