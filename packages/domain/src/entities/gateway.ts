import { z } from "zod";
import {
  bytes32Schema,
  hardwareIdSchema,
  idSchema,
  instantSchema,
  sealedSecretSchema,
} from "./fields";

export const gatewaySchema = z.object({
  id: idSchema,
  owner_id: idSchema,
  hardware_id: hardwareIdSchema,
  name: z.string(),
  online: z.boolean(),
  last_seen_at: instantSchema.nullable(),
  /** So that a phone can register the gateway again with a server that was restored. */
  token_hash: bytes32Schema.nullable().default(null),
  /** The key that makes it forget its settings, sealed by the owner. Null if 0.1.0 set it up. */
  removal_key_enc: sealedSecretSchema.nullable().default(null),
  /** Only a hub has one: the key of the orders that it takes, sealed by the owner. */
  hub_key_enc: sealedSecretSchema.nullable().default(null),
});
export type Gateway = z.infer<typeof gatewaySchema>;
