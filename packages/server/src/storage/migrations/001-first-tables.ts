import { sqlStep } from "./step";

const LOG_ORDER = "method, result, occurred_at, seq, id";

export const firstTables = sqlStep(({ key, serial }) => [
  `create table feed_epoch (epoch text not null)`,
  `create table accounts (
      id ${key} primary key, email ${key} not null unique, display_name text not null,
      public_key text not null, secret_hash text not null, account_key_enc text not null,
      recovery_hash text, recovery_key_enc text, created_at bigint not null)`,
  `create table feed_heads (account_id ${key} primary key, seq bigint not null)`,
  `create table feed (
      account_id ${key} not null, kind text not null, record_id ${key} not null,
      seq bigint not null, primary key (account_id, kind, record_id))`,
  `create index feed_by_seq on feed (account_id, seq)`,
  `create table sessions (
      id ${key} primary key, account_id ${key} not null references accounts,
      token_hash ${key} not null unique, name text not null,
      created_at bigint not null, last_seen_at bigint not null)`,
  `create index sessions_by_account on sessions (account_id)`,
  `create table codes (
      email ${key} primary key, code_hash text, expires_at bigint not null, tries integer not null,
      wrong_guesses integer not null, counted_since bigint not null)`,
  `create table invites (
      owner_id ${key} not null references accounts, email ${key} not null,
      primary key (owner_id, email))`,
  `create table lock_groups (
      id ${key} primary key, owner_id ${key} not null references accounts,
      deleted integer not null, record text not null)`,
  `create index lock_groups_by_owner on lock_groups (owner_id)`,
  `create table processes (id ${key} primary key, seen_at bigint not null)`,
  `create table gateways (
      id ${key} primary key, owner_id ${key} not null references accounts,
      hardware_id ${key} not null, name text not null, token_hash ${key} not null unique,
      process_id ${key}, connection_id ${key}, last_seen_at bigint)`,
  `create index gateways_by_owner on gateways (owner_id, hardware_id)`,
  `create index gateways_by_process on gateways (process_id)`,
  `create table locks (
      id ${key} primary key, owner_id ${key} not null references accounts,
      hardware_id ${key} not null, group_id ${key}, gateway_id ${key} references gateways,
      report_key text not null, key_ids text not null, record text not null)`,
  `create index locks_by_owner on locks (owner_id, id)`,
  `create index locks_by_group on locks (group_id)`,
  `create index locks_by_gateway on locks (gateway_id)`,
  `create table tombstones (kind text not null, id ${key} not null, primary key (kind, id))`,
  `create table grants (
      id ${key} primary key, lock_id ${key} not null references locks on delete cascade,
      person_id ${key} not null, holder_name text not null, invite_email ${key},
      revoked integer not null, sealed_for text, sealed_key text, intent text not null)`,
  `create index grants_by_lock on grants (lock_id, id)`,
  `create index grants_by_invite on grants (invite_email, lock_id) where invite_email is not null`,
  `create index invited_by_lock on grants (lock_id, revoked) where invite_email is not null`,
  `create table receipts (
      grant_id ${key} not null, lock_id ${key} not null references locks on delete cascade,
      receipt text not null, primary key (grant_id, lock_id))`,
  `create index receipts_by_lock on receipts (lock_id)`,
  `create table frames (
      position ${serial}, id text not null,
      lock_id ${key} not null references locks on delete cascade, grant_id ${key},
      kind text not null, version text not null, envelope text not null)`,
  `create index frames_by_lock on frames (lock_id, kind)`,
  `create index frames_by_grant on frames (grant_id)`,
  `create table events (
      lock_id ${key} not null references locks on delete cascade, seq bigint not null,
      id ${key} not null, owner_id ${key} not null, grant_id ${key}, person_id ${key}, slot bigint,
      method ${key} not null, result ${key} not null, reason text, occurred_at bigint not null,
      time_unsure integer not null, lost_before bigint not null, source text not null,
      primary key (lock_id, seq))`,
  `create index events_by_grant on events (grant_id) where grant_id is not null`,
  `create index log_of_owner on events (owner_id, ${LOG_ORDER})`,
  `create index log_of_lock on events (lock_id, ${LOG_ORDER})`,
  `create index log_of_person on events (owner_id, person_id, ${LOG_ORDER})
      where person_id is not null`,
  `create index log_of_person_at_lock on events (lock_id, person_id, ${LOG_ORDER})
      where person_id is not null`,
  `create table transfers (
      id ${key} primary key, lock_id ${key} not null, lock_name text not null,
      from_id ${key} not null references accounts, from_email text not null,
      to_id ${key} not null references accounts, to_email text not null, state text not null,
      key_id text not null, handover text, created_at bigint not null)`,
  `create index transfers_by_lock on transfers (lock_id)`,
  `create index transfers_by_recipient on transfers (to_id)`,
]);
