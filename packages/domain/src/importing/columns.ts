import { firstFew } from "../rules";
import { quoted } from "../rules/refusal";
import { headingKey, meaningOfHeading, type ColumnMeaning } from "./headings";
import type { Table } from "./table";
import type { FileColumn, ReadingChoices } from "./types";
import { holdsMostly, sampleRows, suspectedContent } from "./unknownColumns";

/** Only one column can have each of these meanings. Of the others, a row takes whichever is filled. */
const SINGLE: ColumnMeaning[] = ["lock", "group", "name", "firstName", "lastName", "pin"];
const TIME_VALUE = /^\d\d?(?::\d\d){0,2} ?(?:[ap]\.?m\.?)?$/i;
const TIME_MEANINGS: Partial<Record<ColumnMeaning, ColumnMeaning>> = {
  from: "fromTime",
  to: "toTime",
};
const BOOKINGS_HEADING = /check(?:in|out)|arriv|depart|listing|nights|confirmation|booking|reserv/;

interface Candidate extends FileColumn {
  isChosen: boolean;
  isKnown: boolean;
  sample: string[][];
}

function leaveOutRivals(columns: Candidate[], meaning: ColumnMeaning): void {
  const all = columns.filter((column) => column.meaning === meaning);
  const preferences: ((column: Candidate) => boolean)[] = [
    ({ isChosen }) => isChosen,
    ({ example }) => example !== "",
    ({ heading }) => headingKey(heading) === meaning,
    ({ key }) => /^(?:lock|door)/.test(key),
  ];
  const [first, rival] = preferences.reduce(
    (left, isPreferred) => (left.some(isPreferred) ? left.filter(isPreferred) : left),
    all
  );
  for (const column of all) if (column !== first) column.meaning = "ignored";
  if (first && rival?.example) {
    rival.question = `The columns ${quoted(first.heading)} and ${quoted(rival.heading)} mean the same thing. Keep only one of them.`;
  }
}

/** What each column holds: as the owner chose, or else by its heading. */
export function understandColumns(
  { header, rows }: Table,
  choices: ReadingChoices["columns"] = {}
): FileColumn[] {
  const chosen = new Map(Object.entries(choices).map(([key, value]) => [headingKey(key), value]));
  const keys = header.map(headingKey);
  const columns = header.map((text, position): Candidate => {
    const heading = text || `Column ${position + 1}`;
    const isFirst = keys.indexOf(headingKey(text)) === position;
    const key = (isFirst && headingKey(text)) || `column${position + 1}`;
    const sample = sampleRows(rows, position);
    const named = meaningOfHeading(text);
    const timed = named && holdsMostly(sample, position, TIME_VALUE) && TIME_MEANINGS[named];
    return {
      key,
      heading,
      sample,
      example: sample[0]?.[position] ?? "",
      meaning: chosen.get(key) ?? (timed || named) ?? "ignored",
      question: null,
      isChosen: chosen.has(key),
      isKnown: named !== undefined,
    };
  });
  // Where a property has no rooms or units, it is itself what is let.
  if (!columns.some(({ meaning }) => meaning === "lock" || meaning === "group")) {
    const property = columns.find(
      ({ key, isChosen }) => /^property(?:name)?$/.test(key) && !isChosen
    );
    if (property) property.meaning = "lock";
  }
  for (const meaning of SINGLE) leaveOutRivals(columns, meaning);

  const meanings = columns.map(({ meaning }) => meaning);
  return columns.map(({ isChosen, isKnown, sample, ...column }, position) => {
    const content =
      !isChosen && !isKnown && suspectedContent(column.heading, position, sample, meanings);
    if (!content) return column;
    const question = `The column ${quoted(column.heading)} is not one that the import knows, but it seems to hold ${content}, or name it "notes" to leave it out.`;
    return { ...column, question };
  });
}

/** What must be settled before rows can be read with these columns, or null. */
export function questionAbout(columns: FileColumn[]): string | null {
  if (!columns.some(({ meaning }) => meaning === "name" || meaning === "firstName")) {
    const headings = columns.map(({ heading }) => quoted(heading));
    return `This file has no "name" column. Its headings are ${firstFew(headings, 6)}.`;
  }
  return columns.find(({ question }) => question)?.question ?? null;
}

export function looksLikeBookings(columns: FileColumn[]): boolean {
  const used = columns.filter(({ meaning }) => meaning !== "ignored");
  return (
    used.some(({ meaning }) => meaning === "to" || meaning === "nights") &&
    used.some(({ key, meaning }) => meaning === "nights" || BOOKINGS_HEADING.test(key))
  );
}
