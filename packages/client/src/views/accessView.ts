import {
  batteryLevel,
  checkSchedule,
  describeDenial,
  isExpired,
  isKnownZone,
  zoneTable,
  type Access,
} from "@smartlock/domain";
import type { Session } from "../account/session";
import type { AccessView } from "../state";
import { accessBlock, noRoute, unlockRoute } from "./unlockRoute";

export function accessView(session: Session, access: Access, now: number): AccessView {
  const { lock } = access;
  const { connection } = session.server;
  // The lock is left to decide if the times may have changed since, or cannot be worked out here.
  const canTell = connection !== "offline" && isKnownZone(lock.time_zone);
  const denial = canTell ? checkSchedule(access, now, zoneTable(lock.time_zone, now)) : null;
  const block = accessBlock(access, connection) ?? (denial && describeDenial(denial));
  return {
    ...access,
    battery: batteryLevel(lock.battery_pct, lock.battery_updated_at, now),
    past: access.revoked || isExpired(access, now),
    unlock: block ? noRoute(block) : unlockRoute(session, lock),
  };
}
