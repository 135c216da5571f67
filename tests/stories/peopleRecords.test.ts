/** A person's record through restores, key changes, lockdowns and a full account. */
import { PERSON_BYTES } from "@smartlock/domain";
import Sqlite from "better-sqlite3";
import { expect, it, onTestFinished } from "vitest";
import { freshDatabase } from "../../packages/server/test/support/backend";
import { pairedHubScene } from "../hub/scriptedLock";
import { restorableScene } from "../support/restorableScene";
import {
  addDoors,
  addTag,
  editAtDoor,
  editPerson,
  everywhere,
  giveAda,
  givePass,
  grantAt,
  idsOf,
  NEW_PIN,
  newPin,
  personOf,
  PIN,
  pinOpens,
  school,
  tagOpens,
} from "./peopleSteps";
import { remotePhone, unlock, walkUp } from "./steps";

it("keeps a new PIN, a lost tag and a revocation through a restore that a stale device meets first", async () => {
  const { owner, device, backUp, lock: hall } = await restorableScene("sqlite");
  const lab = await owner.pair("Lab");
  const sync = (phone) => phone.act((client) => client.sync());
  const ada = await giveAda(owner, [hall]);
  const ben = await givePass(owner, { name: "Ben", pin: "591837" }, [hall]);
  const tag = await addTag(owner, ada, hall, "04A1");
  await sync(owner);
  const restore = await backUp();
  await editPerson(owner, ada, { pin: NEW_PIN, note: "Year 4", remove_credentials: [tag] });
  await everywhere(owner, "revoke", ben);
  await sync(owner);

  await restore();
  const tablet = await device(undefined, { radio: { state: "off" } });
  await sync(tablet);
  for (const id of [ada, ben]) await addDoors(tablet, id, [lab]);
  await sync(tablet);
  await sync(owner).catch(() => {});
  await owner.signIn();
  for (const phone of [owner, owner, tablet]) await sync(phone);
  expect(pinOpens([hall, lab], NEW_PIN)).toEqual([true, true]);
  expect([...pinOpens([hall, lab], "591837"), ...tagOpens([hall, lab], "04A1")]).not.toContain(
    true
  );
  expect([personOf(tablet, ada).note, personOf(tablet, ben).state]).toEqual(["Year 4", "revoked"]);
});

it("passes a key change that only an app user carries, with two stays, a tag and a switch", async () => {
  const { world, owner, hall, lab } = await school();
  const guest = await remotePhone(world, "ada@example.com");
  const ada = await giveAda(owner, [hall, lab], { schedule: { to: "2027-03-02" } });
  await editPerson(owner, ada, { invite_email: guest.email });
  await addTag(owner, ada, lab, "04A1");
  await editAtDoor(owner, ada, hall, { methods: ["nfc", "ble"] });
  await givePass(owner, { id: ada }, [hall], { schedule: { from: "2027-03-05" } });
  owner.radio.setState("off");
  await owner.act(({ locks }) => locks.changeKey(hall.id));
  const { key_id } = owner.lock(hall);
  await walkUp(world, guest);
  expect(owner.lock(hall)).toMatchObject({ door_key_id: key_id, problems: [] });
  expect(await unlock(guest, hall)).toMatchObject({ open: true });
  expect([hall.door.tag("04A1"), hall.door.keypad(PIN)]).toEqual([true, false]);
});

it("exempts a person from a lockdown at a door that they are given during it", async () => {
  const { owner, hall, lab, locks } = await school();
  const ada = await giveAda(owner, [hall]);
  const ben = await givePass(owner, { name: "Ben", pin: NEW_PIN }, [hall]);
  await owner.act(({ lockdown }) => lockdown.start(idsOf(locks), [ada]));
  for (const id of [ada, ben]) await addDoors(owner, id, [lab]);
  expect(pinOpens(locks)).toEqual([true, true, false]);
  expect(pinOpens(locks, NEW_PIN)).toEqual([false, false, false]);
  expect([ada, ben].map((id) => grantAt(owner, id, lab).status.kind)).toEqual([
    "active",
    "locked_down",
  ]);
});

it("gives a Matter lock the PIN of a person who also has a tag and an account, for two stays", async () => {
  const { world, owner, lock, door } = await pairedHubScene();
  await walkUp(world, owner);
  const hall = await owner.pair("Hall");
  const ada = await giveAda(owner, [hall], { schedule: { to: "2027-03-02" } });
  await editPerson(owner, ada, { invite_email: "ada@example.com" });
  await addTag(owner, ada, hall, "04A1");
  await addDoors(owner, ada, [lock]);
  await givePass(owner, { id: ada }, [lock], {
    schedule: { from: "2027-03-02", to: "2027-03-06" },
  });
  expect([door.keypad(PIN), owner.lock(lock).problems]).toEqual([true, []]);
  await world.jumpTo("2027-03-02T12:00:00Z");
  expect([door.keypad(PIN), door.users.size]).toEqual([true, 1]);
  await everywhere(owner, "pause", ada);
  expect(door.keypad(PIN)).toBe(false);
  await everywhere(owner, "resume", ada);
  await world.jumpTo("2027-03-04T12:00:00Z");
  expect(door.keypad(PIN)).toBe(true);
  const pin = await newPin(owner, ada);
  expect([door.keypad(PIN), door.keypad(pin)]).toEqual([false, true]);
  expect(personOf(owner, ada).grants.filter(({ synced }) => !synced)).toEqual([]);
});

it("refuses more doors for a record at its largest, and still revokes the person", async () => {
  const { world, owner, hall, lab } = await school();
  const ada = await giveAda(owner, [hall]);
  const usual = { ...PERSON_BYTES };
  onTestFinished(() => void Object.assign(PERSON_BYTES, usual));
  PERSON_BYTES.toGrow = 100;
  await expect(addDoors(owner, ada, [lab])).rejects.toThrow("as many doors and stays");
  await everywhere(owner, "revoke", ada);
  expect([hall.door.keypad(PIN), personOf(await remotePhone(world), ada).state]).toEqual([
    false,
    "revoked",
  ]);
});

it("carries a lost tag and a pause to the door while the account is full", async () => {
  const database = await freshDatabase("sqlite");
  const { world, owner, hall } = await school({ server: { database } });
  const ada = await giveAda(owner, [hall]);
  const tag = await addTag(owner, ada, hall, "04A1");
  const tablet = await remotePhone(world);
  new Sqlite(database.sqlite).exec("update storage_used set bytes = 1e15").close();
  await editPerson(tablet, ada, { remove_credentials: [tag] });
  expect(hall.door.tag("04A1")).toBe(false);
  await everywhere(tablet, "pause", ada);
  expect([hall.door.keypad(PIN), tablet.state.unsent]).toEqual([false, 0]);
  await givePass(tablet, { name: "Ben" }, [hall]);
  expect(tablet.state.unsent).toBe(1);
});

it.each([1, 2, 3])(
  "finishes or drops a new PIN whose saving is cut off at write %i",
  async (last) => {
    const { world, owner, locks } = await school();
    const ada = await giveAda(owner, locks);
    let writes = 0;
    owner.storageFault = () => (++writes > last ? "die" : null);
    await editPerson(owner, ada, { pin: NEW_PIN }).catch(() => {});
    owner.storageFault = null;
    await owner.launch();
    await world.settle(3000);
    expect(pinOpens(locks, owner.client.people.pinOf(ada))).toEqual([true, true, true]);
  }
);
