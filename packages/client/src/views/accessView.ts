import {
  batteryLevel,
  checkSchedule,
  describeDenial,
  isExpired,
  isKnownZone,
  zoneTable,
  type Access,
} from "@smartlock/domain";
import { accessBlock, noRoute, unlockRoute } from "../rules/unlockRoute";
import { accessStatus } from "./accessStatus";
import type { ViewContext } from "./context";
import type { AccessView } from "./state";

export function accessView(context: ViewContext, access: Access, now: number): AccessView {
  const { lock } = access;
  const connection = context.links.connection();
  // The lock is left to decide if the times may have changed since, or cannot be worked out here.
  const canTell = connection !== "offline" && isKnownZone(lock.time_zone);
  const denial = canTell ? checkSchedule(access, now, zoneTable(lock.time_zone, now)) : null;
  const block = accessBlock(context, access) ?? (denial && describeDenial(denial));
  return {
    ...access,
    status: accessStatus(access, now),
    battery: batteryLevel(lock.battery_pct, lock.battery_updated_at, now),
    past: access.revoked || isExpired(access, now),
    unlock: block ? noRoute(block) : unlockRoute(context, lock),
  };
}
