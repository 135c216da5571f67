import {
  appUserOf,
  heldBy,
  isExpired,
  isPaused,
  presentGrant,
  type GrantRecord,
  type Lock,
} from "@smartlock/domain";
import { MAX_RETRIES } from "@smartlock/protocol";
import { memoize } from "es-toolkit";
import { checkCodeOf } from "../keys/checkCode";
import { pinKeyId } from "../keys/keyring";
import { hasOneTimePinLapsed, isGrantProven } from "../keys/proofs";
import { endsAccessOnTime } from "../rules/grantsInPlay";
import { lostPinsOf } from "../rules/lostKeys";
import { isOvertakenAtLock } from "../rules/overruleLock";
import { hasFailed, waitsForRoom } from "../serverLink/retries";
import type { PendingOp } from "../storage/tables";
import type { ViewContext } from "./context";
import { grantStatus, refusalOf, type GrantSituation } from "./grantStatus";
import type { GrantNotice, GrantView } from "./state";
import { OLD_LOCK_ONLY, unfinishedReplacement } from "./unfinishedReplacement";

/** Some way of delivering to this lock has used up its retries. */
export function deliveryHasFailed(context: ViewContext, lock: Lock): boolean {
  const { op } = context.db.tables.lock.entry(lock.id) ?? {};
  return (
    lock.delivery_failed ||
    context.noteOf(lock.id).failures > MAX_RETRIES ||
    (op?.op === "pair" && hasFailed(op))
  );
}

/** The views of a lock's past grants are drawn again when this changes. */
export const basisOfPast = ({ paired_rev, time_zone }: Lock): string =>
  `${paired_rev} ${time_zone}`;

/** Views of grants that the lock has deleted, or has as they are and expired. */
const pastViewsOn = memoize((_basis: string) => new WeakMap<GrantRecord, GrantView>());

export function grantViews(
  context: ViewContext,
  lock: Lock,
  records: GrantRecord[],
  now: number
): GrantView[] {
  const isExpiryFinal = isExpiryFinalAt(context, lock);
  const isBeingReplaced = unfinishedReplacement(context, lock) !== null;
  const pastViews = pastViewsOn(basisOfPast(lock));
  return records.map((record) => {
    const isPast = record.revoked
      ? record.held?.deleted
      : isExpiryFinal && isExpired(record, now) && heldBy(lock, record.held);
    const known = isPast && pastViews.get(record);
    if (known) return known;
    const view = drawGrant(context, lock, record, now);
    if (isBeingReplaced && view.status.tone === "good") view.status = OLD_LOCK_ONLY;
    if (isPast && view.synced) pastViews.set(record, view);
    return view;
  });
}

export function isExpiryFinalAt(context: ViewContext, lock: Lock): boolean {
  return endsAccessOnTime(lock) && !hasForeignKey(context, lock);
}

function hasForeignKey({ keyring }: ViewContext, lock: Lock): boolean {
  return lock.door_key_id !== lock.key_id && !keyring.keyById(lock, lock.door_key_id);
}

function drawGrant(context: ViewContext, lock: Lock, record: GrantRecord, now: number): GrantView {
  const samePins = context.keyring.samePins(lock, record);
  const grant = presentGrant(record, lock, now, samePins);
  const op = context.db.tables.grant.entry(record.id)?.op ?? null;
  const lapsed = hasOneTimePinLapsed(context.keyring, lock, record);
  const situation: GrantSituation = {
    grant,
    lock,
    held: heldBy(lock, record.held),
    lapsed,
    samePins,
    proven: grant.synced || lapsed || isGrantProven(context.keyring, lock, record),
    foreignKey: hasForeignKey(context, lock),
    pinOpensAs: otherHolderOfPin(context, lock, record),
    failed: hasFailed(op) || deliveryHasFailed(context, lock),
    progress: context.links.progressOf(lock.id),
    uploaded: op === null,
    now,
  };
  const status = grantStatus(situation);
  const past = ["removed", "revoked", "expired"].includes(status.kind);
  if (grant.pin_off) Object.assign(grant, { code_enc: null, pin_length: null });
  grant.invite_email = appUserOf(grant);
  return Object.assign(grant, {
    paused: isPaused(record),
    door_paused: record.paused,
    upcoming: (grant.valid_from ?? 0) > now,
    status,
    past,
    notices: past || grant.revoked ? [] : noticesOf(context, situation, op),
    sync_error: refusalOf(situation) ?? (status.canRetry ? ("failed" as const) : null),
  });
}

function otherHolderOfPin(
  { db, keyring }: ViewContext,
  lock: Lock,
  grant: GrantRecord
): string | undefined {
  const pin = grant.held?.err === "duplicate" && keyring.openPin(lock, grant);
  if (!pin) return undefined;
  return db.tables.grant
    .ofLock(lock.id)
    .filter(({ held }) => held?.slot !== undefined && held.err !== "duplicate")
    .find((other) => keyring.openPin(lock, other) === pin)?.holder_name;
}

function wasPinOnLostPhone(context: ViewContext, lock: Lock, grant: GrantRecord): boolean {
  return lostPinsOf(context, grant.person_id, [grant]).some(
    (pin) => pin === context.keyring.openPin(lock, grant)
  );
}

function noticesOf(
  context: ViewContext,
  { grant, lock, held }: GrantSituation,
  op: PendingOp | null
): GrantNotice[] {
  const notices: GrantNotice[] = [];
  const { invite_email: email, account_public_key: publicKey, code_enc: codeEnc } = grant;
  if (email && !publicKey) {
    const text = op
      ? `The invitation to ${email} goes out once this device is online.`
      : `Bluetooth works once ${email} has signed up and this app has been online since.`;
    const unmailed =
      grant.invite_unmailed && !op
        ? " Their invitation has not been mailed, so tell them yourself."
        : "";
    notices.push({ kind: "invitee_unregistered", text: text + unmailed });
  }
  if (email && grant.app_user_left) {
    const text = `${email} has taken this door out of their app. To invite them again, turn the app off for them here, save, and turn it on.`;
    notices.push({ kind: "invitee_left", text });
  }
  const pinnedKey = context.db.tables.invitee.get(email ?? "")?.public_key;
  if (publicKey && pinnedKey && publicKey !== pinnedKey) {
    const text = `The account ${email} has new keys, as after a password reset. Before you trust it, ask them whether their check code is ${checkCodeOf(publicKey)}.`;
    notices.push({ kind: "key_changed", text });
  }
  const missing = grant.credentials.filter(
    ({ id, removed }) => !removed && held?.missing?.includes(id)
  );
  if (missing.length > 0 && held?.err !== "tag_refused") {
    const labels = missing.map(({ label }) => label).join(", ");
    notices.push({
      kind: "enrol_again",
      text: `The lock no longer has ${labels}. Enrol again at the lock.`,
    });
  }
  if (
    codeEnc &&
    lock.inherited_key_ids.length > 0 &&
    lock.inherited_key_ids.includes(pinKeyId(codeEnc) ?? "")
  ) {
    notices.push({ kind: "inherited_pin", text: "The previous owner knows this PIN." });
  }
  const mayBeLost = context.keyring.accountKeys.length > 1 && !lock.removing;
  if (codeEnc && mayBeLost && wasPinOnLostPhone(context, lock, grant)) {
    notices.push({ kind: "lost_pin", text: "This PIN was on a lost phone. Replace it." });
  }
  if (!grant.synced && isOvertakenAtLock(lock, grant)) {
    const text = "If the device that changed this is gone, give the lock what is shown here.";
    notices.push({ kind: "overtaken", text });
  }
  if (op?.error && (hasFailed(op) || waitsForRoom(op))) {
    notices.push({
      kind: "not_uploaded",
      text: `Saved on this device, but not on the server. ${op.error}`,
    });
  }
  return notices;
}
