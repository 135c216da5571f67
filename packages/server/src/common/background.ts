import type { Clock } from "@smartlock/protocol";
import type { FastifyBaseLogger } from "fastify";

/** Work that no request waits for. Its failures are logged, and shutdown waits for it. */
export class Background {
  private readonly running = new Set<Promise<unknown>>();
  private readonly timers = new Set<() => void>();
  private stopped = false;

  constructor(
    private readonly clock: Clock,
    private readonly log: FastifyBaseLogger
  ) {}

  run(work: () => Promise<unknown>): void {
    if (this.stopped) return;
    const task = work()
      .catch((err: unknown) => this.log.error({ err }, "Background work failed"))
      .finally(() => this.running.delete(task));
    this.running.add(task);
  }

  after(ms: number, work: () => Promise<unknown>): void {
    if (this.stopped) return;
    const cancel = this.clock.after(ms, () => {
      this.timers.delete(cancel);
      this.run(work);
    });
    this.timers.add(cancel);
  }

  every(ms: number, work: () => Promise<unknown>): void {
    this.after(ms, () => work().finally(() => this.every(ms, work)));
  }

  async stop(): Promise<void> {
    this.stopped = true;
    for (const cancel of this.timers) cancel();
    await Promise.all(this.running);
  }
}
