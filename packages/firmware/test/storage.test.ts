import { readFileSync } from "node:fs";
import { fromBase64 } from "@smartlock/protocol";
import { memoryStore } from "@smartlock/simulator/core";
import { expect, test } from "vitest";
import { Bench, deletion, grant, HOUR, id, paired, pinOf, settings, START } from "./bench";

const SAMPLE = JSON.parse(readFileSync(new URL("lock-memory-1.json", import.meta.url), "utf8"));

/** Every kind of write that a lock makes. Each step may be run again after it fails. */
const LIFE = [
  (bench) => bench.pair(),
  (bench) => bench.send(grant(1, { to: START + HOUR }), grant(2), grant(3), settings(2, true)),
  (bench) => bench.lock.keypad(pinOf(2)),
  (bench) => bench.lock.keypad("908172"),
  (bench) => bench.enrol(bench.attempts + 100, "04A2"),
  (bench) => bench.send(grant(2, { credentials: [100, 101].map(id), at: { pin: 2 } })),
  (bench) => bench.lock.set({ clock: START + HOUR }) ?? bench.send(grant(3), deletion(4)),
  (bench) => bench.unlock(),
  (bench) => {
    const { key } = bench;
    if (bench.changeKey().err) bench.key = key;
  },
  (bench) => bench.send(grant(3)),
  (bench) => bench.send({ op: "wipe" }),
];

/** What the lock says and does, less what a restart or the clock changes anyway. */
function observe(bench) {
  const { paired, setup, open, toggle_mode, slots_used } = bench.lock.snapshot();
  bench.lock.flashFault = null;
  const { receipts, events, cursor, key_id, settings } = bench.key ? bench.read() : {};
  return {
    paired,
    setup,
    open,
    toggle_mode,
    slots_used,
    receipts,
    events,
    cursor,
    key_id,
    settings,
  };
}

function live(cutAt) {
  const bench = new Bench({ capacity: 2 });
  let writes = 0;
  for (const step of LIFE) {
    let flashAtCut = null;
    bench.attempts = 0;
    bench.lock.flashFault = () => {
      if (++writes === cutAt) flashAtCut = bench.flash();
      return flashAtCut !== null;
    };
    step(bench);
    if (!flashAtCut) continue;
    expect(bench.flash()).toEqual(flashAtCut);
    const inRam = observe(bench);
    bench.lock.restart();
    expect(observe(bench)).toEqual(inRam);
    bench.attempts++;
    step(bench);
  }
  return { writes, end: observe(bench), counters: JSON.parse(bench.flash().counters) };
}

test("a power cut at any write loses that change only, and trying again completes it", () => {
  const whole = live(Infinity);
  expect(whole.writes).toBeGreaterThanOrEqual(LIFE.length);
  for (let cutAt = 1; cutAt <= whole.writes; cutAt++) {
    const { end, counters } = live(cutAt);
    expect(end).toEqual(whole.end);
    expect(counters).toEqual({ ...whole.counters, boots: 2 });
  }
});

test("with failing flash the lock says so, confirms nothing and opens nothing unlogged", () => {
  const bench = paired();
  bench.send(grant(1));
  bench.lock.flashFault = () => true;
  expect(bench.send(deletion(1), grant(2))).toEqual({ t: "error", err: "storage" });
  expect([bench.lock.keypad(pinOf(1)), bench.unlock()]).toEqual([false, "storage"]);
  expect(bench.lock.snapshot().open).toBe(false);
  bench.lock.flashFault = null;
  expect([bench.lock.keypad(pinOf(1)), bench.lock.keypad(pinOf(2))]).toEqual([true, false]);
});

test("a request is one write, whose size does not grow with the table", () => {
  const bench = paired();
  for (const from of [0, 120])
    bench.send(...Array.from({ length: 120 }, (_, n) => grant(from + n)));
  const batches = [];
  bench.lock.flashFault = (batch) => void batches.push(batch.map(([key]) => key).sort());
  bench.sync([bench.seal([grant(500)]), bench.seal([deletion(1)])]);
  expect(batches).toEqual([["counters", `row/${id(1)}`, `row/${id(500)}`]]);
});

function storeWith(changes = {}) {
  const store = memoryStore();
  store.write("locks", [["SL-TEST", JSON.stringify(SAMPLE.lock)]]);
  const flash = Object.entries(SAMPLE.flash).map(([key, value]) => [key, JSON.stringify(value)]);
  store.write("flash/SL-TEST", [...flash, ...Object.entries(changes)]);
  return store;
}

test("a saved sample of format 1 opens, with its key, grants, tag and log", () => {
  const bench = new Bench({ store: storeWith(), seed: 2 });
  bench.key = fromBase64(SAMPLE.flash.mode.admin_key);
  bench.publicKey = fromBase64(SAMPLE.public_key);
  expect(bench.read()).toMatchObject({
    receipts: [{ slot: 1 }, { slot: 2, err: "duplicate" }, { deleted: true }],
    events: [{ method: "pin" }, { method: "keypad_invalid" }],
  });
  expect([bench.lock.keypad(pinOf(1)), bench.lock.tag("04A2")]).toEqual([true, true]);
});

test.each([
  ["newer", { format: "99" }, /has format 99/],
  ["without a format", { format: null }, /damaged at "format"/],
  ["without its counters", { counters: null }, /damaged at "counters"/],
  ["cut short in a row", { [`row/${id(3)}`]: '{"grant":' }, /damaged at "row\//],
])("memory that is %s is an error, and is left as it is", (_kind, changes, message) => {
  const store = storeWith(changes);
  const before = store.read("flash/SL-TEST");
  expect(() => new Bench({ store })).toThrow(message);
  expect(store.read("flash/SL-TEST")).toEqual(before);
});
