import { Refusal, type Gateway } from "@smartlock/domain";
import {
  fromBase64,
  hubAnswerSchema,
  openJson,
  sealJson,
  sleep,
  toBase64,
  unlessForged,
  type HubOrder,
  type HubResult,
  type Key,
  type Link,
} from "@smartlock/protocol";
import { hubKeyScope } from "../keys/keyring";
import type { ServerContext } from "./context";

const CHALLENGE_TRIES = 3;
/** A lock that has just been added takes a moment to connect. */
const RELAY_TRIES = 20;
const RELAY_PAUSE_MS = 500;

/** Orders to one hub. The server carries them, and can neither read nor make them. */
export class HubChannel {
  private readonly hub: Gateway;
  private readonly key: Key;
  private challenge: string | null = null;

  constructor(
    private readonly context: ServerContext,
    hubId: string
  ) {
    const hub = context.db.tables.gateway.get(hubId);
    if (!hub?.hub_key_enc) throw new Refusal("not_found", "This hub is no longer in your account.");
    this.hub = hub;
    this.key = context.keyring.unwrap(hubKeyScope(hub.hardware_id), hub.hub_key_enc);
  }

  async order(order: HubOrder): Promise<HubResult> {
    for (let tries = 0; tries < CHALLENGE_TRIES; tries++) {
      const result = await this.send(order);
      if (result && result.t !== "stale") return result;
    }
    throw new Refusal("no_response", `${this.hub.name} did not take the order. Try again.`);
  }

  /** To one of its locks, in place of Bluetooth. */
  linkTo(hardware_id: string): Link {
    const exchange = async (message: Uint8Array): Promise<Uint8Array> => {
      for (let tries = 0; tries < RELAY_TRIES; tries++) {
        const result = await this.order({ op: "relay", hardware_id, message: toBase64(message) });
        if (result.t === "relayed" && result.reply) return fromBase64(result.reply);
        await sleep(this.context.ports.clock, RELAY_PAUSE_MS);
      }
      const advice = "Check its batteries and its network, and try again.";
      throw new Refusal("unreachable", `${this.hub.name} cannot reach the lock. ${advice}`);
    };
    return { exchange, close() {} };
  }

  private async send(order: HubOrder): Promise<HubResult | null> {
    const { context, hub, key, challenge } = this;
    const id = context.newId();
    const sealing = { key, purpose: "hub-order", scope: hub.hardware_id } as const;
    const envelope = toBase64(sealJson(sealing, { id, challenge, order }, context.ports.random));
    const { answer: sealed } = await context.api("orderHub", { id: hub.id, body: { envelope } });
    const answer = unlessForged(null, () =>
      openJson({ key, purpose: "hub-answer", scope: id }, fromBase64(sealed), hubAnswerSchema)
    );
    this.challenge = answer?.challenge ?? null;
    return answer?.result ?? null;
  }
}
