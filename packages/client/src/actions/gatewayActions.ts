import { accept, hardwareIdSchema, lockNameSchema, Refusal } from "@smartlock/domain";
import {
  agreeOnKey,
  ask,
  hashSecret,
  KEY_BYTES,
  sealJson,
  toBase64,
  toUtf8,
  WIFI_LIMITS,
} from "@smartlock/protocol";
import { explainLinkProblem } from "../lockLink/linkProblems";
import type { ActionContext } from "./context";
import type { GatewayActions, GatewaySetup } from "./types";

function checkWifi({ ssid, password }: GatewaySetup): void {
  if (ssid === "" || toUtf8(ssid).length > WIFI_LIMITS.ssid) {
    throw new Refusal(
      "invalid",
      `A Wi-Fi network's name has 1 to ${WIFI_LIMITS.ssid} characters.`,
      "ssid"
    );
  }
  if (password.length > WIFI_LIMITS.password) {
    throw new Refusal(
      "invalid",
      `A Wi-Fi password has at most ${WIFI_LIMITS.password} characters.`,
      "password"
    );
  }
}

async function setUp(context: ActionContext, setup: GatewaySetup): Promise<string> {
  const { api, ports, server } = context;
  const hardware_id = accept(hardwareIdSchema, setup.hardware_id.trim(), "hardware_id");
  const name = accept(lockNameSchema, setup.name?.trim() || `Gateway ${hardware_id}`, "name");
  checkWifi(setup);
  for (const lockId of setup.lock_ids) context.ownedLock(lockId);
  const isNew = !context.db.tables.gateway
    .all()
    .some((gateway) => gateway.hardware_id === hardware_id);
  const id = context.newId();
  const token = toBase64(ports.random(KEY_BYTES));
  const wifi = { ssid: setup.ssid, password: setup.password, server: ports.server, token };
  let registered = false;
  try {
    await context.lockLink.connections.forUser(hardware_id, async (link) => {
      const { key } = await agreeOnKey(link, ports.random);
      // The server must know the token before the gateway tries it.
      await api("addGateway", { body: { id, hardware_id, name, token_hash: hashSecret(token) } });
      registered = true;
      const envelope = sealJson({ key, purpose: "wifi", scope: hardware_id }, wifi, ports.random);
      await ask(link, { t: "wifi", envelope }, "done");
    });
  } catch (error) {
    // A gateway whose token is refused returns to setup mode, so a lost reply strands nothing.
    if (registered && isNew) await api("removeGateway", { id }).catch(() => null);
    throw explainLinkProblem(error, "gateway");
  }
  await server.online(() => api("linkLocks", { id, body: { link: setup.lock_ids, unlink: [] } }));
  return id;
}

export function createGatewayActions(current: () => ActionContext): GatewayActions {
  async function relink(id: string, link: string[], unlink: string[]): Promise<void> {
    const { api, server } = current();
    await server.online(() => api("linkLocks", { id, body: { link, unlink } }));
  }
  return {
    setUp: async (setup) => setUp(current(), setup),
    link: (id, lockIds) => relink(id, lockIds, []),
    unlink: (id, lockIds) => relink(id, [], lockIds),
    async remove(id) {
      const { api, server } = current();
      await server.online(() => api("removeGateway", { id }));
    },
  };
}
