import { HOUR_MS } from "@smartlock/domain";
import { deleteStaleCodes } from "../queries/codes";
import { deleteEndedRateWindows } from "../queries/rateCounters";
import { deleteExpiredHandovers } from "../queries/transfers";
import type { Context } from "./context";
import { mailWaitingInvites } from "./invites";
import { mailTransferNews } from "./transferMail";

export function startHousekeeping(context: Context): void {
  const { background, store, clock } = context;
  async function tidy(): Promise<void> {
    await deleteEndedRateWindows(store.db);
    await deleteStaleCodes(store.db, clock.now());
    await deleteExpiredHandovers(store.db, clock.now());
    await mailWaitingInvites(context);
    await mailTransferNews(context);
  }
  background.run(tidy);
  background.every(HOUR_MS, tidy);
}
