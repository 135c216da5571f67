import { describe, expect, it } from "vitest";
import { scene } from "../support/scene";

/** The nth message from now arrives, and its reply is lost with the link. */
function cutAfter(radio, n) {
  let sent = 0;
  radio.fault = () => (++sent === n ? "disconnect_after" : null);
}

describe("pairing a second time", () => {
  it("remembers the name, group and zone of the last attempt", async () => {
    const { world, owner } = await scene();
    const door = world.sim.addLock();
    for (const [name, group] of [
      ["Flat 1", "North"],
      ["Flat 2", "Lisbon"],
    ]) {
      let sent = 0;
      owner.radio.fault = () => (++sent < 3 ? null : "disconnect");
      await expect(owner.pair(name, { door, group, time_zone: "Europe/Lisbon" })).rejects.toThrow(
        "lost"
      );
      await world.settle();
    }
    expect(owner.state.unfinishedPairings).toMatchObject([
      { name: "Flat 2", group: "Lisbon", time_zone: "Europe/Lisbon" },
    ]);
  });

  it.each([
    [undefined, "North"],
    [null, null],
    ["Ungrouped", null],
  ])("puts a reset lock, given the group %s, in %s", async (group, expected) => {
    const { world, owner, lock, door } = await scene({ lock: { group: "North" } });
    door.factoryReset();
    await world.settle();
    await owner.pair("Storage A", { door, group });
    expect((await world.phone()).lock(lock).group).toBe(expected);
  });

  it.each(["connecting", "exchanging_keys", "saving_key"])(
    "follows a stop at %s, which left no trace",
    async (last) => {
      const { world, owner } = await scene();
      const door = world.sim.addLock();
      const stopper = new AbortController();
      const onStep = (step) => step === last && stopper.abort();
      await expect(owner.pair("Shed", { door, onStep, signal: stopper.signal })).rejects.toThrow(
        "stopped"
      );
      expect([door.snapshot().paired, owner.state.unfinishedPairings]).toEqual([false, []]);
      expect(owner.lock(await owner.pair("Shed", { door })).name).toBe("Shed");
    }
  );

  it("is not offered as a cure when someone else has taken the reset lock", async () => {
    const { world, owner, lock, door } = await scene();
    door.factoryReset();
    await (await world.phone("rival@example.com")).pair("Theirs", { door });
    await world.settle(3000);
    expect(owner.lock(lock).problems[0].text).toContain("someone has paired it since");
  });
});

describe("a gateway that is set up again", () => {
  async function site() {
    const setting = await scene();
    const { world, owner, lock } = setting;
    const locks = [lock, await owner.pair("Storage B")];
    for (const { door } of locks) door.set({ in_range: false });
    const gateway = world.sim.addGateway();
    const setUp = (ssid, rest = {}) =>
      owner.act(({ gateways }) =>
        gateways.setUp({
          hardware_id: gateway.hardwareId,
          ssid,
          password: "wifi secret",
          lock_ids: [],
          ...rest,
        })
      );
    await setUp("Office", { name: "Hall", lock_ids: locks.map(({ id }) => id) });
    return { ...setting, locks, gateway, setUp };
  }

  it.each([false, true])("keeps its name and locks (last reply lost: %s)", async (isCut) => {
    const { world, owner, locks, gateway, setUp } = await site();
    gateway.factoryReset();
    await world.settle();
    if (isCut) cutAfter(owner.radio, 2);
    await setUp("Fibre");
    await world.settle(3000);
    expect(gateway.snapshot().ssid).toBe("Fibre");
    expect(owner.state.gateways).toMatchObject([{ name: "Hall", online: true }]);
    expect(locks.map((lock) => owner.lock(lock).online)).toEqual([true, true]);
  });

  it("is called yours while it is not in setup mode", async () => {
    const { owner, setUp } = await site();
    await expect(setUp("Fibre")).rejects.toThrow("Hall is yours, and already set up");
    expect(owner.state.gateways).toMatchObject([{ online: true }]);
  });
});

it("calls a short wrong password wrong, and gives the length rule only to a new account", async () => {
  const { world, owner } = await scene();
  const tablet = await world.phone(owner.email, { signedOut: true });
  await expect(tablet.signIn("oops")).rejects.toMatchObject({ code: "wrong_password" });
  const newcomer = await world.phone("new@example.com", { signedOut: true });
  await expect(newcomer.signIn("oops")).rejects.toThrow("A password has 8");
  const code = world.mailedCode(newcomer.email);
  await expect(
    newcomer.act(({ auth }) => auth.signIn(newcomer.email, "oops", code))
  ).rejects.toThrow("A password has 8");
});
