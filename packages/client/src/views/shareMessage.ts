import {
  compareNames,
  describeSchedule,
  formatDoorTime,
  pinMessage,
  Refusal,
  type Lock,
} from "@smartlock/domain";
import { groupBy } from "es-toolkit";
import type { ViewContext } from "./context";
import { doorName } from "./doorName";
import { firstUseBy } from "./instantStatus";
import { lockdownStatus } from "./lockdownWords";
import { nameEveryDoor, namePlaces } from "./placeNames";
import type { ClientState, GrantStatusKind, GrantView, LockView } from "./state";

export interface ShareMessage {
  text: string;
  /** Set when the code does not work at every door yet. Tell the owner before sharing. */
  warning: string | null;
}

interface CodeAtDoor {
  grant: GrantView;
  lock: Lock;
}

const WAITING: GrantStatusKind[] = ["waiting", "syncing", "still_opens"];
const HOW_TO_ENTER = "At the door, type the code and press #.";

export function shareMessage(
  context: ViewContext,
  locks: ClientState["locks"],
  grants: GrantView[]
): ShareMessage {
  const codes = grants
    .flatMap((grant) => {
      const lock = context.ownedLock(grant.lock_id);
      const code = grant.revoked ? null : context.keyring.openPin(lock, grant);
      const window = describeSchedule(grant, lock.time_zone, context.ports.timeZone);
      const lockName = doorName(lock.id, locks) ?? lock.name;
      return code ? [{ grant, lock, lockName, code, window }] : [];
    })
    .sort(
      (a, b) =>
        (a.grant.valid_from ?? 0) - (b.grant.valid_from ?? 0) ||
        compareNames(a.lockName, b.lockName)
    );
  if (codes.length === 0) throw new Refusal("no_pin", "There is no PIN to share.");
  const lines = Object.values(groupBy(codes, ({ code, window }) => `${code} ${window}`)).map(
    (same) =>
      pinMessage({
        ...same[0]!,
        lockName: nameEveryDoor(
          same.map(({ grant }) => grant.lock_id),
          locks
        ),
      }) + same.map((door) => deadlineAt(context, door, same.length > 1)).join("")
  );
  const text = [...lines, HOW_TO_ENTER].join("\n");

  const notWorking = codes.filter(({ grant }) => !works(grant, locks.get(grant.lock_id)));
  if (notWorking.length === 0) return { text, warning: null };
  if (codes.length === 1) return { text, warning: whyNotWorking(notWorking[0]!) };
  const warnings = Object.entries(groupBy(notWorking, troubleOf)).map(
    ([trouble, doors]) =>
      `This code ${trouble} at ${namePlaces(
        doors.map(({ grant }) => grant.lock_id),
        locks
      )}.`
  );
  return { text, warning: warnings.join(" ") };
}

/** Typing an instant code at another door does not count, so among several its own is named. */
function deadlineAt(
  context: ViewContext,
  { grant, lockName }: { grant: GrantView; lockName: string },
  named: boolean
): string {
  const deadline = firstUseBy(grant);
  if (deadline === null) return "";
  const time = formatDoorTime(deadline, context.ownedLock(grant.lock_id).time_zone, "end");
  return ` First use it${named ? ` at ${lockName}` : ""} by ${time}.`;
}

function holdsPin({ held, stamps }: GrantView): boolean {
  return (
    held?.slot !== undefined && !held.err && !held.suspended && held.stamps?.pin === stamps.pin
  );
}

/** A change that waits, such as a tag that was added or lost, need not touch the code or its times. */
function works(grant: GrantView, lock: LockView | undefined): boolean {
  const { status, state, paused, held, stamps } = grant;
  if (status.tone === "good") return true;
  return (
    WAITING.includes(status.kind) &&
    state !== "expired" &&
    !paused &&
    !lock?.clock_lost &&
    !lock?.lockdown_held?.on &&
    grant.methods.includes("pin") &&
    holdsPin(grant) &&
    (["schedule", "pin_off", "person_paused"] as const).every(
      (field) => held?.stamps?.[field] === stamps[field]
    )
  );
}

/** What stops the code even if the lock has it. */
function stoppageOf({ grant, lock }: CodeAtDoor): string | null {
  if (grant.state === "expired") return "has expired";
  if (grant.paused) return "is paused";
  const lockdown = lockdownStatus(lock, grant.id, grant.person_id);
  if (!lockdown) return null;
  return `${lockdown.kind === "locked_down" ? "does" : "may"} not work during the lockdown`;
}

/** Completes "This code … at Gate". */
function troubleOf(door: CodeAtDoor): string {
  return (
    stoppageOf(door) ??
    (holdsPin(door.grant) ? "may not work as described yet" : "does not work yet")
  );
}

function whyNotWorking(door: CodeAtDoor): string {
  const { grant } = door;
  const { status } = grant;
  const stoppage = stoppageOf(door);
  if (stoppage) return `This code ${stoppage}.`;
  if (firstUseBy(grant) !== null && status.detail) return status.detail;
  if (status.kind === "refused" || status.kind === "unconfirmed")
    return `This code does not work yet. ${status.detail}`;
  return holdsPin(grant)
    ? "The lock has not confirmed the latest change, so this code may not work at the times in the message yet."
    : "This code does not work yet. The lock has not confirmed it.";
}
