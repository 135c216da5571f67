import { noop } from "es-toolkit";
import { mapInSlices } from "../platform/slices";
import type { ViewContext } from "./context";
import { inPassing } from "./onDemandMap";
import type { ClientState } from "./state";

/** A start leaves people and past guests unparsed, and whatever first lists them all parses them in one go. */
export interface Everyone {
  isLoaded(): boolean;
  /** Does that ahead of it, without holding up the screen. */
  load(): Promise<void>;
  /** How many grants a lock has, past ones included. It parses none. */
  countAt(lockId: string): number;
}

export function createEveryone(
  current: () => ViewContext | undefined,
  state: () => ClientState
): Everyone {
  return {
    countAt: (lockId) => current()?.db.tables.grant.idsWith("lock", lockId).size ?? 0,
    isLoaded() {
      const tables = current()?.db.tables;
      return state().grantsLoaded && !!tables?.grant.isParsed && tables.person.isParsed;
    },
    async load() {
      const context = current();
      if (!context) return;
      const { db, ports } = context;
      const { grant } = db.tables;
      await mapInSlices(ports.clock, grant.ids(), (id) => grant.get(id));
      await mapInSlices(ports.clock, inPassing(state().grants), noop);
      await mapInSlices(ports.clock, inPassing(state().people), noop);
    },
  };
}
