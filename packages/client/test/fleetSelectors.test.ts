import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { walkingList } from "../src/select/attention";
import { describeByGroup } from "../src/select/describeByGroup";
import { createLockOutline } from "../src/select/locks";
import { createOccupantLookup, vacantLockIds } from "../src/select/occupant";
import { createLockSearch } from "../src/select/searchLocks";
import { filterByWords } from "../src/select/searchWords";

const groups = [
  { id: "north", name: "North", owner_id: "me", sort: 0 },
  { id: "harbour", name: "Harbour", owner_id: "me", sort: 1 },
];

function lock(name, group_id = null, rest = {}) {
  const group = groups.find(({ id }) => id === group_id)?.name ?? null;
  const battery = { battery: "ok", battery_pct: 80 };
  return {
    id: name,
    name,
    group_id,
    group,
    hardware_id: "SL-0",
    problems: [],
    ...battery,
    ...rest,
  };
}

const byId = (...locks) => new Map(locks.map((it) => [it.id, it]));
const having = (...kinds) => ({
  problems: kinds.map((kind) => ({ kind, tone: kind === "still_opens" ? "danger" : "warning" })),
});

describe("the outline of locks", () => {
  it("lists Unit 2 before Unit 10, keeps empty groups and puts Ungrouped last", () => {
    const locks = byId(lock("Shed"), lock("Unit 10", "north"), lock("unit 2", "north"));
    const sections = createLockOutline("name")({ locks, groups });
    expect(sections.map(({ name, lockIds }) => [name, lockIds])).toEqual([
      ["North", ["unit 2", "Unit 10"]],
      ["Harbour", []],
      ["Ungrouped", ["Shed"]],
    ]);
  });

  it("does not take an old battery reading for a low one", () => {
    const locks = byId(
      lock("A", null, { battery: "unknown", battery_pct: 3 }),
      lock("B"),
      lock("C", null, { battery: "low", battery_pct: 15 })
    );
    expect(createLockOutline("battery")({ locks, groups: [] })[0].lockIds).toEqual(["C", "B", "A"]);
  });

  it("filters, and follows a lock into and out of the filter", () => {
    const outline = createLockOutline("name", "vacant");
    const vacant = (rentedId) =>
      outline({
        locks: byId(lock("A", "north"), lock("B", "harbour")),
        grants: new Map([[rentedId, [{ person_id: "Zoe" }]]]),
        groups,
      }).map(({ name, lockIds }) => [name, ...lockIds]);
    expect(vacant("B")).toEqual([["North", "A"]]);
    expect(vacant("A")).toEqual([["Harbour", "B"]]);
  });

  it("leaves alone what an update does not move", () => {
    const outline = createLockOutline("name");
    const other = lock("Gate", "harbour");
    const first = outline({ locks: byId(lock("A", "north"), other), groups });
    const drained = lock("A", "north", { battery_pct: 79 });
    expect(outline({ locks: byId(drained, other), groups })).toBe(first);

    const troubled = lock("A", "north", having("still_opens"));
    const [north, harbour] = outline({ locks: byId(troubled, other), groups });
    expect(north).toMatchObject({ troubled: 1, grave: 1 });
    expect(harbour).toBe(first[1]);
  });
});

it("names a door's tenant, and not the cleaner who has every door", () => {
  const holder = (name, rest) => ({
    person_id: name,
    holder_name: name,
    status: { kind: "active" },
    ...rest,
  });
  const grants = new Map([
    ["let", [holder("Abe Cleaner"), holder("Zoe"), holder("Gone", { past: true })]],
    ["booked", [holder("Abe Cleaner"), holder("Bo", { status: { kind: "upcoming" } })]],
    ["hall", ["A", "B", "C"].map((name) => holder(name))],
  ]);
  const occupantOf = createOccupantLookup();
  expect(["let", "booked", "hall", "empty"].map((id) => occupantOf(grants, id))).toEqual([
    "Zoe +1",
    "Next: Bo",
    "3 people",
    null,
  ]);
  expect(occupantOf(new Map(grants).set("booked", []), "let")).toBe("Abe Cleaner, Zoe");
});

it("calls a unit vacant though a manager opens every door, but not a paused tenant's", () => {
  const units = Array.from({ length: 11 }, (_, n) =>
    lock(`Unit ${n}`, n < 3 ? "north" : "harbour")
  );
  const holder = (name, kind) => ({ person_id: name, holder_name: name, status: { kind } });
  const grants = new Map(units.map(({ id }) => [id, [holder("Max", "active")]]));
  grants.get("Unit 0").push(holder("Zoe", "paused"));
  expect(vacantLockIds({ locks: byId(...units), grants })).toEqual(["Unit 1", "Unit 2"]);
  const occupantOf = createOccupantLookup();
  expect(["Unit 0", "Unit 1"].map((id) => occupantOf(grants, id))).toEqual([
    "Zoe (paused) +1",
    "1 person",
  ]);
});

it("does not take a visitor with a one-time PIN for the tenant", () => {
  const holder = (name, kind, once) => ({
    person_id: name,
    holder_name: name,
    status: { kind },
    once,
  });
  const grants = new Map([
    ["Flat 1", [holder("Bo", "upcoming"), holder("Plumber", "active", true)]],
    ["Flat 2", [holder("Viewer", "active", true)]],
  ]);
  expect(createOccupantLookup()(grants, "Flat 1")).toBe("Next: Bo");
  expect(vacantLockIds({ locks: byId(lock("Flat 1"), lock("Flat 2")), grants })).toEqual([
    "Flat 2",
  ]);
});

describe("search", () => {
  const fleet = {
    locks: byId(
      lock("Unit 120", "north"),
      lock("Unit 12", "north"),
      lock("Unit 13", "harbour", { hardware_id: "SL-12AF90" }),
      lock("Storage B7", "harbour"),
      lock("Kellertür"),
      lock("第二会議室")
    ),
    grants: new Map([
      ["Unit 12", [{ holder_name: "Ann Smith" }, { holder_name: "Bob Lee" }]],
      ["Unit 13", [{ holder_name: "Ann Lee" }, { holder_name: "Former Tenant", past: true }]],
    ]),
  };
  const find = (query) => createLockSearch()(fleet, query);

  it.each([
    ["unit 12", ["Unit 12"]],
    ["UNIT12 ", ["Unit 12"]],
    ["unit 1", ["Unit 12", "Unit 13", "Unit 120"]],
    ["north 12", ["Unit 12"]],
    ["storage 7", ["Storage B7"]],
    ["ann l", ["Unit 13"]],
    ["harbour unit", ["Unit 13"]],
    ["harb", ["Storage B7", "Unit 13"]],
    ["b 7", ["Storage B7"]],
    ["sl-12af", ["Unit 13"]],
    ["AF90", ["Unit 13"]],
    ["tur", ["Kellertür"]],
    ["会議", ["第二会議室"]],
    ["ann lee", ["Unit 13"]],
    ["former tenant", []],
    ["unit 14", []],
    ["(*", []],
  ])("for %j finds just %j", (query, expected) => {
    expect(find(query).matches.map(({ lockId }) => lockId)).toEqual(expected);
    expect(find(query).approximate).toBe(false);
  });

  it.each([
    ["stroage", { lockId: "Storage B7" }],
    ["uint 13", { lockId: "Unit 13" }],
    ["smiht", { lockId: "Unit 12", person: "Ann Smith" }],
  ])("forgives the typo in %j, and says that it did", (query, match) => {
    expect(find(query)).toEqual({ matches: [match], approximate: true });
  });

  it("keeps its result when nothing searchable changed", () => {
    const search = createLockSearch();
    const first = search(fleet, "unit");
    const locks = new Map(fleet.locks).set("Unit 12", lock("Unit 12", "north", having("battery")));
    expect(search({ ...fleet, locks }, "unit")).toBe(first);
  });
});

describe("among blocks of units with the same numbers", () => {
  const blocks = ["1", "2", "3", "21", "A", "B"].map((id) => ({ id, name: `Block ${id}` }));
  const locks = blocks.flatMap((block) =>
    Array.from({ length: /\d/.test(block.id) ? 18 : 2 }, (_, i) => {
      const name = `${/\d/.test(block.id) ? "Unit" : "Attic"} ${i + 1}`;
      return lock(name, block.id, { id: `${block.id}/${i + 1}`, group: block.name });
    })
  );
  const fleet = { locks: byId(...locks), grants: new Map(), groups: blocks };
  const idsOf = (block) => locks.filter((it) => it.group_id === block).map(({ id }) => id);

  it.each([
    ["Block 2", idsOf("2")],
    ["blo 2", idsOf("2")],
    ["Block 2 Unit 3", ["2/3"]],
    ["unit 1 block 3", ["3/1"]],
    ["Block 2 3", ["2/3"]],
    ["Block 4", []],
    ["Block A", idsOf("A")],
  ])("%j keeps each number with its word, in every list", (query, expected) => {
    const { matches } = createLockSearch()(fleet, query);
    expect(matches.map(({ lockId }) => lockId)).toEqual(expected);
    const filtered = filterByWords(locks, query, ({ name, group }) => [name, group]);
    expect(filtered.map(({ id }) => id)).toEqual(expected);
  });

  it("a stray lock in a choice has a line of its own", () => {
    expect(describeByGroup(fleet, [...idsOf("2"), "1/2"])).toEqual([
      "Block 1: Unit 2",
      "Block 2: all 18 locks",
    ]);
  });
});

it("gives after any run of changes what a fresh outline and index give", () => {
  const change = fc.record({
    id: fc.constantFrom("1", "2", "3", "4"),
    name: fc.constantFrom(null, "Unit 1", "Unit 2", "Gate"),
    group: fc.constantFrom(null, "north", "harbour"),
    kinds: fc.subarray(["still_opens", "battery"]),
    people: fc.subarray(["Ann Lee", "Bob Unit"]),
  });
  const property = fc.property(fc.array(change, { maxLength: 15 }), (changes) => {
    const [outline, search] = [createLockOutline("attention"), createLockSearch()];
    let fleet = { locks: new Map(), grants: new Map(), groups };
    for (const { id, name, group, kinds, people } of changes) {
      const [locks, grants] = [new Map(fleet.locks), new Map(fleet.grants)];
      locks.set(id, lock(name, group, { id, ...having(...kinds) }));
      grants.set(
        id,
        people.map((holder_name) => ({ holder_name }))
      );
      if (name === null) [locks, grants].forEach((table) => table.delete(id));
      fleet = { locks, grants, groups };
      expect(outline(fleet)).toEqual(createLockOutline("attention")(fleet));
      for (const query of ["unit", "north", "ann"]) {
        expect(search(fleet, query)).toEqual(createLockSearch()(fleet, query));
      }
    }
  });
  fc.assert(property, { seed: 4, numRuns: 60 });
});

it("walks to unconfirmed revocations first, group by group, and to each door once", () => {
  const locks = byId(
    lock("Fine", "north"),
    lock("Flat", "north", having("battery")),
    lock("Late", "north", having("waiting")),
    lock("Stuck", "north", having("failed", "clock_lost")),
    lock("Shed", null, having("still_opens")),
    lock("Quay", "harbour", having("still_opens", "battery"))
  );
  const walk = walkingList({ locks, groups }).flatMap(({ concern, stops }) =>
    stops.map((stop) => [concern, stop.name, ...stop.locks.map(({ name }) => name)])
  );
  expect(walk).toEqual([
    ["exposed", "Harbour", "Quay"],
    ["exposed", "Ungrouped", "Shed"],
    ["behind", "North", "Stuck", "Late"],
    ["upkeep", "North", "Flat"],
  ]);
});
