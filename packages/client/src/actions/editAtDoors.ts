/** The Grant editor's changes, which name doors, as changes to people and passes. */
import {
  accept,
  admitsMore,
  amendSchedule,
  appUserOf,
  emailSchema,
  isExpired,
  isSameSchedule,
  methodSchema,
  pinSchema,
  Refusal,
  resolveSchedule,
  sharedValue,
  type Credential,
  type GrantRecord,
  type Method,
  type ScheduleDraft,
} from "@smartlock/domain";
import { compact, groupBy, intersection, uniq } from "es-toolkit";
import { sealSecret } from "../keys/personSecrets";
import type { GrantPlace } from "../rules/copyToGrants";
import { grantsInPlay } from "../rules/grantsInPlay";
import { requireMethods } from "../rules/lockMethods";
import { writeSchedules } from "./editPass";
import { editPerson } from "./editPerson";
import { giveAccess } from "./givePass";
import type { PeopleEdit } from "./peopleEdit";
import type { PersonEdit } from "./personEdit";
import { noMethod, setMethods, supplyValues, switchMethod } from "./switchMethods";
import type { GrantChanges, GrantDraft } from "./types";

function methodsNamed(
  pin: string | null | undefined,
  email: string | null | undefined,
  credentials: Credential[] = []
): Method[] {
  const named = compact<Method | false>([
    typeof pin === "string" && "pin",
    typeof email === "string" && "ble",
  ]);
  return uniq([...named, ...credentials.map(({ kind }) => kind)]);
}

/** The grant that makes this draft needless: the person's for all of its times, or their account's. */
export function existingGrant(
  people: PeopleEdit,
  lockId: string,
  draft: GrantDraft
): GrantRecord | undefined {
  const { context } = people;
  const now = context.now();
  const wanted = resolveSchedule(draft.schedule, context.ownedLock(lockId).time_zone);
  const edit = draft.person_id ? people.ofOrNew(draft.person_id) : undefined;
  const own = edit
    ?.currentDoors()
    .find(
      (place) => place.grant.lock_id === lockId && !admitsMore(wanted, edit.scheduleAt(place), now)
    );
  const email = draft.invite_email?.trim().toLowerCase();
  if (own || !email) return own && { ...own.grant, holder_name: edit!.name };
  return grantsInPlay(context, context.ownedLock(lockId)).find(
    (grant) =>
      appUserOf(grant) === email &&
      grant.person_id !== draft.person_id &&
      !grant.revoked &&
      !isExpired(grant, now)
  );
}

/** A PIN or account other than the one that the person uses elsewhere is for these doors only. */
export function giveDraft(people: PeopleEdit, lockIds: string[], draft: GrantDraft): string[] {
  const { context } = people;
  const pin = accept(pinSchema.nullable(), draft.pin, "pin");
  const email = accept(emailSchema.nullable(), draft.invite_email, "invite_email");
  const named = methodsNamed(pin, email, draft.credentials);
  if (draft.seeds && !pin) named.push("pin");
  if ((draft.methods ?? named).length === 0) throw noMethod();
  for (const id of lockIds) requireMethods(context.ownedLock(id), named);

  const known = draft.person_id ? people.ofOrNew(draft.person_id) : undefined;
  const hasDoors = !!known && known.currentDoors().length > 0;
  const usedPin = known && sharedValue(known.person, "pin");
  const usedEmail = known && sharedValue(known.person, "ble");
  const isPinSame = !!pin && usedPin?.sealed === sealSecret(context.keyring, pin);
  const isPinOwn = draft.schedule.once || hasDoors;
  const newPin = (!isPinSame && pin) || undefined;
  const newEmail = (email !== usedEmail && email) || undefined;
  const person = {
    id: draft.person_id,
    name: draft.holder_name,
    contact: draft.contact ?? undefined,
    pin: isPinOwn ? undefined : newPin,
    invite_email: hasDoors ? undefined : newEmail,
    add_credentials: draft.credentials?.map((credential) => ({
      lock_id: lockIds[0],
      ...credential,
    })),
  };
  const pass = {
    lock_ids: lockIds,
    schedule: draft.schedule,
    methods: draft.methods ?? uniq<Method>([...named, "nfc", "fingerprint"]),
    seeds: draft.seeds,
    own_pin: isPinOwn ? newPin : undefined,
    own_invite_email: hasDoors ? newEmail : undefined,
  };
  return giveAccess(people, { person, passes: [pass] }).grant_ids;
}

export function editAtDoors(
  people: PeopleEdit,
  edit: PersonEdit,
  places: GrantPlace[],
  changes: GrantChanges
): void {
  const { pin, invite_email, add_credentials, remove_credentials } = changes;
  const named = methodsNamed(pin, invite_email, add_credentials);
  const [first, ...rest] = places as [GrantPlace, ...GrantPlace[]];
  const { lock_id } = first.grant;
  requireMethods(edit.context.ownedLock(lock_id), named);
  // The other doors follow what is switched at the first, and keep their own choice of the rest.
  const { methods } = changes;
  const switched = methodSchema.options.filter(
    (method) => methods && methods.includes(method) !== edit.opensBy(first, method)
  );
  const withdrawn = compact<"pin" | "ble" | false>([
    pin === null && "pin",
    invite_email === null && "ble",
  ]);
  const others = edit.doors().filter(({ grant }) => !places.some((place) => place.grant === grant));
  // What no other door uses is cleared, which frees it for someone else. Otherwise it is switched off.
  const isUsedElsewhere = (method: Method): boolean =>
    others.some((place) => edit.opensBy(place, method));
  for (const method of withdrawn.filter(isUsedElsewhere))
    switchMethod(edit, places, "door", method, false);
  for (const method of named) switchMethod(edit, places, "door", method, true);

  editPerson(people, edit, {
    name: changes.holder_name,
    contact: changes.contact,
    pin: pin === null && isUsedElsewhere("pin") ? undefined : pin,
    invite_email: invite_email === null && isUsedElsewhere("ble") ? undefined : invite_email,
    add_credentials: add_credentials?.map((credential) => ({ lock_id, ...credential })),
    remove_credentials,
  });
  supplyValues(edit, places, named);
  if (methods) {
    setMethods(edit, [first], "door", methods);
    for (const method of switched)
      switchMethod(edit, rest, "door", method, methods.includes(method));
    supplyValues(edit, rest, intersection(switched, methods));
  }
  const hasNoMethod = (place: GrantPlace): boolean =>
    !methodSchema.options.some((method) => edit.opensBy(place, method));
  if (withdrawn.length > 0 && !changes.paused && places.some(hasNoMethod)) throw noMethod();
  if (changes.schedule) setDoorSchedules(edit, places, changes.schedule);
  if (changes.paused !== undefined) pauseDoors(edit, places, changes.paused, others.length === 0);
}

/** All doors of a pass change the pass. Fewer become exceptions to it. */
function setDoorSchedules(
  edit: PersonEdit,
  doors: GrantPlace[],
  draft: Partial<ScheduleDraft>
): void {
  for (const [passId, places] of Object.entries(groupBy(doors, (place) => place.passId))) {
    const wanted = places.map((place) =>
      amendSchedule(
        edit.scheduleAt(place),
        draft,
        edit.context.ownedLock(place.grant.lock_id).time_zone
      )
    );
    if (places.length === edit.doors([passId]).length) {
      writeSchedules(edit, places, wanted[0]!, wanted);
      continue;
    }
    places.forEach((place, index) => {
      if (!isSameSchedule(edit.scheduleAt(place), wanted[index]!))
        edit.set(place.door, "schedule", wanted[index]!);
    });
  }
}

function pauseDoors(
  edit: PersonEdit,
  places: GrantPlace[],
  paused: boolean,
  areAllDoors: boolean
): void {
  if (!paused && edit.person.fields.person_paused?.value) {
    if (!areAllDoors)
      throw new Refusal("paused", `${edit.name} is paused at every door. Resume the person first.`);
    edit.set(edit.person, "person_paused", false);
  }
  for (const place of places) {
    const isSo =
      edit.isSetAt(place, "paused") === paused && !!place.door.fields.paused?.value === paused;
    if (!isSo) edit.set(place.door, "paused", paused);
    // A pause of the person by the lock's previous owner.
    if (!paused && edit.isSetAt(place, "person_paused"))
      edit.set(place.door, "person_paused", false);
  }
}
