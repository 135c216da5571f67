import { describe, expect, it } from "vitest";
import { scene } from "../support/scene";
import {
  adminKeyOf,
  command,
  opensWith,
  pinFrame,
  problemsOf,
  remotePhone,
  unlock,
  walkUp,
} from "./steps";

describe("after a lost phone", () => {
  async function lostPhone() {
    const setting = await scene();
    const { world, owner: lost, lock } = setting;
    const guest = await remotePhone(world, "guest@example.com");
    const ada = await lost.give(lock, "Ada", { pin: "482915" });
    await lost.give(lock, "Gus", { invite_email: guest.email });
    const owner = await remotePhone(world);
    lost.setOnline(false);
    const devices = await owner.act(({ account }) => account.devices());
    await owner.act(({ account }) => account.signOutDevice(devices.find((d) => !d.current).id));
    return { ...setting, lost, owner, guest, ada, oldKey: adminKeyOf(world, lost, lock) };
  }

  it.each(["owner", "guest"])(
    "a key change carried by the %s shuts out its key and entries, and nobody else",
    async (carrier) => {
      const setting = await lostPhone();
      const { world, lost, owner, guest, lock, door, ada, oldKey } = setting;
      await lost.give(lock, "Finder", { pin: "591837" });
      command(world, door, oldKey, pinFrame(ada, "606061"));
      await owner.act(({ locks }) => locks.changeKey(lock.id));
      expect(problemsOf(owner, lock)).toContain("key_change");
      if (carrier === "guest") owner.kill();
      await walkUp(world, setting[carrier]);

      const pins = ["482915", "591837", "606061"];
      expect(pins.map((pin) => door.keypad(pin))).toEqual([true, false, false]);
      expect(await opensWith(world, door, oldKey)).toBe(false);
      await walkUp(world, guest);
      expect(await unlock(guest, lock)).toMatchObject({ open: true });
      await owner.launch();
      await world.settle();
      expect(problemsOf(owner, lock)).toEqual(["unknown_entries"]);
      expect(lost.grant(ada).status.detail).toContain("a key that this device lacks");
      lost.setOnline(true);
      await lost.launch();
      await world.settle();
      expect(lost.state.phase).toBe("signed_out");
    }
  );

  it("a key change that is refused offline leaves app users their way in", async () => {
    const { world, owner, guest, lock } = await lostPhone();
    owner.setOnline(false);
    await walkUp(world, owner);
    await expect(owner.act(({ locks }) => locks.changeKey(lock.id))).rejects.toMatchObject({
      code: "offline",
    });
    await walkUp(world, guest);
    expect(await unlock(guest, lock)).toMatchObject({ open: true });
  });
});
