import { randomBytes } from "node:crypto";
import { systemClock, type Clock, type RandomBytes } from "@smartlock/protocol";
import { once } from "es-toolkit";
import type { FastifyInstance } from "fastify";
import { Background } from "./common/background";
import type { Mailer } from "./common/mail";
import { RateLimiter, type RateLimits } from "./common/rateLimiter";
import { createApp, type AppOptions } from "./http/app";
import { registerRoutes } from "./http/register";
import { serveSockets } from "./http/sockets";
import { serveWebApp } from "./http/webApp";
import type { PeerSocket } from "./realtime/peer";
import { Realtime } from "./realtime/realtime";
import type { Context } from "./rules/context";
import { startHousekeeping } from "./rules/housekeeping";
import { openEngine, type DatabaseSetting } from "./storage/engine";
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
}

export interface Server {
  /** Not yet ready, so that more plugins can be registered. */
  app: FastifyInstance;
  acceptSocket(socket: PeerSocket): void;
  /** Finishes the requests and background work under way, then closes the database. */
  close(): Promise<void>;
}

export async function createServer(options: ServerOptions): Promise<Server> {
  const { mailer, clock = systemClock, random = randomBytes, demo } = options;
  const app = await createApp(options);
  const background = new Background(clock, app.log);
  const engine = openEngine(options.database, app.log);
  let context: Context;
  let realtime: Realtime;
  try {
    const epoch = await migrate(engine, random);
    const store = new Store(engine, clock, random);
    const limiter = new RateLimiter(clock, options.rateLimits);
    context = { store, epoch, clock, random, mailer, limiter, background, log: app.log };
    realtime = new Realtime(context);
    await realtime.start();
  } catch (error) {
    await background.stop();
    await engine.close();
    throw error;
  }
  startHousekeeping(context);

  await serveSockets(app, realtime);
  registerRoutes(app, { ...context, realtime });
  app.get("/api/health", { schema: { summary: "Answers 200 when ready" } }, async () => {
    await engine.db.selectFrom("schema_version").select("version").execute();
    return { status: "ok", demo };
  });
  await serveWebApp(app, options.webRoot);

  app.addHook("onClose", async () => {
    await background.stop();
    await realtime
      .stop()
      .catch((err: unknown) => app.log.error({ err }, "Gateways were left online"));
    await engine.close();
  });
  return { app, acceptSocket: (socket) => realtime.accept(socket), close: once(() => app.close()) };
}
