import { randomBytes } from "node:crypto";
import { systemClock, type Clock, type RandomBytes } from "@smartlock/protocol";
import { once } from "es-toolkit";
import type { FastifyInstance } from "fastify";
import { Background } from "./common/background";
import type { Mailer } from "./common/mail";
import { RateLimiter, type RateLimits } from "./common/rateLimiter";
import { createApp, type AppOptions } from "./http/app";
import { serveHealth } from "./http/health";
import { registerRoutes } from "./http/register";
import { serveSockets } from "./http/sockets";
import { serveWebApp } from "./http/webApp";
import { createRateCounter } from "./queries/rateCounters";
import type { PeerSocket } from "./realtime/peer";
import { Realtime } from "./realtime/realtime";
import type { Context } from "./rules/context";
import { startHousekeeping } from "./rules/housekeeping";
import { openEngine, type DatabaseSetting } from "./storage/engine";
import { damageReports } from "./storage/jsonColumn";
import { migrate } from "./storage/migrate";
import { Store } from "./storage/store";

export interface ServerOptions extends AppOptions {
  database: DatabaseSetting;
  mailer: Mailer;
  clock?: Clock;
  random?: RandomBytes;
  /** The built web app, served at `/`. */
  webRoot?: string;
  /** Echoed by `/api/health`, so that the app can offer the demo's sign-in. */
  demo?: { email?: string; password?: string };
  rateLimits?: false | Partial<RateLimits>;
  /** Limits new accounts to these lower-case addresses and domains, and those whom they invite. */
  signUp?: string[];
}

export interface Server {
  /** Not yet ready, so that more plugins can be registered. */
  app: FastifyInstance;
  /** There were no tables until this start. */
  createdDatabase: boolean;
  acceptSocket(socket: PeerSocket): void;
  /** Finishes the requests and background work under way, then closes the database. */
  close(): Promise<void>;
}

export async function createServer(options: ServerOptions): Promise<Server> {
  const { mailer, clock = systemClock, random = randomBytes, demo, signUp } = options;
  const app = await createApp(options);
  const background = new Background(clock, app.log);
  const engine = openEngine(options.database, app.log);
  let context: Context;
  let realtime: Realtime;
  let createdDatabase: boolean;
  try {
    const { epoch, created } = await migrate(engine, random);
    createdDatabase = created;
    const store = new Store(engine, clock, random);
    const limiter = new RateLimiter((rate) => createRateCounter(engine, rate), options.rateLimits);
    context = { store, epoch, clock, random, mailer, limiter, signUp, background, log: app.log };
    realtime = new Realtime(context);
    await realtime.start();
  } catch (error) {
    await background.stop();
    await engine.close();
    throw error;
  }
  const logDamage = (report: unknown): void => app.log.error(report);
  damageReports.subscribe(logDamage);
  startHousekeeping(context);

  await serveSockets(app, realtime);
  serveHealth(app, context, demo);
  registerRoutes(app, { ...context, realtime });

  await serveWebApp(app, options.webRoot);

  app.addHook("onClose", async () => {
    await background.stop();
    await realtime
      .stop()
      .catch((err: unknown) => app.log.error({ err }, "Gateways were left online"));
    await engine.close();
    damageReports.unsubscribe(logDamage);
  });
  return {
    app,
    createdDatabase,
    acceptSocket: (socket) => realtime.accept(socket),
    close: once(() => app.close()),
  };
}
