import { pinLengthFor, readImportFile, Refusal, type ImportRow } from "@smartlock/domain";
import { sumBy, uniq } from "es-toolkit";
import type { GrantDraft } from "../actions/types";
import type { Client } from "../client";
import type { LockView } from "../views/state";
import { checkRow, type RowCheck } from "./checkRow";
import { append, Ledger, personKey } from "./ledger";
import { rowLockResolver } from "./rowLocks";

/** A row that names a group counts once for each lock in it. */
const MAX_IMPORT_GRANTS = 20_000;

export type ImportOutcome = "new" | "existing" | "problem";

/** A row of the file, with what importing it would do. `pin` is the file's own. */
export interface PlannedRow extends ImportRow {
  /** `existing`: saved grants or earlier rows already give all that the row asks for. */
  outcome: ImportOutcome;
  /** Every lock that the row names. */
  lock_ids: string[];
  /** Those of them at which it makes a grant. */
  new_lock_ids: string[];
  /** What those grants are made from, with the generated PIN. Null unless the row is `new`. */
  draft: GrantDraft | null;
  /** Worth reading before confirming, but no bar to the import. */
  warnings: string[];
}

export interface ImportPlan {
  rows: PlannedRow[];
  /** Rows, by outcome. */
  counts: Record<ImportOutcome, number>;
  /** How many grants `applyImport` makes. */
  grants: number;
}

interface Entry extends RowCheck {
  row: ImportRow;
  locks: LockView[];
}

function noting(entry: Entry, step: () => void): void {
  if (entry.row.problem) return;
  try {
    step();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    entry.row = { ...entry.row, problem: error.message };
  }
}

/** One PIN for all of a person's rows that leave it empty: theirs, if it is free and long enough. */
function choosePin(client: Client, ledger: Ledger, key: string, entries: Entry[]): string | null {
  const open = entries.filter(({ row }) => row.pin === null);
  const tallies = open.flatMap(({ missing }) => missing.map(({ id }) => ledger.tallyOf(id)));
  const row = open[0]?.row;
  if (!row || tallies.length === 0) return null;
  const isFree = (pin: string): boolean => tallies.every(({ pins }) => !pins.has(pin));
  // A name alone is too little to let a PIN that is already out open more doors.
  const known = uniq(
    row.contact
      ? ledger.currentGrants(key).map(({ id }) => client.grants.pinOf(id))
      : open.flatMap(({ saved }) => saved.map(({ pin }) => pin))
  );
  let pin = known.length === 1 ? known[0] : null;
  const length = pinLengthFor(Math.max(...tallies.map(({ count }) => count)));
  while (!pin || pin.length < length || !isFree(pin))
    pin = client.grants.generatePin([], { length });
  for (const tally of tallies) tally.pins.set(pin, row.name);
  return pin;
}

/** Runs once every PIN that the file states is in the ledger, so that none is drawn again. */
function draftGrants(client: Client, ledger: Ledger, entries: Entry[]): Map<Entry, GrantDraft> {
  const people = new Map<string, Entry[]>();
  for (const entry of entries) {
    if (!entry.row.problem) append(people, personKey(entry.row.name, entry.row.contact), entry);
  }
  const drafts = new Map<Entry, GrantDraft>();
  for (const [key, own] of people) {
    const adding = own.filter(({ missing }) => missing.length > 0);
    if (!adding[0]) continue;
    const { name: holder_name, contact } = adding[0].row;
    const person_id = ledger.personId(key) ?? client.grants.newPersonId();
    const generated = choosePin(client, ledger, key, own);
    for (const entry of adding) {
      const { pin, schedule } = entry.row;
      const person = { person_id, holder_name, contact, invite_email: null };
      drafts.set(entry, { ...person, pin: pin ?? generated, schedule });
    }
  }
  return drafts;
}

/** Says what importing a CSV file would do, and writes nothing. Refuses a file that it cannot read. */
export function planImport(client: Client, bytes: Uint8Array): ImportPlan {
  const state = client.store.getState();
  if (!state.grantsLoaded) {
    throw new Refusal("loading", "The people on your locks have not loaded yet. Try again soon.");
  }
  const locksOf = rowLockResolver(state);
  const entries = readImportFile(bytes).map((row) => {
    const entry: Entry = { row, locks: [], missing: [], saved: [], warnings: [] };
    noting(entry, () => (entry.locks = locksOf(row)));
    return entry;
  });
  const size = sumBy(entries, ({ locks }) => locks.length);
  if (size > MAX_IMPORT_GRANTS) {
    throw new Refusal(
      "too_large",
      `This file gives access ${size} times, counting each lock of a group. One file can do so at most ${MAX_IMPORT_GRANTS} times, so split it.`
    );
  }

  const ledger = new Ledger(client);
  for (const entry of entries) {
    noting(entry, () => Object.assign(entry, checkRow(ledger, entry.row, entry.locks)));
  }
  const drafts = draftGrants(client, ledger, entries);

  const counts = { new: 0, existing: 0, problem: 0 };
  const rows = entries.map((entry): PlannedRow => {
    const draft = drafts.get(entry) ?? null;
    const outcome = entry.row.problem ? "problem" : draft ? "new" : "existing";
    counts[outcome]++;
    return {
      ...entry.row,
      outcome,
      lock_ids: entry.locks.map(({ id }) => id),
      new_lock_ids: entry.missing.map(({ id }) => id),
      draft,
      warnings: entry.warnings,
    };
  });
  return { rows, counts, grants: sumBy(rows, (row) => row.new_lock_ids.length) };
}

/** Saves the plan's `new` rows, all or none, and returns the grants' ids in the file's order. */
export function applyImport(client: Client, plan: ImportPlan): Promise<string[]> {
  return client.grants.create(
    plan.rows.flatMap(({ draft, new_lock_ids }) =>
      draft ? new_lock_ids.map((lock_id) => ({ lock_id, draft })) : []
    )
  );
}
