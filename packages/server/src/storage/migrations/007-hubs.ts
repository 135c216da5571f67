import { sqlStep } from "./step";

export const hubs = sqlStep(() => [
  "alter table gateways add column hub_key_enc text",
  "alter table events add column gap_before integer not null default 0",
]);
