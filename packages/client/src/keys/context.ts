import type { StorageContext } from "../storage/context";
import type { Keyring } from "./keyring";

/** The account's records, and the keys to read and prove them. */
export interface KeyContext extends StorageContext {
  keyring: Keyring;
}
