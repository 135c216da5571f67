import { onTestFinished } from "vitest";
import { World } from "./world";

/** A world, closed with the test, in which an owner has paired one lock. */
export async function scene({ lock: lockOptions, phone, ...options } = {}) {
  const world = await World.create(options);
  onTestFinished(() => world.close());
  const owner = await world.phone("owner@example.com", phone);
  const lock = await owner.pair("Storage A", lockOptions);
  return { world, owner, lock, door: lock.door };
}
