import {
  acceptKey,
  DeviceError,
  KEY_BYTES,
  ProtocolError,
  publicKeyOf,
  type Clock,
  type Key,
  type RandomBytes,
  type Reply,
} from "@smartlock/protocol";
import { StorageError, type Flash } from "./flash";

export interface DevicePorts {
  hardwareId: string;
  /** Only its uptime and timers are used. */
  clock: Clock;
  random: RandomBytes;
  flash: Flash;
  /** Sounds the buzzer. */
  beep(): void;
  /** The advert may have changed. */
  onChange(): void;
}

const CANDIDATE_LIFETIME_MS = 60_000;

/** The device's half of a pairing exchange. Its key stays in RAM until the phone has used it. */
export class KeyOffer {
  private candidate: { key: Key; until: number } | null = null;

  constructor(
    private readonly ports: DevicePorts,
    private readonly secret: Key
  ) {}

  answer(ephemeral: Uint8Array): Reply {
    const salt = this.ports.random(KEY_BYTES);
    this.candidate = {
      key: acceptKey(this.secret, ephemeral, "pairing", salt),
      until: this.ports.clock.uptime() + CANDIDATE_LIFETIME_MS,
    };
    return { t: "offer", public_key: publicKeyOf(this.secret), salt };
  }

  key(): Key | null {
    if (this.candidate && this.ports.clock.uptime() >= this.candidate.until) this.drop();
    return this.candidate?.key ?? null;
  }

  drop(): void {
    this.candidate = null;
  }
}

/** Rethrows anything that is a fault of the firmware and not of the request or the flash. */
export function errorReply(error: unknown): Reply {
  if (error instanceof DeviceError) return { t: "error", err: error.code };
  if (error instanceof ProtocolError) return { t: "error", err: "malformed" };
  if (error instanceof StorageError) return { t: "error", err: "storage" };
  throw error;
}
