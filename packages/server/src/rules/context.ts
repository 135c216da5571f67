import type { Clock, RandomBytes } from "@smartlock/protocol";
import type { FastifyBaseLogger } from "fastify";
import { Background } from "../common/background";
import type { Mailer } from "../common/mail";
import { RateLimiter } from "../common/rateLimiter";
import { Store } from "../storage/store";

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
