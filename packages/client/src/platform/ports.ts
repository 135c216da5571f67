import type { Clock, OpenSocket, Radio, RandomBytes } from "@smartlock/protocol";
import type { AxiosAdapter } from "axios";

/** Plain storage that outlasts the app. Keys are ASCII; a value is well under 2 MB. */
export interface Storage {
  /** Every entry whose key starts with `prefix`. Rejects, and never pretends to be empty, on failure. */
  read(prefix: string): Promise<[key: string, value: string][]>;
  /** Durable once it resolves. Null deletes. Each entry is atomic; the whole need not be. */
  write(entries: [key: string, value: string | null][]): Promise<void>;
  /**
   * As `read`, for storage that answers at once and whose every `write` is atomic as a whole. The
   * client then keeps indexes in it, and reads a record only when it is needed. Storage that has been
   * used without it must stay without.
   */
  readNow?(prefix: string): [key: string, value: string][];
}

/** The keychain. Keys match `[A-Za-z0-9._-]+`; a value is under 2 KB. */
export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export type Scrypt = (
  password: Uint8Array,
  salt: Uint8Array,
  cost: { N: number; r: number; p: number; dkLen: number }
) => Promise<Uint8Array>;

export interface LowBatteryNotice {
  lock_id: string;
  title: string;
  body: string;
}

/** All that a platform supplies. */
export interface ClientPorts {
  /** Such as `https://locks.example.com`, with no `/api`. */
  server: string;
  /** Shown in the list of signed-in devices. */
  deviceName: string;
  /** The device's own IANA zone, the default for a new lock. */
  timeZone: string;
  storage: Storage;
  secrets: SecretStore;
  /** Null where there is no Bluetooth at all. */
  radio: Radio | null;
  clock: Clock;
  random: RandomBytes;
  scrypt: Scrypt;
  openSocket: OpenSocket;
  /** Resolves to whether it was shown. The client asks at most once a day for each lock. */
  notify?: (notice: LowBatteryNotice) => Promise<boolean>;
  /** The device's face, fingerprint or passcode check, where it can have one. */
  screenLock?: { isSet(): Promise<boolean>; ask(prompt: string): Promise<boolean> };
  /** An unexpected failure of background work. */
  onError?: (error: unknown) => void;
  /** Replaces axios's transport. */
  httpAdapter?: AxiosAdapter;
}
