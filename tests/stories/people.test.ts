import { listPeople, sameAccessAs } from "@smartlock/client";
import { describe, expect, it } from "vitest";
import {
  addDoors,
  addTag,
  editAtDoor,
  editPass,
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
  revokeAtDoor,
  school,
  tagOpens,
} from "./peopleSteps";
import { enrol, remotePhone, unlock } from "./steps";

const stay = (from, to) => ({ schedule: { from: `2027-03-${from}`, to: `2027-03-${to}` } });
const mondays = (start, end) => ({ schedule: { weekly: [{ day: 1, start, end }] } });

describe("a person's doors", () => {
  it("are added with the person's pause and end date", async () => {
    const { world, owner, hall, lab } = await school();
    const ada = await giveAda(owner, [hall], stay("01", "03"));
    await everywhere(owner, "pause", ada);
    await addDoors(owner, ada, [lab]);
    expect(pinOpens([hall, lab])).toEqual([false, false]);
    await everywhere(owner, "resume", ada);
    expect(pinOpens([hall, lab])).toEqual([true, true]);
    await world.jumpTo("2027-03-04T09:00:00Z");
    expect(pinOpens([hall, lab])).toEqual([false, false]);
  });

  it("keep a pause of their own when the person is resumed", async () => {
    const { owner, lab, locks } = await school();
    const ada = await giveAda(owner, locks);
    await editAtDoor(owner, ada, lab, { paused: true });
    await everywhere(owner, "pause", ada);
    await everywhere(owner, "resume", ada);
    expect(pinOpens(locks)).toEqual([true, false, true]);
  });

  it("keep their hours for a colleague, and when access is given again", async () => {
    const { world, owner, hall, lab, locks } = await school();
    const ada = await giveAda(owner, [hall, lab], mondays("18:00", "20:00"));
    await everywhere(owner, "revoke", ada);
    const passes = sameAccessAs(personOf(owner, ada));
    await owner.act(({ people }) =>
      people.give(
        [{ id: ada }, { name: "Ben", pin: NEW_PIN }].map((person) => ({ person, passes }))
      )
    );
    expect(pinOpens(locks)).toEqual([false, false, false]);
    await world.jumpTo("2027-03-01T18:00:00Z");
    for (const pin of [PIN, NEW_PIN]) expect(pinOpens(locks, pin)).toEqual([true, true, false]);
  });

  it("show other times as an exception, until the times of all are next changed", async () => {
    const { owner, lab, locks } = await school();
    const ada = await giveAda(owner, locks);
    const exceptions = () => personOf(owner, ada).passes[0].exception_lock_ids;
    await editAtDoor(owner, ada, lab, mondays("18:00", "20:00"));
    expect([pinOpens(locks), exceptions()]).toEqual([[true, false, true], [lab.id]]);
    await editPass(owner, ada, mondays("08:00", "12:00"));
    expect([pinOpens(locks), exceptions()]).toEqual([[true, true, true], []]);
  });

  it("in two zones end at the same door time, and are extended as one", async () => {
    const { world, owner, hall } = await school();
    const tokyo = await owner.pair("Tokyo", { time_zone: "Asia/Tokyo" });
    const ada = await giveAda(owner, [hall], { schedule: { to: "2027-03-02T12:00" } });
    await addDoors(owner, ada, [tokyo]);
    await owner.act(({ people }) => people.extend([ada], "2027-03-03T12:00"));
    expect(personOf(owner, ada).passes).toHaveLength(1);
    await world.jumpTo("2027-03-03T02:00:00Z");
    expect(pinOpens([hall, tokyo])).toEqual([true, true]);
    await world.jumpTo("2027-03-03T04:00:00Z");
    expect(pinOpens([hall, tokyo])).toEqual([true, false]);
  });

  it("are refused times that can never open", async () => {
    const { owner, hall } = await school();
    const schedule = { ...stay("06", "07").schedule, ...mondays("08:00", "17:00").schedule };
    await expect(giveAda(owner, [hall], { schedule })).rejects.toThrow("would never open");
    expect(listPeople(owner.state)).toEqual([]);
  });
});

describe("one PIN", () => {
  it("serves a returning guest for two more stays, and opens nothing between them", async () => {
    const { world, owner, hall } = await school();
    const guest = await world.phone("ada@example.com");
    const person = { name: "Ada", pin: PIN, invite_email: guest.email };
    const ada = await givePass(owner, person, [hall], stay("01", "02"));
    await world.jumpTo("2027-03-04T09:00:00Z");
    await givePass(owner, { id: ada }, [hall], stay("05", "06"));
    await owner.give(hall, "Ada", { ...person, person_id: ada, ...stay("10", "11") });
    await owner.act(({ people }) => people.extend([ada], "2027-03-13"));
    for (const [day, opens] of [
      ["05", true],
      ["08", false],
      ["13", true],
      ["14", false],
    ]) {
      await world.jumpTo(`2027-03-${day}T09:00:00Z`);
      const byApp = await unlock(guest, hall).then(
        ({ open }) => open,
        () => false
      );
      expect([byApp, hall.door.keypad(PIN)], `March ${day}`).toEqual([opens, opens]);
    }
  });

  it("goes on opening for one stay when another is revoked", async () => {
    const { world, owner, hall } = await school();
    const ada = await giveAda(owner, [hall], stay("01", "02"));
    await givePass(owner, { id: ada }, [hall], stay("05", "06"));
    await addTag(owner, ada, hall, "04A1");
    await owner.act(({ passes }) => passes.revoke(personOf(owner, ada).passes[0]));
    expect([hall.door.keypad(PIN), hall.door.tag("04A1")]).toEqual([false, false]);
    await world.jumpTo("2027-03-05T09:00:00Z");
    expect([hall.door.keypad(PIN), hall.door.tag("04A1")]).toEqual([true, true]);
  });

  it("is replaced at expired doors too, so extending one does not bring it back", async () => {
    const { world, owner, hall, lab } = await school();
    const ada = await giveAda(owner, [hall]);
    await givePass(owner, { id: ada }, [lab], stay("01", "02"));
    await world.jumpTo("2027-03-04T09:00:00Z");
    const pin = await newPin(owner, ada);
    await editAtDoor(owner, ada, lab, { schedule: { to: null } });
    expect(pinOpens([hall, lab])).toEqual([false, false]);
    expect(pinOpens([hall, lab], pin)).toEqual([true, true]);
    expect(personOf(owner, ada).code_not_sent).toBe(true);
  });

  it("is kept while it is switched off, and made up for someone who never had one", async () => {
    const { owner, hall } = await school();
    const ada = await givePass(owner, { name: "Ada", invite_email: "ada@example.com" }, [hall]);
    await editPass(owner, ada, { methods: ["pin", "ble"] });
    const pin = owner.client.people.pinOf(ada);
    await editPass(owner, ada, { methods: ["ble"] });
    expect(hall.door.keypad(pin)).toBe(false);
    await editPass(owner, ada, { methods: ["pin"] });
    expect(hall.door.keypad(pin)).toBe(true);
  });

  it("that is cleared while tags are switched off leaves no way in, and the card says so", async () => {
    const { owner, hall } = await school();
    const ada = await giveAda(owner, [hall]);
    await addTag(owner, ada, hall, "04A1");
    await editPass(owner, ada, { methods: ["pin"] });
    await editPerson(owner, ada, { pin: null });
    expect([hall.door.tag("04A1"), grantAt(owner, ada, hall).status.label]).toEqual([
      false,
      "No way in",
    ]);
  });

  it("that someone else has at a new door is refused, and nobody gets the door", async () => {
    const { owner, hall, lab } = await school();
    const ada = await giveAda(owner, [hall]);
    const cy = await givePass(owner, { name: "Cy", pin: NEW_PIN }, [hall]);
    await givePass(owner, { name: "Ben", pin: PIN }, [lab]);
    await expect(
      owner.act(({ people }) => people.addDoors([cy, ada], { lock_ids: [lab.id] }))
    ).rejects.toThrow("Ada: This PIN is already in use on Lab, by Ben.");
    expect(lab.door.keypad(NEW_PIN)).toBe(false);
  });
});

describe("a tag", () => {
  it("is read once for every door and, once lost, is shown where it still opens", async () => {
    const { world, owner, hall, lab, gym, locks } = await school();
    const ada = await givePass(owner, { name: "Ada" }, [hall, lab], { methods: ["nfc"] });
    const tag = await addTag(owner, ada, hall, "04A1");
    await addDoors(owner, ada, [gym]);
    expect(tagOpens(locks, "04A1")).toEqual([true, true, true]);

    gym.door.set({ in_range: false });
    await editAtDoor(owner, ada, lab, { remove_credentials: [tag] });
    expect(tagOpens(locks, "04A1")).toEqual([false, false, true]);
    expect(personOf(owner, ada).credentials).toMatchObject([{ waiting_lock_ids: [gym.id] }]);
    gym.door.set({ in_range: true });
    await world.settle(3000);
    expect([gym.door.tag("04A1"), personOf(owner, ada).credentials]).toEqual([false, []]);

    await addTag(owner, ada, gym, "04A1");
    expect(tagOpens(locks, "04A1"), "found again").toEqual([true, true, true]);
  });

  it("is not added twice, nor for a second person at another door", async () => {
    const { owner, hall, lab } = await school();
    const ada = await giveAda(owner, [hall]);
    const ben = await givePass(owner, { name: "Ben" }, [lab]);
    await addTag(owner, ada, hall, "04A1");
    await expect(addTag(owner, ada, lab, "04A1")).rejects.toThrow("already been added");
    await expect(addTag(owner, ben, lab, "04A1")).rejects.toThrow("in use by Ada");
    expect(tagOpens([hall, lab], "04A1")).toEqual([true, false]);
  });

  it("stays an expired person's when it is only read, and leaves them when it is saved", async () => {
    const { world, owner, hall, lab } = await school();
    const ada = await giveAda(owner, [hall], stay("01", "02"));
    await addTag(owner, ada, hall, "04A1");
    await world.jumpTo("2027-03-04T09:00:00Z");
    await enrol(owner, hall, "nfc", "04A1");
    await owner.act(({ people }) => people.extend([ada], "2027-03-05"));
    expect(hall.door.tag("04A1")).toBe(true);

    await world.jumpTo("2027-03-07T09:00:00Z");
    await addTag(owner, await givePass(owner, { name: "Ben" }, [lab]), lab, "04A1");
    await owner.act(({ people }) => people.extend([ada], null));
    expect(tagOpens([hall, lab], "04A1")).toEqual([false, true]);
  });

  it.each(["cancelled", "left behind"])("opens after an enrolment that was %s", async (fate) => {
    const { world, owner, hall } = await school();
    await addTag(owner, await giveAda(owner, [hall]), hall, "04A1");
    const cancel = new AbortController();
    const onReady = () => (fate === "cancelled" ? cancel.abort() : owner.radio.setState("off"));
    const options = { onReady, signal: cancel.signal };
    await expect(
      owner.act(({ grants }) => grants.enrol(hall.id, "nfc", "Fob", options))
    ).rejects.toThrow();
    if (fate === "left behind") await world.settle(3000);
    expect(hall.door.tag("04A1")).toBe(true);
  });
});

it("keeps a finger at the lock that read it, also when that door is given back", async () => {
  const { owner, hall, lab } = await school();
  const ada = await giveAda(owner, [hall, lab]);
  await editPerson(owner, ada, {
    add_credentials: [await enrol(owner, lab, "fingerprint", "thumb")],
  });
  const opens = () => [hall, lab].map(({ door }) => door.finger("thumb"));
  expect(opens()).toEqual([false, true]);
  await revokeAtDoor(owner, ada, lab);
  expect(opens()).toEqual([false, false]);
  await addDoors(owner, ada, [lab]);
  expect([opens(), grantAt(owner, ada, lab).notices]).toEqual([[false, true], []]);
});

it("logs a renamed person under one name, at revoked doors too", async () => {
  const { world, owner, hall, lab } = await school();
  const ada = await giveAda(owner, [hall, lab]);
  pinOpens([hall, lab]);
  await world.settle(3000);
  await revokeAtDoor(owner, ada, lab);
  await editPerson(owner, ada, { name: "Ada King", note: "Year 4" });
  const tablet = await remotePhone(world);
  const names = (await tablet.logs({ person_id: ada })).map(({ holder_name }) => holder_name);
  expect([names, personOf(tablet, ada).note]).toEqual([["Ada King", "Ada King"], "Year 4"]);
});
