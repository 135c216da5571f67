import { heldBy, refusedAt, type ParkedFrame } from "@smartlock/domain";
import { hashSecret } from "@smartlock/protocol";
import type { FrameWithReceipt } from "../queries/frames";
import type { LockRecord } from "../queries/locks";

/** What a carrier takes to the lock: key changes in their order, then the rest as they came. */
export function presentFrames(
  lock: LockRecord,
  frames: FrameWithReceipt[],
  ownGrantIds: string[]
): ParkedFrame[] {
  const keyChanges = lock.key_frames.map((envelope): ParkedFrame => {
    return { id: hashSecret(envelope), kind: "key", own: false, tried: null, envelope };
  });
  const others = frames.map(({ id, kind, grant_id, version, envelope, receipt }) => {
    const own = grant_id !== null && ownGrantIds.includes(grant_id);
    return { id, kind, own, tried: refusedAt(heldBy(lock, receipt), version), envelope };
  });
  return [...keyChanges, ...others];
}
