import { startHub } from "@smartlock/hub";
import { onTestFinished } from "vitest";

/** Areas of flash, as `flashOf` hands them out. */
export function flashAreas(areas = new Map(), beforeWrite = () => {}) {
  return (area) => {
    if (!areas.has(area)) areas.set(area, new Map());
    const entries = areas.get(area);
    return {
      read: () => [...entries],
      write(batch) {
        beforeWrite();
        for (const [key, value] of batch) {
          if (value === null) entries.delete(key);
          else entries.set(key, value);
        }
      },
    };
  };
}

/** The real hub in a world, on a disk and an internet connection that a test can break. */
export class HubOnSite {
  disk = new Map();
  logged = [];
  clockSkewMs = 0;
  /** The process dies in place of this write, counted from 1. */
  diesAtWrite = Infinity;
  running = null;
  id;
  private sockets = [];
  private isOnline = true;

  constructor(
    private readonly world,
    private readonly openNetwork
  ) {
    onTestFinished(() => this.stop());
  }

  async start(retiredCode) {
    await this.stop();
    const { clock, random, api } = this.world;
    const life = { dead: false, hub: null };
    this.diesAtWrite = Infinity;
    const ports = {
      server: "http://locks.test",
      clock: {
        now: () => clock.now() + this.clockSkewMs,
        uptime: clock.uptime,
        after: clock.after,
      },
      random,
      openSocket: (url) => {
        const socket = this.world.tapSocket(api.openSocket(url));
        if (this.isOnline) this.sockets.push(socket);
        else socket.close();
        return socket;
      },
      flashOf: flashAreas(this.disk, () => {
        if (!life.dead && --this.diesAtWrite === 0) void this.kill();
        if (life.dead) throw new Error("The hub has been killed");
      }),
      openNetwork: this.openNetwork,
      log: (line) => this.logged.push(line),
    };
    life.hub = await startHub(ports, retiredCode);
    this.running = life;
    return this;
  }

  async linkTo(owner) {
    this.id = await owner.act(({ hubs }) => hubs.link(this.running.hub.setupCode, "Hall hub"));
    while (!owner.state.gateways.find(({ id }) => id === this.id).online) await this.world.settle();
    return this;
  }

  async pair(owner, code, name = "Flat 1", request = {}) {
    const { hardware_id } = await owner.act(({ hubs }) => hubs.findLock(this.id, code));
    const id = await owner.act(({ pairing }) =>
      pairing.pair({ hardware_id, hub_id: this.id, name, ...request })
    );
    return { id, hardware_id };
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    if (!isOnline) for (const socket of this.sockets.splice(0)) socket.close();
  }

  /** Nothing more reaches its disk. */
  kill() {
    if (this.running) this.running.dead = true;
    return this.stop();
  }

  async stop() {
    const life = this.running;
    this.running = null;
    await life?.hub.close();
    if (life) life.dead = true;
  }
}
