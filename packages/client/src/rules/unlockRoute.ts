import { describeDenial, type Access, type Lock } from "@smartlock/domain";
import type { Database } from "../storage/database";
import { bluetoothProblem, type LinkStatus } from "./linkStatus";

/** How the door would be opened now, or why it cannot be. */
export type UnlockRoute = { via: "ble" | "remote"; reason: null } | { via: null; reason: string };

export const noRoute = (reason: string): UnlockRoute => ({ via: null, reason });

export function unlockRoute(
  { links, db }: { links: LinkStatus; db: Database },
  lock: Lock | Access["lock"]
): UnlockRoute {
  const problem = bluetoothProblem(links.radio());
  if (!problem && links.adverts.has(lock.hardware_id)) return { via: "ble", reason: null };
  const offline = links.connection() === "offline";
  // An app user knows of a gateway only while it is online.
  const hasGateway = "gateway_id" in lock ? lock.gateway_id !== null : lock.online;
  // With storage full, `online` may be out of date, so the server is left to say.
  const isWorthTrying = links.connection() === "storage_full" ? hasGateway : lock.online;
  if (isWorthTrying && !offline) return { via: "remote", reason: null };
  const gateway = "gateway_id" in lock ? db.tables.gateway.get(lock.gateway_id ?? "") : undefined;
  if (gateway?.hub_key_enc) {
    if (offline)
      return noRoute("This device is offline, and a Matter lock opens only through its hub.");
    return noRoute(gateway.online ? "The hub cannot reach the lock." : "The hub is offline.");
  }
  const gatewayProblem = gateway?.online
    ? "the gateway cannot reach the lock"
    : "the gateway is offline";
  const remote = offline ? "this device is offline" : gatewayProblem;
  return noRoute(
    `${problem ?? "Out of Bluetooth range"} and ${hasGateway ? remote : "no gateway is available"}.`
  );
}

/** Why an app user cannot even ask the lock. A pause that was seen offline may have ended since. */
export function accessBlock(
  { links, db }: { links: LinkStatus; db: Database },
  access: Access
): string | null {
  if (access.revoked) return describeDenial("revoked");
  if (access.paused && links.connection() === "online") return describeDenial("paused");
  return access.sealed_key ? null : describeMissingKey(db, access);
}

/** An owner who has not trusted an account's new keys seals nothing to it, for any door. */
function describeMissingKey(db: Database, { owner_id, owner_name }: Access): string {
  const needsTrust = db.tables.access
    .all()
    .some((each) => each.owner_id === owner_id && each.keys_replaced);
  return needsTrust
    ? `Your account has new keys. Ask ${owner_name} to trust them, under Needs attention in their app.`
    : `Waiting for ${owner_name} to open the app, which sends you the key.`;
}
