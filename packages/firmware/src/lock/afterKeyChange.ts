/**
 * A row that a key change did not list may be a lost phone's work, or that of an owner's device that
 * is offline. The lock cannot tell, so an older frame may narrow such a row and never widen it.
 */
import { admitsMore, overtakenFields, ZERO_STAMP, type CopiedField } from "@smartlock/domain";
import { difference, intersection, union } from "es-toolkit";
import type { Row } from "./row";

function opensMore(sent: Row, held: Row, field: CopiedField, now: number): boolean {
  switch (field) {
    case "pin":
      return sent.code !== null && sent.code !== held.code;
    case "schedule":
      return admitsMore(sent.schedule, held.schedule, now);
    case "ble":
      return sent.ble;
    default:
      return held[field] && !sent[field];
  }
}

/** A key change's list does not cover Bluetooth, so an outdated app user shows only in their frame. */
export function suspendedIfBleIsOutdated(held: Row, sent: Row): Row {
  const { retired_ble: ble = ZERO_STAMP } = held;
  if (held.slot === null || !sent.ble || held.stamps.ble >= ble) return held;
  if (overtakenFields(sent, { stamps: { ble } }).length === 0) return held;
  return { ...held, suspended: true, stamps: { ...held.stamps, ble } };
}

/** The row that takes a suspended one's place, or null if that must stay on hold. */
export function replaceSuspended(held: Row, sent: Row, now: number): Row | null {
  const isInTheWay = (field: CopiedField): boolean =>
    !!held.contested || held.slot === null || opensMore(sent, held, field, now);
  if (overtakenFields(sent, held).some(isInTheWay)) return null;
  const dropped = union(sent.dropped, intersection(held.dropped, sent.credentials)).sort();
  const { slot, retired_ble } = held;
  const credentials = difference(sent.credentials, dropped);
  return { ...sent, slot, credentials, dropped, ...(retired_ble && { retired_ble }) };
}
