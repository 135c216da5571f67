import type { RouteBody, RouteName, RouteQuery, RouteReply, routes } from "@smartlock/domain";
import type { Context } from "../context";
import type { Hub } from "../realtime/hub";
import type { Session } from "../records/sessions";

export interface Services extends Context {
  hub: Hub;
}

interface Call<Name extends RouteName> {
  body: RouteBody<Name>;
  query: RouteQuery<Name>;
  /** The `:id` in the path, where there is one. */
  id: string;
  caller: (typeof routes)[Name] extends { open: true } ? { address: string } : Session;
}

export type Handlers<Names extends RouteName> = {
  [Name in Names]: (services: Services, call: Call<Name>) => Promise<RouteReply<Name>>;
};
