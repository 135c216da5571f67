import type { z } from "zod";
import { accountRoutes } from "./accounts";
import { blockRoutes } from "./blocks";
import { fleetRoutes } from "./fleet";
import { grantRoutes } from "./grants";
import { helperRoutes } from "./helpers";
import { lockRoutes } from "./locks";
import { peopleRoutes } from "./people";

export { type KeptKey, MAX_PAST_ACCOUNT_KEYS, mailedCodeSchema } from "./accounts";
export { type BlockedOwner } from "./blocks";
export { CHANGES_PAGE_LIMIT, type Changes } from "./fleet";
export {
  type GrantAsSent,
  type GrantSave,
  GRANT_BATCH_LIMIT,
  grantAsSentSchema,
  INTENT_FIELDS,
} from "./grants";
export {
  CARRIED_BYTES_PER_LOCK,
  LOCK_BATCH_LIMIT,
  REPORT_BATCH_LIMIT,
  UNLOCK_TIMEOUT_MESSAGE,
  UNLOCK_TIMEOUT_MS,
} from "./locks";
export { PEOPLE_BATCH_LIMIT, type PersonSave } from "./people";
export * from "./route";
export * from "./socket";

/** Every route under `/api`. The server registers them from here and the client calls them by name. */
export const routes = {
  ...accountRoutes,
  ...lockRoutes,
  ...grantRoutes,
  ...peopleRoutes,
  ...fleetRoutes,
  ...blockRoutes,
  ...helperRoutes,
};

export type RouteName = keyof typeof routes;
type Part<Name extends RouteName, Key extends string> =
  (typeof routes)[Name] extends Record<Key, infer Schema> ? z.output<Schema> : undefined;
export type RouteBody<Name extends RouteName> = Part<Name, "body">;
export type RouteQuery<Name extends RouteName> = Part<Name, "query">;
export type RouteReply<Name extends RouteName> = Part<Name, "reply">;
