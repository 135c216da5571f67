import { describeDenial, type Access, type Lock } from "@smartlock/domain";
import { bluetoothProblem, type Connection, type LinkStatus } from "./linkStatus";

/** How the door would be opened now, or why it cannot be. */
export type UnlockRoute = { via: "ble" | "remote"; reason: null } | { via: null; reason: string };

export const noRoute = (reason: string): UnlockRoute => ({ via: null, reason });

export function unlockRoute(links: LinkStatus, lock: Lock | Access["lock"]): UnlockRoute {
  const problem = bluetoothProblem(links.radio());
  if (!problem && links.adverts.has(lock.hardware_id)) return { via: "ble", reason: null };
  const offline = links.connection() === "offline";
  if (lock.online && !offline) return { via: "remote", reason: null };
  // An app user knows of a gateway only while it is online.
  const hasGateway = "gateway_id" in lock ? lock.gateway_id !== null : lock.online;
  const remote = offline ? "this device is offline" : "the gateway is offline";
  return noRoute(
    `${problem ?? "Out of Bluetooth range"} and ${hasGateway ? remote : "no gateway is available"}.`
  );
}

/** Why an app user cannot even ask the lock. A pause that was seen offline may have ended since. */
export function accessBlock(access: Access, connection: Connection): string | null {
  if (access.revoked) return describeDenial("revoked");
  if (access.paused && connection === "online") return describeDenial("paused");
  if (access.sealed_key) return null;
  return `Waiting for ${access.owner_name} to open the app, which sends you the key.`;
}
