import { describe, expect, it } from "vitest";
import { savedSite } from "./savedSite";
import { goOnline, unlock, walkUp } from "./steps";

function expectWaitingWorkAtTheDoors({ "Storage A": a, "Storage B": removed }) {
  expect(a.door.snapshot().toggle_mode).toBe(true);
  const opens = (...pins) => pins.map((pin) => a.door.keypad(pin));
  expect(opens("370142", "707071"), "a changed PIN and a new one").toEqual([true, true]);
  expect(opens("482915", "591837"), "a replaced PIN and a revoked one").toEqual([false, false]);
  expect(a.door.tag("04A1")).toBe(true);
  expect(removed.door.snapshot().paired).toBe(false);
}

describe("work that was waiting when version 0.1.0 saved it", () => {
  it.each(["locks", "server"])("is finished by the owner's phone, %s first", async (first) => {
    const { world, owner, locks } = await savedSite("site-format-1.json");
    expect(owner.state.unfinishedPairings).toMatchObject([{ name: "Storage D" }]);
    if (first === "server") await goOnline(world, owner);
    await walkUp(world, owner);
    await world.settle(5000);
    expectWaitingWorkAtTheDoors(locks);

    await owner.launch();
    await goOnline(world, owner);
    expect(owner.state.unsent).toBe(0);
    const tablet = await world.phone(owner.email, { radio: { state: "off" } });
    const listed = [...tablet.state.locks.values()].map(({ name, group, people }) => [
      name,
      group,
      people,
    ]);
    expect(listed.sort()).toEqual([
      ["Storage A", "Site 1", 3],
      ["Storage C", "Site 2", 1],
      ["Storage D", null, 0],
    ]);
    expect(await tablet.logs({ lock_id: locks["Storage C"].id })).toMatchObject([
      { holder_name: "Fay" },
    ]);
  });

  it("is carried by an app user's phone, whose key still opens", async () => {
    const { world, guest, locks } = await savedSite("site-format-1.json");
    const lock = locks["Storage A"];
    expect(lock.door.keypad("606061")).toBe(true);
    await walkUp(world, guest);
    expect(await unlock(guest, lock)).toMatchObject({ open: true });
    expect(lock.door.keypad("606061")).toBe(false);
  });
});
