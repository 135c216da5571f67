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
});
export type Transfer = z.infer<typeof transferSchema>;

export function isTransferOpen(
  transfer: Pick<Transfer, "state" | "created_at">,
  now: number
): boolean {
  return transfer.state === "pending" && now < transfer.created_at + TRANSFER_LIFETIME_MS;
}
