import { readFileSync } from "node:fs";
import { openImportFile } from "../src/importing";

const atOnce = async (items, work) => Array.from(items, (item) => work(item));

export const sample = (name: string) => readFileSync(new URL(`samples/${name}`, import.meta.url));

export async function readFile(content, choices = {}) {
  return (await openImportFile(Buffer.from(content), atOnce)).read(choices, atOnce);
}

/** Rejects with the file's question, if it has one. */
export async function readRows(content, choices = {}) {
  const { question, rows } = await readFile(content, choices);
  if (question) throw new Error(question);
  return rows;
}

/** Each event is its lines, separated by "|". */
export function calendar(...events: string[]) {
  const body = events.map((event) => `BEGIN:VEVENT|${event}|END:VEVENT|`).join("");
  return `BEGIN:VCALENDAR|PRODID:Test|${body}END:VCALENDAR`.replaceAll("|", "\r\n");
}
