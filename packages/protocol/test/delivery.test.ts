import { expect, test } from "vitest";
import { deletion, FROM_START, grant, paired, pinOf } from "../../firmware/test/bench";
import { LockVisit, keyIdOf, openLink } from "../src";

/** A carrier with no key, who drops a parcel once the lock has read it. */
function carrier(bench, frames, radio = bench.simulator.createRadio({ packetBytes: 20 })) {
  const waiting = new Set(
    frames.map((frame, n) => ({
      id: String(n),
      kind: frame.op === "delete_grant" ? "delete" : "grant",
      own: frame.ble === true,
      tried: null,
      envelope: bench.seal([frame]),
    }))
  );
  const courier = {
    keyId: keyIdOf(bench.key),
    cursor: FROM_START,
    parcels: () => [...waiting],
    pack: (batch) => batch.map(({ envelope }) => envelope),
    async receive(reply, batch) {
      courier.cursor = reply.cursor ?? courier.cursor;
      batch.forEach((parcel, at) => {
        if (reply.results[at] === "ok") waiting.delete(parcel);
        if (reply.results[at] === "refused") parcel.tried = reply.contents;
      });
    },
  };
  let link;
  async function visit() {
    link?.close();
    link = await openLink(radio, bench.scope, bench.clock);
    return new LockVisit(link, courier);
  }
  return { waiting, visit };
}

const grants = (length) => Array.from({ length }, (_, n) => grant(n));

async function roundTrips(bench, work) {
  const before = bench.lock.traffic.round_trips;
  await work();
  return bench.lock.traffic.round_trips - before;
}

test("200 PINs over a link that keeps losing replies are each stored once", async () => {
  const bench = paired();
  const before = bench.writes();
  let requests = 0;
  const fault = () => (++requests % 3 === 0 ? "disconnect_after" : null);
  const { waiting, visit } = carrier(bench, grants(200), bench.simulator.createRadio({ fault }));
  for (let visits = 0; visits < 10; visits++) await (await visit()).deliverAll().catch(() => {});
  expect([waiting.size, bench.writes() - before]).toEqual([0, 200]);
});

test("a delete and the carrier's own grant go in one round trip, ahead of 50 adds", async () => {
  const bench = paired();
  bench.send(grant(90));
  const { waiting, visit } = carrier(bench, [
    ...grants(50),
    grant(91, { ble: true }),
    deletion(90),
  ]);
  const contact = await visit();
  expect(await roundTrips(bench, () => contact.deliverUrgent())).toBe(1);
  expect([bench.lock.keypad(pinOf(90)), bench.lock.keypad(pinOf(91))]).toEqual([false, true]);
  expect(waiting.size).toBe(50);
});

test("a refused grant costs one round trip a visit, and goes in when room is made", async () => {
  const bench = paired({ capacity: 1 });
  const { waiting, visit } = carrier(bench, grants(2));
  const deliver = async () => (await visit()).deliverAll();
  await deliver();
  expect([await roundTrips(bench, deliver), waiting.size]).toEqual([1, 1]);
  bench.send(deletion(0));
  await deliver();
  expect([waiting.size, bench.lock.keypad(pinOf(1))]).toEqual([0, true]);
});

test("a lock under another key ends the visit at once, and nothing is dropped", async () => {
  const bench = paired();
  const { waiting, visit } = carrier(bench, grants(100));
  bench.changeKey();
  expect(await roundTrips(bench, async () => (await visit()).deliverAll())).toBe(1);
  expect(waiting.size).toBe(100);
});
