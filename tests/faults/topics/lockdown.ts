import assert from "node:assert/strict";
import { lockdownState } from "@smartlock/domain";
import { byOwner, grantsOn } from "../actors";

const heldBy = ({ flash }) => flash.entries.get("settings")?.lockdown ?? null;

const bars = (order, grant, holder) =>
  !!order?.on && !order.exempt.includes(grant) && !order.exempt.includes(holder);

/** A door that is locked down opens only for the exempt, and the app says so only once it is. */
export function lockdown(history) {
  /** By lock: when each order that it took was given, what it did wrong, and the newest saved stamp. */
  const records = new Map();

  function watch(lock) {
    const { flash } = lock;
    const record = { started: new Set(), wrongs: [], stamp: "" };
    let [before, checked] = [null, flash.events.length];
    records.set(lock, record);
    flash.afterWrite.push(() => {
      const after = heldBy(lock);
      if (after?.on) record.started.add(after.ordered_at);
      // One write may hold an order and an unlock, which came in either order.
      for (const { result, grant } of flash.events.slice(checked)) {
        const isBarred = (order) => bars(order, grant, flash.rows.get(grant)?.holder);
        if (result === "granted" && grant && [before, after].every(isBarred))
          record.wrongs.push("A locked-down door opened for someone who is not exempt");
      }
      if (after?.on && flash.entries.get("held_open"))
        record.wrongs.push("A locked-down door is held open");
      [before, checked] = [after, flash.events.length];
    });
  }

  const order = (act) =>
    byOwner(async (_, lock, phone) => {
      await act(phone.client.lockdown, lock, phone);
      const record = records.get(lock);
      const stamp = (!phone.isDead && phone.lock(lock)?.stamps.lockdown) || "";
      if (stamp > record.stamp) record.stamp = stamp;
    });

  const start = order((orders, lock, phone) => {
    const exempt = history.dice.sample(grantsOn(phone, lock), history.dice.below(2));
    return orders.start(
      [lock.id],
      exempt.map(({ person_id }) => person_id)
    );
  });

  return {
    begin: () => history.locks.forEach(watch),

    steps: {
      lockDown: [4, start],
      endLockdown: [3, order((orders, lock) => orders.end([lock.id]))],
    },

    check(lock) {
      const { started, wrongs } = records.get(lock);
      assert.deepEqual(wrongs, []);
      for (const phone of history.phones) {
        const view = !phone.isDead && phone.lock(lock);
        if (view && lockdownState(view) === "on")
          assert.ok(started.has(view.lockdown_held.ordered_at), "Locked down, by no order it took");
      }
    },

    checkEnd(lock, owners) {
      const held = heldBy(lock);
      for (const view of owners.map((phone) => phone.lock(lock))) {
        assert.equal(lockdownState(view), held?.on ? "on" : "off", "The lockdown is not as shown");
        // A seller's order may have reached the door and not the server.
        if (history.isSold(lock)) continue;
        assert.deepEqual(held, view.lockdown, "The lock has another order");
        assert.ok(view.stamps.lockdown >= records.get(lock).stamp, "An order was lost");
      }
    },
  };
}
