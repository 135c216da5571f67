import { listedGrantIds, Refusal, type GrantRecord, type PersonRecord } from "@smartlock/domain";
import { cloneDeep, isEqual, once } from "es-toolkit";
import { isGrantProven } from "../keys/proofs";
import { mapInSlices } from "../platform/slices";
import { adoptGrant } from "../rules/adoption";
import { copyToGrants } from "../rules/copyToGrants";
import { grantsOfPerson } from "../rules/repairGrants";
import type { Transaction } from "../storage/database";
import { transacting, type ActionContext } from "./context";
import { GrantChecks } from "./grantChecks";
import { replaceRevivedPin } from "./lostPins";
import { PersonEdit } from "./personEdit";
import { PinIndex } from "./pins";

/** In a change to several people, a refusal must say whom it is about. */
export function namingPerson({ name }: PersonEdit, peopleCount: number, work: () => void): void {
  try {
    work();
  } catch (error) {
    if (peopleCount === 1 || !(error instanceof Refusal) || error.message.startsWith(name))
      throw error;
    throw new Refusal(error.code, `${name}: ${error.message}`, error.field);
  }
}

const blankPerson = (id: string): PersonRecord => ({ id, fields: {}, credentials: {}, passes: {} });

/** The people that one transaction changes. */
export class PeopleEdit {
  readonly pins: PinIndex;
  private readonly edits = new Map<string, PersonEdit>();
  private readonly listedByAnyone = once(
    () => new Set(this.context.db.tables.person.all().flatMap(listedGrantIds))
  );

  constructor(
    readonly context: ActionContext,
    private readonly tx: Transaction
  ) {
    this.pins = new PinIndex(context);
  }

  of(personId: string): PersonEdit {
    const edit = this.ofOrNew(personId);
    if (!edit.name) throw new Refusal("not_found", "This person is no longer in your account.");
    return edit;
  }

  /** A new person has no name yet. */
  ofOrNew(personId?: string): PersonEdit {
    if (personId === undefined) return this.create(this.context.newId());
    const edit = this.edits.get(personId) ?? this.load(personId);
    this.edits.set(personId, edit);
    return edit;
  }

  /** The id must be one that has just been drawn. */
  create(id: string): PersonEdit {
    const { context } = this;
    context.db.tables.person.noteUnused(id);
    context.db.tables.grant.noteUnused(id);
    const edit = new PersonEdit(context, this.pins, blankPerson(id), new Map());
    edit.isIdSpare = true;
    this.edits.set(id, edit);
    return edit;
  }

  /** Saves the people and their grants, or refuses. Returns the ids of the grants that changed. */
  async save(onEach?: () => void): Promise<string[]> {
    const { context, tx } = this;
    const checks = new GrantChecks(context, this.pins);
    const named = [...this.edits.values()].filter(({ name }) => name);
    const changed = await mapInSlices(context.ports.clock, named, (edit) => {
      onEach?.();
      namingPerson(edit, named.length, () => replaceRevivedPin(tx, edit));
      const stored = tx.get("person", edit.person.id);
      const person = Object.assign({}, edit.person, {
        server_version: stored?.server_version ?? null,
      });
      if (!isEqual(person, stored)) tx.save("person", person);
      for (const grant of copyToGrants(context, tx, edit)) edit.grants.set(grant.id, grant);
      return [...edit.grants.values()].flatMap((grant) => {
        const before = tx.get("grant", grant.id);
        if (grant === before) return [];
        namingPerson(edit, named.length, () => checks.check(before, grant));
        tx.save("grant", grant);
        return grant.id;
      });
    });
    return changed.flat();
  }

  private load(id: string): PersonEdit {
    const { context, tx } = this;
    const person: PersonRecord = cloneDeep(tx.get("person", id)) ?? blankPerson(id);
    const grants = grantsOfPerson(context, tx, person);
    const listed = new Set(listedGrantIds(person));
    for (const grant of grants.values()) {
      if (grant.stamps.holder > (person.fields.name?.stamp ?? "") && !tx.get("person", id)) {
        person.fields.name = { value: grant.holder_name, stamp: grant.stamps.holder };
        person.fields.contact = { value: grant.contact, stamp: grant.stamps.holder };
      }
      if (!listed.has(grant.id) && this.canAdopt(grant))
        adoptGrant(context, { person, grants }, grant);
    }
    return new PersonEdit(context, this.pins, person, grants);
  }

  private canAdopt(grant: GrantRecord): boolean {
    if (grant.revoked || this.listedByAnyone().has(grant.id)) return false;
    return isGrantProven(this.context.keyring, this.context.ownedLock(grant.lock_id), grant);
  }
}

/** Runs `work` on people, then makes their grants follow. Returns the ids of the grants that changed. */
export async function editPeople(
  context: ActionContext,
  tx: Transaction,
  work: (people: PeopleEdit) => unknown
): Promise<string[]> {
  const people = new PeopleEdit(context, tx);
  await work(people);
  return people.save();
}

/** As `transacting`, for actions that change people and have a result of their own. */
export function editingPeople(
  current: () => ActionContext
): <Result>(work: (people: PeopleEdit) => Result | Promise<Result>) => Promise<Result> {
  return (work) =>
    transacting(current)(async (context, tx) => {
      const people = new PeopleEdit(context, tx);
      const result = await work(people);
      await people.save();
      return result;
    });
}
