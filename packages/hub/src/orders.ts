import { Challenges } from "@smartlock/firmware";
import {
  fromBase64,
  hubRequestSchema,
  openJson,
  sealJson,
  toBase64,
  type HubIdentity,
  type HubOrder,
  type HubResult,
} from "@smartlock/protocol";
import pLimit from "p-limit";
import { CommissioningFailure } from "./driver";
import type { CommissionOrder, Locks } from "./locks";
import type { HubPorts } from "./ports";
import { waitAtMost } from "./standIn/waitAtMost";

/** Well within the time that the server gives a gateway to answer. */
const ANSWER_WITHIN_MS = 5000;
const MOST_LISTED = 40;

/** Carries out the owner's sealed orders. Each needs a fresh challenge, so none can be replayed. */
export class Orders {
  private readonly challenges: Challenges;
  private readonly attempts = new Map<string, Promise<HubResult>>();
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly ports: HubPorts,
    private readonly identity: HubIdentity,
    private readonly locks: Locks
  ) {
    this.challenges = new Challenges(ports);
  }

  /** `watched` is the locks that the owner's account has. Rejects if the envelope is not theirs. */
  async handle(envelope: Uint8Array, watched: ReadonlySet<string>): Promise<Uint8Array> {
    const { key, hardwareId } = this.identity;
    const sealing = { key, purpose: "hub-order", scope: hardwareId } as const;
    const { id, challenge, order } = openJson(sealing, envelope, hubRequestSchema);
    const isFresh = challenge !== null && this.challenges.spend(challenge) === "fresh";
    const result = isFresh ? await this.run(order, watched) : { t: "stale" };
    const answer = { challenge: this.challenges.issue(), result };
    return sealJson({ key, purpose: "hub-answer", scope: id }, answer, this.ports.random);
  }

  private async run(order: HubOrder, watched: ReadonlySet<string>): Promise<HubResult> {
    const { standIns } = this.locks;
    switch (order.op) {
      case "list": {
        const locks = [...standIns]
          .filter(([id, { binding, isPaired }]) => binding.node && !(isPaired && watched.has(id)))
          .map(([hardware_id, { model }]) => ({ hardware_id, model }));
        return { t: "locks", locks: locks.slice(-MOST_LISTED) };
      }
      case "commission":
        return this.commission(order);
      case "relay": {
        const reply = await standIns
          .get(order.hardware_id)
          ?.handle(fromBase64(order.message), true);
        return { t: "relayed", reply: reply ? toBase64(reply) : null };
      }
    }
  }

  private async commission(order: CommissionOrder): Promise<HubResult> {
    const work =
      this.attempts.get(order.attempt) ??
      this.inTurn(() => this.locks.commission(order)).catch((error: Error): HubResult => {
        this.ports.log(`${error.message}${error.cause ? ` (${String(error.cause)})` : ""}`);
        const problem = error instanceof CommissioningFailure ? error.problem : "failed";
        return { t: "problem", problem };
      });
    this.attempts.set(order.attempt, work);
    const result = await waitAtMost(this.ports.clock, ANSWER_WITHIN_MS, work);
    if (result) this.attempts.delete(order.attempt);
    return result ?? { t: "working" };
  }
}
