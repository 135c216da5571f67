import type { CredentialKind } from "@smartlock/domain";
import {
  decodeMessage,
  DeviceError,
  encodeMessage,
  ProtocolError,
  requestSchema,
  type Broadcast,
  type Reply,
  type Request,
} from "@smartlock/protocol";
import { errorReply } from "../device";
import { StorageError } from "../flash";
import { wipe } from "./ownership";
import { assemble, type LockParts } from "./parts";
import type { LockPorts } from "./ports";
import { sync } from "./sync";

/** Timers count in 32 bits, and the calendar clock may be set meanwhile. */
const LONGEST_ALARM_MS = 3_600_000;

/** The state that the simulator shows. No radio can read it. */
export interface LockReadout {
  paired: boolean;
  setup: boolean;
  open: boolean;
  toggle_mode: boolean;
  slots_used: number;
  capacity: number;
  now: number;
  clock_lost: boolean;
  lockout_ms: number;
  enrolling: CredentialKind | null;
}

export class ReferenceLock {
  private readonly parts: LockParts;
  private cancelTimer = (): void => {};

  /** Throws a StorageError if the flash is damaged, newer, or cannot count this start. */
  constructor(private readonly ports: LockPorts) {
    this.parts = assemble(ports);
    const { memory } = this.parts;
    memory.journal.transact(() => memory.next("boots"));
    this.setAlarm();
  }

  /** Null with a flat battery. */
  advert(): Broadcast | null {
    if (this.isFlat()) return null;
    const setup = this.parts.memory.mode.get().name === "setup";
    return { hardware_id: this.ports.hardwareId, kind: "lock", setup, news: this.changeCount() };
  }

  /** One reassembled request, and its reply. Null with a flat battery. */
  handle(message: Uint8Array): Uint8Array | null {
    if (this.isFlat()) return null;
    try {
      const request = decodeMessage(message, requestSchema);
      return encodeMessage(this.transact(() => this.answer(request)));
    } catch (error) {
      return encodeMessage(errorReply(error));
    }
  }

  /** The digits typed before #. */
  enterPin(code: string): boolean {
    return this.handleInput(() => this.parts.keypad.enter(code));
  }

  present(kind: CredentialKind, value: string): boolean {
    return this.handleInput(() => this.parts.bolt.present(kind, value));
  }

  /** The inside button lets a wiped lock be paired. It does nothing to a paired one. */
  pressButton(): void {
    const { mode } = this.parts.memory;
    if (mode.get().name === "wiped") this.transact(() => mode.set({ name: "setup" }));
  }

  factoryReset(): void {
    this.transact(() => wipe(this.parts, "setup"));
  }

  readout(): LockReadout {
    const { memory, time, bolt, grants, keypad, enrolments } = this.parts;
    return {
      paired: memory.mode.get().name === "paired",
      setup: memory.mode.get().name === "setup",
      open: bolt.isOpen(),
      toggle_mode: memory.settings.get().toggle_mode,
      slots_used: grants.slotsUsed(),
      capacity: memory.limits.slots,
      now: time.now(),
      clock_lost: time.isLost(),
      lockout_ms: keypad.lockoutLeftMs(),
      enrolling: enrolments.awaitedKind(),
    };
  }

  stop(): void {
    this.cancelTimer();
  }

  private answer(request: Request): Reply {
    const { memory, offer } = this.parts;
    if (request.t === "sync") return sync(this.parts, request, () => this.changeCount());
    if (request.t === "wifi") throw new ProtocolError("A lock has no Wi-Fi");
    if (memory.mode.get().name !== "setup") throw new DeviceError("not_in_setup");
    if (request.t === "pair") return offer.answer(request.ephemeral);
    this.ports.beep();
    return { t: "done" };
  }

  private transact<T>(work: () => T): T {
    const { memory, time } = this.parts;
    try {
      return memory.journal.transact(() => {
        const result = work();
        if (memory.adminKey()) time.store();
        return result;
      });
    } finally {
      this.setAlarm();
      this.ports.onChange();
    }
  }

  /** What cannot be logged opens nothing; otherwise failing flash would allow uncounted guesses. */
  private handleInput<T>(work: () => T): T | false {
    if (this.isFlat() || !this.parts.memory.adminKey()) return false;
    try {
      return this.transact(work);
    } catch (error) {
      if (error instanceof StorageError) return false;
      throw error;
    }
  }

  /** The lock sleeps, except for the end of a lockout and an expiry that may free a slot or PIN. */
  private setAlarm(): void {
    const { keypad, grants, time } = this.parts;
    const untilExpiry = (grants.awaitedExpiry() ?? Infinity) - time.now();
    const waitMs = Math.min(keypad.lockoutLeftMs() || Infinity, untilExpiry);
    this.cancelTimer();
    if (waitMs === Infinity) return;
    this.cancelTimer = this.ports.clock.after(Math.min(waitMs, LONGEST_ALARM_MS), () => {
      this.handleInput(() => keypad.clearEndedLockout());
      this.setAlarm();
    });
  }

  private changeCount(): number {
    const { time, grants, counters } = this.parts;
    return counters.changeCount([this.ports.batteryPct(), time.isLost(), grants.awaitedExpiry()]);
  }

  private isFlat(): boolean {
    return this.ports.batteryPct() === 0;
  }
}
