import { Refusal } from "@smartlock/domain";
import { LinkError, openLink, type Link } from "@smartlock/protocol";
import pLimit, { type LimitFunction } from "p-limit";
import type { ClientPorts } from "../platform/ports";
import { bluetoothProblem } from "../rules/linkStatus";

/** Phones keep only a few Bluetooth connections, and the user's own action needs one of them. */
const BACKGROUND_CONNECTIONS = 3;

/** `shouldYield` turns true when the user is waiting for the same device. */
export type LinkWork<T> = (link: Link, shouldYield: () => boolean) => Promise<T>;

/** One connection to a device at a time, and the user's before any in the background. */
export class ConnectionQueue {
  private readonly queues = new Map<string, { inTurn: LimitFunction; waiting: number }>();
  private readonly background = pLimit(BACKGROUND_CONNECTIONS);
  private readonly links = new Set<Link>();
  private closed = false;

  constructor(private readonly ports: Pick<ClientPorts, "radio" | "clock">) {}

  async forUser<T>(hardwareId: string, work: LinkWork<T>): Promise<T> {
    const problem = bluetoothProblem(this.ports.radio?.state() ?? "unsupported");
    if (problem) throw new Refusal("no_bluetooth", `${problem}.`);
    const queue = this.queueOf(hardwareId);
    queue.waiting++;
    return queue.inTurn(() => {
      queue.waiting--;
      return this.connected(hardwareId, work);
    });
  }

  inBackground<T>(hardwareId: string, work: LinkWork<T>): Promise<T> {
    return this.background(() =>
      this.queueOf(hardwareId).inTurn(() => this.connected(hardwareId, work))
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

  private async connected<T>(hardwareId: string, work: LinkWork<T>): Promise<T> {
    const { radio, clock } = this.ports;
    if (this.closed || radio?.state() !== "on") throw new LinkError("out_of_range");
    const link = await openLink(radio, hardwareId, clock);
    this.links.add(link);
    try {
      if (this.closed) throw new LinkError("out_of_range");
      return await work(link, () => this.queueOf(hardwareId).waiting > 0);
    } finally {
      this.links.delete(link);
      link.close();
    }
  }
}
