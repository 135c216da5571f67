import { ZERO_STAMP } from "@smartlock/domain";
import {
  acceptKey,
  fromBase64,
  grantDigest,
  toBase64,
  unlessForged,
  type FrameOf,
  type Key,
} from "@smartlock/protocol";
import { NO_TRIES } from "./memory";
import type { LockParts } from "./parts";
import { blankRow, isClearedByKeyChange, type Row } from "./row";
import { FACTORY_SETTINGS, stampsAfterKeyChange } from "./settings";

export function commit(
  { memory, time }: LockParts,
  adminKey: Key,
  { now, count_from = 0 }: FrameOf<"commit">
): void {
  const counters = memory.counters.get();
  const seq = Math.max(counters.seq, count_from);
  memory.counters.set({ ...counters, seq, rev: Math.max(counters.rev, count_from) });
  memory.mode.set({ name: "paired", admin_key: toBase64(adminKey), rev: memory.next("rev"), seq });
  time.set(now);
}

/** It keeps its stamps, so that an older frame cannot undo the edit of a device that is offline. */
function suspendedWithoutSlot({ grant, stamps, dropped }: Row): Row {
  return { ...blankRow(grant), stamps, dropped, suspended: true };
}

/** Returns false, and changes nothing, if the frame's public key is unusable. */
export function changeKey(parts: LockParts, frame: FrameOf<"change_key">): boolean {
  const { memory } = parts;
  const mode = memory.mode.get();
  const key = unlessForged(null, () =>
    acceptKey(memory.secret, fromBase64(frame.ephemeral), "key-change", memory.adminKey()!)
  );
  if (!key || mode.name !== "paired") return false;
  memory.mode.set({ ...mode, admin_key: toBase64(key) });
  memory.next("rev");
  const settings = memory.settings.get();
  memory.settings.set({ ...settings, stamps: stampsAfterKeyChange(settings, parts.time.now()) });
  // The old key could have left any row, so none is trusted unless accepted.
  const accepted = new Set(frame.accepted);
  const isCrowded = memory.rows.entries.size > memory.limits.rows / 2;
  const needsRoom = parts.grants.scarceSpareRows() !== undefined;
  for (const row of [...memory.rows.entries.values()]) {
    if (row.slot !== null) {
      const digest = grantDigest(key, { ...row, tags: parts.credentials.sentTagsOf(row) });
      const suspended = row.suspended || !accepted.has(digest);
      const retired = row.stamps.ble !== ZERO_STAMP && { retired_ble: row.stamps.ble };
      const stamps = { ...row.stamps, ble: ZERO_STAMP };
      memory.putRow({ ...row, ...retired, suspended, ble: false, stamps });
    } else if (isCrowded && (row.deleted || isClearedByKeyChange(row))) {
      memory.rows.set(row.grant, undefined);
    } else if (!row.deleted) {
      if (needsRoom || isClearedByKeyChange(row)) memory.putRow(blankRow(row.grant));
      else if (row.rev > (frame.checked_rev ?? 0)) memory.putRow(suspendedWithoutSlot(row));
    } else if (row.pass) {
      // The old key could have revoked a pass that the next owner will make.
      memory.rows.set(row.grant, { ...row, pass: null });
    }
  }
  parts.enrolments.clear();
  parts.challenges.clear();
  parts.bolt.oneTime.endGrace();
  return true;
}

/** Leaves only the lock's own key and its counters. */
export function wipe(parts: LockParts, mode: "wiped" | "setup"): void {
  const { memory } = parts;
  for (const table of [memory.rows, memory.enrolled, memory.events]) {
    for (const id of [...table.entries.keys()]) table.set(id, undefined);
  }
  memory.mode.set({ name: mode });
  memory.next("rev");
  memory.settings.set(FACTORY_SETTINGS);
  memory.tries.set(NO_TRIES);
  parts.bolt.hold(false);
  parts.enrolments.clear();
  parts.challenges.clear();
  parts.bolt.oneTime.endGrace();
  parts.offer.drop();
}
