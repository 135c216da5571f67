import {
  describeLogGap,
  describeLostPeriods,
  eventNotes,
  eventPerson,
  lockFinder,
  logCsv,
  loggedLocks,
  loggedName,
  logPages,
  type LoggedLock,
} from "@smartlock/client";
import {
  eventMethodSchema,
  eventResultSchema,
  formatDoorTime,
  parseDoorTime,
  Refusal,
  type AccessEvent,
  type LogFilter,
  type RemovedLock,
} from "@smartlock/domain";
import { Option, type Command } from "commander";
import { findGroup, findLock } from "../device/find";
import { requirePerson } from "../device/findPeople";
import { signedIn, type Run } from "../device/run";
import type { Format } from "../output/printer";
import { localZone, recordOf } from "../output/records";
import { say } from "../output/terminal";
import { wholeNumber } from "./wholeNumber";

type Locks = ReadonlyMap<string, LoggedLock>;

interface LogOptions extends Pick<LogFilter, "method" | "result"> {
  lock?: string;
  group?: string;
  csv?: boolean;
  person?: string;
  from?: string;
  to?: string;
  limit?: number;
}

function eventFormat(locks: Locks): Format<AccessEvent> {
  return {
    record: (event) => ({
      ...recordOf(event, [
        "id",
        "lock_id",
        "grant_id",
        "person_id",
        "holder_name",
        "method",
        "result",
        "reason",
        "open",
        "occurred_at",
        "time_unsure",
        "clock_error_minutes",
        "source",
        "seq",
        "slot",
        "lost_before",
        "gap_before",
      ]),
      verified: event.proof !== null,
      lock_name: locks.get(event.lock_id)?.name ?? null,
    }),
    row(event) {
      const lock = locks.get(event.lock_id);
      return {
        "Door time": formatDoorTime(event.occurred_at, lock?.time_zone ?? localZone()),
        Lock: lock && loggedName(lock),
        Person: eventPerson(event),
        Method: event.method,
        Result: event.result,
        Notes: eventNotes(event),
      };
    },
  };
}

/** A removed lock is found only if no present one has that name. */
function findLoggedLock(run: Run, removed: RemovedLock[], text: string): LoggedLock {
  try {
    return findLock(run, text);
  } catch (error) {
    if (!(error instanceof Refusal) || error.code !== "not_found") throw error;
    return lockFinder(loggedLocks(run.state(), removed).values())(text);
  }
}

function readFilter(run: Run, removed: RemovedLock[], options: LogOptions): LogFilter {
  const lock = options.lock === undefined ? undefined : findLoggedLock(run, removed, options.lock);
  const zone = lock?.time_zone ?? localZone();
  return {
    lock_id: lock?.id,
    group_id: options.group === undefined ? undefined : findGroup(run, options.group).id,
    person_id: options.person === undefined ? undefined : requirePerson(run, options.person).id,
    method: options.method,
    result: options.result,
    from: options.from === undefined ? undefined : parseDoorTime(options.from, zone, "start"),
    to: options.to === undefined ? undefined : parseDoorTime(options.to, zone, "end"),
  };
}

async function* eventPages(
  run: Run,
  filter: LogFilter,
  limit?: number
): AsyncIterable<AccessEvent[]> {
  for await (const { items } of logPages(run.client, filter, limit)) yield items;
}

async function showLogs(run: Run, options: LogOptions): Promise<void> {
  const removed = run.state().connection === "offline" ? [] : await run.client.logs.removedLocks();
  const filter = readFilter(run, removed, options);
  if (options.csv) {
    for await (const lines of logCsv(run.client, filter, options.limit)) await say(lines);
    return;
  }
  const locks = loggedLocks(run.state(), removed, filter);
  await run.print.pages(
    eventFormat(locks),
    eventPages(run, filter, options.limit),
    "No activity recorded"
  );
  const lock = locks.get(filter.lock_id ?? "");
  if (lock) describeLostPeriods(lock, filter).forEach(run.print.remark);
  const gap = describeLogGap([...locks.values()], filter, lock?.time_zone ?? localZone());
  if (gap) run.print.remark(gap);
}

export function addLogCommand(program: Command): void {
  program
    .command("logs")
    .description("list the events that the server has, newest first")
    .option("--lock <lock>", "only this lock's; it may be one that was removed")
    .option("--group <group>", "only those of this group's locks")
    .option("--person <name>", "only this person's, by name or person id")
    .addOption(new Option("--method <method>").choices(eventMethodSchema.options))
    .addOption(new Option("--result <result>").choices(eventResultSchema.options))
    .option("--from <time>", "from this time: the door's with --lock, else this computer's")
    .option("--to <time>", "up to this time; a date alone is the end of that day")
    .option("--limit <count>", "at most this many (default: all)", wholeNumber(1, 1e9))
    .option("--csv", "print CSV for a spreadsheet, with how complete each lock's log is")
    .action(signedIn(showLogs));
}
