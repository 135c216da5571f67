import { useClientState } from "./useClient";

/** Whether this device holds the account's records, so that what it lacks does not exist. */
export function useLoaded(): boolean {
  return useClientState(({ grantsLoaded, lastSyncAt }) => grantsLoaded && lastSyncAt !== null);
}
