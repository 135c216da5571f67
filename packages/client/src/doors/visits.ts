import { Refusal } from "@smartlock/domain";
import { LinkError, openLink, type Link } from "@smartlock/protocol";
import pLimit, { type LimitFunction } from "p-limit";
import type { ClientPorts } from "../ports";
import { bluetoothProblem } from "./linkProblems";

/** Phones keep only a few Bluetooth connections, and the user's own action needs one of them. */
const BACKGROUND_CONNECTIONS = 3;

/** `yields` turns true when the user is waiting for the same device. */
export type Visit<T> = (link: Link, yields: () => boolean) => Promise<T>;

/** One connection to a device at a time, and the user's before any in the background. */
export class Visits {
  private readonly queues = new Map<string, { inTurn: LimitFunction; waiting: number }>();
  private readonly background = pLimit(BACKGROUND_CONNECTIONS);
  private readonly links = new Set<Link>();
  private closed = false;

  constructor(private readonly ports: ClientPorts) {}

  async forUser<T>(hardwareId: string, visit: Visit<T>): Promise<T> {
    const problem = bluetoothProblem(this.ports);
    if (problem) throw new Refusal("no_bluetooth", `${problem}.`);
    const queue = this.queueOf(hardwareId);
    queue.waiting++;
    return queue.inTurn(() => {
      queue.waiting--;
      return this.connected(hardwareId, visit);
    });
  }

  inBackground<T>(hardwareId: string, visit: Visit<T>): Promise<T> {
    return this.background(() =>
      this.queueOf(hardwareId).inTurn(() => this.connected(hardwareId, visit))
    );
  }

  close(): void {
    this.closed = true;
    for (const link of this.links) link.close();
  }

  private queueOf(hardwareId: string): { inTurn: LimitFunction; waiting: number } {
    const queue = this.queues.get(hardwareId) ?? { inTurn: pLimit(1), waiting: 0 };
    this.queues.set(hardwareId, queue);
    return queue;
  }

  private async connected<T>(hardwareId: string, visit: Visit<T>): Promise<T> {
    const { radio, clock } = this.ports;
    if (this.closed || radio?.state() !== "on") throw new LinkError("out_of_range");
    const link = await openLink(radio, hardwareId, clock);
    this.links.add(link);
    try {
      if (this.closed) throw new LinkError("out_of_range");
      return await visit(link, () => this.queueOf(hardwareId).waiting > 0);
    } finally {
      this.links.delete(link);
      link.close();
    }
  }
}
