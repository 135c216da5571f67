import { accept, emailSchema, Refusal, type Helper } from "@smartlock/domain";
import { groupRecords } from "../rules/groups";
import type { Transaction } from "../storage/database";
import { transacting, type ActionContext } from "./context";

/** A helper's phone carries a group's changes to its locks. It opens no door and can read nothing. */
export interface HelperActions {
  ask(groupId: string, email: string): Promise<void>;
  /** Also puts away a helper who has stopped. */
  end(groupId: string, email: string): Promise<void>;
  /** Online. The helper's own way out, of all the groups of one owner. */
  stopHelping(ownerId: string, options?: { block: boolean }): Promise<void>;
}

/** The group's helper records that the owner has not ended. */
export function helpersOf(context: ActionContext, groupId: string): Helper[] {
  const groupIds = groupRecords(context, groupId).map(({ id }) => id);
  return context.db.tables.helper
    .all()
    .filter(({ group_id, ended_by }) => groupIds.includes(group_id) && ended_by !== "owner");
}

export function endHelpers(tx: Transaction, helpers: Helper[]): void {
  for (const helper of helpers) tx.save("helper", { ...helper, ended_by: "owner" });
}

export function createHelperActions(current: () => ActionContext): HelperActions {
  const change = transacting(current);
  return {
    ask: (group_id, typed) =>
      change((context, tx) => {
        const email = accept(emailSchema, typed, "email");
        if (email === context.profile().account.email) {
          throw new Refusal("own_account", "Your own devices carry changes already.", "email");
        }
        const earlier = helpersOf(context, group_id).filter((helper) => helper.email === email);
        if (earlier.some(({ ended_by }) => !ended_by)) return;
        tx.save("helper", {
          id: context.newId(),
          group_id,
          email,
          ended_by: null,
          has_account: false,
        });
        endHelpers(tx, earlier);
      }),

    end: (groupId, typed) =>
      change((context, tx) => {
        const email = accept(emailSchema, typed, "email");
        const helpers = helpersOf(context, groupId).filter((helper) => helper.email === email);
        if (helpers.length === 0) {
          throw new Refusal("not_found", `${email} is not a helper of this group.`, "email");
        }
        endHelpers(tx, helpers);
      }),

    async stopHelping(id, body = { block: false }) {
      const { api, server } = current();
      await api("stopHelping", { id, body });
      await server.syncNow();
    },
  };
}
