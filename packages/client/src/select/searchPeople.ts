import { foldName } from "@smartlock/domain";
import { deburr } from "es-toolkit";
import MiniSearch from "minisearch";
import type { ClientState } from "../views/state";
import type { Person } from "./people";
import { filterByWords } from "./searchWords";

const fold = (text: string): string => deburr(foldName(text));
const digitsOf = (text: string): string => text.replace(/\D/g, "");

/**
 * Finds people by any part of their name, contact or account, or by the name or group of a lock that they
 * can open. Only when that finds nobody are typing errors in a name forgiven.
 */
export function searchPeople(
  people: Person[],
  locks: ClientState["locks"],
  query: string
): Person[] {
  const wanted = fold(query);
  if (!wanted) return people;
  const words = wanted.split(" ");
  const phone = /^[\d ()+./-]{4,}$/.test(wanted) ? digitsOf(wanted) : "";
  const lockIds = new Set(
    filterByWords([...locks.values()], query, ({ name, group }) => [name, group ?? ""]).map(
      ({ id }) => id
    )
  );
  const found = people.filter((person) => {
    const text = searchTextOf(person);
    return (
      words.every((word) => text.includes(word)) ||
      (phone !== "" && digitsOf(person.contact ?? "").includes(phone)) ||
      person.grants.some((grant) => !grant.past && lockIds.has(grant.lock_id))
    );
  });
  if (found.length > 0) return found;
  const near = nameIndexOf(people).search(wanted, {
    combineWith: "AND",
    prefix: true,
    fuzzy: (term) => (term.length < 4 || /\d/.test(term) ? false : term.length < 5 ? 1 : 2),
  });
  const nearIds = new Set(near.map(({ id }) => id));
  return people.filter(({ id }) => nearIds.has(id));
}

// Both are asked for at each keystroke.
const searchTexts = new WeakMap<Person, string>();
const nameIndexes = new WeakMap<Person[], MiniSearch<Person>>();

function searchTextOf(person: Person): string {
  const text =
    searchTexts.get(person) ?? fold([person.name, person.contact, person.invite_email].join(" "));
  searchTexts.set(person, text);
  return text;
}

function nameIndexOf(people: Person[]): MiniSearch<Person> {
  let index = nameIndexes.get(people);
  if (!index) {
    index = new MiniSearch<Person>({ fields: ["name"], processTerm: fold });
    index.addAll(people);
    nameIndexes.set(people, index);
  }
  return index;
}
