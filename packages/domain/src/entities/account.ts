import { z } from "zod";
import { formatDoorTime, personNameSchema } from "../rules";
import { bytes32Schema, idSchema, instantSchema, sealedSecretSchema } from "./fields";

/** All that the server holds of a recovery key. Devices keep a copy, to give back after a restore. */
const recoverySchema = z.object({
  hash: bytes32Schema,
  account_key_enc: sealedSecretSchema,
  /** Both null for a key made with version 0.1.0. */
  created_at: instantSchema.nullable(),
  device_name: personNameSchema.nullable(),
});

export const accountSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** Empty until the user sets one. */
  display_name: z.string(),
  public_key: bytes32Schema,
  has_recovery_key: z.boolean(),
  recovery: recoverySchema.nullable().default(null),
  /** When the account's key was last replaced, after a lost phone. */
  key_replaced_at: instantSchema.nullable().default(null),
  /** Of the last change of password or keys, by which a device that got no answer recognises it. */
  last_change_id: idSchema.nullable().default(null),
  created_at: instantSchema,
});
export type Account = z.infer<typeof accountSchema>;

export function describeRecoveryKey(recovery: Account["recovery"], zone: string): string {
  if (!recovery?.created_at) return "Created with an earlier version, on an unknown device";
  return `Created ${formatDoorTime(recovery.created_at, zone)} on ${recovery.device_name}`;
}

export const signedInDeviceSchema = z.object({
  id: idSchema,
  name: z.string(),
  current: z.boolean(),
  created_at: instantSchema,
  last_seen_at: instantSchema,
});
export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;
