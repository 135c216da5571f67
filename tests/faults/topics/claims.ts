import assert from "node:assert/strict";
import { ONCE_GRACE_MS } from "@smartlock/domain";
import { grantsOn, knowsFittedLock } from "../actors";
import { assertRowIsAsShown } from "../grantValues";

/** What the app shows as confirmed is what the lock's flash holds. */
export function claims(history) {
  /** By grant id, how long the lock's log was when a phone first showed it as removed. */
  const removedAt = new Map();
  /** By grant id, when a phone first showed it as used. Its card says that it opens a little longer. */
  const shownUsedAt = new Map();

  function isInGrace({ id, held }) {
    const now = history.world.clock.now();
    if (held?.used && !shownUsedAt.has(id)) shownUsedAt.set(id, now);
    return now - shownUsedAt.get(id) < ONCE_GRACE_MS;
  }

  return {
    /** The new lock gets whatever the device that pairs it does not know to be revoked. */
    replaced(lock, phone) {
      for (const id of lock.flash.replaced.deleted)
        if (!phone.grant(id)?.revoked) removedAt.delete(id);
    },

    check(lock) {
      const { rows, rowAtRev, events } = lock.flash;
      for (const phone of history.phones.filter(knowsFittedLock(lock))) {
        for (const grant of grantsOn(phone, lock)) {
          if (grant.status.kind === "removed") {
            assert.ok(lock.flash.hasDeleted(grant.id), "A removed grant is on the lock");
            if (!removedAt.has(grant.id) && !isInGrace(grant))
              removedAt.set(grant.id, events.length);
          } else if (grant.synced) {
            // Another device may have changed the lock since, so take the row that the receipt was for.
            assertRowIsAsShown(rowAtRev.get(grant.held.rev), phone, grant);
          } else assert.notEqual(grant.status.kind, "active");
        }
      }
      for (const { grant, deleted } of rows.values())
        assert.ok(deleted || !removedAt.has(grant), "A removed grant is back on the lock");
      events.forEach(({ result, grant }, index) =>
        assert.ok(
          result !== "granted" || index < (removedAt.get(grant) ?? Infinity),
          "A removed grant opened the door"
        )
      );
    },
  };
}
