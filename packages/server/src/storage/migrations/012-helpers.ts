import { sqlStep } from "./step";

export const helpers = sqlStep(({ key }) => [
  `create table helpers (
    id ${key} primary key,
    owner_id ${key} not null references accounts on delete cascade,
    group_id ${key} not null, email ${key} not null, ended_by text)`,
  `create index helpers_by_owner on helpers (owner_id)`,
  `create index helpers_by_email on helpers (email)`,
]);
