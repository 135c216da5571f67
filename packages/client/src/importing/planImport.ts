import {
  attempt,
  openImportFile,
  Refusal,
  type FileReading,
  type ImportFile,
  type SlicedMap,
} from "@smartlock/domain";
import { partition, sumBy } from "es-toolkit";
import type { Client } from "../client";
import type { ImportChoices } from "../storage/importChoices";
import { isCurrent, readEarlierImports, type EarlierStay } from "./earlierStays";
import { factsKey, sourceId, sourceMaker } from "./facts";
import { Ledger } from "./ledger";
import { bookingCode, matchRows } from "./matchRows";
import { Places } from "./places";
import { planCancellation, planMissing } from "./planCancellations";
import { planChange } from "./planChange";
import { planNew } from "./planNew";
import type { Planning } from "./planning";
import { planned, rowResolver, type ResolvedRow, type ValidRow } from "./resolveRow";
import type { ImportPlan, PlannedRow } from "./types";

/** A row that names a group counts once for each lock in it. */
const MAX_IMPORT_GRANTS = 20_000;

/** Roughly how often planning goes through each, which is all that a progress bar needs. */
const PASSES_OVER_ROWS = 5;
const PASSES_OVER_PEOPLE = 4;

interface PlanOptions extends ImportChoices {
  /** Also change and cancel what earlier files from the same source made. */
  update?: boolean;
  /** Hears a share from 0 to 1. */
  onProgress?: (share: number) => void;
}

/** Refuses a file that cannot be read as a whole. */
export function openImport(client: Client, bytes: Uint8Array): Promise<ImportFile> {
  return openImportFile(bytes, client.imports.mapInSlices);
}

function reportingProgress(
  client: Client,
  steps: number,
  onProgress: PlanOptions["onProgress"]
): SlicedMap {
  let done = 0;
  return (items, work) =>
    client.imports.mapInSlices(items, (item) => {
      onProgress?.(Math.min(1, ++done / steps));
      return work(item);
    });
}

const isValid = (row: ResolvedRow): row is ValidRow => !row.problem && !row.noAccess && !!row.times;

function planNoAccess(
  planning: Planning,
  row: ResolvedRow,
  cause: string,
  own?: EarlierStay
): PlannedRow {
  const stay = own ?? planning.fromOtherSource(row.facts);
  if (!stay || !isCurrent(stay, planning.now))
    return planned(row, { outcome: "nothing", reason: cause });
  if (!planning.update) {
    const warnings = [`${cause} The earlier access of ${row.name} stays: add --update to end it.`];
    return planned(row, { outcome: "nothing", warnings });
  }
  const doubt = own ? null : "But another kind of file made this stay.";
  return planCancellation(stay, { line: row.line, cause, doubt });
}

function planRow(planning: Planning, row: ResolvedRow, stay?: EarlierStay): PlannedRow {
  if (row.noAccess) return planNoAccess(planning, row, row.noAccess, stay);
  if (row.hasNoLock)
    return planned(row, { outcome: "nothing", reason: `You chose no lock for ${row.lock}.` });
  if (!isValid(row)) return planned(row, { outcome: "problem", reason: row.problem });
  const plan = attempt(() =>
    stay?.grants.length ? planChange(planning, row, stay) : planNew(planning, row, stay)
  );
  return plan instanceof Refusal
    ? planned(row, { outcome: "problem", reason: plan.message })
    : plan;
}

function checkSize(rows: ResolvedRow[]): void {
  const size = sumBy(rows, ({ place }) => place?.locks.length ?? 0);
  if (size <= MAX_IMPORT_GRANTS) return;
  throw new Refusal(
    "too_large",
    `This file gives access ${size} times, counting each lock of a group. One file can do so at most ${MAX_IMPORT_GRANTS} times, so split it.`
  );
}

/** The rows that say just what an earlier row says. */
async function findRepeats(rows: ResolvedRow[], map: SlicedMap): Promise<Set<ResolvedRow>> {
  const [seen, repeats] = [new Set<string>(), new Set<ResolvedRow>()];
  await map(rows.filter(isValid), (row) => {
    const key = factsKey(row.facts) + row.pin + row.doubt;
    if (seen.has(key)) repeats.add(row);
    seen.add(key);
  });
  return repeats;
}

function lockQuestion({ columns }: FileReading): string {
  return columns.length === 0
    ? "Choose the lock that this calendar is for."
    : 'This file has no "lock" or "group" column. Say which column names the lock, or choose one lock for all of it.';
}

/** Says what importing a file would do, and writes nothing. */
export async function planImport(
  client: Client,
  file: ImportFile,
  { update = false, onProgress, ...choices }: PlanOptions = {}
): Promise<ImportPlan> {
  const state = client.store.getState();
  if (!state.grantsLoaded) {
    throw new Refusal("loading", "The people on your locks have not loaded yet. Try again soon.");
  }
  const map = reportingProgress(
    client,
    file.rowCount * PASSES_OVER_ROWS + state.people.size * PASSES_OVER_PEOPLE,
    onProgress
  );
  const reading = await file.read(choices, map);
  const needsLock = !reading.columns.some(
    ({ meaning }) => meaning === "lock" || meaning === "group"
  );
  const onlyLock = needsLock ? state.locks.get(choices.lock ?? "")?.id : undefined;
  const places = new Places(state, choices);
  const question = reading.question ?? (needsLock && !onlyLock ? lockQuestion(reading) : null);
  const plan = { ...reading, question, needsLock, listings: places.listings, people: state.people };
  if (question) return { ...plan, rows: [] };

  const rows = await map(reading.rows, rowResolver(places, onlyLock));
  checkSize(rows);
  const repeats = await findRepeats(rows, map);
  const source = sourceId(reading.source, onlyLock);
  const now = client.now();
  const earlier = await readEarlierImports(client, state.people.values(), places, map);
  const [own, others] = partition(earlier.stays, (stay) => stay.source.id === source);
  const distinct = rows.filter((row) => !repeats.has(row));
  const matches = await matchRows(distinct, own, { update, now }, map);

  const ledger = new Ledger(client, state);
  await ledger.read(rows, (grantId) => earlier.sourceOfGrant.get(grantId) === source, map);
  await map(matches.stayOf, ([row, { grants, person }]) => {
    if (isValid(row) && grants.length > 0) ledger.enter(row, ledger.saved(person));
  });
  const elsewhere = new Map(
    others.map((stay) => [`${stay.facts.reference} ${stay.place.id}`, stay])
  );
  const planning: Planning = {
    client,
    ledger,
    now,
    update,
    isExport: reading.isExport,
    isBookings: reading.isBookings,
    isCalendar: file.kind === "calendar",
    sourceOf: sourceMaker(source, matches.continuedLists[0] ?? client.imports.newListId()),
    zoneOf: (lockId) => state.locks.get(lockId)?.time_zone ?? "UTC",
    fromOtherSource: (facts) =>
      bookingCode(facts) ? elsewhere.get(`${facts.reference} ${facts.place}`) : undefined,
  };
  const inFile = await map(rows, (row) =>
    repeats.has(row)
      ? planned(row, { outcome: "existing" })
      : planRow(planning, row, matches.stayOf.get(row))
  );
  const all = update ? inFile.concat(await planMissing(planning, distinct, matches, map)) : inFile;

  const unticked = new Set(choices.unticked);
  for (const row of all) {
    if (row.ticked && unticked.has(row.id)) {
      Object.assign(row, {
        ticked: false,
        reason: `${row.reason ?? ""} You left this out last time.`.trim(),
      });
    }
  }
  return { ...plan, rows: all };
}
