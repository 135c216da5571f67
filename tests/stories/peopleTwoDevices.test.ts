/** Edits to one person on two devices that cannot see each other. Each broke a simpler set of rules. */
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
  personOf,
  PIN,
  pinOpens,
  revokeAtDoor,
  school,
  tagOpens,
} from "./peopleSteps";
import { DAY, enrol, goOnline, remotePhone, unlock, walkUp } from "./steps";

/** Ada has the hall and the lab. Only `owner` is near the locks. */
async function twoDevices() {
  const setting = await school();
  const { world, owner, hall, lab } = setting;
  const ada = await giveAda(owner, [hall, lab]);
  const tablet = await remotePhone(world);

  /** Takes the steps offline, a few seconds apart, and then lets the devices meet. */
  async function apart(...steps) {
    for (const phone of [owner, tablet]) phone.setOnline(false);
    for (const step of steps) {
      await world.settle(3000);
      await step();
    }
    await goOnline(world, tablet, owner);
    await world.settle(31_000);
    const shown = (phone) =>
      personOf(phone, ada)
        .grants.map(({ id, synced }) => [id, synced])
        .sort();
    expect(shown(tablet)).toEqual(shown(owner).map(([id]) => [id, true]));
    expect([owner.state.unsent, tablet.state.unsent]).toEqual([0, 0]);
  }
  return { ...setting, tablet, ada, apart };
}

describe.each(["first", "last"])("with the first-named edit made %s", (order) => {
  const inOrder = (...steps) => (order === "first" ? steps : steps.reverse());

  it("revoking a person beats a new pass", async () => {
    const { owner, tablet, ada, gym, locks, apart } = await twoDevices();
    await apart(
      ...inOrder(
        () => everywhere(owner, "revoke", ada),
        () => givePass(tablet, { id: ada }, [gym])
      )
    );
    expect(pinOpens(locks)).toEqual([false, false, false]);
    await givePass(tablet, { id: ada }, [gym]);
    expect(pinOpens(locks), "given again knowingly").toEqual([false, false, true]);
  });

  it("pausing a person beats a pause and resume at one door", async () => {
    const { owner, tablet, ada, hall, lab, apart } = await twoDevices();
    await apart(
      ...inOrder(
        () => everywhere(owner, "pause", ada),
        async () => {
          for (const paused of [true, false]) await editAtDoor(tablet, ada, lab, { paused });
        }
      )
    );
    expect(pinOpens([hall, lab])).toEqual([false, false]);
  });

  it("a new app account outlasts a key change", async () => {
    const { world, owner, tablet, ada, hall, apart } = await twoDevices();
    const [before, after] = [
      await world.phone("old@example.com"),
      await world.phone("new@example.com"),
    ];
    await editPerson(owner, ada, { invite_email: before.email });
    before.setOnline(false);
    await apart(
      ...inOrder(
        () => editPerson(tablet, ada, { invite_email: after.email }),
        async () => {
          await goOnline(world, owner);
          await owner.act(({ locks }) => locks.changeKey(hall.id));
        }
      )
    );
    await goOnline(world, before);
    await expect(unlock(before, hall)).rejects.toThrow();
    expect(await unlock(after, hall)).toMatchObject({ open: true });
  });

  it("a method switched off at a door stays off under a new PIN", async () => {
    const { owner, tablet, ada, hall, lab, apart } = await twoDevices();
    await addTag(owner, ada, hall, "04A1");
    await apart(
      ...inOrder(
        () => editAtDoor(owner, ada, lab, { methods: ["nfc"] }),
        () => editPerson(tablet, ada, { pin: NEW_PIN })
      )
    );
    expect([...pinOpens([hall, lab], NEW_PIN), lab.door.keypad(PIN)]).toEqual([true, false, false]);
  });

  it.each([
    ["revokes", revokeAtDoor],
    ["pauses", (...door) => editAtDoor(...door, { paused: true })],
  ])("both add a door, and one %s it", async (_, end) => {
    const { owner, tablet, ada, gym, locks, apart } = await twoDevices();
    await apart(
      ...inOrder(
        () => addDoors(owner, ada, [gym]),
        () => addDoors(tablet, ada, [gym])
      ),
      () => end(owner, ada, gym)
    );
    expect(pinOpens(locks)).toEqual([true, true, false]);
  });

  it("a new tag reaches a new door, and a lost one does not", async () => {
    const { owner, tablet, ada, hall, gym, locks, apart } = await twoDevices();
    const lost = await addTag(owner, ada, hall, "04A1");
    const add_credentials = [await enrol(owner, hall, "nfc", "04B2")];
    await apart(
      ...inOrder(
        () => editPerson(owner, ada, { add_credentials, remove_credentials: [lost] }),
        () => addDoors(tablet, ada, [gym])
      )
    );
    expect(tagOpens(locks, "04B2")).toEqual([true, true, true]);
    expect(tagOpens(locks, "04A1")).toEqual([false, false, false]);
  });

  it("a zone change moves no instant of a new schedule", async () => {
    const { world, owner, tablet, ada, hall, lab, apart } = await twoDevices();
    await apart(
      ...inOrder(
        () => owner.act(({ locks }) => locks.changeSettings([lab.id], { time_zone: "Asia/Tokyo" })),
        () => editPass(tablet, ada, { schedule: { to: "2027-03-02T12:00" } })
      )
    );
    await world.jumpTo("2027-03-02T10:55:00Z");
    expect(pinOpens([hall, lab])).toEqual([true, true]);
    await world.jumpTo("2027-03-02T11:05:00Z");
    expect(pinOpens([hall, lab])).toEqual([false, false]);
  });
});

it("a PIN can be cleared and then set", async () => {
  const { owner, tablet, ada, hall, lab } = await twoDevices();
  await editPerson(owner, ada, { pin: null });
  expect(pinOpens([hall, lab])).toEqual([false, false]);
  await editPerson(tablet, ada, { pin: NEW_PIN });
  expect(pinOpens([hall, lab], NEW_PIN)).toEqual([true, true]);
});

it("a door can be revoked and then given back", async () => {
  const { owner, tablet, ada, lab } = await twoDevices();
  await revokeAtDoor(owner, ada, lab);
  await addDoors(tablet, ada, [lab]);
  expect(lab.door.keypad(PIN)).toBe(true);
});

it("a lock that has confirmed a revoked pass refuses that door from a device that has not heard", async () => {
  const { world, owner, tablet, ada, gym, apart } = await twoDevices();
  await apart(
    () => addDoors(owner, ada, [gym]),
    () => everywhere(owner, "revoke", ada),
    () => addDoors(tablet, ada, [gym]),
    () => walkUp(world, tablet),
    () => expect([gym.door.keypad(PIN), grantAt(tablet, ada, gym)]).toEqual([false, undefined])
  );
});

it("a grant that arrives before its person can be paused, and stays in its pass", async () => {
  const { world, owner, tablet, hall, lab } = await twoDevices();
  const { adapter } = owner.network;
  owner.network.adapter = (request) => {
    if (request.url.endsWith("/people")) owner.setOnline(false);
    return adapter(request);
  };
  const source = { id: "bookings", key: "4711", read: {} };
  const ben = await givePass(owner, { name: "Ben", pin: NEW_PIN }, [hall, lab], { source });
  expect(tablet.state.people.has(ben)).toBe(false);
  await everywhere(tablet, "pause", ben);
  owner.network.adapter = adapter;
  await goOnline(world, owner);
  expect(pinOpens([hall, lab], NEW_PIN)).toEqual([false, false]);
  expect(personOf(tablet, ben).passes).toMatchObject([{ source }]);
  await everywhere(owner, "resume", ben);
  expect(pinOpens([hall, lab], NEW_PIN)).toEqual([true, true]);
});

it("a pause and a lost tag that a key change did not know of are sent again", async () => {
  const { world, owner, tablet, ada, hall, apart } = await twoDevices();
  const tag = await addTag(owner, ada, hall, "04A1");
  await apart(
    () => editPerson(owner, ada, { remove_credentials: [tag] }),
    () => everywhere(owner, "pause", ada),
    () => goOnline(world, tablet),
    () => tablet.act(({ locks }) => locks.changeKey(hall.id)),
    () => walkUp(world, tablet)
  );
  expect(hall.door.keypad(PIN)).toBe(false);
  await everywhere(tablet, "resume", ada);
  expect([hall.door.keypad(PIN), hall.door.tag("04A1")]).toEqual([true, false]);
});

it("a PIN that two devices gave to two people says whom it opens as", async () => {
  const { world, owner, tablet, ada, hall } = await twoDevices();
  tablet.setOnline(false);
  await givePass(owner, { name: "Ben", pin: NEW_PIN }, [hall]);
  await editPerson(tablet, ada, { pin: NEW_PIN });
  await goOnline(world, tablet);
  expect(grantAt(tablet, ada, hall).status).toMatchObject({
    label: "PIN already in use",
    detail: "This PIN opens the door as Ben. Choose another.",
  });
});

describe("a device whose clock is wrong", () => {
  const slip = (phone, ms) => () => void (phone.clockSkewMs = ms);

  it.each([
    ["slow", "owner", -DAY],
    ["fast", "tablet", DAY],
  ])(
    "being %s, does not let an earlier extension and resume beat a later end and pause",
    async (_, device, ms) => {
      const setting = await twoDevices();
      const { owner, tablet, ada, hall, lab, apart } = setting;
      await apart(
        slip(setting[device], ms),
        () => everywhere(tablet, "pause", ada),
        () => everywhere(tablet, "resume", ada),
        () => editPass(tablet, ada, { schedule: { to: "2027-06-01" } }),
        () => everywhere(owner, "pause", ada),
        () => editPass(owner, ada, { schedule: { to: "2027-03-10T12:00" } })
      );
      expect(pinOpens([hall, lab])).toEqual([false, false]);
      expect(grantAt(tablet, ada, lab).valid_to).toBe(Date.parse("2027-03-10T11:00:00Z"));
    }
  );

  it("being fast, does not keep open a door that another device added and later revoked", async () => {
    const { owner, tablet, ada, gym, apart } = await twoDevices();
    await apart(
      slip(tablet, DAY),
      () => addDoors(tablet, ada, [gym]),
      () => addDoors(owner, ada, [gym]),
      () => revokeAtDoor(owner, ada, gym)
    );
    expect(gym.door.keypad(PIN)).toBe(false);
    await addDoors(owner, ada, [gym]);
    expect(gym.door.keypad(PIN)).toBe(true);
  });
});

it("shows the same record on the device that uploaded it and on one that downloaded it", async () => {
  const { owner, tablet } = await twoDevices();
  expect(owner.state.people.size).toBe(1);
  expect(tablet.state.people).toEqual(owner.state.people);
});
