import { sleep } from "@smartlock/protocol";
import { expect, test } from "vitest";
import { ALWAYS } from "../support/phone";
import { scene } from "../support/scene";

const PEOPLE = 150;

/** As on Android: the time limit covers the whole call, and ends it with a plain network error. */
function slowDown({ clock }, phone, kilobitsPerSecond) {
  const { adapter } = phone.network;
  phone.network.adapter = async (config) => {
    let leftMs = config.timeout;
    async function carry(text = "") {
      const ms = (text.length * 8) / kilobitsPerSecond;
      await sleep(clock, Math.min(ms, leftMs));
      if ((leftMs -= ms) < 0) throw new Error("Network Error");
    }
    await carry(config.data);
    const response = await adapter(config).finally(clock.stir);
    await carry(response.data);
    return response;
  };
}

test("an import goes up, and a first download ends, on a line too slow for a full page", async () => {
  const { world, owner, lock, door } = await scene();
  door.set({ in_range: false });
  slowDown(world, owner, 24);
  const draft = { contact: null, invite_email: null, schedule: ALWAYS };
  const ids = await owner.act((client) =>
    client.grants.create(
      Array.from({ length: PEOPLE }, (_, n) => ({
        lock_id: lock.id,
        draft: { ...draft, holder_name: `Tenant ${n}`, pin: String(482_000 + 7 * n) },
      }))
    )
  );
  await world.settle(300_000);

  const tablet = await world.phone(owner.email, { signedOut: true });
  slowDown(world, tablet, 24);
  await tablet.signIn();
  await world.settle(300_000);
  expect(ids.filter((id) => tablet.grant(id))).toHaveLength(PEOPLE);
  expect(tablet.state.people.size).toBe(PEOPLE);
  expect([owner.state.connection, tablet.state.connection]).toEqual(["online", "online"]);
});
