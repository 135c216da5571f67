import { createHash } from "node:crypto";
import { createClient } from "@smartlock/client";

export const PASSWORD = "correct horse battery";
export const ALWAYS = { from: null, to: null, weekly: [] };

/** Stands in for the native module, whose whole purpose is to be slow. */
const quickScrypt = async (password, salt) =>
  createHash("sha256").update(salt).update(password).digest();

/** One device: the real client on storage, a radio and a network that a test can break. */
export class Phone {
  stored = new Map();
  /** With the option `onDemand`. */
  keysRead = new Set();
  secrets = new Map();
  notices = [];
  errors = [];
  /** How far this phone's own clock is off. */
  clockSkewMs = 0;
  /** Asked before each entry is written: "fail" rejects the write, "die" also ends the app. */
  storageFault = null;
  /** What the screen lock's prompt answers; null on a device that has none. */
  screenLock = null;
  /** What its user types to sign in. */
  password = PASSWORD;
  client;
  radio;
  network;
  private life;

  constructor(
    private readonly world,
    readonly email,
    private readonly options = {}
  ) {
    this.radio = world.sim.createRadio(options.radio);
    this.network = world.api.connect();
  }

  get state() {
    return this.client.store.getState();
  }

  /** Starts the app afresh on what the last run stored. Nothing of the last run reaches storage again. */
  async launch() {
    this.kill();
    const { clock } = this.world;
    const life = (this.life = { dead: false });
    this.client = createClient(
      {
        server: "http://locks.test",
        deviceName: this.options.name ?? "Test phone",
        timeZone: this.options.timeZone ?? "Europe/Berlin",
        storage: this.storagePort(life),
        secrets: {
          get: async (key) => this.secrets.get(key) ?? null,
          set: async (key, value) => void (life.dead || this.secrets.set(key, value)),
          remove: async (key) => void (life.dead || this.secrets.delete(key)),
        },
        radio: this.options.wrapRadio?.(this.radio) ?? this.radio,
        clock: {
          now: () => clock.now() + this.clockSkewMs,
          uptime: clock.uptime,
          after: clock.after,
        },
        random: this.world.random,
        scrypt: quickScrypt,
        openSocket: (url) => this.world.tapSocket(this.network.openSocket(url)),
        httpAdapter: async (config) => {
          if (life.dead) throw new Error("The app has ended");
          clock.stir();
          const response = await this.network.adapter(config).finally(clock.stir);
          this.world.tap?.({
            via: "http",
            text: `${config.url} ${config.data ?? ""} ${response.data}`,
          });
          return response;
        },
        screenLock: {
          isSet: async () => this.screenLock !== null,
          ask: async () => this.screenLock,
        },
        notify: async (notice) => this.notices.push(notice) > 0,
        onError: (error) => this.errors.push(error),
      },
      { background: this.options.background ?? true }
    );
    await this.world.run(this.client.start());
    return this;
  }

  /** Switches the phone off, or kills the app. */
  kill() {
    if (!this.life || this.life.dead) return;
    this.life.dead = true;
    void this.client.stop();
  }

  get isDead() {
    return this.life.dead;
  }

  setOnline(online) {
    this.network.switches.fail = online ? null : "offline";
  }

  async signIn(password = this.password) {
    const { auth } = this.client;
    if ((await this.world.run(auth.signIn(this.email, password))) !== "signed_in") {
      await this.world.run(auth.signIn(this.email, password, this.world.mailedCode(this.email)));
    }
    await this.world.settle();
    return this;
  }

  /** Pairs a new simulated lock, and returns its id with the device as `door`. */
  async pair(
    name = "Storage A",
    { capacity, door = this.world.sim.addLock({ capacity }), ...request } = {}
  ) {
    const id = await this.world.run(
      this.client.pairing.pair({ hardware_id: door.hardwareId, name, ...request })
    );
    await this.world.settle();
    return { id, door };
  }

  /** Gives one person access, lets the world react, and returns the grant's id. */
  async give(lock, holder_name, draft = {}) {
    const whole = { holder_name, contact: null, pin: null, invite_email: null, ...draft };
    whole.schedule = { ...ALWAYS, ...draft.schedule };
    const [id] = await this.act((client) =>
      client.grants.create([{ lock_id: lock.id, draft: whole }])
    );
    return id;
  }

  /** Runs an action in virtual time, and lets the world react. */
  async act(action) {
    const result = await this.world.run(action(this.client));
    await this.world.settle();
    return result;
  }

  async linkGateway(locks) {
    const gateway = this.world.sim.addGateway();
    const lock_ids = locks.map(({ id }) => id);
    await this.act((client) =>
      client.gateways.setUp({
        hardware_id: gateway.hardwareId,
        ssid: "Office",
        password: "wifi secret",
        lock_ids,
      })
    );
    return gateway;
  }

  grant(id) {
    return this.client.grants.find(id);
  }

  lock({ id }) {
    return this.state.locks.get(id);
  }

  /** Every event that the server has, newest first. */
  async logs(filter = {}) {
    const events = [];
    let after;
    do {
      const page = await this.world.run(this.client.logs.page(filter, after, 500));
      events.push(...page.items);
      after = page.next ?? undefined;
    } while (after);
    return events;
  }

  private storagePort(life) {
    const read = (prefix) => [...this.stored].filter(([key]) => key.startsWith(prefix));
    const store = ([key, value]) =>
      value === null ? this.stored.delete(key) : this.stored.set(key, value);
    const readNow = (prefix) => {
      const entries = read(prefix);
      for (const [key] of entries) this.keysRead.add(key);
      return entries;
    };
    // As on the command line, where a write is also atomic.
    const { onDemand } = this.options;
    return {
      read: async (prefix) => read(prefix),
      readNow: onDemand ? readNow : undefined,
      write: async (entries) => {
        this.world.clock.stir();
        for (const [key, value] of entries) {
          const fault = life.dead ? "die" : this.storageFault?.(key, value);
          if (fault === "die" && !life.dead) this.kill();
          if (fault) throw new Error("The write failed");
          if (!onDemand) store([key, value]);
        }
        if (onDemand) entries.forEach(store);
      },
    };
  }
}
