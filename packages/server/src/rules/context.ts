import type { Clock, RandomBytes } from "@smartlock/protocol";
import type { FastifyBaseLogger } from "fastify";
import type { Background } from "../common/background";
import type { Mailer } from "../common/mail";
import type { RateLimiter } from "../common/rateLimiter";
import type { Store } from "../storage/store";

export interface Context {
  store: Store;
  /** Names this run of the change feed; a restored database has another. */
  epoch: string;
  clock: Clock;
  random: RandomBytes;
  mailer: Mailer;
  limiter: RateLimiter;
  /** The addresses and domains that may make accounts and invite others to. Without it, anyone may. */
  signUp?: string[];
  background: Background;
  log: FastifyBaseLogger;
}
