import { contactSchema, DAY_MS, NAME_LIMITS, personNameSchema, type ScheduleDraft } from "../rules";
import { quoted } from "../rules/refusal";
import { spellOut } from "./dateCell";
import { readStatus } from "./status";
import type { ImportRow } from "./types";

const MAX_TEXT_LENGTH = 2000;
const LONGEST_UNLABELLED_STAY = 28 * DAY_MS;

/** Booking.com gives this label to stays and to closed dates alike. */
const STAY_OR_CLOSURE = /^closed\W+not available$/i;
const BLOCK =
  /\b(?:not available|unavailable|blocked|closed|maintenance|owner (?:block|stay))\b|^block$|nicht verfügbar|no disponible|non disponib|indisponible/i;
const STAY_LABEL =
  /^(?:reserved|reservation|booked|booking|busy|guest|tentative)(?:$|\s*[-–:]\s*)/i;
const CODE = String.raw`([A-Z\d][A-Z\d-]{4,39})\b`;
const CODE_PATTERNS = [
  String.raw`/(?:reservations?|bookings?)/(?:details/|itinerary\?code=)?${CODE}`,
  String.raw`(?:[Rr]eservation|[Bb]ooking|[Cc]onfirmation)(?: (?:[Cc]ode|ID|[Ii]d|[Nn]umber|[Rr]ef(?:erence)?))?[:# ]+(?=[A-Z-]*\d)(?!\d{4}-\d\d-)${CODE}`,
  String.raw`\((?=[A-Z]+\d)${CODE}\)`,
].map((pattern) => new RegExp(pattern));
const CONTACT_PATTERNS = [
  /^(?:guest )?e-?mail(?: address)?:(.+)$/im,
  /^(?:guest )?(?:phone|mobile|tel|telephone)(?: number)?:(.+)$/im,
];

/** Who an event is for, and whether it is a stay at all. */
export function describeEvent(
  summary: string,
  description: string,
  status: string,
  { from, to }: ScheduleDraft
): Pick<ImportRow, "name" | "isUnnamed" | "contact" | "reference" | "noAccess" | "doubt"> {
  const title = summary.slice(0, MAX_TEXT_LENGTH);
  const text = `${title}\n${description.slice(0, MAX_TEXT_LENGTH)}`;
  const found = (patterns: RegExp[]): string[] =>
    patterns.flatMap((pattern) => pattern.exec(text)?.[1] ?? []);
  const [reference = null] = found(CODE_PATTERNS);
  const [contact = null] = found(CONTACT_PATTERNS).flatMap(
    (value) => contactSchema.safeParse(value).data ?? []
  );

  const mayBeClosure = STAY_OR_CLOSURE.test(title);
  const label = mayBeClosure ? "" : title.replace(STAY_LABEL, "");
  const name =
    label && personNameSchema.safeParse([...label].slice(0, NAME_LIMITS.person).join("")).data;
  const standing = readStatus(status || (/^(?:tentative|cancell?ed)\b/i.exec(title)?.[0] ?? ""));
  if (mayBeClosure && Date.parse(to ?? "") - Date.parse(from ?? "") > LONGEST_UNLABELLED_STAY) {
    standing.doubt ??= "This is over four weeks long, so it is probably a closure and not a stay.";
  } else if (!mayBeClosure && !reference && BLOCK.test(title)) {
    standing.noAccess ??= `${quoted(title)} blocks these dates, and is not a stay.`;
  }
  return {
    name: name || reference || (from ? `Guest of ${spellOut(from.slice(0, 10))}` : "Guest"),
    isUnnamed: !name,
    contact,
    reference,
    ...standing,
  };
}
