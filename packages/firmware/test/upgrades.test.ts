import { fromBase64 } from "@smartlock/protocol";
import { memoryStore } from "@smartlock/simulator/core";
import { expect, test } from "vitest";
import { z } from "zod";
import { Journal } from "../src/flash";
import { LOCK_UPGRADES } from "../src/lock/upgrades";
import { Bench, pinOf } from "./bench";
import SAVED from "./lock-memory-1-busy.json";

test("a lock saved by 0.1.0 while full, held open and locked out carries on as it was", () => {
  const store = memoryStore();
  for (const [area, saved] of Object.entries(SAVED.areas)) store.write(area, Object.entries(saved));
  const bench = new Bench({ store, seed: 2 });
  bench.key = fromBase64(SAVED.admin_key);
  bench.publicKey = fromBase64(SAVED.public_key);
  bench.lock.restart();

  expect(bench.flash().format).toBe(String(LOCK_UPGRADES.length + 1));
  expect(bench.read()).toMatchObject(SAVED.reported);
  expect(bench.lock.snapshot()).toMatchObject({
    open: true,
    toggle_mode: true,
    lockout_ms: 30_000,
  });
  bench.clock.tick(30_000);
  expect([1, 2, 3, 4, 5, 6].filter((n) => bench.lock.keypad(pinOf(n)))).toEqual([1, 4]);
  expect([bench.lock.tag("04A2"), bench.lock.finger("thumb")]).toEqual([true, true]);
  expect(bench.unlock({ user: [1, 1] }).ok).toBe(true);
});

const STEPS = [
  (entries) => {
    for (const key of entries.keys("n/")) entries.write(key, [entries.read(key, z.int())]);
  },
  (entries) => {
    entries.write("name", entries.read("label", z.unknown()));
    entries.write("label", undefined);
  },
];

function start(saved, writes = []) {
  const flash = { read: () => Object.entries(saved), write: (batch) => writes.push(batch) };
  const journal = new Journal(flash, STEPS);
  journal.cell("name", z.string(), () => "");
  journal.table("n/", z.array(z.int()));
  journal.transact(() => {});
  return writes.map(Object.fromEntries);
}

test("the steps after the stored format run in order, and are stored in one write", () => {
  const renamed = { format: "3", label: null, name: '"a"' };
  expect(start({ format: "1", label: '"a"', "n/1": "7" })).toEqual([{ ...renamed, "n/1": "[7]" }]);
  expect(start({ format: "2", label: '"a"', "n/1": "[7]" })).toEqual([renamed]);
  expect(start({ format: "3", name: '"a"', "n/1": "[7]" })).toEqual([]);
});

test.each([
  ["before", { label: '"a"', "n/1": '"seven"' }, /damaged at "n\/1"/],
  ["after", { label: "5", "n/1": "7" }, /damaged at "name"/],
])("an entry that is wrong %s a step stops the upgrade with nothing written", (_, saved, error) => {
  const writes = [];
  expect(() => start({ format: "1", ...saved }, writes)).toThrow(error);
  expect(writes).toEqual([]);
});
