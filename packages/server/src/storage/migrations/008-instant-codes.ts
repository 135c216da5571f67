import { sqlStep } from "./step";

export const instantCodes = sqlStep(({ key }) => [
  `create table reservations (
    lock_id ${key} not null references locks on delete cascade, grant_id ${key} not null,
    session_id ${key} not null, primary key (lock_id, grant_id))`,
]);
