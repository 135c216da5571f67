import { DAY_MS, HOUR_MS, MINUTE_MS } from "@smartlock/domain";
import type { Clock } from "@smartlock/protocol";
import { tooMany } from "./errors";

const RATES = {
  /** By client address, over all the routes that need no session. */
  signIns: { max: 600, windowMs: MINUTE_MS, what: "sign-in requests" },
  /** By e-mail address; passwords and recovery keys are counted apart. */
  wrongSecrets: { max: 30, windowMs: 15 * MINUTE_MS, what: "wrong tries" },
  codesByEmail: { max: 10, windowMs: HOUR_MS, what: "codes for this address" },
  codesByClient: { max: 500, windowMs: HOUR_MS, what: "codes" },
  /** The rest are by account. */
  invites: { max: 2000, windowMs: DAY_MS, what: "invitations" },
  transfers: { max: 10_000, windowMs: HOUR_MS, what: "transfer requests" },
  unlocks: { max: 6000, windowMs: MINUTE_MS, what: "unlock requests" },
};
type RateName = keyof typeof RATES;

/** How many of each are allowed in its window. */
export type RateLimits = Record<RateName, number>;

/** Fixed windows, counted in this process on the server's clock. */
export class RateLimiter {
  private readonly windows = new Map<string, { count: number; endsAt: number }>();

  constructor(
    private readonly clock: Clock,
    private readonly limits: false | Partial<RateLimits> = {}
  ) {}

  /** Counts one use, unless the limit has been reached. */
  allows(name: RateName, key: string): boolean {
    if (this.limits === false) return true;
    const window = this.window(name, key);
    if (window.count >= (this.limits[name] ?? RATES[name].max)) return false;
    window.count++;
    return true;
  }

  spend(name: RateName, key: string): void {
    if (this.allows(name, key)) return;
    throw tooMany(RATES[name].what, this.window(name, key).endsAt - this.clock.uptime());
  }

  refund(name: RateName, key: string): void {
    const window = this.windows.get(`${name} ${key}`);
    if (window && window.count > 0) window.count--;
  }

  forgetPastWindows(): void {
    const now = this.clock.uptime();
    for (const [id, { endsAt }] of this.windows) if (endsAt <= now) this.windows.delete(id);
  }

  private window(name: RateName, key: string): { count: number; endsAt: number } {
    const id = `${name} ${key}`;
    const now = this.clock.uptime();
    const known = this.windows.get(id);
    if (known && known.endsAt > now) return known;
    const fresh = { count: 0, endsAt: now + RATES[name].windowMs };
    this.windows.set(id, fresh);
    return fresh;
  }
}
