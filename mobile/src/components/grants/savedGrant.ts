import { create } from "zustand";

/** The grant that the editor last saved. Its lock's list opens it, scrolls to it and clears this. */
export const useSavedGrant = create<{ grantId: string | null }>(() => ({ grantId: null }));
