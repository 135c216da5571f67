import { resolve } from "node:path";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { HttpError } from "../common/errors";

const NOT_THE_APP = /^\/(api|sim)(\/|$)/;
/** A missing script or picture must fail as such, and not arrive as the page. */
const ASSET = /^\/(_expo|assets)\/|\.(js|css|map|json|png|ico|svg|ttf|woff2?)$/;
/** Expo puts a hash of the contents in these files' names. */
const FINGERPRINTED = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the built web app, with its page for every address that is one of its screens. */
export async function serveWebApp(
  app: FastifyInstance,
  webRoot: string | undefined
): Promise<void> {
  if (webRoot) {
    await app.register(fastifyStatic, {
      root: resolve(webRoot),
      cacheControl: false,
      allowedPath: (path) => !NOT_THE_APP.test(path),
      setHeaders: (reply, path) =>
        reply.header(
          "cache-control",
          FINGERPRINTED.test(path) ? "public, max-age=31536000, immutable" : "no-cache"
        ),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const [path = ""] = request.url.split("?");
    const isRead = request.method === "GET" || request.method === "HEAD";
    if (webRoot && isRead && !NOT_THE_APP.test(path) && !ASSET.test(path)) {
      return reply.sendFile("index.html");
    }
    throw new HttpError(404, "no_route", "There is nothing at this address.");
  });
}
