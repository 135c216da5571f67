import {
  accept,
  contactSchema,
  CREDENTIAL_LIMITS,
  credentialSchema,
  emailSchema,
  isExpired,
  noteSchema,
  personNameSchema,
  pinSchema,
  Refusal,
  listedGrantIds,
  sharedValue,
  type Credential,
  type PersonRecord,
} from "@smartlock/domain";
import { findKey, omit } from "es-toolkit";
import { withChangeTime } from "../rules/stamping";
import type { StorageContext } from "../storage/context";
import type { PeopleEdit } from "./peopleEdit";
import type { PersonChanges } from "./peopleTypes";
import type { PersonEdit } from "./personEdit";
import { setPin } from "./replacePins";
import { switchMethod, switchOnIfNowhere } from "./switchMethods";

const MOST_CREDENTIALS_EVER = CREDENTIAL_LIMITS.ever / 2;
const contactOrNoneSchema = contactSchema.nullable();
const pinOrNoneSchema = pinSchema.nullable();

export function editPerson(people: PeopleEdit, edit: PersonEdit, changes: PersonChanges): void {
  const { person, context } = edit;
  function setText<Name extends "name" | "contact" | "note">(
    name: Name,
    value: string | null
  ): void {
    if (person.fields[name]?.value !== value) edit.set<Name>(person, name, value);
  }
  const isNew = !edit.name;
  if (isNew || changes.name !== undefined)
    setText("name", accept(personNameSchema, changes.name, "holder_name"));
  if (isNew || changes.contact !== undefined) {
    setText("contact", accept(contactOrNoneSchema, changes.contact?.trim() || null, "contact"));
  }
  if (changes.note !== undefined) setText("note", accept(noteSchema, changes.note, "note"));
  if (changes.invite_email !== undefined)
    setAccount(edit, accept(emailSchema.nullable(), changes.invite_email, "invite_email"));
  if (changes.pin !== undefined) setPin(edit, accept(pinOrNoneSchema, changes.pin, "pin"));
  for (const id of changes.remove_credentials ?? []) {
    const credential = person.credentials[id] ?? credentialOfGrants(edit, id);
    if (credential) person.credentials[id] = { removed_at: context.now(), ...credential };
  }
  for (const credential of changes.add_credentials ?? []) {
    addCredential(people, edit, accept(credentialSchema, credential, "credentials"));
  }
}

/** A grant can come from the server before its person's record does. */
function credentialOfGrants(
  { grants }: PersonEdit,
  id: string
): PersonRecord["credentials"][string] | undefined {
  const found = [...grants.values()]
    .flatMap(({ credentials }) => credentials)
    .find((each) => each.id === id);
  return found && omit(found, ["id", "removed", "uid_enc"]);
}

function setAccount(edit: PersonEdit, email: string | null): void {
  const differsAtADoor = edit
    .doors()
    .some(({ grant }) => grant.invite_email && grant.invite_email !== email);
  if (differsAtADoor || sharedValue(edit.person, "ble") !== email)
    edit.set(edit.person, "ble", email);
  if (email) switchOnIfNowhere(edit, "ble");
}

/** Refuses a tag that opens, or will open, for someone else. Returns those who have it and no access. */
export function formerHoldersOfTag(
  context: StorageContext,
  uidEnc: string,
  personId?: string
): { personId: string; credentialId: string }[] {
  const { person: people, grant: grants } = context.db.tables;
  return people.where("tag", uidEnc).flatMap(({ id, credentials, fields }) => {
    const credentialId = findKey(
      credentials,
      (each) => each.uid_enc === uidEnc && each.removed_at === undefined
    );
    if (!credentialId || id === personId) return [];
    if (grants.ofPerson(id).some((grant) => !grant.revoked && !isExpired(grant, context.now()))) {
      throw new Refusal(
        "in_use",
        `This tag is already in use by ${fields.name?.value}.`,
        "credentials"
      );
    }
    return { personId: id, credentialId };
  });
}

/** What a new or reset lock lacks, and this stands in for: any finger, or a tag of the same label. */
function supersededBy(edit: PersonEdit, { kind, label, lock_id }: Credential): string[] {
  return edit
    .doors()
    .flatMap(({ grant }) => (grant.lock_id === lock_id && grant.held?.missing) || [])
    .filter((id) => {
      const lost = edit.person.credentials[id];
      return (
        lost?.kind === kind && !lost.uid_enc && (kind === "fingerprint" || lost.label === label)
      );
    });
}

function addCredential(people: PeopleEdit, edit: PersonEdit, credential: Credential): void {
  const { person, context } = edit;
  const { id, kind, uid_enc, lock_id, replaces } = credential;
  const own = Object.values(person.credentials);
  if (person.credentials[id]) return;
  if (uid_enc && own.some((each) => each.uid_enc === uid_enc && each.removed_at === undefined))
    return;
  // Every lock gets the tags, and the fingers that it read itself.
  if (
    own.filter((each) => each.uid_enc || each.lock_id === lock_id).length >= MOST_CREDENTIALS_EVER
  ) {
    const message = `One person can have ${MOST_CREDENTIALS_EVER} tags and fingers on a lock over time.`;
    throw new Refusal("invalid", message, "credentials");
  }
  person.credentials[id] = omit(credential, ["id", "removed", "replaces"]);
  editPerson(people, edit, { remove_credentials: supersededBy(edit, credential) });
  if (!uid_enc) {
    return switchMethod(
      edit,
      edit.doors().filter(({ grant }) => grant.lock_id === lock_id),
      "door",
      kind,
      true
    );
  }
  if (replaces) editPerson(people, edit, { remove_credentials: [replaces] });
  for (const { personId, credentialId } of formerHoldersOfTag(context, uid_enc, person.id)) {
    editPerson(people, people.of(personId), { remove_credentials: [credentialId] });
  }
  if (own.some((each) => each.uid_enc)) switchOnIfNowhere(edit, "nfc");
  else switchMethod(edit, edit.doors(), "pass", "nfc", true);
}

export function pausePerson(edit: PersonEdit): void {
  const isPaused = edit.doors().every((place) => edit.isSetAt(place, "person_paused"));
  if (!isPaused || !edit.person.fields.person_paused?.value)
    edit.set(edit.person, "person_paused", true);
}

export function resumePerson(edit: PersonEdit): void {
  const doors = edit.doors();
  const isPaused =
    edit.person.fields.person_paused?.value ||
    doors.some((place) => edit.isSetAt(place, "person_paused"));
  if (isPaused) edit.set(edit.person, "person_paused", false);
  // A door that was paused by itself stays so, unless the person would then still open nothing.
  if (isPaused && !edit.currentDoors().every(({ door }) => door.fields.paused?.value)) return;
  for (const place of doors)
    if (edit.isSetAt(place, "paused")) edit.set(place.door, "paused", false);
}

export function revokePerson(edit: PersonEdit): void {
  const listed = new Set(listedGrantIds(edit.person));
  edit.set(edit.person, "revoked", true);
  for (const pass of Object.values(edit.person.passes)) pass.revoked = true;
  for (const { id } of edit.grants.values()) if (!listed.has(id)) revokeGrant(edit, id);
}

/** Also works on a grant that no pass lists, because it is not trusted. */
export function revokeGrant({ context, grants }: PersonEdit, grantId: string): void {
  const grant = grants.get(grantId)!;
  if (!grant.revoked) grants.set(grantId, withChangeTime(context, { ...grant, revoked: true }));
}
