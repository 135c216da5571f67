import type { FileReading, ImportRow, PersonRecord, Schedule } from "@smartlock/domain";
import type { ImportedChange, ImportedPass } from "../actions/importActions";

/** `existing`: already there and unchanged. `nothing`: the file itself gives no access. */
export type ImportOutcome = "new" | "changed" | "cancelled" | "existing" | "nothing" | "problem";

/** Someone whom rows give access to. Their rows share this object. */
export interface Recipient {
  /** Set for a person who is already saved. */
  id?: string;
  name: string;
  contact: string | null;
}

/** What importing a row would do, or what becomes of a stay that the file no longer lists. */
export interface PlannedRow extends Pick<ImportRow, "name" | "contact" | "pin" | "reference"> {
  /** The same in a later file that asks for the same thing. */
  id: string;
  /** Null for a stay that is no longer in the file. */
  line: number | null;
  outcome: ImportOutcome;
  /** Whether it is done unless the owner says otherwise. Null if there is nothing to do. */
  ticked: boolean | null;
  /** The problem, or why it gives nothing, is cancelled or is not ticked. */
  reason: string | null;
  /** Worth reading before confirming, but no bar to the import. */
  warnings: string[];
  /** What a change replaces, in words. */
  replaces: string[];
  lock_ids: string[];
  /** Those of them at which it makes a grant. */
  new_lock_ids: string[];
  /** At the first of its locks. */
  schedule: Schedule | null;
  adds?: { recipient: Recipient; pass: ImportedPass };
  changes?: ImportedChange[];
}

/** A lock's name in the file that the owner has matched to a lock, or has yet to. */
export interface ListingName {
  /** Names it in `ImportChoices.locks`. */
  key: string;
  label: string;
}

export interface ImportPlan extends Omit<FileReading, "rows"> {
  /** The file names no locks, so the owner chooses one for all of it. */
  needsLock: boolean;
  listings: ListingName[];
  rows: PlannedRow[];
  /** The people as they were when it was made. */
  people: ReadonlyMap<string, PersonRecord>;
}
