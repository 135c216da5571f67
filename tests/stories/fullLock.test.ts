import { expect, test } from "vitest";
import { scene } from "../support/scene";
import { countersOf, HOUR, problemsOf } from "./steps";

test.each(["phone", "gateway"])(
  "on a full lock the stays that start first hold the slots, by %s",
  async (carrier) => {
    const { world, owner, lock, door } = await scene({ lock: { capacity: 3 } });
    async function stayIn(month) {
      const [pin, schedule] = [
        `5918${month}`,
        { from: `2027-${month}-02`, to: `2027-${month}-04` },
      ];
      return { pin, id: await owner.give(lock, `Guest ${month}`, { pin, schedule }) };
    }
    await owner.give(lock, "Cleaner", { pin: "482915" });
    if (carrier === "gateway") {
      await owner.linkGateway([lock]);
      owner.radio.setState("off");
    }
    const [december, june] = [await stayIn("12"), await stayIn("06")];
    await world.settle(10_000);
    const tomorrow = await stayIn("03");
    await world.settle(30_000);
    const kinds = () => [tomorrow, june, december].map(({ id }) => owner.grant(id).status.kind);
    expect(kinds()).toEqual(["upcoming", "upcoming", "refused"]);
    expect(owner.grant(december.id).status.detail).toContain("starts first");

    const before = countersOf(door).flash_writes;
    await world.settle(HOUR / 4);
    expect(countersOf(door).flash_writes).toBe(before);

    await world.jumpTo("2027-03-02T12:00Z");
    expect([door.keypad(tomorrow.pin), door.keypad("482915")]).toEqual([true, true]);
    await world.jumpTo("2027-03-05T12:00Z");
    await world.settle(60_000);
    expect(kinds()).toEqual(["expired", "upcoming", "upcoming"]);
    expect(problemsOf(owner, lock)).toEqual([]);
    await world.jumpTo("2027-12-03T12:00Z");
    expect(door.keypad(december.pin)).toBe(true);
  }
);
