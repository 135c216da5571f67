import type { Account } from "@smartlock/domain";
import type { Key } from "@smartlock/protocol";
import type { StorageContext } from "../storage/context";
import type { Keyring } from "./keyring";

/** The account's records, and the keys to read and prove them. */
export interface KeyContext extends StorageContext {
  keyring: Keyring;
}

/** The account's secrets in the keychain. */
export interface AccountSecrets {
  /** Stores new keys before the server is asked to take them, so that a lost answer loses neither. */
  expect(accountKey: Key | null, recoveryKey: string | null): Promise<void>;
  /** Takes up the expected keys that the server's record of the account shows to be in force. */
  follow(account: Account): Promise<void>;
  forgetRecoveryKey(): Promise<void>;
}
