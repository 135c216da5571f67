import { clockErrorMinutes, isClockWrong } from "@smartlock/domain";
import type { StorageContext } from "../storage/context";

/** Smaller differences from the server's time are the request's own delay. */
const CLOCK_TOLERANCE_MS = 2000;

/** Sets this device's time by the server's. If it was wrong, so are the times on its unsent work. */
export async function adoptServerTime(context: StorageContext, serverNow: number): Promise<void> {
  const { db } = context;
  const error = context.now() - serverNow;
  if (Math.abs(error) > CLOCK_TOLERANCE_MS) {
    await db.transact((tx) => {
      if (isClockWrong({ clock_error_minutes: clockErrorMinutes(error, 0) })) {
        for (const table of ["grant", "person"] as const) {
          for (const { record, op } of db.tables[table].pending())
            tx.put(table, record, { ...op, misdated: true });
        }
        for (const report of db.tables.report.all()) tx.put("report", { ...report, read_at: null });
      }
      const profile = context.profile();
      tx.put("profile", { ...profile, clock_offset: profile.clock_offset - error });
    });
  }
  context.serverTime.markChecked();
}

/** Such work goes up only after a download has checked the clock and shown what others did meanwhile. */
export function hasDatedWork({ db }: StorageContext): boolean {
  return (
    db.tables.report.pendingCount > 0 ||
    db.tables.grant
      .pending()
      .some(
        ({ record, op }) =>
          !record.revoked && (op.base ?? db.tables.person.get(record.person_id)?.server_version)
      )
  );
}
