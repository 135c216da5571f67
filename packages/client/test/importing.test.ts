import { expect, onTestFinished, test } from "vitest";
import { startTestDemo } from "../../../tests/acceptance/harnessDemo";
import { applyImport, planImport } from "../src";

const HEADER = "lock,group,name,contact,pin,from,to,weekly";

async function site() {
  const demo = await startTestDemo();
  onTestFinished(demo.close);
  const owner = await demo.device();
  const { client } = owner;
  const locks = await owner.pairLocks([
    { name: "Unit 1", group: "North" },
    { name: "Unit 2", group: "North", time_zone: "Asia/Tokyo" },
    { name: "Gate", group: "North" },
    { name: "Gate", group: "South" },
  ]);
  const plan = (...rows: string[]) =>
    planImport(client, new TextEncoder().encode([HEADER, ...rows].join("\n")));
  async function apply(...rows: string[]) {
    const ids = await applyImport(client, plan(...rows));
    return ids.map((id) => ({ ...client.grants.find(id), pin: client.grants.pinOf(id) }));
  }
  return { demo, owner, client, locks, plan, apply };
}

const distinct = (items, field: string) => new Set(items.map((item) => item[field])).size;

test("a lock is found by name, id, hardware ID or group, and never guessed", async () => {
  const { client, locks, plan } = await site();
  await client.groups.create("Empty");
  const { rows } = plan(
    "UNIT  1,,A",
    `${locks[1].id},,B`,
    `${locks[2].hardware_id.toLowerCase()},,C`,
    "Gate,south,D",
    ",North,E",
    "Gate,,F",
    "Unit 1,South,G",
    "constructor,,H",
    ",West,I",
    ",Empty,J"
  );
  const [one, two, northGate, southGate] = locks.map(({ id }) => id);
  expect(rows.slice(0, 5).map((row) => row.new_lock_ids)).toEqual([
    [one],
    [two],
    [northGate],
    [southGate],
    [northGate, one, two],
  ]);
  expect(rows.slice(5).map((row) => row.problem)).toEqual([
    expect.stringMatching(/2 locks are called "Gate".*in North.*in South/),
    'The lock "Unit 1" is not in the group "South".',
    'You have no lock called "constructor".',
    'You have no group called "West".',
    'The group "Empty" has no locks.',
  ]);
});

test("planning writes nothing, and a row with a problem is left out at all its locks", async () => {
  const { owner, client, locks, plan, apply } = await site();
  await owner.givePin([locks[1].id], "Old", "482915");
  const rows = [
    ",North,Taken,,482915",
    "Unit 1,,First,,482915",
    "Unit 1,,Second,,482915",
    "Unit 1,,Weak,,123456",
    "Unit 1,,Gone,,,,2020-01-01",
  ];
  expect(plan(...rows).rows.map((row) => row.problem)).toEqual([
    "This PIN is already used on Unit 2, by Old.",
    null,
    "This PIN is already used on Unit 1, by First in line 3.",
    expect.stringContaining("sequential"),
    "This access has already ended.",
  ]);
  expect(client.store.getState().unsent).toBe(0);
  expect(await apply(...rows)).toMatchObject([{ holder_name: "First", lock_id: locks[0].id }]);
});

test("a person gets one PIN and one id, namesakes stay two, and dates are each door's own", async () => {
  const { apply } = await site();
  const grants = await apply(
    "Unit 1,,Kim Lee,+44 20 7946 0000,,,2090-01-01 12:00",
    "Unit 2,,kim lee,+44-20-7946-0000,,,2090-01-01 12:00",
    "Unit 1,,Kim Lee,other@example.com"
  );
  for (const field of ["pin", "person_id"]) {
    expect([distinct(grants.slice(0, 2), field), distinct(grants, field)], field).toEqual([1, 2]);
  }
  expect(grants[0].valid_to - grants[1].valid_to).toBe(9 * 3_600_000);
});

test("a second import makes no doubles, and extends a person's PIN to a new lock", async () => {
  const { client, locks, plan, apply } = await site();
  const rows = [
    ",North,Kim,,,,,mon-fri 09:00-17:00",
    "Unit 1,,Dana,,591837",
    "Unit 1,,Dana,,591837",
  ];
  const first = plan(...rows);
  expect(first).toMatchObject({ counts: { new: 2, existing: 1, problem: 0 }, grants: 4 });
  const [kim] = await applyImport(client, first);
  expect(plan(...rows)).toMatchObject({ counts: { existing: 3 }, grants: 0 });
  await expect(applyImport(client, first)).rejects.toThrow();

  await client.locks.move([locks[3].id], await client.groups.ensure("North"));
  expect(await apply(...rows)).toMatchObject([
    {
      lock_id: locks[3].id,
      pin: client.grants.pinOf(kim),
      person_id: client.grants.find(kim).person_id,
    },
  ]);
});

test("a row never changes a saved grant, and says so when it undoes a revocation", async () => {
  const { client, plan, apply } = await site();
  const [dana] = await apply("Unit 1,,Dana,,591837");
  expect(plan("Unit 1,,Dana,,482915", "Unit 1,,Dana,,,,2090-01-01").rows).toMatchObject([
    { problem: expect.stringContaining("already has access to Unit 1 with another PIN") },
    { problem: expect.stringContaining("at other times (always)") },
  ]);
  await client.grants.revoke([dana.id]);
  const [again] = plan("Unit 1,,Dana").rows;
  expect(again).toMatchObject({ outcome: "new", warnings: [expect.stringContaining("revoked")] });
  expect(again.draft.pin).not.toBe("591837");
});

test("a name alone does not let a saved PIN open more doors, or pick between namesakes", async () => {
  const { owner, locks, plan } = await site();
  await owner.givePin([locks[0].id], "Sam", "482915");
  const [row] = plan("Unit 2,,Sam").rows;
  expect(row.draft.pin).not.toBe("482915");
  expect(row.warnings).toEqual([expect.stringContaining("taken to be")]);
  await owner.givePin([locks[2].id], "Sam", "591837");
  expect(plan("Unit 2,,Sam", "Unit 1,,Sam").rows).toMatchObject([
    { problem: expect.stringContaining("2 people") },
    { outcome: "existing" },
  ]);
});

test("20,000 rows get distinct PINs and a capacity warning, and more grants are refused", async () => {
  const { plan } = await site();
  const stated = (n: number) => (n >= 10_000 ? `${String(n).slice(1)}52` : "");
  const { rows } = plan(
    ...Array.from({ length: 20_000 }, (_, n) => `Unit 1,,Guest ${n},,${stated(n)}`)
  );
  expect(new Set(rows.map((row) => row.draft.pin)).size).toBe(20_000);
  expect([rows[249].warnings, rows[250].warnings]).toEqual([[], [expect.stringContaining("full")]]);
  expect(() => plan(...Array.from({ length: 7000 }, (_, n) => `,North,Guest ${n}`))).toThrow(
    /at most 20000/
  );
});
