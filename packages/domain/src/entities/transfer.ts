import { z } from "zod";
import { DAY_MS } from "../rules";
import { idSchema, instantSchema } from "./fields";

export const TRANSFER_LIFETIME_MS = 7 * DAY_MS;

export const transferSchema = z.object({
  id: idSchema,
  lock_id: idSchema,
  lock_name: z.string(),
  from_id: idSchema,
  from_email: z.string(),
  to_email: z.string(),
  state: z.enum(["pending", "accepted", "declined", "cancelled"]),
  created_at: instantSchema,
  /** Why it was cancelled, if neither side asked for that. */
  cancelled_by: z
    .enum(["key_change", "removal", "account_change", "restore"])
    .nullable()
    .default(null),
  /** Grants whose access the sender had ended or cut, on a device that came online too late. */
  unsent_grant_ids: z.array(idSchema).default([]),
});
export type Transfer = z.infer<typeof transferSchema>;

export const MAX_UNSENT_GRANTS = 2000;

export function isTransferOpen(
  transfer: Pick<Transfer, "state" | "created_at">,
  now: number
): boolean {
  return transfer.state === "pending" && now < transfer.created_at + TRANSFER_LIFETIME_MS;
}
