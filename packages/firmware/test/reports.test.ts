import { advanceCursor, MAX_MESSAGE_BYTES, randomId } from "@smartlock/protocol";
import { expect, test } from "vitest";
import { deletion, FROM_START, grant, HOUR, id, paired, pinOf, settings, START } from "./bench";

const times = (length, make) => Array.from({ length }, (_, n) => make(n));

test("a lock in sync reports nothing, and writes no credentials in a day of contacts", () => {
  const bench = paired();
  const { cursor, news, more } = bench.sync([bench.seal(times(20, (n) => grant(n)))], FROM_START);
  const writes = bench.writes();
  expect(more).toBe(false);
  for (let hour = 0; hour < 24; hour++) {
    bench.clock.tick(HOUR);
    expect(bench.read(cursor)).toMatchObject({ receipts: [], events: [], cursor, news });
  }
  expect(bench.writes()).toBe(writes);
});

test("one reply has each changed row once, a reclaimed one included", () => {
  const bench = paired({ capacity: 2 });
  const { cursor } = bench.sync([bench.seal([grant(1, { to: START })])], FROM_START);
  const reply = bench.sync([bench.seal([grant(2), grant(3), deletion(2)])], cursor);
  expect(reply.receipts).toMatchObject([
    { grant: id(2), deleted: true },
    { grant: id(3), slot: 1 },
    { grant: id(1) },
  ]);
  expect(bench.read(reply.cursor).receipts).toEqual([]);
});

test("of 1,020 events, 1,000 are read and 20 are told as lost, to every reader", () => {
  const bench = paired();
  bench.send(grant(1));
  times(1020, () => bench.lock.keypad(pinOf(1)));
  for (const pages of [bench.readAll(), bench.readAll()]) {
    expect(pages.flatMap(({ events }) => events.map(({ seq }) => seq))).toEqual(
      times(1000, (n) => n + 21)
    );
    expect(pages.reduce((sum, { lost }) => sum + lost, 0)).toBe(20);
  }
  expect(bench.read({ rev: 0, seq: 20 }).lost).toBe(0);
});

test("the largest rows and a full log are paged, with nothing skipped or repeated", () => {
  const bench = paired();
  const ids = (length) => times(length, () => randomId(bench.random));
  for (let n = 0; n < 40; n++) {
    times(2, () => bench.send(grant(n % 20, { credentials: ids(100), dropped: ids(100) })));
  }
  times(1000, () => bench.lock.tag("04A2"));
  const pages = bench.readAll();
  const read = pages.flatMap(({ receipts }) => receipts.map(({ grant }) => grant));
  expect(read).toEqual(times(20, id));
  expect(pages.flatMap(({ events }) => events)).toHaveLength(1000);
  const cursor = pages.reduce((at, page) => advanceCursor(at, page.read), FROM_START);
  expect(cursor).toEqual(pages.at(-1).cursor);

  // These make the longest list of results, beside more receipts than a reply can hold.
  const junk = times(127, () => Uint8Array.of(0));
  const everyRow = [bench.seal(times(20, (n) => grant(n))), ...junk];
  const reply = bench.sync(everyRow, FROM_START);
  expect(reply.report.length).toBeLessThan(MAX_MESSAGE_BYTES);
  expect(reply.more).toBe(true);
});

test("a long log does not hold up the answer to an unlock", () => {
  const bench = paired();
  times(1000, () => bench.lock.tag("04A2"));
  const arrive = bench.prepareUnlock();
  const handle = bench.lock.handle.bind(bench.lock);
  let reply;
  bench.lock.handle = (message) => (reply = handle(message));
  expect(arrive(FROM_START).ok).toBe(true);
  expect(reply.length).toBeLessThan(1200);
});

test("a cursor from the future is answered with where the lock is", () => {
  const bench = paired();
  expect(bench.read({ rev: 1e9, seq: 1e9 })).toMatchObject({
    cursor: bench.read().cursor,
    more: false,
    lost: 0,
  });
});

test("news changes with every kind of change, and serials only rise", () => {
  const bench = paired();
  const changes = [
    () => bench.send(grant(1)),
    () => bench.send(settings(2, true)),
    () => bench.lock.keypad(pinOf(1)),
    () => bench.lock.set({ battery_pct: 15 }),
    () => bench.lock.restart(),
    () => bench.lock.batterySwap(),
    () => bench.lock.set({ clock: START }),
    () => bench.changeKey(),
    () => bench.send({ op: "wipe" }),
  ];
  let last = bench.sync();
  for (const change of changes) {
    change();
    const { news } = bench.lock.advertFor("phone");
    const reply = bench.sync();
    expect(reply.news).toBe(news);
    expect(reply.news).not.toBe(last.news);
    expect(reply.serial).toBeGreaterThan(last.serial);
    last = reply;
  }
});
