import { decodeMessage, encodeMessage, replySchema, sealJson } from "@smartlock/protocol";
import fc from "fast-check";
import { expect, test } from "vitest";
import { deletion, grant, id, paired, pinOf, settings, START } from "./bench";

const RUNS = { seed: 7, numRuns: 200 };

test("no bytes and no altered request crash the lock or change its memory", () => {
  const bench = paired();
  bench.send(grant(1));
  const before = bench.flash();
  const genuine = encodeMessage({
    t: "sync",
    envelopes: [bench.seal([deletion(1)])],
    cursor: null,
  });
  const altered = fc
    .tuple(fc.nat(genuine.length - 1), fc.integer({ min: 1, max: 255 }))
    .map(([at, mask]) => genuine.with(at, genuine[at] ^ mask));
  const shaped = fc
    .record({
      t: fc.constantFrom("sync", "pair", "wifi", "identify"),
      envelopes: fc.array(fc.uint8Array({ maxLength: 80, size: "max" })),
      ephemeral: fc.uint8Array(),
      cursor: fc.oneof(fc.constant(null), fc.jsonValue()),
    })
    .map(encodeMessage);
  fc.assert(
    fc.property(fc.oneof(fc.uint8Array(), altered, shaped), (message) => {
      const reply = decodeMessage(bench.lock.handle(message), replySchema);
      expect(reply.results ?? []).not.toContain("ok");
      expect(bench.flash()).toEqual(before);
    }),
    RUNS
  );
});

test("odd values under the right key leave a lock that reports and restarts", () => {
  const bench = paired({ capacity: 3 });
  const odd = fc.oneof(fc.jsonValue(), fc.maxSafeInteger(), fc.constantFrom(0, 2 ** 53 - 1, id(9)));
  const frames = [
    grant(1, { slot: 1, from: 0, to: START, weekly: undefined, credentials: [id(7)], dropped: [] }),
    grant(2, { slot: 2, paused: true, ble: true }),
    deletion(3),
    settings(2),
    { op: "cancel_enrol", credential: id(7) },
  ];
  const frame = fc.constantFrom(...frames).chain((base) =>
    fc.tuple(fc.constantFrom(...Object.keys(base)), odd).map(([key, value]) => ({
      ...base,
      [key]: value,
    }))
  );
  fc.assert(
    fc.property(fc.array(frame, { maxLength: 2 }), (sent) => {
      const sealing = { key: bench.key, purpose: "command", scope: bench.scope };
      const { body } = bench.sync([sealJson(sealing, sent, bench.random)], { rev: 0, seq: 0 });
      expect(body.slots_used).toBeLessThanOrEqual(3);
      bench.lock.keypad(pinOf(1));
      bench.lock.restart();
    }),
    RUNS
  );
});

test("whatever comes in whatever order, deleted stays shut and no slot or PIN is shared", () => {
  const small = fc.integer({ min: 1, max: 4 });
  const step = fc.oneof(small.map(deletion), {
    weight: 6,
    arbitrary: fc
      .tuple(small, small, small)
      .map(([n, pin, schedule]) =>
        grant(n, { code: pinOf(pin), to: START + (schedule - 2) * 1000, at: { pin, schedule } })
      ),
  });
  fc.assert(
    fc.property(fc.array(step, { minLength: 1, maxLength: 40, size: "max" }), (frames) => {
      const bench = paired({ capacity: 2 });
      bench.send(...frames);
      const rows = Object.entries(bench.flash())
        .filter(([key]) => key.startsWith("row/"))
        .map(([, text]) => JSON.parse(text));
      for (const field of ["slot", "code"]) {
        const values = rows.map((row) => row[field]).filter((value) => value !== null);
        expect(values).toEqual([...new Set(values)]);
      }
      for (const { grant } of frames.filter(({ op }) => op === "delete_grant")) {
        const row = rows.find((row) => row.grant === grant);
        expect(row).toMatchObject({ deleted: true, slot: null, code: null });
      }
      // Carriers repeat what was refused, so repeats must come to rest.
      for (let round = 0; round < 4; round++) bench.send(...frames);
      const writes = bench.writes();
      bench.send(...frames);
      expect(bench.writes()).toBe(writes);
    }),
    { ...RUNS, numRuns: 60 }
  );
});
