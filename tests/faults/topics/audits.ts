import assert from "node:assert/strict";
import { fromBase64, keyIdOf, tallyRev } from "@smartlock/protocol";
import { grantsOn, knowsFittedLock } from "../actors";

const isUnverified = (phone, lock) =>
  phone.lock(lock).problems.some(({ kind }) => kind === "unverified");

const revsOf = (rows) =>
  rows
    .filter((row) => row?.slot)
    .map(({ rev }) => rev)
    .sort();

/** The server is honest here, so a device may doubt a lock only if it really has not heard all. */
export function audits({ locks, phones }) {
  /** By lock and rev, the key and the slotted rows that it had. */
  const held = new Map(locks.map((lock) => [lock, new Map()]));

  function note(lock) {
    const { entries, rows } = lock.flash;
    const { admin_key } = entries.get("mode") ?? {};
    if (!admin_key) return;
    const holdings = [keyIdOf(fromBase64(admin_key)), revsOf([...rows.values()])];
    held.get(lock).set(entries.get("counters").rev, holdings);
  }

  for (const lock of locks) {
    note(lock);
    lock.flash.afterWrite.push(() => note(lock));
  }

  return {
    check(lock) {
      for (const phone of phones.filter(knowsFittedLock(lock))) {
        if (!isUnverified(phone, lock)) continue;
        const shown = phone.lock(lock);
        const receipts = [
          ...grantsOn(phone, lock).map(({ held }) => held),
          ...shown.unknown_entries,
        ];
        const ofPairing = receipts.filter((receipt) => receipt?.rev > shown.paired_rev);
        const real = held.get(lock).get(tallyRev(shown));
        assert.ok(real, "A lock is doubted for a tally that it never made");
        assert.notDeepEqual([shown.key_id, revsOf(ofPairing)], real, "A true picture is doubted");
      }
    },

    checkEnd(lock, owners) {
      for (const phone of owners) assert.ok(!isUnverified(phone, lock), "A doubt is left over");
    },
  };
}
