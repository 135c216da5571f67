import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Refusal } from "@smartlock/domain";
import { ALWAYS } from "../support/phone";
import { seededRandom, World } from "../support/world";
import { grantsOn } from "./actors";
import { Dice } from "./dice";
import { FlashWatch } from "./flashWatch";
import { TOPICS } from "./topics";

const STEP_COUNTS = [6, 8, 10, 12, 24];
const LOCK_COUNTS = [1, 1, 2, 3];
const CAPACITY = 3;
/** Longer than any timeout or backoff that a fault can have left running. */
const CALM_MS = 31_000;

/** A few locks among two owner devices, an app user and perhaps a gateway and a new owner. */
class History {
  trace = [];
  locks = [];
  private topics = [];
  private actions = [];
  private crashes = [];

  constructor(
    readonly world,
    readonly seed
  ) {
    this.dice = new Dice(seededRandom(`history ${seed}`));
  }

  start = (action) => {
    this.actions.push(
      action.catch((error) => error instanceof Refusal || this.crashes.push(error))
    );
  };

  /** Calls the handler of this name in each topic that has one. */
  tell(name, ...args) {
    for (const topic of this.topics) topic[name]?.(...args);
  }

  isSold(lock) {
    return !!this.recipient?.lock(lock);
  }

  async run() {
    await this.setUp();
    await this.takeSteps();
    this.trace.push("(calm)");
    await this.endFaults();
    await this.checkCarriersAlone();
    for (const phone of new Set(this.locks.flatMap((lock) => this.ownersOf(lock)))) {
      phone.radio.setState("on");
      await this.revive(phone);
    }
    await this.settleAndCheck(3000);
    for (const lock of this.locks) this.tell("disturb", lock);
    await this.settleAndCheck(3000);
    for (const lock of this.locks)
      for (const topic of this.topics) await topic.checkEnd?.(lock, this.ownersOf(lock));
  }

  /** Restarts the app, signing in again if a 401 has signed it out. */
  async revive(phone) {
    phone.storageFault = null;
    phone.network.switches.unauthorised = false;
    await phone.launch();
    if (phone.state.phase !== "signed_out") return;
    phone.setOnline(true);
    await phone.signIn();
  }

  private ownersOf(lock) {
    return this.isSold(lock) ? [this.recipient] : this.owners;
  }

  private async settleAndCheck(ms) {
    await this.world.settle(ms);
    const [crash] = [...this.crashes, ...this.phones.flatMap(({ errors }) => errors)];
    if (crash) throw crash;
    for (const lock of this.locks) this.tell("check", lock);
  }

  private async setUp() {
    const { world, dice, locks } = this;
    const address = (name) => `${name}${this.seed}@example.com`;
    const owner = await world.phone(address("owner"));
    for (let left = dice.pick(LOCK_COUNTS); left > 0; left--) {
      const door = world.sim.addLock({ capacity: CAPACITY });
      const flash = new FlashWatch(door);
      const { id } = await owner.pair(`Door ${locks.length}`, { door });
      locks.push({ id, door, flash, capacity: CAPACITY, gateway: null, offer: null, saves: [] });
    }
    const linked = dice.chance(0.5) ? locks.slice(0, 2) : [];
    this.gateway = linked.length > 0 ? await owner.linkGateway(linked) : null;
    for (const lock of linked) lock.gateway = this.gateway;
    this.guest = await world.phone(address("guest"));
    this.recipient = dice.chance(0.3) ? await world.phone(address("buyer")) : null;
    this.owners = [owner, await world.phone(owner.email)];
    this.phones = [...this.owners, this.guest, this.recipient].filter(Boolean);
    this.topics = TOPICS.map((topic) => topic(this));

    const person = { holder_name: "Someone", contact: null, schedule: ALWAYS };
    const items = locks.flatMap(({ id }) =>
      [
        { ...person, pin: "482915", invite_email: null },
        { ...person, pin: "591837", invite_email: dice.chance(0.7) ? this.guest.email : null },
      ].map((draft) => ({ lock_id: id, draft }))
    );
    await owner.act(({ grants }) => grants.create(items));
    this.tell("begin");
  }

  private async takeSteps() {
    const { dice, locks } = this;
    const steps = Object.assign({}, ...this.topics.map(({ steps }) => steps));
    for (let left = dice.pick(STEP_COUNTS); left > 0; left--) {
      const [name, step] = dice.weighted(steps);
      // Most steps fall on the first lock, since faults hide where several meet.
      const index = dice.chance(0.6) ? 0 : dice.below(locks.length);
      this.trace.push(index > 0 ? `${name}@${index}` : name);
      await step(this, locks[index]);
      await this.settleAndCheck(dice.pick([0, 0, 0, 60, 60, 1500, 6000]));
    }
  }

  /** All is well from here on, but no owner is near a lock. */
  private async endFaults() {
    for (const topic of this.topics) await topic.calm?.();
    await this.world.settle();
    for (const phone of this.phones) {
      if (phone.isDead || phone.state.phase !== "ready") await this.revive(phone);
    }
    await this.world.run(Promise.all(this.actions));
    await this.settleAndCheck(CALM_MS);
  }

  private async checkCarriersAlone() {
    const carried = this.locks
      .map((lock) => ({ lock, grants: grantsOn(this.ownersOf(lock)[0], lock) }))
      .filter(
        ({ lock, grants }) =>
          (lock.gateway && !this.isSold(lock)) ||
          grants.some(({ invite_email, revoked }) => invite_email && !revoked)
      );
    for (const phone of this.locks.flatMap((lock) => this.ownersOf(lock))) phone.kill();
    if (carried.length === 0) return;
    // Each walks up to the lock afresh.
    for (const { lock } of carried) {
      lock.door.set({ in_range: false, gateway_range: false });
      lock.door.set({ in_range: true, gateway_range: true });
    }
    await this.world.settle(3000);
    for (const { lock, grants } of carried) this.tell("checkCarried", lock, grants);
  }
}

/** Starting a server takes longer than a history, so this many in a row share one. */
export const HISTORIES_PER_WORLD = 25;

class HistoryFailure extends Error {
  constructor(seed, trace, cause) {
    super(`Seed ${seed} failed after: ${trace.join(" ")}\n${cause.stack}`);
  }
}

/** Runs the seeds of one world from its first up to `last`, so a seed always means the same history. */
export async function runWorldUpTo(last, onPassed) {
  const first = last - (last % HISTORIES_PER_WORLD);
  // Only a database in a file can be backed up, and that is slower, so every third world has one.
  const folder = first % 3 === 0 ? mkdtempSync(join(tmpdir(), "smartlock-faults-")) : null;
  const database = { sqlite: folder ? join(folder, "first") : ":memory:" };
  const world = await World.create({ seed: first, server: { rateLimits: false, database } });
  Object.assign(world, { folder, database });
  try {
    for (let seed = first; seed <= last; seed++) {
      const history = new History(world, seed);
      await history.run().catch((cause) => {
        throw new HistoryFailure(seed, history.trace, cause);
      });
      onPassed();
      for (const phone of world.phones.splice(0)) phone.kill();
      history.gateway?.set({ online: false });
      for (const { door } of history.locks) door.set({ in_range: false, gateway_range: false });
    }
  } finally {
    for (const phone of world.phones) phone.errors.length = 0;
    await world.close();
    if (folder) rmSync(folder, { recursive: true });
  }
}
