import { CHANGES_PAGE_LIMIT, routes, type Changes, type Echo } from "@smartlock/domain";
import { groupBy, sortBy } from "es-toolkit";
import { auditSoFar, closeAudits } from "../rules/audits";
import { repairGrants } from "../rules/repairGrants";
import type { Transaction } from "../storage/database";
import { incompatible } from "../storage/format";
import { adoptServerTime } from "./adoptServerTime";
import { fetchCarriedFrames } from "./carriedFrames";
import type { ServerContext } from "./context";
import { keepLateChanges } from "./lateChanges";
import { mergeServerGrant } from "./mergeGrant";
import { mergeServerGroup } from "./mergeGroup";
import { dropLock, mergeServerLock, noteIfUnwiped } from "./mergeLock";

import { planGatewayRestores } from "./restoreGateways";
import { mergeServerHelper, mergeServerRound } from "./syncHelpers";
import { mergeServerPerson } from "./syncPeople";

/** The time of the last sync is worth a write only this often. */
const SYNCED_AT_STEP_MS = 60_000;

/** Fetches what changed on the server since the last time. */
export async function download(context: ServerContext): Promise<void> {
  for (let more = true; more;) {
    const { cursor, epoch } = context.profile();
    const limit = context.api.batchSize(CHANGES_PAGE_LIMIT);
    const changes = await context.api("changes", {
      query: { since: cursor, epoch: epoch ?? undefined, limit },
    });
    await adoptServerTime(context, changes.now);
    if (changes.account) await context.secrets.follow(changes.account);
    if (epoch !== null && epoch !== changes.epoch) await markAllUnsent(context);
    await context.db
      .transact((tx) => apply(context, tx, changes))
      .catch((error: unknown) => {
        // Only a page that could not be merged is worth the time to check.
        const isMalformed =
          error instanceof TypeError && !routes.changes.reply.safeParse(changes).success;
        throw isMalformed ? incompatible("The server's reply") : error;
      });
    // Its own write, so that the cursor is never stored without the records before it.
    await context.db.transact((tx) => {
      const { account, clock_offset, synced_at } = context.profile();
      const stale = synced_at === null || Math.abs(changes.now - synced_at) > SYNCED_AT_STEP_MS;
      tx.put("profile", {
        id: "profile",
        account: changes.account ?? account,
        epoch: changes.epoch,
        cursor: changes.cursor,
        clock_offset,
        synced_at: stale && !changes.more ? changes.now : synced_at,
      });
    });
    more = changes.more;
  }
  await closeAudits(context, context.ports.clock);
  await fetchCarriedFrames(context);
}

/** Moves the cursor past what this device has uploaded and stored, as far as nothing else came between. */
export async function skipEchoes(context: ServerContext, echoes: Echo[]): Promise<void> {
  if (echoes.length === 0) return;
  await context.db.transact((tx) => {
    const profile = { ...context.profile() };
    for (const { epoch, since, cursor } of sortBy(echoes, ["since"]))
      if (epoch === profile.epoch && since === profile.cursor) profile.cursor = cursor;
    tx.put("profile", profile);
  });
}

function apply(context: ServerContext, tx: Transaction, changes: Changes): void {
  for (const group of changes.groups) mergeServerGroup(tx, group);
  for (const lock of changes.locks) mergeServerLock(context, tx, lock);
  for (const grant of changes.grants) mergeServerGrant(context, tx, grant);
  for (const person of changes.people) mergeServerPerson(context, tx, person);
  for (const gateway of changes.gateways) tx.put("gateway", gateway);
  for (const transfer of changes.transfers) tx.put("transfer", transfer);
  for (const access of changes.access) {
    const frames = tx.get("carried", access.lock_id)?.frames ?? [];
    const stale = access.frames_waiting > 0;
    if (!access.revoked)
      tx.put("carried", { id: access.lock_id, frames: stale ? frames : [], stale });
    tx.put("access", access);
  }
  for (const helper of changes.helpers) mergeServerHelper(tx, helper);
  for (const round of changes.rounds) mergeServerRound(context, tx, round);
  for (const { kind, id, reset_report } of changes.removed) {
    if (kind === "lock") {
      keepLateChanges(context, tx, id, changes.transfers);
      noteIfUnwiped(context, tx, id, reset_report);
      dropLock(context, tx, id);
    } else tx.remove(kind, id);
  }
  repairGrants(context, tx, [
    ...changes.people.map(({ id }) => id),
    ...changes.grants.map(({ person_id }) => person_id),
  ]);
  auditPage(context, tx, changes);
}

/** Most locks add up with the page that changes them. The others wait for the download's end. */
function auditPage(context: ServerContext, tx: Transaction, { locks, grants }: Changes): void {
  const byLock = groupBy(grants, ({ lock_id }) => lock_id);
  for (const { id } of locks) {
    if (!tx.get("audit", id) || context.db.tables.audit.get(id)) continue;
    auditSoFar(context, tx, id, byLock[id]?.map((grant) => grant.id) ?? []);
  }
}

/** The server was restored from a backup, and may lack anything that this device has. */
function markAllUnsent(context: ServerContext): Promise<void> {
  const { group, lock, grant, person, note, transfer, access, helper, round, roundStop } =
    context.db.tables;
  return context.db.transact((tx) => {
    for (const record of group.all()) tx.save("group", record);
    for (const record of lock.all()) tx.save("lock", record, "pair");
    for (const record of grant.all())
      tx.save("grant", { ...record, sealed_for: null, reach: undefined });
    for (const record of person.all()) tx.save("person", { ...record, server_version: null });
    for (const record of helper.all()) tx.save("helper", record);
    for (const { id } of note.all()) tx.remove("note", id);
    planGatewayRestores(context, tx);
    for (const { id } of transfer.all()) tx.remove("transfer", id);
    for (const { id } of access.all()) tx.remove("access", id);
    for (const { id } of round.all()) tx.remove("round", id);
    for (const { id } of roundStop.all()) tx.remove("roundStop", id);
  });
}
