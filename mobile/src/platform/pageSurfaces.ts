import type { LowBatteryNotice } from "@smartlock/client";
import { create } from "zustand";

export interface Sharing {
  message: string;
  contact: string;
  settle(shared: boolean): void;
}

/** What the web page shows itself, where a phone has a share sheet and notifications. */
export const usePageSurfaces = create<{ sharing: Sharing | null; notices: LowBatteryNotice[] }>(
  () => ({ sharing: null, notices: [] })
);
