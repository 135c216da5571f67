import assert from "node:assert/strict";
import { grantsOn } from "../actors";
import { assertRowIsAsShown } from "../grantValues";

const summary = (phone, lock) =>
  Object.fromEntries(
    grantsOn(phone, lock).map(({ id, stamps, status }) => [id, [stamps, status.kind]])
  );

/** When the faults are over, the owner's devices agree with each other and with the lock. */
export const convergence = () => ({
  checkCarried({ flash }, grants) {
    for (const { id } of grants.filter(({ revoked }) => revoked))
      assert.ok(flash.hasDeleted(id), "A revocation did not arrive without the owner's phone");
  },

  checkEnd(lock, owners) {
    const [first] = owners;
    for (const phone of owners) {
      assert.equal(phone.state.unsent, 0, "Work is left unsent");
      assert.deepEqual(summary(phone, lock), summary(first, lock));
      assert.ok(!phone.lock(lock).settings_waiting && !phone.lock(lock).clock_lost);
    }
    const { rows } = lock.flash;
    const live = [...rows.values()].filter(({ slot }) => slot !== null);
    for (const grant of grantsOn(first, lock)) {
      if (grant.sync_error === "slot_full") {
        assert.equal(live.length, lock.capacity, "Refused with room to spare");
      } else if (grant.sync_error === "duplicate") {
        const pin = first.client.grants.pinOf(grant.id);
        assert.ok(
          live.some(({ code }) => code === pin),
          "Refused with no rival"
        );
      } else {
        assert.ok(grant.synced, `Left as ${grant.status.label}`);
        if (!grant.revoked) assertRowIsAsShown(rows.get(grant.id), first, grant);
      }
    }
    const unknown = first.lock(lock).unknown_entries.map(({ grant }) => grant);
    for (const { grant } of live) {
      assert.ok(
        first.grant(grant) || unknown.includes(grant),
        "The lock holds an entry that the owner is not shown"
      );
    }
  },
});
