import { compact, uniq } from "es-toolkit";
import { conflict, HttpError, notFound } from "../common/errors";
import { presentGateway } from "../presenters/gateways";
import {
  findGateway,
  findGatewaysByHardware,
  insertGateway,
  putRemovalOrder,
  updateGateway,
} from "../queries/gateways";
import { findLocks } from "../queries/locks";
import { hasTombstone } from "../queries/tombstones";
import { announce } from "../rules/announce";
import { authorise } from "../rules/authorise";
import { refreshGateway } from "../rules/gatewayNotices";
import { deleteGateway, relinkLocks } from "../rules/gateways";
import { requireHubEmpty, requireReach } from "../rules/hubs";
import { admitRecord } from "../rules/quotas";
import type { Handlers } from "./handler";

export const gatewayHandlers: Handlers<"addGateway" | "linkLocks" | "removeGateway" | "orderHub"> =
  {
    addGateway: ({ store }, { body, caller }) =>
      store.write(caller.account_id, async (write) => {
        const owner_id = caller.account_id;
        const { db } = write;
        const { id, hardware_id, name, token_hash, removal_key_enc, hub_key_enc } = body;
        const known = await findGateway(db, "id", id);
        if (known) authorise(caller, "gateway.edit", known);
        else if (await hasTombstone(db, { kind: "gateway", id })) throw notFound("gateway");
        if (known && known.hardware_id !== hardware_id) {
          throw conflict("other_gateway", "This id already belongs to a different gateway.");
        }
        if (known?.name === name && known.token_hash === token_hash) return presentGateway(known);
        const tokenHolder = await findGateway(db, "token_hash", token_hash);
        if (tokenHolder && tokenHolder.id !== id) {
          const message = hub_key_enc
            ? "This hub is linked to an account already. Remove it there first."
            : "Another gateway has this token. Set the gateway up again.";
          throw conflict("token_in_use", message);
        }

        await announce(write, { type: "gateway", gateway: { id, owner_id } });
        if (known) {
          await updateGateway(db, id, { name, token_hash, removal_key_enc, hub_key_enc });
          refreshGateway(write, id);
          return presentGateway({ ...known, ...body });
        }
        const replaced = await findGatewaysByHardware(db, owner_id, hardware_id);
        const offline = { process_id: null, connection_id: null, last_seen_at: null };
        const gateway = { ...body, owner_id, ...offline };
        await admitRecord(write, owner_id, gateway);
        await insertGateway(db, gateway);
        for (const older of replaced) await deleteGateway(write, older, id);
        return presentGateway(gateway);
      }),

    linkLocks: ({ store }, { id, body: { link, unlink }, caller }) =>
      store.write(caller.account_id, async (write) => {
        const gateway = authorise(caller, "gateway.edit", await findGateway(write.db, "id", id));
        const locks = await findLocks(write.db, [...link, ...unlink]);
        const linking = new Set(link);
        for (const lockId of linking) authorise(caller, "lock.edit", locks.get(lockId)?.record);
        const toLink = [...linking].map((lockId) => locks.get(lockId)!);
        const toUnlink = compact(uniq(unlink).map((lockId) => locks.get(lockId))).filter(
          ({ record }) => record.gateway_id === id && !linking.has(record.id)
        );
        for (const { record } of toLink) requireReach(gateway, record);
        for (const { record } of toUnlink) requireReach(null, record);
        await relinkLocks(write, toLink, id);
        await relinkLocks(write, toUnlink, null);
        return {};
      }),

    removeGateway: ({ store }, { id, body: { removal_key }, caller }) =>
      store.write(caller.account_id, async (write) => {
        const gateway = authorise(caller, "gateway.edit", await findGateway(write.db, "id", id));
        await requireHubEmpty(write.db, gateway);
        await deleteGateway(write, gateway, null);
        await putRemovalOrder(write.db, { token_hash: gateway.token_hash, removal_key });
        return {};
      }),

    async orderHub({ store, limiter, realtime }, { id, body, caller }) {
      await limiter.spend("hubOrders", caller.account_id);
      const hub = authorise(caller, "gateway.edit", await findGateway(store.db, "id", id));
      if (!hub.hub_key_enc) throw conflict("needs_hub", `${hub.name} is not a hub.`);
      if (hub.connection_id === null) {
        throw conflict(
          "gateway_offline",
          `${hub.name} is offline. Check that it is running, and that it uses this server.`
        );
      }
      const answer = await realtime.ask({ gateway: id, forHub: body.envelope });
      if (!answer)
        throw new HttpError(504, "no_response", `${hub.name} did not respond. Try again.`);
      return { answer };
    },
  };
