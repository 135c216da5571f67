import { CHALLENGE_LIFETIME_MS, toHex } from "@smartlock/protocol";
import type { DevicePorts } from "../device";

const KEPT = 32;

export class Challenges {
  private readonly issuedAt = new Map<string, number>();

  constructor(private readonly ports: Pick<DevicePorts, "clock" | "random">) {}

  issue(): string {
    const challenge = toHex(this.ports.random(8));
    this.issuedAt.set(challenge, this.ports.clock.uptime());
    if (this.issuedAt.size > KEPT) this.issuedAt.delete(this.issuedAt.keys().next().value!);
    return challenge;
  }

  /** A challenge is `unknown` from its second use on. */
  spend(challenge: string, withinMs = CHALLENGE_LIFETIME_MS): "fresh" | "stale" | "unknown" {
    const msLeft = this.msLeft(challenge, withinMs);
    if (!this.issuedAt.delete(challenge)) return "unknown";
    return msLeft >= 0 ? "fresh" : "stale";
  }

  /** Until the challenge is stale. */
  msLeft(challenge: string, withinMs: number): number {
    const age = this.ports.clock.uptime() - (this.issuedAt.get(challenge) ?? -Infinity);
    return Math.min(withinMs, CHALLENGE_LIFETIME_MS) - age;
  }

  clear(): void {
    this.issuedAt.clear();
  }
}
