import type { CredentialKind } from "@smartlock/domain";
import {
  ENROL_TIMEOUT_MS,
  seal,
  toBase64,
  toUtf8,
  type Enrolment,
  type FrameOf,
} from "@smartlock/protocol";
import type { Cell } from "../flash";
import type { Credentials } from "./credentials";
import type { LockMemory } from "./memory";
import type { LockPorts } from "./ports";
import type { LockTime } from "./time";

/** Keeps the status within the room that a report leaves for it. */
const MOST_KNOWN_IDS = 5;

interface Attempt {
  status: Enrolment;
  kind: CredentialKind;
  until: number;
  idleMs: number;
  askedAt: number;
}

/** Waits at the reader for a tag or finger, on the owner's order. */
export class Enrolments {
  private readonly attempt: Cell<Attempt | null>;

  constructor(
    private readonly ports: Pick<LockPorts, "clock" | "random">,
    private readonly memory: LockMemory,
    private readonly time: LockTime,
    private readonly credentials: Credentials
  ) {
    this.attempt = memory.journal.volatile<Attempt | null>(null);
  }

  /** For a report. Being asked shows that someone is still there. */
  poll(): Enrolment | undefined {
    const status = this.status();
    if (status?.state === "waiting")
      this.attempt.set({ ...this.attempt.get()!, askedAt: this.ports.clock.uptime() });
    return status;
  }

  awaitedKind(): CredentialKind | null {
    return this.status()?.state === "waiting" ? this.attempt.get()!.kind : null;
  }

  /** Refuses a known id, which would put a new tag under a grant without a frame for that grant. */
  begin({ credential, kind, idle_ms: idleMs = Infinity }: FrameOf<"enrol">): boolean {
    if (this.isKnown(credential)) return false;
    const askedAt = this.ports.clock.uptime();
    this.attempt.set({
      status: { credential, state: "waiting" },
      kind,
      until: askedAt + ENROL_TIMEOUT_MS,
      idleMs,
      askedAt,
    });
    return true;
  }

  cancel(credential: string): void {
    const { enrolled } = this.memory;
    if (enrolled.entries.get(credential)?.grant) return;
    enrolled.set(credential, undefined);
    if (this.status()?.credential === credential) this.end({ state: "cancelled" });
  }

  /** Takes nothing from anyone: an expired holder loses it only once a grant names the new id. */
  capture(value: string): void {
    const {
      kind,
      status: { credential },
    } = this.attempt.get()!;
    const known_as = this.credentials.idsOf(kind, value).slice(0, MOST_KNOWN_IDS);
    const sealing = { key: this.memory.adminKey()!, purpose: "tag", scope: credential } as const;
    const seen = {
      ...(known_as.length > 0 && { known_as }),
      ...(kind === "nfc" && { uid: toBase64(seal(sealing, toUtf8(value), this.ports.random)) }),
    };
    const user = this.credentials
      .rowsWith(kind, value)
      .find(({ schedule }) => !this.time.hasExpired(schedule));
    if (user) return this.end({ state: "in_use", grant: user.grant, ...seen });
    const slot = this.credentials.addUnclaimed(credential, kind, value);
    this.end(slot === null ? { state: "slot_full" } : { state: "captured", slot, ...seen });
  }

  /** Ends any wait, and erases what no grant names. */
  clear(): void {
    this.credentials.dropUnclaimed();
    this.attempt.set(null);
  }

  private status(): Enrolment | undefined {
    const attempt = this.attempt.get();
    if (attempt?.status.state !== "waiting") return attempt?.status;
    const isOver =
      this.ports.clock.uptime() >= Math.min(attempt.until, attempt.askedAt + attempt.idleMs);
    return isOver ? { ...attempt.status, state: "timeout" } : attempt.status;
  }

  private isKnown(id: string): boolean {
    return (
      this.status()?.credential === id ||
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
