import { HOUR_MS } from "@smartlock/domain";
import { deleteStaleCodes } from "../queries/codes";
import { deleteExpiredHandovers } from "../queries/transfers";
import type { Context } from "./context";

export function startHousekeeping({ background, store, limiter, clock }: Context): void {
  async function tidy(): Promise<void> {
    limiter.forgetPastWindows();
    await deleteStaleCodes(store.db, clock.now());
    await deleteExpiredHandovers(store.db, clock.now());
  }
  background.run(tidy);
  background.every(HOUR_MS, tidy);
}
