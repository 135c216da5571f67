import { heldBy, type Lock } from "@smartlock/domain";
import type { LockRecord, StoredLock } from "../queries/locks";

export function presentLock({ record, online, groupDeleted }: StoredLock): Lock {
  return {
    online,
    ...record,
    group_id: groupDeleted ? null : record.group_id,
    unknown_entries: record.unknown_entries.filter((receipt) => heldBy(record, receipt)),
  };
}

/**
 * The lock has yet to take the newest key. When it does it forgets its Bluetooth and settings
 * stamps, so what it holds now is no reason to leave a frame unparked.
 */
export function awaitsKeyChange(lock: LockRecord): boolean {
  return lock.door_key_id !== lock.key_id;
}
