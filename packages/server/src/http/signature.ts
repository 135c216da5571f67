import type { Route } from "@smartlock/domain";
import {
  requestClaim,
  SERVER_TIME_HEADER,
  SIGNATURE_HEADER,
  SIGNATURE_LIFETIME_MS,
  verify,
} from "@smartlock/protocol";
import type { FastifyReply, FastifyRequest } from "fastify";
import { HttpError } from "../common/errors";
import type { RateLimiter } from "../common/rateLimiter";
import type { Session } from "../queries/sessions";
import { bodyText } from "./body";

/** Refuses a request that the account's key has not signed, for this session and just now. */
export function requireSignature(
  request: FastifyRequest<{ Params: { id?: string } }>,
  reply: FastifyReply,
  { route, session, now }: { route: Route; session: Session; now: number }
): void {
  const parts = /^(-?\d{1,16})\.([\w+/=-]{88})$/.exec(String(request.headers[SIGNATURE_HEADER]));
  if (!parts) {
    const message = "This server takes only changes signed with the account's key. Update the app.";
    throw new HttpError(403, "bad_signature", message);
  }
  const time = Number(parts[1]);
  const id = request.params.id ?? "";
  const claim = requestClaim({
    route,
    id,
    tokenHash: session.token_hash,
    time,
    body: bodyText(request),
  });
  if (!verify(Buffer.from(session.public_key, "base64"), claim, Buffer.from(parts[2]!, "base64"))) {
    throw new HttpError(403, "bad_signature", "This device does not hold the account's key.");
  }
  if (Math.abs(now - time) > SIGNATURE_LIFETIME_MS) {
    reply.header(SERVER_TIME_HEADER, now);
    throw new HttpError(
      403,
      "signature_expired",
      "The request took too long to arrive. Try again."
    );
  }
}

/** For a request whose signature has been checked. */
export async function refuseRepeat(
  limiter: RateLimiter,
  request: FastifyRequest,

  session: Session
): Promise<void> {
  // Decoded, because base64 has several spellings of the same bytes.
  const signature = Buffer.from(String(request.headers[SIGNATURE_HEADER]).split(".")[1]!, "base64");
  await limiter.spend("singleUseRequests", session.account_id);
  await limiter.spend("signatures", signature.toString("hex"));
}
