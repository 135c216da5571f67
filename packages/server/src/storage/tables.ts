import type { AccessEvent, HelperIntent, ParcelKind, Transfer } from "@smartlock/domain";
import type { Generated, Kysely } from "kysely";

/** Flags are 0 or 1, and records are JSON text, because those read the same on both engines. */
type Flag = number;
type Json = string;

export type FeedKind =
  | "account"
  | "lock"
  | "grant"
  | "person"
  | "group"
  | "gateway"
  | "transfer"
  | "access"
  | "helper"
  | "round";

/** Why a grant is hidden from its app user: they left the door, or blocked its owner. */
export type AppUserLeft = "door" | "owner" | null;

export interface Owned {
  id: string;
  owner_id: string;
}

export interface Tables {
  schema_version: { version: number };
  feed_epoch: { epoch: string };
  feed_heads: { account_id: string; seq: number };
  feed: { account_id: string; kind: FeedKind; record_id: string; seq: number };
  accounts: {
    id: string;
    email: string;
    display_name: string;
    public_key: string;
    secret_hash: string;
    account_key_enc: string;
    recovery_hash: string | null;
    recovery_key_enc: string | null;
    recovery_created_at: number | null;
    recovery_device: string | null;
    past_keys_enc: string | null;
    key_replaced_at: number | null;
    last_change_id: string | null;
    /** It came from a backup, and signs in only together with a mailed code. */
    password_restored: Flag | 2;
    recovery_restored: Flag;
    created_at: number;
  };
  sessions: {
    id: string;
    account_id: string;
    token_hash: string;
    name: string;
    created_at: number;
    last_seen_at: number;
  };
  codes: {
    email: string;
    code_hash: string | null;
    expires_at: number;
    tries: number;
    wrong_guesses: number;
    counted_since: number;
  };
  /** `mailed_at` is null while the mail waits. */
  invites: {
    owner_id: string;
    email: string;
    created_at: Generated<number>;
    mailed_at: Generated<number | null>;
  };
  /** Bytes that an account has added, in all. */
  storage_used: { account_id: string; bytes: number };
  /** Kept by rate-limiter-flexible, on PostgreSQL. */
  rate_limits: { key: string; points: number; expire: number | null };
  /** `account_id` takes no doors or transfers from `owner_id`. */
  blocks: { account_id: string; owner_id: string };
  helpers: HelperIntent & { owner_id: string };
  health_checks: { writes: number };
  lock_groups: { id: string; owner_id: string; deleted: Flag; record: Json };
  locks: {
    id: string;
    owner_id: string;
    hardware_id: string;
    group_id: string | null;
    gateway_id: string | null;
    /** The gateway connection that reaches the lock. It counts only while that connection is open. */
    reached_by?: string | null;
    report_key: string;
    key_ids: Json;
    record: Json;
  };
  /** These two keep the names in the log of a lock that is gone. */
  removed_locks: { id: string; owner_id: string; group_id: string | null; record: Json };
  removed_holders: { lock_id: string; grant_id: string; holder_name: string };
  tombstones: { kind: "lock" | "gateway" | "session"; id: string; reset_report?: string | null };
  /** The id of an instant code, and the only session that may give it out. */
  reservations: { lock_id: string; grant_id: string; session_id: string };
  grants: {
    id: string;
    lock_id: string;
    person_id: string;
    holder_name: string;
    invite_email: string | null;
    revoked: Flag;
    /** The later of its end and its last change. Null if it has no end, or version 0.1.0 stored it. */
    over_at: number | null;
    sealed_for: string | null;
    sealed_key: string | null;
    /** The Bluetooth stamp whose grant key was on a phone that the app user has lost. */
    lost_stamp?: string | null;
    app_user_left: Generated<AppUserLeft>;
    intent: Json;
  };
  /** A transferred grant keeps its person's id, so two accounts can have the same one. */
  people: { owner_id: string; id: string; sealed: string };
  receipts: { grant_id: string; lock_id: string; receipt: Json };
  frames: {
    position: Generated<number>;
    id: string;
    lock_id: string;
    grant_id: string | null;
    kind: Exclude<ParcelKind, "key">;
    version: Json;
    envelope: string;
  };
  events: Omit<AccessEvent, "holder_name" | "open" | "time_unsure" | "gap_before"> & {
    owner_id: string;
    open: Flag | null;
    time_unsure: Flag;
    gap_before: Flag;
  };
  /** Kept for a removed gateway, which may connect only much later. */
  gateway_removals: { token_hash: string; removal_key: string | null };
  gateways: {
    id: string;
    owner_id: string;
    hardware_id: string;
    name: string;
    token_hash: string;
    removal_key_enc: string | null;
    hub_key_enc: string | null;
    /** The process that holds its socket, and that socket; both null while it is offline. */
    process_id: string | null;
    connection_id: string | null;
    last_seen_at: number | null;
  };
  processes: { id: string; seen_at: number };
  transfers: Omit<Transfer, "unsent_grant_ids"> & {
    to_id: string;
    key_id: string;
    handover: string | null;
    unsent_grant_ids: Json;
    /** What is still to be mailed of it. */
    next_mail: "offer" | "outcome" | null;
  };
}

export type Db = Kysely<Tables>;
