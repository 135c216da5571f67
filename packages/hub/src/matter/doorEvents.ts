import { DoorLock } from "@matter/main/clusters/door-lock";
import type { DoorEvent } from "../driver";

const { LockOperationType, OperationError, OperationSource } = DoorLock;

export type Operation = DoorLock.LockOperationEvent | DoorLock.LockOperationErrorEvent;

function sourceOf(operation: Operation, ownFabric: number): DoorEvent["source"] {
  switch (operation.operationSource) {
    case OperationSource.Keypad:
      return "keypad";
    case OperationSource.Manual:
    case OperationSource.Button:
      return "manual";
    case OperationSource.Remote:
      return operation.fabricIndex === ownFabric ? "hub" : "other_app";
    // The hub sets no tags, fingers or timers, so these are some other app's.
    default:
      return "other_app";
  }
}

/** Null for what is no use of the door, such as its relocking by itself. */
export function describeOperation(
  operation: Operation,
  ownFabric: number
): Omit<DoorEvent, "number" | "at"> | null {
  const { lockOperationType: type, operationSource, userIndex } = operation;
  const error = "operationError" in operation ? operation.operationError : null;
  const move = type === LockOperationType.Lock ? "lock" : "unlock";
  const hasRelocked = move === "lock" && operationSource === OperationSource.Auto && error === null;
  if (hasRelocked || type === LockOperationType.NonAccessUserEvent) return null;
  const reason = error === OperationError.InvalidCredential ? "unknown_credential" : "lock_refused";
  const denial = error === null ? null : reason;
  return { source: sourceOf(operation, ownFabric), move, slot: userIndex, denial };
}
