import { describe, expect, it } from "vitest";
import { PASSWORD } from "../support/phone";
import { scene } from "../support/scene";
import { goOnline, HOUR, remotePhone, revoke, walkUp } from "./steps";

async function awayFromLock(options) {
  const setting = await scene(options);
  setting.owner.radio.setState("off");
  return setting;
}

describe("waiting work", () => {
  it("is retried five times against a failing server, then kept and shown as failed", async () => {
    const { world, owner, lock } = await awayFromLock();
    let uploads = 0;
    world.tap = ({ text }) => text.startsWith(`/locks/${lock.id}/grants`) && uploads++;
    owner.network.switches.fail = "server_error";
    const id = await owner.give(lock, "Ada", { pin: "482915" });
    await world.settle(300_000);
    expect(uploads).toBe(6);
    expect(owner.grant(id).status).toMatchObject({ label: "Sync failed – retry", canRetry: true });

    owner.setOnline(true);
    await owner.act(({ locks }) => locks.retry(lock.id));
    expect(owner.grant(id).status.kind).toBe("waiting");
    expect(owner.state.unsent).toBe(0);
  });

  it("goes out by itself when a server outage ends, though the socket never dropped", async () => {
    const { world, owner, lock, door } = await scene();
    await owner.linkGateway([lock]);
    owner.radio.setState("off");
    owner.network.switches.fail = "server_error";
    const id = await owner.give(lock, "Ada", { pin: "482915" });
    await world.settle(300_000);
    expect(owner.grant(id).status.label).toBe("Sync failed – retry");

    owner.network.switches.fail = null;
    await world.settle(31_000);
    expect(door.keypad("482915")).toBe(true);
  });

  it.each([
    ["a revocation", (owner, _, id) => revoke(owner, id)],
    ["a lock's removal", (owner, lock) => owner.act(({ locks }) => locks.remove(lock.id))],
  ])("never gives %s up while the server can read but not write", async (_, takeAway) => {
    const { world, owner, lock, door } = await scene();
    const id = await owner.give(lock, "Ada", { pin: "482915" });
    await owner.linkGateway([lock]);
    owner.radio.setState("off");
    const { adapter } = owner.network;
    const failing = world.api.connect();
    failing.switches.fail = "server_error";
    owner.network.adapter = (config) =>
      (config.method === "get" ? adapter : failing.adapter)(config);
    await takeAway(owner, lock, id);
    await world.settle(300_000);
    expect(door.keypad("482915")).toBe(true);

    failing.switches.fail = null;
    await world.settle(31_000);
    expect(door.keypad("482915")).toBe(false);
  });

  it("uses no retries while offline and out of range, and outlasts a killed app", async () => {
    const { world, owner, lock, door } = await awayFromLock();
    owner.setOnline(false);
    const id = await owner.give(lock, "Ada", { pin: "482915" });
    await world.settle(HOUR / 6);
    expect(owner.grant(id).status.kind).toBe("waiting");
    await owner.launch();
    await world.settle();
    expect(owner.state).toMatchObject({ connection: "offline", unsent: 1 });
    await goOnline(world, owner);
    owner.kill();
    await world.phone();
    expect(door.keypad("482915")).toBe(true);
  });

  it("is stored once when the server's replies are lost", async () => {
    const { world, owner, lock } = await awayFromLock();
    owner.network.switches.fail = "lose_reply";
    await owner.give(lock, "Ada", { pin: "482915" });
    await world.settle(10_000);
    await goOnline(world, owner);
    expect((await remotePhone(world)).state.grants.get(lock.id)).toHaveLength(1);
    expect(owner.state.unsent).toBe(0);
  });

  it("is refused, and not shown as saved, when the device cannot store it", async () => {
    const { owner, lock, door } = await scene();
    owner.storageFault = () => "fail";
    await expect(owner.give(lock, "Ada", { pin: "482915" })).rejects.toThrow("could not save");
    expect(owner.state.grants.get(lock.id)).toEqual([]);
    expect(door.keypad("482915")).toBe(false);
  });

  it("survives a 401 for that account, and reaches no other", async () => {
    const { world, owner, lock, door } = await awayFromLock();
    await remotePhone(world, "other@example.com");
    owner.network.switches.unauthorised = true;
    const id = await owner.give(lock, "Ada", { pin: "482915" });
    expect(owner.state).toMatchObject({ phase: "signed_out", expiredEmail: owner.email });

    owner.network.switches.unauthorised = false;
    const traffic = [];
    world.tap = ({ text }) => traffic.push(text);
    await owner.act(({ auth }) => auth.signIn("other@example.com", PASSWORD));
    await walkUp(world, owner);
    expect(owner.state).toMatchObject({ locks: new Map(), unsent: 0 });
    expect(traffic.join()).not.toContain(id);
    await owner.act(({ auth }) => auth.signOut());

    await owner.signIn();
    expect(door.keypad("482915")).toBe(true);
  });
});

describe("signing out", () => {
  it("leaves no names, token or key behind, and ends the session on the server", async () => {
    const { world, owner, lock } = await scene();
    await owner.give(lock, "Ada Lovelace", { pin: "482915" });
    const tablet = await remotePhone(world);
    await owner.act(({ auth }) => auth.signOut());
    expect(owner.secrets.size).toBe(0);
    expect([...owner.stored.values()].join()).not.toMatch(/Lovelace|Storage A/);
    expect(await tablet.act(({ account }) => account.devices())).toHaveLength(1);
  });

  it("from elsewhere erases every name but those of unsent work, which is not lost", async () => {
    const { world, owner, lock, door } = await scene({ lock: { group: "North" } });
    const id = await owner.give(lock, "Ada", { pin: "482915" });
    const shed = await owner.pair("Boat shed");
    const other = await owner.give(shed, "Grace Hopper", { pin: "591837" });
    const neighbour = await owner.give(lock, "Alan Turing", { pin: "730164" });
    door.keypad("730164");
    await world.settle(2000);
    await owner.logs();
    const tablet = await remotePhone(world);
    owner.radio.setState("off");
    owner.setOnline(false);
    await revoke(owner, id);
    const devices = await tablet.act(({ account }) => account.devices());
    await tablet.act(({ account }) => account.signOutDevice(devices.find((d) => !d.current).id));
    await expect(goOnline(world, owner)).rejects.toMatchObject({ code: "signed_out" });
    await world.settle();
    expect([...owner.stored.values()].join()).not.toMatch(/Hopper|Turing|Boat shed/);

    await owner.launch();
    await owner.signIn();
    await walkUp(world, tablet);
    expect([door.keypad("482915"), owner.state.unsent]).toEqual([false, 0]);
    const labels = [id, other, neighbour].map((each) => owner.grant(each).status.label);
    expect(labels).toEqual(["Removed", "Active", "Active"]);
  });

  it("keeps an unsent revocation for the next sign-in", async () => {
    const { world, owner, lock, door } = await scene();
    const id = await owner.give(lock, "Ada", { pin: "482915" });
    owner.radio.setState("off");
    owner.setOnline(false);
    await revoke(owner, id);
    await owner.act(({ auth }) => auth.signOut());
    owner.setOnline(true);
    await owner.signIn();
    await world.phone();
    expect(door.keypad("482915")).toBe(false);
  });
});
