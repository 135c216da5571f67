import assert from "node:assert/strict";
import { grantsOn } from "../actors";
import { FIELDS, isNoNewer, shownValues } from "../grantValues";

function assertKept(phone, { grant, values }) {
  const final = phone.grant(grant.id);
  assert.ok(final, "A saved grant is missing");
  assert.ok(final.revoked || !grant.revoked, "A revocation was lost");
  if (final.revoked) return;
  for (const field of FIELDS) {
    assert.ok(isNoNewer(grant, final, field), `A change of ${field} was lost`);
    if (isNoNewer(final, grant, field))
      assert.deepEqual(shownValues(phone, final)[field], values[field]);
  }
  for (const { id, removed } of grant.credentials) {
    assert.ok(
      final.credentials.some((kept) => kept.id === id && (kept.removed || !removed)),
      "A tag was lost"
    );
  }
}

/** A transfer takes along what its sender had saved when sending it, and promises no more. */
const takenAlong = ({ saves, offer: { sender, saveCount } }) =>
  saves.filter(
    ({ phone }, index) => phone.email !== sender.email || (phone === sender && index < saveCount)
  );

/** No change is lost once the app has told the user that it is saved. */
export const savedWork = (history) => ({
  saved(lock, phone, grantId) {
    const grant = grantsOn(phone, lock).find(({ id }) => id === grantId);
    if (grant) lock.saves.push({ phone, grant, values: shownValues(phone, grant) });
  },

  checkEnd(lock, [owner]) {
    for (const save of history.isSold(lock) && lock.offer ? takenAlong(lock) : lock.saves)
      assertKept(owner, save);
  },
});
