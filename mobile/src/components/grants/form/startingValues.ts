import {
  findPerson,
  suggestedPin,
  usualTimes,
  type Client,
  type GrantView,
  type PersonView,
} from "@smartlock/client";
import { methodsOf } from "../methods";
import { BLANK_VALUES, valuesOf, type GrantValues } from "./grantValues";
import { ALWAYS_VALUES, renewedValues } from "./scheduleValues";

/** New access for someone known starts from what they have, so that no limit is dropped unseen. */
export function newAccessValues(
  client: Client,
  person: PersonView | undefined,
  lockIds: string[]
): GrantValues {
  const blank = { ...BLANK_VALUES, pin: suggestedPin(client, person, lockIds) };
  if (!person) return blank;
  const usual = usualTimes(client, person, lockIds);
  const methods = methodsOf(person).filter((method) => method !== "fingerprint");
  return {
    ...blank,
    personId: person.id,
    name: person.name,
    contact: person.contact ?? "",
    inviteEmail: person.invite_email ?? "",
    // A tag that only one lock has read cannot open another.
    ...withMethods(methods.filter((method) => method !== "nfc" || sharedTags(person).length > 0)),
    schedule: usual ? renewedValues(usual.times, usual.time_zone, client.now()) : ALWAYS_VALUES,
  };
}

function withMethods(methods: GrantValues["methods"]): Partial<GrantValues> {
  return methods.length > 0 ? { methods } : {};
}

/** The labels of the tags that open any door the person is given. */
export function sharedTags(person: PersonView | undefined): string[] {
  const tags = person?.credentials.filter(({ everywhere, removed }) => everywhere && !removed);
  return tags?.map(({ label }) => label) ?? [];
}

export interface FormSubject {
  lockIds: string[];
  /** The lock whose editor this is, where tags and fingers are enrolled. */
  atLockId?: string;
  /** The grant to edit. */
  grant?: GrantView;
  /** The grants at other doors that an edit of its times also changes. */
  alsoEdited?: GrantView[];
  /** For a new grant: the person to begin with. */
  personId?: string;
  /** For a new grant: the times to begin with, in place of that person's usual ones. */
  schedule?: GrantValues["schedule"];
}

export function startingValues(client: Client, subject: FormSubject): GrantValues {
  const { lockIds, grant, personId = grant?.person_id, schedule } = subject;
  const state = client.store.getState();
  const person = personId ? findPerson(state, personId) : undefined;
  const lock = grant && state.locks.get(grant.lock_id);
  if (!grant || !lock)
    return { ...newAccessValues(client, person, lockIds), ...(schedule && { schedule }) };
  const values = valuesOf(grant, client.grants.pinOf(grant.id), lock.time_zone);
  return { ...values, inviteEmail: grant.invite_email ?? person?.invite_email ?? "" };
}
