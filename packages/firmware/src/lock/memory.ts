import { bytes32Schema, counterSchema, credentialKindSchema, idSchema } from "@smartlock/domain";
import {
  clockCorrectionSchema,
  fromBase64,
  KEY_BYTES,
  lockEventSchema,
  toBase64,
  type Key,
  type LockEvent,
} from "@smartlock/protocol";
import { isEqual } from "es-toolkit";
import { z } from "zod";
import { Journal, type Cell, type Table } from "../flash";
import { LOCK_LIMITS, type LockLimits, type LockPorts } from "./ports";
import { rowSchema, type Row } from "./row";
import { FACTORY_SETTINGS, settingsSchema, type Settings } from "./settings";
import { LOCK_UPGRADES } from "./upgrades";

const SETTINGS = "settings";
const ROWS = "row/";
const ENROLLED = "enrolled/";

/** Whether a flash entry holds credentials or settings, and not events, counters or the time. */
export function isAccessEntry(key: string): boolean {
  return key === SETTINGS || key.startsWith(ROWS) || key.startsWith(ENROLLED);
}

const countersSchema = z.object({
  boots: counterSchema,
  rev: counterSchema,
  seq: counterSchema,
  /** The highest rev of a row that a full table has forgotten. */
  forgotten_rev: counterSchema.optional(),
});

const modeSchema = z.discriminatedUnion("name", [
  z.object({ name: z.literal("setup") }),
  /** Waits for the inside button. */
  z.object({ name: z.literal("wiped") }),
  /** `rev` and `seq` are the counters at the commit. */
  z.object({
    name: z.literal("paired"),
    admin_key: bytes32Schema,
    rev: counterSchema,
    seq: counterSchema,
  }),
]);
type Mode = z.infer<typeof modeSchema>;

const clockSchema = z.object({
  /** How far senders other than the owner have moved the clock, less what had lapsed by `at`. */
  moved_ms: counterSchema,
  at: counterSchema,
  correction: clockCorrectionSchema.nullable(),
});
type ClockRecord = z.infer<typeof clockSchema>;
const UNMOVED_CLOCK: ClockRecord = { moved_ms: 0, at: 0, correction: null };

const triesSchema = z.object({
  misses: counterSchema,
  lockouts: counterSchema,
  shut_until: counterSchema.nullable(),
});
type Tries = z.infer<typeof triesSchema>;
export const NO_TRIES: Tries = { misses: 0, lockouts: 0, shut_until: null };

const enrolledSchema = z.object({
  kind: credentialKindSchema,
  /** What the reader saw: a tag's UID, or a finger's template. */
  value: z.string(),
  slot: counterSchema,
  rev: counterSchema,
  /** The holder of the rows that name it; null while none does. */
  grant: idSchema.nullable(),
  /** Its value came in a frame, and can come again. */
  sent: z.boolean().optional(),
});
export type Enrolled = z.infer<typeof enrolledSchema>;

/** The layout of a lock's flash. */
export class LockMemory {
  readonly journal: Journal;
  readonly limits: LockLimits;
  readonly secret: Key;
  readonly counters: Cell<z.infer<typeof countersSchema>>;
  readonly mode: Cell<Mode>;
  readonly settings: Cell<Settings>;
  readonly knownTime: Cell<number>;
  readonly clock: Cell<ClockRecord>;
  readonly tries: Cell<Tries>;
  readonly heldOpen: Cell<boolean>;
  readonly rows: Table<Row>;
  /** The rows that hold a slot, so that no search grows with the table. */
  readonly slotted = new Map<string, Row>();
  /** The grants that wait for a slot or for their PIN. */
  readonly refused = new Set<string>();
  /** For each deleted grant whose whole pass was revoked, that pass. */
  readonly revokedPasses = new Map<string, string>();
  readonly enrolled: Table<Enrolled>;
  readonly events: Table<LockEvent>;
  private decodedKey: { text: string; key: Key } | null = null;

  constructor({ flash, random, limits }: LockPorts) {
    const journal = new Journal(flash, LOCK_UPGRADES);
    this.journal = journal;
    this.limits = { ...LOCK_LIMITS, ...limits };
    const newSecret = (): string => toBase64(random(KEY_BYTES));
    this.secret = fromBase64(journal.cell("secret", bytes32Schema, newSecret).get());
    this.counters = journal.cell("counters", countersSchema, () => ({ boots: 0, rev: 0, seq: 0 }));
    this.mode = journal.cell<Mode>("mode", modeSchema, () => ({ name: "setup" }));
    this.settings = journal.cell(SETTINGS, settingsSchema, () => FACTORY_SETTINGS);
    this.knownTime = journal.cell("time", counterSchema, () => 0);
    this.clock = journal.cell("clock", clockSchema, () => UNMOVED_CLOCK);
    this.tries = journal.cell("tries", triesSchema, () => NO_TRIES);
    this.heldOpen = journal.cell("held_open", z.boolean(), () => false);
    this.rows = journal.table(ROWS, rowSchema, (grant, row) => {
      if (row && row.slot !== null) this.slotted.set(grant, row);
      else this.slotted.delete(grant);
      if (row?.err) this.refused.add(grant);
      else this.refused.delete(grant);
      if (row?.deleted && row.pass) this.revokedPasses.set(grant, row.pass);
      else this.revokedPasses.delete(grant);
    });
    this.enrolled = journal.table(ENROLLED, enrolledSchema);
    this.events = journal.table("event/", lockEventSchema);
  }

  /** The same object for as long as the key stays, because its subkeys are remembered by it. */
  adminKey(): Key | null {
    const mode = this.mode.get();
    if (mode.name !== "paired") return (this.decodedKey = null);
    if (this.decodedKey?.text !== mode.admin_key) {
      this.decodedKey = { text: mode.admin_key, key: fromBase64(mode.admin_key) };
    }
    return this.decodedKey.key;
  }

  next(counter: "boots" | "rev" | "seq"): number {
    const counters = this.counters.get();
    this.counters.set({ ...counters, [counter]: counters[counter] + 1 });
    return counters[counter] + 1;
  }

  /** Gives the row a new rev if it differs from the stored one, and otherwise writes nothing. */
  putRow(row: Row): Row {
    const stored = this.rows.entries.get(row.grant);
    if (stored && isEqual(stored, { ...row, rev: stored.rev })) return stored;
    const changed = { ...row, rev: this.next("rev") };
    this.rows.set(row.grant, changed);
    return changed;
  }

  putEvent(event: Omit<LockEvent, "seq">): void {
    const seq = this.next("seq");
    this.events.set(String(seq), { seq, ...event });
    this.events.set(String(seq - this.limits.events), undefined);
  }
}
