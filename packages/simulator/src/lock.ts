import { instantSchema } from "@smartlock/domain";
import {
  isAccessEntry,
  ReferenceLock,
  type FlashBatch,
  type LockReadout,
} from "@smartlock/firmware";
import type { Advert } from "@smartlock/protocol";
import { isUndefined, omitBy } from "es-toolkit";
import { z } from "zod";
import type { RadioKind, Station } from "./air";
import { flashIn } from "./store";
import { Buzzer, type World } from "./world";

export const LOCKS_AREA = "locks";

/** The lock's surroundings and hardware, which are not in its flash. */
export const lockStateSchema = z.object({
  /** The sign on its door. A lock does not know the name that the app gives it. */
  label: z.string().max(80).default(""),
  capacity: z.int().min(1).max(1000),
  in_range: z.boolean(),
  gateway_range: z.boolean(),
  battery_pct: z.int().min(0).max(100),
  rssi: z.int().min(-127).max(0),
  /** How far its calendar clock was ahead of the world's at `clock_set_at`; null once it is lost. */
  clock_offset: z.number().nullable(),
  clock_set_at: z.number().default(0),
  /** Millionths by which that clock runs fast. A poor crystal's 70 is 36 minutes a year. */
  drift_ppm: z.number().min(-100_000).max(100_000).default(0),
});
export type LockState = z.infer<typeof lockStateSchema>;

export const lockChangesSchema = z
  .strictObject({
    ...lockStateSchema.omit({ capacity: true, clock_offset: true, clock_set_at: true }).shape,
    label: lockStateSchema.shape.label.unwrap(),
    drift_ppm: lockStateSchema.shape.drift_ppm.unwrap(),
    clock: z
      .union(
        [z.number(), z.iso.datetime({ offset: true }).transform(Date.parse)],
        "Give an instant with its zone, such as 2027-03-13T15:00:00Z."
      )
      .pipe(instantSchema),
  })
  .partial();

export interface LockSnapshot
  extends LockReadout, Omit<LockState, "clock_offset" | "clock_set_at"> {
  hardware_id: string;
  beeps: number;
  beeping: boolean;
  counters: { round_trips: number; bytes: number; flash_writes: number };
}

/** The reference lock on a door: all that a person or a fault can do to it. */
export class SimulatedLock implements Station {
  readonly traffic = { round_trips: 0, bytes: 0 };
  /** Asked before each write to flash, except a start's. True makes the write fail. */
  flashFault: ((batch: FlashBatch) => boolean) | null = null;
  private readonly buzzer: Buzzer;
  private firmware: ReferenceLock;
  private flashWrites = 0;

  constructor(
    private readonly world: World,
    readonly hardwareId: string,
    private state: LockState
  ) {
    this.buzzer = new Buzzer(world.clock);
    this.firmware = this.boot();
    world.air.announce(this);
  }

  keypad(code: string): boolean {
    return this.firmware.enterPin(code.replace(/#$/, ""));
  }

  /** A UID is bytes, so its letter case and separators do not matter. */
  tag(uid: string): boolean {
    return this.firmware.present("nfc", uid.replace(/[\s:-]/g, "").toUpperCase());
  }

  finger(id: string): boolean {
    return this.firmware.present("fingerprint", id);
  }

  /** `clock` is the lock's present time, in milliseconds or as an ISO instant. */
  set(changes: z.input<typeof lockChangesSchema>): void {
    const { clock, ...rest } = lockChangesSchema.parse(changes);
    this.update({ ...omitBy(rest, isUndefined), ...this.clockAt(clock ?? this.readClock()) });
    this.world.air.announce(this);
  }

  /** Fresh batteries. The lock loses its clock and nothing else. */
  batterySwap(): void {
    this.update({ battery_pct: 100, clock_offset: null });
    this.restart();
  }

  factoryReset(): void {
    this.firmware.factoryReset();
    this.restart();
  }

  pressButton(): void {
    this.firmware.pressButton();
  }

  /** Loses RAM and connections. The clock runs on. */
  restart(): void {
    this.firmware.stop();
    this.firmware = this.boot();
    this.world.air.disconnect(this);
    this.world.air.announce(this);
  }

  snapshot(): LockSnapshot {
    const { clock_offset, clock_set_at, ...surroundings } = this.state;
    return {
      hardware_id: this.hardwareId,
      ...this.firmware.readout(),
      ...surroundings,
      beeps: this.buzzer.beeps,
      beeping: this.buzzer.isSounding(),
      counters: { ...this.traffic, flash_writes: this.flashWrites },
    };
  }

  advertFor(kind: RadioKind): Advert | null {
    const { in_range, gateway_range, rssi } = this.state;
    const advert = this.firmware.advert();
    return advert && (kind === "phone" ? in_range : gateway_range) ? { ...advert, rssi } : null;
  }

  /** Hands the lock one message, as any passer-by with a radio could. */
  handle(message: Uint8Array): Uint8Array | null {
    return this.firmware.handle(message);
  }

  stop(): void {
    this.firmware.stop();
  }

  private readClock(): number | null {
    const { clock_offset, clock_set_at, drift_ppm } = this.state;
    const now = this.world.clock.now();
    if (clock_offset === null) return null;
    return Math.round(now + clock_offset + ((now - clock_set_at) * drift_ppm) / 1e6);
  }

  private clockAt(reading: number | null): Partial<LockState> {
    const now = this.world.clock.now();
    return { clock_offset: reading === null ? null : reading - now, clock_set_at: now };
  }

  private update(changes: Partial<LockState>): void {
    const state = { ...this.state, ...changes };
    this.world.store.write(LOCKS_AREA, [[this.hardwareId, JSON.stringify(state)]]);
    this.state = state;
  }

  private boot(): ReferenceLock {
    const { clock, random, store, air } = this.world;
    const flash = flashIn(store, this.hardwareId);
    let isRunning = false;
    const firmware = new ReferenceLock({
      hardwareId: this.hardwareId,
      clock,
      random,
      limits: { slots: this.state.capacity },
      flash: {
        read: flash.read,
        write: (batch) => {
          if (isRunning && this.flashFault?.(batch)) throw new Error("Simulated flash failure");
          flash.write(batch);
          if (isRunning) this.flashWrites += batch.filter(([key]) => isAccessEntry(key)).length;
        },
      },
      calendar: {
        read: () => this.readClock(),
        set: (now) => this.update(this.clockAt(now)),
      },
      batteryPct: () => this.state.battery_pct,
      beep: () => this.buzzer.beep(),
      onChange: () => air.announce(this),
    });
    isRunning = true;
    return firmware;
  }
}
