import { expect, test } from "vitest";
import { scene } from "../../../tests/support/scene";

test("changing the start leaves an end in the repeated hour of autumn where it is", async () => {
  const { owner, lock } = await scene();
  const to = "2027-10-31T02:30+02:00";
  const id = await owner.give(lock, "Ada", { pin: "482915", schedule: { to } });

  await owner.act(({ grants }) => grants.edit([id], { schedule: { from: "2027-10-01" } }));

  expect(owner.grant(id).valid_to).toBe(Date.parse(to));
});
