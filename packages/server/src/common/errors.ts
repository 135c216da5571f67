import type { ApiError } from "@smartlock/domain";

/** A refusal whose message is a sentence for the user. */
export class HttpError extends Error {
  override name = "HttpError";

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterMs?: number
  ) {
    super(message);
  }

  get body(): ApiError {
    return { error: this.code, message: this.message };
  }
}

export const invalid = (message: string): HttpError => new HttpError(400, "invalid", message);

export const tooLarge = (message: string): HttpError => new HttpError(413, "too_large", message);

export const diskFull = (): HttpError =>
  new HttpError(
    503,
    "disk_full",
    "The server cannot save: its disk is full or failing. Tell whoever runs it."
  );

export const conflict = (code: string, message: string): HttpError =>
  new HttpError(409, code, message);

/** Also the answer for someone else's record, so that it reveals nothing. */
export const notFound = (what: string): HttpError =>
  new HttpError(404, "not_found", `This ${what} does not exist, or is no longer yours.`);

export const keyChanged = (): HttpError =>
  conflict("key_changed", "This lock's key has changed. Sync, then try again.");

export const lockRemoving = (): HttpError => conflict("removing", "This lock is being removed.");

export function tooMany(what: string, waitMs: number): HttpError {
  const minutes = Math.ceil(waitMs / 60_000);
  const wait =
    minutes > 120
      ? `${Math.ceil(minutes / 60)} hours`
      : minutes > 1
        ? `${minutes} minutes`
        : "a minute";
  return new HttpError(429, "rate_limited", `Too many ${what}. Try again in ${wait}.`, waitMs);
}
