import { PIN_LENGTH, sharedValue } from "@smartlock/domain";
import { sortBy, union } from "es-toolkit";
import { openSecret } from "../keys/personSecrets";
import { mapInSlices } from "../platform/slices";
import { transacting, type ActionContext } from "./context";
import { addDoorsToMainPass, editPass, extendPerson, revokePass } from "./editPass";
import { editPerson, pausePerson, resumePerson, revokePerson } from "./editPerson";
import { giveAccess } from "./givePass";
import { editingPeople, editPeople, namingPerson, type PeopleEdit } from "./peopleEdit";
import type { PassActions, PeopleActions } from "./peopleTypes";
import type { PersonEdit } from "./personEdit";
import { PinIndex } from "./pins";

function pinOfPerson({ db, keyring, ownedLock }: ActionContext, personId: string): string | null {
  const person = db.tables.person.get(personId);
  if (person) {
    const pin = sharedValue(person, "pin");
    return pin && openSecret(keyring, pin.sealed);
  }
  const withPin = db.tables.grant
    .ofPerson(personId)
    .filter(
      ({ revoked, once, pin_length }) =>
        !revoked && !once && pin_length && pin_length <= PIN_LENGTH.max
    );
  const newest = sortBy(withPin, [({ stamps }) => stamps.pin]).at(-1);
  return newest ? keyring.openPin(ownedLock(newest.lock_id), newest) : null;
}

export function createPeopleActions(current: () => ActionContext): PeopleActions {
  const change = transacting(current);
  const withResult = editingPeople(current);
  const editEach = (
    personIds: string[],
    work: (edit: PersonEdit, people: PeopleEdit) => void
  ): Promise<string[]> =>
    change((context, tx) =>
      editPeople(context, tx, (people) =>
        mapInSlices(context.ports.clock, personIds, (id) => {
          const edit = people.of(id);
          namingPerson(edit, personIds.length, () => work(edit, people));
        })
      )
    );
  return {
    give: (items) =>
      withResult((people) =>
        mapInSlices(people.context.ports.clock, items, (item) => giveAccess(people, item))
      ),
    edit: (personId, changes) =>
      editEach([personId], (edit, people) => editPerson(people, edit, changes)),
    pause: (personIds) => editEach(personIds, pausePerson),
    resume: (personIds) => editEach(personIds, resumePerson),
    revoke: (personIds) => editEach(personIds, revokePerson),
    extend: (personIds, to, only) => editEach(personIds, (edit) => extendPerson(edit, to, only)),
    addDoors: (personIds, doors) => editEach(personIds, (edit) => addDoorsToMainPass(edit, doors)),
    pinOf: (personId) => pinOfPerson(current(), personId),

    pinProblem(personId, lockIds, pin) {
      const context = current();
      const own = context.db.tables.grant
        .ofPerson(personId ?? "")
        .filter(({ revoked }) => !revoked);
      const all = union(
        lockIds,
        own.map(({ lock_id }) => lock_id)
      );
      return new PinIndex(context).problem(all, pin, personId ? [personId] : []);
    },
  };
}

export function createPassActions(current: () => ActionContext): PassActions {
  const change = transacting(current);
  const editOne = (personId: string, work: (edit: PersonEdit) => void): Promise<string[]> =>
    change((context, tx) => editPeople(context, tx, (people) => work(people.of(personId))));
  return {
    edit: ({ person_id, ids }, changes) =>
      editOne(person_id, (edit) => editPass(edit, ids, changes)),
    revoke: ({ person_id, ids }) => editOne(person_id, (edit) => revokePass(edit, ids)),
  };
}
