/** What happens to an account must leave its hub and Matter locks working. */
import { selectLostPhone } from "@smartlock/client";
import { expect, test } from "vitest";
import { problemsOf, remotePhone, revoke } from "../stories/steps";
import { PASSWORD } from "../support/phone";
import { restorableScene } from "../support/restorableScene";
import { HubOnSite } from "./hubOnSite";
import { pairedHubScene, PAIRING_CODE, ScriptedLock } from "./scriptedLock";

test("after a lost phone the lock gets a new key and PINs, and a new device can still use the hub", async () => {
  const { world, owner: lost, door, hub, lock } = await pairedHubScene();
  const ana = await lost.give(lock, "Ana", { pin: "482915" });
  const owner = await remotePhone(world);
  const password = "another good password";
  door.setLink(false);
  await owner.act(({ account }) => account.lockOutLostPhone({ password: PASSWORD }, password));
  await owner.act(({ grants }) => grants.replacePins([ana]));
  expect(selectLostPhone(owner.state).locks).toMatchObject([
    { detail: "Waiting for its hub to reach it" },
  ]);

  door.setLink(true);
  await world.settle(5000);
  expect([selectLostPhone(owner.state).remaining, problemsOf(owner, lock)]).toEqual([null, []]);
  expect([door.keypad("482915"), door.keypad(owner.client.grants.pinOf(ana))]).toEqual([
    false,
    true,
  ]);
  const next = await (await world.phone(owner.email, { signedOut: true })).signIn(password);
  expect(await next.act(({ hubs }) => hubs.unpairedLocks(hub.id))).toEqual([]);
  expect(await next.act(({ locks }) => locks.unlock(lock.id))).toEqual({
    via: "remote",
    open: true,
  });
});

test.for(["the hub was linked", "a revocation"])(
  "a server is restored to before %s",
  async (moment) => {
    const { world, owner, backUp } = await restorableScene("sqlite");
    async function sync() {
      await owner.act((client) => client.sync());
      await world.settle(35_000);
      await owner.act((client) => client.sync());
    }
    let restore = await backUp();
    const door = new ScriptedLock(world.clock);
    const hub = await new HubOnSite(world, door.network).start();
    hub.id = await owner.act(({ hubs }) => hubs.link(hub.running.hub.setupCode));
    await sync();
    door.commandMs = door.commissioningMs = 0;
    const lock = await hub.pair(owner, PAIRING_CODE);
    const leaver = await owner.give(lock, "Leaver", { pin: "482915" });
    const tenant = await owner.give(lock, "Tenant", { pin: "731046" });
    await sync();
    if (moment === "a revocation") restore = await backUp();
    await revoke(owner, leaver);
    await owner.act(({ locks }) => locks.changeKey(lock.id));
    await sync();

    door.commands = [];
    await restore();
    await world.settle(35_000);
    await expect(sync()).rejects.toMatchObject({ code: "signed_out" });
    await owner.signIn();
    await sync();
    await sync();
    expect([door.writes, problemsOf(owner, lock), owner.lock(lock).online]).toEqual([[], [], true]);
    expect([leaver, tenant].map((id) => owner.grant(id).status.label)).toEqual([
      "Removed",
      "Active",
    ]);
    await revoke(owner, tenant);
    await sync();
    expect(door.users.size).toBe(0);
  }
);

test("a group is sold without its Matter lock, which goes on working for the seller", async () => {
  const { world, owner, door, lock } = await pairedHubScene();
  owner.radio.setState("on");
  const unit = await owner.pair("Unit 2", { group: "Block 1" });
  await owner.act(({ locks }) => locks.move([lock.id], owner.lock(unit).group_id));
  const schedule = { from: null, to: null, weekly: [] };
  const draft = { holder_name: "Ana", contact: null, pin: "482915", invite_email: null, schedule };
  await owner.act(({ grants }) => grants.give([lock.id, unit.id], draft));
  const buyer = await remotePhone(world, "buyer@example.com");
  const send = ({ id }) => owner.act(({ transfers }) => transfers.send(id, buyer.email));
  await expect(send(lock)).rejects.toThrow("cannot be transferred");
  const offer = await send(unit);
  await buyer.act(({ transfers }) => transfers.accept(offer.id));
  await world.settle(5000);
  expect([owner, buyer].map(({ state }) => [...state.locks.keys()])).toEqual([
    [lock.id],
    [unit.id],
  ]);
  expect(door.keypad("482915")).toBe(true);

  await revoke(owner, owner.state.grants.get(lock.id)[0].id);
  await world.settle(5000);
  expect([door.keypad("482915"), unit.door.keypad("482915")]).toEqual([false, true]);
});

test("deleting the account clears the hub's PINs and leaves another app's", async () => {
  const { world, owner, door, lock } = await pairedHubScene();
  await owner.give(lock, "Ana", { pin: "482915" });
  door.changeUnasked(() => door.add("650218"));
  const remove = () =>
    owner.act((client) => client.deleteAccount({ password: PASSWORD, locks: "wipe" }));
  await expect(remove()).rejects.toMatchObject({ code: "locks_waiting" });
  await world.settle(2000);
  await remove();
  expect([owner.state.phase, door.isCommissioned]).toEqual(["signed_out", false]);
  expect([door.keypad("482915"), door.keypad("650218")]).toEqual([false, true]);
});
