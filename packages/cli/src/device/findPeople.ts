import {
  describePerson,
  findPass,
  findPerson,
  peopleCalled,
  type PassView,
  type PersonView,
} from "@smartlock/client";
import { accept, contactSchema, foldName, isSameContact, Refusal } from "@smartlock/domain";
import { uniq } from "es-toolkit";
import type { Run } from "./run";

/** The one person with this id or name. */
export function requirePerson({ state }: Run, text: string): PersonView {
  const people = peopleCalled(state(), text);
  if (!people[0]) throw new Refusal("not_found", `Nobody called "${text}" has had access.`);
  if (people.length === 1) return people[0];
  const candidates = people.map(
    (person) => `  ${person.id}  ${person.state}  ${describePerson(person, state().locks)}`
  );
  throw new Refusal(
    "ambiguous",
    [`${people.length} people are called "${text}". Use an id:`, ...candidates].join("\n")
  );
}

/** A name alone never ties new access to someone who is known. A name and a contact do. */
export function knownPersonId(run: Run, name: string, typed: string | null): string | undefined {
  if (typed === null) return undefined;
  const contact = accept(contactSchema, typed);
  const key = foldName(name);
  return peopleCalled(run.state(), name).find(
    (person) => foldName(person.name) === key && isSameContact(person.contact, contact)
  )?.id;
}

export function requirePass({ state }: Run, id: string): PassView {
  const pass = findPass(state(), foldName(id));
  if (pass) return pass;
  throw new Refusal(
    "not_found",
    `You have no pass with the id "${id}". "smartlock passes list PERSON" shows the ids.`
  );
}

/** Delivers what waits at these people's locks, and leaves every other lock alone. */
export function syncPeople(run: Run, personIds: string[]): Promise<void> {
  const grants = personIds.flatMap((id) => findPerson(run.state(), id)?.grants ?? []);
  return run.sync(uniq(grants.filter(({ synced }) => !synced).map(({ lock_id }) => lock_id)));
}
