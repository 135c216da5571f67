/** Bytes that are not what the protocol says: cut short, altered, or under another key. */
export class ProtocolError extends Error {
  override name = "ProtocolError";
}

/** Runs a parser of received bytes, so that every way of being malformed is one kind of error. */
export function parseUntrusted<T>(what: string, read: () => T): T {
  try {
    return read();
  } catch (cause) {
    throw cause instanceof ProtocolError
      ? cause
      : new ProtocolError(`Malformed ${what}`, { cause });
  }
}

/** What `read` gives, or `otherwise` if the bytes are not what they should be. */
export function unlessForged<T>(otherwise: T, read: () => T): T {
  try {
    return read();
  } catch (error) {
    if (error instanceof ProtocolError) return otherwise;
    throw error;
  }
}
