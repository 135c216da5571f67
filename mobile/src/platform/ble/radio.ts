import {
  LinkError,
  withDeadline,
  type Clock,
  type Connection,
  type ConnectionListener,
  type Radio,
  type RadioState,
} from "@smartlock/protocol";
import type { BleManager, State } from "react-native-ble-plx";
import { createStore } from "zustand/vanilla";
import { openConnection, type GattConnection } from "./connection";
import { Scanner } from "./scanner";

const LOCATION_SERVICES_DISABLED = 601;
const BUSY_WAIT_MS = 15_000;
/** The system's prompt is on the screen for as long as the state is unknown. */
const PROMPT_WAIT_MS = 60_000;
const RECENTLY_MS = 3000;

const STATES: Record<`${State}`, RadioState | null> = {
  PoweredOn: "on",
  PoweredOff: "off",
  Resetting: "off",
  Unauthorized: "permission_denied",
  Unsupported: "unsupported",
  Unknown: null,
};

export interface BluetoothPermission {
  /** Whether the manager can be built without a prompt. */
  check(): Promise<boolean>;
  request(): Promise<boolean>;
}

interface Phone {
  isAndroid: boolean;
  /** Called late and once: on iOS, building the manager raises the permission prompt. */
  createManager(): BleManager;
  permission: BluetoothPermission;
  clock: Clock;
  /** Android 11 and older scan only while Location is switched on. */
  onLocationOff(): void;
}

export interface PhoneRadio extends Radio {
  /**
   * Scans and connects only in the foreground: elsewhere our timers stop, so nothing would end a
   * connection, and a connected lock is off the air. On returning, it looks for a permission given
   * meanwhile.
   */
  setForeground(foreground: boolean): Promise<void>;
}

interface Status {
  /** A reason not to scan that does not come from the adapter, such as a missing permission. */
  blocked: RadioState | null;
  adapter: RadioState | null;
  foreground: boolean;
}

export function createBleRadio(phone: Phone): PhoneRadio {
  const { clock, permission, isAndroid } = phone;
  const status = createStore<Status>(() => ({
    blocked: "permission_needed",
    adapter: null,
    foreground: true,
  }));
  const stateOf = ({ blocked, adapter }: Status): RadioState =>
    blocked ?? adapter ?? "permission_needed";
  const state = (): RadioState => stateOf(status.getState());
  const isUsable = (): boolean => state() === "on" && status.getState().foreground;
  /** One for each connection, from before it is open until it is released. */
  const attempts = new Set<AbortController>();
  /** For each device in use, a promise that resolves when it is free again. */
  const busy = new Map<string, Promise<void>>();
  const connected = new Set<string>();
  let manager: BleManager | null = null;

  const scanner = new Scanner({
    clock,
    isConnected: (hardwareId) => connected.has(hardwareId),
    // The scanner tries again by itself after any other failure.
    onError({ errorCode }) {
      if (errorCode !== LOCATION_SERVICES_DISABLED) return;
      status.setState({ blocked: "permission_denied" });
      phone.onLocationOff();
    },
  });

  status.subscribe(() => {
    scanner.setManager(isUsable() ? manager : null);
    if (!isUsable()) for (const attempt of attempts) attempt.abort();
  });

  function adapterKnown(): Promise<void> {
    return new Promise((resolve) => {
      if (status.getState().adapter) return resolve();
      const stop = status.subscribe(({ adapter }) => adapter && (stop(), resolve()));
    });
  }

  async function start(waitMs: number): Promise<void> {
    if (!manager) {
      manager = phone.createManager();
      manager.onStateChange((adapter) => status.setState({ adapter: STATES[adapter] }), true);
    }
    status.setState({ blocked: null });
    await withDeadline(clock, waitMs, adapterKnown(), () => new Error()).catch(() => {});
  }

  async function locate(hardwareId: string): Promise<string | undefined> {
    let found = (): void => {};
    const sighted = new Promise<void>((resolve) => (found = resolve));
    const scanning = scanner.scan({
      found: (advert) => advert.hardware_id === hardwareId && found(),
      lost() {},
    });
    await Promise.race([sighted, scanning]);
    const deviceId = scanner.deviceId(hardwareId);
    void scanning.then((stop) => stop());
    return deviceId;
  }

  async function open(
    hardwareId: string,
    listener: ConnectionListener,
    signal: AbortSignal
  ): Promise<GattConnection> {
    const deviceId = scanner.deviceId(hardwareId) ?? (await locate(hardwareId));
    if (!deviceId || !manager || !isUsable()) throw new LinkError("out_of_range");
    try {
      return await openConnection({ manager, deviceId, isAndroid, clock, signal }, listener);
    } catch (error) {
      // A device whose adverts have stopped counts as out of range, which uses no retry.
      const present = scanner.heardSince(hardwareId, clock.uptime() - RECENTLY_MS);
      throw present ? error : new LinkError("out_of_range");
    }
  }

  /** One connection a device: on Android a second one would end the first. */
  async function connect(hardwareId: string, listener: ConnectionListener): Promise<Connection> {
    const deadline = clock.uptime() + BUSY_WAIT_MS;
    for (let use = busy.get(hardwareId); use; use = busy.get(hardwareId)) {
      await withDeadline(clock, deadline - clock.uptime(), use, () => new LinkError("timeout"));
    }
    const attempt = new AbortController();
    attempts.add(attempt);
    const opening = open(hardwareId, listener, attempt.signal);
    const use = opening.then(async (connection) => {
      connected.add(hardwareId);
      await connection.released;
      connected.delete(hardwareId);
    });
    const free = (): void => {
      attempts.delete(attempt);
      busy.delete(hardwareId);
    };
    busy.set(hardwareId, use.then(free, free));
    return opening;
  }

  return {
    state,
    onState: (listener) =>
      status.subscribe((now, before) => stateOf(now) !== stateOf(before) && listener(stateOf(now))),
    async requestPermission() {
      if (await permission.request()) await start(PROMPT_WAIT_MS);
      else status.setState({ blocked: "permission_denied" });
      return state();
    },
    scan: (listener) => scanner.scan(listener),
    connect,
    async setForeground(foreground) {
      status.setState({ foreground });
      if (foreground && (await permission.check())) await start(RECENTLY_MS);
    },
  };
}
