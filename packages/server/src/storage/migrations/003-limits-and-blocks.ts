import { sqlStep } from "./step";

export const limitsAndBlocks = sqlStep(({ key }) => [
  `alter table invites add column created_at bigint not null default 0`,
  `alter table invites add column mailed_at bigint default 0`,
  `create index invites_by_email on invites (email, mailed_at)`,
  `create index invites_waiting on invites (owner_id) where mailed_at is null`,
  `alter table grants add column app_user_left text`,
  `create table blocks (
    account_id ${key} not null references accounts on delete cascade,
    owner_id ${key} not null references accounts on delete cascade,
    primary key (account_id, owner_id))`,
  `create table storage_used (
    account_id ${key} primary key references accounts on delete cascade, bytes bigint not null)`,
  `create table rate_limits (key ${key} primary key, points integer not null, expire bigint)`,
  `create table health_checks (writes bigint not null)`,
  `insert into health_checks values (0)`,
]);
