import { randomBytes, randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { scene } from "../support/scene";
import {
  apiAs,
  edit,
  goOnline,
  HOUR,
  noticesOf,
  remotePhone,
  revoke,
  unlock,
  walkUp,
} from "./steps";

const doorsOf = (phone) =>
  phone.client.store
    .getState()
    .access.map(({ lock }) => lock.name)
    .sort();
const carriedBytes = (phone) =>
  JSON.stringify([...phone.stored].filter(([key]) => key.includes("carried"))).length;

async function withGuest() {
  const setting = await scene();
  const guest = await remotePhone(setting.world, "guest@example.com");
  const draft = { invite_email: guest.email, pin: "482915" };
  return { ...setting, guest, id: await setting.owner.give(setting.lock, "Gus", draft) };
}

it("lets an app user leave a door, tells the owner, and lets them be invited anew", async () => {
  const { world, owner, lock, door, guest, id } = await withGuest();
  await guest.act(({ blocks }) => blocks.leaveLock(lock.id));
  await edit(owner, id, { holder_name: "Gustav" });
  expect(doorsOf(guest)).toEqual([]);
  expect(carriedBytes(guest)).toBe("[]".length);
  expect(doorsOf(await remotePhone(world, guest.email))).toEqual([]);
  expect(noticesOf(owner, id)).toEqual(["invitee_left"]);
  expect(door.keypad("482915")).toBe(true);

  await edit(owner, id, { invite_email: null });
  await edit(owner, id, { invite_email: guest.email });
  expect(noticesOf(owner, id)).toEqual([]);
  await walkUp(world, guest);
  expect(await unlock(guest, lock)).toMatchObject({ open: true });
});

it("keeps a blocked owner's doors and transfers away, later ones too, until unblocked", async () => {
  const { owner, lock, guest } = await withGuest();
  const offer = () => owner.act(({ transfers }) => transfers.send(lock.id, guest.email));
  await offer();
  await guest.act(({ blocks }) => blocks.blockOwnerOf(lock.id));
  await owner.give(await owner.pair("Annexe"), "Gus", { invite_email: guest.email });
  await expect(offer()).rejects.toThrow("does not take locks from you");
  expect(guest.client.store.getState()).toMatchObject({ access: [], transfers: [] });

  const [blocked] = await guest.act(({ blocks }) => blocks.list());
  expect(blocked.name).toBe(owner.email);
  await guest.act(({ blocks }) => blocks.unblock(blocked.id));
  expect(doorsOf(guest)).toEqual(["Annexe", owner.lock(lock).name]);
  const { id } = await offer();
  await guest.act(({ blocks }) => blocks.blockSenderOf(id));
  expect(doorsOf(guest)).toEqual([]);
});

it("takes a bounded load from a stranger, and still carries the real owner's revocation", async () => {
  const { world, owner, lock, door, guest } = await withGuest();
  const ada = await owner.give(lock, "Ada", { pin: "730461" });
  owner.radio.setState("off");
  guest.setOnline(false);
  const stranger = await world.phone("stranger@example.com");
  const grants = [];
  for (let i = 0; i < 12; i++) {
    const invented = await stranger.pair(`Door ${i}`);
    const id = await stranger.give(invented, "Gus", { invite_email: guest.email });
    grants.push({ grant: stranger.grant(id), key_id: stranger.lock(invented).key_id });
  }
  stranger.kill();
  const credentials = Array.from({ length: 100 }, () => ({
    ...{
      id: randomUUID(),
      kind: "nfc",
      lock_slot: 0,
      label: "x".repeat(40),
      enrolled_at: 1,
      removed: true,
    },
  }));
  for (const { grant, key_id } of grants) {
    const saves = Array.from({ length: 16 }, () => ({
      grant: { ...grant, id: randomUUID(), invite_email: null, credentials },
      ...{ key_id, sealed_key: null, frame: randomBytes(15_000).toString("base64") },
    }));
    await apiAs(world, stranger)("saveGrants", { body: { saves } });
  }
  await goOnline(world, guest);
  expect(carriedBytes(guest) / 2 ** 20).toBeCloseTo(2, 0);

  await revoke(owner, ada);
  await walkUp(world, guest);
  await unlock(guest, lock);
  await world.settle(6000);
  expect(door.keypad("730461")).toBe(false);
});

it("tells the owner of an invitation that waits for the day's allowance, until it is mailed", async () => {
  const { world, owner, lock } = await scene();
  const ids = [];
  for (let n = 0; n < 21; n++)
    ids.push(await owner.give(lock, `Guest ${n}`, { invite_email: `guest${n}@example.com` }));
  const unmailed = () =>
    ids.filter((id) => owner.grant(id).notices[0].text.includes("not been mailed"));
  expect(unmailed()).toEqual([ids[20]]);
  await world.jumpTo("2027-03-02T11:00:00Z");
  await world.settle(HOUR);
  expect(unmailed()).toEqual([]);
  expect(world.sim.mail.inbox("guest20@example.com")).toHaveLength(1);
});
