import type { ImportOutcome, ImportPlan, LockView, PlannedRow } from "@smartlock/client";
import { count, describeSchedule, resolveSchedule, type Schedule } from "@smartlock/domain";
import { sumBy } from "es-toolkit";
import type { Format } from "./printer";
import { localZone, scheduleRecord } from "./records";

export interface PlannedGrant {
  row: PlannedRow;
  lock: LockView;
}

function scheduleOf({ row, lock }: PlannedGrant): Schedule {
  return row.adds ? resolveSchedule(row.adds.pass.schedule, lock.time_zone) : row.schedule!;
}

/** A dry run shows no generated PIN, since the real import draws another. */
export const plannedFormat: Format<PlannedGrant> = {
  record: ({ row, lock }) => ({
    outcome: row.outcome,
    lock_id: lock.id,
    lock_name: lock.name,
    holder_name: row.name,
    contact: row.contact,
    methods: ["pin"],
    pin: row.pin,
    ...scheduleRecord(scheduleOf({ row, lock })),
  }),
  row: ({ row, lock }) => ({
    Line: row.line,
    Outcome: row.outcome,
    Lock: lock.name,
    Name: row.name,
    Contact: row.contact,
    PIN: row.outcome === "new" ? (row.pin ?? "automatic") : null,
    Valid: describeSchedule(scheduleOf({ row, lock }), lock.time_zone, localZone()),
  }),
};

/** Why each row is cancelled or left out, and its warnings. `unit` is "Line" or "Event". */
export function rowNotes({ rows }: ImportPlan, chosen: Set<PlannedRow>, unit: string): string[] {
  return rows.flatMap((row) => {
    const isLeftOut = row.ticked === false && !chosen.has(row);
    const option = row.line === null ? "--cancel-missing" : `--include ${row.line}`;
    const reason = isLeftOut ? `${row.reason} Nothing is done without ${option}.` : row.reason;
    const subject = row.line === null ? row.name : `${unit} ${row.line}`;
    return [reason, ...row.warnings].flatMap((text) => (text ? `${subject}: ${text}` : []));
  });
}

export function importSummary({ rows }: ImportPlan, chosen: PlannedRow[], isDone: boolean): string {
  const withOutcome = (among: PlannedRow[], outcome: ImportOutcome): PlannedRow[] =>
    among.filter((row) => row.outcome === outcome);
  const making = chosen.filter((row) => row.new_lock_ids.length > 0);
  const grants = sumBy(making, (row) => row.new_lock_ids.length);
  const others: [string, number][] = [
    [isDone ? "Changed" : "Would change", withOutcome(chosen, "changed").length],
    [isDone ? "Cancelled" : "Would cancel", withOutcome(chosen, "cancelled").length],
    ["Already there", withOutcome(rows, "existing").length],
    ["Giving no access", withOutcome(rows, "nothing").length],
    ["Left out", rows.filter(({ ticked }) => ticked !== null).length - chosen.length],
    ["Left out for a problem", withOutcome(rows, "problem").length],
  ];
  return [
    `${isDone ? "Made" : "Would make"} ${count(grants, "grant")} from ${count(making.length, "row")}.`,
    ...others.flatMap(([label, amount]) =>
      amount > 0 ? `${label}: ${count(amount, "row")}.` : []
    ),
  ].join(" ");
}
