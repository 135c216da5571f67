import {
  fromBase64,
  LinkError,
  MIN_PACKET_BYTES,
  REPLY_CHARACTERISTIC_UUID as REPLIES,
  REQUEST_CHARACTERISTIC_UUID as REQUESTS,
  SERVICE_UUID as SERVICE,
  sleep,
  toBase64,
  withDeadline,
  type Clock,
  type Connection,
  type ConnectionListener,
} from "@smartlock/protocol";
import type { BleError, BleManager, Subscription } from "react-native-ble-plx";

/** iOS would wait for ever. */
const CONNECT_MS = 10_000;
const TEARDOWN_MS = 2000;
/** Android's catch-all GATT failure. A fresh try after a pause usually works. */
const GATT_ERROR = 133;
const TRIES = 3;
const PAUSE_MS = 400;
const WANTED_MTU = 517;
const ATT_HEADER_BYTES = 3;
const LONGEST_VALUE = 512;

export interface Target {
  manager: BleManager;
  deviceId: string;
  isAndroid: boolean;
  clock: Clock;
  /** Ends the connection, or the attempt at one, without waiting for any timer. */
  signal: AbortSignal;
}

export interface GattConnection extends Connection {
  /** Resolves once the system has let go of the device. */
  released: Promise<void>;
}

const timedOut = (): LinkError => new LinkError("timeout");

function disconnect({ manager, deviceId, clock }: Target): Promise<unknown> {
  // It rejects when the device is already disconnected.
  return withDeadline(clock, TEARDOWN_MS, manager.cancelDeviceConnection(deviceId), timedOut).catch(
    () => {}
  );
}

/** Resolves to the MTU. */
async function negotiate({ manager, deviceId, isAndroid }: Target): Promise<number> {
  await manager.connectToDevice(deviceId);
  // A device may refuse a larger MTU, and then works at 23. iOS negotiates by itself.
  if (isAndroid) await manager.requestMTUForDevice(deviceId, WANTED_MTU).catch(() => {});
  // iOS may report 23 until discovery is over.
  return (await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId)).mtu;
}

async function negotiateWithRetries(target: Target): Promise<number> {
  const { clock, signal } = target;
  const deadline = clock.uptime() + CONNECT_MS;
  for (let tried = 1; ; tried++) {
    if (signal.aborted) throw new LinkError("dropped");
    try {
      return await withDeadline(clock, deadline - clock.uptime(), negotiate(target), timedOut);
    } catch (error) {
      await disconnect(target);
      if (error instanceof LinkError) throw error;
      const status: number | null = (error as BleError).androidErrorCode;
      if (status !== GATT_ERROR || tried === TRIES) throw new LinkError("dropped");
      await sleep(clock, PAUSE_MS);
    }
  }
}

export async function openConnection(
  target: Target,
  listener: ConnectionListener
): Promise<GattConnection> {
  const { manager, deviceId, signal } = target;
  // The system would complete a pending connection, also while the app is suspended.
  const cancel = (): void => void disconnect(target);
  signal.addEventListener("abort", cancel);
  const mtu = await negotiateWithRetries(target);
  if (signal.aborted) throw new LinkError("dropped");
  signal.removeEventListener("abort", cancel);
  signal.addEventListener("abort", drop);
  const subscriptions: Subscription[] = [];
  let open = true;
  let release = (): void => {};
  const released = new Promise<void>((resolve) => (release = resolve));

  function close(): void {
    if (!open) return;
    open = false;
    for (const subscription of subscriptions) subscription.remove();
    void disconnect(target).then(release);
  }

  function drop(): void {
    // Removing the monitor calls it back with OperationCancelled, which is not a failure.
    if (!open) return;
    close();
    listener.closed();
  }

  // A monitor gives no sign of being ready, so it goes into the system's queue ahead of any write.
  subscriptions.push(
    manager.onDeviceDisconnected(deviceId, drop),
    manager.monitorCharacteristicForDevice(deviceId, SERVICE, REPLIES, (error, notified) => {
      if (error) drop();
      else if (open && notified?.value) listener.packet(fromBase64(notified.value));
    })
  );

  return {
    packetBytes: Math.max(MIN_PACKET_BYTES, Math.min(mtu - ATT_HEADER_BYTES, LONGEST_VALUE)),
    async write(packet) {
      if (!open) throw new LinkError("dropped");
      const value = toBase64(packet);
      try {
        await manager.writeCharacteristicWithoutResponseForDevice(
          deviceId,
          SERVICE,
          REQUESTS,
          value
        );
      } catch {
        drop();
        throw new LinkError("dropped");
      }
    },
    close,
    released,
  };
}
