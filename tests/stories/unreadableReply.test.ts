/** A server of another version, whose replies lack a field. */
import { expect, it } from "vitest";
import { scene } from "../support/scene";
import { goOnline, remotePhone } from "./steps";

it.each(["changed_at", "battery_pct", "people"])("stores no reply that lacks %s", async (field) => {
  const { world, owner, lock, door } = await scene();
  const tablet = await remotePhone(world);
  const { adapter } = tablet.network;
  tablet.network.adapter = async (config) => {
    const reply = await adapter(config);
    const older = JSON.parse(reply.data, (key, value) => (key === field ? undefined : value));
    return { ...reply, data: JSON.stringify(older) };
  };
  const ada = await owner.give(lock, "Ada", { pin: "482915" });
  const ben = await tablet.give(lock, "Ben", { pin: "591837" });
  await tablet.launch();
  await world.settle();
  expect(tablet.state).toMatchObject({ phase: "ready", connection: "incompatible" });
  expect([tablet.grant(ada), door.keypad("591837")]).toEqual([undefined, true]);

  tablet.network.adapter = adapter;
  await goOnline(world, tablet);
  expect(tablet.state).toMatchObject({ connection: "online", unsent: 0 });
  expect([ada, ben].map((id) => tablet.grant(id).status.label)).toEqual(["Active", "Active"]);
});
