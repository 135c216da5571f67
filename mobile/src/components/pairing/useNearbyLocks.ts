import { useEffect, useState } from "react";
import { useClientState } from "@/hooks/useClient";
import { signalLevel } from "./SignalBars";

/** Adverts arrive over a moment; rows may still move until then, before anyone aims at one. */
const SETTLING_MS = 1000;

interface NearbyLocks {
  hardwareIds: string[];
  /** Sorting again would change the list in a way that the user can see. */
  stale: boolean;
  resort: () => void;
}

/**
 * Unpaired locks, strongest first. Once shown, a row keeps its place, even if its lock is gone, and
 * newcomers go to the end: a list that moved under a finger would pair the neighbour's door.
 */
export function useNearbyLocks(): NearbyLocks {
  const nearby = useClientState((state) => state.nearby);
  const [held, setHeld] = useState<string[] | null>(null);
  const adverts = [...nearby.values()]
    .filter(({ kind, setup }) => kind === "lock" && setup)
    .sort((a, b) => b.rssi - a.rssi);
  const bySignal = adverts.map(({ hardware_id }) => hardware_id);
  const anyFound = bySignal.length > 0;

  const [settled, setSettled] = useState(false);
  useEffect(() => {
    if (!anyFound) return;
    const timer = setTimeout(() => setSettled(true), SETTLING_MS);
    return () => clearTimeout(timer);
  }, [anyFound]);

  const hardwareIds = [...new Set([...(held ?? []), ...bySignal])];
  if (settled && hardwareIds.length !== held?.length) setHeld(hardwareIds);

  const stale = hardwareIds.some((id, place) => {
    const [shown, due] = [nearby.get(id), adverts[place]];
    return !shown?.setup || !due || signalLevel(shown.rssi) !== signalLevel(due.rssi);
  });
  return { hardwareIds, stale, resort: () => setHeld(bySignal) };
}
