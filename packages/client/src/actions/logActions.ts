import { matchesLogFilter } from "@smartlock/domain";
import { isRefusal, ServerRefusal } from "../serverLink/api";
import type { ActionContext } from "./context";
import type { LogActions } from "./types";

export function createLogActions(current: () => ActionContext): LogActions {
  return {
    async page(filter, after, limit) {
      const context = current();
      try {
        const page = await context.api("listLogs", { query: { ...filter, after, limit } });
        if (!after) context.detach(context.log.remember(page.items));
        return { ...page, cached: false };
      } catch (error) {
        const unreachable =
          isRefusal(error, "offline") || (error instanceof ServerRefusal && error.temporary);
        if (after || !unreachable) throw error;
        const items = context.log.recent().filter((event) => matchesLogFilter(event, filter));
        return { items, next: null, cached: true };
      }
    },

    subscribe: (listener) => current().log.subscribe(listener),
  };
}
