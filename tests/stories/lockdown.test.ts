import { lockdownState } from "@smartlock/domain";
import { describe, expect, it } from "vitest";
import { scene } from "../support/scene";
import { edit, enrol, goOnline, problemsOf, record, remotePhone, unlock, walkUp } from "./steps";

const start = (phone, lock, ...exempt) =>
  phone.act(({ lockdown }) =>
    lockdown.start(
      [lock.id],
      exempt.map((id) => phone.grant(id).person_id)
    )
  );
const end = (phone, lock) => phone.act(({ lockdown }) => lockdown.end([lock.id]));
const stateOf = (phone, lock) => lockdownState(phone.lock(lock));

describe("a lockdown", () => {
  it("shuts out all but the owner and the exempt, and ends with everyone as they were", async () => {
    const { owner, lock, door } = await scene();
    const tag = await enrol(owner, lock, "nfc", "04:AA");
    const tenant = await owner.give(lock, "Tenant", { pin: "482915", credentials: [tag] });
    const guard = await owner.give(lock, "Guard", { pin: "591837" });
    const debtor = await owner.give(lock, "Debtor", { pin: "602719" });
    await owner.act(({ grants }) => grants.edit([debtor], { paused: true }));
    const opens = () => [
      door.tag("04:AA"),
      ...["482915", "591837", "602719"].map((pin) => door.keypad(pin)),
    ];
    const labels = () => [tenant, guard, debtor].map((id) => owner.grant(id).status.label);

    await start(owner, lock, guard, debtor);
    expect(opens()).toEqual([false, false, true, false]);
    expect(labels()).toEqual(["Locked down", "Active", "Paused"]);
    expect(await unlock(owner, lock)).toMatchObject({ open: true });
    expect((await owner.logs({ result: "denied" })).map(({ reason }) => reason)).toEqual([
      "paused",
      "lockdown",
      "lockdown",
    ]);

    await end(owner, lock);
    expect(opens()).toEqual([true, true, true, false]);
    expect(labels()).toEqual(["Active", "Active", "Paused"]);
    expect(problemsOf(owner, lock)).toEqual([]);
  });

  it("exempts a person with all their passes, later ones too, and not their namesake", async () => {
    const { owner, lock, door } = await scene();
    const gate = await owner.pair("Gate");
    const give = async (person, { id }, to = null) => {
      const passes = [{ lock_ids: [id], schedule: { from: null, to, weekly: [] } }];
      return (await owner.act(({ people }) => people.give([{ person, passes }])))[0];
    };
    const guard = await give({ name: "Sam", pin: "591837" }, lock, "2027-04-01");
    const { person_id } = guard;
    await give({ name: "Sam", pin: "482915" }, lock);
    await owner.act(({ lockdown }) => lockdown.start([lock.id, gate.id], [person_id]));

    await give({ id: person_id }, lock);
    await give({ id: person_id }, gate);
    await give({ name: "Newcomer", pin: "602719" }, gate);
    await owner.act(({ passes }) => passes.revoke({ person_id, ids: guard.pass_ids }));
    expect([door.keypad("591837"), gate.door.keypad("591837")]).toEqual([true, true]);
    expect([door.keypad("482915"), gate.door.keypad("602719")]).toEqual([false, false]);
    await owner.act(({ people }) => people.pause([person_id]));
    expect(door.keypad("591837")).toBe(false);
  });

  it("locks a door that is held open, and nobody holds it open meanwhile", async () => {
    const { world, owner, lock, door } = await scene();
    const guard = await owner.give(lock, "Guard", { pin: "591837" });
    await owner.act(({ locks }) => locks.changeSettings([lock.id], { toggle_mode: true }));
    const staysOpen = async () => {
      expect(door.keypad("591837")).toBe(true);
      await world.settle(6000);
      return door.snapshot().open;
    };
    expect(await staysOpen()).toBe(true);
    await start(owner, lock, guard);
    expect([door.snapshot().open, owner.lock(lock).open_now]).toEqual([false, false]);
    expect(await staysOpen()).toBe(false);
    await end(owner, lock);
    expect(await staysOpen()).toBe(true);
  });

  it("is unconfirmed until an app user's phone has carried it, and that phone carries its end", async () => {
    const { world, owner, lock, door } = await scene();
    const guest = await remotePhone(world, "guest@example.com");
    const id = await owner.give(lock, "Guest", { pin: "482915", invite_email: guest.email });
    owner.radio.setState("off");
    await start(owner, lock);
    expect(problemsOf(owner, lock)).toEqual(["lockdown_starting"]);
    expect([owner.grant(id).status.label, door.keypad("482915")]).toEqual(["May still open", true]);

    guest.radio.setState("on");
    await world.settle(2000);
    await expect(unlock(guest, lock)).rejects.toThrow("The door is locked down");
    await world.settle(2000);
    expect(problemsOf(owner, lock)).toEqual(["lockdown"]);
    expect(guest.state.access[0].status.label).toBe("Locked down");

    guest.radio.setState("off");
    await end(owner, lock);
    expect(owner.grant(id).status.label).toBe("May be locked down");
    await walkUp(world, guest);
    expect(await unlock(guest, lock)).toMatchObject({ open: true });
    expect(guest.state.access[0].status.label).toBe("Active");
  });

  it("calls nobody active whom the door refuses, while an exemption or a change waits", async () => {
    const { world, owner, lock, door } = await scene();
    const guard = await owner.give(lock, "Guard", { pin: "591837" });
    const stay = (to) => ({ schedule: { from: null, to, weekly: [] } });
    const guest = await owner.give(lock, "Guest", { pin: "482915", ...stay("2027-03-05") });
    const warningFor = (id) => owner.client.grants.shareMessage([id]).warning;
    await start(owner, lock);
    owner.radio.setState("off");

    await edit(owner, guest, stay("2027-03-09"));
    expect(owner.grant(guest).status.detail).toMatch(/^Opens nothing during the lockdown/);
    expect(warningFor(guest)).toBe("This code does not work during the lockdown.");

    await start(owner, lock, guard);
    expect([door.keypad("482915"), door.keypad("591837")]).toEqual([false, false]);
    expect(owner.grant(guard).status.label).toBe("May be locked down");
    expect(warningFor(guard)).toBe("This code may not work during the lockdown.");
    await walkUp(world, owner);
    expect([owner.grant(guard).status.label, door.keypad("591837")]).toEqual(["Active", true]);
  });

  it.each(["phone", "gateway"])(
    "is in the first message of a %s with 20 revocations waiting",
    async (carrier) => {
      const { world, owner, lock, door } = await scene();
      const gateway = carrier === "gateway" && (await owner.linkGateway([lock]));
      const ids = [];
      for (let n = 10; n <= 30; n++)
        ids.push(await owner.give(lock, `Tenant ${n}`, { pin: `4829${n}` }));
      door.set({ in_range: false, gateway_range: false });
      await owner.act(({ grants }) => grants.revoke(ids.slice(1)));
      await start(owner, lock);

      let sent = 0;
      (gateway || owner).radio.fault = () => (sent++ > 0 ? "disconnect" : undefined);
      door.set({ in_range: !gateway, gateway_range: true });
      await world.settle(20_000);
      expect(door.keypad("482910")).toBe(false);
      const waiting = ids.map((id) => owner.grant(id)).filter(({ still_opens }) => still_opens);
      expect(new Set(waiting.map(({ status }) => status.detail.split(".")[0]))).toEqual(
        new Set(["Only the lockdown keeps this person out"])
      );
    }
  );

  it("outlasts a replayed end, a restart, and a key change by a device that has not heard of it", async () => {
    const { world, owner, lock, door } = await scene();
    await owner.give(lock, "Tenant", { pin: "482915" });
    const heard = record(owner.radio);
    await start(owner, lock);
    await end(owner, lock);
    const tablet = await remotePhone(world);
    owner.setOnline(false);
    await start(owner, lock);
    owner.radio.setState("off");
    await world.settle(10_000);

    for (const message of heard) door.handle(message);
    door.restart();
    await tablet.act(({ locks }) => locks.changeKey(lock.id));
    await walkUp(world, tablet);
    expect([stateOf(tablet, lock), door.keypad("482915")]).toEqual(["on", false]);

    await end(tablet, lock);
    await goOnline(world, owner);
    expect([stateOf(owner, lock), door.keypad("482915")]).toEqual(["off", true]);
  });

  it("goes ahead at the other doors when one cannot take it", async () => {
    const { owner, lock } = await scene();
    const leaving = await owner.pair("Shed");
    leaving.door.set({ in_range: false });
    await owner.act(({ locks }) => locks.remove(leaving.id));
    await expect(
      owner.act(({ lockdown }) => lockdown.start([leaving.id, lock.id]))
    ).rejects.toThrow("Ordered at only 1 of 2 locks. Shed is being removed.");
    await owner.act((client) => client.sync());
    expect(stateOf(owner, lock)).toBe("on");
  });
});

it("a shut keypad says until when, and the owner's order clears it once", async () => {
  const { world, owner, lock, door } = await scene({ lock: { time_zone: "Europe/Berlin" } });
  await owner.give(lock, "Tenant", { pin: "482915" });
  const guess = () => Array.from({ length: 5 }, () => door.keypad("770011"));
  guess();
  await world.settle();
  expect(owner.lock(lock).problems[0].text).toBe(
    "Keypad shut after too many wrong tries, until Mon 1 Mar 2027, 10:01."
  );

  const heard = record(owner.radio);
  await owner.act((client) =>
    client.locks.changeSettings([lock.id], { keypad_cleared_at: client.now() })
  );
  expect([problemsOf(owner, lock), door.keypad("482915")]).toEqual([[], true]);

  guess();
  for (const message of [...heard]) door.handle(message);
  await owner.act(({ locks }) => locks.changeKey(lock.id));
  expect(door.keypad("482915")).toBe(false);
});
