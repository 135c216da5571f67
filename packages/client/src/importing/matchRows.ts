import { foldName, type SlicedMap } from "@smartlock/domain";
import { partition, uniq } from "es-toolkit";
import { append } from "./collections";
import { isCurrent, type EarlierStay } from "./earlierStays";
import { overlap, personKey, timesKey, type Facts } from "./facts";
import type { ResolvedRow } from "./resolveRow";

/** A row and a stay match if their keys are equal and `fits` agrees. */
interface Rule {
  key(facts: Facts): string | false | undefined;
  fits?(row: Facts, stay: Facts): boolean;
}

/** Anything shorter may be a row's number, which the next file gives to someone else. */
const SHORTEST_CODE = 5;

export const bookingCode = ({ reference }: Facts): string | undefined =>
  reference && reference.length >= SHORTEST_CODE ? reference : undefined;

const personAtPlace = ({ name, contact, place }: Facts): string | undefined =>
  name && personKey(name, contact) + place;

function haveNoOtherCodes(row: Facts, stay: Facts): boolean {
  return !bookingCode(row) || !bookingCode(stay);
}

/** The surest first. One booking can be for several doors, or several periods. */
const RULES: Rule[] = [
  { key: (f) => bookingCode(f) && [f.reference, f.place, f.from, f.name].join() },
  { key: (f) => f.reference && f.name && [f.reference, foldName(f.name), f.place].join() },
  { key: (f) => f.reference && f.name && [f.reference, foldName(f.name)].join() },
  { key: (f) => bookingCode(f) && [f.reference, f.place].join() },
  { key: bookingCode },
  { key: (f) => f.event && f.event + f.from, fits: haveNoOtherCodes },
  { key: (f) => f.event, fits: haveNoOtherCodes },
  { key: (f) => f.name && personAtPlace(f) + timesKey(f), fits: haveNoOtherCodes },
  { key: personAtPlace, fits: (row, stay) => haveNoOtherCodes(row, stay) && overlap(row, stay) },
  {
    key: (f) => f.name && foldName(f.name) + f.place + timesKey(f),
    fits: (row, stay) => haveNoOtherCodes(row, stay) && !(row.contact && stay.contact),
  },
];
const UNNAMED_AT_SAME_TIMES: Rule = { key: (f) => !f.name && !f.reference && timesKey(f) };
const MOVED_TO_OTHER_DATES: Rule = {
  key: personAtPlace,
  fits: (row, stay) => !row.reference || !stay.reference,
};

export interface Matches {
  stayOf: Map<ResolvedRow, EarlierStay>;
  /** The current stays that no row stands for. */
  missing: EarlierStay[];
  /** The earlier lists of which this file has at least half of the current stays. */
  continuedLists: string[];
}

/** Pairs a file's rows with the stays that earlier files of its source made. */
export async function matchRows(
  rows: ResolvedRow[],
  stays: EarlierStay[],
  { update, now }: { update: boolean; now: number },
  map: SlicedMap
): Promise<Matches> {
  const stayOf = new Map<ResolvedRow, EarlierStay>();
  const unmatched = new Set(partition(stays, ({ grants }) => grants.length > 0).flat());

  async function apply({ key, fits }: Rule, candidates: ResolvedRow[]): Promise<void> {
    const open = candidates.filter((row) => !stayOf.has(row));
    if (open.length === 0 || unmatched.size === 0) return;
    const index = new Map<unknown, EarlierStay[]>();
    await map(unmatched, (stay) => {
      const { facts, person } = stay;
      // The owner may have made the same correction in the app and in the file.
      const corrected = {
        ...facts,
        name: facts.name && person.name,
        contact: person.contact ?? undefined,
      };
      for (const text of uniq([key(facts), key(corrected)])) if (text) append(index, text, stay);
    });
    await map(index.size > 0 ? open : [], (row) => {
      const stay = index
        .get(key(row.facts))
        ?.find((each) => unmatched.has(each) && (fits?.(row.facts, each.facts) ?? true));
      if (!stay) return;
      stayOf.set(row, stay);
      unmatched.delete(stay);
    });
  }

  // A changed booking can be listed twice, as cancelled and as confirmed.
  const [ending, giving] = partition(rows, ({ noAccess }) => noAccess !== null);
  for (const rule of RULES) await apply(rule, giving);
  // Some sites give every event a new id each time. At the others, a new id is a new guest.
  if (stayOf.size === 0) await apply(UNNAMED_AT_SAME_TIMES, giving);
  for (const rule of RULES) await apply(rule, ending);

  for (const stay of unmatched) if (!isCurrent(stay, now)) unmatched.delete(stay);
  const coming = giving.filter(
    (row) => update && !stayOf.has(row) && (row.times?.schedule.valid_to ?? Infinity) > now
  );
  const started = [...unmatched].filter(({ grants }) => (grants[0]?.valid_from ?? 0) <= now);
  for (const stay of started) unmatched.delete(stay);
  await apply(MOVED_TO_OTHER_DATES, coming);
  for (const stay of started) unmatched.add(stay);

  const balance = new Map<string, number>();
  for (const stay of stays.filter((each) => isCurrent(each, now))) {
    const list = stay.source.key;
    balance.set(list, (balance.get(list) ?? 0) + (unmatched.has(stay) ? -1 : 1));
  }
  const continuedLists = [...balance].filter(([, sum]) => sum >= 0).map(([list]) => list);
  // In an unrelated file, the same guest on other dates is a second stay.
  for (const row of coming) {
    const stay = stayOf.get(row);
    if (!stay || continuedLists.includes(stay.source.key)) continue;
    stayOf.delete(row);
    unmatched.add(stay);
  }
  return { stayOf, missing: [...unmatched], continuedLists };
}
