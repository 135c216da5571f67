import { mergeHelpers, type Helper, type Round } from "@smartlock/domain";
import { omit } from "es-toolkit";
import { framesToDeliver, isListed } from "../rules/rounds";
import type { Transaction } from "../storage/database";
import type { Pending } from "../storage/table";
import type { ServerContext } from "./context";

export async function uploadHelper(
  { api, db }: ServerContext,
  { record, op }: Pending<Helper>
): Promise<void> {
  const helper = await api("saveHelper", { body: omit(record, ["has_account"]) });
  await db.transact((tx) => mergeServerHelper(tx, helper, op.id));
}

export function mergeServerHelper(tx: Transaction, theirs: Helper, sentOpId?: string): void {
  const entry = tx.entry("helper", theirs.id);
  const helper = entry ? mergeHelpers(theirs, entry.record) : theirs;
  tx.put("helper", helper, entry?.op?.id === sentOpId ? null : undefined);
}

/** On a helper's phone. A door that this phone has served stays for a while, to be shown as done. */
export function mergeServerRound(context: ServerContext, tx: Transaction, round: Round): void {
  const hasEnded = round.groups.length === 0;
  const waiting = new Set(round.stops.map(({ lock_id }) => lock_id));
  for (const { id } of context.db.tables.roundStop.all()) {
    const stop = tx.get("roundStop", id);
    if (stop?.owner_id !== round.id || waiting.has(id)) continue;
    const wasServed = stop.done_at !== null || framesToDeliver(tx.get("carried", id))?.length === 0;
    if (hasEnded || !wasServed || !isListed(stop, context.now())) tx.remove("roundStop", id);
    else tx.put("roundStop", { ...stop, done_at: stop.done_at ?? context.now() });
  }
  for (const stop of round.stops) {
    const id = stop.lock_id;
    const frames = tx.get("carried", id)?.frames ?? [];
    if (frames.length === 0 || tx.get("roundStop", id)?.frames_version !== stop.frames_version)
      tx.put("carried", { id, frames, stale: true });
    tx.put("roundStop", { ...stop, id, owner_id: round.id, done_at: null });
  }
  if (hasEnded) tx.remove("round", round.id);
  else tx.put("round", omit(round, ["stops"]));
}
