import { Refusal, type Account } from "@smartlock/domain";
import { fromBase64, hashSecret, toBase64, type Key } from "@smartlock/protocol";
import { isEqual } from "es-toolkit";
import pLimit from "p-limit";
import {
  accountPublicKey,
  recoveryWrapper,
  withPastKeys,
  type AccountKeys,
} from "../keys/accountKeys";
import type { AccountSecrets } from "../keys/context";
import { keyFields, keysIn, type Keychain, type SavedSession } from "./keychain";

export interface SecretsListener {
  onKeys(keys: AccountKeys): void;
  onUnsavedRecoveryKey(recoveryKey: string | null): void;
  onUnauthorised(): void;
}

/** Keeps the open session's secrets in step with the server's record of the account. */
export class HeldSecrets implements AccountSecrets {
  private readonly inTurn = pLimit(1);
  private closed = false;

  constructor(
    private readonly keychain: Keychain,
    public saved: SavedSession,
    private readonly listener: SecretsListener
  ) {}

  /** A recovery key is shown only once the server is known to have it. */
  get unsavedRecoveryKey(): string | null {
    const { new_recovery_key: key, account } = this.saved;
    return key && hashSecret(recoveryWrapper(key).secret) === account.recovery?.hash ? key : null;
  }

  expect(accountKey: Key | null, recoveryKey: string | null): Promise<void> {
    return this.inTurn(() =>
      this.store({
        ...(accountKey && { next_account_key: toBase64(accountKey) }),
        ...(recoveryKey && { new_recovery_key: recoveryKey }),
      })
    );
  }

  follow(account: Account): Promise<void> {
    return this.inTurn(async () => {
      if (account.public_key === this.saved.account.public_key) return this.store({ account });
      const next = this.saved.next_account_key && fromBase64(this.saved.next_account_key);
      if (!next || accountPublicKey(next) !== account.public_key) {
        this.listener.onUnauthorised();
        throw new Refusal("signed_out", "The account's key has changed. Sign in again.");
      }
      const keys = withPastKeys(next, keysIn(this.saved));
      await this.store({ account, ...keyFields(keys) });
      this.listener.onKeys(keys);
    });
  }

  forgetRecoveryKey(): Promise<void> {
    return this.inTurn(() => this.store({ new_recovery_key: null }));
  }

  /** A late answer must not put an ended session back into the keychain. */
  close(): Promise<void> {
    return this.inTurn(() => void (this.closed = true));
  }

  private async store(change: Partial<SavedSession>): Promise<void> {
    if (this.closed) throw new Refusal("signed_out", "Sign in to continue.");
    const saved = { ...this.saved, ...change };
    if (isEqual(saved, this.saved)) return;
    await this.keychain.setSession(saved);
    this.saved = saved;
    this.listener.onUnsavedRecoveryKey(this.unsavedRecoveryKey);
  }
}
