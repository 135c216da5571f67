import { ReferenceGateway } from "@smartlock/firmware";
import type { Advert, Socket } from "@smartlock/protocol";
import { isUndefined, omitBy } from "es-toolkit";
import { z } from "zod";
import type { RadioKind, Station } from "./air";
import { createRadio, type SimulatedRadio } from "./radio";
import { flashIn } from "./store";
import { Buzzer, usualRssi, type World } from "./world";

export const GATEWAYS_AREA = "gateways";

export const gatewayStateSchema = z.object({
  /** Whether its Wi-Fi network is there. */
  online: z.boolean(),
  /** How long each relayed message takes to reach it. */
  delay_ms: z.int().min(0).max(3_600_000),
  /** Null accepts any. */
  wifi_password: z.string().max(64).nullable(),
});
export type GatewayState = z.infer<typeof gatewayStateSchema>;
export const gatewayChangesSchema = z.strictObject(gatewayStateSchema.shape).partial();

export interface GatewaySnapshot extends Omit<GatewayState, "wifi_password"> {
  hardware_id: string;
  setup: boolean;
  ssid: string | null;
  /** The server has accepted it. */
  connected: boolean;
  beeping: boolean;
}

/** The reference gateway on a simulated Wi-Fi network. */
export class SimulatedGateway implements Station {
  readonly traffic = { round_trips: 0, bytes: 0 };
  /** Its radio towards locks, with the same hooks as a phone's. */
  readonly radio: SimulatedRadio;
  private readonly buzzer: Buzzer;
  private readonly delayed = new Set<() => void>();
  private firmware: ReferenceGateway;

  constructor(
    private readonly world: World,
    readonly hardwareId: string,
    private state: GatewayState
  ) {
    this.buzzer = new Buzzer(world.clock);
    this.radio = createRadio(world.air, world.clock, "gateway");
    this.firmware = this.boot();
    world.air.announce(this);
  }

  set(changes: z.input<typeof gatewayChangesSchema>): void {
    const state = { ...this.state, ...omitBy(gatewayChangesSchema.parse(changes), isUndefined) };
    this.world.store.write(GATEWAYS_AREA, [[this.hardwareId, JSON.stringify(state)]]);
    this.state = state;
    this.firmware.setNetwork(state.online);
  }

  factoryReset(): void {
    this.firmware.factoryReset();
  }

  restart(): void {
    this.stop();
    this.firmware = this.boot();
    this.world.air.disconnect(this);
  }

  snapshot(): GatewaySnapshot {
    const { online, delay_ms } = this.state;
    const beeping = this.buzzer.isSounding();
    return { hardware_id: this.hardwareId, ...this.firmware.readout(), online, delay_ms, beeping };
  }

  advertFor(kind: RadioKind): Advert | null {
    if (kind === "gateway") return null;
    return { ...this.firmware.advert(), rssi: usualRssi(this.hardwareId) };
  }

  handle(message: Uint8Array): Promise<Uint8Array> {
    return this.firmware.handle(message);
  }

  stop(): void {
    this.firmware.setNetwork(false);
    for (const cancel of this.delayed) cancel();
    this.delayed.clear();
  }

  private boot(): ReferenceGateway {
    const { clock, random, store, air, openSocket } = this.world;
    const firmware = new ReferenceGateway({
      hardwareId: this.hardwareId,
      clock,
      random,
      flash: flashIn(store, this.hardwareId),
      radio: this.radio,
      openSocket: (url) => this.withDelay(openSocket(url)),
      joinWifi: async (_ssid, password) => {
        if (!this.state.online) return "wifi_not_found";
        return (this.state.wifi_password ?? password) === password ? "joined" : "wifi_password";
      },
      beep: () => this.buzzer.beep(),
      onChange: () => air.announce(this),
    });
    firmware.setNetwork(this.state.online);
    return firmware;
  }

  /** Holds up relayed messages only, so that the heartbeat keeps the gateway online. */
  private withDelay(socket: Socket): Socket {
    type Handler = (event: { data: unknown; code?: number }) => void;
    const held = (handler: Handler): Handler => {
      return (event) => {
        const { delay_ms } = this.state;
        if (delay_ms === 0 || !/"type":\s*"relay"/.test(String(event.data))) return handler(event);
        const cancel = this.world.clock.after(delay_ms, () => {
          this.delayed.delete(cancel);
          handler(event);
        });
        this.delayed.add(cancel);
      };
    };
    return {
      send: (text) => socket.send(text),
      close: () => socket.close(),
      addEventListener: (type: string, handler: Handler) =>
        socket.addEventListener(type as "message", type === "message" ? held(handler) : handler),
    } as Socket;
  }
}
