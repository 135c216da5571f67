import { accept, hardwareIdSchema, lockNameSchema, Refusal, type Gateway } from "@smartlock/domain";
import {
  agreeOnKey,
  ask,
  DeviceError,
  hashSecret,
  KEY_BYTES,
  sealJson,
  sleep,
  toBase64,
  toUtf8,
  unlessForged,
  WIFI_LIMITS,
} from "@smartlock/protocol";
import type { LockIdentity } from "../keys/keyring";
import { explainLinkProblem } from "../lockLink/linkProblems";
import type { ActionContext } from "./context";
import type { GatewayActions, GatewaySetup } from "./types";

/** How long a gateway may take to join its Wi-Fi and reach the server. */
const JOINING_MS = 15_000;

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

/** The removal key is wrapped as a lock's key is. The suffix keeps one from passing for it. */
function keyScope({ id, hardware_id }: Pick<Gateway, "id" | "hardware_id">): LockIdentity {
  return { hardware_id, public_key: `${id}:gateway` };
}

/** Without it the gateway is still removed, and keeps its settings until its button is pressed. */
function removalKeyOf({ db, keyring }: ActionContext, id: string): string | null {
  const gateway = db.tables.gateway.get(id);
  const sealed = gateway?.removal_key_enc;
  if (!sealed) return null;
  return unlessForged(null, () => toBase64(keyring.unwrap(keyScope(gateway), sealed)));
}

async function comesOnline({ db, ports, server }: ActionContext, id: string): Promise<boolean> {
  const deadline = ports.clock.uptime() + JOINING_MS;
  while (ports.clock.uptime() < deadline) {
    await sleep(ports.clock, 1000);
    await server.syncNow();
    if (db.tables.gateway.get(id)?.online) return true;
  }
  return false;
}

async function setUp(context: ActionContext, setup: GatewaySetup): Promise<string> {
  const { api, ports, server } = context;
  const hardware_id = accept(hardwareIdSchema, setup.hardware_id.trim(), "hardware_id");
  const [known] = context.db.tables.gateway.ofHardware(hardware_id);
  const usualName = known?.name ?? `Gateway ${hardware_id}`;
  const name = accept(lockNameSchema, setup.name?.trim() || usualName, "name");
  checkWifi(setup);
  for (const lockId of setup.lock_ids) context.ownedLock(lockId);

  const id = context.newId();
  const token = toBase64(ports.random(KEY_BYTES));
  const removalKey = ports.random(KEY_BYTES);
  const removal_key = toBase64(removalKey);
  const removal_key_enc = context.keyring.wrap(keyScope({ id, hardware_id }), removalKey);
  const wifi = {
    ssid: setup.ssid,
    password: setup.password,
    server: ports.server,
    token,
    removal_key_hash: hashSecret(removal_key),
  };
  let registered = false;
  try {
    await context.lockLink.connections.forUser(hardware_id, async (link) => {
      const { key } = await agreeOnKey(link, ports.random);
      // The server must know the token before the gateway tries it.
      await api("addGateway", {
        body: {
          id,
          hardware_id,
          name,
          token_hash: hashSecret(token),
          removal_key_enc,
          hub_key_enc: null,
        },
      });
      registered = true;
      const envelope = sealJson({ key, purpose: "wifi", scope: hardware_id }, wifi, ports.random);
      await ask(link, { t: "wifi", envelope }, "done");
    });
  } catch (error) {
    const isRefused = error instanceof DeviceError;
    if (known && !registered && isRefused && error.code === "not_in_setup") {
      throw new Refusal(
        "taken",
        `${known.name} is yours, and already set up. To change its Wi-Fi, press its button first.`
      );
    }
    const onlyReplyWasLost = registered && !isRefused && (await comesOnline(context, id));
    if (!onlyReplyWasLost) {
      // Should it connect later after all, this returns it to setup mode.
      if (registered && !known)
        await api("removeGateway", { id, body: { removal_key } }).catch(() => null);
      throw explainLinkProblem(error, "gateway");
    }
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
      const context = current();
      await context.server.online(() =>
        context.api("removeGateway", { id, body: { removal_key: removalKeyOf(context, id) } })
      );
    },
  };
}
