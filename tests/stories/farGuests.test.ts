import { expect, test } from "vitest";
import { ALWAYS } from "../support/phone";
import { importScene, outcomes } from "./importSteps";
import { edit, walkUp } from "./steps";

const bookings = (...stays) =>
  [
    "Confirmation code,Guest name,Listing,Start date,End date",
    ...stays.map(([name, listing, from, to]) =>
      [`HM-${name}`, name, listing, `2029-03-0${from}`, `2029-03-0${to}`].join()
    ),
  ].join("\n");

/** A street door and three flats with no gateway, on 1 March at 10:00. */
async function building() {
  const names = ["Street door", "Flat 1", "Flat 2", "Flat 3"];
  const scene = await importScene(...names.map((name) => [name, { group: "Quay" }]));
  const { world, owner, locks } = scene;
  await owner.act((client) => client.locks.setEntrance(locks[0].id, true));
  const offerFor = (id) => owner.client.instant.offerFor(id);
  return {
    ...scene,
    offerFor,
    opens: (code) => locks.map(({ door }) => door.keypad(code)),
    async leave() {
      owner.radio.setState("off");
      await world.settle(3000);
    },
    async takeCode(grantId) {
      const { offer } = offerFor(grantId);
      const [id] = await owner.act(({ instant }) => instant.replace({ [grantId]: offer }));
      return { id, offer, code: owner.client.grants.pinOf(id) };
    },
    at: (index, { grants }) => grants.filter(({ lock_id }) => lock_id === locks[index].id),
  };
}

test("a listing that is called after its building and flat needs no matching", async () => {
  const { plan, locks } = await building();
  const { rows } = await plan(
    bookings(
      ["Ada", "Quay Flat 1", 2, 4],
      ["Ben", "Flat 2 (Quay)", 2, 4],
      ["Cem", "quay – flat 3", 2, 4],
      ["Dag", "Mill Flat 3", 2, 4]
    )
  );
  expect(rows.map(({ lock_ids }) => lock_ids[0])).toEqual([
    ...locks.slice(1).map(({ id }) => id),
    undefined,
  ]);
});

test("a third guest with the same dates gets through the street door, and the next file still moves their stay", async () => {
  const { world, apply, plan, leave, takeCode, at, opens } = await building();
  await leave();
  const stays = ["Ada", "Ben", "Cem"].map((name, index) => [name, `Flat ${index + 1}`, 2, 4]);
  const codes = [];
  for (const { id } of at(0, await apply(bookings(...stays)))) codes.push(await takeCode(id));
  expect(codes.map(({ offer }) => [offer.widens, ...offer.differences])).toEqual([
    [false],
    [false],
    [true, "ends later"],
  ]);
  await world.jumpTo("2029-03-02T14:00Z");
  for (const { code } of codes) expect(opens(code)).toEqual([true, false, false, false]);

  expect((await plan(bookings(...stays))).rows.flatMap(({ warnings }) => warnings)).toEqual([]);
  stays[2][3] = 8;
  expect(outcomes(await plan(bookings(...stays)))).toEqual(["existing", "existing", "changed"]);
});

test.each([
  ["just imported", 0, false],
  ["in place for hours", 3, true],
])(
  "the code is tonight's PIN at a street door in reach, unless one is in use: %s",
  async (_, hours, isKept) => {
    const { world, locks, apply, takeCode, at, opens } = await building();
    locks[1].door.set({ in_range: false });
    await world.jumpTo("2029-03-01T16:00Z");
    const [flat] = at(1, await apply(bookings(["Ada", "Flat 1", 1, 4])));
    await world.jumpTo(`2029-03-01T${16 + hours}:10Z`);
    const { code } = await takeCode(flat.id);
    expect([opens(code), opens(flat.pin)]).toEqual([
      [!isKept, true, false, false],
      [isKept, false, false, false],
    ]);
  }
);

test.each(["an instant code", "a PIN on the lock"])(
  "a longer stay with %s is offered a new code",
  async (kind) => {
    const { world, owner, apply, leave, takeCode, offerFor, at, opens } = await building();
    if (kind === "an instant code") await leave();
    const [flat] = at(1, await apply(bookings(["Ada", "Flat 1", 1, 4])));
    const first =
      kind === "an instant code" ? await takeCode(flat.id) : { ...flat, code: flat.pin };
    await leave();
    await world.jumpTo("2029-03-01T18:00Z");
    expect([opens(first.code)[1], offerFor(first.id)]).toEqual([true, null]);

    await world.jumpTo("2029-03-03T08:00Z");
    await apply(bookings(["Ada", "Flat 1", 1, 7]));
    const second = await takeCode(first.id);
    const both = () => [first, second].map(({ code }) => opens(code)[1]);
    expect(both()).toEqual([true, true]);
    await world.jumpTo("2029-03-07T09:30Z");
    expect(both()).toEqual([false, true]);
    await walkUp(world, owner);
    expect(both()).toEqual([false, true]);
    await world.jumpTo("2029-03-07T10:00Z");
    expect(both()).toEqual([false, false]);
  }
);

test("an early arrival is told that a new code would open no earlier", async () => {
  const { owner, apply, leave, takeCode, offerFor, at } = await building();
  await leave();
  const { id } = await takeCode(at(1, await apply(bookings(["Ada", "Flat 1", 2, 4])))[0].id);
  await edit(owner, id, { schedule: { from: "2029-03-02T12:00" } });
  expect(offerFor(id).reason).toMatch(/early arrival.*opens once/);
});

test("a plumber gets a code while the lock has not heard of a new check-in time", async () => {
  const { owner, locks, leave, takeCode, opens } = await building();
  await leave();
  await owner.act((client) => client.locks.changeSettings([locks[1].id], { check_in: "16:00" }));
  const schedule = { ...ALWAYS, once: true };
  const { id, code } = await takeCode(
    await owner.give(locks[1], "Plumber", { pin: "482915", schedule })
  );
  expect([owner.grant(id).status.kind, opens(code)[1]]).toEqual(["instant", true]);
});

test("a code for an added door leaves the street door its code", async () => {
  const { world, owner, locks, apply, takeCode, at, opens } = await building();
  for (const { door } of locks.slice(1)) door.set({ in_range: false });
  const [flat] = at(1, await apply(bookings(["Ada", "Flat 1", 2, 4])));
  const { code } = await takeCode(flat.id);
  const [added] = await owner.act(({ people }) =>
    people.addDoors([flat.person_id], { lock_ids: [locks[2].id] })
  );
  await takeCode(added);
  await world.jumpTo("2029-03-02T14:00Z");
  expect(opens(code)).toEqual([true, true, false, false]);
});

test("a code whose stay is cut short still opens, and is not called a new PIN", async () => {
  const { owner, apply, leave, takeCode, offerFor, at } = await building();
  await leave();
  const { id } = await takeCode(at(1, await apply(bookings(["Ada", "Flat 1", 2, 6])))[0].id);
  await apply(bookings(["Ada", "Flat 1", 2, 4]));
  expect([owner.grant(id).status.label, offerFor(id)]).toEqual(["Still opens", null]);
  expect(owner.grant(id).status.detail).not.toMatch(/new PIN/);
});

test("new check-in times move no stay that a later file repeats, only the end that it changes", async () => {
  const { owner, locks, apply, at } = await building();
  const file = (to) => bookings(["Ada", "Flat 1", 2, 4], ["Ben", "Flat 2", 2, to]);
  const [ben] = at(2, await apply(file(4)));
  const ids = locks.map(({ id }) => id);
  await owner.act((client) =>
    client.locks.changeSettings(ids, { check_in: "16:00", check_out: "10:00" })
  );
  expect(outcomes(await apply(file(4), { update: false }))).toEqual(["existing", "existing"]);
  expect(outcomes(await apply(file(6)))).toEqual(["existing", "changed"]);
  expect(owner.grant(ben.id)).toMatchObject({
    valid_from: ben.valid_from,
    valid_to: Date.parse("2029-03-06T09:00Z"),
  });
  expect((await apply(file(6))).rows).toMatchObject(
    Array(2).fill({ outcome: "existing", warnings: [] })
  );
});
