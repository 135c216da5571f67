import { ConnectionSlot } from "@smartlock/firmware";
import type { Advert, Clock } from "@smartlock/protocol";
import { isEqual } from "es-toolkit";

/** A lock can be in range of phones and not of gateways, or the reverse. */
export type RadioKind = "phone" | "gateway";

/** A lock or gateway, as a simulated radio sees it. */
export interface Station {
  readonly hardwareId: string;
  readonly traffic: { round_trips: number; bytes: number };
  /** Null when that kind of radio cannot hear it. */
  advertFor(kind: RadioKind): Advert | null;
  handle(message: Uint8Array): Uint8Array | null | Promise<Uint8Array>;
}

export interface Receiver {
  /** The station's advert or range has changed. */
  hear(hardwareId: string): void;
  disconnect(hardwareId: string): void;
}

interface Presence extends Record<RadioKind, Advert | null> {
  station: Station;
  slot: ConnectionSlot;
  /** Radios that wait to connect. Each is called once, when the slot is free. */
  waiting: (() => void)[];
}

/** The devices that are advertising, and the radios that scan for them. */
export class Air {
  readonly present = new Map<string, Presence>();
  readonly receivers = new Set<Receiver>();

  constructor(private readonly clock: Clock) {}

  announce(station: Station): void {
    const known = this.present.get(station.hardwareId) ?? this.add(station);
    // A connected device does not advertise, so radios are left with what they heard before.
    const heardBy = (kind: RadioKind): Advert | null => {
      const advert = station.advertFor(kind);
      return advert && known.slot.isTaken ? known[kind] : advert;
    };
    const [phone, gateway] = [heardBy("phone"), heardBy("gateway")];
    if (isEqual([known.phone, known.gateway], [phone, gateway])) return;
    Object.assign(known, { phone, gateway });
    for (const receiver of this.receivers) receiver.hear(station.hardwareId);
  }

  /** The device's connection has ended. */
  release({ station, slot, waiting }: Presence): void {
    slot.release();
    if (this.present.has(station.hardwareId)) this.announce(station);
    for (const wake of waiting.splice(0)) wake();
  }

  disconnect(station: Station): void {
    for (const receiver of this.receivers) receiver.disconnect(station.hardwareId);
  }

  private add(station: Station): Presence {
    const slot = new ConnectionSlot(this.clock);
    const presence = { station, slot, waiting: [], phone: null, gateway: null };
    this.present.set(station.hardwareId, presence);
    return presence;
  }
}
