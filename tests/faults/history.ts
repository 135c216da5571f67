import { Refusal } from "@smartlock/domain";
import { ALWAYS } from "../support/phone";
import { seededRandom, World } from "../support/world";
import { Dice } from "./dice";
import { Oracle } from "./oracle";
import { radioFault, replayFrames, replayRequests, STEPS } from "./steps";

const STEP_COUNTS = [6, 8, 10, 12, 24];
const CAPACITY = 3;
/** Longer than any timeout or backoff that a fault can have left running. */
const CALM_MS = 31_000;

/** One lock's life among two owner devices, an app user and perhaps a gateway and a new owner. */
class History {
  trace = [];
  overheard = [];
  requests = [];
  noise = 0;
  failingFlashWrites = 0;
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

  async run() {
    await this.setUp();
    for (let left = this.dice.pick(STEP_COUNTS); left > 0; left--) {
      const [name, act] = this.dice.weighted(STEPS);
      this.trace.push(name);
      await act(this);
      await this.world.settle(this.dice.pick([0, 0, 0, 60, 60, 1500, 6000]));
      this.check();
    }
    this.trace.push("(calm)");
    await this.endFaults();
    const owners = await this.checkCarriersAlone();
    for (const phone of owners) {
      phone.radio.setState("on");
      await this.revive(phone);
    }
    await this.world.settle(3000);
    this.check();
    replayFrames(this);
    replayRequests(this);
    await this.world.settle(3000);
    this.check();
    this.oracle.checkConverged(owners, CAPACITY);
    this.oracle.checkLog(await owners[0].logs({ lock_id: this.lock.id }));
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

  private check() {
    const [crash] = [...this.crashes, ...this.phones.flatMap(({ errors }) => errors)];
    if (crash) throw crash;
    this.oracle.checkStep(this.phones);
  }

  private async setUp() {
    const { world, dice } = this;
    const address = (name) => `${name}${this.seed}@example.com`;
    const owner = await world.phone(address("owner"));
    const door = world.sim.addLock({ capacity: CAPACITY });
    this.lock = await owner.pair("Door", { door });
    this.oracle = new Oracle(this.lock.id);
    door.flashFault = (batch) => {
      if (this.failingFlashWrites-- > 0) return true;
      this.oracle.flashed(batch);
      return false;
    };
    this.gateway = dice.chance(0.5) ? await owner.linkGateway([this.lock]) : null;
    this.guest = await world.phone(address("guest"));
    this.recipient = dice.chance(0.3) ? await world.phone(address("buyer")) : null;
    this.owners = [owner, await world.phone(owner.email)];
    this.phones = [...this.owners, this.guest, this.recipient].filter(Boolean);

    for (const { radio } of [...this.phones, this.gateway].filter(Boolean))
      radio.fault = radioFault(this);
    for (const phone of this.phones) {
      const { network } = phone;
      const { adapter } = network;
      network.adapter = (config) => {
        const repeatable = config.method !== "get" && !/auth|transfers/.test(config.url);
        if (repeatable) this.requests.push(config);
        return adapter(config);
      };
    }
    const person = { holder_name: "Someone", contact: null, schedule: ALWAYS };
    const drafts = [
      { ...person, pin: "482915", invite_email: null },
      { ...person, pin: "591837", invite_email: dice.chance(0.7) ? this.guest.email : null },
    ];
    await owner.act(({ grants }) =>
      grants.create(drafts.map((draft) => ({ lock_id: this.lock.id, draft })))
    );
    for (const phone of this.phones) {
      if (dice.chance(0.5)) phone.radio.setState("off");
      if (dice.chance(0.3)) phone.setOnline(false);
    }
    this.noise = dice.pick([0, 0.15, 0.4]);
  }

  /** All is well from here on, but no owner is near the lock. */
  private async endFaults() {
    [this.noise, this.failingFlashWrites] = [0, 0];
    this.gateway?.set({ online: true, delay_ms: 0 });
    for (const phone of this.phones) {
      Object.assign(phone.network.switches, { fail: null, delayMs: 0, unauthorised: false });
      phone.storageFault = null;
      phone.radio.setState(phone === this.guest ? "on" : "off");
    }
    await this.world.settle();
    for (const phone of this.phones) {
      if (phone.isDead || phone.state.phase !== "ready") await this.revive(phone);
    }
    await this.world.run(Promise.all(this.actions));
    await this.world.settle(CALM_MS);
    this.check();
  }

  /** Returns the devices that own the lock in the end. */
  private async checkCarriersAlone() {
    const sold = this.recipient?.lock(this.lock);
    if (sold && this.offer) this.oracle.transferred(this.offer.sender, this.offer.saveCount);
    const owners = sold ? [this.recipient] : this.owners;
    const grants = this.oracle.grantsOn(owners[0]);
    const guestCarries = grants.some(({ invite_email, revoked }) => invite_email && !revoked);
    for (const phone of owners) phone.kill();
    if (!guestCarries && (sold || !this.gateway)) return owners;
    // Each walks up to the lock afresh.
    this.lock.door.set({ in_range: false, gateway_range: false });
    this.lock.door.set({ in_range: true, gateway_range: true });
    await this.world.settle(3000);
    this.oracle.checkRevocationsArrived(grants);
    return owners;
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
export async function runWorldUpTo(last) {
  const first = last - (last % HISTORIES_PER_WORLD);
  const world = await World.create({ seed: first, server: { rateLimits: false } });
  try {
    for (let seed = first; seed <= last; seed++) {
      const history = new History(world, seed);
      await history.run().catch((cause) => {
        throw new HistoryFailure(seed, history.trace, cause);
      });
      for (const phone of world.phones.splice(0)) phone.kill();
      history.gateway?.set({ online: false });
      history.lock.door.set({ in_range: false, gateway_range: false });
    }
  } finally {
    for (const phone of world.phones) phone.errors.length = 0;
    await world.close();
  }
}
