import { CHALLENGE_LIFETIME_MS, toHex } from "@smartlock/protocol";
import type { DevicePorts } from "../device";

const KEPT = 32;

export class Challenges {
  private readonly issuedAt = new Map<string, number>();

  constructor(private readonly ports: DevicePorts) {}

  issue(): string {
    const challenge = toHex(this.ports.random(8));
    this.issuedAt.set(challenge, this.ports.clock.uptime());
    if (this.issuedAt.size > KEPT) this.issuedAt.delete(this.issuedAt.keys().next().value!);
    return challenge;
  }

  /** A challenge is `unknown` from its second use on. */
  spend(challenge: string, withinMs = CHALLENGE_LIFETIME_MS): "fresh" | "stale" | "unknown" {
    const issuedAt = this.issuedAt.get(challenge);
    if (issuedAt === undefined) return "unknown";
    this.issuedAt.delete(challenge);
    const age = this.ports.clock.uptime() - issuedAt;
    return age <= Math.min(withinMs, CHALLENGE_LIFETIME_MS) ? "fresh" : "stale";
  }

  clear(): void {
    this.issuedAt.clear();
  }
}
