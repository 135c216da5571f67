import { accept, contactSchema, pinSchema } from "../rules";
import { quoted } from "../rules/refusal";
import { refuseCell } from "./refuse";

const NOTHING = /^(?:\p{Pd}*|n\/a|none|always|any ?time|no limit)$/iu;
const FORMULA_ERROR = /^#(?:n\/a|(?:ref|value|name|num|null|div\/0|error|spill)[!?]|#{2,})$/i;
const SCIENTIFIC = /^\d(?:[.,]\d+)?e\+?\d+$/i;
const AS_TEXT = "Format the column as text and type it again.";

/** Whether a cell is one of the ways in which people write that there is no value or no limit. */
export function meansNothing(cell: string): boolean {
  return NOTHING.test(cell);
}

export function saysNeverEnds(cell: string): boolean {
  return /^(?:never|permanent|always|no limit)$/i.test(cell);
}

export function meansNoEnd(cell: string): boolean {
  return meansNothing(cell) || saysNeverEnds(cell);
}

/** A long number that a spreadsheet has shortened is the same for many bookings. */
export function isUsableReference(cell: string): boolean {
  return !meansNothing(cell) && !SCIENTIFIC.test(cell) && !FORMULA_ERROR.test(cell);
}

export function checkForFormulaError(cell: string): void {
  if (FORMULA_ERROR.test(cell)) refuseCell(`${quoted(cell)} is a spreadsheet error, not a value.`);
}

/** People put an apostrophe before digits to make a spreadsheet keep them as typed. */
function withoutTextMark(cell: string): string {
  return cell.replace(/^['’]/, "");
}

function spreadsheetDamage(pin: string): string | null {
  if (SCIENTIFIC.test(pin))
    return "was shortened by the spreadsheet, which can lose its last digits";
  if (/^\d{5}$/.test(pin))
    return "has 5 digits, so the spreadsheet probably dropped a leading zero";
  if (/^(?:19|20)\d\d-\d\d-\d\d$|^\d\d?([-/.])\d\d?\1\d{4}$/.test(pin)) {
    return "was saved as a date";
  }
  if (/^-\d+$|^\d+(?:[.,'’]\d+)+$/.test(pin)) {
    return "was saved as a number, which may have changed its digits";
  }
  return null;
}

/** The PIN exactly as its owner meant it, or null if one is to be generated. */
export function readPin(cell: string): string | null {
  if (/^(?:auto)?$/i.test(cell)) return null;
  const pin = withoutTextMark(cell);
  const damage = spreadsheetDamage(pin);
  if (damage) refuseCell(`The PIN ${quoted(pin)} ${damage}. ${AS_TEXT}`);
  return accept(pinSchema, pin);
}

export function readContact(cell: string): string | null {
  if (meansNothing(cell)) return null;
  checkForFormulaError(cell);
  if (SCIENTIFIC.test(cell) || /^(?:-\d+|\d+[.,]00?)$/.test(cell)) {
    refuseCell(`The spreadsheet turned a phone number into ${quoted(cell)}. ${AS_TEXT}`);
  }
  const address = /<([^<>]+)>$/.exec(cell)?.[1] ?? withoutTextMark(cell);
  return accept(contactSchema, address.replace(/^(?:mailto|tel):/i, ""));
}
