import type { CredentialKind } from "@smartlock/domain";
import { ENROL_TIMEOUT_MS, type Clock, type Enrolment } from "@smartlock/protocol";
import { minBy, union } from "es-toolkit";
import type { Cell } from "../flash";
import type { Enrolled, LockMemory } from "./memory";
import type { Row } from "./row";
import { lowestFreeSlot } from "./slots";
import type { LockTime } from "./time";

interface Attempt {
  status: Enrolment;
  kind: CredentialKind;
  until: number;
}

/** Tags and fingers: capturing them, and tying them to the grants that name them. */
export class Credentials {
  private readonly attempt: Cell<Attempt | null>;

  constructor(
    private readonly clock: Clock,
    private readonly memory: LockMemory,
    private readonly time: LockTime
  ) {
    this.attempt = memory.journal.volatile<Attempt | null>(null);
  }

  latest(): Enrolment | undefined {
    const attempt = this.attempt.get();
    const isOver = attempt?.status.state === "waiting" && this.clock.uptime() >= attempt.until;
    return isOver ? { ...attempt.status, state: "timeout" } : attempt?.status;
  }

  awaitedKind(): CredentialKind | null {
    return this.latest()?.state === "waiting" ? this.attempt.get()!.kind : null;
  }

  /** Refuses a known id, which would put a new tag under a grant without a frame for that grant. */
  begin(credential: string, kind: CredentialKind): boolean {
    if (this.isKnown(credential)) return false;
    const until = this.clock.uptime() + ENROL_TIMEOUT_MS;
    this.attempt.set({ status: { credential, state: "waiting" }, kind, until });
    return true;
  }

  cancel(credential: string): void {
    const { enrolled } = this.memory;
    if (enrolled.entries.get(credential)?.grant) return;
    enrolled.set(credential, undefined);
    if (this.latest()?.credential === credential) this.end({ state: "cancelled" });
  }

  capture(value: string): void {
    const { kind, status } = this.attempt.get()!;
    const { enrolled, limits } = this.memory;
    const [earlierId] = this.find(kind, value) ?? [];
    const holder = this.holderOf(kind, value);
    if (holder && !this.time.hasExpired(holder.schedule)) {
      return this.end({ state: "in_use", grant: holder.grant });
    }
    if (earlierId) {
      enrolled.set(earlierId, undefined);
      if (holder) this.memory.putRow({ ...holder, missing: this.missingFrom(holder) });
    }
    const unclaimed = this.unclaimed();
    if (unclaimed.length >= limits.unclaimed) {
      enrolled.set(minBy(unclaimed, ([, { rev }]) => rev)![0], undefined);
    }
    const slot = lowestFreeSlot(enrolled.entries.values(), limits.enrolled);
    if (slot === null) return this.end({ state: "slot_full" });
    const rev = this.memory.next("rev");
    enrolled.set(status.credential, { kind, value, slot, rev, grant: null });
    this.end({ state: "captured", slot });
  }

  holderOf(kind: CredentialKind, value: string): Row | undefined {
    const grant = this.find(kind, value)?.[1].grant;
    return grant ? this.memory.slotted.get(grant) : undefined;
  }

  /** Makes the stored tags and fingers agree with a row's new state, and notes those it lacks. */
  reconcile(before: Row, row: Row): Row {
    const { enrolled } = this.memory;
    for (const id of union(before.credentials, [...row.credentials, ...row.dropped])) {
      const entry = this.available(id, row);
      if (!entry) continue;
      if (!row.credentials.includes(id)) enrolled.set(id, undefined);
      else if (row.slot !== null) enrolled.set(id, { ...entry, grant: row.grant });
      else if (entry.grant) enrolled.set(id, undefined);
    }
    return { ...row, missing: this.missingFrom(row) };
  }

  dropUnclaimed(): void {
    for (const [id] of this.unclaimed()) this.memory.enrolled.set(id, undefined);
    this.attempt.set(null);
  }

  private available(id: string, row: Row): Enrolled | undefined {
    const entry = this.memory.enrolled.entries.get(id);
    return entry && (entry.grant ?? row.grant) === row.grant ? entry : undefined;
  }

  private missingFrom(row: Row): string[] {
    return row.credentials.filter((id) => !this.available(id, row));
  }

  private unclaimed(): [string, Enrolled][] {
    return [...this.memory.enrolled.entries].filter(([, { grant }]) => grant === null);
  }

  private find(kind: CredentialKind, value: string): [string, Enrolled] | undefined {
    return [...this.memory.enrolled.entries].find(
      ([, entry]) => entry.kind === kind && entry.value === value
    );
  }

  private isKnown(id: string): boolean {
    return (
      this.latest()?.credential === id ||
      this.memory.enrolled.entries.has(id) ||
      [...this.memory.rows.entries.values()].some(
        ({ credentials, dropped }) => credentials.includes(id) || dropped.includes(id)
      )
    );
  }

  private end(outcome: Omit<Enrolment, "credential">): void {
    const attempt = this.attempt.get()!;
    this.attempt.set({ ...attempt, status: { credential: attempt.status.credential, ...outcome } });
  }
}
