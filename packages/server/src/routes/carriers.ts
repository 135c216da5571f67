import {
  CARRIED_BYTES_PER_LOCK,
  describeDenial,
  UNLOCK_TIMEOUT_MESSAGE,
  type GrantIntent,
} from "@smartlock/domain";
import { framesAfter, framesDigest, readHeader, timeOfReading } from "@smartlock/protocol";
import { attempt } from "es-toolkit";
import { conflict, HttpError, invalid } from "../common/errors";
import { framesWithin } from "../presenters/frames";
import { authorisedLockAndGrants, isAllowed } from "../rules/authorise";
import { listParkedFrames } from "../rules/frames";
import { handOut } from "../rules/handOut";
import { accountFull } from "../rules/quotas";
import { ingestReports, verifiedReport } from "../rules/reports";
import type { Handlers } from "./handler";

/** The routes that a lock's app users and helpers share with its owner. */
export const carrierHandlers: Handlers<"listFrames" | "uploadReports" | "remoteUnlock"> = {
  listFrames: ({ store, clock }, { id, query, caller }) =>
    handOut(store, () =>
      store.read(async (db) => {
        const { lock, grants } = await authorisedLockAndGrants(db, caller, "lock.carryFrames", id);
        const own = grants.map((grant) => grant.id);
        const most = isAllowed(caller, "lock.read", lock.record)
          ? Infinity
          : CARRIED_BYTES_PER_LOCK;
        const listed = await listParkedFrames(db, lock.record, clock.now(), { own });
        return {
          ...listed,
          value: framesWithin(listed.value, Math.min(most, query.max_bytes ?? most)),
        };
      })
    ).then((frames) => ({
      frames: framesAfter(frames, query.after ?? 0),
      digest: framesDigest(frames),
    })),

  async uploadReports({ store }, { id, body, caller }) {
    const { lock, lackedRoom } = await store.writeAtLock(id, async (write) => {
      const { lock } = await authorisedLockAndGrants(write.db, caller, "lock.uploadReports", id);
      const readings = body.reports.flatMap(({ report: text, read_at }) => {
        const report = verifiedReport(lock, Buffer.from(text, "base64"));
        return report
          ? [{ report, readAt: timeOfReading(lock.record, report, read_at, write.now) }]
          : [];
      });
      return ingestReports(write, lock, readings, "ble_sync");
    });
    // What did fit is stored. The refusal has the owner's device keep the reports for the rest.
    if (lackedRoom && isAllowed(caller, "lock.read", lock.record)) throw accountFull();
    return { cursor: lock.record.cursor };
  },

  async remoteUnlock({ store, limiter, realtime }, { id, body: { envelope = null }, caller }) {
    await limiter.spend("unlocks", caller.account_id);
    const { lock, grants } = await authorisedLockAndGrants(
      store.db,
      caller,
      "lock.requestUnlock",
      id
    );
    const label = envelope === null ? null : unlockLabelOf(envelope);
    if (!isAllowed(caller, "lock.unlockWithoutGrant", lock.record))
      requireUsableGrant(grants, label);
    const gateway = lock.record.gateway_id;
    if (!gateway || !lock.gatewayOnline) {
      const reason = gateway ? "This lock's gateway is offline." : "This lock has no gateway.";
      throw conflict("gateway_offline", reason);
    }
    const reply = await realtime.ask({ gateway, lock: id, callerEmail: caller.email, envelope });
    if (!reply) throw new HttpError(504, "no_response", UNLOCK_TIMEOUT_MESSAGE);
    return reply;
  },
};

function unlockLabelOf(envelope: string): string {
  const [, header] = attempt(() => readHeader(Buffer.from(envelope, "base64")));
  if (header?.purpose !== "unlock") throw invalid("The envelope is not an unlock.");
  return header.label;
}

function requireUsableGrant(grants: GrantIntent[], label: string | null): void {
  const named = grants.filter(({ id }) => label === null || label.startsWith(`${id}/`));
  if (named.length === 0) {
    throw new HttpError(403, "forbidden", "This unlock was not made with your own access.");
  }
  if (named.some(({ revoked, paused }) => !revoked && !paused)) return;
  const reason = named.every(({ revoked }) => revoked) ? "revoked" : "paused";
  throw new HttpError(403, reason, describeDenial(reason));
}
