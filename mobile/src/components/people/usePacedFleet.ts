import { narrowed, type ClientState } from "@smartlock/client";
import { pick, sumBy } from "es-toolkit";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { shallow } from "zustand/shallow";
import { useClient } from "@/hooks/useClient";

const PAUSE_MS_PER_GRANT = 0.1;

const PARTS = [
  "account",
  "people",
  "locks",
  "grants",
  "groups",
  "access",
  "gateways",
  "helpers",
  "grantsLoaded",
] as const;

type Fleet = Pick<ClientState, (typeof PARTS)[number]>;

/**
 * The fleet, for a screen that goes through every grant. A large sync changes it many times a
 * second, so updates are spaced by its size (two seconds at 20,000 grants), and stop while the
 * screen is covered.
 */
export function usePacedFleet(): Fleet {
  const { store } = useClient();
  const [fleet, setFleet] = useState<Fleet>(store.getState);

  useFocusEffect(
    useCallback(() => {
      let pause: ReturnType<typeof setTimeout> | undefined;
      let shown: Fleet | undefined;
      function update(): void {
        const latest = pick(store.getState(), PARTS);
        pause = undefined;
        if (shallow<Fleet | undefined>(latest, shown)) return;
        setFleet((shown = latest));
        const count = sumBy(
          [...narrowed(latest.grants, "current").values()],
          ({ length }) => length
        );
        pause = setTimeout(update, count * PAUSE_MS_PER_GRANT);
      }
      const unsubscribe = store.subscribe(() => pause === undefined && update());
      update();
      return () => {
        unsubscribe();
        clearTimeout(pause);
      };
    }, [store])
  );
  return fleet;
}
