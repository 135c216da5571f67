import { setImmediate } from "node:timers/promises";
import { describe, expect, it } from "vitest";
import { ENGINES, eventually, startBackend } from "./support/backend";
import { LockFixture, groupBody } from "./support/lockFixture";

describe.each(ENGINES)("the change feed on %s", (engine) => {
  async function setUp() {
    const backend = await startBackend(engine);
    const owner = await backend.signUp();
    return { backend, owner, door: await LockFixture.paired(backend, owner) };
  }

  it("moves for no write that changes nothing", async () => {
    const { owner, door } = await setUp();
    const [grant, group] = [door.draft({ invite_email: owner.email }), groupBody()];
    const { report } = await door.sync();
    async function writeAll() {
      await door.save(grant, owner);
      await door.edit();
      await door.upload([report]);
      await owner.call("saveGroup", { body: group });
      await owner.call("editAccount", { body: { display_name: "Ada" } });
      await owner.call("retryDelivery", { id: door.id });
      return (await owner.news()).cursor;
    }
    expect(await writeAll()).toBe(await writeAll());
  });

  it("puts only so many large people in one reply", async () => {
    const { owner } = await setUp();
    const sealed = `${"0".repeat(16)}.${"A".repeat(1_500_000)}`;
    const saves = [1, 2, 3].map(() => ({ id: crypto.randomUUID(), sealed, replaces: null }));
    await owner.call("savePeople", { body: { saves } });
    const first = await owner.call("changes", { query: { since: 0 } });
    const second = await owner.call("changes", { query: { since: first.cursor } });
    expect([first, second].map(({ people, more }) => [people.length, more])).toEqual([
      [2, true],
      [1, false],
    ]);
    const { results } = await owner.call("savePeople", { body: { saves } });
    expect(results.map(({ newer, error }) => error ?? newer.id)).toEqual([
      saves[0].id,
      saves[1].id,
      "send_again",
    ]);
  });

  it("pages a large import, with each grant's lock on its page", async () => {
    const { owner, door } = await setUp();
    await owner.news();
    const { frame } = door.saveBody(door.draft());
    for (let batch = 0; batch < 5; batch++) {
      const saves = Array.from({ length: 250 }, () => {
        return { grant: door.draft(), frame, key_id: door.keyId, sealed_key: null };
      });
      await owner.call("saveGrants", { body: { saves } });
    }
    const pages = [await owner.news(), await owner.news()];
    expect(pages.map(({ more, grants, locks }) => [more, grants.length, locks.length])).toEqual([
      [true, 1000, 1],
      [false, 250, 1],
    ]);
  });

  it("starts again for a cursor from the future or from another epoch", async () => {
    const { owner } = await setUp();
    const { cursor, epoch } = await owner.news();
    const locksFrom = async (query) => (await owner.call("changes", { query })).locks.length;
    expect(await locksFrom({ since: cursor, epoch })).toBe(0);
    expect(await locksFrom({ since: cursor + 1, epoch })).toBe(1);
    expect(await locksFrom({ since: cursor, epoch: "another" })).toBe(1);
  });

  it("skips nothing for a reader that follows many writers", async () => {
    const { backend, owner, door } = await setUp();
    const doors = [door];
    for (let i = 0; i < 3; i++)
      doors.push(await LockFixture.paired(backend, await backend.signUp()));
    const guests = [owner, doors[1].owner];
    const writes = Array.from({ length: 80 }, (_, i) =>
      doors[i % 4].give({ invite_email: guests[Math.floor(i / 4) % 2].email })
    );
    let isWriting = true;
    const written = Promise.all(writes).finally(() => (isWriting = false));
    const seen = new Set();
    const read = async () => (await owner.news()).access.forEach(({ id }) => seen.add(id));
    while (isWriting) await setImmediate().then(read);
    await written;
    await read();
    expect(seen.size).toBe(40);
  });

  it("nudges only the account's own phones, and once for a burst", async () => {
    const { backend, owner } = await setUp();
    const socket = await backend.connect("phone", owner.token);
    const bystander = await backend.connect("phone", (await backend.signUp()).token);
    for (let i = 0; i < 10; i++) await owner.call("saveGroup", { body: groupBody() });
    expect(socket.all("changed")).toHaveLength(1);
    backend.clock.tick(1000);
    await eventually(() => expect(socket.all("changed")).toHaveLength(2));
    expect(bystander.all("changed")).toEqual([]);
  });
});
