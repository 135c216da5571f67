/** Steps that the stories about people and passes share. */
import { findPerson } from "@smartlock/client";
import { ALWAYS } from "../support/phone";
import { scene } from "../support/scene";

export const PIN = "482915";
export const NEW_PIN = "730164";

/** An owner with three doors. It is Monday 1 March 2027, 10:00 at each. */
export async function school(options) {
  const { world, owner, lock: hall } = await scene(options);
  const [lab, gym] = [await owner.pair("Lab"), await owner.pair("Gym")];
  return { world, owner, hall, lab, gym, locks: [hall, lab, gym] };
}

export const idsOf = (locks) => locks.map(({ id }) => id);
export const personOf = (phone, id) => findPerson(phone.state, id);
export const grantAt = (phone, id, lock) =>
  personOf(phone, id).grants.find(({ lock_id, revoked }) => lock_id === lock.id && !revoked);

export const pinOpens = (locks, pin = PIN) => locks.map(({ door }) => door.keypad(pin));
export const tagOpens = (locks, uid) => locks.map(({ door }) => door.tag(uid));

/** Returns the person's id. */
export async function givePass(phone, person, locks, { schedule, ...draft } = {}) {
  const pass = { lock_ids: idsOf(locks), schedule: { ...ALWAYS, ...schedule }, ...draft };
  const [{ person_id }] = await phone.act(({ people }) =>
    people.give([{ person, passes: [pass] }])
  );
  return person_id;
}

export const giveAda = (phone, locks, draft) =>
  givePass(phone, { name: "Ada", pin: PIN }, locks, draft);

export const editPerson = (phone, id, changes) =>
  phone.act(({ people }) => people.edit(id, changes));

/** As the app's "New PIN" does. Returns the PIN. */
export async function newPin(phone, id) {
  const pin = phone.client.grants.generatePin(personOf(phone, id).lock_ids);
  await editPerson(phone, id, { pin });
  return pin;
}

/** Edits the person's first pass. */
export const editPass = (phone, id, changes) =>
  phone.act(({ passes }) => passes.edit(personOf(phone, id).passes[0], changes));

export const editAtDoor = (phone, id, lock, changes) =>
  phone.act(({ grants }) => grants.edit([grantAt(phone, id, lock).id], changes));

export const revokeAtDoor = (phone, id, lock) =>
  phone.act(({ grants }) => grants.revoke([grantAt(phone, id, lock).id]));

export const addDoors = (phone, id, locks) =>
  phone.act(({ people }) => people.addDoors([id], { lock_ids: idsOf(locks) }));

/** `verb` is pause, resume or revoke. */
export const everywhere = (phone, verb, ...ids) => phone.act(({ people }) => people[verb](ids));

export async function addTag(phone, id, lock, uid) {
  const options = { person_id: id, onReady: () => lock.door.tag(uid) };
  const tag = await phone.act(({ grants }) => grants.enrol(lock.id, "nfc", "Fob", options));
  await editPerson(phone, id, { add_credentials: [tag] });
  return tag.id;
}
