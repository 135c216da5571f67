import {
  encodeAdvert,
  fromBase64,
  REPLY_CHARACTERISTIC_UUID as REPLIES,
  REQUEST_CHARACTERISTIC_UUID as REQUESTS,
  SERVICE_UUID as SERVICE,
  toBase64,
} from "@smartlock/protocol";
import { createBleRadio } from "../../mobile/src/platform/ble/radio";

const ADVERT_EVERY_MS = 500;

const bleError = (errorCode, androidErrorCode = null) =>
  Object.assign(new Error(`BleError ${errorCode}`), { errorCode, androidErrorCode });

/**
 * Stands for react-native-ble-plx's BleManager, with the quirks that its source and docs show.
 * `air` is a Radio that leads to the devices; its packet size sets the MTU that they agree to.
 * Anything that a real phone would punish is listed in `misuse`.
 */
export class FakeBleManager {
  misuse = [];
  scanStarts = [];
  connectCalls = 0;
  /** Android status codes with which the next connections fail. */
  connectFailures = [];
  refuseMtu = false;
  locationOn = true;
  longestWrite = 0;

  adapter = "Unknown";
  stateListeners = [];
  inRange = new Map();
  ids = new Map();
  scan = null;
  links = new Map();
  disconnectListeners = new Set();

  constructor({ os, air, clock }) {
    Object.assign(this, { os, air, clock });
  }

  async watchAir() {
    await this.air.scan({
      found: (advert) => {
        this.inRange.set(advert.hardware_id, advert);
        this.scan?.hear(advert);
      },
      lost: (hardwareId) => this.inRange.delete(hardwareId),
    });
  }

  idOf(hardwareId) {
    const serial = String(this.ids.size).padStart(2, "0");
    const id = this.os === "android" ? `C4:7C:8D:6A:00:${serial}` : `7B1E52AC-0000-${serial}`;
    if (!this.ids.has(hardwareId)) this.ids.set(hardwareId, id);
    return this.ids.get(hardwareId);
  }

  setAdapter(state) {
    this.adapter = state;
    if (state !== "PoweredOn") {
      this.scan?.cancel();
      this.scan = null;
    }
    for (const listener of this.stateListeners) listener(state);
  }

  onStateChange(listener, emitCurrent) {
    this.stateListeners.push(listener);
    if (emitCurrent) void Promise.resolve().then(() => listener(this.adapter));
    return { remove() {} };
  }

  async startDeviceScan(services, options, listener) {
    const now = this.clock.uptime();
    if (this.scan) this.misuse.push("a second scan leaked the first");
    if (!services?.includes(SERVICE)) this.misuse.push("an unfiltered scan");
    if (this.adapter !== "PoweredOn") this.misuse.push("a scan while not powered on");
    if (!this.locationOn) return listener(bleError(601), null);
    this.scanStarts.push(now);
    if (this.os === "android" && this.scanStarts.filter((at) => now - at < 30_000).length > 5) {
      this.misuse.push("a sixth scan in 30 s");
    }

    const reported = new Set();
    const scan = {
      cancel() {},
      hear: (advert) => {
        const id = this.idOf(advert.hardware_id);
        if (this.links.get(id)?.connection) return;
        if (this.os === "ios" && !options?.allowDuplicates && reported.has(id)) return;
        const { localName, manufacturerData } = encodeAdvert(advert);
        const device = { id, rssi: advert.rssi, manufacturerData: toBase64(manufacturerData) };
        // The advert itself comes before its scan response.
        if (!reported.has(id)) listener(null, { ...device, localName: null });
        reported.add(id);
        listener(null, { ...device, localName });
      },
    };
    const repeat = () => {
      scan.cancel = this.clock.after(ADVERT_EVERY_MS, repeat);
      for (const advert of this.inRange.values()) scan.hear(advert);
    };
    this.scan = scan;
    await Promise.resolve();
    if (this.scan === scan) repeat();
  }

  async stopDeviceScan() {
    this.scan?.cancel();
    this.scan = null;
  }

  async connectToDevice(id) {
    this.connectCalls++;
    if (this.links.has(id)) this.misuse.push("a second connection to one device");
    const hardwareId = [...this.ids].find(([, known]) => known === id)?.[0];
    if (!hardwareId) throw bleError(204);
    const link = { mtu: 23, discovered: false, notify: null };
    this.links.set(id, link);
    if (this.connectFailures.length > 0) throw bleError(201, this.connectFailures.shift());
    try {
      link.connection = await this.air.connect(hardwareId, {
        packet: (packet) => link.notify?.(null, { value: toBase64(packet) }),
        closed: () => this.hangUp(id, link, bleError(201)),
      });
    } catch {
      // Nothing times out by itself.
      await new Promise((_, reject) => (link.abort = reject));
    }
    return { id, mtu: 23 };
  }

  linkTo(id) {
    const link = this.links.get(id);
    if (!link?.connection) throw bleError(205);
    return link;
  }

  async requestMTUForDevice(id, wanted) {
    if (this.os === "ios") this.misuse.push("requestMTU on iOS");
    const link = this.linkTo(id);
    if (this.refuseMtu) throw bleError(206);
    link.mtu = Math.min(wanted, link.connection.packetBytes + 3);
    return { id, mtu: link.mtu };
  }

  async discoverAllServicesAndCharacteristicsForDevice(id) {
    const link = this.linkTo(id);
    link.discovered = true;
    if (this.os === "ios") link.mtu = link.connection.packetBytes + 3;
    return { id, mtu: link.mtu };
  }

  onDeviceDisconnected(id, listener) {
    const entry = { id, listener };
    this.disconnectListeners.add(entry);
    return { remove: () => this.disconnectListeners.delete(entry) };
  }

  monitorCharacteristicForDevice(id, service, characteristic, listener) {
    const link = this.links.get(id);
    if (link?.discovered && service === SERVICE && characteristic === REPLIES) {
      link.notify = listener;
    } else void Promise.resolve().then(() => listener(bleError(404), null));
    return {
      remove() {
        if (link) link.notify = null;
        void Promise.resolve().then(() => listener(bleError(2), null));
      },
    };
  }

  async writeCharacteristicWithoutResponseForDevice(id, service, characteristic, value) {
    const link = this.linkTo(id);
    const packet = fromBase64(value);
    if (!link.discovered || service !== SERVICE || characteristic !== REQUESTS) throw bleError(404);
    if (!link.notify) this.misuse.push("a write before subscribing");
    if (packet.length > Math.min(link.mtu - 3, 512)) this.misuse.push("a write beyond the MTU");
    this.longestWrite = Math.max(this.longestWrite, packet.length);
    await link.connection.write(packet).catch(() => Promise.reject(bleError(401)));
  }

  async cancelDeviceConnection(id) {
    const link = this.links.get(id);
    if (!link) throw bleError(205);
    link.abort?.(bleError(2));
    link.connection?.close();
    await Promise.resolve();
    this.hangUp(id, link, null);
  }

  hangUp(id, link, error) {
    if (this.links.get(id) !== link) return;
    this.links.delete(id);
    if (error) link.notify?.(error, null);
    for (const entry of [...this.disconnectListeners]) if (entry.id === id) entry.listener(error);
  }
}

/** The app's own Bluetooth adapter, on a stand-in manager. Nothing is permitted yet. */
export async function createPhoneRadio({ os, air, clock }) {
  const manager = new FakeBleManager({ os, air, clock });
  await manager.watchAir();
  const user = { allows: true, granted: false, managersBuilt: 0, toldOfLocation: 0 };
  const radio = createBleRadio({
    isAndroid: os === "android",
    clock,
    createManager() {
      user.managersBuilt++;
      // The state is unknown at first.
      void Promise.resolve()
        .then(() => {})
        .then(() => manager.setAdapter(user.allows ? "PoweredOn" : "Unauthorized"));
      return manager;
    },
    permission: {
      check: async () => user.granted,
      request: async () => (user.granted = os === "ios" || user.allows),
    },
    onLocationOff: () => user.toldOfLocation++,
  });
  return { radio, manager, user };
}
