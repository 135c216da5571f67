import { describe, expect, it } from "vitest";
import { scene } from "../support/scene";
import { countersOf, edit, goOnline, problemsOf, remotePhone, revoke } from "./steps";

/** Each leaves one way, and only that, for a change to reach the lock. */
const CARRIERS = {
  "the owner's phone": async () => {},
  async "a gateway"({ owner, lock }) {
    await owner.linkGateway([lock]);
    owner.radio.setState("off");
  },
  async "an app user's phone"({ owner }, guest) {
    owner.radio.setState("off");
    guest.radio.setState("on");
  },
};

describe.each(Object.keys(CARRIERS))("carried by %s", (carrier) => {
  async function carried(capacity) {
    const setting = await scene({ lock: { capacity } });
    const { world, owner, lock } = setting;
    const guest = await remotePhone(world, "guest@example.com");
    await owner.give(lock, "Guest", { invite_email: guest.email });
    const ada = await owner.give(lock, "Ada", { pin: "482915" });
    await CARRIERS[carrier](setting, guest);
    return { ...setting, ada };
  }

  async function expectLeftAlone(world, door) {
    await world.settle(3000);
    const before = countersOf(door);
    await world.settle(180_000);
    expect(countersOf(door)).toEqual(before);
  }

  it("slot_full shows at once, blocks nothing else, and is tried again when there is room", async () => {
    const { world, owner, lock, door, ada } = await carried(2);
    const ben = await owner.give(lock, "Ben", { pin: "591837" });
    await world.settle(2000);
    expect(owner.grant(ben)).toMatchObject({
      sync_error: "slot_full",
      status: { kind: "refused", label: "Lock storage full" },
    });
    await expectLeftAlone(world, door);
    await edit(owner, ada, { pin: "606061" });
    await world.settle(2000);
    expect(door.keypad("606061")).toBe(true);

    await revoke(owner, ada);
    await world.settle(3000);
    expect(door.keypad("591837")).toBe(true);
    expect(problemsOf(owner, lock)).toEqual([]);
  });

  it("duplicate shows at once, and the PIN works once its first holder has another", async () => {
    const { world, owner, lock, door, ada } = await carried(10);
    const tablet = await remotePhone(world);
    tablet.setOnline(false);
    const ben = await tablet.give(lock, "Ben", { pin: "591837" });
    await edit(owner, ada, { pin: "591837" });
    await world.settle(2000);
    await goOnline(world, tablet);
    expect(owner.grant(ben)).toMatchObject({ state: "pending_sync", sync_error: "duplicate" });
    expect(owner.grant(ada).state).toBe("active");
    await expectLeftAlone(world, door);

    await edit(owner, ada, { pin: "606061" });
    await world.settle(3000);
    expect(tablet.grant(ben).state).toBe("active");
    expect(door.keypad("591837")).toBe(true);
  });
});
