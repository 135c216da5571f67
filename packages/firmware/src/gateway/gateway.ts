import { bytes32Schema } from "@smartlock/domain";
import {
  decodeMessage,
  DeviceError,
  encodeMessage,
  fromBase64,
  hashSecret,
  KEY_BYTES,
  openJson,
  ProtocolError,
  requestSchema,
  toBase64,
  wifiSetupSchema,
  type Broadcast,
  type Reply,
  type Request,
  type WifiSetup,
} from "@smartlock/protocol";
import { errorReply, KeyOffer, type DevicePorts } from "../device";
import { Journal, StorageError, type Cell, type UpgradeStep } from "../flash";
import { Uplink, type UplinkPorts } from "./uplink";

const UPGRADES: UpgradeStep[] = [];

export interface GatewayPorts extends DevicePorts, UplinkPorts {
  joinWifi(ssid: string, password: string): Promise<"joined" | "wifi_password" | "wifi_not_found">;
}

/** Carries sealed messages between the server and locks. It holds no key of any lock. */
export class ReferenceGateway {
  private readonly journal: Journal;
  private readonly settings: Cell<WifiSetup | null>;
  private readonly offer: KeyOffer;
  private uplink: Uplink | null = null;
  private hasNetwork = false;

  /** Throws a StorageError if the flash is damaged or newer. */
  constructor(private readonly ports: GatewayPorts) {
    this.journal = new Journal(ports.flash, UPGRADES);
    const newSecret = (): string => toBase64(ports.random(KEY_BYTES));
    const secret = this.journal.cell("secret", bytes32Schema, newSecret);
    this.settings = this.journal.cell("settings", wifiSetupSchema.nullable(), () => null);
    this.offer = new KeyOffer(ports, fromBase64(secret.get()));
    this.journal.transact(() => {});
  }

  advert(): Broadcast {
    const setup = this.settings.get() === null;
    return { hardware_id: this.ports.hardwareId, kind: "gateway", setup, news: 0 };
  }

  async handle(message: Uint8Array): Promise<Uint8Array> {
    try {
      return encodeMessage(await this.answer(decodeMessage(message, requestSchema)));
    } catch (error) {
      return encodeMessage(errorReply(error));
    }
  }

  /** The Wi-Fi driver says whether there is a network. It starts out without one. */
  setNetwork(isUp: boolean): void {
    if (isUp === this.hasNetwork) return;
    this.hasNetwork = isUp;
    this.reconnect();
  }

  factoryReset(): void {
    this.store(null);
  }

  readout(): { setup: boolean; ssid: string | null; connected: boolean } {
    const ssid = this.settings.get()?.ssid ?? null;
    return { setup: ssid === null, ssid, connected: this.uplink?.isConnected() ?? false };
  }

  private async answer(request: Request): Promise<Reply> {
    if (request.t === "sync") throw new ProtocolError("A gateway has no door");
    if (this.settings.get()) throw new DeviceError("not_in_setup");
    if (request.t === "pair") return this.offer.answer(request.ephemeral);
    if (request.t === "wifi") await this.join(request.envelope);
    else this.ports.beep();
    return { t: "done" };
  }

  private async join(envelope: Uint8Array): Promise<void> {
    const key = this.offer.key();
    if (!key) throw new ProtocolError("No pairing exchange is under way");
    const sealing = { key, purpose: "wifi", scope: this.ports.hardwareId } as const;
    const setup = openJson(sealing, envelope, wifiSetupSchema);
    const outcome = await this.ports.joinWifi(setup.ssid, setup.password);
    if (outcome !== "joined") throw new DeviceError(outcome);
    // Joining takes a while, and another phone may have finished first.
    if (this.settings.get()) throw new DeviceError("not_in_setup");
    this.store(setup);
  }

  private store(settings: WifiSetup | null): void {
    this.journal.transact(() => this.settings.set(settings));
    this.offer.drop();
    this.reconnect();
    this.ports.onChange();
  }

  private reconnect(): void {
    this.uplink?.close();
    const settings = this.hasNetwork ? this.settings.get() : null;
    this.uplink = settings && new Uplink(this.ports, settings, (key) => this.forget(key));
  }

  /** A refused token is no reason to forget: the server may have been started on the wrong data. */
  private forget(removalKey: string | null): void {
    const expected = this.settings.get()?.removal_key_hash;
    if (expected && hashSecret(removalKey ?? "") !== expected) return;
    this.uplink?.close();
    try {
      this.factoryReset();
    } catch (error) {
      // The settings stay, and the server repeats the order at the next start.
      if (!(error instanceof StorageError)) throw error;
    }
  }
}
