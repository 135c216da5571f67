import { matchesLogFilter } from "@smartlock/domain";
import type { Session } from "../account/session";
import type { LogActions } from "../actions";
import { isRefusal, ServerRefusal } from "../server/api";

export function createLogActions(current: () => Session): LogActions {
  return {
    async page(filter, after, limit) {
      const session = current();
      try {
        const page = await session.api("listLogs", { query: { ...filter, after, limit } });
        if (!after) session.detach(session.log.remember(page.items));
        return { ...page, cached: false };
      } catch (error) {
        const unreachable =
          isRefusal(error, "offline") || (error instanceof ServerRefusal && error.passing);
        if (after || !unreachable) throw error;
        const items = session.log.recent().filter((event) => matchesLogFilter(event, filter));
        return { items, next: null, cached: true };
      }
    },

    subscribe: (listener) => current().log.subscribe(listener),
  };
}
