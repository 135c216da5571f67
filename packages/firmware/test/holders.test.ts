import { ALWAYS } from "@smartlock/domain";
import { fromBase64, fromUtf8, grantDigest, open, reportKeyOf } from "@smartlock/protocol";
import { expect, test } from "vitest";
import { deletion, grant, HOUR, id, paired, stamp, START } from "./bench";

const [ADA, BEN, PASS, TAG] = [id(91), id(92), id(81), id(71)];
const PIN = "482915";
const WITH_TAG = { credentials: [TAG], tags: [[TAG, "04A2"]] };

function row(n, { stamps, ...fields } = {}) {
  const frame = grant(n, { code: PIN, holder: ADA, pass: PASS, ...fields });
  return { ...frame, stamps: { ...frame.stamps, pass: stamp(1), ...stamps } };
}

test("one holder's stays share a PIN and a tag, which open during either and for nobody else", () => {
  const bench = paired();
  bench.send(
    row(1, { to: START + HOUR, ...WITH_TAG }),
    row(2, { from: START + 2 * HOUR, ...WITH_TAG })
  );
  expect(bench.receipt(row(3, { holder: BEN })).err).toBe("duplicate");
  for (let hour = 0; hour < 3; hour++) {
    expect([bench.lock.keypad(PIN), bench.lock.tag("04A2")]).toEqual([hour !== 1, hour !== 1]);
    bench.clock.tick(HOUR);
  }
  const tries = bench.events().filter(({ method }) => method === "pin");
  expect(tries).toMatchObject([
    { grant: id(1) },
    { grant: id(2), reason: "not_started" },
    { grant: id(2) },
  ]);
  bench.send(deletion(1));
  expect(bench.lock.tag("04A2")).toBe(true);
  bench.send(deletion(2));
  expect(JSON.stringify(bench.flash())).not.toContain("04A2");
});

test.each([
  ["person_paused", "paused", false],
  ["pin_off", "method_off", true],
])("%s shuts whatever is later sent for the other fields", (field, reason, tagOpens) => {
  const bench = paired();
  bench.send(row(1, { ...WITH_TAG, [field]: true, stamps: { [field]: stamp(2) } }));
  bench.send(row(1, { ...WITH_TAG, code: "730261", at: { pin: 3, paused: 3 } }));
  expect([bench.lock.keypad("730261"), bench.lock.tag("04A2")]).toEqual([false, tagOpens]);
  expect(bench.events()[0].reason).toBe(reason);
  bench.send(row(1, { stamps: { [field]: stamp(4) } }));
  expect(bench.lock.keypad("730261")).toBe(true);
});

test("the delete of a revoked pass takes its other rows, and those that come later", () => {
  const bench = paired();
  bench.send(row(1), row(2), row(3, { pass: id(82), code: "730261" }));
  bench.send({ ...deletion(1), pass: PASS });
  bench.lock.restart();
  expect([bench.row(2).deleted, bench.receipt(row(4)).deleted]).toEqual([true, true]);
  expect([bench.lock.keypad(PIN), bench.lock.keypad("730261")]).toEqual([false, true]);
});

test("a tag that another holder still has is refused, and taken once they have lost it", () => {
  const bench = paired();
  const bens = row(2, { holder: BEN, code: null, credentials: [id(72)], tags: [[id(72), "04A2"]] });
  bench.send(row(1, WITH_TAG));
  expect(bench.receipt(bens)).toMatchObject({ err: "tag_refused", missing: [id(72)], slot: 2 });
  bench.send(row(1, { dropped: [TAG] }), row(1, WITH_TAG));
  expect(bench.lock.tag("04A2")).toBe(false);
  expect([bench.receipt(bens).ok, bench.lock.tag("04A2")]).toEqual([true, true]);
  bench.lock.restart();
  const writes = bench.writes();
  bench.send(bens);
  expect(bench.writes()).toBe(writes);
});

test("a finger outlasts its holder's door being given again, but not their revoked pass", () => {
  const bench = paired();
  bench.enrol(71, "thumb", "fingerprint");
  bench.send(row(1, { credentials: [TAG] }), deletion(1));
  expect(bench.lock.finger("thumb")).toBe(false);
  bench.send(row(2, { credentials: [TAG] }));
  expect(bench.lock.finger("thumb")).toBe(true);
  bench.send({ ...deletion(2), pass: PASS });
  expect(JSON.stringify(bench.flash())).not.toContain("thumb");
});

test("a tag's UID is returned under the admin key, which the server lacks", () => {
  const bench = paired();
  const sealed = fromBase64(bench.enrol(71, "04:a2").uid);
  const read = (key) => fromUtf8(open({ key, purpose: "tag", scope: TAG }, sealed));
  expect(read(bench.key)).toBe("04A2");
  expect(() => read(reportKeyOf(bench.key))).toThrow();
});

test.each([
  [{}, undefined],
  [{ holder: BEN }, true],
  [{ pass: id(82) }, true],
  [{ tags: [[TAG, "BEEF"]] }, true],
  [{ stamps: { person_paused: stamp(9) } }, true],
])("a key change's digest covers the newer fields: %j", (altered, suspended) => {
  const bench = paired();
  bench.send(row(1, { ...WITH_TAG, ...altered }));
  bench.changeKey((key) => [
    grantDigest(key, { ...row(1, WITH_TAG), schedule: ALWAYS, paused: false }),
  ]);
  expect(bench.row(1).suspended).toBe(suspended);
});
