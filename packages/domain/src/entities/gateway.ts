import { z } from "zod";
import { hardwareIdSchema, idSchema, instantSchema } from "./fields";

export const gatewaySchema = z.object({
  id: idSchema,
  owner_id: idSchema,
  hardware_id: hardwareIdSchema,
  name: z.string(),
  online: z.boolean(),
  last_seen_at: instantSchema.nullable(),
});
export type Gateway = z.infer<typeof gatewaySchema>;
