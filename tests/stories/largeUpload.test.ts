import { range } from "es-toolkit";
import { expect, it } from "vitest";
import { ALWAYS } from "../support/phone";
import { scene } from "../support/scene";

it("finishes an upload of many batches that lost the line with two of them under way", async () => {
  const { world, owner, lock } = await scene();
  owner.radio.setState("off");
  world.tap = ({ text }) => text.startsWith("/grants ") && owner.setOnline(false);
  const draft = { contact: null, invite_email: null, schedule: ALWAYS };
  const grants = range(1050).map((n) => ({
    lock_id: lock.id,
    draft: { ...draft, holder_name: `Guest ${n}`, pin: String(48_290_000 + n) },
  }));
  await owner.act((client) => client.grants.create(grants));
  expect(owner.state.connection).toBe("offline");

  world.tap = null;
  owner.setOnline(true);
  await owner.act((client) => client.sync([]));
  expect(owner.state.unsent).toBe(0);
  expect(owner.state.grants.get(lock.id).filter(({ parked }) => parked)).toHaveLength(1050);
});
