import { expect, it } from "vitest";
import { scene } from "../support/scene";
import { revoke, unlock } from "./steps";

async function withGateway() {
  const setting = await scene();
  const ada = await setting.owner.give(setting.lock, "Ada", { pin: "482915" });
  await setting.owner.linkGateway([setting.lock]);
  await setting.world.settle(5000);
  return { ...setting, ada };
}

it("gets a revocation past a phone that froze while connected", async () => {
  const { world, owner, door, ada } = await withGateway();
  owner.radio.setState("off");
  await world.sim.createRadio().connect(door.hardwareId, { packet() {}, closed() {} });
  await revoke(owner, ada);
  await world.settle(10_000);
  expect([owner.grant(ada).status.kind, door.keypad("482915")]).toEqual(["still_opens", true]);
  await world.settle(10_000);
  expect([owner.grant(ada).status.kind, door.keypad("482915")]).toEqual(["removed", false]);
});

it("opens over Bluetooth while the gateway is at the lock", async () => {
  const { world, owner, lock, door } = await withGateway();
  door.keypad("482915");
  await world.settle(100);
  expect(await unlock(owner, lock)).toEqual({ via: "ble", open: true });
});
