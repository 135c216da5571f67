import { openCalendar } from "./calendarFile";
import { headingKey } from "./headings";
import { IMPORT_LIMITS } from "./limits";
import { refuseFile } from "./refuse";
import { readTable } from "./table";
import { readTableRows } from "./tableRows";
import type { ImportFile, SlicedMap } from "./types";

const NOT_UTF8 =
  'This file is not a CSV file in UTF-8. In Excel choose Save As, then "CSV UTF-8". In Numbers choose Export To, then CSV. In Google Sheets choose Download, then CSV.';

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    refuseFile(NOT_UTF8);
  }
}

/** A CSV or calendar file, told apart by content. Refuses one that cannot be read as a whole. */
export async function openImportFile(bytes: Uint8Array, map: SlicedMap): Promise<ImportFile> {
  if (bytes.length > IMPORT_LIMITS.bytes) {
    refuseFile("This file is larger than 5 MB. Split it into smaller files.");
  }
  // Files that were joined together have byte order marks inside.
  const text = decode(bytes)
    .replace(/\r\r?\n|\r/g, "\n")
    .replaceAll("\ufeff", "");
  if (text.includes("\0")) refuseFile(NOT_UTF8);
  if (!text.trim()) refuseFile("This file is empty.");
  if (/^\s*BEGIN:VCALENDAR/i.test(text)) return openCalendar(text.trim(), map);
  if (/^\s*(?:<[!?a-z]|\{\s*")/i.test(text)) {
    refuseFile("This file is a web page, not a calendar or a CSV file. Download it again.");
  }
  const table = await readTable(text, map);
  return {
    kind: "table",
    layout: table.header.map(headingKey).sort().join(),
    rowCount: table.rows.length,
    read: (choices, sliced) => readTableRows(table, choices, sliced),
  };
}
