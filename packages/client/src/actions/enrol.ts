import {
  accept,
  labelSchema,
  Refusal,
  type Credential,
  type CredentialKind,
  type Lock,
} from "@smartlock/domain";
import {
  ENROL_TIMEOUT_MS,
  fromBase64,
  fromUtf8,
  open,
  sleep,
  type Enrolment,
  type LockVisit,
} from "@smartlock/protocol";
import { uniqBy } from "es-toolkit";
import { sealSecret } from "../keys/personSecrets";
import { explainLinkProblem } from "../lockLink/linkProblems";
import type { OwnerCourier } from "../lockLink/ownerCourier";
import type { OwnerParcel } from "../lockLink/ownerParcels";
import { requireMethods } from "../rules/lockMethods";
import { STORAGE_FULL } from "../rules/receipts";
import type { ActionContext } from "./context";
import { formerHoldersOfTag } from "./editPerson";
import type { Enrolling } from "./types";

const POLL_MS = 400;
/** If this phone goes away, the lock stops taking tags after this long. */
const IDLE_MS = 3000;
/** The lock ends the wait itself; this covers one that never says so. */
const GIVE_UP_MS = ENROL_TIMEOUT_MS + 5000;

async function waitAtLock(
  context: ActionContext,
  courier: OwnerCourier,
  visit: LockVisit<OwnerParcel>,
  request: { credential: string; kind: CredentialKind } & Enrolling
): Promise<Enrolment> {
  const { credential, kind, signal } = request;
  const { clock } = context.ports;
  // Deletes and dropped tags go first, so that a tag just taken from someone can be given again.
  await visit.deliverAll();
  const { challenge } = await visit.send([]);
  await visit.send([
    courier.seal([{ op: "enrol", challenge, credential, kind, idle_ms: IDLE_MS }]),
  ]);
  const current = (): Enrolment => {
    const enrolment = courier.report?.body?.enrolment;
    if (enrolment?.credential === credential) return enrolment;
    throw new Refusal("interrupted", "The lock is not waiting for this enrolment. Try again.");
  };
  if (current().state === "waiting") request.onReady?.();
  const aborted = new Promise((resolve) => signal?.addEventListener("abort", resolve));
  const startedAt = clock.uptime();
  while (current().state === "waiting" && !signal?.aborted) {
    if (clock.uptime() - startedAt > GIVE_UP_MS) return { credential, state: "timeout" };
    await Promise.race([sleep(clock, POLL_MS), aborted]);
    if (!signal?.aborted) await visit.send([]);
  }
  const result = current();
  // A tag goes to every lock in a frame, so this one need not keep what it read.
  if (signal?.aborted || result.uid)
    await visit.send([courier.seal([{ op: "cancel_enrol", credential }])]);
  return signal?.aborted ? { credential, state: "cancelled" } : result;
}

/** The tag's UID, moved from under the lock's admin key to under the account's. */
function sealedUid(
  { keyring }: ActionContext,
  lock: Lock,
  { credential, uid }: Enrolment
): string | undefined {
  const sealing = { key: keyring.adminKey(lock), purpose: "tag", scope: credential } as const;
  return uid && sealSecret(keyring, fromUtf8(open(sealing, fromBase64(uid))));
}

/** What the person has, or is about to be given, that is this same tag or finger. */
function sameAs(
  { db }: ActionContext,
  { person_id = "", unsaved = [] }: Enrolling,
  { known_as = [] }: Enrolment,
  uidEnc: string | undefined
): Credential[] {
  const saved = Object.entries(db.tables.person.get(person_id)?.credentials ?? {}).map(
    ([id, credential]) => ({ ...credential, id, removed: credential.removed_at !== undefined })
  );
  const onGrants = db.tables.grant
    .ofPerson(person_id)
    .flatMap((grant) => (grant.revoked ? [] : grant.credentials));
  return uniqBy([...unsaved, ...saved, ...onGrants], ({ id }) => id).filter(
    ({ id, removed, uid_enc }) =>
      !removed && (known_as.includes(id) || (!!uidEnc && uid_enc === uidEnc))
  );
}

export async function enrol(
  context: ActionContext,
  lockId: string,
  kind: CredentialKind,
  typedLabel: string,
  options: Enrolling = {}
): Promise<Credential> {
  const label = accept(labelSchema, typedLabel, "label");
  const credential = context.newId();
  const lock = context.ownedLock(lockId);
  requireMethods(lock, [kind]);
  const courier = context.lockLink.ownerCourier(lock);
  const result = await context.lockLink
    .of(lockId)
    .visitForUser(lock.hardware_id, courier, (visit) =>
      waitAtLock(context, courier, visit, { credential, kind, ...options })
    )
    .catch((error: unknown) => {
      throw explainLinkProblem(error, "lock");
    });
  const thing = kind === "nfc" ? "tag" : "finger";
  const { state, slot, grant } = result;
  switch (state) {
    case "captured":
    case "in_use": {
      const uid_enc = sealedUid(context, lock, result);
      const same = sameAs(context, options, result, uid_enc);
      // A tag that only this lock knows is read again so that it opens every door.
      const twin = same.find((each) => !uid_enc || each.uid_enc);
      if (twin)
        throw new Refusal("in_use", `This ${thing} has already been added, as "${twin.label}".`);
      const user = context.db.tables.grant.get(grant ?? "");
      if (state === "in_use" && same.length === 0) {
        throw new Refusal(
          state,
          `This ${thing} is already in use${user ? ` by ${user.holder_name}` : ""} on this lock.`
        );
      }
      if (uid_enc) formerHoldersOfTag(context, uid_enc, options.person_id);
      return {
        id: credential,
        kind,
        lock_id: lockId,
        lock_slot: slot ?? 0,
        label,
        enrolled_at: context.now(),
        removed: false,
        ...(uid_enc && { uid_enc }),
        ...(same[0] && { replaces: same[0].id }),
      };
    }
    case "slot_full":
      throw new Refusal(state, STORAGE_FULL);
    case "cancelled":
      throw new Refusal(state, "Enrolment was cancelled.");
    default:
      throw new Refusal(
        "timeout",
        `No ${thing} was presented within ${ENROL_TIMEOUT_MS / 1000} seconds.`
      );
  }
}
