import {
  describePerson,
  doorsApart,
  findLookalikes,
  findPerson,
  peopleWithAccess,
  type PeopleState,
  type PersonView,
} from "@smartlock/client";
import { foldName } from "@smartlock/domain";
import { format } from "date-fns";
import { compact, countBy } from "es-toolkit";
import type { Option } from "@/components/ui";

type Locks = PeopleState["locks"];

/** Those who would look the same also say when they were added. */
export function personOptions(people: PersonView[], locks: Locks): Option<PersonView>[] {
  const options = people.map((value) => ({
    value,
    label: value.name,
    detail: compact([describePerson(value, locks), doorsApart(value, people, locks)]).join(" · "),
  }));
  const lookOf = ({ label, detail }: Option<PersonView>): string => `${foldName(label)} ${detail}`;
  const counts = countBy(options, lookOf);
  return options.map((option) => {
    if (counts[lookOf(option)] === 1) return option;
    const { grants } = option.value;
    const added = format(
      Math.min(...grants.map(({ created_at }) => created_at)),
      "d MMM yyyy, HH:mm:ss"
    );
    return { ...option, detail: `${option.detail} · Added ${added}` };
  });
}

/** For a revocation: one person who was entered twice would keep the other entry's doors. */
export function lookalikeWarning(state: PeopleState, personId: string): string | null {
  const person = findPerson(state, personId);
  const [first, ...more] = person ? findLookalikes(peopleWithAccess(state), [person]) : [];
  if (!first) return null;
  const who = `${first.person.name} (${describePerson(first.person, state.locks)})`;
  return more.length === 0
    ? `Someone with the same ${first.shares} keeps their access: ${who}.`
    : `Others with the same name or contact keep their access: ${who} and ${more.length} more.`;
}
