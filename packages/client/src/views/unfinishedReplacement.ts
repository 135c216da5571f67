/** Until the new lock confirms, a door's records are the old lock's, whichever of them is fitted. */
import type { Lock } from "@smartlock/domain";
import { maxBy } from "es-toolkit";
import type { ViewContext } from "./context";
import type { GrantStatus, LockProblem, LockView } from "./state";

export const OLD_LOCK_ONLY: GrantStatus = {
  kind: "unconfirmed",
  tone: "warning",
  label: "Old lock only",
  detail: "Replacing the lock did not finish, so the new lock does not have this access.",
  since: null,
  canRetry: false,
};

/** The new lock's hardware ID. */
export function unfinishedReplacement({ db }: ViewContext, lock: Lock): string | null {
  const begun = db.tables.pairing
    .all()
    .filter(
      ({ replaces, replaced_rev, dismissed }) =>
        replaces === lock.id && replaced_rev === lock.paired_rev && !dismissed
    );
  return maxBy(begun, ({ created_at }) => created_at)?.hardware_id ?? null;
}

export function replacementProblem({ replacement, hardware_id }: LockView): LockProblem | null {
  if (!replacement) return null;
  const text = `Replacing it did not finish, so the new lock, ${replacement}, lets nobody in. All that is shown here is about the old one, ${hardware_id}.`;
  return { kind: "replacing", tone: "danger", text };
}
