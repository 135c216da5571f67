import {
  BYTE_ORDER_MARK,
  count,
  csvLines,
  isKnownZone,
  Refusal,
  toDoorTime,
  type AccessEvent,
  type LogFilter,
} from "@smartlock/domain";
import type { LogPage } from "../actions/types";
import type { Client } from "../client";
import { byGroupAndName } from "../views/doorName";
import { EVENT_METHODS, EVENT_RESULTS, eventNotes, eventPerson } from "./eventWords";
import { describeLostPeriods, mayHaveUnreadEvents } from "./logGap";
import { loggedLocks, loggedName, type LoggedLock } from "./loggedLocks";

const PAGE_SIZE = 1000;

const HEADINGS = [
  "Door time",
  "Time zone",
  "UTC",
  "Lock",
  "Group",
  "Person",
  "Method",
  "Result",
  "Notes",
  "Completeness",
] as const;

type Row = Partial<Record<(typeof HEADINGS)[number], string | null>>;

/** The newest `limit` events, page by page. */
export async function* logPages(
  { logs }: Pick<Client, "logs">,
  filter: LogFilter,
  limit = Infinity
): AsyncIterable<LogPage> {
  let after: string | undefined;
  let left = limit;
  do {
    const page = await logs.page(filter, after, Math.min(left, PAGE_SIZE));
    yield { ...page, items: page.items.slice(0, left) };
    left -= page.items.length;
    after = page.next ?? undefined;
  } while (after && left > 0);
}

/**
 * Online. The log as CSV, in parts that are to be joined by line breaks. Each row says how complete
 * its lock's log is, and a lock whose log is incomplete gets a row even if it has no event.
 */
export async function* logCsv(
  client: Client,
  filter: LogFilter,
  limit?: number
): AsyncIterable<string> {
  // First, so that the server has every event that these locks are said to be complete up to.
  const [state, now] = [client.store.getState(), client.now()];
  await client.sync([]);
  const locks = loggedLocks(state, await client.logs.removedLocks(), filter);
  const lockCells = new Map([...locks].map(([id, lock]) => [id, cellsOfLock(lock, filter, now)]));
  const withoutEvents = new Map(locks);

  yield BYTE_ORDER_MARK + csvLines([[...HEADINGS]]);
  let isCutShort = false;
  for await (const { items, cached, next } of logPages(client, filter, limit)) {
    if (cached)
      throw new Refusal("offline", "The whole log needs the server. Go online and try again.");
    for (const { lock_id } of items) withoutEvents.delete(lock_id);
    if (items.length > 0)
      yield linesOf(items.map((event) => rowOf(event, lockCells.get(event.lock_id))));
    isCutShort = next !== null;
  }
  const remarks = [...withoutEvents.values()]
    .filter((lock) => isIncomplete(lock, filter))
    .sort(byGroupAndName)
    .map(({ id }): Row => ({ ...lockCells.get(id), Notes: "No events in this file" }));
  if (isCutShort) remarks.push({ Notes: `Only the newest ${count(limit ?? 0, "event")}` });
  if (remarks.length > 0) yield linesOf(remarks);
}

function linesOf(rows: Row[]): string {
  return csvLines(rows.map((row) => HEADINGS.map((heading) => row[heading] ?? "")));
}

/** "2027-03-13 15:00:07", which spreadsheets read as a time. */
function clockText(instant: number, zone: string): string {
  return (
    toDoorTime(instant, zone).replace("T", " ") + new Date(instant).toISOString().slice(16, 19)
  );
}

function isIncomplete(lock: LoggedLock, filter: LogFilter): boolean {
  return (
    ("live" in lock && mayHaveUnreadEvents(lock, filter.to)) ||
    describeLostPeriods(lock, filter).length > 0
  );
}

function cellsOfLock(lock: LoggedLock, filter: LogFilter, now: number): Row {
  const zone = isKnownZone(lock.time_zone) ? lock.time_zone : "UTC";
  const readAt = "removed_at" in lock ? lock.removed_at : lock.live ? now : lock.synced_at;
  const lost = describeLostPeriods(lock, filter);
  const extent =
    readAt === null
      ? "It is not known how far this log is complete."
      : `${lost.length > 0 ? "Otherwise complete" : "Complete"} up to ${clockText(readAt, zone)}.`;
  return {
    "Time zone": zone,
    Lock: loggedName(lock),
    Group: lock.group,
    Completeness: [...lost, extent].join(" "),
  };
}

function rowOf(event: AccessEvent, lockCells: Row = {}): Row {
  const zone = lockCells["Time zone"] ?? "UTC";
  return {
    ...lockCells,
    "Door time": clockText(event.occurred_at, zone),
    "Time zone": zone,
    UTC: new Date(event.occurred_at).toISOString(),
    Person: eventPerson(event),
    Method: EVENT_METHODS[event.method],
    Result: EVENT_RESULTS[event.result],
    Notes: eventNotes(event),
  };
}
