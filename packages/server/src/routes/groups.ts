import { mergeGroups, type LockGroup } from "@smartlock/domain";
import { isEqual, sortBy } from "es-toolkit";
import { notFound } from "../errors";
import type { Handlers } from "./handler";

export const groupHandlers: Handlers<"listGroups" | "saveGroup"> = {
  async listGroups({ store }, { caller }) {
    const rows = await store.db
      .selectFrom("lock_groups")
      .select("record")
      .where("owner_id", "=", caller.account_id)
      .where("deleted", "=", 0)
      .execute();
    const groups = rows.map(({ record }) => JSON.parse(record) as LockGroup);
    return sortBy(groups, ["sort", "id"]);
  },

  saveGroup: ({ store }, { body, caller: { account_id: owner_id } }) =>
    store.write(owner_id, async (write) => {
      const { db } = write;
      const { id } = body;
      const row = await db
        .selectFrom("lock_groups")
        .select("record")
        .where("id", "=", id)
        .executeTakeFirst();
      const known = row && (JSON.parse(row.record) as LockGroup);
      if (known && known.owner_id !== owner_id) throw notFound("group");
      const group = known ? mergeGroups(known, body) : { ...body, owner_id };
      if (isEqual(group, known)) return group;

      const fields = { deleted: Number(group.deleted), record: JSON.stringify(group) };
      if (known) await db.updateTable("lock_groups").set(fields).where("id", "=", id).execute();
      else
        await db
          .insertInto("lock_groups")
          .values({ id, owner_id, ...fields })
          .execute();
      write.bump(owner_id, "group", id);

      if (group.deleted && !known?.deleted) {
        const locks = await db
          .selectFrom("locks")
          .select("id")
          .where("group_id", "=", id)
          .where("owner_id", "=", owner_id)
          .execute();
        for (const lock of locks) write.bump(owner_id, "lock", lock.id);
      }
      return group;
    }),
};
