import { create } from "zustand";

interface PairingRun {
  /** The next lock starts from this one's name, group and zone. */
  lastLockId: string | null;
  /** Its detail screen still offers to add the next one. */
  offering: boolean;
}

export const usePairingRun = create<PairingRun>(() => ({ lastLockId: null, offering: false }));
