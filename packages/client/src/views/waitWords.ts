import type { Lock } from "@smartlock/domain";
import { describeHubWait } from "./hubWords";

/** What it takes for a change to reach this door. Until it is `uploaded`, only this device has it. */
export function describeWait(lock: Lock, uploaded = true): string {
  if (lock.hub) return describeHubWait(lock, uploaded);
  if (!uploaded) {
    return `Take this device to ${lock.name}${lock.gateway_id ? ", or go online" : ""}.`;
  }
  if (lock.online) return "Waiting for the gateway to deliver it.";
  return `Someone must visit ${lock.name} with the app${lock.gateway_id ? ", or check its gateway" : ""}.`;
}

/** What gives a lock the time again once it has lost it. */
export function describeClockRemedy({ name, online }: Lock): string {
  return online
    ? "Waiting for the gateway to set the clock."
    : `Take this device to ${name} to set the clock.`;
}
