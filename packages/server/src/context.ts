import type { Clock, RandomBytes } from "@smartlock/protocol";
import type { FastifyBaseLogger } from "fastify";
import type { Background } from "./background";
import type { RateLimiter } from "./rateLimiter";
import type { Mailer } from "./mail";
import type { Store } from "./storage/store";

export interface Context {
  store: Store;
  /** Names this run of the change feed; a restored database has another. */
  epoch: string;
  clock: Clock;
  random: RandomBytes;
  mailer: Mailer;
  limiter: RateLimiter;
  background: Background;
  log: FastifyBaseLogger;
}
