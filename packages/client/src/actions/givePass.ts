import {
  accept,
  emailSchema,
  idSchema,
  isPassRevoked,
  isSameSchedule,
  lockCan,
  methodSchema,
  passSourceSchema,
  pinSchema,
  Refusal,
  resolveSchedule,
  ZERO_STAMP,
  type Method,
  type Pass,
  type Schedule,
} from "@smartlock/domain";
import { groupBy, union, uniq } from "es-toolkit";
import { sealPersonPin } from "../keys/personSecrets";
import type { GrantPlace } from "../rules/copyToGrants";
import { requireMethods } from "../rules/lockMethods";
import { editPerson } from "./editPerson";
import { giveDoor, refuseIfOversized, setGroups, shareInstantCode } from "./passDoors";
import type { PeopleEdit } from "./peopleEdit";
import type { AccessToGive, Given, PassDraft } from "./peopleTypes";
import type { PersonEdit } from "./personEdit";
import { ensurePin, noMethod, shareAdoptedValues } from "./switchMethods";

const optionalIdSchema = idSchema.optional();

export function giveAccess(people: PeopleEdit, { person: changes, passes }: AccessToGive): Given {
  const edit = people.ofOrNew(accept(optionalIdSchema, changes.id, "person"));
  // A pause does not outlive the access that it paused.
  if (edit.person.fields.person_paused?.value && edit.doors().length === 0) {
    edit.set(edit.person, "person_paused", false);
  }
  editPerson(people, edit, changes);
  const places = passes.flatMap((draft) => givePass(edit, draft));
  return {
    person_id: edit.person.id,
    pass_ids: uniq(places.map(({ passId }) => passId)),
    grant_ids: places.map(({ grant }) => grant.id),
  };
}

/** Returns a door for each lock of the draft, in its order. */
function givePass(edit: PersonEdit, draft: PassDraft): GrantPlace[] {
  const { context, person } = edit;
  const lockIds = uniq(draft.lock_ids);
  if (lockIds.length === 0) throw new Refusal("invalid", "Choose at least one lock.", "locks");
  if (draft.methods?.length === 0) throw noMethod();
  const current = edit.currentDoors();
  const paused = current.length > 0 && current.every(({ door }) => door.fields.paused?.value);
  const standsApart =
    draft.id || draft.own_pin || draft.source || draft.seeds || draft.schedule.once;
  const hadAt = groupBy(standsApart ? [] : edit.doors(), ({ grant }) => grant.lock_id);

  const passIds = new Map<string, string>();
  const added: GrantPlace[] = [];
  const places = lockIds.map((lockId) => {
    const zone = context.ownedLock(lockId).time_zone;
    const schedule = resolveSchedule(draft.schedule, zone);
    const had = hadAt[lockId]?.find((place) => isSameSchedule(edit.scheduleAt(place), schedule));
    if (had) return had;
    const firstId = draft.id ?? (edit.isIdSpare ? person.id : undefined);
    const passId =
      passIds.get(zone) ??
      startPass(edit, draft, schedule, passIds.size === 0 ? firstId : undefined);
    passIds.set(zone, passId);
    added.push(giveDoor(edit, passId, lockId, { paused, seed: draft.seeds?.[lockId] }));
    return added.at(-1)!;
  });
  const [seed] = added.flatMap(({ grant }) => draft.seeds?.[grant.lock_id] ?? []);
  const withoutCode = added.filter(({ grant }) => !grant.instant);
  if (seed) shareInstantCode(edit, withoutCode, seed);

  if (draft.group_ids?.length) {
    const ids = uniq([...added, ...places].map(({ passId }) => passId));
    const followed = ids.flatMap((id) => person.passes[id]!.fields.group_ids?.value ?? []);
    setGroups(edit, ids, union(followed, draft.group_ids));
  }
  shareAdoptedValues(edit);
  const needsPin = (place: GrantPlace): boolean =>
    draft.methods
      ? draft.methods.includes("pin") && !edit.hasValueAt(place, "pin")
      : usableMethods(edit, place).length === 0;
  if (added.some(needsPin)) ensurePin(edit, lockIds);
  for (const place of added) requireUsableMethod(edit, place);
  refuseIfOversized(edit);
  return places;
}

export function newPass({ person }: PersonEdit, id: string, fields: Pass["fields"]): Pass {
  const made_under = person.fields.revoked?.stamp ?? ZERO_STAMP;
  return (person.passes[id] = { made_under, revoked: false, fields, doors: {} });
}

function startPass(
  edit: PersonEdit,
  draft: PassDraft,
  schedule: Schedule,
  chosenId?: string
): string {
  const { context, person } = edit;
  const id = accept(idSchema, chosenId ?? context.newId(), "pass");
  const known = person.passes[id];
  if (known && isPassRevoked(person, known)) throw passRevoked();
  const pass = known ?? newPass(edit, id, {});
  edit.set(pass, "schedule", schedule);
  // Under the zero stamp a switch is never sent: the door is not given that method's value at all.
  for (const method of methodSchema.options) {
    if (draft.methods?.includes(method) === false)
      pass.fields[`${method}_off`] ??= { value: true, stamp: ZERO_STAMP };
  }
  if (draft.own_pin)
    edit.set(pass, "pin", sealPersonPin(context.keyring, accept(pinSchema, draft.own_pin, "pin")));
  if (draft.own_invite_email)
    edit.set(pass, "ble", accept(emailSchema, draft.own_invite_email, "invite_email"));
  if (draft.source) edit.set(pass, "source", accept(passSourceSchema, draft.source, "source"));
  return id;
}

export const passRevoked = (): Refusal =>
  new Refusal("revoked", "Revoked access cannot be changed. Give access again.");

function methodsAt(edit: PersonEdit, place: GrantPlace): Method[] {
  return methodSchema.options.filter((method) => edit.opensBy(place, method));
}

function usableMethods(edit: PersonEdit, place: GrantPlace): Method[] {
  const lock = edit.context.ownedLock(place.grant.lock_id);
  return methodsAt(edit, place).filter((method) => lockCan(lock, method));
}

/** A lock gets those of a pass's methods that it has, and is refused only if that leaves none. */
export function requireUsableMethod(edit: PersonEdit, place: GrantPlace): void {
  if (usableMethods(edit, place).length > 0) return;
  requireMethods(edit.context.ownedLock(place.grant.lock_id), methodsAt(edit, place));
}
