import { sqlStep } from "./step";

export const accountKeys = sqlStep(() => [
  `alter table accounts add column past_keys_enc text`,
  `alter table accounts add column key_replaced_at bigint`,
  `alter table accounts add column recovery_created_at bigint`,
  `alter table accounts add column recovery_device text`,
  `alter table accounts add column last_change_id text`,
  `alter table accounts add column password_restored integer not null default 0`,
  `alter table accounts add column recovery_restored integer not null default 0`,
  `alter table grants add column lost_stamp text`,
]);
