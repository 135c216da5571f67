import { compareNames, type Helper } from "@smartlock/domain";
import { endsAccess, MAX_RETRIES } from "@smartlock/protocol";
import { groupBy, sortBy, uniqBy } from "es-toolkit";
import type { FoldedGroups } from "../rules/groups";
import { framesToDeliver, isListed } from "../rules/rounds";
import type { PendingOp, Tables } from "../storage/tables";
import type { ViewContext } from "./context";
import { STOP_STATES } from "./helperState";
import type { HelperStatus, HelperView, RoundStopView, RoundView } from "./helperState";

function helperStatus(
  { ended_by, has_account }: Helper,
  op: PendingOp | null
): HelperStatus | null {
  if (ended_by === "helper") return { kind: "stopped", label: "Stopped helping", detail: null };
  if (ended_by === "owner") {
    const detail = op?.error ?? "They see these doors until this device is online.";
    return op && { kind: "ending", label: "Ending", detail };
  }
  if (op) {
    const detail = op.error ?? "They are asked once this device is online.";
    return { kind: "asking", label: "Not asked yet", detail };
  }
  if (has_account) return { kind: "helping", label: "Helping", detail: null };
  const detail = "Ask them to sign in to the app with this address.";
  return { kind: "no_account", label: "No account yet", detail };
}

/** One for each group and address, though two devices may each have asked. */
export function helperViews({ db }: ViewContext, groups: FoldedGroups): HelperView[] {
  const currentFirst = sortBy(db.tables.helper.all(), [({ ended_by }) => ended_by ?? ""]);
  const views = currentFirst.flatMap((helper): HelperView[] => {
    const { id, email } = helper;
    const group = groups.byId.get(helper.group_id);
    const status = helperStatus(helper, db.tables.helper.entry(id)!.op);
    if (!group || !status) return [];
    return [{ id: `${group.id} ${email}`, email, group_id: group.id, group: group.name, status }];
  });
  return uniqBy(views, ({ id }) => id).sort(
    (a, b) => compareNames(a.group, b.group) || compareNames(a.email, b.email)
  );
}

const STOP_LABELS: Record<RoundStopView["state"], string> = {
  urgent: "Visit first",
  waiting: "Needs a visit",
  unreported: "Done. Go online to tell the owner",
  done: "Done",
};

function stopState({ db, links }: ViewContext, stop: Tables["roundStop"]): RoundStopView["state"] {
  const frames = stop.done_at === null ? framesToDeliver(db.tables.carried.get(stop.id)) : [];
  if (frames?.some(endsAccess)) return "urgent";
  if (frames?.length !== 0) return "waiting";
  const isUnreported =
    links.connection() !== "online" && db.tables.report.ofLock(stop.id).length > 0;
  return isUnreported ? "unreported" : "done";
}

function visitLabel(context: ViewContext, lockId: string): string | null {
  if (context.links.progressOf(lockId)) return "Syncing. Stay near the door";
  return context.noteOf(lockId).failures > MAX_RETRIES ? "Sync failed. Stand closer" : null;
}

function stopView(context: ViewContext, stop: Tables["roundStop"]): RoundStopView {
  const { lock_id, lock, group } = stop;
  const state = stopState(context, stop);
  const needs_visit = state === "urgent" || state === "waiting";
  const label = (needs_visit && visitLabel(context, lock_id)) || STOP_LABELS[state];
  return { lock_id, name: lock.name, group, state, needs_visit, label };
}

const inWalkingOrder = (a: RoundStopView, b: RoundStopView): number =>
  STOP_STATES.indexOf(a.state) - STOP_STATES.indexOf(b.state) ||
  compareNames(a.group, b.group) ||
  compareNames(a.name, b.name);

export function roundViews(context: ViewContext, now: number): RoundView[] {
  const { round, roundStop } = context.db.tables;
  const listed = roundStop.all().filter((stop) => isListed(stop, now));
  const byOwner = groupBy(listed, ({ owner_id }) => owner_id);
  return round
    .all()
    .map(({ id, owner_name, groups }) => ({
      id,
      owner_name,
      groups: [...groups].sort(compareNames),
      stops: (byOwner[id] ?? []).map((stop) => stopView(context, stop)).sort(inWalkingOrder),
    }))
    .sort((a, b) => compareNames(a.owner_name, b.owner_name));
}
