import { describeLogGap } from "@smartlock/client";
import {
  count,
  describeBoltMove,
  describeClockError,
  describeDenial,
  eventMethodSchema,
  eventResultSchema,
  formatDoorTime,
  isClockWrong,
  isOwnersUnlock,
  parseDoorTime,
  type AccessEvent,
  type LogFilter,
} from "@smartlock/domain";
import { Option, type Command } from "commander";
import { findLock, findPerson } from "../device/find";
import { signedIn, type Run } from "../device/run";
import type { Format } from "../output/printer";
import { localZone, recordOf } from "../output/records";
import { wholeNumber } from "./wholeNumber";

const PAGE_SIZE = 1000;

interface LogOptions extends Pick<LogFilter, "method" | "result"> {
  lock?: string;
  person?: string;
  from?: string;
  to?: string;
  limit?: number;
}

function eventFormat({ state }: Run): Format<AccessEvent> {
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
      lock_name: state().locks.get(event.lock_id)?.name ?? null,
    }),
    row(event) {
      const lock = state().locks.get(event.lock_id);
      const notes = [
        describeBoltMove(event),
        event.reason && describeDenial(event.reason),
        event.time_unsure &&
          (isClockWrong(event)
            ? `Time unsure: the lock's clock was found ${describeClockError(event)}`
            : "Time unsure: the lock had lost its clock"),
        event.lost_before > 0 && `${count(event.lost_before, "event")} lost before this`,
        event.gap_before && "Events may be missing before this: the lock restarted",
      ];
      return {
        "Door time": formatDoorTime(event.occurred_at, lock?.time_zone ?? localZone()),
        Lock: lock?.name,
        Person: event.holder_name ?? (isOwnersUnlock(event) ? "Owner" : null),
        Method: event.method,
        Result: event.result,
        Notes: notes.filter(Boolean).join("; "),
      };
    },
  };
}

function readFilter(run: Run, options: LogOptions): LogFilter {
  const lock = options.lock === undefined ? undefined : findLock(run, options.lock);
  const zone = lock?.time_zone ?? localZone();
  return {
    lock_id: lock?.id,
    person_id: options.person === undefined ? undefined : findPerson(run, options.person),
    method: options.method,
    result: options.result,
    from: options.from === undefined ? undefined : parseDoorTime(options.from, zone, "start"),
    to: options.to === undefined ? undefined : parseDoorTime(options.to, zone, "end"),
  };
}

async function* pages(run: Run, filter: LogFilter, limit: number): AsyncIterable<AccessEvent[]> {
  let after: string | undefined;
  let left = limit;
  do {
    const page = await run.client.logs.page(filter, after, Math.min(left, PAGE_SIZE));
    yield page.items.slice(0, left);
    left -= page.items.length;
    after = page.next ?? undefined;
  } while (after && left > 0);
}

async function showLogs(run: Run, options: LogOptions): Promise<void> {
  const filter = readFilter(run, options);
  const events = pages(run, filter, options.limit ?? Infinity);
  await run.print.pages(eventFormat(run), events, "No activity recorded");
  const { locks } = run.state();
  const lock = locks.get(filter.lock_id ?? "");
  const gap = describeLogGap(
    lock ? [lock] : [...locks.values()],
    filter,
    lock?.time_zone ?? localZone()
  );
  if (gap) run.print.remark(gap);
}

export function addLogCommand(program: Command): void {
  program
    .command("logs")
    .description("list the events that the server has, newest first")
    .option("--lock <lock>", "only this lock's")
    .option("--person <name>", "only this person's, by name or person id")
    .addOption(new Option("--method <method>").choices(eventMethodSchema.options))
    .addOption(new Option("--result <result>").choices(eventResultSchema.options))
    .option("--from <time>", "from this time: the door's with --lock, else this computer's")
    .option("--to <time>", "up to this time; a date alone is the end of that day")
    .option("--limit <count>", "at most this many (default: all)", wholeNumber(1, 1e9))
    .action(signedIn(showLogs));
}
