import {
  apiErrorSchema,
  Refusal,
  routes,
  type RouteBody,
  type RouteName,
  type RouteQuery,
  type RouteReply,
} from "@smartlock/domain";
import axios, { type AxiosResponse } from "axios";
import type { ClientPorts } from "../platform/ports";

const TIMEOUT_MS = 30_000;
const TEMPORARY_CODES = ["key_changed", "server_error"];

export interface ApiRequest<Name extends RouteName> {
  id?: string;
  body?: RouteBody<Name>;
  query?: RouteQuery<Name>;
}

export type Api = <Name extends RouteName>(
  name: Name,
  request?: ApiRequest<Name>
) => Promise<RouteReply<Name>>;

/** The server answered with an error. */
export class ServerRefusal extends Refusal {
  constructor(
    readonly status: number,
    code: string,
    message: string
  ) {
    super(code, message);
  }

  /** The same request may succeed later. That includes a proxy's error page, of any status. */
  get temporary(): boolean {
    return this.status >= 500 || this.status === 429 || TEMPORARY_CODES.includes(this.code);
  }
}

export function isRefusal(error: unknown, code: string): error is Refusal {
  return error instanceof Refusal && error.code === code;
}

export function createApi(
  ports: ClientPorts,
  session?: { token: string; onUnauthorised(): void }
): Api {
  const http = axios.create({
    baseURL: `${ports.server}/api`,
    timeout: TIMEOUT_MS,
    headers: session ? { Authorization: `Bearer ${session.token}` } : {},
    validateStatus: null,
    maxRedirects: 0,
    ...(ports.httpAdapter && { adapter: ports.httpAdapter }),
  });

  return async (name, { id = "", body, query } = {}) => {
    const { method, path } = routes[name];
    // axios's own error holds the request, token and all, so it goes no further.
    const response: AxiosResponse | null = await http
      .request({
        method,
        url: path.replace(":id", id),
        data: body ?? emptyBody(method),
        params: query,
      })
      .catch(() => null);
    // A Wi-Fi sign-in page answers 200 with HTML.
    if (!response || (response.status === 200 && typeof response.data !== "object")) {
      throw new Refusal(
        "offline",
        "The server cannot be reached. Check the connection and try again."
      );
    }
    if (response.status === 200) return response.data;
    if (response.status === 401 && session) {
      session.onUnauthorised();
      throw new Refusal("signed_out", "Your session has ended. Sign in again.");
    }
    const { error, message } = apiErrorSchema.safeParse(response.data).data ?? {
      error: "server_error",
      message: "The server had a problem. Try again in a moment.",
    };
    throw new ServerRefusal(response.status, error, message);
  };
}

/** Without a body, axios would label a POST as a form. */
function emptyBody(method: string): object | undefined {
  return method === "POST" ? {} : undefined;
}
