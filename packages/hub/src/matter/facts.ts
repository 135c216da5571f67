import type { ClientNode, Endpoint } from "@matter/main";
import { BasicInformationClient } from "@matter/main/behaviors/basic-information";
import { DoorLockClient } from "@matter/main/behaviors/door-lock";
import { PowerSourceClient } from "@matter/main/behaviors/power-source";
import { DoorLock } from "@matter/main/clusters/door-lock";
import { MATTER_TEXT_LENGTH } from "@smartlock/domain";
import type { LockFacts } from "../driver";

export function doorOf(node: ClientNode): Endpoint | undefined {
  return [...node.endpoints].find((endpoint) => endpoint.behaviors.has(DoorLockClient));
}

/** From what the subscription has brought, so it costs the lock nothing. */
export function readFacts(node: ClientNode): LockFacts {
  const about = node.maybeStateOf(BasicInformationClient);
  const door = doorOf(node);
  const state = door?.maybeStateOf(DoorLockClient);
  // Some locks list PIN commands that hang, so only the feature map counts.
  const features = door?.maybeFeaturesOf(DoorLockClient);
  const pins =
    state && features?.pinCredential && features.user
      ? {
          slots: Math.min(
            state.numberOfTotalUsersSupported ?? 0,
            state.numberOfPinUsersSupported ?? 0
          ),
          minDigits: state.minPinCodeLength ?? 0,
          maxDigits: state.maxPinCodeLength ?? 0,
        }
      : null;
  const halfPercent = [...node.endpoints]
    .map((endpoint) => endpoint.maybeStateOf(PowerSourceClient)?.batPercentRemaining)
    .find((value) => typeof value === "number");
  return {
    model: [about?.vendorName, about?.productName].join(" ").trim().slice(0, MATTER_TEXT_LENGTH),
    firmware: about?.softwareVersionString ?? "",
    serial: about?.serialNumber ?? "",
    batteryPct: halfPercent === undefined ? null : Math.min(100, Math.floor(halfPercent / 2)),
    open: state?.lockState == null ? null : state.lockState !== DoorLock.LockState.Locked,
    pins,
    needsPinToMove: pins !== null && state?.requirePinForRemoteOperation === true,
  };
}
