import {
  compareNames,
  describeSchedule,
  formatDoorTime,
  listWithAnd,
  pinMessage,
  Refusal,
} from "@smartlock/domain";
import { groupBy, uniq } from "es-toolkit";
import type { ViewContext } from "./context";
import { doorName } from "./doorName";
import { firstUseBy } from "./instantStatus";
import type { ClientState, GrantView } from "./state";

export interface ShareMessage {
  text: string;
  /** Set when the code does not work at every door yet. Tell the owner before sharing. */
  warning: string | null;
}

const NAMES_IN_WARNING = 3;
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
      return code ? [{ grant, lockName: doorName(lock.id, locks) ?? lock.name, code, window }] : [];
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
        lockName: listWithAnd(uniq(same.map(({ lockName }) => lockName))),
      }) + same.map((door) => deadlineAt(context, door, same.length > 1)).join("")
  );
  const text = [...lines, HOW_TO_ENTER].join("\n");

  const notWorking = codes.filter(({ grant }) => grant.status.tone !== "good");
  if (notWorking.length === 0) return { text, warning: null };
  if (codes.length === 1) return { text, warning: whyNotWorking(notWorking[0]!.grant) };
  const names = notWorking.slice(0, NAMES_IN_WARNING).map(({ lockName }) => lockName);
  if (notWorking.length > names.length) names.push(`${notWorking.length - names.length} more`);
  return { text, warning: `This code does not work yet at ${listWithAnd(names)}.` };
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

function whyNotWorking(grant: GrantView): string {
  const { status, state, paused, held, stamps } = grant;
  if (state === "expired") return "This code has expired.";
  if (paused) return "This code is paused.";
  if (firstUseBy(grant) !== null && status.detail) return status.detail;
  const onLock =
    held?.slot !== undefined && !held.err && !held.suspended && held.stamps?.pin === stamps.pin;
  if (status.kind === "refused" || status.kind === "unconfirmed")
    return `This code does not work yet. ${status.detail}`;
  return onLock
    ? "The lock has not confirmed the latest change, so this code may not work at the times in the message yet."
    : "This code does not work yet. The lock has not confirmed it.";
}
