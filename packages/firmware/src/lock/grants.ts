import { covers, isPaused, type Receipt } from "@smartlock/domain";
import type { FrameOf, GrantFrame } from "@smartlock/protocol";
import { maxBy, minBy } from "es-toolkit";
import { replaceSuspended, suspendedIfBleIsOutdated } from "./afterKeyChange";
import type { Credentials } from "./credentials";
import type { LockMemory } from "./memory";
import { frameRow, mergeIds, mergeRows } from "./merge";
import { blankRow, holderOf, isClearedByKeyChange, NO_VALUES, receiptOf, type Row } from "./row";
import { lowestFreeSlot } from "./slots";
import type { LockTime } from "./time";

/** The table of grants: merging frames into it, and sharing out its slots and PINs. */
export class Grants {
  constructor(
    private readonly memory: LockMemory,
    private readonly time: LockTime,
    private readonly credentials: Credentials
  ) {}

  slotsUsed(): number {
    return this.memory.slotted.size - this.expired().length;
  }

  occupancyVersion(): string {
    return `${this.memory.counters.get().rev}.${this.slotsUsed()}`;
  }

  /** The next expiry, while a refused grant is waiting for what it might free. */
  awaitedExpiry(): number | null {
    if (this.memory.refused.size === 0 || this.time.isLost()) return null;
    const ends = [...this.memory.slotted.values()]
      .filter(({ schedule }) => !this.time.hasExpired(schedule))
      .flatMap(({ schedule }) => schedule.valid_to ?? []);
    return ends.length > 0 ? Math.min(...ends) : null;
  }

  rowsWithPin(code: string): Row[] {
    return [...this.memory.slotted.values()].filter((row) => row.code === code);
  }

  apply(frame: GrantFrame): Receipt {
    return this.change(frame, (held) => this.merge(held, frame));
  }

  delete(frame: FrameOf<"delete_grant">): Receipt {
    const { pass = null } = frame;
    for (const row of [...this.memory.slotted.values()]) {
      if (pass && row.pass === pass) this.deleteRow(row, pass);
    }
    return this.change(frame, (held) => (held.deleted ? held : this.deleteRow(held, pass)));
  }

  /**
   * Stores the row of an instant code, or returns null if there is no room. A table that has ever
   * been full may have forgotten this code's deletion, so nothing is forgotten for its sake.
   */
  addInstant(row: Row): Row | null {
    const hasSlot = this.slotsUsed() < this.memory.limits.slots;
    if (!hasSlot || !this.makeRoomFor(row.grant, 0)) return null;
    return this.memory.putRow({ ...row, slot: this.takeSlot(undefined, true) });
  }

  /** How many instant codes the table has room for; undefined while that is more than its slots. */
  scarceSpareRows(): number | undefined {
    const { rows, limits } = this.memory;
    const empty = limits.rows - rows.entries.size;
    if (empty > limits.slots) return undefined;
    return empty + [...rows.entries.values()].filter(isClearedByKeyChange).length;
  }

  private change(
    { grant, seen_rev = 0 }: Pick<GrantFrame, "grant" | "seen_rev">,
    changed: (held: Row) => Row
  ): Receipt {
    const receipt: Receipt = this.makeRoomFor(grant, seen_rev)
      ? receiptOf(changed(this.rowOf(grant)))
      : { ok: false, err: "slot_full", grant, rev: this.memory.counters.get().rev };
    return receipt.err ? { ...receipt, tried: this.occupancyVersion() } : receipt;
  }

  private merge(stored: Row, frame: GrantFrame): Row {
    if (stored.deleted) return stored;
    const sent = frameRow(frame);
    const held = suspendedIfBleIsOutdated(stored, sent);
    let row: Row;
    if (held.suspended) {
      const replacement = replaceSuspended(held, sent, this.time.isLost() ? 0 : this.time.now());
      if (!replacement) return this.memory.putRow({ ...held, contested: true });
      row = replacement;
    } else if (held.slot !== null) row = mergeRows(held, sent);
    else if (covers(sent, held)) row = { ...sent, ...mergeIds(held, sent) };
    else return held;
    const isOfRevokedPass =
      (held.slot === null || row.pass !== held.pass) &&
      [...this.memory.revokedPasses.values()].includes(row.pass ?? "");
    if (isOfRevokedPass) return this.deleteRow(held, row.pass);

    // An expired grant displaces nobody, or two of them would displace each other for ever.
    const mayDisplace = !this.time.hasExpired(row.schedule);
    row = this.withOwnPin(row, mayDisplace);
    const slot = row.slot ?? this.takeSlot(frame.slot, mayDisplace) ?? this.takeSlotOfLater(row);
    if (slot !== null) return this.save(held, { ...row, slot }, frame.tags);
    const reclaimed = held.reclaimed && !mayDisplace;
    return this.save(held, { ...row, ...NO_VALUES, err: "slot_full", reclaimed });
  }

  private withOwnPin(row: Row, mayDisplace: boolean): Row {
    const others = (row.code === null ? [] : this.rowsWithPin(row.code)).filter(
      (other) => other.grant !== row.grant && holderOf(other) !== holderOf(row)
    );
    if (others.some(({ schedule }) => !mayDisplace || !this.time.hasExpired(schedule))) {
      return { ...row, code: null, err: "duplicate" };
    }
    for (const other of others) this.reclaim(other);
    return row;
  }

  private takeSlot(preferred: number | undefined, mayDisplace: boolean): number | null {
    const free = lowestFreeSlot(this.memory.slotted.values(), this.memory.limits.slots, preferred);
    if (free !== null || !mayDisplace) return free;
    const oldest = minBy(this.expired(), ({ schedule }) => schedule.valid_to!);
    if (oldest) this.reclaim(oldest);
    return oldest?.slot ?? null;
  }

  /** The grant that starts last waits for one that is needed sooner, and its frame brings it back. */
  private takeSlotOfLater(row: Row): number | null {
    const { time, credentials, memory } = this;
    if (time.isLost() || time.hasExpired(row.schedule) || isPaused(row)) return null;
    const start = ({ schedule }: Row): number => schedule.valid_from ?? 0;
    const neededAt = Math.max(start(row), time.now());
    const later = [...memory.slotted.values()].filter(
      (other) => start(other) > neededAt && credentials.canAllBeSentAgain(other)
    );
    const last = maxBy(later, start);
    if (last) this.save(last, { ...last, ...NO_VALUES, err: "slot_full" });
    return last?.slot ?? null;
  }

  private deleteRow(row: Row, revokedPass: string | null): Row {
    return this.save(row, { ...blankRow(row.grant), deleted: true, pass: revokedPass });
  }

  private reclaim(row: Row): void {
    this.save(row, { ...row, ...NO_VALUES, err: null, reclaimed: true });
  }

  private expired(): Row[] {
    return [...this.memory.slotted.values()].filter((row) => this.time.hasExpired(row.schedule));
  }

  /**
   * A full table stays full, and forgets its oldest row without a slot. A sender that has seen that
   * row has seen all those forgotten before it, and any other sender gets no new row.
   */
  private makeRoomFor(grant: string, seenRev: number): boolean {
    const { rows, limits, counters } = this.memory;
    if (rows.entries.has(grant) || rows.entries.size < limits.rows) return true;
    const slotless = [...rows.entries.values()].filter(({ slot }) => slot === null);
    const spare = slotless.find(isClearedByKeyChange) ?? minBy(slotless, ({ rev }) => rev);
    if (!spare || (spare.rev > seenRev && !isClearedByKeyChange(spare))) return false;
    rows.set(spare.grant, undefined);
    if (!isClearedByKeyChange(spare)) counters.set({ ...counters.get(), forgotten_rev: spare.rev });
    return true;
  }

  private rowOf(grant: string): Row {
    return this.memory.rows.entries.get(grant) ?? blankRow(grant);
  }

  private save(before: Row, row: Row, tags?: GrantFrame["tags"]): Row {
    return this.memory.putRow(this.credentials.reconcile(before, row, tags));
  }
}
