import { grantKeyOf, sealJson, unlockLabel } from "@smartlock/protocol";
import { expect, test } from "vitest";
import { deletion, grant, HOUR, id, paired, stamp, START } from "./bench";

const TOO_LATE = { ok: false, err: "too_late" };

test("an app user's unlock is logged under their grant, and the owner's under none", () => {
  const bench = paired();
  bench.send(grant(1, { code: null, ble: true }));
  expect(bench.unlock({ user: [1, 1], via: "remote" })).toEqual({ ok: true, open: true });
  bench.unlock();
  const proof = expect.any(String);
  expect(bench.events()).toEqual([
    { seq: 1, at: START, method: "remote", result: "granted", grant: id(1), slot: 1, proof },
    { seq: 2, at: START, method: "ble", result: "granted", proof },
  ]);
});

const user = (fields, ble = 2) => grant(1, { ble: true, at: { ble }, ...fields });

test.each([
  ["the grant was deleted", [user(), deletion(1)], "revoked"],
  ["the grant has not arrived", [grant(2)], "not_synced"],
  ["their key has not arrived", [user({}, 1)], "not_synced"],
  ["their key was replaced", [user({}, 3)], "revoked"],
  ["Bluetooth is off for them", [user({ ble: false })], "revoked"],
  ["the grant found no slot", [grant(2), user()], "not_synced"],
  ["its slot was reclaimed", [user({ to: START }), grant(2)], "expired"],
  ["the grant is paused", [user({ paused: true })], "paused"],
  ["it has not started", [user({ from: START + HOUR })], "not_started"],
])("an app user is told why when %s", (_when, frames, err) => {
  const bench = paired({ capacity: 1 });
  bench.send(...frames);
  expect(bench.unlock({ user: [1, 2] })).toEqual({ ok: false, err });
  expect(bench.lock.snapshot().open).toBe(false);
  expect(bench.events()).toMatchObject([{ result: "denied", grant: id(1), reason: err }]);
});

test.each([
  [3000, 3001],
  [60_000, 15_001],
])("a frame good for %i ms and held up for %i ms opens nothing", (within_ms, delay) => {
  const bench = paired();
  const arrive = bench.prepareUnlock({ within_ms });
  bench.clock.tick(delay);
  bench.lock.set({ clock: START });
  expect(arrive()).toEqual(TOO_LATE);
  expect(bench.lock.snapshot().open).toBe(false);
  expect(bench.events()).toMatchObject([{ reason: "too_late" }]);
});

test("a replay opens nothing and cannot flood the log, even after a restart", () => {
  const bench = paired();
  const arrive = bench.prepareUnlock();
  arrive();
  bench.clock.tick(5000);
  expect([arrive(), arrive()]).toEqual([TOO_LATE, TOO_LATE]);
  bench.lock.restart();
  expect(arrive()).toEqual(TOO_LATE);
  expect([bench.lock.snapshot().open, bench.events().length]).toEqual([false, 1]);
});

test("a challenge outlasts 31 other contacts, and no more", () => {
  const bench = paired();
  const [older, newer] = [bench.prepareUnlock(), bench.prepareUnlock()];
  for (let n = 0; n < 31; n++) bench.sync();
  expect(newer().ok).toBe(true);
  expect(older()).toEqual(TOO_LATE);
});

test("a grant key can unlock its own grant and do nothing else", () => {
  const bench = paired();
  bench.send(grant(1, { ble: true, paused: true }), grant(2, { ble: true }));
  const key = grantKeyOf(bench.key, id(1), stamp(1));
  const own = unlockLabel(id(1), stamp(1));
  const unlock = { op: "unlock", challenge: bench.challenge(), within_ms: 15_000, via: "ble" };
  const seal = (purpose, label, frames) =>
    sealJson({ key, purpose, label, scope: bench.scope }, frames, bench.random);
  const before = bench.flash();
  const { results } = bench.sync([
    seal("unlock", unlockLabel(id(2), stamp(1)), [unlock]),
    seal("unlock", "", [unlock]),
    seal("unlock", own, [deletion(2)]),
    seal("unlock", own, [unlock, deletion(2)]),
    seal("command", own, [deletion(2)]),
    seal("clock", own, [{ op: "set_clock", challenge: unlock.challenge, now: START }]),
    bench.seal([unlock]),
  ]);
  expect(results).toEqual(Array(7).fill("unreadable"));
  expect(bench.flash()).toEqual(before);
});
