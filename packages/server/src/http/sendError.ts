import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { HttpError } from "../common/errors";

export function sendError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const refusal = error instanceof HttpError ? error : describe(error);
  if (refusal.status === 500) request.log.error({ err: error }, "The request failed");
  if (refusal.retryAfterMs) reply.header("retry-after", Math.ceil(refusal.retryAfterMs / 1000));
  void reply.code(refusal.status).send(refusal.body);
}

function describe({ statusCode = 500, message }: FastifyError): HttpError {
  if (statusCode === 413) return new HttpError(413, "too_large", "The request is too large.");
  if (statusCode < 500) return new HttpError(statusCode, "invalid", message);
  return new HttpError(500, "server_error", "Something went wrong on the server. Try again.");
}
