import { compact } from "es-toolkit";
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

/** As `aboutPerson`, with their doors. */
export function describePerson(person: PersonView, locks: PeopleState["locks"]): string {
  const { lock_ids, grants } = person;
  const ids = lock_ids.length > 0 ? lock_ids : grants.map(({ lock_id }) => lock_id);
  const doors = namePlaces(ids, locks, NAMED_PLACES);
  const ended = grants.every(({ past }) => past)
    ? `Had ${doors}`
    : "Access ended, but still opens a door";
  return compact([aboutPerson(person), lock_ids.length > 0 ? doors : ended]).join(" · ");
}
