import { contactKey, foldName, isSameContact } from "@smartlock/domain";
import { deburr } from "es-toolkit";
import MiniSearch from "minisearch";
import type { ClientState } from "../views/state";
import type { PersonView } from "./personViews";
import { filterByWords } from "./searchWords";

const fold = (text: string): string => deburr(foldName(text));
const digitsOf = (text: string): string => text.replace(/\D/g, "");

/**
 * Finds people by any part of their name, contact, account, note or tag labels, or by the name or
 * group of a lock that they can open. Only when that finds nobody are typing errors forgiven.
 */
export function searchPeople(
  people: PersonView[],
  locks: ClientState["locks"],
  query: string
): PersonView[] {
  const wanted = fold(query);
  if (!wanted) return people;
  const words = wanted.split(" ");
  // Without its leading zeros, "07700…" and "0044 7700…" are both parts of "+44 7700…".
  const phone = /^[\d ()+./-]{4,}$/.test(wanted)
    ? digitsOf(wanted).replace(/^0{1,2}(?=\d{4})/, "")
    : "";
  const lockIds = new Set(
    filterByWords([...locks.values()], query, ({ name, group }) => [name, group ?? ""]).map(
      ({ id }) => id
    )
  );
  const found = people.filter((person) => {
    const text = searchTextOf(person);
    return (
      words.every((word) => text.includes(word)) ||
      (phone !== "" && hasNumber(person.contact, wanted, phone)) ||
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

function hasNumber(contact: string | null, typed: string, digits: string): boolean {
  return (
    contact !== null && (contactKey(contact).includes(digits) || isSameContact(contact, typed))
  );
}

// Both are asked for at each keystroke.
const searchTexts = new WeakMap<PersonView, string>();
const nameIndexes = new WeakMap<PersonView[], MiniSearch<PersonView>>();

function searchTextOf(person: PersonView): string {
  const { name, contact, invite_email, note, credentials } = person;
  const text =
    searchTexts.get(person) ??
    fold([name, contact, invite_email, note, ...credentials.map(({ label }) => label)].join(" "));
  searchTexts.set(person, text);
  return text;
}

function nameIndexOf(people: PersonView[]): MiniSearch<PersonView> {
  let index = nameIndexes.get(people);
  if (!index) {
    index = new MiniSearch<PersonView>({ fields: ["name"], processTerm: fold });
    index.addAll(people);
    nameIndexes.set(people, index);
  }
  return index;
}
