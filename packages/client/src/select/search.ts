import { compareNames, foldName, UNGROUPED } from "@smartlock/domain";
import { deburr } from "es-toolkit";
import MiniSearch, { type SearchOptions } from "minisearch";
import type { ClientState, GrantView, LockView } from "../state";

export interface LockMatch {
  lockId: string;
  /** Set when the lock was found through someone who has access to it. */
  person?: string;
}

export interface LockSearchResult {
  matches: readonly LockMatch[];
  /** Nothing matched as typed; these match if the query has a typo. */
  approximate: boolean;
}

type Fleet = Pick<ClientState, "locks" | "grants">;

interface Entry {
  id: string;
  name: string;
  group: string;
  /** Without spaces and punctuation, for matching from the middle of a word. */
  bare: { name: string; group: string; hardwareId: string };
}

const LONGEST_QUERY = 80;
const WORD = /\d+|[^\d\s\p{P}]+/gu;

// Letters and digits part ways, so that "B12" and "b 12" find each other.
const words = (text: string): string[] => deburr(foldName(text)).match(WORD) ?? [];
const bare = (text: string): string => words(text).join("");

function wordIndex<Document>(fields: string[]): MiniSearch<Document> {
  return new MiniSearch({ fields, tokenize: words, processTerm: (word) => word });
}

/** A number is never taken for a typo: Unit 12 is not Unit 13. */
function allowing(typos: number): SearchOptions {
  return {
    combineWith: "AND",
    prefix: true,
    fuzzy: (word) => (/\d/.test(word) || word.length < typos + 2 ? false : typos),
  };
}

class LockIndex {
  private readonly entries = new Map<string, Entry>();
  private readonly lockWords = wordIndex<Entry>(["name", "group"]);
  /** Each name is indexed once, however many doors its holders have. */
  private readonly doorsByPerson = new Map<string, Set<string>>();
  private readonly personWords = wordIndex<{ id: string }>(["id"]);
  private seen: Fleet = { locks: new Map(), grants: new Map() };
  /** Rises whenever something searchable changes. */
  version = 0;

  catchUp({ locks, grants }: Fleet): void {
    const { seen } = this;
    this.seen = { locks, grants };
    if (locks !== seen.locks) {
      locks.forEach((lock, id) => lock === seen.locks.get(id) || this.setLock(id, lock));
      if (this.entries.size > locks.size) {
        seen.locks.forEach((_, id) => locks.has(id) || this.setLock(id, undefined));
      }
    }
    if (grants !== seen.grants) {
      grants.forEach((now, id) => this.setPeople(id, seen.grants.get(id), now));
      seen.grants.forEach((was, id) => grants.has(id) || this.setPeople(id, was, undefined));
    }
  }

  private setLock(id: string, lock: LockView | undefined): void {
    const was = this.entries.get(id);
    const group = lock?.group ?? UNGROUPED;
    if (was?.name === lock?.name && was?.group === group) return;
    this.version += 1;
    if (was) this.lockWords.remove(was);
    this.entries.delete(id);
    if (!lock) return;
    const { name, hardware_id } = lock;
    const stripped = { name: bare(name), group: bare(group), hardwareId: bare(hardware_id) };
    const entry = { id, name, group, bare: stripped };
    this.entries.set(id, entry);
    this.lockWords.add(entry);
  }

  private setPeople(lockId: string, was?: readonly GrantView[], now?: readonly GrantView[]): void {
    if (was === now) return;
    const names = new Set(now?.filter(({ past }) => !past).map((grant) => grant.holder_name));
    for (const { holder_name: name } of was ?? []) {
      const doors = this.doorsByPerson.get(name);
      if (names.has(name) || !doors?.delete(lockId)) continue;
      this.version += 1;
      if (doors.size > 0) continue;
      this.doorsByPerson.delete(name);
      this.personWords.remove({ id: name });
    }
    for (const name of names) {
      const doors = this.doorsByPerson.get(name) ?? new Set();
      if (doors.has(lockId)) continue;
      this.version += 1;
      if (doors.size === 0) this.personWords.add({ id: name });
      this.doorsByPerson.set(name, doors.add(lockId));
    }
  }

  /** Best first: the lock's name, its group's, whole words, word beginnings, people, fragments. */
  find(query: string, typos: number): LockMatch[] {
    const typed = bare(query);
    const found = new Map<string, { entry: Entry; rank: number; person?: string }>();
    const offer = (id: string, rank: number, person?: string): void => {
      const entry = this.entries.get(id);
      if (!entry || found.has(id)) return;
      const best = entry.bare.name.startsWith(typed) ? 0 : entry.bare.group === typed ? 1 : rank;
      found.set(id, { entry, rank: best, person });
    };

    for (const { id, queryTerms, match } of this.lockWords.search(query, allowing(typos))) {
      offer(id, queryTerms.every((word) => word in match) ? 2 : 3);
    }
    for (const { id: person } of this.personWords.search(query, allowing(typos))) {
      this.doorsByPerson.get(person)?.forEach((id) => offer(id, 4, person));
    }
    // One or two Latin letters are inside almost everything; in Chinese they are a whole word.
    if (typos === 0 && !/^[a-z\d]{0,2}$/.test(typed)) {
      this.entries.forEach(({ id, bare: { name, hardwareId } }) => {
        if (name.includes(typed) || hardwareId.includes(typed)) offer(id, 5);
      });
    }
    return [...found.values()]
      .sort(
        (a, b) =>
          a.rank - b.rank ||
          compareNames(a.entry.name, b.entry.name) ||
          (a.entry.id < b.entry.id ? -1 : 1)
      )
      .map(({ entry, person }) => ({ lockId: entry.id, person }));
  }
}

/**
 * Makes a search by lock name, group, hardware ID or person. Nothing is indexed before the first
 * query, and after it only what changes. A result keeps its identity while it still holds.
 */
export function createLockSearch(): (fleet: Fleet, query: string) => LockSearchResult {
  const index = new LockIndex();
  let last: { query: string; version: number; result: LockSearchResult } | null = null;

  function run(query: string): LockSearchResult {
    for (const typos of [0, 1, 2]) {
      const matches = index.find(query.slice(0, LONGEST_QUERY), typos);
      if (matches.length > 0) return { matches, approximate: typos > 0 };
    }
    return { matches: [], approximate: false };
  }

  return (fleet, query) => {
    index.catchUp(fleet);
    if (last?.query !== query || last.version !== index.version) {
      last = { query, version: index.version, result: run(query) };
    }
    return last.result;
  };
}
