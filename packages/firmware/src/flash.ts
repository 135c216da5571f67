import { isEqual } from "es-toolkit";
import { z } from "zod";

/** Null erases the entry. */
export type FlashBatch = [key: string, value: string | null][];

export interface Flash {
  read(): Iterable<[key: string, value: string]>;
  /** Stores all of the batch before it returns, or throws and stores none of it. */
  write(batch: FlashBatch): void;
}

/** Flash could not be read or written. */
export class StorageError extends Error {
  override name = "StorageError";
}

export interface Cell<T> {
  get(): T;
  set(value: T): void;
}

export interface Table<T> {
  readonly entries: ReadonlyMap<string, T>;
  /** Undefined erases the entry. */
  set(id: string, value: T | undefined): void;
}

/** Flash in the format that an upgrade step starts from. */
export interface StoredEntries {
  keys(prefix: string): string[];
  /** `schema` describes the entry in that format, so it must not be one that later changes. */
  read<T>(key: string, schema: z.ZodType<T>): T;
  /** Undefined erases the entry. */
  write(key: string, value: unknown): void;
}

/** The step at index N turns format N + 1 into format N + 2. */
export type UpgradeStep = (entries: StoredEntries) => void;

const FORMAT_KEY = "format";

/** RAM that mirrors flash. Changes are made inside `transact`, and reach both or neither. */
export class Journal {
  private readonly saved: Map<string, string>;
  private readonly isBlank: boolean;
  private readonly pending = new Map<string, unknown>();
  private undo: (() => void)[] = [];

  /** Upgrades happen in RAM. The first transaction stores them, once every entry has been checked. */
  constructor(
    private readonly flash: Flash,
    upgrades: readonly UpgradeStep[]
  ) {
    try {
      this.saved = new Map(flash.read());
    } catch (cause) {
      throw new StorageError("The device's memory cannot be read.", { cause });
    }
    this.isBlank = this.saved.size === 0;
    const latest = upgrades.length + 1;
    const format = this.cell(FORMAT_KEY, z.int().min(1), () => latest);
    if (format.get() > latest) {
      throw new StorageError(
        `The device's memory has format ${format.get()}, and this firmware reads up to ${latest}.`
      );
    }
    for (const step of upgrades.slice(format.get() - 1)) this.upgrade(step);
    format.set(latest);
  }

  /** `initial` is for blank flash only, and is stored by the first transaction. */
  cell<T>(key: string, schema: z.ZodType<T>, initial: () => T): Cell<T> {
    const cell = this.volatile(this.isBlank ? initial() : this.take(key, schema));
    if (this.isBlank) this.pending.set(key, cell.get());
    return {
      get: cell.get,
      set: (value) => {
        if (isEqual(value, cell.get())) return;
        cell.set(value);
        this.pending.set(key, value);
      },
    };
  }

  /** RAM that a restart loses, and that a failed write takes back like the rest. */
  volatile<T>(initial: T): Cell<T> {
    let current = initial;
    return {
      get: () => current,
      set: (value) => {
        const before = current;
        this.undo.push(() => (current = before));
        current = value;
      },
    };
  }

  /** `onPut` sees every value that RAM takes, so that it can keep an index. */
  table<T>(
    prefix: string,
    schema: z.ZodType<T>,
    onPut?: (id: string, value: T | undefined) => void
  ): Table<T> {
    const entries = new Map<string, T>();
    function put(id: string, value: T | undefined): void {
      if (value === undefined) entries.delete(id);
      else entries.set(id, value);
      onPut?.(id, value);
    }
    for (const key of this.keys(prefix)) put(key.slice(prefix.length), this.take(key, schema));
    return {
      entries,
      set: (id, value) => {
        const before = entries.get(id);
        if (isEqual(value, before)) return;
        this.undo.push(() => put(id, before));
        put(id, value);
        this.pending.set(prefix + id, value);
      },
    };
  }

  get hasChanges(): boolean {
    return this.pending.size > 0;
  }

  transact<T>(work: () => T): T {
    try {
      const result = work();
      if (this.hasChanges) this.flush();
      return result;
    } catch (error) {
      for (const undo of this.undo.reverse()) undo();
      throw error;
    } finally {
      this.undo = [];
      this.pending.clear();
    }
  }

  private flush(): void {
    const batch: FlashBatch = Array.from(this.pending, ([key, value]) => [
      key,
      value === undefined ? null : JSON.stringify(value),
    ]);
    try {
      this.flash.write(batch);
    } catch (cause) {
      throw new StorageError("The device's memory cannot be written.", { cause });
    }
  }

  private upgrade(step: UpgradeStep): void {
    step({
      keys: (prefix) => this.keys(prefix),
      read: (key, schema) => this.read(key, schema),
      write: (key, value) => {
        if (value === undefined) this.saved.delete(key);
        else this.saved.set(key, JSON.stringify(value));
        this.pending.set(key, value);
      },
    });
  }

  private keys(prefix: string): string[] {
    return [...this.saved.keys()].filter((key) => key.startsWith(prefix));
  }

  /** Reads an entry for the last time, so that RAM does not hold it as text too. */
  private take<T>(key: string, schema: z.ZodType<T>): T {
    const value = this.read(key, schema);
    this.saved.delete(key);
    return value;
  }

  private read<T>(key: string, schema: z.ZodType<T>): T {
    try {
      return schema.parse(JSON.parse(this.saved.get(key) ?? ""));
    } catch (cause) {
      throw new StorageError(`The device's memory is damaged at "${key}".`, { cause });
    }
  }
}
