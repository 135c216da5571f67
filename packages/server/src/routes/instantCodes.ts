import {
  instantCodeObstacle,
  instantSettings,
  isTransferOpen,
  TRANSFER_OBSTACLE,
  type RouteBody,
} from "@smartlock/domain";
import { compact, difference, uniq } from "es-toolkit";
import { conflict, keyChanged } from "../common/errors";
import { findGrants } from "../queries/grants";
import type { LockRecord } from "../queries/locks";
import { findReceipts, receiptKey } from "../queries/receipts";
import { findReservations, insertReservations } from "../queries/reservations";
import { findTransfersBy } from "../queries/transfers";
import { authorisedLock } from "../rules/authorise";
import { admitRecord } from "../rules/quotas";
import type { Write } from "../storage/write";
import type { Handlers } from "./handler";

export const instantCodeHandlers: Handlers<"reserveInstantCodes"> = {
  reserveInstantCodes: ({ store }, { id: lock_id, body, caller }) =>
    store.write(caller.account_id, async (write) => {
      const { db } = write;
      const { record } = await authorisedLock(db, caller, "lock.edit", lock_id);
      await requireReadyLock(write, record, body);

      const wanted = uniq(body.choices.flat());
      const reserved = await findReservations(db, lock_id, wanted);
      const receipts = await findReceipts(db, wanted);
      // A session gets its own reservation again, so a lost reply costs none of the few variants.
      const taken = new Set([
        ...reserved.filter(({ session_id }) => session_id !== caller.id).map((one) => one.grant_id),
        ...(await findGrants(db, wanted)).keys(),
        ...wanted.filter((id) => receipts.has(receiptKey(lock_id, id))),
      ]);
      const ids = body.choices.map((variants) => {
        const free = variants.find((id) => !taken.has(id)) ?? null;
        if (free) taken.add(free);
        return free;
      });

      const added = difference(
        compact(ids),
        reserved.map(({ grant_id }) => grant_id)
      ).map((grant_id) => ({ lock_id, grant_id, session_id: caller.id }));
      if (added.length > 0) await admitRecord(write, caller.account_id, added);
      await insertReservations(db, added);
      return { ids };
    }),
};

async function requireReadyLock(
  { db, now }: Write,
  lock: LockRecord,
  { key_id, stamps, for_stay }: RouteBody<"reserveInstantCodes">
): Promise<void> {
  const transfers = await findTransfersBy(db, "lock_id", [lock.id]);
  const isOffered = transfers.some((transfer) => isTransferOpen(transfer, now));
  const obstacle = isOffered ? TRANSFER_OBSTACLE : instantCodeObstacle(lock, for_stay);
  if (obstacle) throw conflict("no_instant_code", obstacle);
  if (key_id !== lock.key_id) throw keyChanged();
  if (instantSettings(for_stay).some((name) => stamps[name] !== lock.stamps[name])) {
    throw conflict("no_instant_code", "The lock's settings have just changed. Try again.");
  }
}
