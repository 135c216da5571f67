import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { importer, importScene, outcomes, ownFile } from "./importSteps";

async function site() {
  const { owner, locks } = await importScene(
    ["Unit 1", { group: "North", time_zone: "UTC" }],
    ["Unit 2", { group: "North", time_zone: "Asia/Tokyo" }],
    ["Gate", { group: "North" }],
    ["Gate", { group: "South" }]
  );
  const { plan, apply } = importer(owner);
  return {
    owner,
    locks,
    plan: (...rows) => plan(ownFile(...rows)),
    apply: async (...rows) => (await apply(ownFile(...rows))).grants,
  };
}

const distinct = (items, field: string) => new Set(items.map((item) => item[field])).size;

test("a lock is found by name, id, hardware ID or group, and never guessed", async () => {
  const { owner, locks, plan } = await site();
  await owner.act(({ groups }) => groups.create("Empty"));
  const { rows, listings } = await plan(
    "UNIT  1,,A",
    `${locks[1].id},,B`,
    `${locks[2].door.hardwareId.toLowerCase()},,C`,
    "Gate,south,D",
    ",North,E",
    "Gate,,F",
    "Unit 1,South,G",
    "constructor,,H",
    ",West,I",
    ",Empty,J",
    ",,K"
  );
  const [one, two, northGate, southGate] = locks.map(({ id }) => id);
  expect(rows.slice(0, 5).map((row) => row.new_lock_ids)).toEqual([
    [one],
    [two],
    [northGate],
    [southGate],
    [northGate, one, two],
  ]);
  expect(rows.slice(5).map((row) => row.reason)).toEqual([
    expect.stringMatching(/2 locks are called "Gate".*in North.*in South/),
    'The lock "Unit 1" is not in the group "South".',
    'You have no lock called "constructor".',
    'You have no group called "West".',
    'The group "Empty" has no locks.',
    "This row names no lock and no group.",
  ]);
  expect(listings.map(({ label }) => label)).toEqual(["Gate", "Unit 1 (South)", "constructor"]);
});

test("planning writes nothing, and a row with a problem is left out at all its locks", async () => {
  const { owner, locks, plan, apply } = await site();
  await owner.give(locks[1], "Old", { pin: "482915" });
  const rows = [
    ",North,Taken,,482915",
    "Unit 1,,First,,482915",
    "Unit 1,,Second,,482915",
    "Unit 1,,Weak,,123456",
    "Unit 1,,Gone,,,,2020-01-01",
    "Unit 1,,Reversed,,,2030-03-13,2030-03-01",
    "Unit 1,,Late,,,,2030-03-13 24:00",
  ];
  expect((await plan(...rows)).rows.map((row) => row.reason)).toEqual([
    "This PIN is already used on Unit 2, by Old.",
    null,
    "This PIN is already used on Unit 1, by First in line 3.",
    expect.stringContaining("sequential"),
    "This access has already ended.",
    "The end must be after the start.",
    expect.stringContaining("not a time of day"),
  ]);
  expect(owner.lock(locks[0]).people).toBe(0);
  expect(await apply(...rows)).toMatchObject([{ holder_name: "First", lock_id: locks[0].id }]);
});

test("a person gets one PIN and one id, namesakes stay two, and dates are each door's own", async () => {
  const { apply } = await site();
  const grants = await apply(
    "Unit 1,,Kim Lee,+44 20 7946 0000,,,2090-01-01 12:00",
    "Unit 2,,kim lee,020-7946-0000,,,2090-01-01 12:00",
    "Unit 1,,Kim Lee,other@example.com"
  );
  for (const field of ["pin", "person_id"]) {
    expect([distinct(grants.slice(0, 2), field), distinct(grants, field)], field).toEqual([1, 2]);
  }
  expect(grants[0].valid_to - grants[1].valid_to).toBe(9 * 3_600_000);
});

test("a name alone joins no two rows, but a name with the same PIN does", async () => {
  const { owner, locks, apply } = await site();
  const saved = await owner.give(locks[1], "Sam", { pin: "482915" });
  const tenants = await apply("Unit 1,,Sam", "Gate,South,Sam", "Unit 2,,Sam");
  expect(distinct([...tenants, owner.grant(saved)], "person_id")).toBe(3);
  expect(locks.map(({ door }) => door.keypad(tenants[0].pin))).toEqual([true, false, false, false]);
  expect(distinct(await apply("Unit 1,,Jo,,591837", "Unit 2,,Jo,,591837"), "person_id")).toBe(1);
});

test("one guest can have two stays, but not two sets of times at once", async () => {
  const { plan, apply } = await site();
  const stay = (from, to) => `Unit 1,,Kim,kim@example.com,,2029-${from},2029-${to}`;
  const stays = [
    ...(await apply(stay("05-01", "05-04"), stay("06-01", "06-04"))),
    ...(await apply(stay("07-01", "07-04"))),
  ];
  expect([stays.length, distinct(stays, "person_id"), distinct(stays, "pin")]).toEqual([3, 1, 1]);
  expect((await plan(stay("08-01", "08-04"), stay("08-03", "08-09"))).rows[1].reason).toMatch(
    /Line 2 gives Kim access to Unit 1 at other times/
  );
});

test("a second import makes no doubles, and extends a person's PIN to a group's new lock", async () => {
  const { owner, locks, plan, apply } = await site();
  const rows = [
    ",North,Kim,,,,2030-01-01,mon-fri 09:00-17:00",
    "Unit 1,,Dana,,591837",
    "Unit 1,,Dana,,591837",
  ];
  expect(outcomes(await plan(...rows))).toEqual(["new", "new", "existing"]);
  const [kim] = await apply(...rows);
  expect((await plan(...rows)).rows).toMatchObject(
    Array(3).fill({ outcome: "existing", warnings: [] })
  );

  await owner.act(async (client) =>
    client.locks.move([locks[3].id], await client.groups.ensure("North"))
  );
  expect(await apply(...rows)).toMatchObject([
    { lock_id: locks[3].id, pin: kim.pin, person_id: kim.person_id },
  ]);
});

test("without updating, a row never changes a saved grant", async () => {
  const { owner, locks, plan, apply } = await site();
  await apply("Unit 1,,Dana,,591837");
  await owner.give(locks[1], "Dana", { pin: "591837" });
  for (const unit of ["Unit 1", "Unit 2"]) {
    expect((await plan(`${unit},,Dana,,482915`)).rows[0].reason).toContain(
      `already has access to ${unit} with another PIN`
    );
    expect((await plan(`${unit},,Dana,,,,2090-01-01`)).rows[0].reason).toContain(
      "at other times (always)"
    );
  }
});

test("an entrance comes with a door, unless the person has a row of their own for it", async () => {
  const { owner, locks, apply } = await site();
  await owner.act((client) => client.locks.setEntrance(locks[2].id, true));
  const grants = await apply("Unit 1,,Ann", "Unit 2,,Bo", "Gate,North,Bo,,,,,weekends all day");
  expect(grants.filter(({ lock_id }) => lock_id === locks[2].id)).toMatchObject([
    { holder_name: "Ann", schedule_type: "always" },
    { holder_name: "Bo", schedule_type: "weekly" },
  ]);
});

test("a bare number finds its unit, and one number in two buildings is never one door", async () => {
  const { owner, locks } = await site();
  const { rows, listings } = await importer(owner).plan(
    "Building name,Unit number,Tenant Name\nNorth,001,A\nEast,Unit 2,B\nWest,Unit 2,C\nNorth,Room 1,D"
  );
  expect(rows.map((row) => row.new_lock_ids)).toEqual([[locks[0].id], [], [], []]);
  expect(rows[1].reason).toContain('not in the group "East"');
  expect(listings.map(({ label }) => label)).toEqual([
    "Unit 2 (East)",
    "Unit 2 (West)",
    "Room 1 (North)",
  ]);
});

test("a later file takes the site's gate from a tenant whose unit has left the account", async () => {
  const { owner, locks } = await importScene(
    ["Unit 1", { group: "North" }],
    ["Unit 2", { group: "South" }],
    "Gate"
  );
  const { apply } = importer(owner, { update: true });
  const gate = locks[2];
  await owner.act((client) => client.locks.setEntrance(gate.id, true));
  const { grants } = await apply(ownFile("Unit 1,,Ann", "Unit 2,,Bo"));
  const pins = grants.filter(({ lock_id }) => lock_id === gate.id).map(({ pin }) => pin);
  await owner.act((client) => client.locks.remove(locks[1].id));
  await owner.act((client) => client.sync());
  expect(pins.map((pin) => gate.door.keypad(pin))).toEqual([true, true]);
  expect(outcomes(await apply(ownFile("Unit 1,,Ann")))).toEqual(["existing", "cancelled"]);
  await owner.act((client) => client.sync());
  expect(pins.map((pin) => gate.door.keypad(pin))).toEqual([true, false]);
});

test("rows beyond a lock's capacity get a warning, and too many grants are refused", async () => {
  const { plan } = await site();
  const { rows } = await plan(...range(251).map((n) => `Unit 1,,Guest ${n}`));
  expect([rows[249].warnings, rows[250].warnings]).toEqual([[], [expect.stringContaining("full")]]);
  await expect(plan(...range(7000).map((n) => `,North,Guest ${n}`))).rejects.toThrow(
    /at most 20000/
  );
});
