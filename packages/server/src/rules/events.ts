import type { AccessEvent } from "@smartlock/domain";
import { eventClockError, toAccessEvent, type Report, type ReportBody } from "@smartlock/protocol";
import { compact, sortBy, uniq, uniqBy } from "es-toolkit";
import { correctLostCounts, findHolders, insertNewEvents } from "../queries/events";
import type { LockRecord } from "../queries/locks";
import { addStorageUsed } from "../queries/storageUsed";
import type { Tables } from "../storage/tables";
import type { Write } from "../storage/write";
import { ROW_BYTES } from "./quotas";

const MOST_EVENTS_PUSHED = 100;

/** Stores the events that are new, and has them pushed to the owner. */
export async function storeEvents(
  write: Write,
  lock: LockRecord,
  readings: { report: Report; readAt: number }[],
  source: AccessEvent["source"]
): Promise<void> {
  const added: number[] = [];
  for (const {
    report: { body },
    readAt,
  } of readings) {
    if (body?.events.length) added.push(...(await storeBatch(write, lock, body, readAt, source)));
  }
  if (added.length === 0) return;
  await addStorageUsed(write.db, lock.owner_id, added.length * ROW_BYTES);
  const seqs = added.length > MOST_EVENTS_PUSHED ? null : added;
  write.notify({ type: "events", account: lock.owner_id, lock: lock.id, seqs });
}

async function storeBatch(
  { db }: Write,
  lock: LockRecord,
  body: ReportBody,
  readAt: number,
  source: AccessEvent["source"]
): Promise<number[]> {
  const events = sortBy(
    uniqBy(body.events, ({ seq }) => seq),
    ["seq"]
  );
  const holderById = await findHolders(db, lock.id, compact(events.map(({ grant }) => grant)));
  const rows = events.map((event, index): Tables["events"] => {
    const origin = {
      source,
      lost_before: index === 0 ? body.lost : 0,
      clock_error_minutes: eventClockError(event, body, readAt),
    };
    const holder = holderById.get(event.grant ?? "");
    const { holder_name: _, ...row } = toAccessEvent(lock.id, event, holder, origin);
    const open = row.open === null ? null : Number(row.open);
    const flags = { time_unsure: Number(row.time_unsure), gap_before: Number(row.gap_before) };
    return { ...row, owner_id: lock.owner_id, open, ...flags };
  });
  const added = await insertNewEvents(db, rows);
  if (added.length === 0) return [];
  const corrected = await correctLostCounts(db, lock.id, events[0]!.seq, events.at(-1)!.seq);
  return uniq([...added, ...corrected]);
}
