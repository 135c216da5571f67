import { z } from "zod";
import { helperIntentSchema, helperSchema } from "../entities";
import { doneSchema, type Route } from "./route";

export const helperRoutes = {
  saveHelper: {
    method: "POST",
    path: "/helpers",
    summary: "Ask an account to carry the changes for a group's locks, or end that",
    body: helperIntentSchema,
    reply: helperSchema,
  },
  stopHelping: {
    method: "POST",
    path: "/rounds/:id/leave",
    singleUse: true,
    summary: "Stop carrying changes for the owner with this id, and block them if asked",
    body: z.object({ block: z.boolean() }),
    reply: doneSchema,
  },
} satisfies Record<string, Route>;
