import { PERSON_BYTES, sealedVersion } from "@smartlock/domain";
import { countPeopleThatFit, findPeople, upsertPeople } from "../queries/people";
import { addStorageUsed } from "../queries/storageUsed";
import { announce } from "../rules/announce";
import { accountFull, hasRoom, oversized, ROW_BYTES } from "../rules/quotas";
import type { Handlers } from "./handler";

/** Even in a full account a person may grow to this, so that they can be paused or revoked. */
const ORDINARY_PERSON_BYTES = 16_384;

const SEND_AGAIN = {
  error: "send_again",
  message: "These people are too large to save at once. Send the rest again.",
};

export const peopleHandlers: Handlers<"savePeople"> = {
  async savePeople({ store, epoch }, { body: { saves }, caller: { account_id: ownerId } }) {
    const { results, write, ids } = await store.write(ownerId, async (write) => {
      const savedIds = saves.map(({ id }) => id);
      const fitting = await countPeopleThatFit(write.db, ownerId, savedIds);
      const found = await findPeople(write.db, ownerId, savedIds.slice(0, fitting));
      const stored = new Map(found.map(({ id, sealed }) => [id, sealed]));
      const isFull = !(await hasRoom(write, ownerId));
      const changedIds = new Set<string>();
      let bytesAdded = 0;

      const results = saves.map(({ id, sealed, replaces }, index) => {
        if (index >= fitting) return SEND_AGAIN;
        const before = stored.get(id);
        if (sealed.length > PERSON_BYTES.sealed) return oversized("person").body;
        if (before && sealedVersion(before) !== replaces) return { newer: { id, sealed: before } };
        const freeUpTo = before ? Math.max(before.length, ORDINARY_PERSON_BYTES) : 0;
        if (isFull && sealed.length > freeUpTo) return accountFull().body;
        bytesAdded += Math.max(0, sealed.length - (before?.length ?? -ROW_BYTES));
        stored.set(id, sealed);
        changedIds.add(id);
        return { newer: null };
      });

      const ids = [...changedIds];
      await upsertPeople(
        write.db,
        ownerId,
        ids.map((id) => ({ id, sealed: stored.get(id)! }))
      );
      await addStorageUsed(write.db, ownerId, bytesAdded);
      await announce(write, { type: "people", ownerId, ids });
      return { results, write, ids };
    });
    return { results, echo: write.echo(ownerId, { kind: "person", ids }, epoch) };
  },
};
