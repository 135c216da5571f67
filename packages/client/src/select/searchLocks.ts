import { compareNames, UNGROUPED } from "@smartlock/domain";
import { isEqual, memoize } from "es-toolkit";
import MiniSearch from "minisearch";
import { narrowed } from "../views/onDemandMap";
import type { ClientState, GrantView, LockView } from "../views/state";
import {
  isNumber,
  queryWords,
  readingsOf,
  spaced,
  splitWords,
  wordTest,
  type Reading,
} from "./searchWords";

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
  lock: LockView;
  grants: readonly GrantView[] | undefined;
  /** What is searched, as users wrote it: the name, the group, then the people. */
  texts: string[];
  /** Spaced words, as " unit 12 ", so that a word's beginning or the whole of it is a substring. */
  words: { place: string; people: string[]; everyone: string };
  /** Without spaces and punctuation, for matching from the middle of a word. */
  bare: { name: string; group: string; hardwareId: string };
}

const RANKS = ["name", "group", "words", "beginnings", "person", "fragment"] as const;

/**
 * MiniSearch holds only the distinct words, to mend typos. Given the locks themselves it scores each
 * one, which takes ten times as long as this pass over them when a query matches most of the fleet.
 */
class LockIndex {
  private readonly entries = new Map<string, Entry>();
  private sorted: Entry[] | null = null;
  private readonly vocabulary = new MiniSearch<{ id: string }>({ fields: ["id"] });
  private seen: Partial<Fleet> = {};
  /** Rises whenever something searchable changes. */
  version = 0;

  private readonly spaced = memoize((text: string): string => {
    const words = splitWords(text);
    for (const id of words) {
      if (!isNumber(id) && !this.vocabulary.has(id)) this.vocabulary.add({ id });
    }
    return spaced(words);
  });

  catchUp({ locks, grants }: Fleet): void {
    if (locks === this.seen.locks && grants === this.seen.grants) return;
    this.seen = { locks, grants };
    const current = narrowed(grants, "current");
    locks.forEach((lock, id) => this.update(lock, current.get(id)));
    if (this.entries.size > locks.size) {
      this.entries.forEach((_, id) => locks.has(id) || this.entries.delete(id));
      this.version += 1;
      this.sorted = null;
    }
  }

  private get inNameOrder(): Entry[] {
    return (this.sorted ??= [...this.entries.values()].sort(
      ({ lock: a }, { lock: b }) => compareNames(a.name, b.name) || (a.id < b.id ? -1 : 1)
    ));
  }

  private update(lock: LockView, grants: Entry["grants"]): void {
    const known = this.entries.get(lock.id);
    if (known?.lock === lock && known.grants === grants) return;
    const holders = grants?.filter(({ past }) => !past).map((grant) => grant.holder_name) ?? [];
    const texts = [lock.name, lock.group ?? UNGROUPED, ...holders];
    if (known && isEqual(known.texts, texts)) {
      Object.assign(known, { lock, grants });
      return;
    }
    const [name = "", group = "", ...people] = texts.map((text) => this.spaced(text));
    this.version += 1;
    const entry: Entry = {
      lock,
      grants,
      texts,
      words: { place: name + group, people, everyone: people.join("") },
      bare: {
        name: name.replaceAll(" ", ""),
        group: group.replaceAll(" ", ""),
        hardwareId: splitWords(lock.hardware_id).join(""),
      },
    };
    if (known?.lock.name !== lock.name) this.sorted = null;
    this.entries.set(lock.id, Object.assign(known ?? {}, entry));
  }

  /** A number is never taken for a typo: Unit 12 is not Unit 13. */
  private similarTo(word: string, typos: number): string[] {
    if (typos === 0 || isNumber(word) || word.length < typos + 2) return [];
    return this.vocabulary.search(word, { fuzzy: typos }).map(({ id }) => id);
  }

  find(words: string[], reading: Reading, typos: number): LockMatch[] {
    const typed = words.join("");
    const whole = words.map((word) => spaced([word]));
    const holds = wordTest(words, reading, (word) => this.similarTo(word, typos));
    const ignoresSpaces = reading === "unfinished";
    // One or two Latin letters are inside almost everything; in Chinese they are a whole word.
    const telling = ignoresSpaces && typos === 0 && !/^[a-z\d]{1,2}$/.test(typed);
    const ranked = new Map(RANKS.map((rank) => [rank, [] as LockMatch[]]));

    for (const { lock, texts, words, bare } of this.inNameOrder) {
      let rank: (typeof RANKS)[number] | undefined;
      let person: string | undefined;
      const isInPlace = holds(words.place);
      const mayMatch = isInPlace || ignoresSpaces;
      if (mayMatch && bare.name.startsWith(typed)) rank = "name";
      else if (mayMatch && bare.group === typed) rank = "group";
      else if (isInPlace) {
        rank = whole.every((word) => words.place.includes(word)) ? "words" : "beginnings";
      } else if (holds(words.everyone)) {
        person = texts.slice(2)[words.people.findIndex(holds)];
        if (person) rank = "person";
      }
      if (!rank && telling && (bare.name.includes(typed) || bare.hardwareId.includes(typed))) {
        rank = "fragment";
      }
      if (rank) ranked.get(rank)?.push({ lockId: lock.id, person });
    }
    return [...ranked.values()].flat();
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
    const words = queryWords(query);
    for (const typos of words.length > 0 ? [0, 1, 2] : []) {
      for (const reading of readingsOf(words)) {
        const matches = index.find(words, reading, typos);
        if (matches.length > 0) return { matches, approximate: typos > 0 };
      }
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
