import { sqlStep } from "./step";

export const gatewayRemovals = sqlStep(({ key }) => [
  "alter table gateways add column removal_key_enc text",
  `create table gateway_removals (token_hash ${key} primary key, removal_key text)`,
]);
