import { HOUR_MS } from "@smartlock/domain";
import type { Context } from "./context";
import { deleteStaleCodes } from "./records/codes";
import { deleteExpiredHandovers } from "./records/transfers";

export function startHousekeeping({ background, store, limiter, clock }: Context): void {
  async function tidy(): Promise<void> {
    limiter.forgetPastWindows();
    await deleteStaleCodes(store.db, clock.now());
    await deleteExpiredHandovers(store.db, clock.now());
  }
  background.run(tidy);
  background.every(HOUR_MS, tidy);
}
