import {
  LOCK_BATCH_LIMIT,
  lockIntentSchema,
  settingsOutstanding,
  type Echo,
  type Lock,
  type LockIntent,
  type RouteBody,
} from "@smartlock/domain";
import { reportKeyOf, sealCommands, toBase64, type Frame } from "@smartlock/protocol";
import { chunk, partition, pick } from "es-toolkit";
import { proveRemoval } from "../keys/proofs";
import { canSendSettings, lockdownFrame, settingsFrame } from "../rules/wantedFrames";
import type { Pending } from "../storage/table";
import { eachResult, ServerRefusal } from "./api";
import type { ServerContext } from "./context";
import { mergeServerLock } from "./mergeLock";
import { eachInParallel } from "./parallel";
import type { Retries } from "./retries";

type Edit = RouteBody<"editLocks">["edits"][number];

const INTENT_FIELDS = lockIntentSchema.keyof().options;

function intentOf({ keyring }: ServerContext, lock: Lock): LockIntent {
  const removal_proof = lock.removing ? proveRemoval(keyring.adminKey(lock)) : undefined;
  return { ...pick(lock, INTENT_FIELDS), removal_proof };
}

function frameToPark(context: ServerContext, lock: Lock): Frame | null {
  if (lock.removing) return { op: "wipe" };
  const needed = settingsOutstanding(lock) || !lock.settings_parked;
  return needed && canSendSettings(context.keyring, lock)
    ? settingsFrame(lock, context.now())
    : null;
}

function toEdit(context: ServerContext, lock: Lock): Edit {
  const { keyring, ports } = context;
  const { id, key_id, hardware_id } = lock;
  const sealed = (frame: Frame): string =>
    toBase64(sealCommands(keyring.adminKey(lock), hardware_id, [frame], ports.random));
  const frame = frameToPark(context, lock);
  const lockdown = frame?.op === "set_settings" && lockdownFrame(lock, context.now());
  return {
    id,
    key_id,
    frame: frame && sealed(frame),
    ...(lockdown && { lockdown_frame: sealed(lockdown) }),
    ...intentOf(context, lock),
  };
}

async function sendPairing(context: ServerContext, lock: Lock, edit: Edit): Promise<Lock> {
  const { api, keyring } = context;
  const body = {
    ...intentOf(context, lock),
    ...pick(lock, ["id", "key_id", "hardware_id", "public_key"]),
    ...pick(lock, ["paired_rev", "key_changes", "past_keys_enc", "created_at"]),
    ...(lock.key_changes > 0 && pick(lock, ["door_key_id", "key_frames"])),
    admin_key_enc: lock.admin_key_enc!,
    report_key: toBase64(reportKeyOf(keyring.adminKey(lock))),
  };
  const reply = await api("pairLock", { body });
  // If the server has a newer key than this pairing's, the merge takes it and tries again.
  return tookFrame(reply, edit) ? api("editLock", { id: lock.id, body: edit }) : reply;
}

const tookFrame = (reply: Lock, edit: Edit): boolean =>
  edit.frame !== null && reply.key_id === edit.key_id;

const isPairing = ({ op }: Pending<Lock>): boolean => op.op === "pair";

/** Uploads each pairing by itself and the edits in batches, adds to `echoes`, and returns the refusals. */
export async function uploadLocks(
  context: ServerContext,
  retries: Retries,
  echoes: Echo[]
): Promise<ServerRefusal[]> {
  const { api, db, keyring } = context;
  const refusals: ServerRefusal[] = [];
  const due = db.tables.lock
    .pending()
    .filter((entry) => retries.isDue(entry) && keyring.usableKey(entry.record));
  const [pairings, others] = partition(due, isPairing);
  const batches = [...chunk(others, api.batchSize(LOCK_BATCH_LIMIT)), ...chunk(pairings, 1)];

  await eachInParallel(batches, async (batch) => {
    const edits = batch.map(({ record }) => toEdit(context, record));
    const results = await eachResult(batch, async () => {
      const [first, edit] = [batch[0]!, edits[0]!];
      if (isPairing(first)) return [await sendPairing(context, first.record, edit)];
      if (batch.length === 1) return [await api("editLock", { id: edit.id, body: edit })];
      const { results, echo } = await api("editLocks", { body: { edits } });
      if (echo) echoes.push(echo);
      return results;
    });
    await db.transact((tx) =>
      batch.forEach((entry, index) => {
        const [result, intent] = [results[index]!, edits[index]!];
        if (result instanceof ServerRefusal) {
          refusals.push(result);
          retries.failed(tx, "lock", entry, result);
        } else if (tx.get("lock", intent.id)) {
          const sent = { opId: entry.op.id, intent, hadFrame: tookFrame(result, intent) };
          mergeServerLock(context, tx, result, sent);
        }
      })
    );
  });
  return refusals;
}
