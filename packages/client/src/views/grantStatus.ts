import {
  covers,
  describeClockError,
  grantVersion,
  isClockWrong,
  isLockedDownFor,
  isPaused,
  isReset,
  staysOnHold,
  stillOpens,
  unusedCodeObstacle,
  type Grant,
  type Lock,
  type Receipt,
} from "@smartlock/domain";
import { STORAGE_FULL } from "../rules/receipts";
import { instantStatus, usedStatus } from "./instantStatus";
import { describePinRefusal, PIN_NOT_CLEARED, unconfirmedTimes } from "./hubWords";
import { lockdownStatus } from "./lockdownWords";
import type { GrantStatus, GrantStatusKind, LockView, Tone } from "./state";
import { stillOpensWords } from "./stillOpensWords";
import { describeClockRemedy, describeWait } from "./waitWords";

export const SYNC_FAILED = "Sync failed – retry";

const LAPSED = "A one-time PIN ends when its lock is reset or gets a new key.";

export interface GrantSituation {
  grant: Grant;
  lock: Lock;
  held: Receipt | null;
  proven: boolean;
  /** A one-time PIN from before a key change or a reset. */
  lapsed: boolean;
  /** Earlier sealed forms of its PIN. */
  samePins: string[];
  /** The lock is under a key that this device lacks, so what it holds now cannot be read. */
  foreignKey: boolean;
  /** Whose PIN it is, if the lock refused it as someone else's. */
  pinOpensAs?: string;
  failed: boolean;
  progress: LockView["progress"];
  /** The server has the latest change, so others can carry it. */
  uploaded: boolean;
  now: number;
}

function status(
  kind: GrantStatusKind,
  tone: Tone,
  label: string,
  detail: string | null = null
): GrantStatus {
  return { kind, tone, label, detail, since: null, canRetry: false };
}

/** The lock's refusal, if it was of the grant as it now is. */
export function refusalOf({ grant, held }: GrantSituation): Receipt["err"] | null {
  return !grant.synced && held?.err && covers(held, grantVersion(grant)) ? held.err : null;
}

export function grantStatus(situation: GrantSituation): GrantStatus {
  const { grant, lock, held, now } = situation;
  if (held?.used) return usedStatus(held, lock);
  if (isReset(lock)) {
    if (grant.revoked) return status("removed", "neutral", "Removed");
    if (grant.state === "expired") return status("expired", "neutral", "Expired");
    if (grant.once) return status("revoked", "neutral", "Ended", LAPSED);
    return status(
      "unconfirmed",
      "danger",
      "Unconfirmed",
      "The lock was reset. Pair it again to restore this access."
    );
  }
  const opening =
    grant.still_opens &&
    (situation.proven || grant.revoked) &&
    stillOpens(grant, lock, now, situation.samePins);
  if (opening && isLockedDownFor(lock, grant)) {
    const effect = "Only the lockdown keeps this person out";
    return undeliveredStatus(situation, { label: "Not ended yet", effect });
  }
  if (opening && lock.hub && (grant.synced || refusalOf(situation)) && !isClockWrong(lock)) {
    return {
      ...status("still_opens", "danger", "May still open", PIN_NOT_CLEARED),
      since: grant.valid_to,
    };
  }
  if (opening && grant.synced) {
    const detail = `The lock's clock is ${describeClockError(lock)}, so this has not ended there.`;
    return { ...status("still_opens", "danger", "Still opens", detail), since: grant.valid_to };
  }
  if (opening) {
    const confirmed = opening.confirmed || takesUnusedCode(situation);
    return undeliveredStatus(situation, stillOpensWords(grant, { ...opening, confirmed }));
  }
  if (situation.lapsed && !grant.revoked && !held && lock.door_key_id === lock.key_id)
    return status("revoked", "neutral", "Ended", LAPSED);
  if (situation.foreignKey && !grant.revoked) {
    const detail = "The lock has a key that this device lacks, so this access cannot be checked.";
    return { ...status("unconfirmed", "danger", "Unconfirmed", detail), since: lock.synced_at };
  }
  if (grant.synced) return confirmedStatus(situation);
  if (grant.revoked) {
    const detail =
      "As far as is known, this was not opening the door. The lock has not confirmed that yet.";
    return { ...status("revoked", "neutral", "Revoked", detail), since: grant.changed_at };
  }
  if (!situation.proven) {
    const detail =
      "This was changed outside your devices, so it is not sent to the lock. Revoke it and give access again.";
    return status("unconfirmed", "danger", "Not trusted", detail);
  }
  if (staysOnHold(grantVersion(grant), held)) {
    const outlook =
      lock.inherited_key_ids.length > 0
        ? "If that device is yours, the change applies once it is online. If it is the previous owner's, you decide."
        : "That applies once the device is online.";
    const detail = `Opens nothing for now: when its key changed, the lock held a newer change from another device. ${outlook}`;
    return status("unconfirmed", "danger", "On hold", detail);
  }
  if (held?.suspended && held.slot !== undefined) {
    const effect =
      "Opens nothing for now: the lock held something else for this person when its key changed";
    return undeliveredStatus(situation, { label: "On hold", effect });
  }
  if (held && !covers(grantVersion(grant), held)) {
    const detail =
      "The lock holds a newer change from another of your devices. It shows here once that device is online.";
    return status("unconfirmed", "warning", "Changed elsewhere", detail);
  }
  switch (refusalOf(situation)) {
    case "slot_full":
      return status(
        "refused",
        "danger",
        STORAGE_FULL,
        (grant.valid_from ?? 0) > now
          ? "Access that starts first has the slots, so this opens nothing yet. Once one is free, a visit or a gateway puts it in."
          : "The lock had no room, so this does not open the door. Revoke someone else to make room."
      );
    case "tag_refused":
      return status(
        "refused",
        "danger",
        "Tag not taken",
        "The lock has this person's tag for someone else, or no room for it. Their other ways in are not affected."
      );
    case "duplicate":
      if (lock.hub)
        return status("refused", "danger", "PIN refused", describePinRefusal(grant, lock));
      return status(
        "refused",
        "danger",
        "PIN already in use",
        situation.pinOpensAs
          ? `This PIN opens the door as ${situation.pinOpensAs}. Choose another.`
          : "The lock has this PIN for someone else. Choose another."
      );
  }
  return grant.state === "expired"
    ? status("expired", "neutral", "Expired")
    : (instantStatus(grant, lock, held, now, situation.uploaded) ??
        undeliveredStatus(situation, {}));
}

/** An instant code needs no receipt for it to be certain that it opens. */
function takesUnusedCode({ grant: { instant }, lock, held, now }: GrantSituation): boolean {
  return !!instant && !held && now < instant.first_use_by && !unusedCodeObstacle(instant, lock);
}

function confirmedStatus({ grant, lock, held, lapsed, now }: GrantSituation): GrantStatus {
  if (grant.revoked) return status("removed", "neutral", "Removed", lapsed ? LAPSED : null);
  if (grant.state === "expired") return status("expired", "neutral", "Expired");
  if (isPaused(grant)) return status("paused", "neutral", "Paused");
  const lockdown = lockdownStatus(lock, grant.id, grant.person_id);
  // "May still open" is said only of access that would open now.
  if (lockdown && lockdown.kind !== "lockdown_starting") return lockdown;
  if (lock.clock_lost && grant.schedule_type !== "always") {
    const detail = `The lock has lost its clock, so this opens nothing. ${describeClockRemedy(lock)}`;
    return status("unconfirmed", "warning", "Clock lost", detail);
  }
  if (isClockWrong(lock) && grant.schedule_type !== "always") {
    const effect = lock.clock_error_minutes > 0 ? "early" : "late";
    const detail = `The lock's clock is ${describeClockError(lock)}, so this starts and ends ${effect}.`;
    return status("unconfirmed", "warning", "Clock wrong", detail);
  }
  const doubt = unconfirmedTimes(grant, lock, now);
  if (doubt) return status("unconfirmed", "warning", doubt.label, doubt.detail);
  const hasWorkingTag = grant.credentials.some(
    ({ id, kind, removed }) =>
      !removed && grant.methods.includes(kind) && !held?.missing?.includes(id)
  );
  if (!grant.code_enc && !grant.invite_email && !hasWorkingTag) {
    return status(
      "unconfirmed",
      "warning",
      "No way in",
      "Enrol a tag or finger, or add another method."
    );
  }
  if ((grant.valid_from ?? 0) > now) return status("upcoming", "good", "Starts later");
  return lockdown ?? status("active", "good", "Active");
}

function undeliveredStatus(
  situation: GrantSituation,
  words: { label?: string; effect?: string }
): GrantStatus {
  const { grant, failed, progress } = situation;
  const { label, effect = effectMeanwhile(situation) } = words;
  const since = grant.changed_at;
  const kind = (otherwise: GrantStatusKind): GrantStatusKind =>
    grant.still_opens ? "still_opens" : otherwise;
  const tone = grant.still_opens ? "danger" : "warning";
  if (progress) {
    const syncing =
      progress.total > 1 ? `Syncing ${progress.done} of ${progress.total}` : "Syncing";
    return { ...status(kind("syncing"), tone, label ?? syncing, `${effect}.`), since };
  }
  if (failed)
    return {
      ...status(kind("failed"), "danger", SYNC_FAILED, `${effect}.`),
      since,
      canRetry: true,
    };
  return {
    ...status(
      kind("waiting"),
      tone,
      label ?? "Pending sync",
      `${effect}. ${describeWait(situation.lock, situation.uploaded)}`
    ),
    since,
  };
}

function effectMeanwhile({ grant, lock, held }: GrantSituation): string {
  if (isLockedDownFor(lock, grant))
    return "Opens nothing during the lockdown, and the lock lacks the latest change";
  if (held?.slot !== undefined) return "The earlier settings still apply";
  // Once the grant has left this device, it may have arrived with its receipt still on the way.
  return `Does not open the door yet${grant.reach === "device" ? "" : ", as far as is known"}`;
}
