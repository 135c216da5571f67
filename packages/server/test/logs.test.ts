import { randomUUID } from "node:crypto";
import { eventMethodSchema, matchesLogFilter, newestFirst } from "@smartlock/domain";
import { chunk, pickBy } from "es-toolkit";
import fc from "fast-check";
import { sql } from "kysely";
import { describe, expect, it } from "vitest";
import { logQuery } from "../src/queries/logs";
import { ENGINES, eventually, startBackend } from "./support/backend";
import { LockFixture, edited, stamp } from "./support/lockFixture";

describe.each(ENGINES)("logs on %s", (engine) => {
  async function setUp(limits) {
    const backend = await startBackend(engine);
    const owner = await backend.signUp();
    const door = await LockFixture.paired(backend, owner, limits);
    const grant = await door.give({ pin: "482915" });
    await door.visit();
    const open = (times) => Array.from({ length: times }, () => door.lock.enterPin("482915"));
    return { backend, owner, door, grant, open };
  }

  async function allPages(user, filter = {}, limit = 1000) {
    const events = [];
    for (let after; after !== null;) {
      const query = { ...filter, limit, ...(after && { after }) };
      const page = await user.call("listLogs", { query });
      events.push(...page.items);
      after = page.next;
    }
    return events;
  }

  /** Rows straight into the table, with many ties in time and in sequence. */
  async function fill({ backend, owner, door }, count) {
    const locks = [door.id, (await LockFixture.paired(backend, owner)).id];
    const people = Array.from({ length: 7 }, () => randomUUID());
    const events = Array.from({ length: count }, (_, i) => ({
      ...{ id: randomUUID(), lock_id: locks[i % 2], seq: i >> 1, person_id: people[i % 9] ?? null },
      ...{ method: eventMethodSchema.options[(i % 11) % 5], result: i % 5 ? "granted" : "denied" },
      ...{ occurred_at: (i >> 1) % 20, owner_id: owner.id, source: "gateway" },
      ...{ time_unsure: 0, lost_before: 0 },
    }));
    for (const rows of chunk(events, 1000)) {
      await backend.db.insertInto("events").values(rows).execute();
    }
    return { events, locks, people };
  }

  it("stores each event once whoever uploads it, and counts those that were lost", async () => {
    const { owner, door, open } = await setUp({ events: 100 });
    open(120);
    const { report } = await door.sync();
    await Promise.all([door.visit(), door.upload([report])]);
    const events = await allPages(owner);
    expect(events).toHaveLength(100);
    expect(events.map(({ lost_before }) => lost_before).filter(Boolean)).toEqual([20]);
  });

  it("takes back a notice of lost events when a late carrier brings them", async () => {
    const { owner, door, open } = await setUp({ events: 10 });
    open(8);
    const { report: carried } = await door.sync();
    open(22);
    await door.visit();
    const lost = async () => (await allPages(owner)).map((e) => e.lost_before).filter(Boolean);
    expect(await lost()).toEqual([20]);
    await door.upload([carried]);
    expect(await lost()).toEqual([12]);
  });

  it("pushes new events to the owner alone, and null for too many", async () => {
    const { backend, owner, door, open } = await setUp();
    const guest = await backend.signUp();
    await door.give({ invite_email: guest.email });
    const socket = await backend.connect("phone", owner.token);
    const guestSocket = await backend.connect("phone", guest.token);
    open(1);
    await door.visit(guest);
    await eventually(() => expect(socket.all("events")).toHaveLength(1));
    expect(socket.all("events")[0].events).toEqual(await allPages(owner));
    open(101);
    await door.visit();
    await eventually(() => expect(socket.all("events")[1].events).toBe(null));
    expect(guestSocket.all("events")).toEqual([]);
    expect(await allPages(guest)).toEqual([]);
    expect(await guest.outcome("listLogs", { query: { lock_id: door.id } })).toBe("404 not_found");
  });

  it("keeps an event with its person when the slot is reused or the person renamed", async () => {
    const { owner, door, grant, open } = await setUp();
    open(1);
    await door.revoke(grant);
    await door.give({ pin: "591837", holder_name: "Bob" });
    await door.visit();
    door.lock.enterPin("591837");
    await door.visit();
    const person_id = randomUUID();
    await door.save(edited(grant, { holder: stamp(2) }, { holder_name: "Ada L", person_id }));
    const [bob, ada] = await allPages(owner);
    expect([bob.holder_name, ada.holder_name, bob.slot]).toEqual(["Bob", "Ada L", ada.slot]);
    expect(await allPages(owner, { person_id })).toEqual([ada]);
  });

  it("keeps a forgotten lock's events and names, for its owner alone", async () => {
    const { backend, owner, door, open } = await setUp();
    open(2);
    await door.visit();
    const before = await allPages(owner);
    await owner.call("forgetLock", { id: door.id });
    expect(before).toMatchObject([{ holder_name: "Ada" }, { holder_name: "Ada" }]);
    expect(await allPages(owner)).toEqual(before);
    expect(await allPages(owner, { lock_id: door.id })).toEqual(before);
    expect(await allPages(owner, { group_id: randomUUID() })).toEqual([]);
    expect((await owner.call("listRemovedLocks")).items).toMatchObject([{ id: door.id }]);

    const other = await backend.signUp();
    expect(await other.outcome("listLogs", { query: { lock_id: door.id } })).toBe("404 not_found");
    expect((await other.call("listRemovedLocks")).items).toEqual([]);
  });

  it("pages any filter exactly as the app filters and orders", async () => {
    const site = await setUp();
    const { events, locks, people } = await fill(site, 300);
    const filters = fc.record(
      {
        lock_id: fc.constantFrom(...locks),
        person_id: fc.constantFrom(...people),
        method: fc.constantFrom(...eventMethodSchema.options),
        result: fc.constantFrom("granted", "denied"),
        from: fc.nat(10),
        to: fc.nat(22),
      },
      { requiredKeys: [] }
    );
    const property = fc.asyncProperty(
      filters,
      fc.integer({ min: 3, max: 40 }),
      async (f, limit) => {
        const expected = events.filter((event) => matchesLogFilter(event, f)).sort(newestFirst);
        const found = await allPages(site.owner, f, limit);
        expect(found.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
      }
    );
    await fc.assert(property, { seed: 1, numRuns: 80 });
  });

  it("walks an index that fits, under every combination of filters", async () => {
    const site = await setUp();
    const { locks, people } = await fill(site, engine === "sqlite" ? 10 : 40_000);
    const { db } = site.backend;
    if (engine === "postgres") await sql`analyze events`.execute(db);
    const full = {
      lock_id: locks[0],
      person_id: people[0],
      method: "pin",
      result: "granted",
      to: 19,
    };
    const explain = sql.raw(engine === "sqlite" ? "explain query plan" : "explain");
    for (let mask = 0; mask < 64; mask++) {
      const filter = pickBy(full, (_, name) => mask & (1 << Object.keys(full).indexOf(name)));
      const key = mask & 32 ? [18, 5, randomUUID()] : undefined;
      const { rows } = await sql`${explain} ${logQuery(site.owner.id, filter, key, 5)}`.execute(db);
      const plan = rows.map((row) => row.detail ?? row["QUERY PLAN"]).join("\n");
      const index = filter.person_id
        ? `log_of_person${filter.lock_id ? "_at_lock" : ""}`
        : `log_of_${filter.lock_id ? "lock" : "owner"}`;
      expect(new Set(plan.match(/log_of_\w+/g)), plan).toEqual(new Set([index]));
      expect(plan).not.toMatch(/Seq Scan on events/);
    }
  });
});
