import { memoize } from "es-toolkit";
import {
  accept,
  groupNameSchema,
  isUngrouped,
  lockNameSchema,
  parseWeekly,
  personNameSchema,
  Refusal,
  resolveSchedule,
  type ScheduleDraft,
  type WeeklyWindow,
} from "../rules";
import { checkForFormulaError, meansNoEnd, meansNothing, readContact, readPin } from "./cells";
import { checkOtherColumns, locateColumns, type Column, type ColumnPositions } from "./columns";
import { dateSettler, readDateCell, type DateCell } from "./dateCell";
import { readTable, type TableRow } from "./table";

export interface ImportRow {
  line: number;
  lock: string | null;
  group: string | null;
  name: string;
  contact: string | null;
  /** Null: generate one. */
  pin: string | null;
  schedule: ScheduleDraft;
  /** Why the row must not be imported. Its other fields are then only for showing. */
  problem: string | null;
}

interface Sheet {
  width: number;
  positions: ColumnPositions;
  readDate(cell: string, defaultTime: string): string;
  readWeekly(cell: string): WeeklyWindow[];
}

const MAX_CELL_LENGTH = 2000;
const SHIFTED =
  "This row has more cells than the header. Put quotation marks around any cell that holds a comma or a semicolon.";

function attempt<T>(read: () => T): T | Refusal {
  try {
    return read();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

function orThrow<T>(outcome: T | Refusal): T {
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

function cellIn(cells: string[], position: number | undefined): string {
  return position === undefined ? "" : (cells[position] ?? "").slice(0, MAX_CELL_LENGTH + 1);
}

// Most rows share their dates and hours, so each distinct cell is read once.
function describeSheet(header: string[], positions: ColumnPositions, rows: TableRow[]): Sheet {
  const dateOf = memoize((cell: string) => attempt(() => readDateCell(cell)));
  const weeklyOf = memoize((cell: string) => attempt(() => parseWeekly(cell)));
  const settle = dateSettler(
    rows
      .flatMap(({ cells }) => [cellIn(cells, positions.from), cellIn(cells, positions.to)])
      .map((cell) => dateOf(cell))
      .filter((date): date is DateCell => !(date instanceof Refusal))
  );
  return {
    width: header.length,
    positions,
    readDate: (cell, defaultTime) => settle(orThrow(dateOf(cell)), defaultTime),
    readWeekly: (cell) => orThrow(weeklyOf(cell)),
  };
}

function readRow({ line, cells }: TableRow, sheet: Sheet): ImportRow {
  const problems = new Set<string>();
  const cell = (column: Column): string => cellIn(cells, sheet.positions[column]);
  const read = <T>(text: string, reader: (text: string) => T): T | null => {
    if (!text) return null;
    const outcome = attempt(() => {
      checkForFormulaError(text);
      return reader(text);
    });
    if (!(outcome instanceof Refusal)) return outcome;
    problems.add(outcome.message);
    return null;
  };
  const limit = (column: Column, isOpen = meansNothing): string =>
    isOpen(cell(column)) ? "" : cell(column);

  const groupText = isUngrouped(cell("group")) ? "" : cell("group");
  const nameText = fullName(cell);
  const row = {
    line,
    lock: read(cell("lock"), (text) => accept(lockNameSchema, text)),
    group: read(groupText, (text) => accept(groupNameSchema, text)),
    name: read(nameText, (text) => accept(personNameSchema, text)) ?? nameText,
    contact: read(cell("contact") || cell("email") || cell("phone"), readContact),
    pin: read(cell("pin"), readPin),
    schedule: {
      from: read(limit("from"), (text) => sheet.readDate(text, "00:00")),
      to: read(limit("to", meansNoEnd), (text) => sheet.readDate(text, "23:59")),
      weekly: read(limit("weekly"), sheet.readWeekly) ?? [],
    },
  };
  if (!cell("lock") && !groupText) problems.add("This row names no lock and no group.");
  if (!nameText) problems.add("This row has no name.");
  // The door's zone is not known here. Only the order of the two dates and their range are checked.
  const schedule = attempt(() => resolveSchedule(row.schedule, "UTC"));
  if (schedule instanceof Refusal) problems.add(schedule.message);

  if (cells.slice(sheet.width).some(Boolean)) {
    return { ...row, problem: SHIFTED };
  }
  return { ...row, problem: [...problems].join(" ") || null };
}

/** Some lists split a name into "First name" and "Last name", others into "Name" and "Surname". */
function fullName(cell: (column: Column) => string): string {
  const [name, first, last] = [cell("name"), cell("firstName"), cell("lastName")];
  if (first && last) return name || `${first} ${last}`;
  const lacks = (part: string): boolean => !` ${name} `.includes(` ${part} `);
  return [lacks(first) && first, name, lacks(last) && last].filter(Boolean).join(" ");
}

/** The people in a CSV file. Throws a Refusal if the file as a whole cannot be read. */
export function readImportFile(bytes: Uint8Array): ImportRow[] {
  const { header, rows } = readTable(bytes);
  const positions = locateColumns(header);
  checkOtherColumns(
    header,
    positions,
    rows.map(({ cells }) => cells)
  );
  const sheet = describeSheet(header, positions, rows);
  return rows.map((row) => readRow(row, sheet));
}
