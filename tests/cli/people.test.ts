import { expect, onTestFinished, test } from "vitest";
import { startTestDemo } from "../acceptance/harnessDemo";
import { quickTerminal, setUpCommand } from "./terminal";

setUpCommand();

async function house() {
  const demo = await startTestDemo();
  onTestFinished(demo.close);
  const { email, pairLocks } = await demo.device();
  const locks = await pairLocks([
    ...["Street", "Flat1", "Flat2"].map((name) => ({ name, group: "House" })),
    { name: "Shed" },
  ]);
  const owner = await quickTerminal(demo.url).signIn(email);
  const doorsThat = (opens) =>
    locks.filter((lock) => opens(demo.simulator().lock(lock.hardware_id))).map(({ name }) => name);
  return { demo, owner, locks, doorsThat, openedBy: (pin) => doorsThat((l) => l.keypad(pin)) };
}

test("an entrance in no group comes with any lock", async () => {
  const { owner, openedBy } = await house();
  await owner.json("locks entrance Shed on");
  const { pin } = await owner.json("people give --name Ann --lock Flat1");
  expect(openedBy(pin)).toEqual(["Flat1", "Shed"]);
});

test("one PIN, one tag and one change reach all of a person's doors", async () => {
  const { demo, owner, locks, doorsThat, openedBy } = await house();
  expect(await owner.json("locks entrance Street on")).toMatchObject({ entrance: true });
  const stay = await owner.json(
    "people give --name Ann --contact +447700900123 --lock Flat1 --to 2090-03-01T11:00"
  );
  expect(stay).toMatchObject({ valid_to: "2090-03-01T11:00:00.000Z", synced: true });
  expect(openedBy(stay.pin)).toEqual(["Street", "Flat1"]);

  const second = await owner.json(
    "people give --name ann --lock Flat1 --from 2091-01-01 --pin auto --contact",
    "0044 7700 900123"
  );
  expect(second).toMatchObject({ person_id: stay.person_id, pin: stay.pin });
  expect(await owner.json("passes revoke", second.id)).toMatchObject({ revoked: true });

  const shed = demo.simulator().lock(locks[3].hardware_id);
  const enrolling = owner.json("tags enrol Ann --at Shed --label Blue");
  await expect.poll(() => shed.snapshot().enrolling, { timeout: 30_000 }).toBeTruthy();
  shed.tag("0400B1");
  expect(await enrolling).toMatchObject({ tags: [{ label: "Blue" }] });
  expect(doorsThat((lock) => lock.tag("0400B1"))).toEqual(["Street", "Flat1"]);
  expect(await owner.refusal("tags remove Ann Red")).toContain('"Blue"');
  expect(await owner.json("tags remove Ann blue")).toMatchObject({ tags: [], still_opens: false });
  expect(doorsThat((lock) => lock.tag("0400B1"))).toEqual([]);

  expect(await owner.json("people pause Ann")).toMatchObject([{ paused: true }]);
  expect(await owner.json("people give Ann --lock Shed")).toMatchObject({
    valid_to: stay.valid_to,
  });
  expect(openedBy(stay.pin)).toEqual([]);
  await owner.json("people resume", stay.person_id);
  await owner.json("passes edit", stay.id, "--add-lock", "Flat2", "--drop-lock", "Flat1");
  const { pin, note } = await owner.json("people edit Ann --pin auto --note Gardener");
  expect([note, ...openedBy(pin)]).toEqual(["Gardener", "Street", "Flat2", "Shed"]);
  expect(await owner.text("passes list Ann")).toContain("Flat2, Shed, Street");
}, 180_000);

test("a lock follows its group only when asked, and a namesake is pointed out", async () => {
  const { demo, owner, openedBy } = await house();
  const { pin, person_id } = await owner.json("people give --name Cleo --group House");
  expect((await owner.run("locks move Shed House")).stderr).toContain("not this lock: Cleo");
  expect(openedBy(pin)).not.toContain("Shed");
  await owner.json("locks move Shed House --with-access");
  await owner.json("locks move Flat1 Ungrouped --with-access");
  expect(openedBy(pin)).toEqual(["Street", "Flat2", "Shed"]);
  const fitted = await demo.sim.addLock();
  await owner.json("locks pair --name Flat3 --group House --with-access", fitted);
  expect(await demo.sim.keypad(fitted, pin)).toBe(true);

  expect(await owner.refusal("people give --name Bo")).toContain("--lock");
  const namesake = await owner.json("people give --name Cleo --lock Shed");
  const ambiguous = await owner.refusal("people revoke Cleo");
  expect(ambiguous).toContain("2 people are called");
  expect(ambiguous).toContain(`${person_id}  active  House (4 locks)`);
  expect((await owner.run("people revoke", person_id)).stderr).toContain("has the same name");
  expect([openedBy(pin), openedBy(namesake.pin)]).toEqual([[], ["Shed"]]);
  expect(await owner.json("people list")).toHaveLength(2);
}, 180_000);
