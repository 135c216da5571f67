import { describeDenial, UNLOCK_TIMEOUT_MESSAGE, type GrantIntent } from "@smartlock/domain";
import { readHeader } from "@smartlock/protocol";
import { attempt } from "es-toolkit";
import { conflict, HttpError, invalid, notFound } from "../errors";
import { listParcels } from "../records/frames";
import { grantsOf } from "../records/grants";
import { findLock, type StoredLock } from "../records/locks";
import { ingestReports, provenReport } from "../records/reports";
import type { Session } from "../records/sessions";
import type { Db } from "../storage/tables";
import type { Handlers } from "./handler";

/** The routes that a lock's app users share with its owner. */
export const doorHandlers: Handlers<"listFrames" | "uploadReports" | "remoteUnlock"> = {
  listFrames: ({ store }, { id, caller }) =>
    store.read(async (db) => {
      const { lock, isOwner, grants } = await standing(db, id, caller);
      if (!isOwner && grants.every(({ revoked }) => revoked)) throw notFound("lock");
      const own = grants.map((grant) => grant.id);
      return { frames: await listParcels(db, lock.record, own) };
    }),

  uploadReports: ({ store }, { id, body, caller }) =>
    store.writeAtLock(id, async (write) => {
      const { lock } = await standing(write.db, id, caller);
      const readings = body.reports.flatMap(({ report: text, read_at }) => {
        const report = provenReport(lock, Buffer.from(text, "base64"));
        return report ? [{ report, readAt: read_at }] : [];
      });
      const { record } = await ingestReports(write, lock, readings, "ble_sync");
      return { cursor: record.cursor };
    }),

  async remoteUnlock({ store, limiter, hub }, { id, body: { envelope = null }, caller }) {
    limiter.spend("unlocks", caller.account_id);
    const { lock, isOwner, grants } = await standing(store.db, id, caller);
    const label = envelope === null ? null : unlockLabelOf(envelope);
    if (!isOwner) requireUsableGrant(grants, label);
    const gateway = lock.record.gateway_id;
    if (!gateway || !lock.online) {
      const reason = gateway ? "This lock's gateway is offline." : "This lock has no gateway.";
      throw conflict("gateway_offline", reason);
    }
    const own = grants.filter(({ revoked }) => !revoked).map((grant) => grant.id);
    const reply = await hub.unlock({ gateway, lock: id, own, envelope });
    if (!reply) throw new HttpError(504, "no_response", UNLOCK_TIMEOUT_MESSAGE);
    return reply;
  },
};

async function standing(
  db: Db,
  lockId: string,
  caller: Session
): Promise<{ lock: StoredLock; isOwner: boolean; grants: GrantIntent[] }> {
  const lock = await findLock(db, lockId);
  const grants = await grantsOf(db, lockId, caller.email);
  const isOwner = lock?.record.owner_id === caller.account_id;
  if (!lock || (!isOwner && grants.length === 0)) throw notFound("lock");
  return { lock, isOwner, grants };
}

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
