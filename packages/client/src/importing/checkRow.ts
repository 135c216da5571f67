import {
  describeSchedule,
  firstFew,
  isExpired,
  Refusal,
  resolveSchedule,
  type ImportRow,
  type Schedule,
} from "@smartlock/domain";
import { memoize } from "es-toolkit";
import type { LockView } from "../views/state";
import { append, personKey, type Holding, type Ledger } from "./ledger";

const ANOTHER_PERSON = "If this is another person, give them their own contact.";

function refuse(message: string): never {
  throw new Refusal("conflict", message);
}

function scheduleKey({ valid_from, valid_to, weekly_windows }: Schedule): string {
  const windows = weekly_windows.map(({ day, start, end }) => `${day} ${start} ${end}`);
  return [valid_from, valid_to, ...windows.sort()].join();
}

/** What sets a holding apart from the row, or null if the row asks for nothing else. */
function difference(
  held: Holding,
  row: ImportRow,
  schedule: Schedule,
  zone: string
): string | null {
  if (scheduleKey(held.schedule) !== scheduleKey(schedule)) {
    return `at other times (${describeSchedule(held.schedule, zone)})`;
  }
  if (held.pin === null) return "with no PIN";
  return row.pin === null || row.pin === held.pin ? null : "with another PIN";
}

export interface RowCheck {
  /** The locks at which the row makes a grant. */
  missing: LockView[];
  /** The saved grants that already give what the row asks for. */
  saved: Holding[];
  warnings: string[];
}

/** Refuses a row that conflicts at any of its locks. Otherwise enters it in the ledger. */
export function checkRow(ledger: Ledger, row: ImportRow, locks: LockView[]): RowCheck {
  const key = personKey(row.name, row.contact);
  const scheduleIn = memoize((zone: string) => resolveSchedule(row.schedule, zone));
  const check: RowCheck = { missing: [], saved: [], warnings: [] };

  for (const lock of locks) {
    const schedule = scheduleIn(lock.time_zone);
    if (isExpired(schedule, ledger.now)) refuse("This access has already ended.");
    const tally = ledger.tallyOf(lock.id);
    const holdings = tally.holdings.get(key) ?? [];
    const differences = holdings.map((held) => difference(held, row, schedule, lock.time_zone));
    const same = holdings[differences.indexOf(null)];
    if (same) {
      if (same.line === null) check.saved.push(same);
    } else if (holdings[0]) {
      const { line } = holdings[0];
      const has = line === null ? `${row.name} already has` : `Line ${line} gives ${row.name}`;
      refuse(`${has} access to ${lock.name} ${differences[0]}. ${ANOTHER_PERSON}`);
    } else {
      const user = row.pin && tally.pins.get(row.pin);
      if (user) refuse(`This PIN is already used on ${lock.name}, by ${user}.`);
      check.missing.push(lock);
    }
  }
  if (check.saved.some(({ paused }) => paused)) check.warnings.push("Their access stays paused.");
  if (check.missing.length === 0) return check;

  check.warnings.push(...checkNamesakes(ledger, row, check));
  check.warnings.push(...enter(ledger, row, check.missing, scheduleIn));
  return check;
}

/** With no contact, a name is all that ties the row to a saved person. */
function checkNamesakes(ledger: Ledger, row: ImportRow, check: RowCheck): string[] {
  if (row.contact) return [];
  const people = ledger.currentPeople(personKey(row.name, null));
  if (people.length > 1) {
    refuse(
      `${people.length} people with no contact are called ${row.name}. Give the one that you mean a contact, here and in the app.`
    );
  }
  if (people.length === 0 || check.saved.length > 0) return [];
  return [`This is taken to be the ${row.name} who already has access. ${ANOTHER_PERSON}`];
}

function nameLocks(locks: LockView[]): string {
  return firstFew(
    locks.map(({ name }) => name),
    1
  );
}

function enter(
  ledger: Ledger,
  row: ImportRow,
  locks: LockView[],
  scheduleIn: (zone: string) => Schedule
): string[] {
  const key = personKey(row.name, row.contact);
  const full: LockView[] = [];
  const revoked: LockView[] = [];
  for (const lock of locks) {
    const tally = ledger.tallyOf(lock.id);
    const schedule = scheduleIn(lock.time_zone);
    const pin = row.pin ?? "generated";
    append(tally.holdings, key, { schedule, pin, line: row.line, paused: false });
    if (row.pin) tally.pins.set(row.pin, `${row.name} in line ${row.line}`);
    if (++tally.count > lock.capacity) full.push(lock);
    if (tally.revoked.has(key)) revoked.push(lock);
  }
  return [
    full.length > 0 && `Lock storage full at ${nameLocks(full)}: the PIN waits for a free slot.`,
    revoked.length > 0 && `Their access to ${nameLocks(revoked)} was revoked. This gives it again.`,
  ].filter((warning) => warning !== false);
}
