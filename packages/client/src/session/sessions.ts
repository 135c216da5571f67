import { accountSchema, Refusal, type Account } from "@smartlock/domain";
import { fromBase64, toBase64, type Key } from "@smartlock/protocol";
import pLimit from "p-limit";
import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";
import type { ClientPorts } from "../platform/ports";
import { openDevice, parseStored, UnreadableStorage } from "../storage/format";
import { EMPTY_FLEET, type ClientState } from "../views/state";
import { Session } from "./session";

const SESSION_KEY = "session";

const savedSessionSchema = z.object({
  host: z.string(),
  token: z.string(),
  account_key: z.base64(),
  account: accountSchema,
});
type SavedSession = z.infer<typeof savedSessionSchema>;

/** Opens, keeps and ends the device's one session. */
export class Sessions {
  open: Session | null = null;
  private foreground = true;
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly ports: ClientPorts,
    private readonly store: StoreApi<ClientState>,
    private readonly background: boolean
  ) {}

  readonly current = (): Session => {
    if (!this.open) throw new Refusal("signed_out", "Sign in to continue.");
    return this.open;
  };

  resume(): Promise<void> {
    return this.load(async () => {
      const text = await this.ports.secrets.get(SESSION_KEY);
      const saved = text === null ? null : parseStored("session", text, savedSessionSchema.parse);
      // A token goes only to the host that issued it.
      return saved?.host === this.host ? saved : null;
    });
  }

  async begin(token: string, account: Account, accountKey: Key): Promise<void> {
    const saved = { host: this.host, token, account, account_key: toBase64(accountKey) };
    await this.ports.secrets.set(SESSION_KEY, JSON.stringify(saved));
    await this.load(async () => saved);
    const { storageProblem } = this.store.getState();
    if (storageProblem) throw new Refusal("storage", storageProblem);
  }

  /** Unsent work, and the keys of unfinished pairings, wait for the account's next sign-in. */
  end(session: Session, cause: "expired" | "signed_out"): Promise<void> {
    return this.inTurn(async () => {
      if (session !== this.open) return;
      await this.closeOpen();
      const expiredEmail = cause === "expired" ? session.storage.profile().account.email : null;
      this.store.setState({ ...EMPTY_FLEET, phase: "signed_out", expiredEmail });
      await this.ports.secrets.remove(SESSION_KEY);
      if (cause === "signed_out" && session.storage.db.unsent === 0) {
        await session.storage.db.erase(["pairing", "invitee", "note"]);
      }
    });
  }

  close(): Promise<void> {
    return this.inTurn(() => this.closeOpen());
  }

  setForeground(active: boolean): void {
    this.foreground = active;
    this.open?.setForeground(active);
  }

  private get host(): string {
    return new URL(this.ports.server).hostname;
  }

  private async closeOpen(): Promise<void> {
    const session = this.open;
    this.open = null;
    await session?.close();
  }

  private load(find: () => Promise<SavedSession | null>): Promise<void> {
    return this.inTurn(async () => {
      await this.closeOpen();
      try {
        const deviceId = await openDevice(this.ports);
        const saved = await find();
        if (saved) await this.start(deviceId, saved);
        else this.store.setState({ ...EMPTY_FLEET, phase: "signed_out", storageProblem: null });
      } catch (error) {
        await this.closeOpen();
        const storageProblem =
          error instanceof UnreadableStorage ? error.message : "The saved data could not be read.";
        this.store.setState({ ...EMPTY_FLEET, phase: "unreadable", storageProblem });
        this.ports.onError?.(error);
      }
    });
  }

  private async start(deviceId: string, saved: SavedSession): Promise<void> {
    const { ports, store, background } = this;
    const session: Session = new Session({
      ports,
      store,
      background,
      foreground: this.foreground,
      deviceId,
      account: saved.account,
      token: saved.token,
      accountKey: fromBase64(saved.account_key),
      onUnauthorised: () => session.detach(this.end(session, "expired")),
    });
    this.open = session;
    store.setState(EMPTY_FLEET);
    await session.start();
  }
}
