import { groupBy, uniq } from "es-toolkit";
import {
  accept,
  DAY_MS,
  foldName,
  groupNameSchema,
  isUngrouped,
  parseWeekly,
  personNameSchema,
  Refusal,
  typedTimeSchema,
  type WeeklyWindow,
} from "../rules";
import { quoted } from "../rules/refusal";
import {
  checkForFormulaError,
  isUsableReference,
  meansNoEnd,
  meansNothing,
  readContact,
  readPin,
  saysNeverEnds,
} from "./cells";
import { looksLikeBookings, questionAbout, understandColumns } from "./columns";
import { DateOrders, readDateCell, type DateCell } from "./dateCell";
import type { ColumnMeaning } from "./headings";
import { attempt, readOnce, refuseCell } from "./refuse";
import { readStatus } from "./status";
import type { Table, TableRow } from "./table";
import type { FileReading, ImportRow, ReadingChoices, SlicedMap } from "./types";
import { isBookkeeping } from "./unknownColumns";

interface Sheet {
  width: number;
  isBookings: boolean;
  positions: Partial<Record<ColumnMeaning, number[]>>;
  orders: DateOrders;
  readDate(cell: string): DateCell;
  readWeekly(cell: string): WeeklyWindow[];
  readGroup(cell: string): string | null;
}

/** A row's filled cells with one meaning. */
type Cells = (meaning: ColumnMeaning) => string[];

const MAX_CELL_LENGTH = 2000;
const SHIFTED =
  "This row has more cells than the header. Put quotation marks around any cell that holds a comma or a semicolon.";
const TOTAL = /^(?:grand |sub-?)?totals?:?$/i;
const ANY_HOUR = /^(?:24 ?[/x] ?7|24[ -]?(?:h|hrs?|hours?)|any|all)$/i;

function cellsOf(sheet: Sheet, { cells }: TableRow): Cells {
  return (meaning) =>
    sheet.positions[meaning]
      ?.map((at) => (cells[at] ?? "").slice(0, MAX_CELL_LENGTH + 1))
      .filter(Boolean) ?? [];
}

/** The one limit that the row's columns of this meaning set, or "". */
function limitIn(cells: Cells, meaning: ColumnMeaning): string {
  const isOpen = meaning === "to" ? meansNoEnd : meansNothing;
  const limits = cells(meaning).filter((cell) => !isOpen(cell));
  const [limit = ""] = limits;
  const other = limits.find((cell) => cell !== limit);
  if (other) refuseCell(`Two columns disagree: ${quoted(limit)} and ${quoted(other)}.`);
  checkForFormulaError(limit);
  return limit;
}

function readEdge(sheet: Sheet, cells: Cells, edge: "from" | "to"): string | null {
  const [date, time] = [limitIn(cells, edge), limitIn(cells, `${edge}Time`)];
  const cell = date ? sheet.readDate(date) : null;
  const day = cell ? sheet.orders.dayOf(cell) : edge === "to" && dayAfterNights(sheet, cells);
  if (!day) {
    if (time) refuseCell(`The time ${quoted(time)} has no date beside it.`);
    if (sheet.isBookings && edge === "to" && !cells("to").some(saysNeverEnds))
      refuseCell('This stay has no end. Give its last day, or write "never".');
    return null;
  }
  const stated = time ? accept(typedTimeSchema, time.replace(/(:\d\d):00/, "$1")) : cell?.time;
  if (!stated && sheet.isBookings) return day;
  return `${day}T${stated ?? (edge === "from" ? "00:00" : "23:59")}`;
}

function dayAfterNights(sheet: Sheet, cells: Cells): string | null {
  const [from, nights] = [limitIn(cells, "from"), limitIn(cells, "nights")];
  if (!nights) return null;
  if (!/^\d{1,3}$/.test(nights)) refuseCell(`${quoted(nights)} is not a number of nights.`);
  if (!from) refuseCell("This row has a number of nights but no first day.");
  const start = Date.parse(sheet.orders.dayOf(sheet.readDate(from)));
  return new Date(start + Number(nights) * DAY_MS).toISOString().slice(0, 10);
}

function readHours(sheet: Sheet, cells: Cells): WeeklyWindow[] {
  const [weekly, days, hours] = (["weekly", "days", "hours"] as const).map((meaning) =>
    limitIn(cells, meaning).replace(ANY_HOUR, "")
  );
  if (weekly && hours)
    refuseCell(`Two columns give hours: ${quoted(weekly)} and ${quoted(hours)}.`);
  if (days)
    return sheet.readWeekly(`${days} ${weekly || hours || (/\d/.test(days) ? "" : "all day")}`);
  if (hours) return sheet.readWeekly(/^\d/.test(hours) ? `daily ${hours}` : hours);
  return weekly ? sheet.readWeekly(weekly) : [];
}

/** The first that can be used. One that cannot is a problem only if there is no other. */
function firstContact(cells: Cells): string | null {
  let refusal: Refusal | undefined;
  for (const cell of [...cells("contact"), ...cells("email"), ...cells("phone")]) {
    const contact = attempt(() => readContact(cell));
    if (contact instanceof Refusal) refusal ??= contact;
    else if (contact) return contact;
  }
  if (refusal) throw refusal;
  return null;
}

/** Some lists split a name into "First name" and "Last name", others into "Name" and "Surname". */
function fullName(cells: Cells): string {
  const [[name = ""], [first], [last]] = [cells("name"), cells("firstName"), cells("lastName")];
  if (first && last) return name || `${first} ${last}`;
  const lacks = (part = ""): boolean => !` ${name} `.includes(` ${part} `);
  return [lacks(first) && first, name, lacks(last) && last].filter(Boolean).join(" ");
}

function readRow(sheet: Sheet, tableRow: TableRow): ImportRow {
  const problems: string[] = [];
  const cells = cellsOf(sheet, tableRow);
  const noting = <T>(read: () => T): T | null => {
    const outcome = attempt(read);
    if (!(outcome instanceof Refusal)) return outcome;
    problems.push(outcome.message);
    return null;
  };
  const read = <T>(text: string | undefined, reader: (text: string) => T): T | null =>
    noting(() => {
      if (!text) return null;
      checkForFormulaError(text);
      return reader(text);
    });

  const reference = cells("reference").find(isUsableReference) ?? null;
  const statedName = fullName(cells);
  const name = statedName || (sheet.isBookings && reference) || "";
  const row: ImportRow = {
    line: tableRow.line,
    lock: read(cells("lock")[0], String),
    group: read(cells("group")[0], sheet.readGroup),
    places: sheet.positions.place?.map((at) => tableRow.cells[at] ?? "") ?? [],
    name: read(name, (text) => accept(personNameSchema, text)) ?? name,
    isUnnamed: !statedName,
    contact: noting(() => firstContact(cells)),
    pin: read(cells("pin")[0], readPin),
    schedule: {
      from: noting(() => readEdge(sheet, cells, "from")),
      to: noting(() => readEdge(sheet, cells, "to")),
      weekly: noting(() => readHours(sheet, cells)) ?? [],
    },
    reference,
    eventId: null,
    ...readStatus(cells("status").join(", "), cells("cancelled")[0]),
    problem: null,
  };
  if (!name) problems.push("This row has no name.");
  const isShifted = tableRow.cells.slice(sheet.width).some(Boolean);
  row.problem = isShifted ? SHIFTED : uniq(problems).join(" ") || null;
  if (row.problem && TOTAL.test(tableRow.cells.find(Boolean) ?? ""))
    row.noAccess = "This row adds up the others.";
  return row;
}

/** Where two buildings each have a unit of one name, the building must be the lock's group. */
function requirePlacesThatDiffer(rows: ImportRow[]): void {
  const fold = readOnce(foldName);
  const placed = rows.filter(({ lock, places }) => lock && places.length > 0);
  for (const same of Object.values(groupBy(placed, ({ lock }) => ` ${fold(lock ?? "")}`))) {
    same[0]?.places.forEach((first, at) => {
      if (same.every(({ places }) => fold(places[at] ?? "") === fold(first))) return;
      for (const row of same) row.group ??= row.places[at] || null;
    });
  }
}

export async function readTableRows(
  table: Table,
  choices: ReadingChoices,
  map: SlicedMap
): Promise<FileReading> {
  const columns = understandColumns(table, choices.columns);
  const sheet: Sheet = {
    width: columns.length,
    isBookings: choices.bookings ?? looksLikeBookings(columns),
    positions: groupBy([...columns.keys()], (at) => columns[at]!.meaning),
    orders: new DateOrders(choices.dates),
    // Most rows share their dates, hours and groups.
    readDate: readOnce(readDateCell),
    readWeekly: readOnce(parseWeekly),
    readGroup: readOnce((text) => (isUngrouped(text) ? null : accept(groupNameSchema, text))),
  };
  await map(table.rows, (row) => {
    const cells = cellsOf(sheet, row);
    for (const cell of [...cells("from"), ...cells("to")]) {
      attempt(() => sheet.orders.learnFrom(sheet.readDate(cell)));
    }
  });
  const question = questionAbout(columns) ?? sheet.orders.contradiction;
  const rows = question ? [] : await map(table.rows, (row) => readRow(sheet, row));
  requirePlacesThatDiffer(rows);

  const keyOf = (meaning: ColumnMeaning): string | undefined =>
    columns.find((column) => column.meaning === meaning)?.key;
  return {
    // Not every heading, since sites add columns and owners delete them.
    source: `table ${keyOf("lock") ?? "lock"} ${keyOf("name") ?? keyOf("firstName")}`,
    isExport:
      columns.some(({ heading }) => isBookkeeping(heading)) ||
      (sheet.isBookings && !!keyOf("reference")),
    isBookings: sheet.isBookings,
    hasDateOrder: sheet.orders.isNeeded,
    columns,
    question,
    rows,
  };
}
