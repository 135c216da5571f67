import { foldName, toScheduleDraft, type PassSource, type Schedule } from "@smartlock/domain";
import { pickBy } from "es-toolkit";

export const TIME_FACTS = ["from", "to", "weekly"] as const;
export type TimeFacts = Partial<Record<(typeof TIME_FACTS)[number], string>>;

/** What a file says of one stay, as it is kept with the pass. Whatever it leaves open is absent. */
export interface Facts extends TimeFacts {
  reference?: string;
  event?: string;
  name?: string;
  contact?: string;
  /** The id of a lock or a group. */
  place?: string;
}

/** In door time, so that they compare equal across zones and after a zone is corrected. */
export function timeFacts(schedule: Schedule, zone: string): TimeFacts {
  const { from, to, weekly } = toScheduleDraft(schedule, zone);
  const windows = weekly.map(({ day, start, end }) => `${day} ${start} ${end}`);
  return {
    from: from ?? undefined,
    to: to ?? undefined,
    weekly: windows.sort().join() || undefined,
  };
}

export const timesKey = ({ from, to, weekly }: TimeFacts): string => [from, to, weekly].join();

/** Equal however the name is spaced, and whether or not the phone number has its country. */
export function personKey(name: string, contact: string | null | undefined): string {
  const address = contact?.includes("@") ? contact : (contact ?? "").replace(/\D/g, "").slice(-8);
  return `${foldName(name)}\n${address}`;
}

/** Equal for rows that say the same. */
export function factsKey(facts: Facts): string {
  const { reference, event, name = "", contact, place } = facts;
  return [reference, event, personKey(name, contact), place, timesKey(facts)].join("\n");
}

export function overlap(a: TimeFacts, b: TimeFacts): boolean {
  const startsBeforeEnd = (one: TimeFacts, other: TimeFacts): boolean =>
    !one.from || !other.to || one.from < other.to;
  return startsBeforeEnd(a, b) && startsBeforeEnd(b, a);
}

/** `list` is shared by the stays of one file and of the later files that continue it. */
export type SourceOf = (facts: Facts) => PassSource;

export function sourceMaker(id: string, list: string): SourceOf {
  return (facts) => ({ id, key: list, read: pickBy(facts, Boolean) as PassSource["read"] });
}

const MAX_SOURCE_LENGTH = 160;

/** A site gives each listing a calendar of its own, so a file for one lock is a source by itself. */
export function sourceId(fileSource: string, onlyLock = ""): string {
  return `${fileSource.slice(0, MAX_SOURCE_LENGTH)} ${onlyLock}`.trim();
}
