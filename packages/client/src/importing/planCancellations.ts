import { DAY_MS, type SlicedMap } from "@smartlock/domain";
import type { EarlierStay } from "./earlierStays";
import { factsKey, overlap, timeFacts, timesKey, type TimeFacts } from "./facts";
import { bookingCode, type Matches } from "./matchRows";
import type { Planning } from "./planning";
import type { ResolvedRow } from "./resolveRow";
import type { PlannedRow } from "./types";

const GONE = "It is no longer in the file.";
/** So few can go missing at once by chance, even from a short list. */
const A_FEW = 3;

/** With a `doubt`, it is offered but not ticked. */
export function planCancellation(
  stay: EarlierStay,
  { line, cause, doubt }: { line: number | null; cause: string; doubt: string | null }
): PlannedRow {
  const changes = { source: { ...stay.source, cancelled: true } };
  return {
    id: `${line === null ? "missing" : "cancel"} ${factsKey(stay.facts)}`,
    line,
    name: stay.person.name,
    contact: stay.person.contact,
    pin: null,
    reference: stay.facts.reference ?? null,
    outcome: "cancelled",
    ticked: doubt === null,
    reason: doubt ? `${cause} ${doubt}` : cause,
    warnings: [],
    replaces: [],
    lock_ids: stay.grants.map(({ lock_id }) => lock_id),
    new_lock_ids: [],
    schedule: stay.grants[0] ?? null,
    changes: stay.passes.map((pass) => ({ pass, changes, person: {} })),
  };
}

function doubtAboutFile(rows: ResolvedRow[], { stayOf }: Matches, missing: number): string | null {
  if (rows.length === 0) return "But the file is empty, which may be a fault of the site.";
  const mayBeAnyStay = (row: ResolvedRow): boolean =>
    !!row.problem && !row.noAccess && !stayOf.has(row) && !bookingCode(row.facts) && !row.eventId;
  if (rows.some(mayBeAnyStay)) return "But it may be one of the rows that cannot be read.";
  const isMostMissing = missing > stayOf.size && missing > (stayOf.size === 0 ? 1 : A_FEW);
  return isMostMissing
    ? "But so are most others, so this may be only a part, or another list."
    : null;
}

function doubtAboutStay(
  { now, isBookings, isCalendar, zoneOf }: Planning,
  stay: EarlierStay,
  isAtListedPlace: boolean
): string | null {
  const isEdited = stay.grants.some(
    (grant) => timesKey(timeFacts(grant, zoneOf(grant.lock_id))) !== timesKey(stay.facts)
  );
  const { valid_from, valid_to } = stay.grants[0]!;
  const hasStarted = (valid_from ?? 0) <= now;
  if (isEdited && hasStarted) return "But you changed its times by hand.";
  // Lists of coming bookings drop a guest on arrival, and calendars on the last day.
  if (isBookings && hasStarted && (!isCalendar || (valid_to ?? Infinity) < now + DAY_MS)) {
    return "But the stay has begun, and sites often leave those out.";
  }
  const mayBeFiltered = isBookings && !isCalendar && !isAtListedPlace;
  return mayBeFiltered ? `But the file has nothing for ${stay.place.name}.` : null;
}

/** From the first start to the last end. */
function periodOf(rows: ResolvedRow[]): TimeFacts {
  const all = rows.flatMap(({ times }) => times?.facts ?? []);
  return all.reduce(
    (period, { from, to }) => ({
      from: period.from && from && (from < period.from ? from : period.from),
      to: period.to && to && (to > period.to ? to : period.to),
    }),
    all[0] ?? {}
  );
}

/** The stays that this file would list if they still stood. */
export function planMissing(
  planning: Planning,
  rows: ResolvedRow[],
  matches: Matches,
  map: SlicedMap
): Promise<PlannedRow[]> {
  const placeIds = new Set(rows.map(({ place }) => place?.id));
  const period = periodOf(rows);
  const isContinued = (stay: EarlierStay): boolean =>
    planning.isCalendar || matches.continuedLists.includes(stay.source.key);
  const missing = matches.missing.filter(
    (stay) => isContinued(stay) || (planning.isExport && placeIds.has(stay.place.id))
  );
  const aboutFile = doubtAboutFile(rows, matches, missing.length);
  return map(missing, (stay) => {
    const isCovered = isContinued(stay) || overlap(stay.facts, period);
    const doubt =
      aboutFile ??
      doubtAboutStay(planning, stay, placeIds.has(stay.place.id)) ??
      (isCovered ? null : "But the file is about other dates.");
    return planCancellation(stay, { line: null, cause: GONE, doubt });
  });
}
