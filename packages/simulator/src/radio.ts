import {
  LinkError,
  withDeadline,
  type Advert,
  type Clock,
  type Connection,
  type ConnectionListener,
  type Radio,
  type RadioState,
  type ScanListener,
} from "@smartlock/protocol";
import type { Air, RadioKind } from "./air";
import { SimulatedConnection, type RadioHooks } from "./connection";

/** What an MTU of 185 leaves for a value. */
const USUAL_PACKET_BYTES = 182;
/** How long a radio waits for a device that another is connected to. */
const CONNECT_MS = 10_000;

export interface RadioOptions extends RadioHooks {
  packetBytes?: number;
  state?: RadioState;
  /** Narrows this radio's range to some of the devices that are in range of its kind. */
  reach?: ((hardwareId: string) => boolean) | null;
}

export interface SimulatedRadio extends Radio, RadioHooks {
  /** Assigning it tells the scans. If only what it reads has changed, call `refresh`. */
  reach: RadioOptions["reach"];
  setState(state: RadioState): void;
  refresh(): void;
  close(): void;
}

export function createRadio(
  air: Air,
  clock: Clock,
  kind: RadioKind,
  options: RadioOptions = {}
): SimulatedRadio {
  const { packetBytes = USUAL_PACKET_BYTES } = options;
  let { state = "on", reach } = options;
  const stateListeners = new Set<(state: RadioState) => void>();
  const scans = new Set<{ listener: ScanListener; seen: Map<string, Advert> }>();
  const connections = new Map<SimulatedConnection, string>();

  function advertOf(hardwareId: string): Advert | null {
    const isHeard = state === "on" && (reach?.(hardwareId) ?? true);
    return (isHeard && air.present.get(hardwareId)?.[kind]) || null;
  }

  function disconnect(hardwareId: string): void {
    for (const [connection, to] of connections) if (to === hardwareId) connection.drop();
  }

  function hear(hardwareId: string): void {
    const advert = advertOf(hardwareId);
    for (const { listener, seen } of scans) {
      if (advert && seen.get(hardwareId) !== advert) {
        seen.set(hardwareId, advert);
        listener.found(advert);
      } else if (!advert && seen.delete(hardwareId)) {
        listener.lost(hardwareId);
      }
    }
    if (!advert) disconnect(hardwareId);
  }

  function refresh(): void {
    for (const hardwareId of air.present.keys()) hear(hardwareId);
  }

  function setState(next: RadioState): void {
    if (next === state) return;
    state = next;
    for (const listener of [...stateListeners]) listener(next);
    refresh();
  }

  async function connect(hardwareId: string, listener: ConnectionListener): Promise<Connection> {
    const presence = air.present.get(hardwareId);
    const deadline = clock.uptime() + CONNECT_MS;
    while (presence?.slot.isTaken && advertOf(hardwareId)) {
      const freed = new Promise<void>((resolve) => presence.waiting.push(resolve));
      await withDeadline(clock, deadline - clock.uptime(), freed, () => new LinkError("timeout"));
    }
    if (!presence || !advertOf(hardwareId)) throw new LinkError("out_of_range");
    const connection: SimulatedConnection = new SimulatedConnection({
      station: presence.station,
      slot: presence.slot,
      listener,
      packetBytes,
      hooks: radio,
      clock,
      isInRange: () => advertOf(hardwareId) !== null,
      onEnd() {
        connections.delete(connection);
        air.release(presence);
      },
    });
    connections.set(connection, hardwareId);
    return connection;
  }

  const receiver = { hear, disconnect };
  air.receivers.add(receiver);

  const radio: SimulatedRadio = {
    tap: options.tap,
    fault: options.fault,
    get reach() {
      return reach;
    },
    set reach(next) {
      reach = next;
      refresh();
    },
    state: () => state,
    setState,
    refresh,
    connect,
    onState(listener) {
      stateListeners.add(listener);
      return () => void stateListeners.delete(listener);
    },
    /** The simulated person allows it. To refuse, set the state to `permission_denied`. */
    async requestPermission() {
      if (state === "permission_needed") setState("on");
      return state;
    },
    async scan(listener) {
      const scan = { listener, seen: new Map<string, Advert>() };
      scans.add(scan);
      refresh();
      return () => void scans.delete(scan);
    },
    close() {
      air.receivers.delete(receiver);
      scans.clear();
      state = "off";
      for (const connection of connections.keys()) connection.drop();
    },
  };
  return radio;
}
