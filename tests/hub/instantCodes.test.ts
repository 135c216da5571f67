import { expect, test } from "vitest";
import { ALWAYS } from "../support/phone";
import { pairedHubScene } from "./scriptedLock";

test("a Matter lock takes no instant or one-time code, and gets a PIN beside another door's", async () => {
  const { owner, door, lock } = await pairedHubScene();
  const { instant, grants } = owner.client;
  expect(instant.offer(lock.id, ALWAYS).reason).toBe("This lock does not take instant codes.");
  await expect(
    owner.give(lock, "Plumber", { pin: "482915", schedule: { once: true } })
  ).rejects.toThrow("does not take one-time access");

  owner.radio.setState("on");
  const flat = await owner.pair("Flat");
  flat.door.set({ in_range: false });
  const seeds = await owner.act(() => instant.reserve([instant.offer(flat.id, ALWAYS).offer]));
  const passes = [{ lock_ids: [flat.id, lock.id], schedule: ALWAYS, seeds }];
  const [given] = await owner.act(({ people }) =>
    people.give([{ person: { name: "Dana" }, passes }])
  );
  const [code, pin] = given.grant_ids.map(grants.pinOf);
  expect([code.length, flat.door.keypad(code), pin.length, door.keypad(pin)]).toEqual([
    10,
    true,
    6,
    true,
  ]);
  expect(grants.shareMessage(given.grant_ids).warning).toBeNull();
});
