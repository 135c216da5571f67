import { finished } from "node:stream/promises";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { hasZodFastifySchemaValidationErrors } from "fastify-type-provider-zod";
import { diskFull, HttpError, invalid, tooLarge } from "../common/errors";
import { isDiskFull } from "../storage/diskFull";

/** How long an oversized body is read and thrown away before it is refused. */
const DISCARD_MS = 2000;

export async function sendError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply
): Promise<void> {
  const refusal = error instanceof HttpError ? error : describe(error);
  if (refusal !== error && refusal.status >= 500)
    request.log.error({ err: error }, "The request failed");
  if (refusal.retryAfterMs) reply.header("retry-after", Math.ceil(refusal.retryAfterMs / 1000));
  if (refusal.status === 413) await discardBody(request, reply);
  return reply.code(refusal.status).send(refusal.body);
}

/** A client that is still sending when the connection closes sees a broken pipe, and no reply. */
async function discardBody(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  reply.removeHeader("connection");
  await Promise.allSettled([
    finished(request.raw.resume(), { signal: AbortSignal.timeout(DISCARD_MS) }),
  ]);
}

function describe(error: FastifyError): HttpError {
  const { statusCode = 500, message } = error;
  if (hasZodFastifySchemaValidationErrors(error)) return describeFlaw(error.validation[0]!);
  if (statusCode === 413) return tooLarge("The request is too large.");
  if (statusCode < 500) return new HttpError(statusCode, "invalid", message);
  if (isDiskFull(error)) return diskFull();
  return new HttpError(500, "server_error", "Something went wrong on the server. Try again.");
}

function describeFlaw({
  instancePath,
  message = "",
}: {
  instancePath: string;
  message?: string;
}): HttpError {
  // The rules write whole sentences for users; zod's own phrases need the field's name.
  if (message.endsWith(".")) return invalid(message);
  const field = instancePath.slice(1).replaceAll("/", ".");
  return invalid(`${field || "The request"} is not valid. ${message}.`);
}
