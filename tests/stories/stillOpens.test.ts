import { describe, expect, it } from "vitest";
import { scene } from "../support/scene";
import {
  apiWith,
  edit,
  enrol,
  goOnline,
  problemsOf,
  remotePhone,
  revoke,
  sessionOf,
  walkUp,
} from "./steps";

const [PIN, NEW_PIN, THIRD_PIN] = ["482915", "591837", "730164"];
const MINUTE = 60_000;

/** The card, the lock's problems and the server must all say the same. */
async function expectStillOpens({ world, lock }, phone, id, expected) {
  const { still_opens, status } = phone.grant(id);
  const { items } = await apiWith(world, sessionOf(phone).token)("listGrants", {
    id: lock.id,
    query: {},
  });
  expect({
    record: still_opens,
    card: status.kind === "still_opens",
    lock: problemsOf(phone, lock).includes("still_opens"),
    server: items.find((grant) => grant.id === id).still_opens,
  }).toEqual({ record: expected, card: expected, lock: expected, server: expected });
}

describe("a change made out of range", () => {
  it("names all that still opens, on a new device too, until the lock syncs", async () => {
    const site = await scene();
    const { world, owner, lock } = site;
    const cases = [
      [() => ({ pin: "90417352" }), "the old PIN"],
      [() => ({ pin: null }), "the old PIN"],
      [(tag) => ({ remove_credentials: [tag.id] }), 'the removed tag "Fob"'],
      [() => ({ invite_email: null }), "Bluetooth for 3@example.com"],
      [
        (tag) => ({
          pin: "8264019",
          remove_credentials: [tag.id],
          invite_email: "new@example.com",
        }),
        'the old PIN, the removed tag "Fob" and Bluetooth for 4@example.com',
      ],
      [() => ({ paused: true }), 'the PIN, the tag "Fob" and Bluetooth'],
      [
        () => ({ schedule: { to: "2027-04-01T10:00" } }),
        'the PIN, the tag "Fob" and Bluetooth, at the earlier times',
      ],
    ];
    const people = [];
    for (const [n, [changes, named]] of cases.entries()) {
      const tag = await enrol(owner, lock, "nfc", `A${n}`, "Fob");
      const draft = { pin: `48291${n}`, invite_email: `${n}@example.com`, credentials: [tag] };
      people.push({
        id: await owner.give(lock, `Person ${n}`, draft),
        changes: changes(tag),
        named,
      });
    }
    owner.radio.setState("off");
    for (const { id, changes } of people) await edit(owner, id, changes);
    const tablet = await remotePhone(world);
    for (const { id, named } of people) {
      await expectStillOpens(site, owner, id, true);
      for (const phone of [owner, tablet])
        expect(phone.grant(id).status.detail).toContain(`Still opens the door with ${named}.`);
    }
    await walkUp(world, owner);
    for (const { id } of people) await expectStillOpens(site, tablet, id, false);
  });

  it("raises no alarm when it only gives more", async () => {
    const site = await scene();
    const { owner, lock } = site;
    const monday = (end) => [{ day: 1, start: "08:00", end }];
    const id = await owner.give(lock, "Dana", {
      pin: PIN,
      schedule: { to: "2027-03-05T10:00", weekly: monday("12:00") },
    });
    owner.radio.setState("off");
    await edit(owner, id, {
      schedule: { to: "2027-03-09T10:00", weekly: monday("18:00") },
      invite_email: "dana@example.com",
    });
    await expectStillOpens(site, owner, id, false);
    expect(owner.grant(id).status.label).toBe("Pending sync");
  });

  it("keeps the old PIN from others until the lock has dropped it, and forgets that it was shared", async () => {
    const site = await scene();
    const { world, owner, lock } = site;
    const id = await owner.give(lock, "Dana", { pin: PIN });
    await owner.act(({ grants }) => grants.markShared([id]));
    owner.radio.setState("off");
    await edit(owner, id, { pin: NEW_PIN });
    expect(owner.grant(id).shared_at).toBeNull();
    await expect(owner.give(lock, "Eli", { pin: PIN })).rejects.toThrow(
      "This PIN is already in use on Storage A, by Dana. The lock has not confirmed its removal."
    );
    await walkUp(world, owner);
    expect(owner.grant(await owner.give(lock, "Eli", { pin: PIN })).state).toBe("active");
  });

  it("stops warning when the dates that the lock holds run out", async () => {
    const site = await scene();
    const { world, owner, lock, door } = site;
    const id = await owner.give(lock, "Dana", { pin: PIN, schedule: { to: "2027-03-02T10:00" } });
    owner.radio.setState("off");
    await edit(owner, id, { schedule: { to: "2027-03-01T12:00" } });
    await world.jumpTo("2027-03-02T08:58:00Z");
    expect(door.keypad(PIN)).toBe(true);
    await expectStillOpens(site, owner, id, true);
    await world.settle(2 * MINUTE);
    expect(door.keypad(PIN)).toBe(false);
    await expectStillOpens(site, owner, id, false);
  });
});

describe("revoking out of range", () => {
  const refusedByTheDoor = {
    async "has expired"({ world, owner, lock }) {
      const id = await owner.give(lock, "Dana", { pin: PIN, schedule: { to: "2027-03-01T12:00" } });
      await world.jumpTo("2027-03-02T09:00:00Z");
      return id;
    },
    async "is paused"({ owner, lock }) {
      const id = await owner.give(lock, "Dana", { pin: PIN });
      await edit(owner, id, { paused: true });
      return id;
    },
    async "found the lock full"({ owner, lock }) {
      await owner.give(lock, "Eli", { pin: NEW_PIN });
      return owner.give(lock, "Dana", { pin: PIN });
    },
    async "was never sent"({ owner, lock }) {
      owner.radio.setState("off");
      return owner.give(lock, "Dana", { pin: PIN });
    },
    async "waited for an offline gateway"({ world, owner, lock }) {
      (await owner.linkGateway([lock])).set({ online: false });
      owner.radio.setState("off");
      await world.settle();
      return owner.give(lock, "Dana", { pin: PIN });
    },
  };

  it.each(Object.entries(refusedByTheDoor))(
    "raises no alarm for access that %s",
    async (_, give) => {
      const site = await scene({ lock: { capacity: 1 } });
      const { world, owner, lock, door } = site;
      const id = await give(site);
      owner.radio.setState("off");
      await revoke(owner, id);
      expect(door.keypad(PIN)).toBe(false);
      await expectStillOpens(site, owner, id, false);
      expect(owner.grant(id)).toMatchObject({
        past: true,
        synced: false,
        status: { label: "Revoked" },
      });
      expect(problemsOf(owner, lock).filter((kind) => /waiting|failed|refused/.test(kind))).toEqual(
        []
      );
      await walkUp(world, owner);
      expect(owner.grant(id).status.kind).toBe("removed");
    }
  );

  it("raises no alarm for access that never left an offline phone", async () => {
    const { owner, lock } = await scene();
    owner.radio.setState("off");
    owner.setOnline(false);
    await owner.act((client) => client.sync());
    const id = await owner.give(lock, "Dana", { pin: PIN });
    await owner.launch();
    await revoke(owner, id);
    expect(problemsOf(owner, lock)).toEqual([]);
  });

  const carriedBy = async ({ world, owner, lock }, carrier) => {
    owner.radio.setState("off");
    const id = await owner.give(lock, "Dana", { pin: PIN });
    carrier.setOnline(false);
    await walkUp(world, carrier);
    return id;
  };
  const arrivedUnseen = {
    async "the phone, which lost the reply"({ owner, lock }) {
      owner.radio.setState("off");
      const id = await owner.give(lock, "Dana", { pin: PIN });
      owner.radio.fault = () => "drop_reply";
      owner.radio.setState("on");
      await owner.act(async () => {});
      owner.radio.setState("off");
      await owner.launch();
      return id;
    },
    async "a gateway, which lost the reply"({ owner, lock }) {
      const gateway = await owner.linkGateway([lock]);
      owner.radio.setState("off");
      gateway.radio.fault = () => "drop_reply";
      return owner.give(lock, "Dana", { pin: PIN });
    },
    "an offline second device": async (site) => carriedBy(site, await remotePhone(site.world)),
    async "an offline app user"(site) {
      const guest = await remotePhone(site.world, "eli@example.com");
      await site.owner.give(site.lock, "Eli", { invite_email: guest.email });
      return carriedBy(site, guest);
    },
  };

  it.each(Object.entries(arrivedUnseen))("warns of a PIN that came by %s", async (_, give) => {
    const site = await scene();
    const id = await give(site);
    await revoke(site.owner, id);
    expect(site.door.keypad(PIN)).toBe(true);
    await expectStillOpens(site, site.owner, id, true);
    expect(site.owner.grant(id).status.detail).toContain("May still open the door");
  });
});

describe("ending access gets through", () => {
  const endings = [
    ["a pause", { paused: true }],
    ["a new PIN", { pin: NEW_PIN }],
    ["an earlier end", { schedule: { to: "2027-03-01T10:01" } }],
  ];

  it.each(endings)(
    "delivers %s after the gateway's radio has failed for 4 minutes",
    async (_, changes) => {
      const { world, owner, lock, door } = await scene();
      const id = await owner.give(lock, "Dana", { pin: PIN });
      const gateway = await owner.linkGateway([lock]);
      owner.radio.setState("off");
      gateway.radio.fault = () => "disconnect";
      await edit(owner, id, changes);
      owner.kill();
      await world.settle(4 * MINUTE);
      gateway.radio.fault = null;
      await world.settle(5 * MINUTE);
      expect(door.keypad(PIN)).toBe(false);
    }
  );

  it("delivers a pause after the phone's own radio has failed for 4 minutes", async () => {
    const { world, owner, lock, door } = await scene();
    const id = await owner.give(lock, "Dana", { pin: PIN });
    owner.radio.fault = () => "disconnect";
    await edit(owner, id, { paused: true });
    await world.settle(4 * MINUTE);
    owner.radio.fault = null;
    await world.settle(5 * MINUTE);
    expect(door.keypad(PIN)).toBe(false);
  });

  it("uploads a pause after the server has failed to save it for 4 minutes", async () => {
    const { world, owner, lock, door } = await scene();
    const id = await owner.give(lock, "Dana", { pin: PIN });
    await owner.linkGateway([lock]);
    owner.radio.setState("off");
    const { adapter } = owner.network;
    owner.network.adapter = async (config) =>
      config.url.includes("grants")
        ? { status: 503, data: "", headers: {}, config }
        : adapter(config);
    await edit(owner, id, { paused: true });
    await world.settle(4 * MINUTE);
    expect(owner.grant(id).sync_error).toBe("failed");
    owner.network.adapter = adapter;
    await world.settle(MINUTE);
    expect(door.keypad(PIN)).toBe(false);
  });

  it.each(["owner", "app user"])("goes first among all that the %s carries", async (who) => {
    const { world, owner, lock, door } = await scene();
    const guest = await remotePhone(world, "eli@example.com");
    await owner.give(lock, "Eli", { invite_email: guest.email });
    const others = [];
    for (let n = 10; n < 20; n++)
      others.push(
        await owner.give(lock, `Person ${n}`, {
          pin: `9041${n}`,
          schedule: { to: "2027-03-05T10:00" },
        })
      );
    const id = await owner.give(lock, "Dana", { pin: PIN });
    owner.radio.setState("off");
    await owner.act(({ grants }) => grants.edit(others, { schedule: { to: null } }));
    await edit(owner, id, { pin: THIRD_PIN });
    await goOnline(world, guest);
    const carrier = who === "owner" ? owner : guest;
    let trips = 0;
    carrier.radio.fault = () => (trips++ > 0 ? "disconnect" : null);
    await walkUp(world, carrier);
    expect(door.keypad(PIN)).toBe(false);
  });

  it.each(endings)(
    "applies %s at a person's other locks while one is being removed",
    async (_, changes) => {
      const { world, owner, lock, door } = await scene();
      const leaving = await owner.pair("Storage B");
      const ids = [
        await owner.give(leaving, "Dana", { pin: PIN }),
        await owner.give(lock, "Dana", { pin: PIN }),
      ];
      leaving.door.set({ in_range: false });
      await owner.act(({ locks }) => locks.remove(leaving.id));
      await owner.act(({ grants }) => grants.edit(ids, changes));
      await world.settle(MINUTE);
      expect(door.keypad(PIN)).toBe(false);
      expect(ids.map((id) => owner.grant(id).still_opens)).toEqual([true, false]);
    }
  );
});

it("pauses the other doors when one cannot be, and says so", async () => {
  const { owner, lock, door } = await scene();
  const other = await owner.pair("Storage B");
  const ids = [
    await owner.give(other, "Dana", { pin: PIN }),
    await owner.give(lock, "Dana", { pin: PIN }),
  ];
  await revoke(owner, ids[0]);
  await expect(owner.act(({ grants }) => grants.edit(ids, { paused: true }))).rejects.toThrow(
    "Paused at only 1 of 2 locks. Revoked access cannot be changed."
  );
  await owner.act((client) => client.sync());
  expect(door.keypad(PIN)).toBe(false);
});

it("does not take the server's word for what the lock holds", async () => {
  const { world, owner, lock } = await scene();
  const id = await owner.give(lock, "Dana", { pin: PIN });
  owner.radio.setState("off");
  await edit(owner, id, { pin: NEW_PIN });
  const oldPin = JSON.stringify(owner.grant(id).earlier[0].values.code_enc);
  const tablet = await world.phone(owner.email, { radio: { state: "off" }, signedOut: true });
  const { adapter } = tablet.network;
  tablet.network.adapter = async (config) => {
    const response = await adapter(config);
    return { ...response, data: response.data.replace(oldPin, "null") };
  };
  await tablet.signIn();
  expect(tablet.grant(id).status.label).toBe("May still open");
});

it("sees no old PIN when two devices set the same new one, and the lock has it from the first", async () => {
  const { world, owner, lock } = await scene();
  const id = await owner.give(lock, "Ada", { pin: PIN });
  const tablet = await remotePhone(world);
  tablet.setOnline(false);
  await edit(owner, id, { pin: NEW_PIN });
  await world.settle(3000);
  lock.door.set({ in_range: false });
  await edit(tablet, id, { pin: NEW_PIN });
  await goOnline(world, tablet, owner);

  expect([lock.door.keypad(PIN), lock.door.keypad(NEW_PIN)]).toEqual([false, true]);
  for (const phone of [owner, tablet]) {
    expect(phone.grant(id)).toMatchObject({
      still_opens: false,
      status: { label: "Pending sync" },
    });
    expect(problemsOf(phone, lock)).not.toContain("still_opens");
  }
  await edit(tablet, id, { pin: THIRD_PIN });
  expect(tablet.grant(id).status.detail).toMatch(/^Still opens the door with the old PIN/);
});
