import type { ConnectionSlot } from "@smartlock/firmware";
import {
  LinkError,
  Reassembler,
  sleep,
  toPackets,
  type Clock,
  type Connection,
  type ConnectionListener,
} from "@smartlock/protocol";
import type { Station } from "./air";

/** What goes wrong with one request. */
export type Fault =
  /** The device never gets it, and the link stays silent. */
  | "drop_request"
  /** The device carries it out, and the link stays silent. */
  | "drop_reply"
  /** The link drops before the device gets it. */
  | "disconnect"
  /** The device carries it out, and the link drops before the reply. */
  | "disconnect_after"
  /** The device gets it twice, and the first reply comes back. */
  | "repeat"
  /** The device gets it late, even if the sender has hung up by then. */
  | { delay_ms: number };

export interface TappedPacket {
  hardware_id: string;
  direction: "request" | "reply";
  packet: Uint8Array;
}

export interface RadioHooks {
  /** Sees every packet in both directions. */
  tap?: ((packet: TappedPacket) => void) | null;
  /** Asked once for each whole request. */
  fault?: ((request: { hardware_id: string; message: Uint8Array }) => Fault | null | void) | null;
}

export interface ConnectionSetup {
  station: Station;
  slot: ConnectionSlot;
  listener: ConnectionListener;
  packetBytes: number;
  hooks: RadioHooks;
  clock: Clock;
  isInRange(): boolean;
  onEnd(): void;
}

/** Both ends of one connection, with the device's Bluetooth stack in between. */
export class SimulatedConnection implements Connection {
  readonly packetBytes: number;
  private readonly reassembler = new Reassembler();
  private isOpen = true;

  constructor(private readonly setup: ConnectionSetup) {
    this.packetBytes = setup.packetBytes;
    setup.slot.take(() => this.drop());
  }

  async write(packet: Uint8Array): Promise<void> {
    if (!this.setup.isInRange() || packet.length > this.packetBytes) this.drop();
    if (!this.isOpen) throw new LinkError("dropped");
    this.observe("request", packet);
    let message: Uint8Array | null;
    try {
      message = this.reassembler.push(packet.slice());
    } catch {
      return this.drop();
    }
    if (message) void this.deliver(message);
  }

  close(): void {
    if (!this.isOpen) return;
    this.isOpen = false;
    this.setup.onEnd();
  }

  /** Ends it from the other side. */
  drop(): void {
    if (!this.isOpen) return;
    this.close();
    this.setup.listener.closed();
  }

  private async deliver(message: Uint8Array): Promise<void> {
    const { station, hooks, clock, listener } = this.setup;
    const fault = hooks.fault?.({ hardware_id: station.hardwareId, message });
    if (fault === "drop_request") return;
    if (fault === "disconnect") return this.drop();
    if (fault && typeof fault === "object") await sleep(clock, fault.delay_ms);
    station.traffic.round_trips++;
    const reply = await station.handle(message);
    if (fault === "repeat") await station.handle(message);
    if (fault === "disconnect_after") return this.drop();
    if (!reply || fault === "drop_reply") return;
    for (const packet of toPackets(reply, this.packetBytes)) {
      if (!this.isOpen) return;
      this.observe("reply", packet);
      listener.packet(packet);
    }
  }

  private observe(direction: TappedPacket["direction"], packet: Uint8Array): void {
    const { station, slot, hooks } = this.setup;
    slot.notePacket();
    station.traffic.bytes += packet.length;
    hooks.tap?.({ hardware_id: station.hardwareId, direction, packet });
  }
}
