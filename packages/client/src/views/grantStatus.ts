import {
  covers,
  grantVersion,
  isReset,
  ZERO_STAMP,
  type Grant,
  type Lock,
  type Receipt,
} from "@smartlock/domain";
import { STORAGE_FULL } from "../rules/receipts";
import type { GrantStatus, GrantStatusKind, LockView, Tone } from "./state";

export const SYNC_FAILED = "Sync failed – retry";
const STILL_OPENS = "Still opens the door until the lock syncs";

export interface GrantSituation {
  grant: Grant;
  lock: Lock;
  held: Receipt | null;
  proven: boolean;
  /** The lock is under a key that this device lacks, so what it holds now cannot be read. */
  foreignKey: boolean;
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
  const { grant, lock, held } = situation;
  if (isReset(lock)) {
    if (grant.revoked) return status("removed", "neutral", "Removed");
    if (grant.state === "expired") return status("expired", "neutral", "Expired");
    return status(
      "unconfirmed",
      "danger",
      "Unconfirmed",
      "The lock was reset. Pair it again to restore this access."
    );
  }
  if (situation.foreignKey && !grant.revoked) {
    const detail = "The lock has a key that this device lacks, so this access cannot be checked.";
    return status("unconfirmed", "danger", "Unconfirmed", detail);
  }
  if (grant.synced) return confirmedStatus(situation);
  if (grant.revoked) return undeliveredStatus(situation, "Revoked", true);
  if (!situation.proven) {
    const detail =
      "This was changed outside your devices, so it is not sent to the lock. Revoke it and give access again.";
    return status("unconfirmed", "danger", "Not trusted", detail);
  }
  if (held?.suspended) {
    const detail =
      "The lock held something else for this person when its key changed. It opens nothing until the lock syncs.";
    return { ...undeliveredStatus(situation, "On hold", false), detail };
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
        "This does not open the door. Revoke someone else to make room."
      );
    case "duplicate":
      return status(
        "refused",
        "danger",
        "PIN already in use",
        "The lock has this PIN for someone else. Choose another."
      );
  }
  // With no receipt at all, an earlier version may still have got there.
  const mayOpen = (field: "schedule" | "paused"): boolean =>
    held
      ? held.slot !== undefined && held.stamps?.[field] !== grant.stamps[field]
      : grant.changed_at > grant.created_at;
  if (grant.state === "expired") {
    return mayOpen("schedule")
      ? undeliveredStatus(situation, "Expired", true)
      : status("expired", "neutral", "Expired");
  }
  if (grant.paused && mayOpen("paused")) return undeliveredStatus(situation, "Pausing", true);
  return undeliveredStatus(situation, null, false);
}

function confirmedStatus({ grant, lock, held, now }: GrantSituation): GrantStatus {
  if (grant.revoked) return status("removed", "neutral", "Removed");
  if (grant.state === "expired") return status("expired", "neutral", "Expired");
  if (grant.paused) return status("paused", "neutral", "Paused");
  if (lock.clock_lost && grant.schedule_type !== "always") {
    const detail = "The lock has lost its clock, so this opens nothing until the lock syncs.";
    return status("unconfirmed", "warning", "Clock lost", detail);
  }
  const hasWorkingTag = held?.credentials?.some((id) => !held.missing?.includes(id));
  if (!grant.code_enc && !grant.invite_email && !hasWorkingTag) {
    return status(
      "unconfirmed",
      "warning",
      "No way in",
      "Enrol a tag or finger, or add another method."
    );
  }
  if ((grant.valid_from ?? 0) > now) return status("upcoming", "good", "Starts later");
  return status("active", "good", "Active");
}

function undeliveredStatus(
  situation: GrantSituation,
  label: string | null,
  stillOpens: boolean
): GrantStatus {
  const { grant, failed, progress } = situation;
  const effect = stillOpens ? STILL_OPENS : effectUntilSync(situation);
  const since = grant.changed_at;
  const kind = (otherwise: GrantStatusKind): GrantStatusKind =>
    stillOpens ? "still_opens" : otherwise;
  const tone = stillOpens ? "danger" : "warning";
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
      `${effect}. ${describeWait(situation)}`
    ),
    since,
  };
}

function effectUntilSync({ grant, held }: GrantSituation): string {
  if (held?.slot === undefined || !held.stamps) return "Does not open the door yet";
  if (grant.credentials.some(({ id, removed }) => removed && held.credentials?.includes(id))) {
    return "A removed tag or finger still opens the door until the lock syncs";
  }
  const hadPin = held.stamps.pin !== ZERO_STAMP && held.err !== "duplicate";
  return hadPin && held.stamps.pin !== grant.stamps.pin
    ? "The old PIN applies until the lock syncs"
    : "The earlier settings apply until the lock syncs";
}

function describeWait({ lock, uploaded }: GrantSituation): string {
  if (!lock.gateway_id) return "Waiting for a phone to come near the lock.";
  if (!uploaded) return "Waiting for this device to be online or near the lock.";
  return lock.online
    ? "Waiting for the gateway to deliver it."
    : "Waiting for the gateway to come back online, or for a phone near the lock.";
}
