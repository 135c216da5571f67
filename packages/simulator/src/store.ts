import type { Flash, FlashBatch } from "@smartlock/firmware";

/** Keeps a simulator's devices. An area is one device's flash, or the state of the world. */
export interface SimulatorStore {
  read(area: string): [key: string, value: string][];
  /** Atomic, and durable when it returns. */
  write(area: string, batch: FlashBatch): void;
  close(): void;
}

export function memoryStore(): SimulatorStore {
  const areas = new Map<string, Map<string, string>>();
  return {
    read: (area) => [...(areas.get(area) ?? [])],
    write(area, batch) {
      const entries = areas.get(area) ?? new Map<string, string>();
      areas.set(area, entries);
      for (const [key, value] of batch) {
        if (value === null) entries.delete(key);
        else entries.set(key, value);
      }
    },
    close() {},
  };
}

export function flashIn(store: SimulatorStore, hardwareId: string): Flash {
  const area = `flash/${hardwareId}`;
  return { read: () => store.read(area), write: (batch) => store.write(area, batch) };
}
