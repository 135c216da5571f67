/**
 * A lock without the `holders` feature has no field for a person's pause or a method's switch. It is
 * told through the field that each of them overrules: the door's own pause, the PIN or Bluetooth.
 */
import { lockCan, stampIn, stampJustAbove, ZERO_STAMP } from "@smartlock/domain";
import type { GrantRecord, Lock, Registers } from "@smartlock/domain";

const OVERRULED = [
  { by: "person_paused", field: "paused", column: "paused", shut: true, blank: false },
  { by: "pin_off", field: "pin", column: "code_enc", shut: null, blank: null },
  { by: "ble_off", field: "ble", column: "invite_email", shut: null, blank: null },
] as const;

export function withinLockFeatures(lock: Lock, grant: GrantRecord, wanted: Registers): Registers {
  const fields = { ...wanted };
  const isOlder = !lockCan(lock, "holders");
  for (const { by, field, column, shut, blank } of OVERRULED) {
    const overruling = wanted[by];
    if (!overruling || overruling.stamp === ZERO_STAMP || stampIn(grant, by) !== ZERO_STAMP)
      continue;
    const own = wanted[field] ?? { value: blank, stamp: ZERO_STAMP };
    // What was shut in this way is opened in this way, though the lock has been updated since.
    const wasShutSo = grant[column] === shut && grant.stamps[field] > own.stamp;
    if (!isOlder && !wasShutSo) continue;
    const stamp = overruling.stamp > own.stamp ? overruling.stamp : own.stamp;
    const folded = overruling.value
      ? { value: shut, stamp: stampJustAbove(stamp) }
      : { value: own.value, stamp };
    Object.assign(fields, { [by]: undefined, [field]: folded });
  }
  return isOlder ? { ...fields, nfc_off: undefined, fingerprint_off: undefined } : fields;
}
