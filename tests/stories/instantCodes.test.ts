import { encodeMessage, fromBase64 } from "@smartlock/protocol";
import { describe, expect, it } from "vitest";
import { ALWAYS } from "../support/phone";
import { scene } from "../support/scene";
import { edit, goOnline, problemsOf, remotePhone, revoke, walkUp } from "./steps";

/** The world starts on Monday 1 March, at 10:00 in Berlin. */
const STAY = { from: "2027-03-01T15:00", to: "2027-03-04T11:00" };
const EVENING = "2027-03-01T18:00Z";

/** The owner has paired a lock with no gateway, and gone far away. */
async function farAway(options) {
  const setting = await scene(options);
  setting.owner.radio.setState("off");
  await setting.world.settle(3000);
  return setting;
}

const choice = (phone, lock, times = {}) =>
  phone.client.instant.offer(lock.id, { ...ALWAYS, ...times });

async function issue({ instant, grants, people }, locks, times, instantAt = locks) {
  const schedule = { ...ALWAYS, ...times };
  const seeds = await instant.reserve(instantAt.map(({ id }) => instant.offer(id, schedule).offer));
  const passes = [{ lock_ids: locks.map(({ id }) => id), schedule, seeds }];
  const [{ grant_ids }] = await people.give([{ person: { name: "Dana" }, passes }]);
  return grant_ids.map((id) => ({ id, code: grants.pinOf(id) }));
}

const giveCode = async (phone, lock, times = {}) =>
  (await phone.act((client) => issue(client, [lock], times)))[0];

describe("an instant code", () => {
  it("keeps its check-in time when a visit with a new one breaks off", async () => {
    const { world, owner, lock, door } = await farAway();
    for (let index = 0; index < 8; index++)
      await owner.give(lock, `Staff ${index}`, { pin: `48291${index}` });
    const { code } = await giveCode(owner, lock, STAY);
    await owner.act(({ locks }) => locks.changeSettings([lock.id], { check_in: "06:00" }));
    let requests = 0;
    owner.radio.fault = () => (++requests > 1 ? "disconnect" : null);
    await walkUp(world, owner);
    expect([door.snapshot().slots_used > 0, door.keypad(code)]).toEqual([true, false]);
  });

  it.each(["the owner", "an app user"])(
    "keeps its check-in time when %s brings a lockdown's end, and the visit breaks off",
    async (who) => {
      const { world, owner, lock, door } = await farAway();
      const cleaner = await remotePhone(world, "cleaner@example.com");
      await owner.give(lock, "Cleo", { pin: "591837", invite_email: cleaner.email });
      for (let index = 0; index < 8; index++)
        await owner.give(lock, `Staff ${index}`, { pin: `48291${index}` });
      const { code } = await giveCode(owner, lock, STAY);
      await owner.act(({ lockdown }) => lockdown.start([lock.id], []));
      await owner.act(({ locks }) => locks.changeSettings([lock.id], { check_in: "06:00" }));
      await owner.act(({ lockdown }) => lockdown.end([lock.id]));
      const carrier = who === "the owner" ? owner : cleaner;
      let requests = 0;
      carrier.radio.fault = () => (++requests > 1 ? "disconnect" : null);
      await walkUp(world, carrier);
      expect([owner.lock(lock).lockdown_held?.on, door.keypad(code)]).toEqual([false, false]);
    }
  );

  it("opens from check-in to check-out at a door that has heard nothing, and the log names its holder", async () => {
    const { world, owner, lock, door } = await farAway();
    const traffic = [];
    world.tap = ({ text }) => traffic.push(text);
    const { round_trips } = door.snapshot().counters;
    const { id, code } = await giveCode(owner, lock, STAY);
    expect(owner.grant(id)).toMatchObject({
      state: "pending_sync",
      still_opens: false,
      status: { label: "Works without a sync", detail: expect.stringMatching(/2 Mar.*battery/) },
    });
    expect(problemsOf(owner, lock)).toEqual([]);
    const { text, warning } = owner.client.grants.shareMessage([id]);
    expect([text.split("\n")[0], warning]).toEqual([
      `Your access code for Storage A: ${code.slice(0, 3)} ${code.slice(3, 6)} ${code.slice(6)}. Valid from Mon 1 Mar 2027, 15:00 to Thu 4 Mar 2027, 11:00. First use it by Tue 2 Mar 2027, 23:59.`,
      null,
    ]);
    expect(traffic.join()).not.toContain(code);

    const opens = [];
    for (const time of ["01T13:59", "01T14:00", "04T09:59", "04T10:00"]) {
      await world.jumpTo(`2027-03-${time}Z`);
      opens.push([door.keypad(code), owner.grant(id).status.label]);
    }
    expect(opens).toEqual([
      [false, "Works without a sync"],
      [true, "Works without a sync"],
      [true, "Works if used in time"],
      [false, "Expired"],
    ]);
    expect(door.snapshot().counters.round_trips).toBe(round_trips);
    await walkUp(world, owner);
    expect((await owner.logs()).map(({ holder_name }) => holder_name)).toEqual(
      Array(4).fill("Dana")
    );
  });

  it("is extended once the lock is reached", async () => {
    const { world, owner, lock, door } = await farAway();
    const { id, code } = await giveCode(owner, lock, STAY);
    await edit(owner, id, { schedule: { to: "2027-03-09T11:00" } });
    expect(owner.grant(id).status.detail).toMatch(/^For now the code is valid only.*Thu 4 Mar/);
    expect(owner.client.grants.shareMessage([id]).warning).toMatch(/Thu 4 Mar/);
    await walkUp(world, owner);
    await world.jumpTo("2027-03-08T12:00Z");
    expect([door.keypad(code), owner.grant(id).state]).toEqual([true, "active"]);
  });

  it.each([
    ["revoked", (owner, id) => revoke(owner, id)],
    ["paused", (owner, id) => edit(owner, id, { paused: true })],
    ["replaced", (owner, id) => edit(owner, id, { pin: owner.client.grants.generatePin([]) })],
    ["cut short", (owner, id) => edit(owner, id, { schedule: { to: "2027-03-01T09:00" } })],
    [
      "paused with its person",
      (owner, id) => owner.act(({ people }) => people.pause([owner.grant(id).person_id])),
    ],
    [
      "revoked with its person",
      (owner, id) => owner.act(({ people }) => people.revoke([owner.grant(id).person_id])),
    ],
  ])("that is %s on another device still opens until the lock is reached", async (_, end) => {
    const { world, owner, lock, door } = await farAway();
    const [used, unused] = [await giveCode(owner, lock), await giveCode(owner, lock)];
    const tablet = await remotePhone(world);
    for (const { id } of [used, unused]) await end(tablet, id);
    for (const phone of [owner, tablet]) {
      expect(phone.grant(used.id).status.detail).toMatch(/^Still opens the door/);
      expect(problemsOf(phone, lock)).toContain("still_opens");
    }
    expect(door.keypad(used.code)).toBe(true);
    await walkUp(world, owner);
    expect([door.keypad(used.code), door.keypad(unused.code)]).toEqual([false, false]);
    expect(problemsOf(tablet, lock)).toEqual([]);
  });

  it("goes on working across a key change if it is in use, and otherwise needs a sync", async () => {
    const { world, owner, lock, door } = await farAway();
    const [used, unused] = [await giveCode(owner, lock), await giveCode(owner, lock)];
    door.keypad(used.code);
    await owner.act(({ locks }) => locks.changeKey(lock.id));
    expect(owner.grant(unused.id).status).toMatchObject({ label: "Needs a sync" });
    const [change] = owner.lock(lock).key_frames;
    door.handle(encodeMessage({ t: "sync", envelopes: [fromBase64(change)], cursor: null }));
    expect([door.keypad(used.code), door.keypad(unused.code)]).toEqual([true, false]);
    await walkUp(world, owner);
    expect([door.keypad(used.code), door.keypad(unused.code)]).toEqual([true, true]);
  });

  it.each([{ check_in: "18:00" }, { time_zone: "America/New_York" }])(
    "keeps its times while the lock has not heard of %j",
    async (changes) => {
      const { world, owner, lock, door } = await farAway();
      const { id, code } = await giveCode(owner, lock, STAY);
      await owner.act(({ locks }) => locks.changeSettings([lock.id], changes));
      expect(owner.grant(id).status.tone).not.toBe("good");
      expect(door.keypad(code)).toBe(false);
      await world.jumpTo("2027-03-01T14:00Z");
      expect(door.keypad(code)).toBe(true);
      await walkUp(world, owner);
      await world.clock.jump(owner.grant(id).valid_to - 30_000 - world.clock.now());
      expect(door.keypad(code)).toBe(true);
      await world.clock.jump(60_000);
      expect(door.keypad(code)).toBe(false);
    }
  );

  it("is also the PIN at the person's doors in reach, and each door out of reach has its own", async () => {
    const { world, owner, lock: entrance } = await scene();
    const flats = [await owner.pair("Flat 1"), await owner.pair("Flat 2")];
    for (const { door } of flats) door.set({ in_range: false });
    const locks = [entrance, ...flats];
    const given = await owner.act((client) => issue(client, locks, STAY, flats));
    await world.jumpTo(EVENING);
    const opened = ({ code }) => locks.map(({ door }) => door.keypad(code));
    expect([opened(given[1]), opened(given[2])]).toEqual([
      [true, true, false],
      [false, false, true],
    ]);
    const { text } = owner.client.grants.shareMessage(given.map(({ id }) => id));
    expect(text).toMatch(/Flat 1 and Storage A: .* First use it at Flat 1 by .*\n.*Flat 2: /);
  });

  it("stays as it is when its person gets another door, and a PIN for that", async () => {
    const { world, owner, lock, door } = await scene();
    const [bikes, laundry] = [await owner.pair("Bikes"), await owner.pair("Laundry")];
    door.set({ in_range: false });
    const { id, code } = await giveCode(owner, lock, STAY);
    const { person_id } = owner.grant(id);
    await owner.act(({ people }) => people.addDoors([person_id], { lock_ids: [bikes.id] }));
    const passes = [{ lock_ids: [laundry.id], schedule: ALWAYS }];
    await owner.act(({ people }) => people.give([{ person: { id: person_id }, passes }]));
    expect(owner.grant(id).status.label).toBe("Works without a sync");
    await world.jumpTo(EVENING);
    const pin = owner.client.people.pinOf(person_id);
    expect([door.keypad(code), bikes.door.keypad(pin), laundry.door.keypad(pin)]).toEqual([
      true,
      true,
      true,
    ]);
    expect(owner.client.grants.generatePin([lock.id], { minLength: code.length })).toHaveLength(8);
  });

  it("leaves a known person's PIN working beside it", async () => {
    const { world, owner, lock, door } = await scene();
    const { person_id } = owner.grant(
      await owner.give(lock, "Dana", { pin: "482915", schedule: { to: "2027-03-02T11:00" } })
    );
    owner.radio.setState("off");
    const seeds = await owner.act(({ instant }) =>
      instant.reserve([choice(owner, lock, STAY).offer])
    );
    const id = await owner.give(lock, "Dana", { person_id, schedule: STAY, seeds });
    const opens = () => [door.keypad("482915"), door.keypad(owner.client.grants.pinOf(id))];
    await world.jumpTo(EVENING);
    expect(opens()).toEqual([true, true]);
    await walkUp(world, owner);
    await world.jumpTo("2027-03-03T12:00Z");
    expect([opens(), problemsOf(owner, lock)]).toEqual([[false, true], []]);
  });

  it("opens until the lock hears of a lockdown, and again after it", async () => {
    const { world, owner, lock, door } = await farAway();
    const [used, unused] = [await giveCode(owner, lock), await giveCode(owner, lock)];
    const opens = () => [door.keypad(used.code), door.keypad(unused.code)];
    await owner.act(({ lockdown }) => lockdown.start([lock.id], []));
    expect(owner.grant(used.id).status.label).toBe("May still open");
    expect(door.keypad(used.code)).toBe(true);
    await walkUp(world, owner);
    expect([opens(), owner.grant(unused.id).status.label]).toEqual([[false, false], "Locked down"]);
    await owner.act(({ lockdown }) => lockdown.end([lock.id]));
    expect(opens()).toEqual([true, true]);
  });

  it("switches no method back on at the door whose PIN it replaces", async () => {
    const { owner, lock } = await scene();
    const gate = await owner.pair("Gate");
    owner.radio.setState("off");
    const person = { name: "Dana", pin: "482915", invite_email: "dana@example.com" };
    const passes = [{ lock_ids: [lock.id, gate.id], schedule: ALWAYS }];
    const [{ grant_ids }] = await owner.act(({ people }) => people.give([{ person, passes }]));
    const [waiting] = grant_ids;
    await edit(owner, waiting, { methods: ["pin"] });
    const [id] = await owner.act(({ instant }) =>
      instant.replace({ [waiting]: instant.offerFor(waiting).offer })
    );
    expect(owner.grant(id)).toMatchObject({ methods: ["pin"], status: { kind: "instant" } });
  });

  it("replaces a saved PIN in its pass, and ends with that pass", async () => {
    const { world, owner, lock, door } = await farAway();
    const waiting = await owner.give(lock, "Dana", { pin: "482915", schedule: STAY });
    const { offer } = owner.client.instant.offerFor(waiting);
    const [id] = await owner.act(({ instant }) => instant.replace({ [waiting]: offer }));
    const { person_id, pass_id } = owner.grant(waiting);
    expect(owner.grant(waiting)).toMatchObject({ revoked: true, past: true });
    expect(owner.client.instant.offerFor(id)).toBeNull();
    const code = owner.client.grants.pinOf(id);
    await world.jumpTo(EVENING);
    expect(door.keypad(code)).toBe(true);
    await owner.act(({ passes }) => passes.revoke({ person_id, ids: [pass_id] }));
    await walkUp(world, owner);
    expect([door.keypad(code), door.keypad("482915")]).toEqual([false, false]);
  });
});

describe("issuing", () => {
  it("never gives one code twice when devices ask at once", async () => {
    const { world, owner, lock } = await farAway();
    const phones = [owner, await remotePhone(world), await remotePhone(world)];
    const results = await world.run(
      Promise.allSettled(phones.map(({ client }) => issue(client, [lock], STAY)))
    );
    expect(new Set(results.flatMap(({ value }) => value?.[0].code ?? [])).size).toBe(2);
    expect(results.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
      "No instant code for Storage A. The lock has 2 instant codes for these dates, and they have been given out.",
    ]);
  });

  it("saves one reservation only once, and loses none that was never saved", async () => {
    const { world, owner, lock } = await farAway();
    const reserve = () =>
      owner.act(({ instant }) => instant.reserve([choice(owner, lock, STAY).offer]));
    await reserve();
    const seeds = await reserve();
    const passes = [{ lock_ids: [lock.id], schedule: { ...ALWAYS, ...STAY }, seeds }];
    const give = (name) => owner.act(({ people }) => people.give([{ person: { name }, passes }]));
    await give("Dana");
    await expect(give("Omar")).rejects.toThrow("given out");
    await giveCode(await remotePhone(world), lock, STAY);
    expect(choice(owner, lock, STAY).reason).toMatch(/given out/);
  });

  const set = (changes) => (client, lock) => client.locks.changeSettings([lock.id], changes);
  it.each([
    ["its new key", (client, lock) => client.locks.changeKey(lock.id)],
    ["its time zone", set({ time_zone: "Europe/London" })],
    ["its check-in time", set({ check_in: "4 pm" })],
  ])("waits until the lock has confirmed %s", async (what, change) => {
    const { world, owner, lock, door } = await farAway();
    const tablet = await remotePhone(world);
    const { offer } = choice(tablet, lock, STAY);
    await owner.act((client) => change(client, lock));
    await expect(tablet.act(({ instant }) => instant.reserve([offer]))).rejects.toThrow(what);
    await walkUp(world, owner);
    owner.radio.setState("off");
    const { id, code } = await giveCode(tablet, lock, STAY);
    await world.clock.jump(tablet.grant(id).valid_from - 30_000 - world.clock.now());
    expect(door.keypad(code)).toBe(false);
    await world.clock.jump(60_000);
    expect(door.keypad(code)).toBe(true);
  });

  it("refuses an offer whose times have changed since it was shown", async () => {
    const { owner, lock } = await scene();
    const { offer } = choice(owner, lock, STAY);
    await owner.act((client) => set({ check_out: "18:00" })(client, lock));
    await expect(owner.act(({ instant }) => instant.reserve([offer]))).rejects.toThrow(
      "have changed"
    );
  });

  it("goes on when the times are set to what they were", async () => {
    const { owner, lock } = await farAway();
    await owner.act((client) => set({ check_in: "15:00", check_out: "11:00" })(client, lock));
    expect(choice(owner, lock, STAY).reason).toBeNull();
  });

  it.each([
    [
      "switched off",
      ({ owner, lock }) => owner.act((client) => set({ instant_codes: false })(client, lock)),
    ],
    ["lockdown", ({ owner, lock }) => owner.act(({ lockdown }) => lockdown.start([lock.id], []))],
    ["storage is full", ({ owner, lock }) => giveCode(owner, lock)],
    ["offline", ({ owner }) => (owner.setOnline(false), owner.act((client) => client.sync()))],
    [
      "being transferred",
      async ({ world, owner, lock }) => {
        const { email } = await remotePhone(world, "buyer@example.com");
        await owner.act(({ transfers }) => transfers.send(lock.id, email));
      },
    ],
  ])("says why not: %s", async (reason, prepare) => {
    const setting = await farAway({ lock: { capacity: 1 } });
    await prepare(setting);
    expect(choice(setting.owner, setting.lock).reason).toContain(reason);
  });
});

describe("a one-time PIN", () => {
  const ONCE = { once: true };
  const kinds = [
    ["an instant one", (owner, lock) => giveCode(owner, lock, ONCE)],
    [
      "an ordinary one",
      async (owner, lock, world) => {
        const id = await owner.give(lock, "Plumber", { pin: "482915", schedule: ONCE });
        await walkUp(world, owner);
        owner.radio.setState("off");
        return { id, code: "482915" };
      },
    ],
  ];

  describe.each(kinds)("%s", (_, give) => {
    async function usedUnseen() {
      const setting = await farAway();
      const { world, owner, lock, door } = setting;
      const given = await give(owner, lock, world);
      await world.jumpTo(EVENING);
      expect(door.keypad(given.code)).toBe(true);
      await world.clock.jump(120_000);
      return { ...setting, ...given };
    }

    it("opens once, and its card says when", async () => {
      const { world, owner, door, id, code } = await usedUnseen();
      expect(door.keypad(code)).toBe(false);
      await walkUp(world, owner);
      expect(door.keypad(code)).toBe(false);
      for (const phone of [owner, await remotePhone(world)])
        expect(phone.grant(id).status.label).toBe("Used Mon 1 Mar 2027, 19:00");
    });

    it("does not come back after a reset, even by a phone that is offline", async () => {
      const { world, owner, door, id, code } = await usedUnseen();
      door.factoryReset();
      owner.setOnline(false);
      await walkUp(world, owner);
      await owner.pair("Storage A", { door });
      expect([door.keypad(code), owner.grant(id).status.label]).toEqual([false, "Ended"]);
      await goOnline(world, owner);
      expect([door.keypad(code), owner.grant(id).state]).toEqual([false, "revoked"]);
    });

    it("is revoked by a key change, used or not", async () => {
      const { world, owner, lock, door, id, code } = await usedUnseen();
      const unused = await giveCode(owner, lock, ONCE);
      await owner.act(({ locks }) => locks.changeKey(lock.id));
      expect([id, unused.id].map((one) => owner.grant(one).state)).toEqual(["revoked", "revoked"]);
      await walkUp(world, owner);
      expect([door.keypad(code), door.keypad(unused.code)]).toEqual([false, false]);
      expect(owner.grant(id).status.label).toMatch(/^Used/);
    });
  });
});
