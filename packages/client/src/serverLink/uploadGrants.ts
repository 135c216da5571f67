import {
  GRANT_BATCH_LIMIT,
  INTENT_FIELDS,
  type Echo,
  type Grant,
  type GrantRecord,
  type GrantSave,
} from "@smartlock/domain";
import { sealCommands, toBase64 } from "@smartlock/protocol";
import { chunk, partition, pick } from "es-toolkit";
import { isGrantProven } from "../keys/proofs";
import { endSlice, MANY_RECORDS } from "../platform/slices";
import { grantFrame } from "../rules/wantedFrames";
import { byRecordId, type Pending } from "../storage/table";
import { eachResult, ServerRefusal } from "./api";
import type { ServerContext } from "./context";
import { mergeServerGrant, missingSeal, type GrantUpload } from "./mergeGrant";
import { eachInParallel } from "./parallel";
import { isAccountFull, isUrgent, type Retries } from "./retries";

function canUpload({ db, keyring }: ServerContext, grant: GrantRecord): boolean {
  const entry = db.tables.lock.entry(grant.lock_id);
  if (!entry || entry.op?.op === "pair" || !keyring.usableKey(entry.record)) return false;
  return isGrantProven(keyring, entry.record, grant);
}

function toUpload(context: ServerContext, grant: GrantRecord): GrantUpload {
  const { keyring, db, ports } = context;
  const lock = context.ownedLock(grant.lock_id);
  const frames = [grantFrame(keyring, lock, grant)];
  const pinnedKey = db.tables.invitee.get(grant.invite_email ?? "")?.public_key;
  const seal = missingSeal(lock, grant, pinnedKey);
  const frame = sealCommands(keyring.adminKey(lock), lock.hardware_id, frames, ports.random);
  const box = seal && pinnedKey && keyring.sealGrantKey(lock, grant, pinnedKey);
  const save = {
    grant: pick(grant, INTENT_FIELDS),
    key_id: lock.key_id,
    frame: toBase64(frame),
    sealed_key: seal && box ? { sealed_for: seal, box } : null,
    unsent: grant.reach !== undefined,
  };
  return { save, seal };
}

function send(
  { api }: ServerContext,
  saves: GrantSave[],
  echoes: Echo[]
): Promise<(Grant | ServerRefusal)[]> {
  return eachResult(saves, async () => {
    if (saves.length > 1) {
      const { results, echo } = await api("saveGrants", { body: { saves, brief: true } });
      if (echo) echoes.push(echo);
      return results.map((result, index) => {
        if (!("as_sent" in result)) return result;
        const { as_sent, ...added } = result;
        return Object.assign({}, saves[index]!.grant, added);
      });
    }
    const body = saves[0]!;
    const { id, lock_id, revoked } = body.grant;
    return [
      await (revoked ? api("revokeGrant", { id, body }) : api("saveGrant", { id: lock_id, body })),
    ];
  });
}

/** A revoked grant is uploaded as its delete, which nobody can turn back into access. */
const isOnlyHere = (grant: GrantRecord | undefined): boolean =>
  grant?.reach === "device" && !grant.revoked;

/**
 * Records, before it happens, that grants made offline leave this device. A request that fails cannot
 * be told from a lost reply, so the server must first answer one that holds nothing.
 */
async function markAsUploaded({ api, db }: ServerContext, ids: string[]): Promise<void> {
  await api("listDevices", {}).catch((error: unknown) => {
    if (!(error instanceof ServerRefusal)) throw error;
  });
  await db.transact((tx) => {
    for (const grant of ids.map((id) => tx.get("grant", id)))
      if (grant?.reach) tx.put("grant", { ...grant, reach: "server" });
  });
}

/** Uploads what ends access first, adds to `echoes`, and returns the refusals that it met. */
export async function uploadGrants(
  context: ServerContext,
  retries: Retries,
  echoes: Echo[]
): Promise<ServerRefusal[]> {
  const { grant: grants, lock: locks } = context.db.tables;
  const isLarge = grants.pendingCount > MANY_RECORDS;
  if (isLarge) await endSlice(context.ports.clock);
  const due = grants.pending().filter((entry) => retries.isDue(entry));
  // Neighbours by id share pages, in the server's database and in this device's.
  if (isLarge) due.sort(byRecordId);
  const refusals: ServerRefusal[] = [];
  const now = context.now();
  const [madeOffline, others] = partition(due, ({ record }) => isOnlyHere(record));
  const ordered = partition(others, ({ record }) => isUrgent(record, (id) => locks.get(id), now));
  const batches = [ordered.flat(), madeOffline].flatMap((all) =>
    chunk(all, context.api.batchSize(GRANT_BATCH_LIMIT))
  );
  async function upload(planned: Pending<GrantRecord>[]): Promise<void> {
    // The rest of a large import would only be refused too.
    if (refusals.filter(isAccountFull).length >= GRANT_BATCH_LIMIT) return;
    if (isLarge) await endSlice(context.ports.clock);
    const ids = planned.map(({ record }) => record.id);
    if (ids.some((id) => isOnlyHere(grants.get(id)))) await markAsUploaded(context, ids);
    // Earlier batches took time, in which these may have changed or gone.
    const batch = ids
      .map((id) => grants.entry(id))
      .filter(
        (entry): entry is Pending<GrantRecord> => !!entry?.op && canUpload(context, entry.record)
      );
    if (batch.length === 0) return;
    const uploads = batch.map(({ record }) => toUpload(context, record));
    const saves = uploads.map(({ save }) => save);
    const results = await send(context, saves, echoes);
    await context.db.transact((tx) =>
      batch.forEach((entry, index) => {
        const result = results[index]!;
        if (!(result instanceof ServerRefusal)) {
          return mergeServerGrant(context, tx, result, { opId: entry.op.id, ...uploads[index]! });
        }
        refusals.push(result);
        retries.failed(tx, "grant", entry, result);
      })
    );
  }
  // In a large upload, the next batch is sealed while the server stores the last.
  await eachInParallel(batches, upload, isLarge ? 2 : 1);
  return refusals;
}
