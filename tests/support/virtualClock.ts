/** A request through Fastify takes a few turns of the event loop without touching anything of ours. */
const QUIET_TURNS = 4;

/** Time that passes only when asked, with everything that was due run in order. */
export class VirtualClock {
  private elapsed = 0;
  private timers = [];
  private activity = 0;

  constructor(private readonly start: number) {}

  now = () => Math.floor(this.start + this.elapsed);
  uptime = () => this.elapsed;

  after = (ms, run) => {
    const timer = { at: this.elapsed + Math.max(0, ms), run };
    let [low, high] = [0, this.timers.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.timers[middle].at > timer.at) low = middle + 1;
      else high = middle;
    }
    this.timers.splice(low, 0, timer);
    this.stir();
    return () => {
      timer.run = null;
    };
  };

  /** Notes that work is under way which needs no time, only turns of the event loop. */
  stir = () => {
    this.activity++;
  };

  async drain() {
    for (let quiet = 0; quiet < QUIET_TURNS;) {
      const before = this.activity;
      await new Promise(setImmediate);
      quiet = before === this.activity ? quiet + 1 : 0;
    }
  }

  /** Stops early once `done` says so. */
  async advance(ms, done = () => false) {
    const end = this.elapsed + ms;
    await this.drain();
    while (!done()) {
      while (this.timers.at(-1)?.run === null) this.timers.pop();
      const at = this.timers.at(-1)?.at ?? Infinity;
      this.elapsed = Math.max(this.elapsed, Math.min(at, end));
      if (at > end) return;
      for (let due = this.timers.filter((timer) => timer.at <= at).length; due > 0; due--) {
        this.timers.pop().run?.();
      }
      await this.drain();
    }
  }

  /** Moves the time on as a sleeping machine sees it: each overdue timer runs once, late. */
  async jump(ms) {
    await this.drain();
    this.elapsed += ms;
    for (const timer of this.timers) timer.at = Math.max(timer.at, this.elapsed);
    await this.advance(0);
  }

  /** Lets time pass until the promise settles. */
  async until(promise, limitMs = 600_000) {
    let settled = false;
    const settle = () => (settled = true);
    promise.then(settle, settle);
    await this.advance(limitMs, () => settled);
    if (!settled) throw new Error(`Still waiting after ${limitMs} ms of virtual time`);
    return promise;
  }
}
