import {
  admitsMore,
  describeSchedule,
  formatDoorTime,
  issuedValues,
  unusedCodeObstacle,
  ZERO_STAMP,
  type Grant,
  type Lock,
  type Receipt,
} from "@smartlock/domain";
import { lockdownStatus } from "./lockdownWords";
import type { GrantStatus } from "./state";
import { describeWait } from "./waitWords";

const SETTLED = { since: null, canRetry: false };

/** The deadline for an instant code's first use, while the lock is not known to have its grant. */
export function firstUseBy(grant: Grant): number | null {
  const isIssuedCode = !grant.held && issuedValues(grant)?.code_enc === grant.code_enc;
  return isIssuedCode && !grant.revoked ? grant.instant!.first_use_by : null;
}

/** For a grant that the lock has not confirmed. Null unless it is an instant code. */
export function instantStatus(
  grant: Grant,
  lock: Lock,
  held: Receipt | null,
  now: number,
  uploaded: boolean
): GrantStatus | null {
  const issued = issuedValues(grant);
  const isUsed = held?.slot !== undefined && held.stamps?.pin === ZERO_STAMP;
  if (!issued || issued.code_enc !== grant.code_enc || (held && !isUsed)) return null;
  function waiting(label: string, detail: string): GrantStatus {
    return { ...SETTLED, kind: "waiting", tone: "warning", label, detail, since: grant.changed_at };
  }
  const advice = describeWait(lock, uploaded);
  const lockdown = lockdownStatus(lock, grant.id);
  if (lockdown) return waiting(lockdown.label, `${lockdown.detail} ${advice}`);
  const obstacle = unusedCodeObstacle(grant.instant!, lock);
  if (obstacle) {
    return waiting("Needs a sync", `${obstacle} The code may not work. ${advice}`);
  }
  if (admitsMore(grant, issued, now)) {
    const times = describeSchedule(issued, lock.time_zone);
    return waiting("Pending sync", `For now the code is valid only ${times}. ${advice}`);
  }

  const { first_use_by } = grant.instant!;
  const deadline = formatDoorTime(first_use_by, lock.time_zone, "end");
  const others = grant.methods.length > 1 ? ` The other methods do not work yet. ${advice}` : "";
  if (!isUsed && now >= first_use_by) {
    const detail = `It works if it was first used by ${deadline}. If not, someone must visit the door with the app.${others}`;
    return { ...SETTLED, kind: "instant", tone: "neutral", label: "Works if used in time", detail };
  }
  const detail = isUsed
    ? "The code has been used, and the lock keeps it."
    : `It must first be used by ${deadline}. A battery change before that would stop it.`;
  const label = "Works without a sync";
  return { ...SETTLED, kind: "instant", tone: "good", label, detail: detail + others };
}

export function usedStatus({ used_at }: Receipt, lock: Lock): GrantStatus {
  const label = used_at ? `Used ${formatDoorTime(used_at, lock.time_zone)}` : "Used";
  const when = used_at ? "" : " The lock had lost its clock, so the time is not known.";
  const detail = `A one-time PIN stops two minutes after its opening.${when}`;
  return { ...SETTLED, kind: "removed", tone: "neutral", label, detail };
}
