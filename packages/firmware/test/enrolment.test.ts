import { expect, test } from "vitest";
import { deletion, grant, HOUR, id, paired, START } from "./bench";

const [TAG, OTHER] = [id(71), id(72)];

function withTag(fields) {
  const bench = paired({ capacity: 2 });
  bench.enrol(71, "04:a2");
  bench.send(grant(1, { credentials: [TAG], ...fields }));
  return bench;
}

test("a captured tag opens nothing until a grant names it, even after a restart", () => {
  const bench = paired();
  expect(bench.enrol(71, "04A2")).toMatchObject({ credential: TAG, state: "captured", slot: 1 });
  bench.lock.restart();
  expect(bench.lock.tag("04A2")).toBe(false);
  expect(bench.receipt(grant(1, { credentials: [TAG] })).missing).toBeUndefined();
  expect([bench.lock.tag("04A2"), bench.lock.finger("04A2")]).toEqual([true, false]);
});

test("the wait ends after 60 s, and a finger does not end a wait for a tag", () => {
  const bench = paired();
  bench.beginEnrol(71);
  bench.lock.finger("thumb");
  bench.clock.tick(59_999);
  expect(bench.sync().enrolment.state).toBe("waiting");
  bench.clock.tick(1);
  bench.lock.tag("04A2");
  expect(bench.sync().enrolment.state).toBe("timeout");
  expect(bench.receipt(grant(1, { credentials: [TAG] })).missing).toEqual([TAG]);
});

test("cancelling drops what was captured, and leaves alone what a grant has", () => {
  const bench = withTag();
  bench.enrol(72, "BEEF");
  const cancels = [TAG, OTHER].map((credential) => ({ op: "cancel_enrol", credential }));
  expect(bench.send(...cancels).enrolment).toEqual({ credential: OTHER, state: "cancelled" });
  expect(bench.receipt(grant(2, { credentials: [OTHER] })).missing).toEqual([OTHER]);
  expect([bench.lock.tag("04A2"), bench.lock.tag("BEEF")]).toEqual([true, false]);
});

test("a second grant gets the same tag neither by enrolling it nor by naming it", () => {
  const bench = withTag();
  expect(bench.enrol(72, "04A2")).toMatchObject({
    credential: OTHER,
    state: "in_use",
    grant: id(1),
  });
  expect(bench.lock.snapshot().open).toBe(false);
  expect(bench.receipt(grant(2, { credentials: [TAG] })).missing).toEqual([TAG]);
  bench.send(deletion(2));
  expect(bench.lock.tag("04A2")).toBe(true);
});

test("an expired grant gives up its tag only once another names it, and its receipt says so", () => {
  const bench = withTag({ to: START + HOUR });
  bench.clock.tick(HOUR);
  expect(bench.enrol(72, "04A2").state).toBe("captured");
  expect(bench.row(1).missing).toBeUndefined();
  bench.send(grant(2, { credentials: [OTHER] }));
  expect(bench.row(1).missing).toEqual([TAG]);
});

test("a dropped tag stays dropped, and a deleted grant's tags are erased", () => {
  const bench = withTag();
  bench.enrol(72, "BEEF");
  bench.send(grant(1, { credentials: [OTHER], dropped: [TAG] }));
  const replayed = bench.receipt(grant(1, { credentials: [TAG] }));
  expect(replayed).toMatchObject({ credentials: [OTHER], dropped: [TAG] });
  expect([bench.lock.tag("04A2"), bench.lock.tag("BEEF")]).toEqual([false, true]);
  bench.send(deletion(1));
  expect(JSON.stringify(bench.flash())).not.toMatch(/04A2|BEEF/);
});

test("a tag waits with a grant that found no slot, and is erased when a slot is reclaimed", () => {
  const bench = paired({ capacity: 1 });
  const stay = grant(1, { credentials: [TAG], to: START + HOUR });
  bench.enrol(71, "04A2");
  bench.send(grant(2), stay);
  expect(bench.lock.tag("04A2")).toBe(false);
  bench.send(deletion(2), stay);
  expect(bench.lock.tag("04A2")).toBe(true);
  bench.clock.tick(HOUR);
  bench.send(grant(3));
  expect(bench.row(1)).toMatchObject({ credentials: [TAG], missing: [TAG] });
});

test("neither a replayed frame nor an id that a grant names starts a wait", () => {
  const bench = paired();
  const frame = { op: "enrol", challenge: bench.challenge(), credential: TAG, kind: "nfc" };
  bench.send(frame, grant(1, { credentials: [OTHER] }));
  bench.lock.restart();
  expect(bench.send(frame).results).toEqual(["refused"]);
  expect(bench.beginEnrol(72).results).toEqual(["refused"]);
  expect(bench.lock.snapshot().enrolling).toBeNull();
});

test("unclaimed tags are bounded, and a tag enrolled again says so", () => {
  const bench = paired();
  for (let n = 100; n <= 150; n++) bench.enrol(n, `A${n}`);
  expect(bench.enrol(151, "A150").known_as).toEqual([id(150)]);
  const credentials = [100, 101, 150, 151].map(id);
  expect(bench.receipt(grant(1, { credentials })).missing).toEqual([id(100), id(101)]);
});

test("a wait that nobody asks after ends, and the next tag opens the door as usual", () => {
  const bench = withTag();
  const frame = { op: "enrol", credential: OTHER, kind: "nfc", idle_ms: 3000 };
  bench.send({ ...frame, challenge: bench.challenge() });
  for (let poll = 0; poll < 3; poll++) {
    bench.clock.tick(2999);
    expect(bench.sync().enrolment.state).toBe("waiting");
  }
  bench.clock.tick(3000);
  expect([bench.sync().enrolment.state, bench.lock.tag("04A2")]).toEqual(["timeout", true]);
});
