import { listPeople } from "@smartlock/client";
import { openDemo } from "./harness";

/** Two flats behind a street door, which is their entrance, and a shed in no group. */
export async function house() {
  const demo = await openDemo();
  const owner = await demo.device();
  const locks = await owner.pairLocks([
    ...["Street door", "Flat 1", "Flat 2"].map((name) => ({ name, group: "House" })),
    { name: "Shed" },
  ]);
  await owner.client.locks.setEntrance(locks[0].id, true);
  await owner.client.sync();
  const openedBy = (pin: string) =>
    locks.flatMap((lock) => (demo.simulator().lock(lock.hardware_id).keypad(pin) ? lock.name : []));
  async function passesOf(name: string) {
    await owner.client.sync([]);
    return listPeople(owner.client.store.getState()).find((one) => one.name === name)?.passes;
  }
  return { demo, owner, locks, openedBy, passesOf };
}
