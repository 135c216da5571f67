import { matchesLogFilter, type RemovedLock } from "@smartlock/domain";
import { foldGroups, groupRecords } from "../rules/groups";
import { isRefusal, ServerRefusal } from "../serverLink/api";
import type { ActionContext } from "./context";
import type { LogActions } from "./types";

/** Gives the id under which a group is listed, or null for one that is deleted. */
function listedGroupIds({ db }: ActionContext): (groupId?: string | null) => string | null {
  const { byId } = foldGroups(db.tables.group.all());
  return (groupId) => byId.get(groupId ?? "")?.id ?? null;
}

export function createLogActions(current: () => ActionContext): LogActions {
  return {
    async page(filter, after, limit) {
      const context = current();
      const group_id =
        filter.group_id &&
        groupRecords(context, filter.group_id)
          .map(({ id }) => id)
          .join();
      try {
        const page = await context.api("listLogs", {
          query: { ...filter, group_id, after, limit },
        });
        const items = await context.server.checkEvents(page.items);
        if (!after) context.detach(context.log.remember(items));
        return { items, next: page.next, cached: false };
      } catch (error) {
        const unreachable =
          isRefusal(error, "offline") || (error instanceof ServerRefusal && error.temporary);
        if (after || !unreachable) throw error;
        const listedId = listedGroupIds(context);
        const { lock } = context.db.tables;
        const items = context.log
          .recent()
          .filter((event) =>
            matchesLogFilter(event, filter, listedId(lock.get(event.lock_id)?.group_id))
          );
        return { items, next: null, cached: true };
      }
    },

    async removedLocks() {
      const context = current();
      const listedId = listedGroupIds(context);
      const locks: RemovedLock[] = [];
      let after: string | undefined;
      do {
        const page = await context.api("listRemovedLocks", { query: { after } });
        locks.push(...page.items.map((lock) => ({ ...lock, group_id: listedId(lock.group_id) })));
        after = page.next ?? undefined;
      } while (after);
      return locks;
    },

    subscribe: (listener) => current().log.subscribe(listener),
  };
}
