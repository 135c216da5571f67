import ICAL from "ical.js";
import { isKnownZone, parseDoorTime } from "../rules";
import { quoted } from "../rules/refusal";
import { refuseCell } from "./refuse";

/** Door-time text. A whole day has no time, and a time in a stated zone ends in Z. */
export interface Occurrence {
  from: string | null;
  to: string | null;
  /** Tells the occurrences of a repeating event apart. */
  repeatId: string | null;
}

const MOST_REPEATS = 366;
const LONGEST_DURATION_S = 100 * 365 * 86_400;

// Some sites write a whole day without VALUE=DATE.
ICAL.design.strict = false;

/** The library searches without end for a rule that never matches, such as every 30 February. */
function isPlainRule({ freq, parts, interval }: ICAL.Recur): boolean {
  const shape = [freq, ...Object.keys(parts).sort()].join(" ");
  return (
    interval <= MOST_REPEATS &&
    /^(?:DAILY|WEEKLY(?: BYDAY)?|MONTHLY(?: BYDAY| BYMONTHDAY)?|YEARLY(?: BYDAY BYMONTH)?)$/.test(
      shape
    )
  );
}

function rulesOf(component: ICAL.Component): ICAL.Recur[] {
  return component.getAllProperties("rrule").map((rule) => rule.getFirstValue() as ICAL.Recur);
}

function timeOf(property: ICAL.Property): ICAL.Time {
  // The library would turn 31 February into 3 March.
  parseDoorTime(String(property.jCal[3]), "UTC", "start");
  const time = property.getFirstValue() as ICAL.Time;
  const zoneRules = time.zone.component?.getAllSubcomponents().flatMap(rulesOf) ?? [];
  if (zoneRules.some((rule) => rule.freq !== "YEARLY")) {
    refuseCell(`The rules of the time zone ${quoted(time.zone.tzid)} cannot be read.`);
  }
  return time;
}

/** `time` is in the zone that `property` names. */
function doorText(time: ICAL.Time, property: ICAL.Property): string {
  const zone = property.getFirstParameter("tzid");
  const text = time.toString();
  if (time.isDate || !zone) return text;
  if (isKnownZone(zone)) return new Date(parseDoorTime(text, zone, "start")).toISOString();
  if (!time.zone.component) refuseCell(`The time zone ${quoted(zone)} is not known.`);
  return time.toJSDate().toISOString();
}

function repeatStarts(
  event: ICAL.Component,
  dtstart: ICAL.Time,
  onRepeat: () => void
): ICAL.Time[] {
  for (const rule of rulesOf(event)) {
    if (!rule.isFinite()) {
      refuseCell("This event repeats without end. Give it a last date, or give weekly hours.");
    }
    if (!isPlainRule(rule)) refuseCell("This event repeats by a rule that cannot be imported.");
  }
  const expansion = new ICAL.RecurExpansion({ component: event, dtstart });
  const starts: ICAL.Time[] = [];
  for (let start = expansion.next(); start; start = expansion.next()) {
    if (starts.length > 0) onRepeat();
    if (starts.push(start.clone()) > MOST_REPEATS) {
      refuseCell(`This event repeats more than ${MOST_REPEATS} times.`);
    }
  }
  if (starts.length === 0 && !event.hasProperty("exdate"))
    refuseCell("This event repeats by a rule that fits no day.");
  return starts;
}

export function occurrencesOf(event: ICAL.Component, onRepeat: () => void): Occurrence[] {
  const [start, end, duration, replaces] = ["dtstart", "dtend", "duration", "recurrence-id"].map(
    (name) => event.getFirstProperty(name)
  );
  if (!start) refuseCell("This event has no start.");
  if (!end && !duration) refuseCell("This event has no end.");
  const stated = duration?.getFirstValue() as ICAL.Duration;
  // The library adds a duration month by month.
  if (!end && Math.abs(stated.toSeconds()) > LONGEST_DURATION_S)
    refuseCell("This event is too long.");
  const textOf = (property: ICAL.Property): string => doorText(timeOf(property), property);
  const endAfter = (time: ICAL.Time): string => {
    const later = time.clone();
    later.addDuration(end ? timeOf(end).subtractDateTz(timeOf(start)) : stated);
    return doorText(later, start);
  };

  if (!event.hasProperty("rrule") && !event.hasProperty("rdate")) {
    const to = end ? textOf(end) : endAfter(timeOf(start));
    return [{ from: textOf(start), to, repeatId: replaces ? textOf(replaces) : null }];
  }
  return repeatStarts(event, timeOf(start), onRepeat).map((time) => {
    const from = doorText(time, start);
    return { from, to: endAfter(time), repeatId: from };
  });
}
