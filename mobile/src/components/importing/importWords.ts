import type { PlannedRow } from "@smartlock/client";
import { firstFew, type ColumnMeaning } from "@smartlock/domain";
import { countBy } from "es-toolkit";
import { countOf } from "@/utils/countOf";

/** In the order in which rows are listed, so that none that matters hides among thousands. */
export const OUTCOMES = {
  problem: { label: "Problem", tone: "danger", icon: "alert-circle" },
  cancelled: { label: "Cancelled", tone: "warning", icon: "close-circle" },
  changed: { label: "Changed", tone: "accent", icon: "create" },
  new: { label: "New", tone: "success", icon: "add-circle" },
  existing: { label: "Unchanged", tone: "neutral", icon: "checkmark-circle" },
  nothing: { label: "No access", tone: "neutral", icon: "remove-circle" },
} as const;

export const MEANING_LABELS: Record<ColumnMeaning, string> = {
  ignored: "Left out",
  lock: "Lock",
  group: "Group of locks",
  place: "Building or site",
  name: "Name",
  firstName: "First name",
  lastName: "Last name",
  contact: "Phone or e-mail",
  email: "E-mail",
  phone: "Phone",
  pin: "PIN",
  from: "Start",
  to: "End",
  fromTime: "Time of the start",
  toTime: "Time of the end",
  nights: "Number of nights",
  weekly: "Days and hours",
  days: "Days of the week",
  hours: "Hours of the day",
  status: "Status",
  cancelled: "Whether cancelled",
  reference: "Booking code or id",
};

export function questionBeforeSaving(
  rows: PlannedRow[],
  chosen: ReadonlySet<PlannedRow>
): { title: string; message: string; confirmLabel: string } | null {
  const problems = rows.filter(({ outcome }) => outcome === "problem").length;
  const ending = [...chosen]
    .filter(({ outcome }) => outcome === "cancelled")
    .map(({ name }) => name);
  const message = [
    problems > 0 &&
      "Rows with a problem are not imported. You can correct them and import the same file again: nobody is added twice.",
    ending.length > 0 && `This revokes the access of ${firstFew(ending, 3)}.`,
  ]
    .filter(Boolean)
    .join("\n\n");
  if (problems > 0) {
    return {
      title: `Leave out ${countOf(problems, "row")}?`,
      message,
      confirmLabel: "Import the rest",
    };
  }
  return message
    ? { title: "End cancelled access?", message, confirmLabel: "Import and revoke" }
    : null;
}

/** "Rows saved: 3 new, 1 changed, 1 cancelled. 2 left out." */
export function describeSaved(rows: PlannedRow[], chosen: ReadonlySet<PlannedRow>): string {
  const counts = countBy([...chosen], ({ outcome }) => outcome);
  const done = (["new", "changed", "cancelled"] as const)
    .filter((outcome) => counts[outcome])
    .map((outcome) => countOf(counts[outcome], outcome, outcome));
  const leftOut =
    rows.filter((row) => row.outcome === "problem" || row.ticked !== null).length - chosen.size;
  return `Rows saved: ${done.join(", ")}.${leftOut > 0 ? ` ${countOf(leftOut, "left out", "left out")}.` : ""}`;
}
