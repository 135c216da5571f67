import { createApiFake } from "@smartlock/server/fake";
import { Simulator } from "@smartlock/simulator/core";
import { Phone } from "./phone";
import { seededRandom } from "./seededRandom";
import { VirtualClock } from "./virtualClock";

export { seededRandom };

/** Long enough for a change to go from one device, through the server, to another and a lock. */
const SETTLE_MS = 500;

/** The real server, locks, gateways and phones, in one process and in virtual time. */
export class World {
  clock;
  random;
  sim;
  api;
  phones = [];
  /** Sees each HTTP exchange and socket message, as `{ via, text }`. */
  tap = null;

  static async create({
    seed = 1,
    start = "2027-03-01T09:00:00Z",
    server = {},
    store = undefined,
    clock = new VirtualClock(Date.parse(start)),
  } = {}) {
    const world = new World();
    world.clock = clock;
    const random = (world.random = seededRandom(seed));
    const openSocket = (url) => world.tapSocket(world.api.openSocket(url));
    world.sim = new Simulator({ clock, random, openSocket, store });
    world.api = await createApiFake({ clock, random, mailer: world.sim.mail, ...server });
    return world;
  }

  /** A device that is signed in to this address, whose account is made if need be. */
  async phone(email = "owner@example.com", options = {}) {
    const phone = new Phone(this, email, options);
    this.phones.push(phone);
    await phone.launch();
    return options.signedOut ? phone : phone.signIn();
  }

  run(promise) {
    return this.clock.until(promise);
  }

  settle(ms = SETTLE_MS) {
    return this.clock.advance(ms);
  }

  /** Jumps to an instant, and lets sockets find their way back. */
  async jumpTo(instant) {
    await this.clock.jump(Date.parse(instant) - this.clock.now());
    await this.settle(3000);
  }

  mailedCode(email) {
    return this.sim.mail.inbox(email).flatMap(({ text }) => text.match(/\b\d{6}\b/) ?? [])[0];
  }

  tapSocket(socket) {
    const seen = (text) => {
      this.clock.stir();
      this.tap?.({ via: "socket", text });
    };
    socket.addEventListener("message", ({ data }) => seen(data));
    return { ...socket, send: (text) => (seen(text), socket.send(text)) };
  }

  /** Throws if a client met a fault in its own code. */
  async close() {
    for (const phone of this.phones) phone.kill();
    this.sim.close();
    await this.run(this.api.server.close());
    const [error] = this.phones.flatMap(({ errors }) => errors);
    if (error) throw error;
  }
}
