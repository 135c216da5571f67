import {
  accept,
  groupNameSchema,
  hardwareIdSchema,
  isUngrouped,
  lockNameSchema,
  Refusal,
  timeZoneSchema,
} from "@smartlock/domain";
import {
  agreeOnKey,
  ask,
  DeviceError,
  isLinkProblem,
  keyIdOf,
  readReport,
  sealCommands,
  toBase64,
  type Link,
} from "@smartlock/protocol";
import { reportReader } from "../keys/keyring";
import {
  finishPairings,
  FROM_THE_START,
  knownLock,
  pairedIntent,
  settlePairings,
} from "../lockLink/finishPairing";
import { explainLinkProblem } from "../lockLink/linkProblems";
import { settingsFrame } from "../rules/wantedFrames";
import { HubChannel } from "../serverLink/hubChannel";
import type { PairingCandidate } from "../storage/tables";
import { changeSettings } from "./changeSettings";
import type { ActionContext } from "./context";
import { countersAfter, lockToReplace } from "./replacement";
import type { PairingActions, PairingRequest } from "./types";

type Request = PairingRequest & Pick<PairingCandidate, "replaces">;

const cancelled = (): Refusal =>
  new Refusal("cancelled", "Pairing was stopped. The lock is as it was.");

function acceptGroup(typed: PairingRequest["group"]): PairingRequest["group"] {
  if (typed === undefined) return undefined;
  return typed?.trim() && !isUngrouped(typed) ? accept(groupNameSchema, typed, "group") : null;
}

async function exchangeAndCommit(
  context: ActionContext,
  link: Link,
  request: Request
): Promise<string> {
  const { hardware_id, onStep } = request;
  const { keyring, ports } = context;
  onStep?.("exchanging_keys");
  const status = await ask(link, { t: "sync", envelopes: [], cursor: null }, "synced");
  const finished = await settlePairings(context, hardware_id, status.report);
  if (finished) return finished;
  const [owned] = context.db.tables.lock.where("keyId", status.key_id ?? "");
  if (owned)
    throw new Refusal("taken", `This lock is already in your account, as "${owned.name}".`);
  const { key, publicKey } = await agreeOnKey(link, ports.random);
  const identity = { hardware_id, public_key: toBase64(publicKey) };
  const { serial } = readReport(reportReader(identity, key), status.report);

  if (request.signal?.aborted) throw cancelled();
  onStep?.("saving_key");
  const reset = knownLock(context, identity.public_key);
  if (reset && request.time_zone && request.time_zone !== reset.time_zone)
    await changeSettings(context, [reset.id], { time_zone: request.time_zone });
  const sameLock = knownLock(context, identity.public_key);
  const known = request.replaces ? context.ownedLock(request.replaces) : sameLock;
  if (sameLock && sameLock !== known) {
    throw new Refusal(
      "taken",
      `This lock is still in your account, as "${sameLock.name}". Remove or replace that first.`
    );
  }
  const candidate: PairingCandidate = {
    id: keyIdOf(key),
    ...identity,
    admin_key_enc: keyring.wrap(identity, key),
    name: request.name,
    group: request.group ?? null,
    ungroups: request.group === null,
    time_zone:
      request.time_zone ?? known?.time_zone ?? accept(timeZoneSchema, ports.timeZone, "time_zone"),
    stamp: context.stampAfter(...Object.values(known?.stamps ?? {})),
    serial,
    replaces: request.replaces,
    replaced_rev: request.replaces ? known?.paired_rev : undefined,
    dismissed: false,
    created_at: context.now(),
  };
  // Stored before the lock hears of it, so that no crash leaves the lock with a key that nobody has.
  await context.db.transact((tx) => tx.put("pairing", candidate));

  if (request.signal?.aborted) {
    await context.db.transact((tx) => tx.remove("pairing", candidate.id));
    throw cancelled();
  }
  onStep?.("confirming");
  const now = context.now();
  const settings = settingsFrame(pairedIntent(candidate, key, known), now);
  const count_from = known && !sameLock ? countersAfter(known, now) : undefined;
  const commit = sealCommands(
    key,
    hardware_id,
    [{ op: "commit", now, count_from }, settings],
    ports.random
  );
  const reply = await ask(
    link,
    { t: "sync", envelopes: [commit], cursor: FROM_THE_START },
    "synced"
  );
  const lockId = await settlePairings(context, hardware_id, reply.report);
  if (lockId) return lockId;
  if (reply.key_id !== null) throw new DeviceError("not_in_setup");
  throw new Refusal("interrupted", "Another phone started to pair this lock. Try again.");
}

/** A lock takes whatever time its pairing brings. */
async function requireAgreedTime({ serverTime, server }: ActionContext): Promise<void> {
  if (serverTime.isDisputed()) await server.syncNow();
  if (!serverTime.isDisputed()) return;
  throw new Refusal(
    "clock_disputed",
    "This device's clock and the server's are over two hours apart, so the lock could get the wrong time. Correct the one that is wrong, go online and try again."
  );
}

async function pair(context: ActionContext, typed: Request): Promise<string> {
  const request: Request = {
    ...typed,
    hardware_id: accept(hardwareIdSchema, typed.hardware_id.trim(), "hardware_id"),
    name: accept(lockNameSchema, typed.name, "name"),
    group: acceptGroup(typed.group),
    time_zone: typed.time_zone ? accept(timeZoneSchema, typed.time_zone, "time_zone") : undefined,
  };
  await requireAgreedTime(context);
  const { hardware_id: id, hub_id } = request;
  const withLink = <T>(work: (link: Link) => Promise<T>): Promise<T> =>
    hub_id
      ? work(new HubChannel(context, hub_id).linkTo(id))
      : context.lockLink.connections.forUser(id, work);
  const keysBefore = new Set(context.db.tables.lock.ofHardware(id).map(({ key_id }) => key_id));
  let committing = false;
  const onStep: PairingRequest["onStep"] = (step) => {
    committing = step === "confirming";
    typed.onStep?.(step);
  };
  try {
    onStep("connecting");
    return await withLink((link) => exchangeAndCommit(context, link, { ...request, onStep }));
  } catch (error) {
    if (!committing || !isLinkProblem(error) || error instanceof DeviceError) {
      throw explainLinkProblem(error, "lock");
    }
    await withLink((link) => finishPairings(context, id, link)).catch(() => null);
    // The lock's changed advert may have had the pairing finished in the background first.
    const paired = context.db.tables.lock
      .ofHardware(id)
      .find(({ key_id }) => !keysBefore.has(key_id));
    if (paired) return paired.id;
    throw new Refusal(
      "interrupted",
      `The connection was lost before the lock confirmed. Its key is safe on this device: ${hub_id ? "check the hub" : "move closer"} and try again.`
    );
  }
}

export function createPairingActions(current: () => ActionContext): PairingActions {
  return {
    requestBluetooth: async () => current().ports.radio?.requestPermission() ?? "unsupported",

    async identify(hardwareId) {
      try {
        await current().lockLink.connections.forUser(hardwareId, (link) =>
          ask(link, { t: "identify" }, "done")
        );
      } catch (error) {
        throw explainLinkProblem(error, "lock");
      }
    },

    pair: async (request) => pair(current(), request),

    async replace(lockId, request) {
      const context = current();
      const { name } = await lockToReplace(context, lockId);
      if ((await pair(context, { ...request, name, replaces: lockId })) === lockId) return;
      const message = `The new lock could not take over from ${name}, so it was added as a lock of its own. Its firmware may be too old.`;
      throw new Refusal("not_replaced", message);
    },

    dismiss: async (pairingId) =>
      current().db.transact((tx) => {
        const hardwareId = tx.get("pairing", pairingId)?.hardware_id;
        for (const candidate of current().db.tables.pairing.all()) {
          if (candidate.hardware_id === hardwareId)
            tx.put("pairing", { ...candidate, dismissed: true });
        }
      }),
  };
}
