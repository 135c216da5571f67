import { DAY_MS, HOUR_MS, MINUTE_MS } from "@smartlock/domain";
import { hashSecret, SIGNATURE_LIFETIME_MS } from "@smartlock/protocol";
import { mapValues } from "es-toolkit";
import {
  RateLimiterRes,
  type IRateLimiterOptions,
  type RateLimiterAbstract,
} from "rate-limiter-flexible";
import { tooMany } from "./errors";

const RATES = {
  /** By client address, over all the routes that need no session. */
  signIns: { max: 600, windowMs: MINUTE_MS, what: "sign-in requests" },
  /** By e-mail address; passwords and recovery keys are counted apart. */
  wrongSecrets: { max: 30, windowMs: 15 * MINUTE_MS, what: "wrong tries" },
  codesByEmail: { max: 10, windowMs: HOUR_MS, what: "codes for this address" },
  codesByClient: { max: 500, windowMs: HOUR_MS, what: "codes" },
  invitesByRecipient: { max: 5, windowMs: DAY_MS, what: "invitations to this address" },
  /** By signature. One is good for its lifetime on either side of its time. */
  signatures: { max: 1, windowMs: 2 * SIGNATURE_LIFETIME_MS, what: "copies of this request" },
  /** The rest are by account. This one bounds the signatures that are remembered. */
  singleUseRequests: { max: 5000, windowMs: 2 * SIGNATURE_LIFETIME_MS, what: "changes" },
  transfers: { max: 10_000, windowMs: HOUR_MS, what: "transfer requests" },
  unlocks: { max: 6000, windowMs: MINUTE_MS, what: "unlock requests" },
  hubOrders: { max: 600, windowMs: MINUTE_MS, what: "requests to hubs" },
};
type RateName = keyof typeof RATES;

/** How many of each are allowed in its window. */
export type RateLimits = Record<RateName, number>;

/** Never call it inside a transaction: on PostgreSQL it needs a connection of its own. */
export class RateLimiter {
  private readonly counters: Record<RateName, RateLimiterAbstract> | null;

  constructor(
    createCounter: (options: IRateLimiterOptions) => RateLimiterAbstract,
    limits: false | Partial<RateLimits> = {}
  ) {
    this.counters = limits
      ? mapValues(RATES, ({ max, windowMs }, name) =>
          createCounter({ keyPrefix: name, points: limits[name] ?? max, duration: windowMs / 1000 })
        )
      : null;
  }

  /** Counts one use, and throws if that is over the limit. */
  async spend(name: RateName, key: string): Promise<void> {
    // Hashed, so that no address is stored.
    await this.counters?.[name].consume(hashSecret(key)).catch((refusal: unknown) => {
      throw refusal instanceof RateLimiterRes
        ? tooMany(RATES[name].what, refusal.msBeforeNext)
        : refusal;
    });
  }

  async refund(name: RateName, key: string): Promise<void> {
    await this.counters?.[name].reward(hashSecret(key));
  }
}
