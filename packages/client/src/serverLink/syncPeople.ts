/** The server cannot read a person, so it keeps one sealed copy and the devices do the merging. */
import {
  mergePeople,
  PEOPLE_BATCH_LIMIT,
  sealedVersion,
  type Echo,
  type PersonSave,
  type SealedPerson,
} from "@smartlock/domain";
import { dequal } from "dequal/lite";
import { identity, range } from "es-toolkit";
import type { KeyContext } from "../keys/context";
import { openPerson, sealPerson, withSecretsRenewed } from "../keys/personSecrets";
import { endSlice, MANY_RECORDS, mapInSlices } from "../platform/slices";
import { misdatedConflictRule } from "../rules/misdatedEdits";
import { repairGrants } from "../rules/repairGrants";
import type { Transaction } from "../storage/database";
import { byRecordId, type Pending } from "../storage/table";
import type { StoredPerson } from "../storage/tables";
import { ServerRefusal } from "./api";
import type { ServerContext } from "./context";
import { eachInParallel } from "./parallel";
import type { Retries } from "./retries";

const BATCH_BYTES = 500_000;

/** Returns whether the server's copy was news. */
export function mergeServerPerson(
  context: KeyContext,
  tx: Transaction,
  reply: SealedPerson
): boolean {
  const { keyring } = context;
  const entry = tx.entry("person", reply.id);
  const server_version = sealedVersion(reply.sealed);
  if (entry?.record.server_version === server_version) return false;
  const opened = openPerson(keyring, reply);
  if (!opened) {
    // None of the owner's devices made that copy, so this device's replaces it.
    if (entry) tx.save("person", { ...entry.record, server_version });
    return false;
  }
  const theirs = withSecretsRenewed(keyring, opened);
  const merged = entry
    ? mergePeople(
        withSecretsRenewed(keyring, entry.record),
        theirs,
        misdatedConflictRule(context, entry.op)
      )
    : theirs;
  if (dequal(merged, opened)) tx.put("person", { ...merged, server_version }, null);
  else tx.save("person", { ...merged, server_version });
  return true;
}

type Upload = { entry: Pending<StoredPerson>; save: PersonSave };

async function send(
  context: ServerContext,
  retries: Retries,
  batch: Upload[],
  echoes: Echo[]
): Promise<ServerRefusal[]> {
  const refusals: ServerRefusal[] = [];
  const reply = await context
    .api("savePeople", { body: { saves: batch.map(({ save }) => save) } })
    .catch((error: unknown) => {
      if (error instanceof ServerRefusal) return error;
      throw error;
    });
  if ("echo" in reply && reply.echo) echoes.push(reply.echo);
  await context.db.transact((tx) =>
    batch.forEach(({ entry, save }, index) => {
      const result = reply instanceof ServerRefusal ? reply : reply.results[index]!;
      const now = tx.entry("person", save.id)!;
      if (!("newer" in result)) {
        const refusal =
          result instanceof ServerRefusal
            ? result
            : new ServerRefusal(400, result.error, result.message);
        refusals.push(refusal);
        retries.failed(tx, "person", entry, refusal);
      } else if (result.newer) {
        if (mergeServerPerson(context, tx, result.newer)) repairGrants(context, tx, [save.id]);
      } else {
        const person = { ...now.record, server_version: sealedVersion(save.sealed) };
        tx.put("person", person, now.op?.id === entry.op.id ? null : now.op);
      }
    })
  );
  return refusals;
}

/** Adds to `echoes`, and returns the refusals that it met. */
export async function uploadPeople(
  context: ServerContext,
  retries: Retries,
  echoes: Echo[]
): Promise<ServerRefusal[]> {
  const { api, db, keyring, ports } = context;
  const due = db.tables.person
    .pending()
    .filter((entry) => retries.isDue(entry))
    .sort(byRecordId);
  const refusals: ServerRefusal[] = [];
  const isLarge = due.length > MANY_RECORDS;
  function* sealBatch(): Generator<Upload> {
    for (
      let count = 0, bytes = 0;
      due.length > 0 && count < PEOPLE_BATCH_LIMIT && bytes < api.batchSize(BATCH_BYTES);
      count++
    ) {
      const entry = due.pop()!;
      const sealed = sealPerson(keyring, entry.record, ports.random);
      bytes += sealed.sealed.length;
      yield { entry, save: { replaces: entry.record.server_version, ...sealed } };
    }
  }
  async function sendRest(): Promise<void> {
    while (due.length > 0) {
      if (isLarge) await endSlice(ports.clock);
      const batch = await mapInSlices(ports.clock, sealBatch(), identity);
      if (batch.length > 0) refusals.push(...(await send(context, retries, batch, echoes)));
    }
  }
  // In a large upload, the next batch is sealed while the server stores the last.
  await eachInParallel(range(isLarge ? 2 : 1), sendRest);
  return refusals;
}
