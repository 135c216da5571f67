import assert from "node:assert/strict";
import { byOwner, onPhone } from "../actors";
import { PINS, TAGS } from "./access";

const brief = ({ seq, method, result }) => `${seq} ${method} ${result}`;

/** People at the door, and the log of what they did. */
export const doorUse = () => ({
  steps: {
    typePin: [5, ({ dice }, { door }) => door.keypad(dice.pick(PINS))],
    showTag: [1, ({ dice }, { door }) => door.tag(dice.pick(TAGS))],
    unlock: [
      4,
      onPhone(
        ({ start }, lock, phone) => phone.isDead || start(phone.client.locks.unlock(lock.id))
      ),
    ],
    toggleMode: [
      1,
      byOwner(({ dice }, lock, { client }) =>
        client.locks.changeSettings([lock.id], { toggle_mode: dice.chance(0.5) })
      ),
    ],
  },

  async checkEnd(lock, [owner]) {
    const events = await owner.logs({ lock_id: lock.id });
    // A dead lock takes with it the events that nobody had read.
    const logged = lock.flash.events.filter(
      ({ seq }, index) =>
        index >= lock.flash.replaced.events || events.some((event) => event.seq === seq)
    );
    assert.deepEqual(events.sort((a, b) => a.seq - b.seq).map(brief), logged.map(brief));
    assert.ok(
      events.every(({ proof }) => proof),
      "A true event is not verified"
    );
  },
});
