import { compact, uniq } from "es-toolkit";
import { conflict, notFound } from "../errors";
import { refreshGateway } from "../records/bumps";
import {
  deleteGateway,
  findGateway,
  presentGateway,
  relinkLocks,
  type GatewayRow,
} from "../records/gateways";
import { findLocks, type StoredLock } from "../records/locks";
import { isBuried } from "../records/tombstones";
import type { Db } from "../storage/tables";
import type { Handlers } from "./handler";

export const gatewayHandlers: Handlers<"addGateway" | "linkLocks" | "removeGateway"> = {
  addGateway: ({ store }, { body, caller: { account_id: owner_id } }) =>
    store.write(owner_id, async (write) => {
      const { db } = write;
      const { id, hardware_id, name, token_hash } = body;
      const known = await findGateway(db, "id", id);
      if (known ? known.owner_id !== owner_id : await isBuried(db, { kind: "gateway", id })) {
        throw notFound("gateway");
      }
      if (known && known.hardware_id !== hardware_id) {
        throw conflict("other_gateway", "This id already belongs to a different gateway.");
      }
      if (known?.name === name && known.token_hash === token_hash) return presentGateway(known);
      const tokenHolder = await findGateway(db, "token_hash", token_hash);
      if (tokenHolder && tokenHolder.id !== id) {
        throw conflict("token_in_use", "Another gateway has this token. Set the gateway up again.");
      }

      write.bump(owner_id, "gateway", id);
      if (known) {
        await db.updateTable("gateways").set({ name, token_hash }).where("id", "=", id).execute();
        refreshGateway(write, id);
        return presentGateway({ ...known, name });
      }
      const replaced = await db
        .selectFrom("gateways")
        .selectAll()
        .where("owner_id", "=", owner_id)
        .where("hardware_id", "=", hardware_id)
        .execute();
      const offline = { process_id: null, connection_id: null, last_seen_at: null };
      const gateway = { ...body, owner_id, ...offline };
      await db.insertInto("gateways").values(gateway).execute();
      for (const older of replaced) await deleteGateway(write, older, id);
      return presentGateway(gateway);
    }),

  linkLocks: ({ store }, { id, body: { link, unlink }, caller: { account_id } }) =>
    store.write(account_id, async (write) => {
      await ownedGateway(write.db, id, account_id);
      const locks = await findLocks(write.db, [...link, ...unlink]);
      const linking = new Set(link);
      const toLink = [...linking].map((lockId): StoredLock => {
        const lock = locks.get(lockId);
        if (lock?.record.owner_id !== account_id) throw notFound("lock");
        return lock;
      });
      const toUnlink = compact(uniq(unlink).map((lockId) => locks.get(lockId))).filter(
        ({ record }) => record.gateway_id === id && !linking.has(record.id)
      );
      await relinkLocks(write, toLink, id);
      await relinkLocks(write, toUnlink, null);
      return {};
    }),

  removeGateway: ({ store }, { id, caller: { account_id } }) =>
    store.write(account_id, async (write) => {
      await deleteGateway(write, await ownedGateway(write.db, id, account_id), null);
      return {};
    }),
};

async function ownedGateway(db: Db, id: string, ownerId: string): Promise<GatewayRow> {
  const gateway = await findGateway(db, "id", id);
  if (gateway?.owner_id !== ownerId) throw notFound("gateway");
  return gateway;
}
