/** One PIN opens many doors, so whoever could misdirect or read it at one would have them all. */
import { listPeople, peopleSharedWithOtherLocks, selectLostPhone } from "@smartlock/client";
import Sqlite from "better-sqlite3";
import { describe, expect, it } from "vitest";
import { openPerson } from "../../packages/client/src/keys/personSecrets";
import { restorableScene } from "../support/restorableScene";
import {
  addDoors,
  addTag,
  editPerson,
  everywhere,
  giveAda,
  givePass,
  grantAt,
  NEW_PIN,
  newPin,
  personOf,
  PIN,
  pinOpens,
  school,
  tagOpens,
} from "./peopleSteps";
import { apiAs, apiWith, keyringOf, noticesOf, sessionOf } from "./steps";

const BENS_PIN = "591837";

const sync = (phone) => phone.act((client) => client.sync());

const everythingOnServer = (world, phone) =>
  apiAs(world, phone)("changes", { query: { since: 0 } });

describe("someone who can write to the database", () => {
  async function adaAndBen() {
    const setting = await restorableScene("sqlite");
    const { owner, lock: hall, database } = setting;
    const vault = await owner.pair("Vault");
    const ada = await giveAda(owner, [vault]);
    const ben = await givePass(owner, { name: "Ben", pin: BENS_PIN }, [hall]);
    await sync(owner);
    const write = (statement) => new Sqlite(database.sqlite).exec(statement).close();
    return { ...setting, hall, vault, ada, ben, write };
  }

  it.each(["knows", "never saw"])(
    "cannot point a grant at another person, on a device that %s it",
    async (knowledge) => {
      const { owner, device, hall, vault, ada, ben, write } = await adaAndBen();
      write(`update grants set person_id = '${ben}', intent = json_set(intent, '$.person_id', '${ben}',
        '$.stamps.holder', '00ffffffff.00000001') where lock_id = '${vault.id}'`);
      const phone = knowledge === "knows" ? owner : await device();
      await sync(phone);
      await phone.act(({ grants }) => grants.markShared([phone.state.grants.get(vault.id)[0].id]));
      await sync(phone);

      await editPerson(phone, ben, { pin: NEW_PIN });
      await sync(phone);
      expect(pinOpens([hall, vault], NEW_PIN)).toEqual([true, false]);
      expect([personOf(phone, ben).lock_ids, vault.door.keypad(PIN)]).toEqual([[hall.id], true]);
      await everywhere(phone, "pause", ada);
      await sync(phone);
      expect(vault.door.keypad(PIN)).toBe(false);
    }
  );

  it("cannot pass one person's record off as another's, and a token alone saves none", async () => {
    const { world, owner, device, vault, ada, ben, write } = await adaAndBen();
    const [sealed] = (await everythingOnServer(world, owner)).people;
    await expect(
      apiWith(world, sessionOf(owner).token)("savePeople", {
        body: { saves: [{ ...sealed, replaces: null }] },
      })
    ).rejects.toThrow("does not hold the account's key");

    write(`update people set sealed = (select sealed from people where id = '${ben}')`);
    const tablet = await device();
    await sync(tablet);
    expect([vault.door.keypad(BENS_PIN), tablet.client.people.pinOf(ada)]).toEqual([false, PIN]);
    await everywhere(tablet, "pause", ada);
    await sync(tablet);
    await sync(owner);
    expect([vault.door.keypad(PIN), personOf(owner, ada).state]).toEqual([false, "paused"]);
  });
});

describe("after a lost phone", () => {
  const lockOut = (phone) =>
    phone.act(({ account }) =>
      account.lockOutLostPhone({ password: phone.password }, "another good password")
    );

  it("a known PIN is flagged at a door that is added later", async () => {
    const { owner, hall, lab } = await school();
    const ada = await giveAda(owner, [hall]);
    await lockOut(owner);
    await addDoors(owner, ada, [lab]);
    expect(noticesOf(owner, grantAt(owner, ada, lab).id)).toEqual(["lost_pin"]);
  });

  it("its keys read no new PIN or tag, though one lock was reset and another is being removed", async () => {
    const { world, owner, hall, lab, gym, locks } = await school();
    const ada = await giveAda(owner, locks);
    const [keyring, asLost] = [keyringOf(world, owner), owner.state.locks];
    lab.door.factoryReset();
    gym.door.set({ in_range: false });
    await world.settle(3000);
    await owner.act(({ locks }) => locks.remove(gym.id));
    await lockOut(owner);
    const pin = await newPin(owner, ada);
    await addTag(owner, ada, hall, "04A1");

    const { grants, people } = await everythingOnServer(world, owner);
    const read = [...grants, ...personOf(owner, ada).grants].flatMap((grant) => [
      keyring.openPin(asLost.get(grant.lock_id), grant),
      ...grant.credentials.map((tag) => keyring.openTag(asLost.get(grant.lock_id), grant.id, tag)),
    ]);
    expect(read.filter((secret) => secret && secret !== PIN)).toEqual([]);
    expect(people.map((person) => openPerson(keyring, person))).toEqual([null]);

    await owner.pair("Lab", { door: lab.door });
    expect([lab.door.keypad(PIN), lab.door.keypad(pin), lab.door.tag("04A1")]).toEqual([
      false,
      true,
      true,
    ]);
    expect(selectLostPhone(owner.state).pinsToReplace).toEqual([]);
  });

  it("a typed PIN is refused until the lock has a new key", async () => {
    const { world, owner, hall } = await school();
    const ada = await giveAda(owner, [hall]);
    const { adapter } = owner.network;
    owner.network.adapter = (request) => {
      if (request.url.endsWith(`${hall.id}/key`)) owner.setOnline(false);
      return adapter(request);
    };
    await lockOut(owner);
    await expect(editPerson(owner, ada, { pin: NEW_PIN })).rejects.toThrow("has no new key yet");
    await everywhere(owner, "pause", ada);
    await world.settle(2000);
    expect(hall.door.keypad(PIN)).toBe(false);
  });
});

describe("a transferred lock", () => {
  async function handOver(from, to, lock) {
    const { id } = await from.act(({ transfers }) => transfers.send(lock.id, to.email));
    await to.act(({ transfers }) => transfers.accept(id));
    await to.act((client) => client.sync());
  }

  async function sold() {
    const setting = await school();
    const { world, owner, hall, lab, gym, locks } = setting;
    const ada = await giveAda(owner, locks);
    const tag = await addTag(owner, ada, hall, "04A1");
    await everywhere(owner, "pause", ada);
    const buyer = await world.phone("buyer@example.com");
    for (const lock of [lab, gym]) await handOver(owner, buyer, lock);
    return { ...setting, buyer, ada, tag };
  }

  it("is known beforehand to show PINs that open the seller's other doors", async () => {
    const { owner, hall, lab } = await school();
    await giveAda(owner, [hall, lab]);
    await givePass(owner, { name: "Ben" }, [lab]);
    expect(peopleSharedWithOtherLocks(owner.state, [lab.id])).toMatchObject([{ name: "Ada" }]);
    expect(peopleSharedWithOtherLocks(owner.state, [hall.id, lab.id])).toEqual([]);
  });

  it("keeps its people, whom each owner then edits at their own doors", async () => {
    const { owner, buyer, ada, tag, locks } = await sold();
    expect(listPeople(buyer.state)).toMatchObject([{ name: "Ada", state: "paused" }]);
    await everywhere(buyer, "resume", ada);
    const shed = await buyer.pair("Shed");
    await addDoors(buyer, ada, [shed]);
    await everywhere(owner, "revoke", ada);
    expect(pinOpens([...locks, shed])).toEqual([false, true, true, true]);
    expect(tagOpens([...locks, shed], "04A1")).toEqual([false, true, true, true]);
    await editPerson(buyer, ada, { remove_credentials: [tag] });
    expect(tagOpens([...locks, shed], "04A1")).not.toContain(true);
  });

  it("that comes back brings the other owner's tag to no other door", async () => {
    const { owner, buyer, ada, hall, lab } = await sold();
    await addTag(buyer, ada, lab, "0BAD");
    await handOver(buyer, owner, lab);
    await everywhere(owner, "resume", ada);
    expect(tagOpens([hall, lab], "0BAD")).toEqual([false, true]);
    await everywhere(owner, "revoke", ada);
    expect(pinOpens([hall, lab])).toEqual([false, false]);
  });

  it("that comes back with a new grant for the person brings its tag to no other door", async () => {
    const { owner, buyer, ada, hall, lab } = await sold();
    await everywhere(buyer, "revoke", ada);
    await givePass(buyer, { id: ada, pin: NEW_PIN }, [lab]);
    await addTag(buyer, ada, lab, "0BAD");
    await handOver(buyer, owner, lab);
    await everywhere(owner, "resume", ada);
    expect(tagOpens([hall, lab], "0BAD")).toEqual([false, true]);
    expect(pinOpens([hall, lab], NEW_PIN)).toEqual([false, true]);
  });
});
