import {
  selectPerson,
  standingGrants,
  type Client,
  type GrantView,
  type Person,
} from "@smartlock/client";
import { BLANK_VALUES, valuesOf, type GrantValues } from "./grantValues";

export function currentGrants(person: Person | undefined): GrantView[] {
  return person ? standingGrants(person) : [];
}

/** The person's newest PIN, if these locks can take it: one code for all doors is easier to keep. */
export function familiarPin(client: Client, person: Person, lockIds: string[]): string | null {
  const current = currentGrants(person);
  const newest = current
    .filter(({ methods }) => methods.includes("pin"))
    .filter(
      ({ notices }) => !notices.some(({ kind }) => kind === "inherited_pin" || kind === "lost_pin")
    )
    .sort((a, b) => b.created_at - a.created_at)[0];
  const pin = newest ? client.grants.pinOf(newest.id) : null;
  const theirs = current.map(({ id }) => id);
  // A short PIN from a quiet door would make a busy one easier to guess.
  if (!pin || pin.length < client.grants.generatePin(lockIds).length) return null;
  return !client.grants.pinProblem(lockIds, pin, theirs) ? pin : null;
}

export function personValues(person: Person | undefined): Partial<GrantValues> {
  return {
    personId: person?.id ?? null,
    name: person?.name ?? "",
    contact: person?.contact ?? "",
    inviteEmail: person?.invite_email ?? "",
  };
}

export interface FormSubject {
  lockIds: string[];
  /** The grant to edit. */
  grant?: GrantView;
  /** For a new grant: the person to begin with. */
  personId?: string;
}

export function startingValues(client: Client, subject: FormSubject): GrantValues {
  const { lockIds, grant, personId } = subject;
  const { locks, grants } = client.store.getState();
  const lock = grant && locks.get(grant.lock_id);
  if (grant && lock) return valuesOf(grant, client.grants.pinOf(grant.id), lock.time_zone);
  const person = personId ? selectPerson(grants, personId) : undefined;
  const pin = person && familiarPin(client, person, lockIds);
  return {
    ...BLANK_VALUES,
    ...personValues(person),
    pin: pin ?? client.grants.generatePin(lockIds),
  };
}
