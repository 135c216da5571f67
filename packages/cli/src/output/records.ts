import type { Schedule } from "@smartlock/domain";
import { mapValues, pick } from "es-toolkit";

const INSTANT_FIELD = /_at$|_by$|_since$|^valid_(?:from|to)$/;

/** Only the named fields, so that no key material is ever printed, with instants in ISO 8601. */
export function recordOf<Item extends object>(item: Item, names: readonly (keyof Item)[]): object {
  return mapValues(pick(item, names), (value, name) =>
    typeof value === "number" && INSTANT_FIELD.test(String(name))
      ? new Date(value).toISOString()
      : value
  );
}

export function scheduleRecord(schedule: Schedule): object {
  return recordOf(schedule, ["schedule_type", "valid_from", "valid_to", "weekly_windows", "once"]);
}

export function localZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
