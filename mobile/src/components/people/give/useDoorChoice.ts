import { withEntrances } from "@smartlock/client";
import { union, without } from "es-toolkit";
import { useState } from "react";
import { useClient, useClientState } from "@/hooks/useClient";

export interface Doors {
  lock_ids: string[];
  /** Groups that were chosen whole. A lock that joins one later is offered to the same people. */
  group_ids?: string[];
}

export interface DoorChoice {
  doors: Required<Doors>;
  set: (doors: Doors) => void;
  /** Ticking a lock ticks its group's entrance too, which can then be unticked. */
  chooseLocks: (lockIds: ReadonlySet<string>) => void;
  chooseGroup: (groupId: string, on: boolean) => void;
}

export function useDoorChoice(start: () => Doors): DoorChoice {
  const { store } = useClient();
  const [chosen, set] = useState(start);
  // A lock can leave the account while it is ticked.
  const lock_ids = useClientState(({ locks }) => chosen.lock_ids.filter((id) => locks.has(id)));

  function chooseLocks(ticked: ReadonlySet<string>): void {
    const state = store.getState();
    const had = new Set(lock_ids);
    const added = [...ticked].filter((id) => !had.has(id));
    const next = union([...ticked], withEntrances(state, added));
    const groups = new Set(next.map((id) => state.locks.get(id)?.group_id));
    set(({ group_ids }) => ({
      lock_ids: next,
      group_ids: group_ids?.filter((id) => groups.has(id)),
    }));
  }

  return {
    doors: { lock_ids, group_ids: chosen.group_ids ?? [] },
    set,
    chooseLocks,
    chooseGroup: (id, on) =>
      set(({ group_ids = [], ...rest }) => ({
        ...rest,
        group_ids: on ? union(group_ids, [id]) : without(group_ids, id),
      })),
  };
}
