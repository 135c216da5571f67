import Papa from "papaparse";

const BYTE_ORDER_MARK = "\ufeff";

// The examples name no real door, so a template that is imported unchanged lets nobody in.
const ROWS = [
  ["lock", "group", "name", "contact", "pin", "from", "to", "weekly"],
  [
    "Example lock",
    "",
    "Example guest",
    "guest@example.com",
    "",
    "2027-03-13 15:00",
    "2027-03-16 11:00",
    "",
  ],
  ["", "Example group", "Example cleaner", "", "", "", "", "Mon-Fri 09:00-17:00"],
];

/** A CSV file to fill in. Its byte order mark makes Excel save it as UTF-8 again. */
export function importTemplate(): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse(ROWS)}\r\n`;
}
