import { z } from "zod";
import { bytes32Schema, idSchema, instantSchema } from "./fields";

export const accountSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** Empty until the user sets one. */
  display_name: z.string(),
  public_key: bytes32Schema,
  has_recovery_key: z.boolean(),
  created_at: instantSchema,
});
export type Account = z.infer<typeof accountSchema>;

export const signedInDeviceSchema = z.object({
  id: idSchema,
  name: z.string(),
  current: z.boolean(),
  created_at: instantSchema,
  last_seen_at: instantSchema,
});
export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;
