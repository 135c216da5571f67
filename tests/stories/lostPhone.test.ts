import { locksForgottenAround, selectLostPhone } from "@smartlock/client";
import { expect, it } from "vitest";
import { PASSWORD } from "../support/phone";
import { scene } from "../support/scene";
import {
  adminKeyOf,
  goOnline,
  keyringOf,
  noticesOf,
  opensWith,
  remotePhone,
  unlock,
  walkUp,
} from "./steps";

const progressOf = (phone) => selectLostPhone(phone.state);
const namesOf = (list) => list.map(({ name }) => name);

async function lockOut(phone, newPassword = "another good password") {
  await phone.act(({ account }) =>
    account.lockOutLostPhone({ password: phone.password }, newPassword)
  );
  phone.password = newPassword;
}

it("leaves nothing on the lost phone that opens a door, reads a PIN or gets back in", async () => {
  const { world, owner: lost, lock, door } = await scene();
  const guest = await remotePhone(world, "guest@example.com");
  const ada = await lost.give(lock, "Ada", { pin: "482915" });
  await lost.give(lock, "Gus", { invite_email: guest.email });
  await lost.act(({ account }) => account.createRecoveryKey({ password: PASSWORD }));
  await lost.act(({ transfers }) => transfers.send(lock.id, guest.email));
  const recoveryKey = lost.state.unsavedRecoveryKey;
  const [keyring, oldKey] = [keyringOf(world, lost), adminKeyOf(world, lost, lock)];
  const owner = await remotePhone(world);

  const listed = new Set();
  const stop = owner.client.store.subscribe((state) => {
    const progress = selectLostPhone(state);
    if (progress) listed.add(namesOf(progress.pinsToReplace).join());
  });
  await lockOut(owner).finally(stop);
  expect(listed, "PINs are listed before their lock has a new key").toEqual(new Set(["Ada"]));
  expect([lost.state.phase, guest.state.transfers]).toEqual(["signed_out", []]);
  await expect(lost.signIn()).rejects.toMatchObject({ code: "wrong_password" });
  await expect(
    lost.act(({ auth }) => auth.recover(lost.email, recoveryKey, "the finder's password"))
  ).rejects.toMatchObject({ code: "wrong_recovery_key" });
  expect(progressOf(owner).remaining).toBe(
    "The phone still opens 1 door. 1 person needs a new PIN."
  );
  expect(noticesOf(owner, ada)).toEqual(["lost_pin"]);

  await owner.act(({ grants }) => grants.replacePins([ada]));
  expect(progressOf(owner).remaining).toBe("The phone still opens 1 door. 1 old PIN still works.");
  await walkUp(world, guest);
  expect(progressOf(owner).remaining).toBeNull();
  expect(namesOf(progressOf(owner).pinsToShare)).toEqual(["Ada"]);
  expect(namesOf(progressOf(owner).toReview)).toEqual(["Ada", "Gus"]);
  expect([door.keypad("482915"), door.keypad(owner.client.grants.pinOf(ada))]).toEqual([
    false,
    true,
  ]);
  expect(await opensWith(world, door, oldKey)).toBe(false);
  expect(await unlock(guest, lock)).toMatchObject({ open: true });
  // What its account key gets from a later copy of the database.
  expect(keyring.keysOf(owner.lock(lock))).toEqual([]);
});

it("is finished by another device, and names each lock that has the old key, one being removed too", async () => {
  const { world, owner: lost, lock } = await scene();
  const [wired, leaving] = [await lost.pair("Wired"), await lost.pair("Leaving")];
  await lost.linkGateway([wired]);
  lost.radio.setState("off");
  await lost.act(({ locks }) => locks.remove(leaving.id));
  const first = await world.phone(undefined, { background: false });
  await lockOut(first);
  first.kill();

  const second = await world.phone(undefined, { signedOut: true, radio: { state: "off" } });
  await second.signIn(first.password);
  await world.settle(3000);
  expect(progressOf(second).locks).toEqual([
    { id: leaving.id, name: "Leaving", detail: "Being removed, and not wiped yet" },
    { id: lock.id, name: "Storage A", detail: "Needs a visit" },
  ]);
  await walkUp(world, second);
  expect(progressOf(second).remaining).toBeNull();
});

it("changes the keys of many locks in a few redraws, though the line drops halfway", async () => {
  const { world, owner } = await scene();
  for (let unit = 1; unit < 26; unit++) await owner.pair(`Unit ${unit}`);
  owner.radio.setState("off");
  let [redraws, keysSent] = [0, 0];
  owner.client.store.subscribe(() => redraws++);
  world.tap = ({ text }) => text.includes("/key ") && ++keysSent === 9 && owner.setOnline(false);

  await lockOut(owner);
  expect(keysSent).toBeLessThan(24);
  owner.setOnline(true);
  await world.settle(60_000);
  expect([...owner.state.locks.values()].map((lock) => lock.key_changes)).toEqual(
    Array(26).fill(1)
  );
  expect(redraws).toBeLessThan(26);
  await walkUp(world, owner);
  expect(progressOf(owner).remaining).toBeNull();
});

it("starts afresh at each of many lost phones, within the keychain's limit", async () => {
  const { owner, lock, door } = await scene();
  const ada = await owner.give(lock, "Ada", { pin: "482915" });
  const own = await owner.give(lock, "Me", { invite_email: owner.email });
  for (let round = 0; round < 14; round++) {
    await lockOut(owner, `password number ${round}`);
    expect(namesOf(progressOf(owner).pinsToReplace)).toEqual(["Ada"]);
    await owner.act(({ grants }) => grants.replacePins([ada]));
    expect(progressOf(owner).remaining).toBeNull();
  }
  expect(door.keypad(owner.client.grants.pinOf(ada))).toBe(true);
  expect([noticesOf(owner, own), owner.state.access[0].sealed_key]).toEqual([
    [],
    expect.any(String),
  ]);
  expect(owner.secrets.get("session").length).toBeLessThan(1600);
});

it("retires an app user's keys to other owners' doors", async () => {
  const { world, owner, lock } = await scene();
  const lost = await world.phone("guest@example.com");
  const gus = await owner.give(lock, "Gus", { invite_email: lost.email });
  lost.setOnline(false);
  owner.setOnline(false);
  const guest = await world.phone(lost.email);
  await lockOut(guest);
  expect(progressOf(guest).remaining).toBe("The phone still opens 1 door.");

  await goOnline(world, owner);
  expect(progressOf(guest).remaining).toBeNull();
  await expect(unlock(lost, lock)).rejects.toThrow("Access was revoked");
  await owner.act(({ grants }) => grants.trustInvitee(gus));
  expect(await unlock(guest, lock)).toMatchObject({ open: true });
});

it("names a lock that the finder forgot, until it is reset and paired again, and none that was wiped", async () => {
  const { world, owner: lost, lock, door } = await scene();
  const wiped = await lost.pair("Wiped");
  const oldKey = adminKeyOf(world, lost, lock);
  await lost.act(({ locks }) => locks.remove(wiped.id));
  await lost.act(({ locks }) => locks.forget(lock.id));
  const owner = await world.phone();
  await lockOut(owner);
  async function forgotten() {
    const removed = await owner.act(({ logs }) => logs.removedLocks());
    return namesOf(locksForgottenAround(progressOf(owner).startedAt, removed, owner.state.locks));
  }
  expect([await forgotten(), await opensWith(world, door, oldKey)]).toEqual([["Storage A"], true]);
  door.factoryReset();
  await owner.pair("Storage A", { door });
  expect(await forgotten()).toEqual([]);
});

it("names a lock that the finder replaced with one of their own, until it is paired again", async () => {
  const { world, owner: lost, lock, door } = await scene();
  const oldKey = adminKeyOf(world, lost, lock);
  const replaceWith = (phone, { hardwareId }) =>
    phone.act(({ pairing }) => pairing.replace(lock.id, { hardware_id: hardwareId }));
  await replaceWith(lost, world.sim.addLock());
  const owner = await world.phone();
  await lockOut(owner);
  const listed = () => locksForgottenAround(progressOf(owner).startedAt, [], owner.state.locks);
  expect(await opensWith(world, door, oldKey)).toBe(true);
  expect(listed()).toMatchObject([{ name: "Storage A", hardware_id: door.hardwareId }]);
  door.factoryReset();
  await replaceWith(owner, door);
  expect(listed()).toEqual([]);
});
