import type { Advert } from "@smartlock/protocol";
import { isEqual } from "es-toolkit";

/** Phones and gateways each have their own range. */
export type RadioKind = "phone" | "gateway";

/** A device as radios meet it. */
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
}

/** What is on the air, and who is listening. */
export class Air {
  readonly present = new Map<string, Presence>();
  readonly receivers = new Set<Receiver>();

  announce(station: Station): void {
    const known = this.present.get(station.hardwareId);
    const [phone, gateway] = [station.advertFor("phone"), station.advertFor("gateway")];
    if (known && isEqual([known.phone, known.gateway], [phone, gateway])) return;
    this.present.set(station.hardwareId, { station, phone, gateway });
    for (const receiver of this.receivers) receiver.hear(station.hardwareId);
  }

  disconnect(station: Station): void {
    for (const receiver of this.receivers) receiver.disconnect(station.hardwareId);
  }
}
