import { Refusal, type Account } from "@smartlock/domain";
import { hashSecret } from "@smartlock/protocol";
import pLimit from "p-limit";
import type { StoreApi } from "zustand/vanilla";
import { withPastKeys, type AccountKeys } from "../keys/accountKeys";
import { Keyring } from "../keys/keyring";
import type { ClientPorts } from "../platform/ports";
import { createApi } from "../serverLink/api";
import { eraseCache } from "../storage/eraseCache";
import { openDevice, UnreadableStorage } from "../storage/format";
import { moveRecords } from "../storage/moveRecords";
import { EMPTY_FLEET, type ClientState } from "../views/state";
import { HeldSecrets } from "./heldSecrets";
import { Keychain, keyFields, keysIn, type SavedSession } from "./keychain";
import { Session } from "./session";

/** Opens, keeps and ends the device's one session. */
export class Sessions {
  open: Session | null = null;
  private readonly keychain: Keychain;
  private secrets: HeldSecrets | null = null;
  private foreground = true;
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly ports: ClientPorts,
    private readonly store: StoreApi<ClientState>,
    private readonly background: boolean
  ) {
    this.keychain = new Keychain(ports);
  }

  readonly current = (): Session => {
    if (!this.open) throw new Refusal("signed_out", "Sign in to continue.");
    return this.open;
  };

  resume(): Promise<void> {
    return this.load(() => this.keychain.session());
  }

  heldFor(email: string): Promise<SavedSession | null> {
    return this.inTurn(() => this.keychain.heldFor(email));
  }

  /** Keys and records that this device kept join the account's, whatever the server knows of them. */
  async begin(token: string, account: Account, [current, ...past]: AccountKeys): Promise<void> {
    const { keychain } = this;
    const saved = await this.inTurn(async () => {
      await this.closeOpen();
      const kept = await keychain.heldFor(account.email);
      if (kept && kept.account.id !== account.id)
        await moveRecords(this.ports, kept.account.id, account);
      const saved: SavedSession = {
        ...{ host: keychain.host, token, account },
        ...keyFields(withPastKeys(current, [...(kept ? keysIn(kept) : []), ...past])),
        new_recovery_key: kept?.new_recovery_key ?? null,
      };
      await keychain.setSession(saved);
      if (kept) await keychain.setKept(account.email, null);
      return saved;
    });
    await this.load(async () => saved);
    const { storageProblem } = this.store.getState();
    if (storageProblem) throw new Refusal("storage", storageProblem);
  }

  /** Unsent work, and the keys of unfinished pairings, wait for the account's next sign-in. */
  end(session: Session, cause: "expired" | "signed_out"): Promise<void> {
    return this.inTurn(async () => {
      const { secrets } = this;
      if (session !== this.open || !secrets) return;
      await this.closeOpen();
      const expiredEmail = cause === "expired" ? session.storage.profile().account.email : null;
      this.store.setState({ ...EMPTY_FLEET, phase: "signed_out", expiredEmail });
      const { saved } = secrets;
      // A server that was restored, or started on the wrong data, refuses sessions too, and this may
      // be the last copy of the account's key and records. So only a sign-out on purpose erases them.
      const onPurpose = cause === "signed_out" || (await this.wasEndedOnPurpose(saved.token));
      if (!onPurpose) await this.keychain.setKept(saved.account.email, { ...saved, token: "" });
      await this.keychain.setSession(null);
      if (onPurpose) await eraseCache(session.storage.db);
    });
  }

  /** For a deleted account. Its socket may have ended the session first, as if it had expired. */
  async erase(session: Session): Promise<void> {
    await this.end(session, "signed_out");
    this.store.setState({ expiredEmail: null });
    await session.storage.db.erase([]);
  }

  close(): Promise<void> {
    return this.inTurn(() => this.closeOpen());
  }

  setForeground(active: boolean): void {
    this.foreground = active;
    this.open?.setForeground(active);
  }

  /** False too if the server cannot be asked. */
  async wasEndedOnPurpose(token: string): Promise<boolean> {
    const body = { token_hash: hashSecret(token) };
    const reply = await createApi(this.ports)("checkSignedOut", { body }).catch(() => null);
    return !!reply?.on_purpose;
  }

  private async closeOpen(): Promise<void> {
    const { open, secrets } = this;
    this.open = this.secrets = null;
    await Promise.all([open?.close(), secrets?.close()]);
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
    const onUnauthorised = (): void => session.detach(this.end(session, "expired"));
    const keyring = new Keyring(keysIn(saved), ports.random);
    const secrets = new HeldSecrets(this.keychain, saved, {
      onUnauthorised,
      onUnsavedRecoveryKey: (unsavedRecoveryKey) => store.setState({ unsavedRecoveryKey }),
      onKeys(keys) {
        keyring.useAccountKeys(keys);
        session.redraw();
      },
    });
    const session: Session = new Session({
      ports,
      store,
      background,
      foreground: this.foreground,
      deviceId,
      account: saved.account,
      token: saved.token,
      keyring,
      secrets,
      onUnauthorised,
    });
    this.open = session;
    this.secrets = secrets;
    store.setState({ ...EMPTY_FLEET, unsavedRecoveryKey: secrets.unsavedRecoveryKey });
    await session.start();
  }
}
