import type { AccessEvent } from "@smartlock/domain";
import type { EventRow } from "../queries/events";

export function presentEvent({ owner_id: _, ...row }: EventRow): AccessEvent {
  return {
    ...row,
    open: row.open === null ? null : row.open === 1,
    time_unsure: row.time_unsure === 1,
    gap_before: row.gap_before === 1,
  };
}
