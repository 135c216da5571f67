import { foldName, isSameContact } from "@smartlock/domain";
import { awaitsLock } from "./people";
import type { PersonView } from "./personViews";

export interface PeopleFilter {
  /** `waiting`: some door has yet to confirm a change. */
  state?: PersonView["state"] | "waiting";
  group_id?: string;
  code_not_sent?: boolean;
}

export function filterPeople(people: PersonView[], filter: PeopleFilter): PersonView[] {
  const { state, group_id, code_not_sent } = filter;
  const isInState = (person: PersonView): boolean =>
    state === "waiting" ? person.grants.some(awaitsLock) : person.state === state;
  return people.filter(
    (person) =>
      (!state || isInState(person)) &&
      (!group_id || person.group_ids.includes(group_id)) &&
      (!code_not_sent || person.code_not_sent)
  );
}

export interface Lookalike {
  person: PersonView;
  shares: "name" | "contact";
}

/** Others who can still open a door and may be one of `chosen`, entered twice. */
export function findLookalikes(people: PersonView[], chosen: PersonView[]): Lookalike[] {
  const ids = new Set(chosen.map(({ id }) => id));
  const names = new Set(chosen.map(({ name }) => foldName(name)));
  const contactsOf = ({ contact, invite_email }: PersonView): string[] =>
    [contact, invite_email].filter((one) => one !== null);
  const contacts = chosen.flatMap(contactsOf);
  return people.flatMap((person): Lookalike[] => {
    if (ids.has(person.id) || person.grants.every(({ past }) => past)) return [];
    if (names.has(foldName(person.name))) return [{ person, shares: "name" }];
    const isShared = contactsOf(person).some((a) => contacts.some((b) => isSameContact(a, b)));
    return isShared ? [{ person, shares: "contact" }] : [];
  });
}
