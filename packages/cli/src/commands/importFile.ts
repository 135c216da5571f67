import {
  applyImport,
  planImport,
  type GrantDraft,
  type ImportPlan,
  type LockView,
  type PlannedRow,
} from "@smartlock/client";
import {
  count,
  describeSchedule,
  IMPORT_LIMITS,
  Refusal,
  resolveSchedule,
} from "@smartlock/domain";
import type { Command } from "commander";
import { uniq } from "es-toolkit";
import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import { findGrant } from "../device/find";
import { signedIn, type Run } from "../device/run";
import { grantFormat } from "../output/grantFormat";
import type { Format } from "../output/printer";
import { localZone, scheduleRecord } from "../output/records";
import { causeOf, note } from "../output/terminal";

interface PlannedGrant {
  row: PlannedRow;
  draft: GrantDraft;
  lock: LockView;
}

/** A dry run shows no generated PIN, since the real import draws another. */
const plannedFormat: Format<PlannedGrant> = {
  record: ({ row, draft, lock }) => ({
    lock_id: lock.id,
    lock_name: lock.name,
    holder_name: draft.holder_name,
    contact: draft.contact,
    methods: ["pin"],
    pin: row.pin,
    ...scheduleRecord(resolveSchedule(draft.schedule, lock.time_zone)),
  }),
  row: ({ row, draft, lock: { name, time_zone } }) => ({
    Line: row.line,
    Lock: name,
    Name: draft.holder_name,
    Contact: draft.contact,
    PIN: row.pin ?? "automatic",
    Valid: describeSchedule(resolveSchedule(draft.schedule, time_zone), time_zone, localZone()),
  }),
};

/** Reads one byte past the limit, which is enough for the import to refuse a larger file. */
async function readCapped(file: string): Promise<Uint8Array> {
  try {
    return await buffer(createReadStream(file, { end: IMPORT_LIMITS.bytes }));
  } catch (error) {
    throw new Refusal("unreadable", `${file} cannot be read (${causeOf(error)}).`);
  }
}

function plannedGrants({ state }: Run, plan: ImportPlan): PlannedGrant[] {
  return plan.rows.flatMap((row) =>
    row.new_lock_ids.flatMap((id) => {
      const lock = state().locks.get(id);
      return lock && row.draft ? [{ row, draft: row.draft, lock }] : [];
    })
  );
}

function summary({ counts, grants }: ImportPlan, verb: string): string {
  return [
    `${verb} ${count(grants, "grant")} from ${count(counts.new, "row")}.`,
    counts.existing > 0 && `Already there: ${count(counts.existing, "row")}.`,
    counts.problem > 0 && `Left out for a problem: ${count(counts.problem, "row")}.`,
  ]
    .filter(Boolean)
    .join(" ");
}

async function importFile(
  run: Run,
  file: string,
  options: { dryRun?: true; skipProblems?: true }
): Promise<void> {
  const plan = planImport(run.client, await readCapped(file));
  for (const { line, problem, warnings } of plan.rows) {
    for (const text of problem ? [problem] : warnings) note(`Line ${line}: ${text}`);
  }
  if (plan.counts.problem > 0 && !options.skipProblems) {
    throw new Refusal(
      "invalid",
      `Nothing is imported, because of a problem in ${count(plan.counts.problem, "row")}. Correct the file, or add --skip-problems to import the rest.`
    );
  }
  if (options.dryRun) {
    await run.print.list(plannedFormat, plannedGrants(run, plan), "Nothing is new.");
    return note(summary(plan, "Would make"));
  }
  const ids = await applyImport(run.client, plan);
  await run.sync(uniq(plan.rows.flatMap((row) => row.new_lock_ids)));
  const made = ids.map((id) => findGrant(run, id));
  await run.print.list(grantFormat(run), made, "Nothing is new.");
  note(summary(plan, "Made"));
}

export function addImportCommand(grants: Command): void {
  grants
    .command("import <file>")
    .description("give PINs to the people in a CSV file")
    .option("--dry-run", "print the grants that it would make, and save nothing")
    .option("--skip-problems", "import the other rows when some have a problem")
    .addHelpText(
      "after",
      "\nThe header row has lock (or group) and name, and any of contact, pin, from, to and weekly."
    )
    .action(signedIn(importFile));
}
