import assert from "node:assert/strict";

/** A lock dies, and an owner's device pairs another in its place, under whatever faults there are. */
export function replacement(history) {
  const { world, dice } = history;

  async function replace(_, lock) {
    // Replacing a lock while its buyer accepts it would leave each of them with one.
    if (history.recipient) return;
    const phone = dice.pick(history.owners);
    lock.door.set({ battery_pct: 0, in_range: false, gateway_range: false });
    lock.door = world.sim.addLock({ capacity: lock.capacity });
    lock.flash.moveTo(lock.door);
    const hardware_id = lock.door.hardwareId;
    const isDone = () => !phone.isDead && phone.lock(lock)?.hardware_id === hardware_id;

    for (let tries = 0; !isDone(); tries++) {
      assert.ok(tries < 3, "The lock could not be replaced");
      if (tries > 0) {
        history.tell("quietAir");
        lock.flash.failingWrites = 0;
        phone.clockSkewMs = 0;
        phone.setOnline(true);
        await history.revive(phone);
      }
      phone.radio.setState("on");
      await world.settle(1500);
      if (phone.isDead || isDone()) continue;
      const attempt = phone.client.pairing.replace(lock.id, { hardware_id });
      history.start(attempt);
      await world.run(attempt.catch(() => null));
    }
    history.tell("replaced", lock, phone);
  }

  return {
    steps: { replaceLock: [2, replace] },

    checkEnd(lock, owners) {
      for (const phone of owners) {
        const listed = [...phone.state.locks.values()].filter(
          ({ hardware_id }) => hardware_id === lock.door.hardwareId
        );
        assert.deepEqual(
          listed.map(({ id }) => id),
          [lock.id],
          "The lock does not stand for its door"
        );
      }
    },
  };
}
