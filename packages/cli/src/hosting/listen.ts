import { Refusal } from "@smartlock/domain";
import { createServer, type Server, type ServerOptions } from "@smartlock/server";
import type { AddressInfo } from "node:net";
import { causeOf } from "../output/terminal";
import { findWebRoot } from "./assets";
import { readLogLevel } from "./settings";

/** How long a stopping server waits for open connections. */
const GRACE_MS = 3000;

const LISTEN_PROBLEMS: Record<string, string> = {
  EADDRINUSE: "it is in use. Choose another with --port",
  EACCES: "this user may not use it. Choose one from 1024 up with --port",
  EADDRNOTAVAIL: "this computer does not have that address. Check --host",
  ENOTFOUND: "there is no such host. Check --host",
};

export interface Running {
  url: string;
  greeting: string;
  /** Printed beside `url` with --json. */
  details?: object;
  close(): Promise<void>;
}

export async function openServer(options: ServerOptions): Promise<Server> {
  const logger = { level: readLogLevel(process.env), stream: process.stderr };
  const { database } = options;
  return createServer({ logger, webRoot: findWebRoot(), ...options }).catch((error: unknown) => {
    const name = "sqlite" in database ? database.sqlite : "The database at DATABASE_URL";
    throw new Refusal("database", `${name} cannot be used: ${causeOf(error)}`);
  });
}

/** Resolves to the port that the server listens on. */
export async function listen({ app }: Server, host: string, port: number): Promise<number> {
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    const problem = LISTEN_PROBLEMS[error.code ?? ""];
    throw problem ? new Refusal("port", `Cannot use port ${port} on ${host}: ${problem}.`) : error;
  });
  return (app.server.address() as AddressInfo).port;
}

/** Lets requests under way finish, but does not wait long for a browser's unused connection. */
export async function shutDown(server: Server): Promise<void> {
  const timer = setTimeout(() => server.app.server.closeAllConnections(), GRACE_MS);
  await server.close().finally(() => clearTimeout(timer));
}
