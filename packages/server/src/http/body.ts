import type { FastifyInstance, FastifyRequest } from "fastify";
import { HttpError, invalid } from "../common/errors";
import { SIZE_LIMITS } from "../common/limits";

const bodyTexts = new WeakMap<FastifyRequest, string>();

/** The body exactly as it was sent, which is what a signature covers. */
export const bodyText = (request: FastifyRequest): string => bodyTexts.get(request) ?? "";

/** An empty body is no body, whatever its type: HTTP clients label one in all sorts of ways. */
export function acceptJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, text, done) => {
      if (text === "") return done(null, undefined);
      bodyTexts.set(request, text);
      void parseJson(request, text, (error, body) => done(error ?? findExcess(body, 1), body));
    }
  );
  app.addContentTypeParser<string>("*", { parseAs: "string" }, (_request, text, done) => {
    if (text === "") return done(null, undefined);
    done(new HttpError(415, "invalid", "Send the request body as application/json."));
  });
}

/** Refuses outsized shapes before a schema spends time on describing each of their faults. */
function findExcess(value: unknown, depth: number): HttpError | null {
  if (typeof value !== "object" || value === null) return null;
  if (depth > SIZE_LIMITS.nesting) {
    return invalid(`The request is nested more than ${SIZE_LIMITS.nesting} levels deep.`);
  }
  const members: unknown[] = Array.isArray(value) ? value : Object.values(value);
  if (members.length > SIZE_LIMITS.listItems) {
    return invalid(`A list in the request has more than ${SIZE_LIMITS.listItems} items.`);
  }
  for (const member of members) {
    const excess = findExcess(member, depth + 1);
    if (excess) return excess;
  }
  return null;
}
