import { z } from "zod";
import { idSchema } from "../entities";
import { doneSchema, type Route } from "./route";

const blockedOwnerSchema = z.object({ id: idSchema, name: z.string() });
export type BlockedOwner = z.infer<typeof blockedOwnerSchema>;

/** How someone turns down doors that they did not ask for. */
export const blockRoutes = {
  leaveLock: {
    method: "POST",
    path: "/locks/:id/leave",
    singleUse: true,
    summary: "Stop being shown one's own grants on a lock, until invited anew",
    reply: doneSchema,
  },
  blockLockOwner: {
    method: "POST",
    path: "/locks/:id/block",
    singleUse: true,
    summary: "Leave all doors of this lock's owner, and take no more doors or transfers from them",
    reply: doneSchema,
  },
  blockTransferSender: {
    method: "POST",
    path: "/transfers/:id/block",
    singleUse: true,
    summary: "Block the sender of a transfer, which declines all that they offer",
    reply: doneSchema,
  },
  listBlocks: {
    method: "GET",
    path: "/blocks",
    summary: "List the owners that the account has blocked",
    reply: z.array(blockedOwnerSchema),
  },
  unblockOwner: {
    method: "DELETE",
    path: "/blocks/:id",
    singleUse: true,
    summary: "Unblock an owner, which brings their doors back",
    reply: doneSchema,
  },
} satisfies Record<string, Route>;
