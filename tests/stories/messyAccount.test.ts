import { selectLostPhone } from "@smartlock/client";
import { newSetupCode, readSetupCode, sealJson, toBase64 } from "@smartlock/protocol";
import { describe, expect, it } from "vitest";
import { giveInstantCode, messyAccount } from "./messyAccount";
import {
  addDoors,
  addTag,
  editPerson,
  everywhere,
  givePass,
  grantAt,
  pinOpens,
} from "./peopleSteps";
import { apiAs, problemsOf } from "./steps";

const progressOf = (phone) => selectLostPhone(phone.state);
const namesOf = (list) => list.map(({ name }) => name);

/** The first device is lost, and `owner` has shut it out. `restore` goes back to before that. */
async function afterLockOut() {
  const account = await messyAccount();
  const { world, sync, helper } = account;
  const owner = await account.device();
  await sync(owner);
  const restoreBackup = await account.backUp();
  const password = "another good password";
  await owner.act((client) =>
    client.account.lockOutLostPhone({ password: owner.password }, password)
  );
  owner.password = password;
  await sync(owner);
  async function restore() {
    await restoreBackup();
    await world.settle(35_000);
    for (const phone of [owner, helper]) {
      await expect(sync(phone)).rejects.toMatchObject({ code: "signed_out" });
      await phone.signIn();
    }
    await sync(owner);
  }
  return { ...account, owner, restore };
}

describe("a lost phone in an account that uses everything", () => {
  it("knows no PIN or instant code that opens, after a restore and a helper's round", async () => {
    const { world, sync, restore, owner, helper, people, locks, hut } = await afterLockOut();
    const { id: stay } = grantAt(owner, people.guest, hut);
    const instantCode = owner.client.grants.pinOf(stay);
    const { pinsToReplace, helpers } = progressOf(owner);
    expect(namesOf(pinsToReplace)).toEqual(["Ada", "Ada", "Dana", "Ines", "Pia"]);
    expect(helpers).toMatchObject([{ email: helper.email }]);
    await expect(giveInstantCode(owner, "Ola", hut)).rejects.toThrow("not confirmed its new key");
    const grantIds = pinsToReplace.flatMap(({ grants }) => grants.map(({ id }) => id));
    await owner.act(({ grants }) => grants.replacePins(grantIds));
    await sync(owner);
    await restore();
    expect(namesOf(progressOf(owner).locks)).toEqual(["Hut"]);
    expect(pinOpens(locks, "482915")).toEqual([false, true, false, false]);

    await world.jumpTo("2027-03-08T18:00Z");
    expect(hut.door.keypad(instantCode)).toBe(true);
    hut.door.set({ in_range: true });
    owner.radio.setState("off");
    await sync(helper, owner);
    expect(progressOf(owner).remaining).toBeNull();
    expect(pinOpens(locks, "482915")).toEqual([false, false, false, false]);
    expect(pinOpens(locks, owner.client.people.pinOf(people.ada))).toEqual([
      true,
      true,
      true,
      true,
    ]);
    expect(
      [instantCode, owner.client.grants.pinOf(stay)].map((pin) => hut.door.keypad(pin))
    ).toEqual([false, true]);
  });

  const to = "2027-04-01T10:00";
  it.each([
    ["an extension", (owner, id) => owner.act(({ people }) => people.extend([id], to))],
    ["a new stay", (owner, id, hall) => givePass(owner, { id }, [hall], { schedule: { to } })],
    [
      "access after a revocation",
      async (owner, id, hall) => {
        await everywhere(owner, "revoke", id);
        await givePass(owner, { id }, [hall], { methods: ["pin"] });
      },
    ],
  ])("does not get an expired person's PIN back by %s", async (_, bringBack) => {
    const { sync, owner, people, hall } = await afterLockOut();
    const [id, known] = [people.expired, "730164"];
    await expect(givePass(owner, { id, pin: known }, [hall])).rejects.toThrow("a phone was lost");
    await bringBack(owner, id, hall);
    await sync(owner);
    const pins = [known, owner.client.people.pinOf(id)];
    expect(pins.map((pin) => hall.door.keypad(pin))).toEqual([false, true]);
    expect(namesOf(progressOf(owner).pinsToReplace)).not.toContain("Eve");
  });

  it("is said to know a tag, at a later door too, until that is replaced", async () => {
    const { sync, owner, people, locks } = await afterLockOut();
    expect(progressOf(owner).summary).toContain("The tags of 1 person could be copied");
    const gate = await owner.pair("Gate");
    await addDoors(owner, people.ada, [gate]);
    const earlier = locks.map((lock) => grantAt(owner, people.ada, lock).id);
    await owner.act(({ grants }) => grants.revoke(earlier));
    await sync(owner);
    expect(progressOf(owner).knownTags).toMatchObject([{ id: people.ada }]);

    const remove_credentials = grantAt(owner, people.ada, gate).credentials.map(({ id }) => id);
    await editPerson(owner, people.ada, { remove_credentials });
    await addTag(owner, people.ada, gate, "04B2");
    await sync(owner);
    expect([gate.door.tag("04A1"), gate.door.tag("04B2")]).toEqual([false, true]);
    expect(progressOf(owner).knownTags).toEqual([]);
  });

  it("loses its key to a hub with the hub's new code, also after a restore, and no PIN is touched", async () => {
    const { world, sync, restore, owner, hub, flat } = await afterLockOut();
    const { setupCode: oldCode } = hub.running.hub;
    await owner.act(({ hubs }) => hubs.link(oldCode, "Renamed"));
    expect(namesOf(progressOf(owner).hubs)).toEqual(["Renamed"]);

    await expect(hub.start(newSetupCode(world.random))).rejects.toThrow("not this hub");
    flat.door.commands = [];
    const { setupCode } = (await hub.start(oldCode)).running.hub;
    expect((await hub.start(oldCode)).running.hub.setupCode).toBe(setupCode);
    const id = await owner.act(({ hubs }) => hubs.link(setupCode));
    await sync(owner);
    await restore();
    expect([progressOf(owner).hubs, problemsOf(owner, flat), flat.door.writes]).toEqual([
      [],
      [],
      [],
    ]);
    expect(await owner.act(({ hubs }) => hubs.unpairedLocks(id))).toEqual([]);

    const { key, hardwareId: scope } = readSetupCode(oldCode);
    const order = { id, challenge: null, order: { op: "list" } };
    const envelope = toBase64(sealJson({ key, purpose: "hub-order", scope }, order, world.random));
    await expect(apiAs(world, owner)("orderHub", { id, body: { envelope } })).rejects.toThrow(
      "did not respond"
    );
  });
});
