import type { RouteBody, RouteName, RouteQuery, RouteReply, routes } from "@smartlock/domain";
import type { Session } from "../queries/sessions";
import type { Realtime } from "../realtime/realtime";
import type { Context } from "../rules/context";

export interface Services extends Context {
  realtime: Realtime;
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
