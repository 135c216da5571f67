import { describe, expect, it } from "vitest";
import { PASSWORD } from "../support/phone";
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

const NEW_PASSWORD = "another good password";

async function withNewDevice() {
  const setting = await scene();
  const id = await setting.owner.give(setting.lock, "Ada", { pin: "482915" });
  return { ...setting, id, device: await setting.world.phone(undefined, { signedOut: true }) };
}

describe("passwords", () => {
  it("a changed password signs the others out, and alone opens the keys on a new device", async () => {
    const { world, owner, lock, id, device } = await withNewDevice();
    const tablet = await remotePhone(world);
    await owner.act(({ account }) => account.changePassword(NEW_PASSWORD));
    expect([owner.state.phase, tablet.state.phase]).toEqual(["ready", "signed_out"]);
    await expect(device.signIn(PASSWORD)).rejects.toMatchObject({ code: "wrong_password" });
    await device.signIn(NEW_PASSWORD);
    expect(device.client.grants.pinOf(id)).toBe("482915");
    expect(await unlock(device, lock)).toMatchObject({ open: true });
  });

  it("only the newest recovery key, however it is typed, sets a new password", async () => {
    const { owner, id, device } = await withNewDevice();
    const newKey = () => owner.act(({ account }) => account.createRecoveryKey());
    const [retired, key] = [await newKey(), await newKey()];
    const recover = (typed) =>
      device.act(({ auth }) => auth.recover(owner.email, typed, NEW_PASSWORD));
    await expect(recover(retired)).rejects.toMatchObject({ code: "wrong_recovery_key" });
    await recover(key.toLowerCase().replaceAll("-", " "));
    expect(device.client.grants.pinOf(id)).toBe("482915");
    expect((await owner.signIn(NEW_PASSWORD)).state.locks.size).toBe(1);
  });

  it("a mailed code does not reset an account that owns locks", async () => {
    const { world, owner, device } = await withNewDevice();
    await device.act(({ auth }) => auth.requestReset(owner.email));
    const code = world.mailedCode(owner.email);
    await expect(
      device.act(({ auth }) => auth.reset(owner.email, code, NEW_PASSWORD))
    ).rejects.toMatchObject({ code: "owns_locks" });
    expect(owner.state.phase).toBe("ready");
  });
});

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
