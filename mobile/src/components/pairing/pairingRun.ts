import { create } from "zustand";

interface PairingRun {
  /** The next lock starts from this one's name, group and zone. */
  lastLockId: string | null;
  /** Whether the lock's page still offers to pair another lock. */
  offering: boolean;
}

export const usePairingRun = create<PairingRun>(() => ({ lastLockId: null, offering: false }));
