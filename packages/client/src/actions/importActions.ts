import { pinLengthFor, Refusal, type PersonRecord, type SlicedMap } from "@smartlock/domain";
import { dequal } from "dequal/lite";
import { groupBy, memoize, once, partition } from "es-toolkit";
import { mapInSlices } from "../platform/slices";
import type { ImportChoices } from "../storage/importChoices";
import { transacting, type ActionContext } from "./context";
import { editPass, revokePass } from "./editPass";
import { editPerson } from "./editPerson";
import { giveAccess } from "./givePass";
import { PeopleEdit } from "./peopleEdit";
import type { PassChanges, PassDraft, PassRef, PersonChanges } from "./peopleTypes";

export interface ImportedPass extends Omit<PassDraft, "own_pin"> {
  /** Null: one is generated, and shared by the person's other such passes in this import. */
  pin: string | null;
}

/** A source that is `cancelled` revokes the pass. */
export interface ImportedChange {
  pass: PassRef;
  changes: PassChanges;
  person: PersonChanges;
}

interface Addition {
  /** A saved person keeps their name and contact. */
  person: { id?: string; name: string; contact: string | null };
  passes: ImportedPass[];
}

interface ImportWrites {
  /** The people as they were when the import was planned. */
  seen: ReadonlyMap<string, PersonRecord>;
  additions: Addition[];
  changes: ImportedChange[];
  onProgress?: (share: number) => void;
}

/** Grant ids. */
export interface ImportResult {
  made: string[];
  changed: string[];
}

/** What `planImport` and `applyImport` need of a session. */
export interface ImportActions {
  /** Saves all or none. */
  save(writes: ImportWrites): Promise<ImportResult>;
  choicesFor(layout: string): ImportChoices | undefined;
  keepChoices(layout: string, choices: ImportChoices): Promise<void>;
  newListId(): string;
  mapInSlices: SlicedMap;
}

/** Another device may have imported the same file, or edited a stay, since the preview. */
function refuseIfOutdated(
  { db, ports }: ActionContext,
  { seen, additions, changes }: ImportWrites
): Promise<unknown> {
  const source = additions[0]?.passes[0]?.source?.id;
  const touched = new Set([
    ...additions.map(({ person }) => person.id),
    ...changes.map(({ pass }) => pass.person_id),
  ]);
  return mapInSlices(ports.clock, db.tables.person.all(), ({ id, fields, passes }) => {
    const before = seen.get(id);
    const isOutdated = touched.has(id)
      ? !dequal([fields, passes], [before?.fields, before?.passes])
      : Object.entries(passes).some(
          ([passId, pass]) =>
            source && pass.fields.source?.value?.id === source && !before?.passes[passId]
        );
    if (isOutdated) {
      throw new Refusal(
        "outdated",
        "Some of these people have changed since the preview, so nothing was saved. Check it again."
      );
    }
  });
}

/** Draws PINs that are long enough for the locks as the import leaves them, and that no row states. */
function pinDrawer({ pins }: PeopleEdit, additions: Addition[]): (lockIds: string[]) => string {
  const stated = new Set<string | null>();
  const arrivals = new Map<string, number>();
  for (const { pin, lock_ids } of additions.flatMap(({ passes }) => passes)) {
    stated.add(pin);
    for (const id of lock_ids) arrivals.set(id, (arrivals.get(id) ?? 0) + 1);
  }
  const lengthAt = memoize((id: string) =>
    pinLengthFor(pins.currentGrantsAt(id) + (arrivals.get(id) ?? 0))
  );
  return (lockIds) => {
    const length = Math.max(...lockIds.map((id) => lengthAt(id)));
    for (;;) {
      const pin = pins.generate(lockIds, { length });
      if (!stated.has(pin)) return pin;
    }
  };
}

/**
 * Random ids, dealt out in order and lock by lock. The people at one lock are then neighbours in every
 * index, here and on the server, and a batch of the upload touches few locks.
 */
async function dealIds(
  { ports, newId }: ActionContext,
  additions: Addition[]
): Promise<Map<Addition, string>> {
  const ids = await mapInSlices(ports.clock, additions, newId);
  const byLock = Object.values(groupBy(additions, ({ passes }) => passes[0]?.lock_ids[0] ?? ""));
  ids.sort();
  return new Map(byLock.flat().map((addition, at) => [addition, ids[at]!]));
}

function add(
  people: PeopleEdit,
  { person, passes }: Addition,
  spareId: string,
  drawPin: (lockIds: string[]) => string
): void {
  const drawn = once(() => drawPin(passes.flatMap(({ lock_ids }) => lock_ids)));
  const pins = passes.map(({ pin }) => pin ?? drawn());
  const personPin = person.id ? undefined : pins[0];
  giveAccess(people, {
    person: person.id
      ? { id: person.id }
      : {
          id: people.create(spareId).person.id,
          name: person.name,
          contact: person.contact,
          pin: personPin,
        },
    passes: passes.map((pass, at) => ({
      own_pin: pins[at] === personPin ? undefined : pins[at],
      ...pass,
    })),
  });
}

function change(people: PeopleEdit, { pass, changes, person }: ImportedChange): void {
  const edit = people.of(pass.person_id);
  editPerson(people, edit, person);
  editPass(edit, pass.ids, changes);
  if (changes.source?.cancelled) revokePass(edit, pass.ids);
}

export function createImportActions(current: () => ActionContext): ImportActions {
  const transact = transacting(current);
  return {
    save: (writes) =>
      transact(async (context, tx) => {
        const { additions, changes, onProgress } = writes;
        const { clock } = context.ports;
        await refuseIfOutdated(context, writes);
        const ids = await dealIds(context, additions);
        const people = new PeopleEdit(context, tx);
        const drawPin = pinDrawer(people, additions);
        // Each person is edited, and then saved.
        let steps = 0;
        const step = (): void => onProgress?.(++steps / 2 / (additions.length + changes.length));
        await mapInSlices(clock, changes, (item) => {
          step();
          change(people, item);
        });
        await mapInSlices(clock, additions, (item) => {
          step();
          add(people, item, ids.get(item)!, drawPin);
        });
        const [changed, made] = partition(
          await people.save(step),
          (id) => !!context.db.tables.grant.get(id)
        );
        return { made, changed };
      }),
    choicesFor: (layout) =>
      current()
        .db.tables.importChoices.all()
        .find((kept) => kept.layout === layout)?.choices,
    keepChoices: (layout, choices) =>
      transact(({ db, newId }, tx) => {
        const kept = db.tables.importChoices.all().find((each) => each.layout === layout);
        tx.put("importChoices", { id: kept?.id ?? newId(), layout, choices });
      }),
    newListId: () => current().newId().slice(0, 8),
    mapInSlices: (items, work) => mapInSlices(current().ports.clock, items, work),
  };
}
