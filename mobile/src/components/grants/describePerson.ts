import {
  doorName,
  findLookalikes,
  listPeople,
  type PeopleState,
  type PersonView,
} from "@smartlock/client";
import { compareNames, firstFew, foldName } from "@smartlock/domain";
import { format } from "date-fns";
import { compact, countBy, uniq } from "es-toolkit";
import type { Option } from "@/components/ui";

const NAMED_DOORS = 2;

type Locks = PeopleState["locks"];

/** Their contact and doors: what tells them from someone of the same name. */
export function describePerson(person: PersonView, locks: Locks): string {
  const { contact, invite_email, lock_ids, grants } = person;
  const ids = lock_ids.length > 0 ? lock_ids : uniq(grants.map(({ lock_id }) => lock_id));
  const doors = firstFew(
    compact(ids.map((id) => doorName(id, locks))).sort(compareNames),
    NAMED_DOORS
  );
  const ended = grants.every(({ past }) => past)
    ? `Had ${doors}`
    : "Access ended, but still opens a door";
  return compact([contact ?? invite_email, lock_ids.length > 0 ? doors : ended]).join(" · ");
}

/** Those who would look the same also get their note, and when they were added. */
export function personOptions(people: PersonView[], locks: Locks): Option<PersonView>[] {
  const options = people.map((value) => ({
    value,
    label: value.name,
    detail: describePerson(value, locks),
  }));
  const lookOf = ({ label, detail }: Option<PersonView>): string => `${foldName(label)} ${detail}`;
  const counts = countBy(options, lookOf);
  return options.map((option) => {
    if (counts[lookOf(option)] === 1) return option;
    const { note, grants } = option.value;
    const added = format(
      Math.min(...grants.map(({ created_at }) => created_at)),
      "d MMM yyyy, HH:mm:ss"
    );
    return { ...option, detail: compact([option.detail, note, `Added ${added}`]).join(" · ") };
  });
}

/** For a revocation: one person who was entered twice would keep the other entry's doors. */
export function lookalikeWarning(state: PeopleState, personId: string): string | null {
  const people = listPeople(state);
  const [first, ...more] = findLookalikes(
    people,
    people.filter(({ id }) => id === personId)
  );
  if (!first) return null;
  const who = `${first.person.name} (${describePerson(first.person, state.locks)})`;
  return more.length === 0
    ? `Someone with the same ${first.shares} keeps their access: ${who}.`
    : `Others with the same name or contact keep their access: ${who} and ${more.length} more.`;
}
