import {
  apiErrorSchema,
  needsSignature,
  Refusal,
  routes,
  type ApiError,
  type Route,
  type RouteBody,
  type RouteName,
  type RouteQuery,
  type RouteReply,
} from "@smartlock/domain";
import {
  hashSecret,
  SERVER_TIME_HEADER,
  SIGNATURE_HEADER,
  signRequest,
  type Key,
} from "@smartlock/protocol";
import axios, { type AxiosResponse } from "axios";
import { identityOf } from "../keys/accountKeys";
import type { ClientPorts } from "../platform/ports";
import { BatchSizes } from "./batchSizes";

const TIMEOUT_MS = 30_000;
const TEMPORARY_CODES = [
  "send_again",
  "account_full",
  "key_changed",
  "server_error",
  "bad_signature",
  "signature_expired",
];

export interface ApiRequest<Name extends RouteName> {
  id?: string;
  body?: RouteBody<Name>;
  query?: RouteQuery<Name>;
}

type Call = <Name extends RouteName>(
  name: Name,
  request?: ApiRequest<Name>
) => Promise<RouteReply<Name>>;

export type Api = Call & { batchSize: BatchSizes["of"] };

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

/** A batch's result for each item. If the whole call is refused, so is every item. */
export async function eachResult<Result extends { id: string }>(
  items: unknown[],
  call: () => Promise<(Result | ApiError)[]>
): Promise<(Result | ServerRefusal)[]> {
  try {
    return (await call()).map((result) =>
      "id" in result ? result : new ServerRefusal(400, result.error, result.message)
    );
  } catch (error) {
    if (error instanceof ServerRefusal) return items.map(() => error);
    throw error;
  }
}

interface ApiSession {
  token: string;
  /** Asked for each request that is signed. */
  accountKey(): Key;
  onUnauthorised(): void;
}

export function createApi(
  ports: Pick<ClientPorts, "server" | "httpAdapter" | "clock">,
  session?: ApiSession
): Api {
  const http = axios.create({
    baseURL: `${ports.server}/api`,
    timeout: TIMEOUT_MS,
    headers: session ? { Authorization: `Bearer ${session.token}` } : {},
    validateStatus: null,
    maxRedirects: 0,
    ...(ports.httpAdapter && { adapter: ports.httpAdapter }),
  });

  /** The server's time less the device's, once the server has refused a signature for its time. */
  let clockOffset = 0;
  let lastSigned = { now: 0, count: 0 };
  const batchSizes = new BatchSizes(ports.clock);

  function signatureHeader(route: Route, id: string, body: string): Record<string, string> {
    if (!session || !needsSignature(route)) return {};
    const now = Math.round(ports.clock.now() + clockOffset);
    // Two like requests within one millisecond must not look like a replay.
    lastSigned = { now, count: now === lastSigned.now ? lastSigned.count + 1 : 0 };
    const time = now - lastSigned.count;
    const request = { route, id, tokenHash: hashSecret(session.token), time, body };
    return { [SIGNATURE_HEADER]: signRequest(identityOf(session.accountKey()), request) };
  }

  function send<Name extends RouteName>(
    name: Name,
    { id = "", body, query }: ApiRequest<Name>
  ): Promise<AxiosResponse | null> {
    const route: Route = routes[name];
    const data = body === undefined ? emptyBody(route.method) : JSON.stringify(body);
    const startedAt = ports.clock.uptime();
    const sending = http.request({
      method: route.method,
      url: route.path.replace(":id", id),
      params: query,
      headers: { "Content-Type": "application/json", ...signatureHeader(route, id, data ?? "") },
      data,
      // The signature is of this very text.
      transformRequest: [],
    });
    // axios's own error holds the request, token and all, so it goes no further.
    return sending.catch(() => {
      batchSizes.callFailed(startedAt);
      return null;
    });
  }

  const call: Call = async (name, request = {}) => {
    let response = await send(name, request);
    const serverTime = Number(response?.headers[SERVER_TIME_HEADER]);
    if (serverTime) {
      clockOffset = serverTime - ports.clock.now();
      response = await send(name, request);
    }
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
  return Object.assign(call, { batchSize: (most: number) => batchSizes.of(most) });
}

/** Some proxies refuse a POST that has no body. */
function emptyBody(method: string): string | undefined {
  return method === "POST" ? "{}" : undefined;
}
