import type { FastifyInstance } from "fastify";
import helmet from "helmet";

const pageHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      "img-src": ["'self'", "data:", "blob:"],
      "connect-src": ["'self'", "ws:", "wss:", "data:", "blob:"],
      "worker-src": ["'self'", "blob:"],
      // The demo is served over plain HTTP on loopback.
      "upgrade-insecure-requests": null,
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
});

/** The API sends only JSON, which needs none of a page's policies. */
const API_HEADERS = { "cache-control": "no-store", "x-content-type-options": "nosniff" };

export function addSecurityHeaders(app: FastifyInstance): void {
  app.addHook("onRequest", (request, reply, done) => {
    if (!request.url.startsWith("/api/")) return pageHeaders(request.raw, reply.raw, () => done());
    reply.headers(API_HEADERS);
    done();
  });
}
