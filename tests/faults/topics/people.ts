import assert from "node:assert/strict";
import { findPerson, sameAccessAs } from "@smartlock/client";
import { layersOf } from "@smartlock/domain";
import { byOwner, grantsOn } from "../actors";
import { inForce } from "../grantValues";
import { PINS, someSchedule, TAGS } from "./access";

const someLockIds = ({ dice, locks }, phone) =>
  dice
    .sample(
      locks.filter((lock) => phone.lock(lock)),
      1 + dice.below(3)
    )
    .map(({ id }) => id);

const somePass = (history, phone) => ({
  lock_ids: someLockIds(history, phone),
  schedule: someSchedule(history),
});

function tellSaved(history, phone, personId) {
  if (phone.isDead) return;
  history.tell("savedPerson", phone, phone.state.people.get(personId));
  for (const lock of history.locks) {
    for (const { id, person_id } of grantsOn(phone, lock))
      if (person_id === personId) history.tell("saved", lock, phone, id);
  }
}

/** Each takes the client, the person's view, and what the step knows. */
const EDITS = {
  pausePerson: ({ people }, { id, paused }) => (paused ? people.resume([id]) : people.pause([id])),
  revokePerson: ({ people }, { id }) => people.revoke([id]),
  newPin: ({ people, grants }, { id, lock_ids }) =>
    people.edit(id, { pin: grants.generatePin(lock_ids) }),
  extend: ({ people }, { id }, { history }) => people.extend([id], someSchedule(history).to),
  addDoors: ({ people }, { id }, { history, phone }) =>
    people.addDoors([id], { lock_ids: someLockIds(history, phone) }),
  addStay: ({ people }, { id }, { history, phone }) =>
    people.give([{ person: { id }, passes: [somePass(history, phone)] }]),
  giveAgain: ({ people }, person) =>
    people.give([{ person: { id: person.id }, passes: sameAccessAs(person) }]),
  revokePass: ({ passes }, person, { dice }) => passes.revoke(dice.pick(person.passes)),
  editPass: ({ passes }, person, { history, dice, lock }) =>
    passes.edit(
      dice.pick(person.passes),
      dice.pick([
        { schedule: someSchedule(history) },
        { methods: dice.sample(["pin", "nfc", "ble"], 1 + dice.below(3)) },
        { remove_lock_ids: [lock.id] },
      ])
    ),
  async replaceTag({ people, grants }, { id, credentials }, { dice, lock }) {
    if (credentials.length > 0)
      return people.edit(id, { remove_credentials: credentials.flatMap(({ ids }) => ids) });
    const options = { person_id: id, onReady: () => lock.door.tag(dice.pick(TAGS)) };
    return people.edit(id, {
      add_credentials: [await grants.enrol(lock.id, "nfc", "Tag", options)],
    });
  },
};

async function editPerson(history, lock, phone, personId) {
  const { dice, trace } = history;
  const person = !phone.isDead && phone.lock(lock) && findPerson(phone.state, personId);
  if (!person) return;
  const name = dice.pick(Object.keys(EDITS));
  trace.push(`(${name})`);
  await EDITS[name](phone.client, person, { history, dice, lock, phone });
  tellSaved(history, phone, personId);
}

/** Mostly the same one, since faults hide where several edits meet. */
function somePersonId({ dice }, lock, phone) {
  const ids = grantsOn(phone, lock)
    .map(({ person_id }) => person_id)
    .sort();
  return dice.chance(0.6) ? ids[0] : dice.pick(ids);
}

/** Both of the owner's devices edit one person, at least one of them offline. */
function editApart(history, lock) {
  const { dice, owners, start } = history;
  const personId = somePersonId(history, lock, owners[0]);
  dice.pick(owners).setOnline(false);
  for (const phone of owners) start(editPerson(history, lock, phone, personId));
}

const givePass = byOwner(async (history, _, phone) => {
  const person = { name: "Someone", pin: history.dice.pick([...PINS, undefined]) };
  const [given] = await phone.client.people.give([{ person, passes: [somePass(history, phone)] }]);
  tellSaved(history, phone, given.person_id);
});

const newest = (name, layers) =>
  layers
    .flatMap(({ fields }) => fields[name] ?? [])
    .reduce((a, b) => (a?.stamp > b.stamp ? a : b), undefined);

/** From the person's record to the lock's flash, without the grant that lies between them. */
function assertRowObeys(row, phone, person, pass, door) {
  const given = door.grants[row.grant];
  const isEnded =
    pass.revoked ||
    pass.made_under < (person.fields.revoked?.stamp ?? "") ||
    [door.fields.revoked?.stamp, ...Object.values(door.grants)].some((stamp) => stamp > given);
  assert.ok(!isEnded, "A revoked person, pass or door is on the lock");
  const layers = [person, pass, door];
  if (newest("person_paused", layers)?.value) assert.ok(row.paused, "A paused person opens");
  const pin = newest("pin", layers);
  if (row.code && pin === person.fields.pin && pin?.stamp >= row.stamps.pin)
    assert.equal(row.code, phone.client.people.pinOf(person.id), "A door has an old PIN");
  for (const name of ["schedule", "paused"])
    assert.ok(
      !(newest(name, layers)?.value && newest(name, layers).stamp > row.stamps[name]),
      `A door is behind in ${name}`
    );
  if (newest("pin_off", layers)?.value) assert.equal(row.code, null, "A PIN that is off opens");
  for (const [id, { removed_at, uid_enc }] of Object.entries(person.credentials)) {
    if (removed_at !== undefined) assert.ok(!row.credentials.includes(id), "A lost tag opens");
    else if (uid_enc && !newest("nfc_off", layers)?.value)
      assert.ok(row.credentials.includes(id), "A door lacks the person's tag");
  }
}

function assertKept(final, saved) {
  assert.ok(final, "A saved person is missing");
  for (const [name, { stamp }] of Object.entries(saved.fields))
    assert.ok(final.fields[name]?.stamp >= stamp, `A person's ${name} was lost`);
  for (const [id, { revoked }] of Object.entries(saved.passes))
    assert.ok(final.passes[id]?.revoked >= revoked, "A pass or its revocation was lost");
  assert.ok(layersOf(final).length >= layersOf(saved).length, "A door was lost");
}

/** People and passes: each edit reaches all of a person's doors, whichever device knew of them. */
export function people() {
  const saves = [];
  return {
    steps: {
      givePass: [3, givePass],
      editPerson: [
        14,
        byOwner((history, lock, phone) =>
          editPerson(history, lock, phone, somePersonId(history, lock, phone))
        ),
      ],
      editApart: [8, editApart],
    },

    savedPerson({ email }, person) {
      if (person) saves.push({ email, person });
    },

    checkEnd(lock, [first, ...others]) {
      const records = new Map(first.state.people);
      for (const phone of others) assert.deepEqual(new Map(phone.state.people), records);
      for (const { email, person } of saves)
        if (email === first.email) assertKept(records.get(person.id), person);
      for (const row of lock.flash.rows.values()) {
        if (row.slot === null || row.suspended || !first.grant(row.grant)) continue;
        for (const person of records.values()) {
          for (const pass of Object.values(person.passes)) {
            const door = pass.doors[lock.id];
            if (door?.grants[row.grant]) assertRowObeys(inForce(row), first, person, pass, door);
          }
        }
      }
    },
  };
}
