import {
  count,
  describeClockError,
  firstFew,
  isClockWrong,
  isLockedDownFor,
  isPairedElsewhere,
  isReset,
  lockdownState,
  unconfirmedSettings,
} from "@smartlock/domain";
import { compact } from "es-toolkit";
import { STORAGE_FULL } from "../rules/receipts";
import { hasFailed } from "../serverLink/retries";
import type { ViewContext } from "./context";
import { SYNC_FAILED } from "./grantStatus";
import { deliveryHasFailed } from "./grantView";
import { SET_HUB_CLOCK } from "./hubWords";
import { conditionProblems } from "./lockCondition";
import { lockdownProblem } from "./lockdownWords";
import { missingCredentials, mustEnrolAgain } from "./missingCredentials";
import { PROBLEM_KINDS } from "./state";
import type { GrantStatusKind, GrantView, LockProblem, LockView, Tone } from "./state";
import { OLD_LOCK_ONLY, replacementProblem } from "./unfinishedReplacement";
import { describeClockRemedy } from "./waitWords";

const NAMES_SHOWN = 3;

function namesOf(grants: GrantView[]): string {
  return firstFew(
    grants.map(({ holder_name }) => holder_name),
    NAMES_SHOWN
  );
}

function wrongClockRemedy({ links, serverTime }: ViewContext, lock: LockView): string {
  if (serverTime.isDisputed())
    return "Or the server's or this device's is wrong: make those two agree first.";
  if (lock.hub) return SET_HUB_CLOCK;
  return links.connection() === "offline"
    ? "Or this device's is wrong: go online to check."
    : "To set it, bring this device near the lock while online.";
}

export function lockProblems(
  context: ViewContext,
  lock: LockView,
  grants: readonly GrantView[],
  now: number
): LockProblem[] {
  const problems: LockProblem[] = [];
  const add = (kind: LockProblem["kind"], tone: Tone, text: string): number =>
    problems.push({ kind, tone, text });
  const having = (...kinds: GrantStatusKind[]): GrantView[] =>
    grants.filter(({ status }) => kinds.includes(status.kind));
  if (isReset(lock)) {
    return [
      {
        kind: "reset",
        tone: "danger",
        text: isPairedElsewhere(lock)
          ? "This lock was reset, and someone has paired it since. If that was not you, reset it and pair it again."
          : "This lock was reset. Pair it again to restore its access.",
      },
    ];
  }

  problems.push(...compact([lockdownProblem(lock), replacementProblem(lock)]));

  const stillOpen = having("still_opens");
  if (stillOpen.length > 0) {
    // A hub that is only cut off from the server ends stays on time.
    const isDoubt = !!lock.hub && stillOpen.every(({ synced }) => synced);
    const effect = stillOpen.every((grant) => isLockedDownFor(lock, grant))
      ? "would open the door but for the lockdown"
      : `${isDoubt ? "may" : "can"} still open the door`;
    add("still_opens", "danger", `${namesOf(stillOpen)} ${effect}`);
  }
  const keyBehind = lock.door_key_id !== lock.key_id || !lock.admin_key_enc;
  if (keyBehind && lock.inherited_key_ids.includes(lock.door_key_id ?? "")) {
    add("key_change", "danger", "The previous owner's key still works at the door");
  } else if (keyBehind && context.keyring.keyById(lock, lock.door_key_id)) {
    add("key_change", "danger", "The old key still works at the door");
  } else if (keyBehind) {
    const text =
      "The lock has a key that this device lacks. If going online does not help, reset it and pair it again.";
    add("foreign_key", "danger", text);
  }
  if (context.db.tables.audit.get(lock.id)?.failed) {
    const text =
      "The lock holds something other than what is shown here, as after a sync that broke off. If another sync does not mend it, the server's records are wrong.";
    add("unverified", "warning", text);
  }
  if (lock.removing) {
    const effect = lockdownState(lock) === "on" ? "It stays locked down" : "Its codes work";
    add("removing", "warning", `Removing. ${effect} until the lock confirms the wipe.`);
  }

  const { lock: locks, grant: records } = context.db.tables;
  const ownWork = lock.settings_waiting || lock.removing || keyBehind;
  const failed =
    grants.some(({ id, status }) => status.canRetry || hasFailed(records.entry(id)?.op)) ||
    hasFailed(locks.entry(lock.id)?.op) ||
    (ownWork && deliveryHasFailed(context, lock));
  if (failed) add("failed", "danger", SYNC_FAILED);

  const refused = having("refused");
  if (refused.length > 0) {
    const cause = refused.some(({ sync_error }) => sync_error === "slot_full")
      ? STORAGE_FULL
      : refused[0]!.status.label;
    add("refused", "danger", `${cause}: ${namesOf(refused)}`);
  }
  const toCheck = grants
    .filter((grant) => !mustEnrolAgain(grant) && grant.status.label !== OLD_LOCK_ONLY.label)
    .filter(
      ({ status, notices, synced }) =>
        (status.kind === "unconfirmed" && !(synced && (lock.clock_lost || isClockWrong(lock)))) ||
        notices.some(({ kind }) => kind === "key_changed")
    );
  const toEnrol = missingCredentials(grants).map(
    ({ name, labels }) => `${name} (${labels.join(", ")})`
  );
  const tasks = compact([
    toEnrol.length > 0 && `Enrol again: ${firstFew(toEnrol, NAMES_SHOWN)}`,
    toCheck.length > 0 && `Check the access of ${namesOf(toCheck)}`,
  ]);
  if (tasks.length > 0) add("unconfirmed", "warning", tasks.join(". "));
  const unknown = lock.unknown_entries.filter(({ other_app }) => other_app === undefined).length;
  if (unknown > 0)
    add(
      "unknown_entries",
      "warning",
      `${count(unknown, "unknown entry", "unknown entries")} on the lock`
    );
  const settings = unconfirmedSettings(lock, lock.settings_held);
  const hasOtherSettings = settings.some((field) => field !== "lockdown");
  const waiting = having("waiting", "syncing").length + Number(hasOtherSettings && !failed);
  if (waiting > 0) add("waiting", "warning", `${count(waiting, "change")} not on the lock yet`);
  if (isClockWrong(lock)) {
    const text = `Clock ${describeClockError(lock)}. ${wrongClockRemedy(context, lock)}`;
    add("clock_wrong", "danger", text);
  }
  if (lock.clock_lost) {
    const text = `Clock lost. Only permanent access opens. ${describeClockRemedy(lock)}`;
    add("clock_lost", "danger", text);
  }
  problems.push(...conditionProblems(context, lock, now));

  return problems.sort((a, b) => PROBLEM_KINDS.indexOf(a.kind) - PROBLEM_KINDS.indexOf(b.kind));
}
