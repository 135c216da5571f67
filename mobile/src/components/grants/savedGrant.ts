import { create } from "zustand";

/** The grant that the editor last saved, as a new object each time. Its lock's list opens it. */
export const useSavedGrant = create<{ grantId: string | null }>(() => ({ grantId: null }));
