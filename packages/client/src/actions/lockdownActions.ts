import {
  isExpired,
  isKnownZone,
  lockdownState,
  MAX_EXEMPT_IDS,
  Refusal,
  type Lock,
} from "@smartlock/domain";
import { uniq } from "es-toolkit";
import { withLockField } from "../rules/stamping";
import type { Transaction } from "../storage/database";
import { transacting, type ActionContext } from "./context";

/** Each changes every lock that it can, and only then refuses, if there was one that it could not. */
export interface LockdownActions {
  /** Only the owner and these people open the doors, each person within the access that they have. */
  start(lockIds: string[], exemptPersonIds?: string[]): Promise<void>;
  end(lockIds: string[]): Promise<void>;
}

function exemptIds(context: ActionContext, lock: Lock, personIds: string[]): string[] {
  const theirs = personIds
    .flatMap((id) => context.db.tables.grant.ofPerson(id))
    .filter((grant) => grant.lock_id === lock.id)
    .filter((grant) => !grant.revoked && !isExpired(grant, context.now()));
  const ids = uniq([...personIds, ...theirs.map(({ id }) => id)]);
  if (ids.length <= MAX_EXEMPT_IDS) return ids;
  const message = `Too many people are exempt at ${lock.name}. A lock has room for about ${MAX_EXEMPT_IDS / 2}.`;
  throw new Refusal("invalid", message, "exempt");
}

function saveOrder(
  context: ActionContext,
  tx: Transaction,
  lockId: string,
  on: boolean,
  personIds: string[]
): void {
  const lock = context.ownedLock(lockId);
  if (!on && !lock.lockdown?.on && lockdownState(lock) === "off") return;
  if (lock.removing) throw new Refusal("removing", `${lock.name} is being removed.`);
  if (!isKnownZone(lock.time_zone)) {
    throw new Refusal("unknown_zone", `Update this app to change the settings of ${lock.name}.`);
  }
  // The lock confirms an order by this time, so it must differ from the last.
  const lastOrders = [lock.lockdown, lock.lockdown_held].map((last) => (last?.ordered_at ?? 0) + 1);
  const ordered_at = Math.max(context.now(), ...lastOrders);
  const order = { on, ordered_at, exempt: exemptIds(context, lock, personIds) };
  tx.save("lock", withLockField(context, lock, "lockdown", order));
}

export function createLockdownActions(current: () => ActionContext): LockdownActions {
  const change = transacting(current);

  async function order(lockIds: string[], on: boolean, personIds: string[]): Promise<void> {
    const refusals: Refusal[] = [];
    await change((context, tx) => {
      for (const id of lockIds) {
        try {
          saveOrder(context, tx, id, on, personIds);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
          refusals.push(error);
        }
      }
    });
    const [refusal] = refusals;
    if (!refusal) return;
    const done = lockIds.length - refusals.length;
    const partly = done > 0 ? `Ordered at only ${done} of ${lockIds.length} locks. ` : "";
    throw new Refusal(refusal.code, partly + refusal.message, refusal.field);
  }

  return {
    start: (lockIds, exemptPersonIds = []) => order(uniq(lockIds), true, exemptPersonIds),
    end: (lockIds) => order(uniq(lockIds), false, []),
  };
}
