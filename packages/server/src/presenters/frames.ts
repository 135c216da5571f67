import { heldBy, refusedAt, type Grant, type ParkedFrame } from "@smartlock/domain";
import { byUrgency, hashSecret, lockdownMark } from "@smartlock/protocol";
import { isLockdownAlone, type FrameToCarry } from "../queries/frames";
import type { LockRecord } from "../queries/locks";

/** What a carrier takes to the lock: key changes in their order, then the rest as they came. */
export function presentFrames(
  lock: LockRecord,
  frames: FrameToCarry[],
  grants: Map<string | null, Grant>,
  ownGrantIds: string[]
): ParkedFrame[] {
  const keyChanges = lock.key_frames.map((envelope): ParkedFrame => {
    return { id: hashSecret(envelope), kind: "key", own: false, tried: null, envelope };
  });
  const lockdown = frames.find(
    (frame) => frame.version.stamps?.lockdown === lock.stamps.lockdown && isLockdownAlone(frame)
  );
  const others = frames.map(({ id, position, kind, grant_id, version, envelope }) => {
    const { held = null, still_opens = false } = grants.get(grant_id) ?? {};
    const own = grant_id !== null && ownGrantIds.includes(grant_id);
    const tried = refusedAt(heldBy(lock, held), version);
    return {
      id,
      position,
      subject: hashSecret(grant_id ?? lock.id).slice(0, 8),
      kind,
      own,
      still_opens,
      tried,
      envelope,
      ...(kind === "settings" && (!lockdown || lockdown.id === id) && lockdownMark(lock)),
    };
  });
  return [...keyChanges, ...others];
}

/** The most urgent frames that fit, in the order that they had. */
export function framesWithin(frames: ParkedFrame[], maxBytes: number): ParkedFrame[] {
  let bytes = 0;
  const fits = (frame: ParkedFrame): boolean => (bytes += JSON.stringify(frame).length) <= maxBytes;
  const kept = new Set(frames.toSorted(byUrgency).filter(fits));
  return frames.filter((frame) => kept.has(frame));
}
