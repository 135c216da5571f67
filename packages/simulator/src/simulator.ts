import { hardwareIdSchema } from "@smartlock/domain";
import { LOCK_LIMITS } from "@smartlock/firmware";
import { toHex } from "@smartlock/protocol";
import { z } from "zod";
import { Air } from "./air";
import { GATEWAYS_AREA, gatewayStateSchema, SimulatedGateway } from "./gateway";
import { LOCKS_AREA, lockStateSchema, SimulatedLock } from "./lock";
import { Mailbox } from "./mailbox";
import { createRadio, type RadioOptions, type SimulatedRadio } from "./radio";
import { memoryStore, type SimulatorStore } from "./store";
import { usualRssi, type World } from "./world";

export const newGatewaySchema = z.strictObject({ hardware_id: hardwareIdSchema.optional() });
export const newLockSchema = newGatewaySchema.extend({
  capacity: lockStateSchema.shape.capacity.optional(),
  label: lockStateSchema.shape.label,
});

export interface SimulatorOptions extends Pick<World, "clock" | "random" | "openSocket"> {
  /** Without one, the devices last as long as the simulator. */
  store?: SimulatorStore;
}

export class SimulatorError extends Error {
  override name = "SimulatorError";
  constructor(
    readonly code: "not_found" | "taken",
    message: string
  ) {
    super(message);
  }
}

/** The physical world: locks, gateways, the air between them, and a mailbox. */
export class Simulator {
  readonly mail = new Mailbox();
  private readonly world: World;
  private readonly lockById = new Map<string, SimulatedLock>();
  private readonly gatewayById = new Map<string, SimulatedGateway>();

  constructor({ clock, random, openSocket, store = memoryStore() }: SimulatorOptions) {
    this.world = { clock, random, openSocket, store, air: new Air(clock) };
    for (const [id, saved] of store.read(LOCKS_AREA)) {
      const state = lockStateSchema.parse(JSON.parse(saved));
      this.lockById.set(id, new SimulatedLock(this.world, id, state));
    }
    for (const [id, saved] of store.read(GATEWAYS_AREA)) {
      const state = gatewayStateSchema.parse(JSON.parse(saved));
      this.gatewayById.set(id, new SimulatedGateway(this.world, id, state));
    }
  }

  /** A new lock in setup mode, in range of phones and gateways. */
  addLock(options: z.input<typeof newLockSchema> = {}): SimulatedLock {
    const { hardware_id, label, capacity = LOCK_LIMITS.slots } = newLockSchema.parse(options);
    const id = this.freeId("SL", hardware_id);
    const state = {
      label,
      capacity,
      in_range: true,
      gateway_range: true,
      battery_pct: 100,
      rssi: usualRssi(id),
      clock_offset: 0,
      clock_set_at: 0,
      drift_ppm: 0,
    };
    this.world.store.write(LOCKS_AREA, [[id, JSON.stringify(state)]]);
    this.lockById.set(id, new SimulatedLock(this.world, id, state));
    return this.lock(id);
  }

  addGateway(options: z.input<typeof newGatewaySchema> = {}): SimulatedGateway {
    const id = this.freeId("GW", newGatewaySchema.parse(options).hardware_id);
    const state = { online: true, delay_ms: 0, wifi_password: null };
    this.world.store.write(GATEWAYS_AREA, [[id, JSON.stringify(state)]]);
    this.gatewayById.set(id, new SimulatedGateway(this.world, id, state));
    return this.gateway(id);
  }

  lock(hardwareId: string): SimulatedLock {
    return this.lockById.get(hardwareId) ?? notFound("lock", hardwareId);
  }

  gateway(hardwareId: string): SimulatedGateway {
    return this.gatewayById.get(hardwareId) ?? notFound("gateway", hardwareId);
  }

  locks(): SimulatedLock[] {
    return [...this.lockById.values()];
  }

  gateways(): SimulatedGateway[] {
    return [...this.gatewayById.values()];
  }

  /** A phone's radio. */
  createRadio(options?: RadioOptions): SimulatedRadio {
    return createRadio(this.world.air, this.world.clock, "phone", options);
  }

  /** Stops every device's timers and sockets, and closes the store. */
  close(): void {
    for (const device of [...this.gateways(), ...this.locks()]) {
      device.stop();
      this.world.air.disconnect(device);
    }
    this.world.air.present.clear();
    this.world.store.close();
  }

  private freeId(prefix: string, wish: string | undefined): string {
    const id = wish ?? `${prefix}-${toHex(this.world.random(3)).toUpperCase()}`;
    if (!this.lockById.has(id) && !this.gatewayById.has(id)) return id;
    if (wish === undefined) return this.freeId(prefix, wish);
    throw new SimulatorError("taken", `There is already a device with the hardware ID ${id}.`);
  }
}

function notFound(kind: string, hardwareId: string): never {
  throw new SimulatorError("not_found", `There is no ${kind} with the hardware ID ${hardwareId}.`);
}
