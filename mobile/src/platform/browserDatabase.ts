/** It runs before the app loads, so it imports none of the app's code. */
import type { Storage } from "@smartlock/client";
import { once } from "es-toolkit";
import { openDB, type IDBPDatabase } from "idb";

export const TABLE = "entries";
/** Kept for the tab, like the keys without which nothing is read. */
const EARLY_SCOPE = "early.scope";
const EARLY_PREFIX = "early.prefix";

type Entries = Awaited<ReturnType<Storage["read"]>>;

/** It answers one read, and any write outdates it. */
let early: { scope: string; prefix: string; entries: Promise<Entries | null> } | null = null;

/** Two tabs would each send, and overwrite, the other's waiting work. The claim ends with the tab. */
export const claim = once(
  () =>
    new Promise<void>((claimed, failed) => {
      navigator.locks.request("smartlock", () => new Promise(() => claimed())).catch(failed);
    })
);

export function connect(scope: string): Promise<IDBPDatabase> {
  return openDB(`smartlock-${scope}`, 1, {
    upgrade: (created) => void created.createObjectStore(TABLE),
  });
}

export async function readFrom(database: IDBPDatabase, prefix: string): Promise<Entries> {
  const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
  const { store } = database.transaction(TABLE);
  const [keys, values] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
  return keys.map((key, at) => [String(key), values[at]]);
}

/** Resolves once the browser has been asked for the first screen's records. */
export async function readEarly(): Promise<void> {
  const [scope, prefix] = [EARLY_SCOPE, EARLY_PREFIX].map((key) => sessionStorage.getItem(key));
  if (!scope || !prefix) return;
  const opening = Promise.all([connect(scope), claim()]);
  const entries = opening
    .then(([database]) => readFrom(database, prefix).finally(() => database.close()))
    // The client's own read then meets the failure, and shows it.
    .catch(() => null);
  early = { scope, prefix, entries };
  await opening;
}

export function readEarlyNextTime(scope: string, prefix: string): void {
  sessionStorage.setItem(EARLY_SCOPE, scope);
  sessionStorage.setItem(EARLY_PREFIX, prefix);
}

export function takeEarlyRead(scope: string, prefix: string): Promise<Entries | null> | null {
  if (early?.scope !== scope || early.prefix !== prefix) return null;
  const { entries } = early;
  dropEarlyRead();
  return entries;
}

export function dropEarlyRead(): void {
  early = null;
}
