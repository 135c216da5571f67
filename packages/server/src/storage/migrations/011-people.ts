import { sqlStep } from "./step";

export const people = sqlStep(({ key }) => [
  `create table people (
    owner_id ${key} not null references accounts on delete cascade,
    id ${key} not null, sealed text not null, primary key (owner_id, id))`,
]);
