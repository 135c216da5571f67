import type { LockLink } from "../lockLink/lockLink";
import type { ClientPorts } from "../platform/ports";
import type { LinkStatus } from "../rules/linkStatus";
import type { ServerContext } from "../serverLink/context";
import type { ServerLink } from "../serverLink/serverLink";
import type { Transaction } from "../storage/database";
import type { LiveLog } from "../storage/liveLog";

export interface ActionContext extends ServerContext {
  ports: Pick<
    ClientPorts,
    keyof ServerContext["ports"] | "radio" | "scrypt" | "screenLock" | "timeZone"
  >;
  server: ServerLink;
  lockLink: LockLink;
  links: LinkStatus;
  log: LiveLog;
}

/** For actions that only change records: each runs as one transaction of the open session. */
export function transacting(
  current: () => ActionContext
): <T>(work: (context: ActionContext, tx: Transaction) => T | Promise<T>) => Promise<T> {
  return async (work) => {
    const context = current();
    return context.db.transact((tx) => work(context, tx));
  };
}
