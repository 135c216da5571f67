import { hardwareIdSchema, MATTER_ID_PREFIX } from "@smartlock/domain";
import { Journal, type Cell } from "@smartlock/firmware";
import { hashSecret, toHex, type HubOrder, type HubResult } from "@smartlock/protocol";
import { z } from "zod";
import type { LockDriver, LockNetwork } from "./driver";
import type { HubPorts } from "./ports";
import { StandIn } from "./standIn/standIn";

export type CommissionOrder = Extract<HubOrder, { op: "commission" }>;

/** The hub's stand-ins, each tied to one lock of the network. */
export class Locks {
  /** By hardware ID. A removed lock's stays, to repeat the receipt of its wipe. */
  readonly standIns = new Map<string, StandIn>();
  onChange = (_hardwareId: string): void => {};
  private readonly journal: Journal;
  private readonly ids: Cell<string[]>;
  /** Stored before a lock hears of the hub, so that a kill leaves no lock that nobody can pair. */
  private readonly lastCodeHash: Cell<string | null>;
  private network: LockNetwork | null = null;

  constructor(
    private readonly ports: HubPorts,
    private readonly hubId: string
  ) {
    this.journal = new Journal(ports.flashOf("locks"), []);
    this.ids = this.journal.cell("ids", z.array(hardwareIdSchema), () => []);
    this.lastCodeHash = this.journal.cell("last_code_hash", z.string().nullable(), () => null);
    this.journal.transact(() => {});
    for (const id of this.ids.get()) this.load(id);
  }

  async start(): Promise<void> {
    if (this.lastCodeHash.get() !== null) await this.openNetwork();
  }

  /** One at a time. Rejects with a CommissioningFailure. */
  async commission({ code, address }: CommissionOrder): Promise<HubResult> {
    const code_hash = hashSecret(JSON.stringify([this.hubId, code, address]));
    const sameCode = [...this.standIns].filter(
      ([, { binding }]) => binding.code_hash === code_hash
    );
    for (const [hardware_id, standIn] of sameCode) {
      if (await standIn.lockAnswers()) return { t: "commissioned", hardware_id, known: true };
    }
    const network = this.network ?? (await this.openNetwork());
    this.journal.transact(() => this.lastCodeHash.set(code_hash));
    const { node, certified } = await network.commission(code, address);
    for (const standIn of this.standIns.values())
      if (standIn.binding.node === node) standIn.detach();
    const driver = network.drivers().get(node)!;
    const { serial } = driver.facts();
    // The same lock after a factory reset, which gets its PINs back.
    const hardware_id =
      sameCode.find(([, { binding }]) => binding.serial === serial)?.[0] ?? this.add();
    this.standIns.get(hardware_id)!.attach(driver, { node, certified, serial, code_hash });
    this.ports.log(`${hardware_id}: added ${driver.facts().model}`);
    return { t: "commissioned", hardware_id, known: false };
  }

  async close(): Promise<void> {
    for (const standIn of this.standIns.values()) standIn.stop();
    await this.network?.close();
  }

  private async openNetwork(): Promise<LockNetwork> {
    const network = (this.network = await this.ports.openNetwork(this.ports.flashOf("network")));
    const unclaimed = new Map<string, LockDriver>(network.drivers());
    for (const standIn of this.standIns.values()) {
      const node = standIn.binding.node ?? "";
      const driver = unclaimed.get(node);
      if (driver) standIn.attach(driver);
      else standIn.detach();
      unclaimed.delete(node);
    }
    const code_hash = this.lastCodeHash.get() ?? "";
    for (const [node, driver] of unclaimed) {
      const binding = { node, certified: false, serial: driver.facts().serial, code_hash };
      this.standIns.get(this.add())!.attach(driver, binding);
    }
    await network.start();
    return network;
  }

  private add(): string {
    const id = MATTER_ID_PREFIX + toHex(this.ports.random(4)).toUpperCase();
    this.journal.transact(() => this.ids.set([...this.ids.get(), id]));
    this.load(id);
    return id;
  }

  private load(hardwareId: string): void {
    const { clock, random, flashOf, log } = this.ports;
    const standIn = new StandIn({
      ...{ hardwareId, hubId: this.hubId, clock, random, flash: flashOf(hardwareId) },
      onChange: () => this.onChange(hardwareId),
      onError: (error) => log(`${hardwareId}: ${String(error)}`),
    });
    this.standIns.set(hardwareId, standIn);
  }
}
