import { routes } from "@smartlock/domain";
import { sleep } from "@smartlock/protocol";
import { expect, it } from "vitest";
import { scene } from "../support/scene";
import { noticesOf, remotePhone, walkUp } from "./steps";

const deleteAccount = (phone, request = {}) =>
  phone.act((client) => client.deleteAccount({ password: phone.password, ...request }));

async function withPin() {
  const setting = await scene();
  await setting.owner.give(setting.lock, "Ada", { pin: "482915" });
  return setting;
}

it("touches no lock without the password and a word on the locks", async () => {
  const { owner, lock, door } = await withPin();
  const guess = { password: "not the password", locks: "forget" };
  await expect(deleteAccount(owner, guess)).rejects.toMatchObject({ code: "wrong_password" });
  await expect(deleteAccount(owner)).rejects.toThrow("This account owns 1 lock.");
  expect([owner.lock(lock).removing, door.keypad("482915")]).toEqual([false, true]);
});

it("waits for the wipe, frees the gateway, signs every device out and leaves nothing here", async () => {
  const { world, owner, door } = await withPin();
  const { id } = owner.state.account;
  await owner.linkGateway([]);
  const tablet = await remotePhone(world);
  owner.radio.setState("off");
  await expect(deleteAccount(owner, { locks: "wipe" })).rejects.toThrow("not deleted yet");
  expect(door.keypad("482915")).toBe(true);

  await walkUp(world, owner);
  await deleteAccount(owner);
  expect(door.keypad("482915")).toBe(false);
  expect(world.sim.gateways()[0].snapshot().setup).toBe(true);
  expect(owner.state).toMatchObject({ phase: "signed_out", expiredEmail: null });
  expect(tablet.state.phase).toBe("signed_out");
  expect(JSON.stringify([...owner.stored, ...owner.secrets])).not.toContain(id);

  await owner.signIn();
  expect(owner.state.account.id).not.toBe(id);
});

it("can go on without a lock that is gone, whose codes go on working", async () => {
  const { owner, door } = await withPin();
  door.set({ in_range: false });
  await deleteAccount(owner, { locks: "forget" });
  expect([owner.state.phase, door.keypad("482915")]).toEqual(["signed_out", true]);
});

it("tells an owner that their app user has no account, and ends an offer to them", async () => {
  const { world, owner, lock } = await scene();
  const guest = await remotePhone(world, "guest@example.com");
  const id = await owner.give(lock, "Gus", { invite_email: guest.email });
  await owner.act(({ transfers }) => transfers.send(lock.id, guest.email));
  await deleteAccount(guest);
  expect(noticesOf(owner, id)).toEqual(["invitee_unregistered"]);
  expect(owner.state.transfers).toEqual([]);
});

it("is no failure, and leaves nothing here, when its reply is lost", async () => {
  const { world, owner } = await withPin();
  const { id } = owner.state.account;
  const { adapter } = owner.network;
  owner.network.adapter = async (request) => {
    const response = await adapter(request);
    if (request.url !== routes.deleteAccount.path || request.method === "get") return response;
    await sleep(world.clock, 30_000);
    throw new Error("The request timed out");
  };
  await deleteAccount(owner, { locks: "wipe" });
  expect(owner.state).toMatchObject({ phase: "signed_out", expiredEmail: null });
  expect(JSON.stringify([...owner.stored, ...owner.secrets])).not.toContain(id);
});

it("does not say that a locked-down door's codes work while its wipe waits", async () => {
  const { owner, lock, door } = await withPin();
  await owner.act(({ lockdown }) => lockdown.start([lock.id]));
  door.set({ in_range: false });
  await expect(deleteAccount(owner, { locks: "wipe" })).rejects.toThrow("not deleted yet");
  expect(door.keypad("482915")).toBe(false);
  expect(owner.lock(lock).problems.find(({ kind }) => kind === "removing").text).toBe(
    "Removing. It stays locked down until the lock confirms the wipe."
  );
});
