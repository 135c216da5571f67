import {
  batteryLevel,
  checkSchedule,
  describeDenial,
  isExpired,
  zoneTable,
  type Access,
} from "@smartlock/domain";
import type { Session } from "../account/session";
import type { AccessView } from "../state";
import { accessBlock, noRoute, unlockRoute } from "./unlockRoute";

export function accessView(session: Session, access: Access, now: number): AccessView {
  const { lock } = access;
  const { connection } = session.server;
  // Offline, the times may have changed since they were fetched, so the lock is left to decide.
  const denial =
    connection === "offline" ? null : checkSchedule(access, now, zoneTable(lock.time_zone, now));
  const block = accessBlock(access, connection) ?? (denial && describeDenial(denial));
  return {
    ...access,
    battery: batteryLevel(lock.battery_pct, lock.battery_updated_at, now),
    past: access.revoked || isExpired(access, now),
    unlock: block
      ? noRoute(block)
      : unlockRoute(session, lock.hardware_id, { linked: lock.online, online: lock.online }),
  };
}
