import { compareNames, foldName } from "@smartlock/domain";
import { compact, difference, uniq } from "es-toolkit";
import { doorName } from "../views/doorName";
import { namePlaces } from "../views/placeNames";
import type { PeopleState } from "./passViews";
import type { PersonView } from "./personViews";

const NAMED_PLACES = 2;
const NOTE_LENGTH = 40;

/** Their contact and the start of their note: what tells them from a namesake with the same doors. */
export function aboutPerson({ contact, invite_email, note }: PersonView): string {
  const letters = [...note.split("\n")[0]!];
  const start = letters.slice(0, NOTE_LENGTH).join("") + (letters.length > NOTE_LENGTH ? "…" : "");
  return compact([contact ?? invite_email, start]).join(" · ");
}

function doorsOf({ lock_ids, grants }: PersonView): string[] {
  return lock_ids.length > 0 ? lock_ids : grants.map(({ lock_id }) => lock_id);
}

/** As `aboutPerson`, with their doors. */
export function describePerson(person: PersonView, locks: PeopleState["locks"]): string {
  const { lock_ids, grants } = person;
  const doors = namePlaces(doorsOf(person), locks, NAMED_PLACES);
  const ended = grants.every(({ past }) => past)
    ? `Had ${doors}`
    : "Access ended, but still opens a door";
  return compact([aboutPerson(person), lock_ids.length > 0 ? doors : ended]).join(" · ");
}

/** "With Room 4": a door that differs from each namesake who is described alike. Else empty. */
export function doorsApart(
  person: PersonView,
  people: PersonView[],
  locks: PeopleState["locks"]
): string {
  const first = (ids: string[]): string | undefined =>
    compact(ids.map((id) => doorName(id, locks))).sort(compareNames)[0];
  const differences = namesakesOf(person, people)
    .filter((other) => describePerson(other, locks) === describePerson(person, locks))
    .map((other) => {
      const own = first(difference(doorsOf(person), doorsOf(other)));
      const lacking = first(difference(doorsOf(other), doorsOf(person)));
      return own ? `With ${own}` : lacking && `Without ${lacking}`;
    });
  return uniq(compact(differences)).slice(0, NAMED_PLACES).join(" · ");
}

const byName = new WeakMap<PersonView[], Map<string, PersonView[]>>();

function namesakesOf({ id, name }: PersonView, people: PersonView[]): PersonView[] {
  let named = byName.get(people);
  if (!named) {
    named = new Map<string, PersonView[]>();
    byName.set(people, named);
    for (const one of people) {
      const key = foldName(one.name);
      named.set(key, [...(named.get(key) ?? []), one]);
    }
  }
  return (named.get(foldName(name)) ?? []).filter((other) => other.id !== id);
}
