import type { CredentialKind } from "@smartlock/domain";
import { sortBy, union } from "es-toolkit";
import type { Enrolled, LockMemory } from "./memory";
import { holderOf, type Row } from "./row";
import { lowestFreeSlot } from "./slots";
import type { LockTime } from "./time";

/** The stored tags and fingers. Each belongs to one holder, and opens through the rows that name it. */
export class Credentials {
  constructor(
    private readonly memory: LockMemory,
    private readonly time: LockTime
  ) {}

  idsOf(kind: CredentialKind, value: string): string[] {
    return [...this.memory.enrolled.entries]
      .filter(([, entry]) => entry.kind === kind && entry.value === value)
      .map(([id]) => id);
  }

  rowsWith(kind: CredentialKind, value: string): Row[] {
    return this.idsOf(kind, value).flatMap((id) => this.rowsUsing(id));
  }

  /** The id and UID of each of the row's tags that came in a frame. */
  sentTagsOf(row: Row): [string, string][] {
    return row.credentials.flatMap((id): [string, string][] => {
      const entry = this.available(id, row);
      return entry?.sent ? [[id, entry.value]] : [];
    });
  }

  /** False if the row has a finger, or a tag that only this lock has read. */
  canAllBeSentAgain(row: Row): boolean {
    return row.credentials.flatMap((id) => this.available(id, row) ?? []).every(({ sent }) => sent);
  }

  /** Keeps what the reader saw until a grant names it. Returns its slot, or null if there is none. */
  addUnclaimed(id: string, kind: CredentialKind, value: string): number | null {
    this.makeRoomForUnclaimed();
    return this.add(id, { kind, value, grant: null });
  }

  /** Makes the stored tags and fingers agree with a row's new state, and notes those it lacks. */
  reconcile(before: Row, row: Row, tags: [string, string][] = []): Row {
    const uids = new Map(tags);
    let { err } = row;
    for (const id of union(before.credentials, [...row.dropped, ...row.credentials])) {
      const entry = this.memory.enrolled.entries.get(id);
      if (entry && !this.available(id, before) && !this.available(id, row)) continue;
      const isNamed = row.credentials.includes(id);
      if (isNamed && row.slot !== null) {
        if (!this.claim(id, row, entry, uids.get(id))) err ??= "tag_refused";
      } else if (entry && (!isNamed || entry.grant)) {
        this.release(id, entry, before, row);
      }
    }
    return { ...row, err, missing: this.missingFrom(row) };
  }

  dropUnclaimed(): void {
    for (const [id] of this.unclaimed()) this.memory.enrolled.set(id, undefined);
  }

  /** False if another holder has the tag or finger, or there is no room for it. */
  private claim(
    id: string,
    row: Row,
    entry: Enrolled | undefined,
    uid: string | undefined
  ): boolean {
    const wanted = uid ? ({ kind: "nfc", value: uid, sent: true } as const) : entry;
    if (!wanted) return true;
    const holder = holderOf(row);
    if (entry?.grant === holder && entry.value === wanted.value && entry.sent === wanted.sent)
      return true;

    const { enrolled } = this.memory;
    const ofOthers = this.idsOf(wanted.kind, wanted.value).filter(
      (other) => !row.credentials.includes(other) && !this.available(other, row)
    );
    const isExpired = ({ schedule }: Row): boolean => this.time.hasExpired(schedule);
    const theirRows = ofOthers.flatMap((other) => this.rowsUsing(other));
    if (theirRows.some((theirs) => isExpired(row) || !isExpired(theirs))) {
      enrolled.set(id, undefined);
      return false;
    }
    for (const other of ofOthers) enrolled.set(other, undefined);
    if (entry) enrolled.set(id, { ...entry, ...wanted, grant: holder });
    else this.add(id, { ...wanted, grant: holder });
    this.updateOtherRows([id, ...ofOthers], row);
    return enrolled.entries.has(id);
  }

  private release(id: string, entry: Enrolled, before: Row, row: Row): void {
    if (this.rowsUsing(id).some(({ grant }) => grant !== row.grant)) return;
    const { enrolled } = this.memory;
    // No frame can bring a finger back, so it waits in case the holder is given this door again.
    if (entry.kind === "fingerprint" && before.holder && row.deleted && !row.pass) {
      this.makeRoomForUnclaimed();
      return enrolled.set(id, { ...entry, grant: null, rev: this.memory.counters.get().rev });
    }
    // A lost tag must not go on opening under an id from when this lock read it by itself.
    const isEarlierReading = (other: string): boolean => {
      const { grant, sent } = enrolled.entries.get(other)!;
      return !!entry.sent && row.dropped.includes(id) && grant === entry.grant && !sent;
    };
    const erased = [id, ...this.idsOf(entry.kind, entry.value).filter(isEarlierReading)];
    for (const each of erased) enrolled.set(each, undefined);
    this.updateOtherRows(erased, row);
  }

  private updateOtherRows(ids: string[], changing: Row): void {
    for (const row of [...this.memory.slotted.values()]) {
      if (row.grant === changing.grant || !ids.some((id) => row.credentials.includes(id))) continue;
      this.memory.putRow({ ...row, missing: this.missingFrom(row) });
    }
  }

  private add(id: string, entry: Omit<Enrolled, "slot" | "rev">): number | null {
    const { enrolled, limits } = this.memory;
    const slot = lowestFreeSlot(enrolled.entries.values(), limits.enrolled);
    if (slot !== null) enrolled.set(id, { ...entry, slot, rev: this.memory.next("rev") });
    return slot;
  }

  private rowsUsing(id: string): Row[] {
    const holder = this.memory.enrolled.entries.get(id)?.grant;
    return [...this.memory.slotted.values()].filter(
      (row) => holderOf(row) === holder && row.credentials.includes(id)
    );
  }

  private available(id: string, row: Row): Enrolled | undefined {
    const entry = this.memory.enrolled.entries.get(id);
    return entry && (entry.grant === null || entry.grant === holderOf(row)) ? entry : undefined;
  }

  private missingFrom(row: Row): string[] {
    return row.credentials.filter((id) => !this.available(id, row));
  }

  private makeRoomForUnclaimed(): void {
    const unclaimed = sortBy(this.unclaimed(), [([, { rev }]) => rev]);
    if (unclaimed.length >= this.memory.limits.unclaimed)
      this.memory.enrolled.set(unclaimed[0]![0], undefined);
  }

  private unclaimed(): [string, Enrolled][] {
    return [...this.memory.enrolled.entries].filter(([, { grant }]) => grant === null);
  }
}
