import type { Clock } from "@smartlock/protocol";

/** Longer than a sender waits for a reply, so that it ends only connections that nobody is using. */
const HANG_UP_AFTER_MS = 15_000;

/**
 * A device's one Bluetooth connection. The device does not advertise while it is taken, so a phone
 * that was suspended while connected would otherwise keep everyone else away.
 */
export class ConnectionSlot {
  private lastPacketAt = 0;
  private cancelCheck: (() => void) | null = null;

  constructor(private readonly clock: Clock) {}

  get isTaken(): boolean {
    return this.cancelCheck !== null;
  }

  /** Calls `hangUp` once the connection has been silent for too long. */
  take(hangUp: () => void): void {
    const check = (): void => {
      const leftMs = this.lastPacketAt + HANG_UP_AFTER_MS - this.clock.uptime();
      if (leftMs > 0) this.cancelCheck = this.clock.after(Math.ceil(leftMs), check);
      else hangUp();
    };
    this.notePacket();
    check();
  }

  /** In either direction. */
  notePacket(): void {
    this.lastPacketAt = this.clock.uptime();
  }

  release(): void {
    this.cancelCheck?.();
    this.cancelCheck = null;
  }
}
