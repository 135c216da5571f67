import { expect, test } from "vitest";
import { importScene, outcomes, ownFile } from "./importSteps";
import { edit, revoke } from "./steps";

const bookings = (...rows) =>
  ["Booking code,Listing,Guest,Arrival,Departure,Status", ...rows].join("\n");

test("a corrected name or contact is kept, and adds nobody", async () => {
  const { owner, apply } = await importScene("Flat 1", "Flat 2");
  const rows = ["Flat 1,,Jon Smyth,jon@exmaple.com", "Flat 2,,Ana"];
  const { grants } = await apply(ownFile(...rows));
  await owner.act(({ people }) =>
    people.edit(grants[0].person_id, { name: "John Smith", contact: "john@example.com" })
  );
  await owner.act(({ people }) => people.edit(grants[1].person_id, { name: "Anna" }));

  expect(outcomes(await apply(ownFile(...rows)))).toEqual(["existing", "existing"]);
  const later = await apply(ownFile(`${rows[0]},,,2030-01-01`, "Flat 2,,Anna,anna@example.com"));
  expect(outcomes(later)).toEqual(["changed", "changed"]);
  expect(grants.map(({ id }) => owner.grant(id))).toMatchObject([
    { holder_name: "John Smith", contact: "john@example.com", valid_to: expect.any(Number) },
    { holder_name: "Anna", contact: "anna@example.com" },
  ]);
});

test("someone who came from no file, and was corrected, is not added again unasked", async () => {
  const { world, owner, locks, apply } = await importScene("Flat 1");
  const typeIn = async (name, contact, pin) =>
    owner.grant(await owner.give(locks[0], name, { pin, contact })).person_id;
  const jon = await typeIn("Jon", "jon@example.com", "482915");
  const ana = await typeIn("Ana", "ana@exmaple.com", "591837");
  await typeIn("Bo", "bo@example.com", "730461");
  await world.settle(5000);
  await owner.act(({ people }) => people.edit(jon, { name: "John" }));
  await owner.act(({ people }) => people.edit(ana, { contact: "ana@example.com" }));
  const file = ownFile(
    "Flat 1,,Jon,jon@example.com",
    "Flat 1,,Ana,ana@exmaple.com",
    "Flat 1,,Bo's son,bo@example.com"
  );
  expect(outcomes(await apply(file))).toEqual(["(new)", "(new)", "new"]);
});

test.each([true, false])("whoever was ended or revoked stays out (update: %s)", async (update) => {
  const { world, owner, locks, apply } = await importScene("Flat 1");
  const typed = await owner.give(locks[0], "Di", { pin: "482915" });
  const rows = [
    "Flat 1,,Ann,,591837",
    "Flat 1,,Bo,bo@example.com,",
    "Flat 1,,Cy,,",
    "Flat 1,,Di,,",
  ];
  const [ann, bo, cy] = (await apply(ownFile(...rows))).grants;
  await revoke(owner, ann.id);
  await revoke(owner, typed);
  await owner.act(({ people }) => people.revoke([bo.person_id]));
  await edit(owner, cy.id, { schedule: { to: "2029-03-02T12:00" } });
  await world.jumpTo("2029-03-08T09:00Z");

  const same = await apply(ownFile(...rows), { update });
  expect(outcomes(same)).toEqual(["(new)", "(new)", "existing", "(new)"]);
  await apply(ownFile(...rows.map((row) => `${row},,2031-01-01`)), { update });
  expect(owner.lock(locks[0]).people).toBe(0);
});

test("an early check-in outlasts an extension, and a late check-out is not undone", async () => {
  const { owner, apply } = await importScene("Loft");
  const file = (day) =>
    bookings(
      `BK-1001,Loft,Ann,2029-05-01,2029-05-${day}`,
      `BK-1002,Loft,Bo,2029-06-01,2029-06-${day}`
    );
  const [ann, bo] = (await apply(file("04"))).grants;
  await edit(owner, ann.id, { schedule: { from: "2029-05-01T12:00" } });
  await edit(owner, bo.id, { schedule: { to: "2029-06-07T18:00" } });
  expect(outcomes(await apply(file("06")))).toEqual(["changed", "(changed)"]);
  expect([owner.grant(ann.id), owner.grant(bo.id)]).toMatchObject([
    { valid_from: Date.parse("2029-05-01T10:00Z"), valid_to: Date.parse("2029-05-06T09:00Z") },
    { valid_to: Date.parse("2029-06-07T16:00Z") },
  ]);
});

test("a guest who is moved to another flat and back keeps their PIN", async () => {
  const { locks, apply } = await importScene("Loft", "Attic");
  const file = (flat) => bookings(`BK-1001,${flat},Ann,2029-02-27,2029-03-04`);
  const [{ pin }] = (await apply(file("Loft"))).grants;
  for (const flat of ["Attic", "Loft"]) {
    expect(outcomes(await apply(file(flat)))).toEqual(["changed"]);
    expect(locks.map(({ door }) => door.keypad(pin))).toEqual([flat === "Loft", flat === "Attic"]);
  }
});

test("a guest who cancels and books the same nights again gets in", async () => {
  const { locks, apply } = await importScene("Loft");
  const stay = "Loft,Ann,2029-02-27,2029-03-04";
  await apply(bookings(`BK-1001,${stay}`));
  const later = await apply(bookings(`BK-1001,${stay},Cancelled`, `BK-1002,${stay}`));
  expect(outcomes(later)).toEqual(["cancelled", "new"]);
  expect(locks[0].door.keypad(later.grants[0].pin)).toBe(true);
});

test("a typed list cancels only from the list that it continues", async () => {
  const { apply, plan } = await importScene("Gate");
  const list = (...names) => ownFile(...names.map((name) => `Gate,,${name}`));
  await apply(list("Ann", "Bo", "Cy", "Cleaner"));
  expect(outcomes(await apply(list("Di", "Cleaner")))).toEqual(["new", "existing"]);
  expect((await plan(list("Ann", "Bo", "Cleaner"))).rows.slice(3)).toMatchObject([
    { name: "Cy", outcome: "cancelled", ticked: true },
  ]);
  const mistyped = `${list("Ann", "Bo", "Cleaner")}\nGaet,,Cy`;
  expect(outcomes(await plan(mistyped)).slice(3)).toEqual(["problem", "(cancelled)"]);
});

test("a coming stay with no code follows its guest to other dates", async () => {
  const { apply } = await importScene("Loft");
  await apply(ownFile("Loft,,Ann,,,2029-05-01,2029-05-04"));
  expect(outcomes(await apply(ownFile("Loft,,Ann,,,2029-06-01,2029-06-04")))).toEqual(["changed"]);
});

test("a row number does not pass one person's PIN to the next", async () => {
  const { apply } = await importScene("Gate");
  await apply("id,lock,name\n1,Gate,Ann\n2,Gate,Bo");
  expect((await apply("id,lock,name\n1,Gate,Bo\n2,Gate,Cy")).rows).toMatchObject([
    { name: "Bo", outcome: "existing" },
    { name: "Cy", outcome: "new" },
    { name: "Ann", outcome: "cancelled" },
  ]);
});
