import { credentialsToEnrol, describeLostPeriods } from "@smartlock/client";
import { expect, it } from "vitest";
import { scene } from "../support/scene";
import { edit, enrol, goOnline, problemsOf, remotePhone, revoke, unlock, walkUp } from "./steps";

async function replace(world, phone, lock, door = world.sim.addLock()) {
  await phone.act(({ pairing }) => pairing.replace(lock.id, { hardware_id: door.hardwareId }));
  return door;
}

it("gives a new lock the dead one's name, group, people, gateway and log", async () => {
  const { world, owner, lock, door } = await scene({ lock: { group: "Block 1" } });
  const guest = await remotePhone(world, "guest@example.com");
  const tablet = await remotePhone(world);
  await owner.linkGateway([lock]);
  const credentials = [
    await enrol(owner, lock, "nfc", "04:AA"),
    await enrol(owner, lock, "fingerprint", "whorl", "Right thumb"),
  ];
  const ada = await owner.give(lock, "Ada", { pin: "482915", credentials });
  await revoke(owner, await owner.give(lock, "Ben", { pin: "591837" }));
  await owner.give(lock, "Cy", { invite_email: guest.email });
  door.keypad("482915");
  await world.settle(3000);
  door.set({ battery_pct: 0 });
  await world.jumpTo("2027-03-03T09:00:00Z");

  const fitted = await replace(world, owner, lock);
  await world.settle(10_000);
  owner.radio.setState("off");
  expect([fitted.keypad("482915"), fitted.keypad("591837"), fitted.tag("04:AA")]).toEqual([
    true,
    false,
    true,
  ]);
  await world.settle(6000);
  expect(await unlock(guest, lock)).toEqual({ via: "remote", open: true });
  expect([...tablet.state.locks.values()]).toMatchObject([
    {
      id: lock.id,
      name: "Storage A",
      group: "Block 1",
      hardware_id: fitted.hardwareId,
      online: true,
    },
  ]);
  expect(credentialsToEnrol(tablet.state, lock.id)).toMatchObject([
    { name: "Ada", labels: ["Right thumb"] },
  ]);
  expect(
    (await tablet.logs()).map(({ holder_name, lost_before }) => [holder_name, lost_before])
  ).toEqual(["Cy", "Ada", null, "Ada", "Ada"].map((name) => [name, 0]));
  expect(describeLostPeriods(tablet.lock(lock), {})).toEqual([
    expect.stringMatching(/1 Mar.* to .*3 Mar.*was replaced/),
  ]);

  await revoke(tablet, ada);
  await world.settle(6000);
  expect([fitted.keypad("482915"), tablet.grant(ada).status.label]).toEqual([false, "Removed"]);
});

it("reads the old lock's log first if it still answers, and keeps a lockdown", async () => {
  const { world, owner, lock, door } = await scene({ phone: { background: false } });
  await owner.give(lock, "Ada", { pin: "482915" });
  await owner.act(({ lockdown }) => lockdown.start([lock.id]));
  door.keypad("770011");
  const fitted = await replace(world, owner, lock);
  await owner.act((client) => client.sync());
  expect(await owner.logs()).toHaveLength(1);
  expect([fitted.keypad("482915"), problemsOf(owner, lock)]).toEqual([false, ["lockdown"]]);
});

it("brings back no paused person or one-time PIN, and a finger is enrolled again", async () => {
  const { world, owner, lock, door } = await scene();
  const thumb = (at) => enrol(owner, at, "fingerprint", "whorl", "Right thumb");
  const ada = owner.grant(await owner.give(lock, "Ada", { credentials: [await thumb(lock)] }));
  const ben = owner.grant(await owner.give(lock, "Ben", { pin: "591837" }));
  await owner.give(lock, "Courier", { pin: "602719", schedule: { once: true } });
  door.set({ in_range: false });
  expect(door.keypad("602719")).toBe(true);
  await owner.act(({ people }) => people.pause([ben.person_id]));

  const fitted = await replace(world, owner, lock);
  expect([fitted.keypad("591837"), fitted.keypad("602719")]).toEqual([false, false]);
  expect(owner.lock(lock).problems).toMatchObject([{ text: "Enrol again: Ada (Right thumb)" }]);
  const add_credentials = [await thumb({ ...lock, door: fitted })];
  await edit(owner, ada.id, { add_credentials });
  expect([fitted.finger("whorl"), problemsOf(owner, lock)]).toEqual([true, []]);
});

it("takes no word of the old lock's for the new one", async () => {
  const { world, owner, lock } = await scene();
  const ada = await owner.give(lock, "Ada", { pin: "482915" });
  const tablet = await remotePhone(world);
  tablet.setOnline(false);
  const fitted = await replace(world, owner, lock);
  fitted.set({ in_range: false });
  await walkUp(world, tablet);
  await revoke(tablet, ada);
  await goOnline(world, tablet);
  expect([tablet, owner].map((phone) => phone.grant(ada).still_opens)).toEqual([true, true]);
  owner.kill();
  fitted.set({ in_range: true });
  await world.settle(3000);
  expect([fitted.keypad("482915"), tablet.state.unsent]).toEqual([false, 0]);
});

it("revokes again someone whom an offline device had removed from the old lock only", async () => {
  const { world, owner, lock, door } = await scene();
  const ada = await owner.give(lock, "Ada", { pin: "482915" });
  const tablet = await remotePhone(world);
  owner.setOnline(false);
  await revoke(owner, ada);
  owner.radio.setState("off");
  door.set({ battery_pct: 0 });

  await walkUp(world, tablet);
  const fitted = world.sim.addLock();
  tablet.radio.fault = () =>
    tablet.lock(lock).hardware_id === fitted.hardwareId ? "disconnect_after" : null;
  await replace(world, tablet, lock, fitted);
  await world.settle(3000);
  tablet.kill();
  await goOnline(world, owner);
  expect([fitted.keypad("482915"), owner.grant(ada).still_opens]).toEqual([true, true]);
  await walkUp(world, owner);
  expect([fitted.keypad("482915"), owner.grant(ada).status.label]).toEqual([false, "Removed"]);
});

it("finishes after a lost reply, with a PIN that another device gave under a new key meanwhile", async () => {
  const { world, owner, lock, door } = await scene();
  const tablet = await remotePhone(world);
  door.set({ battery_pct: 0 });
  const fitted = world.sim.addLock();
  const onStep = (step) => {
    if (step !== "confirming") return;
    const faults = ["disconnect_after"];
    owner.radio.fault = () => faults.shift() ?? "disconnect";
    owner.setOnline(false);
  };
  await expect(
    owner.act(({ pairing }) => pairing.replace(lock.id, { hardware_id: fitted.hardwareId, onStep }))
  ).rejects.toMatchObject({ code: "interrupted" });
  await tablet.act(({ locks }) => locks.changeKey(lock.id));
  await tablet.give(lock, "Ada", { pin: "482915" });

  owner.radio.fault = null;
  await owner.launch();
  await world.settle(3000);
  await goOnline(world, owner);
  expect([fitted.keypad("482915"), owner.state.locks.size, problemsOf(tablet, lock)]).toEqual([
    true,
    1,
    [],
  ]);
});

it("says that it shows the old lock, until a cut-off replacement is given up or another is done", async () => {
  const { world, owner, lock } = await scene();
  const ada = await owner.give(lock, "Ada", { pin: "482915" });
  const shown = () => [owner.grant(ada).status.label, problemsOf(owner, lock)];
  async function cutOff() {
    const fitted = world.sim.addLock();
    const onStep = (step) => step === "confirming" && fitted.set({ in_range: false });
    const request = { hardware_id: fitted.hardwareId, onStep };
    await expect(owner.act(({ pairing }) => pairing.replace(lock.id, request))).rejects.toThrow();
    expect([fitted.keypad("482915"), ...shown()]).toEqual([false, "Old lock only", ["replacing"]]);
  }

  await cutOff();
  await owner.act(({ pairing }) => pairing.dismiss(owner.state.unfinishedPairings[0].id));
  expect(shown()).toEqual(["Active", []]);

  await cutOff();
  const fitted = await replace(world, owner, lock);
  await world.settle(3000);
  expect([fitted.keypad("482915"), ...shown()]).toEqual([true, "Active", []]);
});

it("cancels an offer, and a later buyer gets the new lock with its people and whole log", async () => {
  const { world, owner, lock, door } = await scene();
  const buyer = await remotePhone(world, "buyer@example.com");
  const ada = await owner.give(lock, "Ada", { pin: "482915" });
  const offer = () => owner.act(({ transfers }) => transfers.send(lock.id, buyer.email));
  door.keypad("482915");
  await offer();
  const fitted = await replace(world, owner, lock);
  expect([owner.state.transfers, buyer.state.transfers]).toEqual([[], []]);

  const { id } = await offer();
  await buyer.act(({ transfers }) => transfers.accept(id));
  await walkUp(world, buyer);
  expect([fitted.keypad("482915"), buyer.grant(ada).status.label]).toEqual([true, "Active"]);
  await world.settle(2000);
  expect(await buyer.logs()).toHaveLength(2);
});

it("lets the mended lock come back, and its stand-in go to another door with nobody on it", async () => {
  const { world, owner, lock, door } = await scene();
  await owner.give(lock, "Ada", { pin: "482915" });
  const spare = await replace(world, owner, lock);
  door.factoryReset();
  await replace(world, owner, lock, door);
  spare.factoryReset();
  await owner.pair("Shed", { door: spare });
  const tablet = await remotePhone(world);
  expect([door.keypad("482915"), spare.keypad("482915")]).toEqual([true, false]);
  expect([tablet.state.locks.size, owner.state.unsent, problemsOf(tablet, lock)]).toEqual([
    2,
    0,
    [],
  ]);
});

it("refuses offline, and with a lock that still stands for another door", async () => {
  const { world, owner, lock } = await scene();
  const shed = await owner.pair("Shed");
  shed.door.factoryReset();
  await expect(replace(world, owner, lock, shed.door)).rejects.toThrow(
    'still in your account, as "Shed"'
  );
  owner.setOnline(false);
  await expect(replace(world, owner, lock)).rejects.toThrow("needs the server");
});
