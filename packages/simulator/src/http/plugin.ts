import { fileURLToPath } from "node:url";
import fastifyStatic from "@fastify/static";
import type {} from "@fastify/websocket";
import { RADIO_SOCKET_PATH } from "@smartlock/protocol";
import type { FastifyError, FastifyInstance } from "fastify";
import { ZodError } from "zod";
import { SimulatorError, type Simulator } from "../simulator";
import { addControlRoutes } from "./control";
import { addMatterRoutes, type MatterLocks } from "./matter";
import { serveRadio } from "./radioSocket";

export interface SimulatorPluginOptions {
  simulator: Simulator;
  matter?: MatterLocks;
  /** The folder with the page's files, for a build that has moved them. */
  pageRoot?: string;
}

const BODY_BYTES = 4096;
const LOOPBACK = ["localhost", "127.0.0.1", "[::1]"];

/** Register it with the prefix `/sim`, on an app that has @fastify/websocket. */
export async function simulatorPlugin(
  app: FastifyInstance,
  { simulator, matter, pageRoot }: SimulatorPluginOptions
): Promise<void> {
  const root = pageRoot ?? fileURLToPath(new URL("../../page", import.meta.url));

  // `curl -d` calls its JSON a form, and many clients name a type without sending a body.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    "*",
    { parseAs: "string", bodyLimit: BODY_BYTES },
    async (_request: unknown, body: string) => (body === "" ? {} : JSON.parse(body))
  );

  app.addHook("onRequest", async ({ headers, hostname }, reply) => {
    if (isOwnOrigin(headers.origin, hostname)) return;
    return reply.code(403).send({ error: "forbidden", message: "Other sites cannot use this." });
  });
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const [status, code, message] = explain(error);
    if (status === 500) request.log.error(error);
    return reply.code(status).send({ error: code, message });
  });
  app.setNotFoundHandler(({ method, url }, reply) =>
    reply.code(404).send({ error: "not_found", message: `The simulator has no ${method} ${url}.` })
  );

  addControlRoutes(app, simulator);
  if (matter) addMatterRoutes(app, matter);
  app.get(RADIO_SOCKET_PATH, { websocket: true }, (socket) => serveRadio(simulator, socket));
  await app.register(async (page) => {
    const decorateReply = !page.hasReplyDecorator("sendFile");
    await page.register(fastifyStatic, { root, prefix: "/page/", decorateReply });
    page.get("/", (_request, reply) => reply.sendFile("index.html", root));
  });
}

/** Nobody signs in here, so a page from elsewhere must not work the doors through the browser. */
function isOwnOrigin(origin: string | undefined, hostname: string): boolean {
  if (origin === undefined) return true;
  return URL.canParse(origin) && [hostname, ...LOOPBACK].includes(new URL(origin).hostname);
}

function explain(error: FastifyError): [status: number, code: string, message: string] {
  if (error instanceof SimulatorError) {
    return [error.code === "not_found" ? 404 : 400, error.code, error.message];
  }
  if (error instanceof ZodError) {
    const causes = error.issues.map(({ path, message }) => [...path, message].join(": "));
    return [400, "invalid", causes.join("; ")];
  }
  if (error instanceof SyntaxError) return [400, "invalid", "The body is not valid JSON."];
  const status = error.statusCode ?? 500;
  return [status, status === 500 ? "failed" : "invalid", error.message];
}
