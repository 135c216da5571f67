import { constants } from "node:zlib";
import compress from "@fastify/compress";
import swagger from "@fastify/swagger";
import { SIGNATURE_HEADER } from "@smartlock/protocol";
import Fastify, { type FastifyInstance, type FastifyServerOptions } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { SIZE_LIMITS } from "../common/limits";
import { acceptJsonBodies } from "./body";
import { addSecurityHeaders } from "./headers";
import { sendError } from "./sendError";

export interface AppOptions {
  /** Which proxies' X-Forwarded-For to believe: their addresses, a number of hops, or all. */
  trustProxy?: boolean | number | string | string[];
  logger?: FastifyServerOptions["logger"];
}

const REQUEST_TIMEOUT_MS = 120_000;

export async function createApp({ trustProxy, logger }: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({
    logger: withSafeErrors(logger),
    trustProxy:
      typeof trustProxy === "number" ? (_address, hop) => hop < trustProxy : (trustProxy ?? false),
    bodyLimit: SIZE_LIMITS.bodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  acceptJsonBodies(app);
  addSecurityHeaders(app);

  // Replies only: a compressed request could unpack to any size.
  await app.register(compress, {
    encodings: ["gzip"],
    globalDecompression: false,
    zlibOptions: { level: constants.Z_BEST_SPEED },
  });
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Smart Lock Manager", version: "1" },
      components: {
        securitySchemes: {
          session: { type: "http", scheme: "bearer" },
          signature: { type: "apiKey", in: "header", name: SIGNATURE_HEADER },
        },
      },
    },
    transform: (route) =>
      route.url.startsWith("/api/")
        ? jsonSchemaTransform(route)
        : { schema: { hide: true }, url: route.url },
  });
  app.get("/api/openapi.json", { schema: { hide: true } }, async () => app.swagger());
  return app;
}

/** A database error's other fields can quote a whole row, or the connection's password. */
function withSafeErrors(logger: AppOptions["logger"]): AppOptions["logger"] {
  if (!logger) return false;
  const options = logger === true ? {} : logger;
  const err = ({ name, message, stack = "", code }: Error & { code?: string }) => ({
    type: name,
    message,
    stack,
    code,
  });
  return { ...options, serializers: { err, ...options.serializers } };
}
