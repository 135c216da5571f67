import { setImmediate as nextTurn } from "node:timers/promises";
import type { Write } from "./write";

type Work<T> = (write: Write) => Promise<T>;

interface Job {
  work: Work<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** Keeps a transaction short enough that a request does not wait long behind it. */
const JOBS_PER_COMMIT = 25;

/**
 * Lets writes that arrive together share a transaction, as when 200 gateways answer at once. They
 * then cost one flush to disk, and take one pooled connection where they would have taken them all.
 */
export class SharedCommits {
  private readonly queues = new Map<string, Job[]>();

  constructor(private readonly transact: <T>(subject: string, work: Work<T>) => Promise<T>) {}

  /** `work` may run more than once, so it must change nothing but the database. */
  write<T>(subject: string, work: Work<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      const job = { work, resolve, reject };
      const queue = this.queues.get(subject);
      if (queue) queue.push(job);
      else void this.drain(subject, [job]);
    });
  }

  private async drain(subject: string, queue: Job[]): Promise<void> {
    this.queues.set(subject, queue);
    while (queue.length > 0) {
      // SQLite never waits, so only this lets requests in between two commits.
      await nextTurn();
      await this.commit(subject, queue.splice(0, JOBS_PER_COMMIT));
    }
    this.queues.delete(subject);
  }

  private async commit(subject: string, jobs: Job[]): Promise<void> {
    try {
      const results = await this.transact(subject, async (write) => {
        const done: unknown[] = [];
        for (const { work } of jobs) done.push(await work(write));
        return done;
      });
      jobs.forEach(({ resolve }, index) => resolve(results[index]));
    } catch (error) {
      if (jobs.length === 1) return jobs[0]!.reject(error);
      // One failing job must not roll back the others.
      for (const job of jobs) await this.commit(subject, [job]);
    }
  }
}
