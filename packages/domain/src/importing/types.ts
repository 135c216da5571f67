import { z } from "zod";
import type { ScheduleDraft } from "../rules";
import { COLUMN_MEANINGS, type ColumnMeaning } from "./headings";

/** One row of a table, or one event of a calendar. */
export interface ImportRow {
  /** The row's number as a spreadsheet counts it, or the event's place in its calendar. */
  line: number;
  lock: string | null;
  group: string | null;
  /** Buildings and sites as other software names them. They need not be groups. */
  places: string[];
  name: string;
  /** The file names nobody, so `name` was made from the booking code or the date. */
  isUnnamed: boolean;
  contact: string | null;
  /** Null: generate one. */
  pin: string | null;
  /** A date with no time stands for the lock's check-in or check-out time. */
  schedule: ScheduleDraft;
  /** The booking code or id. */
  reference: string | null;
  /** A calendar's id for the event, which some sites change while the booking stays. */
  eventId: string | null;
  /** Why the file itself says that this gives no access. */
  noAccess: string | null;
  /** Why it is left out unless the owner asks for it. */
  doubt: string | null;
  /** Why the row must not be imported. Its other fields are then only for showing. */
  problem: string | null;
}

export interface FileColumn {
  /** Names the column in `ReadingChoices`. */
  key: string;
  heading: string;
  example: string;
  meaning: ColumnMeaning;
  /** Why the owner must say what it holds. */
  question: string | null;
}

/** What the owner has said about how to read a file. */
export const readingChoicesSchema = z.object({
  columns: z.record(z.string(), z.enum(COLUMN_MEANINGS)).optional(),
  dates: z.enum(["dmy", "mdy"]).optional(),
  bookings: z.boolean().optional(),
});
export type ReadingChoices = z.infer<typeof readingChoicesSchema>;

export interface FileReading {
  /** Equal for files from the same site or program. */
  source: string;
  /** Written by other software, which lists all that it knows. A typed file may be one of many. */
  isExport: boolean;
  isBookings: boolean;
  /** Some dates are in numbers that the order of day and month applies to. */
  hasDateOrder: boolean;
  columns: FileColumn[];
  /** What the owner must settle first. There are no rows until then. */
  question: string | null;
  rows: ImportRow[];
}

export interface ImportFile {
  kind: "table" | "calendar";
  /** Equal for files to which the same choices apply. */
  layout: string;
  rowCount: number;
  read(choices: ReadingChoices, map: SlicedMap): Promise<FileReading>;
}

/** A `map` that may pause between items, so that a large file does not hold the screen. */
export type SlicedMap = <Item, Result>(
  items: Iterable<Item>,
  work: (item: Item) => Result
) => Promise<Result[]>;
