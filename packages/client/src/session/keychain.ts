import { accountSchema } from "@smartlock/domain";
import { fromBase64, hashSecret, toBase64, toHex } from "@smartlock/protocol";
import { z } from "zod";
import type { AccountKeys } from "../keys/accountKeys";
import type { ClientPorts } from "../platform/ports";
import { parseStored } from "../storage/format";

const SESSION_ENTRY = "session";
const keptEntry = (email: string): string =>
  `kept.${toHex(fromBase64(hashSecret(email)).subarray(0, 8))}`;

const savedSessionSchema = z.object({
  host: z.string(),
  token: z.string(),
  account: accountSchema,
  account_key: z.base64(),
  past_keys: z.array(z.base64()).default([]),
  /** Stored before the server is asked to take it, in case the answer is lost. */
  next_account_key: z.base64().nullable().default(null),
  /** Likewise, and kept until the user has saved it. */
  new_recovery_key: z.string().nullable().default(null),
});
export type SavedSession = z.infer<typeof savedSessionSchema>;

export function keysIn({ account_key, past_keys }: SavedSession): AccountKeys {
  return [fromBase64(account_key), ...past_keys.map(fromBase64)];
}

export function keyFields([current, ...past]: AccountKeys): Pick<
  SavedSession,
  "account_key" | "past_keys" | "next_account_key"
> {
  return { account_key: toBase64(current), past_keys: past.map(toBase64), next_account_key: null };
}

/** The open session's secrets, and those kept from sessions that the server stopped accepting. */
export class Keychain {
  constructor(private readonly ports: Pick<ClientPorts, "server" | "secrets">) {}

  get host(): string {
    return new URL(this.ports.server).hostname;
  }

  session(): Promise<SavedSession | null> {
    return this.read(SESSION_ENTRY);
  }

  setSession(saved: SavedSession | null): Promise<void> {
    return this.write(SESSION_ENTRY, saved);
  }

  /** The stored session counts too, since a command line signs in before it has been refused. */
  async heldFor(email: string): Promise<SavedSession | null> {
    const session = await this.session();
    return session?.account.email === email ? session : this.read(keptEntry(email));
  }

  setKept(email: string, saved: SavedSession | null): Promise<void> {
    return this.write(keptEntry(email), saved);
  }

  private async read(entry: string): Promise<SavedSession | null> {
    const text = await this.ports.secrets.get(entry);
    const saved = text === null ? null : parseStored("session", text, savedSessionSchema.parse);
    // A token or key goes only to the host that issued it.
    return saved?.host === this.host ? saved : null;
  }

  private write(entry: string, saved: SavedSession | null): Promise<void> {
    const { secrets } = this.ports;
    return saved ? secrets.set(entry, JSON.stringify(saved)) : secrets.remove(entry);
  }
}
