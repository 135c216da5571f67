/**
 * What a user can do. Every action refuses with a `Refusal` whose message is for the user and whose
 * `field`, if any, names the input at fault. An action marked "Online" needs the server; any other
 * change is saved on the device first and then delivered in the background.
 */
import type {
  AccessEvent,
  Credential,
  CredentialKind,
  LogFilter,
  Method,
  RemovedLock,
  ScheduleDraft,
  Settings,
  SignedInDevice,
  Transfer,
} from "@smartlock/domain";
import type { RadioState } from "@smartlock/protocol";
import type { GroupDifference, PassDraft } from "./peopleTypes";

/** The last two ask for the same call with a mailed code: for a new address, and after a restore. */
export type SignInStatus = "signed_in" | "code_sent" | "restored";

/** All online. */
export interface AuthActions {
  signIn(email: string, password: string, code?: string): Promise<SignInStatus>;
  recover(
    email: string,
    recoveryKey: string,
    newPassword: string,
    code?: string
  ): Promise<SignInStatus>;
  requestReset(email: string): Promise<void>;
  /** Only for an account that owns no locks. */
  reset(email: string, code: string, newPassword: string): Promise<void>;
  /** Works offline too. Unsent work stays on the device for that account's next sign-in. */
  signOut(): Promise<void>;
}

/** All online. */
export interface AccountActions {
  setDisplayName(name: string): Promise<void>;
  devices(): Promise<SignedInDevice[]>;
  signOutDevice(deviceId: string): Promise<void>;
}

/** The current password, or the code from `requestCode`. */
export type IdentityCheck = { password: string } | { code: string };

/**
 * All online, and behind the screen lock. A new recovery key appears as `unsavedRecoveryKey` in the
 * state. A refusal with the code `unconfirmed` means that the change may have been made.
 */
export interface CredentialActions {
  /** For a forgotten password. Refuses on a device without a screen lock. */
  requestCode(): Promise<void>;
  /** Signs the other devices out, and replaces any recovery key unless told to keep it. */
  changePassword(
    check: IdentityCheck,
    newPassword: string,
    options?: { keepRecoveryKey?: boolean }
  ): Promise<void>;
  createRecoveryKey(check: IdentityCheck): Promise<void>;
  /**
   * Signs the other devices out and replaces the password, recovery key and account key, all or
   * nothing. Syncing then changes every lock's key, and `selectLostPhone` shows what is left.
   */
  lockOutLostPhone(check: IdentityCheck, newPassword: string): Promise<void>;
  /** Erases `unsavedRecoveryKey` from this device. */
  markRecoveryKeySaved(): Promise<void>;
}

export type PairingStep = "connecting" | "exchanging_keys" | "saving_key" | "confirming";

export interface PairingRequest {
  hardware_id: string;
  /** For a Matter lock, which this hub has found. */
  hub_id?: string;
  name: string;
  /** A group's name, created if it is new, or null for none. Left out, a reset lock keeps its group. */
  group?: string | null;
  time_zone?: string;
  onStep?: (step: PairingStep) => void;
  /** Stops the pairing and leaves the lock as it was, unless it has reached `confirming`. */
  signal?: AbortSignal;
}

/** Pairable devices are the `nearby` ones with `setup`. */
export interface PairingActions {
  requestBluetooth(): Promise<RadioState>;
  identify(hardwareId: string): Promise<void>;
  /** Returns the lock's id. A known lock that was reset keeps its id and gets its grants back. */
  pair(request: PairingRequest): Promise<string>;
  /** Online. Pairs a new lock in a lock's place. The id, name, group, settings, people and log stay. */
  replace(
    lockId: string,
    request: Pick<PairingRequest, "hardware_id" | "onStep" | "signal">
  ): Promise<void>;
  /** Hides an unfinished pairing. Its key is kept, in case the lock did take it. */
  dismiss(pairingId: string): Promise<void>;
}

export interface UnlockResult {
  via: "ble" | "remote";
  /** False when toggle mode locked the door instead. */
  open: boolean;
}

export interface LockActions {
  rename(lockId: string, name: string): Promise<void>;
  move(lockIds: string[], groupId: string | null): Promise<void>;
  /** Whoever is given a lock of its group, or any lock if it has no group, is then offered this one too. */
  setEntrance(lockId: string, on: boolean): Promise<void>;
  /** Changes all of the locks or, if one lacks a setting, none. A new zone keeps the door times. */
  changeSettings(lockIds: string[], changes: Partial<Settings>): Promise<void>;
  /**
   * For owners and app users. Resolves on the lock's own answer, and is never queued. Like any
   * credential it locks a door that toggle mode holds open, unless `keepOpen` is set.
   */
  unlock(lockId: string, options?: { keepOpen: boolean }): Promise<UnlockResult>;
  lock(lockId: string): Promise<UnlockResult>;
  /** Starts everything that has failed for this lock afresh. */
  retry(lockId: string): Promise<void>;
  /** Deletes an entry of `unknown_entries` from the lock. */
  removeUnknownEntry(lockId: string, grantId: string): Promise<void>;
  /** Orders a wipe. The lock stays listed as `removing` until it confirms. */
  remove(lockId: string): Promise<void>;
  /** Online. Drops the lock unwiped, so its codes go on working. */
  forget(lockId: string): Promise<void>;
  /** Online. Retires the admin key and every Bluetooth key, as after a lost phone. */
  changeKey(lockId: string): Promise<void>;
}

export interface GroupActions {
  create(name: string): Promise<string>;
  /** The id of the group with this name in any letter case, created if there is none. */
  ensure(name: string): Promise<string>;
  rename(groupId: string, name: string): Promise<void>;
  /** Takes every group's id, in the new order. */
  reorder(groupIds: string[]): Promise<void>;
  remove(groupId: string): Promise<void>;
  /** Gives or ends each door or, without `apply`, leaves it so. Returns the grants that changed. */
  settleAccess(decisions: (GroupDifference & { apply: boolean })[]): Promise<string[]>;
}

export interface GrantDraft {
  /** An existing person; leave it out for a new one. */
  person_id?: string;
  holder_name: string;
  contact: string | null;
  pin: string | null;
  /** Turns Bluetooth on, for this account. */
  invite_email: string | null;
  /** In each lock's own time. */
  schedule: ScheduleDraft;
  /** From `enrol`, at this lock. */
  credentials?: Credential[];
  /** Without it: those named above, and whatever tags and fingers the person has. */
  methods?: Method[];
  seeds?: PassDraft["seeds"];
}

/**
 * Name only what the user changed, so that another device's edit of the rest survives. Times, pause
 * and taking a method away act at these doors. All else is the person's, and acts at all of theirs.
 */
export interface GrantChanges {
  holder_name?: string;
  contact?: string | null;
  pin?: string | null;
  invite_email?: string | null;
  /** Parts left out stay as each grant has them: `{ to }` extends or shortens. */
  schedule?: Partial<ScheduleDraft>;
  paused?: boolean;
  /** At the first door. What that switches on or off is switched at the others too. */
  methods?: Method[];
  add_credentials?: Credential[];
  remove_credentials?: string[];
}

export interface Enrolling {
  /** Called when the lock starts its 60 s wait. */
  onReady?: () => void;
  /** Whom it is for, and what has been read for them but not saved, so that nothing is added twice. */
  person_id?: string;
  unsaved?: Credential[];
  signal?: AbortSignal;
}

export interface GrantActions {
  /** Checks all, then saves all, and returns their ids. Refuses a stay that adds no time. */
  create(items: { lock_id: string; draft: GrantDraft }[]): Promise<string[]>;
  /** One person on many locks. A lock where they have all of these times is left as it is. */
  give(
    lockIds: string[],
    draft: GrantDraft
  ): Promise<{ lock_id: string; grant_id: string; existing: boolean }[]>;
  /** Checks all, then saves all. */
  edit(grantIds: string[], changes: GrantChanges): Promise<void>;
  revoke(grantIds: string[]): Promise<void>;
  /** Generates a new PIN for the person of each of these, at all of their doors. */
  replacePins(grantIds: string[]): Promise<void>;
  /** Answers an `overtaken` notice: these grants replace the newer change that their locks hold. */
  overruleLock(grantIds: string[]): Promise<void>;
  /** Accepts the changed account key behind a `key_changed` notice. */
  trustInvitee(grantId: string): Promise<void>;
  /** For one new person with several drafts. */
  newPersonId(): string;
  /** Decrypts on demand. Null if the grant has no PIN. */
  pinOf(grantId: string): string | null;
  /** The PINs that a new grant on this lock may not use, with the id of the grant that has each. */
  pinsInUse(lockId: string): Map<string, string>;
  /** A PIN that nobody has. Without `length`, it is as long as the busiest of these locks needs. */
  generatePin(lockIds: string[], digits?: { length?: number; minLength?: number }): string;
  /** Why this PIN would be refused on these locks, or null. The people of the excepted grants may have it. */
  pinProblem(lockIds: string[], pin: string, exceptGrantIds?: string[]): string | null;
  markShared(grantIds: string[]): Promise<void>;
  /** Needs Bluetooth range. What it returns opens nothing until a saved grant names it. */
  enrol(
    lockId: string,
    kind: CredentialKind,
    label: string,
    options?: Enrolling
  ): Promise<Credential>;
}

export interface LogPage {
  items: AccessEvent[];
  next: string | null;
  /** The server could not be reached; these are the recent events that the device has. */
  cached: boolean;
}

export interface LogActions {
  page(filter: LogFilter, after?: string, limit?: number): Promise<LogPage>;
  /** Online. The locks that are gone, but whose events are still in the log. */
  removedLocks(): Promise<RemovedLock[]>;
  /** New events, which may repeat; null means that some were missed, so fetch again. */
  subscribe(listener: (events: AccessEvent[] | null) => void): () => void;
}

export interface GatewaySetup {
  hardware_id: string;
  name?: string;
  ssid: string;
  /** Goes sealed to the gateway, and never to the server. */
  password: string;
  lock_ids: string[];
}

/** All online. */
export interface GatewayActions {
  /**
   * Needs Bluetooth range of a gateway in setup mode. Returns its id. One that the account already
   * has keeps its name and locks, which is how its Wi-Fi is changed.
   */
  setUp(setup: GatewaySetup): Promise<string>;
  link(gatewayId: string, lockIds: string[]): Promise<void>;
  unlink(gatewayId: string, lockIds: string[]): Promise<void>;
  remove(gatewayId: string): Promise<void>;
}

/** All online. */
export interface TransferActions {
  /** Worked out from this device's own key, so the server has no say in it. */
  ownCheckCode(): string;
  /** Equals the recipient's `ownCheckCode`, unless the server gave out another key. */
  recipientCheckCode(lockId: string, email: string): Promise<string>;
  /** With `checkCode`, the lock's key is sealed only to a key that has that code. */
  send(lockId: string, email: string, checkCode?: string): Promise<Transfer>;
  accept(transferId: string): Promise<Transfer>;
  decline(transferId: string): Promise<Transfer>;
  cancel(transferId: string): Promise<Transfer>;
  /** Puts entries of `transferNews` away, on this device. Works offline. */
  dismissNews(ids: string[]): Promise<void>;
}
