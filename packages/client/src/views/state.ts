import type {
  Access,
  Account,
  BatteryLevel,
  Gateway,
  Grant,
  Lock,
  PersonRecord,
  Transfer,
} from "@smartlock/domain";
import type { Advert, RadioState } from "@smartlock/protocol";
import type { ListedGroup } from "../rules/groups";
import type { Connection, DeliveryProgress } from "../rules/linkStatus";
import type { UnlockRoute } from "../rules/unlockRoute";
import type { HelperView, RoundView } from "./helperState";

export type Tone = "good" | "neutral" | "warning" | "danger";

export type GrantStatusKind =
  | "active"
  | "upcoming"
  /** An instant code, which the lock takes without having heard of it. */
  | "instant"
  | "paused"
  | "locked_down"
  /** A lockdown shuts it out, but the lock has not confirmed one. */
  | "lockdown_starting"
  /** The lock may have a lockdown whose exemptions this device does not know. */
  | "lockdown_unsure"
  | "expired"
  | "removed"
  /** The lock has not confirmed it, but was refusing this access already. */
  | "revoked"
  | "waiting"
  | "syncing"
  | "failed"
  /** The lock answered `duplicate` or `slot_full`. */
  | "refused"
  /** The lock may open for something that has been ended here. */
  | "still_opens"
  /** The lock was reset, or holds something that this device cannot account for. */
  | "unconfirmed";

/** The one wording of a grant's state, for the app and the command line alike. */
export interface GrantStatus {
  kind: GrantStatusKind;
  tone: Tone;
  /** A few words, for a badge. */
  label: string;
  /** What is awaited or what to do, in whole sentences. */
  detail: string | null;
  /** Since when the lock has been behind. */
  since: number | null;
  /** `locks.retry` can help. */
  canRetry: boolean;
}

export interface GrantNotice {
  /** `key_changed` is answered by `grants.trustInvitee`, `inherited_pin` and `lost_pin` by a new PIN. */
  kind:
    | "invitee_unregistered"
    | "invitee_left"
    | "key_changed"
    | "enrol_again"
    | "inherited_pin"
    | "lost_pin"
    | "overtaken"
    | "not_uploaded";
  text: string;
}

/** `paused` includes the person's pause. `code_enc` and `invite_email` are null while switched off. */
export interface GrantView extends Grant {
  door_paused: boolean;
  /** Its start is still to come. */
  upcoming: boolean;
  status: GrantStatus;
  notices: GrantNotice[];
  /** Revoked or expired, and it opens nothing. */
  past: boolean;
  /** Why the lock does not have the latest change, if something went wrong. */
  sync_error: "failed" | "duplicate" | "slot_full" | "tag_refused" | null;
}

/** In order of urgency. */
export const PROBLEM_KINDS = [
  "lockdown_starting",
  "still_opens",
  "key_change",
  "left_open",
  "reset",
  "replacing",
  "foreign_key",
  "removing",
  "lockdown_ending",
  "lockdown",
  "failed",
  "refused",
  "unverified",
  "unconfirmed",
  "unknown_entries",
  "crowded",
  "waiting",
  "clock_lost",
  "clock_wrong",
  "gateway_offline",
  "unreachable",
  "battery",
  "lockout",
] as const;

export interface LockProblem {
  kind: (typeof PROBLEM_KINDS)[number];
  tone: Tone;
  text: string;
}

export interface GatewayView extends Gateway {
  /** A hub whose key was on a lost phone. */
  key_lost: boolean;
}

export interface LockView extends Lock {
  /** The group's name. `group_id` is always the id of a listed group, or null. */
  group: string | null;
  /** It is the entrance of its group or, in no group, of all the locks. */
  entrance: boolean;
  battery: BatteryLevel;
  /** Its admin keys that were on a lost phone. */
  lost_key_ids: readonly string[];
  /** The hardware ID of a lock that this device began to put in its place, and did not finish. */
  replacement: string | null;
  in_range: boolean;
  /** This device hears at once of what happens at the door, over Bluetooth or through the gateway. */
  live: boolean;
  /** Null when the door may have been opened or locked since `open` was reported. */
  open_now: boolean | null;
  unlock: UnlockRoute;
  /** While this phone delivers changes to it. */
  progress: DeliveryProgress | null;
  /** The lock has not confirmed some setting. `unconfirmedSettings` says which. */
  settings_waiting: boolean;
  /** People with a grant that is not past. */
  people: number;
  /** Most urgent first. Those about grants appear once `grantsLoaded`. */
  problems: LockProblem[];
}

export type GroupView = ListedGroup;

export interface AccessView extends Access {
  /** `advice` says what the user can do about it. */
  status: { label: string; tone: Tone; advice?: string };
  battery: BatteryLevel;
  unlock: UnlockRoute;
  /** Revoked or expired. */
  past: boolean;
}

/** The phone has a key for this lock, but never heard whether the lock took it. */
export interface UnfinishedPairing {
  id: string;
  hardware_id: string;
  name: string;
  /** The group's name. */
  group: string | null;
  time_zone: string;
  /** The id of the lock whose place it takes. */
  replaces?: string;
}

export interface TransferNews {
  /** For `transfers.dismissNews`. */
  ids: string[];
  tone: "neutral" | "danger";
  text: string;
  /** The lock to check, if there is one. */
  lock_id: string | null;
}

/** A view keeps its identity until something in it changes. */
export interface ClientState {
  phase: "loading" | "unreadable" | "signed_out" | "ready";
  /** With `unreadable`: what is wrong. Nothing is written until `start` succeeds. */
  storageProblem: string | null;
  /** The address whose session the server ended. Its waiting work is kept. */
  expiredEmail: string | null;
  account: Account | null;
  /** A recovery key that is in force, and that the user has yet to save. */
  unsavedRecoveryKey: string | null;
  connection: Connection;
  /** Null until this device has first fetched the account's records. */
  lastSyncAt: number | null;
  /** Set while the clocks of this device and the server are far apart. */
  clockWarning: string | null;
  /** Locks are shown first; their grants follow. */
  grantsLoaded: boolean;
  radio: RadioState;
  /** Devices in Bluetooth range, by hardware ID. */
  nearby: ReadonlyMap<string, Advert>;
  /** The locks that the account owns, by id. */
  locks: ReadonlyMap<string, LockView>;
  /** By lock id, ordered by holder name. */
  grants: ReadonlyMap<string, readonly GrantView[]>;
  /** By id. Read them through `listPeople` and `findPerson`. */
  people: ReadonlyMap<string, PersonRecord>;
  /** In the owner's order. */
  groups: readonly GroupView[];
  /** The account's own grants on any lock, ordered by lock name. */
  access: readonly AccessView[];
  /** Who carries changes for this account's groups. */
  helpers: readonly HelperView[];
  /** The doors that other owners ask this account to visit. */
  rounds: readonly RoundView[];
  gateways: readonly GatewayView[];
  /** Open transfers, both ways: incoming ones have the account's address as `to_email`. */
  transfers: readonly Transfer[];
  transferNews: readonly TransferNews[];
  unfinishedPairings: readonly UnfinishedPairing[];
  /** Changes and lock reports that the server does not have yet. */
  unsent: number;
}

export const OFFLINE_BANNER = "Offline – showing last sync";
export const INCOMPATIBLE_BANNER =
  "The server sent data that this app cannot read – showing last sync. Update both.";
export const STORAGE_FULL_BANNER =
  "This device's storage is full – showing last sync. Free some space.";

export const EMPTY_FLEET = {
  account: null,
  unsavedRecoveryKey: null,
  connection: "connecting",
  lastSyncAt: null,
  clockWarning: null,
  grantsLoaded: false,
  nearby: new Map(),
  locks: new Map(),
  grants: new Map(),
  people: new Map(),
  groups: [],
  access: [],
  helpers: [],
  rounds: [],
  gateways: [],
  transfers: [],
  transferNews: [],
  unfinishedPairings: [],
  unsent: 0,
} satisfies Partial<ClientState>;
