import {
  apiErrorSchema,
  idSchema,
  needsSignature,
  routes,
  type Route,
  type RouteName,
} from "@smartlock/domain";
import { compiled } from "@smartlock/protocol";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import { z } from "zod";
import { HttpError } from "../common/errors";
import { SIZE_LIMITS } from "../common/limits";
import type { Session } from "../queries/sessions";
import { handlers } from "../routes";
import type { Services } from "../routes/handler";
import { findSession } from "../rules/sessions";
import { BytesInTransit } from "./bytesInTransit";
import { refuseRepeat, requireSignature } from "./signature";

type AnyHandler = (services: Services, call: object) => Promise<unknown>;

const paramsSchema = z.object({ id: idSchema });

export function registerRoutes(app: FastifyInstance, services: Services): void {
  const sessions = new WeakMap<FastifyRequest, Session>();
  const uploads = new BytesInTransit("uploads");
  const downloads = new BytesInTransit("downloads");
  app.setValidatorCompiler<z.ZodType>(
    (part) => (data) => validatorCompiler({ ...part, schema: compiled(part.schema) })(data)
  );
  app.setSerializerCompiler<z.ZodType>(
    (part) => (data) => serializerCompiler({ ...part, schema: compiled(part.schema) })(data)
  );

  async function requireSession(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    const session = token && (await findSession(services, token));
    if (!session) throw new HttpError(401, "unauthorised", "You are signed out. Sign in again.");
    sessions.set(request, session);
    uploads.admit(session, reply, mostBodyBytes(request));
  }

  async function limitByAddress(request: FastifyRequest): Promise<void> {
    await services.limiter.spend("signIns", request.ip);
  }

  for (const [name, route] of Object.entries(routes) as [RouteName, Route][]) {
    const handler = handlers[name] as AnyHandler;
    app.route<{ Params: { id?: string } }>({
      method: route.method,
      url: `/api${route.path}`,
      exposeHeadRoute: false,
      bodyLimit: bodyLimit(name, route),
      schema: {
        operationId: name,
        summary: route.summary,
        security: route.open
          ? []
          : [{ session: [], ...(needsSignature(route) && { signature: [] }) }],
        ...(route.path.includes(":id") && { params: paramsSchema }),
        ...(route.query && { querystring: route.query }),
        ...(route.body && { body: route.body }),
        response: { 200: route.reply, default: apiErrorSchema },
      },

      onRequest: route.open ? limitByAddress : requireSession,
      async onSend(request, reply, payload) {
        const session = sessions.get(request);
        if (session && typeof payload === "string") downloads.admit(session, reply, payload.length);
        return payload;
      },
      async handler(request, reply) {
        const { body, query, params } = request;
        if (needsSignature(route)) {
          const session = sessions.get(request)!;
          requireSignature(request, reply, { route, session, now: services.clock.now() });
          if (route.singleUse) await refuseRepeat(services.limiter, request, session);
        }
        const caller = route.open ? { address: request.ip } : sessions.get(request);
        return handler(services, { body, query, id: params.id, caller });
      },
    });
  }
}

function mostBodyBytes({ headers, routeOptions: { bodyLimit } }: FastifyRequest): number {
  if (headers["transfer-encoding"]) return bodyLimit;
  return Math.min(bodyLimit, Number(headers["content-length"] ?? 0));
}

function bodyLimit(name: RouteName, route: Route): number {
  if (route.open) return SIZE_LIMITS.openBodyBytes;
  const isBatch = ["saveGrants", "savePeople", "editLocks"].includes(name);
  return isBatch ? SIZE_LIMITS.grantBatchBytes : SIZE_LIMITS.bodyBytes;
}
