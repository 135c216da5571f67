import {
  fromJson,
  MemoryStorageDriver,
  toJson,
  type SupportedStorageTypes as Value,
} from "@matter/main";
import type { Flash, FlashBatch } from "@smartlock/firmware";

const entryKey = (contexts: string[], key: string): string => JSON.stringify([key, ...contexts]);

/** Keeps matter.js's state in the hub's own store, where each write is whole and durable. */
export class FlashStorage extends MemoryStorageDriver {
  constructor(private readonly flash: Flash) {
    super();
    this.initialize();
    for (const [entry, value] of flash.read()) {
      const [key, ...contexts] = JSON.parse(entry) as [string, ...string[]];
      super.set(contexts, key, fromJson(value));
    }
  }

  override set(contexts: string[], key: string | Record<string, Value>, value?: Value): void {
    const values = typeof key === "string" ? { [key]: value } : key;
    this.flash.write(
      Object.entries(values).map(([name, each]) => [
        entryKey(contexts, name),
        each === undefined ? null : toJson(each),
      ])
    );
    super.set(contexts, values);
  }

  override delete(contexts: string[], key: string): void {
    this.flash.write([[entryKey(contexts, key), null]]);
    super.delete(contexts, key);
  }

  override clearAll(contexts: string[]): void {
    this.flash.write(this.erasuresUnder(contexts));
    super.clearAll(contexts);
  }

  private erasuresUnder(contexts: string[]): FlashBatch {
    return [
      ...this.keys(contexts).map((key): FlashBatch[number] => [entryKey(contexts, key), null]),
      ...this.contexts(contexts).flatMap((name) => this.erasuresUnder([...contexts, name])),
    ];
  }
}
