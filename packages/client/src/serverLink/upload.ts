import {
  groupIntentSchema,
  REPORT_BATCH_LIMIT,
  type Echo,
  type LockGroup,
} from "@smartlock/domain";
import { chunk, groupBy, pick } from "es-toolkit";
import type { Keyed, Pending } from "../storage/table";
import type { StoredReport, TableName } from "../storage/tables";
import { ServerRefusal } from "./api";
import type { ServerContext } from "./context";
import { skipEchoes } from "./download";
import { uploadLateChanges } from "./lateChanges";
import { mergeServerGroup } from "./mergeGroup";
import { eachInParallel } from "./parallel";
import { restoreGateway } from "./restoreGateways";
import type { Retries } from "./retries";
import { uploadHelper } from "./syncHelpers";
import { uploadPeople } from "./syncPeople";
import { uploadGrants } from "./uploadGrants";
import { uploadLocks } from "./uploadLocks";

/**
 * Sends every PendingOp that is due, and returns the refusals that it met. Being offline rejects,
 * and costs no op an attempt.
 */
export async function upload(context: ServerContext, retries: Retries): Promise<ServerRefusal[]> {
  const { db } = context;
  const refusals: ServerRefusal[] = [];
  const isDue = (entry: Pending<Keyed>): boolean => retries.isDue(entry);

  async function attempt(
    table: TableName,
    entries: Pending<Keyed>[],
    work: Promise<void>
  ): Promise<boolean> {
    try {
      await work;
      return true;
    } catch (error) {
      if (!(error instanceof ServerRefusal)) throw error;
      refusals.push(error);
      await db.transact((tx) =>
        entries.forEach((entry) => retries.failed(tx, table, entry, error))
      );
      return false;
    }
  }

  await eachInParallel(db.tables.group.pending().filter(isDue), async (entry) => {
    await attempt("group", [entry], uploadGroup(context, entry));
  });
  const echoes: Echo[] = [];
  refusals.push(...(await uploadLocks(context, retries, echoes)));
  refusals.push(...(await uploadGrants(context, retries, echoes)));
  // After the grants, which are all that the locks wait for.
  refusals.push(...(await uploadPeople(context, retries, echoes)));
  await skipEchoes(context, echoes);
  await eachInParallel(db.tables.helper.pending().filter(isDue), async (entry) => {
    await attempt("helper", [entry], uploadHelper(context, entry));
  });
  await eachInParallel(db.tables.gatewayRestore.pending().filter(isDue), async (entry) => {
    await attempt("gatewayRestore", [entry], restoreGateway(context, entry.record));
  });
  await eachInParallel(db.tables.lateChanges.pending().filter(isDue), async (entry) => {
    await attempt("lateChanges", [entry], uploadLateChanges(context, entry.record));
  });

  const reports = Object.values(
    groupBy(db.tables.report.pending(), ({ record }) => record.lock_id)
  );
  await eachInParallel(reports, async (entries) => {
    const lockId = entries[0]!.record.lock_id;
    if (db.tables.lock.entry(lockId)?.op?.op === "pair" || !entries.every(isDue)) return;
    entries.sort((a, b) => a.record.order - b.record.order);
    for (const batch of chunk(entries, context.api.batchSize(REPORT_BATCH_LIMIT))) {
      if (!(await attempt("report", batch, uploadReports(context, lockId, batch)))) return;
    }
  });
  return refusals;
}

async function uploadGroup(
  { api, db }: ServerContext,
  { record, op }: Pending<LockGroup>
): Promise<void> {
  const group = await api("saveGroup", { body: pick(record, groupIntentSchema.keyof().options) });
  await db.transact((tx) => mergeServerGroup(tx, group, op.id));
}

async function uploadReports(
  context: ServerContext,
  lockId: string,
  batch: Pending<StoredReport>[]
): Promise<void> {
  const body = { reports: batch.map(({ record }) => pick(record, ["report", "read_at"])) };
  const reply = await context.api("uploadReports", { id: lockId, body }).catch((error: unknown) => {
    // The lock is gone, or no longer ours to report on. It keeps its events for whoever reads next.
    if (error instanceof ServerRefusal && !error.temporary) return null;
    throw error;
  });
  await context.db.transact((tx) => {
    if (reply) tx.put("note", { ...context.noteOf(lockId), cursor: reply.cursor });
    for (const { record } of batch) tx.remove("report", record.id);
  });
}
