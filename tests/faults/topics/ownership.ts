import assert from "node:assert/strict";
import { byOwner, grantsOn } from "../actors";

const transfer = byOwner(async ({ recipient }, lock, phone) => {
  if (!recipient || phone === recipient) return;
  const saveCount = lock.saves.length;
  const { id } = await phone.client.transfers.send(lock.id, recipient.email);
  lock.offer = { id, sender: phone, saveCount };
});

function accept({ recipient, start }, { offer }) {
  if (offer && !recipient.isDead) start(recipient.client.transfers.accept(offer.id));
}

/** A seller's edit that reached only the lock keeps its row on hold until the buyer decides. */
async function overruleSeller({ world }, lock, buyer) {
  for (const { id, status, notices } of grantsOn(buyer, lock)) {
    if (status.label !== "On hold" || !lock.flash.rows.get(id)?.contested) continue;
    assert.ok(
      notices.some(({ kind }) => kind === "overtaken"),
      "The buyer is offered no end to a hold"
    );
    await buyer.act(({ grants }) => grants.overruleLock([id]));
    await world.settle(3000);
  }
}

/** Key changes and transfers. */
export const ownership = (history) => ({
  steps: {
    changeKey: [2, byOwner((_, lock, { client }) => client.locks.changeKey(lock.id))],
    transfer: [6, transfer],
    accept: [10, accept],
  },

  async checkEnd(lock, owners) {
    for (const { door_key_id, key_id } of owners.map((phone) => phone.lock(lock)))
      assert.equal(door_key_id, key_id, "The key change did not finish");
    if (!history.isSold(lock)) return;
    await overruleSeller(history, lock, owners[0]);
    for (const row of lock.flash.rows.values()) {
      const opens = row.slot !== null && !row.suspended;
      assert.ok(!opens || owners[0].grant(row.grant), "The previous owner's entry still opens");
    }
  },
});
