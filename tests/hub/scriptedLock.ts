import { sleep } from "@smartlock/protocol";
import { onTestFinished } from "vitest";
import { CommissioningFailure, LockRefusal } from "../../packages/hub/src/driver";
import { World } from "../support/world";
import { HubOnSite } from "./hubOnSite";

export const PAIRING_CODE = "34970112332";
const DEADLINE_MS = 10_000;

/** A lock behind the driver's interface, in virtual time, with the faults that a real one has. */
export class ScriptedLock {
  users = new Map();
  commands = [];
  open = false;
  isCommissioned = false;
  commandMs = 20;
  commissioningMs = 8000;
  /** Asked for each command: `lost`, `reply_lost`, `late`, `refused` or nothing. */
  fault = (_command) => undefined;
  private hasLink = true;
  private observer = null;
  private events = [];
  private made = 0;

  constructor(
    private readonly clock,
    public slots = 10,
    public maxDigits = 8
  ) {}

  get writes() {
    return this.commands.filter((name) => name !== "list");
  }

  opensFor(code) {
    return [...this.users.values()].find((user) => user.code === code && user.origin !== "altered");
  }

  keypad(code) {
    const user = this.opensFor(code);
    const denial = user ? null : "unknown_credential";
    const number = BigInt(this.events.length);
    const event = { number, source: "keypad", move: "unlock", slot: user?.slot ?? null, denial };
    this.events.push({ ...event, at: this.clock.now() });
    if (this.hasLink) this.observer?.event({ ...event, at: "now" });
    return !!user;
  }

  setLink(hasLink) {
    if (hasLink === this.hasLink) return;
    if (hasLink) for (const event of this.events) this.observer?.event(event);
    this.hasLink = hasLink;
    this.observer?.connection();
  }

  /** As another administrator, or with a command that was given up on. */
  changeUnasked(change) {
    change();
    if (this.hasLink) this.observer?.usersChanged(null);
  }

  add(code, origin = "other_app", name = "") {
    const isTaken = [...this.users.values()].some((user) => user.code === code);
    if (isTaken || code.length > this.maxDigits || this.users.size >= this.slots) return null;
    let slot = 1;
    while (this.users.has(slot)) slot++;
    const user = { slot, identity: `user ${++this.made}`, name, origin };
    this.users.set(slot, { ...user, code });
    return user;
  }

  network = async () => ({
    drivers: () => new Map(this.isCommissioned ? [["node", this.driver]] : []),
    start: async () => {
      if (this.hasLink) for (const event of this.events) this.observer?.event(event);
    },
    commission: async (code) => {
      if (this.commissioningMs) await sleep(this.clock, this.commissioningMs);
      if (code !== PAIRING_CODE || this.isCommissioned) throw new CommissioningFailure("not_found");
      this.isCommissioned = this.hasLink = true;
      return { node: "node", certified: true };
    },
    close: async () => void (this.observer = null),
  });

  private driver = {
    isConnected: () => this.hasLink && this.isCommissioned,
    facts: () => ({
      ...{ model: "Test lock", firmware: "1", serial: "1", batteryPct: null, open: this.open },
      pins: { slots: this.slots, minDigits: 4, maxDigits: this.maxDigits },
      needsPinToMove: false,
    }),
    observe: (observer) => (this.observer = observer),
    listUsers: () =>
      this.send("list", () => [...this.users.values()].map(({ code, ...user }) => user)),
    addPin: (code) => this.send("add", () => this.add(code, "hub")),
    clearUser: (slot) => this.send("clear", () => void this.users.delete(slot)),
    moveBolt: (move) => this.send(move, () => void (this.open = move === "unlock")),
    leave: () => this.send("leave", () => void (this.isCommissioned = false)),
  };

  private async send(name, command) {
    this.commands.push(name);
    if (this.commandMs) await sleep(this.clock, this.commandMs);
    const fault = this.hasLink ? this.fault(name) : "lost";
    const result = !fault || fault === "reply_lost" ? command() : null;
    if (fault === "refused" || (!fault && result === null)) throw new LockRefusal();
    if (!fault) return result;
    await sleep(this.clock, DEADLINE_MS);
    if (fault === "late") this.clock.after(5000, () => this.changeUnasked(command));
    throw new Error("No answer");
  }
}

/** An owner with no Bluetooth, a linked hub, and a lock that is yet to be paired. */
export async function hubScene({ slots, maxDigits, ...options } = {}) {
  const world = await World.create(options);
  onTestFinished(() => world.close());
  const owner = await world.phone("owner@example.com", {
    timeZone: "UTC",
    radio: { state: "off" },
  });
  const door = new ScriptedLock(world.clock, slots, maxDigits);
  const hub = await (await new HubOnSite(world, door.network).start()).linkTo(owner);
  return { world, owner, door, hub };
}

export async function pairedHubScene(options = {}) {
  const scene = await hubScene(options);
  return { ...scene, lock: await scene.hub.pair(scene.owner, PAIRING_CODE) };
}
