import {
  decodeAdvert,
  fromBase64,
  SERVICE_UUID,
  sleep,
  type Advert,
  type Clock,
  type ScanListener,
} from "@smartlock/protocol";
import type { BleError, BleManager, Device, ScanOptions } from "react-native-ble-plx";

/** Long enough to hear a device that advertises once a second. */
const SETTLE_MS = 2500;
const LOST_AFTER_MS = 10_000;
const TICK_MS = 1000;
/** Android refuses a sixth start within 30 s. */
const STARTS_ALLOWED = 5;
const START_WINDOW_MS = 31_000;
/** Android quietly weakens a scan that has run for ten minutes or more. */
const RESTART_AFTER_MS = 9 * 60_000;
/** Signal strength jitters with every advert, and each report redraws a list. */
const RSSI_STEP = 6;
const FAINTEST_RSSI = -100;
/** Without duplicates iOS reports a device once. Mode 2 is Android's low latency. */
const OPTIONS: ScanOptions = { allowDuplicates: true, scanMode: 2 };

interface Sighting {
  /** The system's name for the device, which differs from phone to phone. */
  deviceId: string;
  advert: Advert;
  heardAt: number;
}

interface Surroundings {
  clock: Clock;
  /** A device does not advertise while it is connected. */
  isConnected(hardwareId: string): boolean;
  onError(error: BleError): void;
}

/** One native scan, shared by every listener: a second one would leak the first. */
export class Scanner {
  private readonly listeners = new Set<ScanListener>();
  private readonly sightings = new Map<string, Sighting>();
  private manager: BleManager | null = null;
  private running: { manager: BleManager; since: number } | null = null;
  private starts: number[] = [];
  private cancelTick: (() => void) | null = null;

  constructor(private readonly surroundings: Surroundings) {}

  /** Null while scanning is impossible or unwanted. */
  setManager(manager: BleManager | null): void {
    this.manager = manager;
    this.reconcile();
  }

  async scan(listener: ScanListener): Promise<() => void> {
    const stop = this.listen(listener);
    const unsettledMs = this.unsettledMs();
    if (unsettledMs > 0) await sleep(this.surroundings.clock, unsettledMs);
    return stop;
  }

  deviceId(hardwareId: string): string | undefined {
    return this.sightings.get(hardwareId)?.deviceId;
  }

  heardSince(hardwareId: string, uptime: number): boolean {
    return (this.sightings.get(hardwareId)?.heardAt ?? -Infinity) >= uptime;
  }

  private unsettledMs(): number {
    if (!this.manager) return 0;
    const now = this.surroundings.clock.uptime();
    return (this.running?.since ?? now) + SETTLE_MS - now;
  }

  private listen(listener: ScanListener): () => void {
    // A copy, so that the same listener can be added twice and stopped once.
    const entry: ScanListener = {
      found: (advert) => listener.found(advert),
      lost: (hardwareId) => listener.lost(hardwareId),
    };
    this.listeners.add(entry);
    for (const { advert } of this.sightings.values()) entry.found(advert);
    this.reconcile();
    return () => {
      this.listeners.delete(entry);
      this.reconcile();
    };
  }

  private reconcile(): void {
    const { clock, isConnected } = this.surroundings;
    const now = clock.uptime();
    const manager = this.listeners.size > 0 ? this.manager : null;

    if (this.running && (!manager || now - this.running.since > RESTART_AFTER_MS)) this.stop();
    this.starts = this.starts.filter((at) => now - at < START_WINDOW_MS);
    if (manager && !this.running && this.starts.length < STARTS_ALLOWED) this.start(manager);

    this.cancelTick?.();
    this.cancelTick = manager && clock.after(TICK_MS, () => this.reconcile());

    for (const [hardwareId, sighting] of this.sightings) {
      if (isConnected(hardwareId)) sighting.heardAt = now;
      if (this.manager && now - sighting.heardAt < LOST_AFTER_MS) continue;
      this.sightings.delete(hardwareId);
      for (const listener of this.listeners) listener.lost(hardwareId);
    }
  }

  private start(manager: BleManager): void {
    const running = { manager, since: this.surroundings.clock.uptime() };
    this.running = running;
    this.starts.push(running.since);
    const fail = (error: BleError): void => {
      if (this.running !== running) return;
      this.stop();
      this.surroundings.onError(error);
    };
    manager
      .startDeviceScan([SERVICE_UUID], OPTIONS, (error, device) => {
        if (error) fail(error);
        else if (device && this.running === running) this.hear(device);
      })
      .catch(fail);
  }

  private stop(): void {
    // It fails only when the radio has already ended the scan.
    this.running?.manager.stopDeviceScan().catch(() => {});
    this.running = null;
  }

  private hear({ id, localName, manufacturerData, rssi }: Device): void {
    const fields = { localName, manufacturerData: fromBase64(manufacturerData ?? "") };
    // iOS reports 127 when it has no reading.
    const advert = decodeAdvert(fields, rssi !== null && rssi < 0 ? rssi : FAINTEST_RSSI);
    if (!advert) return;
    const known = this.sightings.get(advert.hardware_id)?.advert;
    const unchanged =
      known?.news === advert.news &&
      known.setup === advert.setup &&
      Math.abs(known.rssi - advert.rssi) < RSSI_STEP;
    this.sightings.set(advert.hardware_id, {
      deviceId: id,
      advert: unchanged ? known : advert,
      heardAt: this.surroundings.clock.uptime(),
    });
    if (!unchanged) for (const listener of this.listeners) listener.found(advert);
  }
}
