import type { Client } from "../client";
import type { EarlierStay } from "./earlierStays";
import type { Facts, SourceOf } from "./facts";
import type { Ledger } from "./ledger";

/** What the steps that plan one file share. */
export interface Planning {
  client: Client;
  ledger: Ledger;
  now: number;
  /** The file may change and cancel what earlier files from its source made. */
  update: boolean;
  isExport: boolean;
  isBookings: boolean;
  isCalendar: boolean;
  sourceOf: SourceOf;
  zoneOf(lockId: string): string;
  /** The same booking at the same door, as another kind of file brought it. */
  fromOtherSource(facts: Facts): EarlierStay | undefined;
}
