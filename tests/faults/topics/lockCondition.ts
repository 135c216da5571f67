import assert from "node:assert/strict";
import { byOwner, onPhone } from "../actors";
import { PINS } from "./access";

/** Longer than a gateway's six timeouts, with the waits between them. */
const REST_MS = 130_000;

function assertTrueOfLock(phone, { id, door, flash, gateway }) {
  const view = !phone.isDead && phone.lock({ id });
  const real = door.snapshot();
  const kinds = view ? view.problems.map(({ kind }) => kind) : [];
  if (!view || !real.paired || kinds.includes("reset")) return;

  // Otherwise the app says that it shows its last sync.
  if (phone.state.connection === "online" && view.gateway_id) {
    const isReachable = gateway.snapshot().connected && real.gateway_range && real.battery_pct > 0;
    assert.ok(isReachable || !view.online, "A lock that no gateway reaches is online");
    const isListed = kinds.includes("unreachable") || kinds.includes("gateway_offline");
    assert.equal(isListed, !view.online, "Needs attention disagrees with online");
  }
  const isHeldOpen = flash.entries.get("held_open") ?? false;
  if (view.live) {
    assert.equal(view.open_now, isHeldOpen, "The door is not open or locked as shown");
    assert.equal(kinds.includes("battery"), real.battery_pct < 20, "The battery warning is wrong");
  } else if (view.toggle_mode || view.open) {
    assert.equal(view.open_now, null, "A door out of reach is shown as open or locked now");
  }
}

/** Batteries die, gateways lose their locks and doors are held open, and the app says just that. */
export const lockCondition = (history) => ({
  steps: {
    battery: [2, ({ dice }, { door }) => door.set({ battery_pct: dice.pick([0, 5, 15, 80]) })],
    gatewayRange: [1, ({ dice }, { door }) => door.set({ gateway_range: dice.chance(0.3) })],
    holdOpen: [
      2,
      async (_, lock) => {
        byOwner((_, __, { client }) =>
          client.locks.changeSettings([lock.id], { toggle_mode: true })
        )(history, lock);
        await history.world.settle(1500);
        lock.door.keypad(PINS[0]);
      },
    ],
    lock: [
      1,
      onPhone(({ start }, lock, phone) => phone.isDead || start(phone.client.locks.lock(lock.id))),
    ],
    /** The faults stay, but news has had the time to travel. */
    rest: [
      2,
      async ({ world, locks, phones }) => {
        await world.settle(REST_MS);
        for (const lock of locks) for (const phone of phones) assertTrueOfLock(phone, lock);
      },
    ],
  },

  calm() {
    for (const { door } of history.locks) {
      door.set({ gateway_range: true });
      if (door.snapshot().battery_pct === 0) door.batterySwap();
    }
  },

  checkEnd(lock, owners) {
    for (const owner of owners) {
      assertTrueOfLock(owner, lock);
      const { live, online, gateway_id } = owner.lock(lock);
      assert.ok(live, "A lock in range is shown as out of reach");
      assert.equal(online, gateway_id !== null, "A lock that its gateway reaches is offline");
    }
  },
});
