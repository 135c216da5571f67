import { mergeGroups } from "@smartlock/domain";
import { isEqual, sortBy } from "es-toolkit";
import { findGroups, insertGroup, listLiveGroups, updateGroup } from "../queries/groups";
import { announce } from "../rules/announce";
import { authorise } from "../rules/authorise";
import { admitRecord } from "../rules/quotas";
import type { Handlers } from "./handler";

export const groupHandlers: Handlers<"listGroups" | "saveGroup"> = {
  listGroups: async ({ store }, { caller }) =>
    sortBy(await listLiveGroups(store.db, caller.account_id), ["sort", "id"]),

  saveGroup: ({ store }, { body, caller }) =>
    store.write(caller.account_id, async (write) => {
      const [known] = await findGroups(write.db, [body.id]);
      if (known) authorise(caller, "group.edit", known);
      const group = known ? mergeGroups(known, body) : { ...body, owner_id: caller.account_id };
      if (isEqual(group, known)) return group;
      if (!known) await admitRecord(write, caller.account_id, group);
      await (known ? updateGroup : insertGroup)(write.db, group);
      await announce(write, { type: "group", group });
      return group;
    }),
};
