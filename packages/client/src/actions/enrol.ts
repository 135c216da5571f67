import {
  accept,
  labelSchema,
  Refusal,
  type Credential,
  type CredentialKind,
} from "@smartlock/domain";
import { ENROL_TIMEOUT_MS, sleep, type LockVisit, type Enrolment } from "@smartlock/protocol";
import { explainLinkProblem } from "../lockLink/linkProblems";
import type { OwnerCourier } from "../lockLink/ownerCourier";
import type { OwnerParcel } from "../lockLink/ownerParcels";
import { requireMethods } from "../rules/lockMethods";
import { STORAGE_FULL } from "../rules/receipts";
import type { ActionContext } from "./context";
import type { Enrolling } from "./types";

const POLL_MS = 400;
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
  await visit.send([courier.seal([{ op: "enrol", challenge, credential, kind }])]);
  const current = (): Enrolment => {
    const enrolment = courier.report?.body?.enrolment;
    if (enrolment?.credential === credential) return enrolment;
    throw new Refusal("interrupted", "The lock is not waiting for this enrolment. Try again.");
  };
  if (current().state === "waiting") request.onReady?.();
  const startedAt = clock.uptime();
  while (current().state === "waiting" && !signal?.aborted) {
    if (clock.uptime() - startedAt > GIVE_UP_MS) return { credential, state: "timeout" };
    await sleep(clock, POLL_MS);
    await visit.send([]);
  }
  if (!signal?.aborted) return current();
  await visit.send([courier.seal([{ op: "cancel_enrol", credential }])]);
  return { credential, state: "cancelled" };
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
  const { state, slot, grant } = await context.lockLink
    .of(lockId)
    .visitForUser(lock.hardware_id, courier, (visit) =>
      waitAtLock(context, courier, visit, { credential, kind, ...options })
    )
    .catch((error: unknown) => {
      throw explainLinkProblem(error, "lock");
    });
  const thing = kind === "nfc" ? "tag" : "finger";
  switch (state) {
    case "captured":
      return {
        id: credential,
        kind,
        lock_slot: slot ?? 0,
        label,
        enrolled_at: context.now(),
        removed: false,
      };
    case "in_use": {
      const holder = context.db.tables.grant.get(grant ?? "")?.holder_name;
      throw new Refusal(
        state,
        `This ${thing} is already in use${holder ? ` by ${holder}` : ""} on this lock.`
      );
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
