import type { ChangeNotificationService, ClientNode, Endpoint } from "@matter/main";
import { DoorLockClient } from "@matter/main/behaviors/door-lock";
import { DoorLock } from "@matter/main/clusters/door-lock";
import { Status, StatusResponseError } from "@matter/main/types";
import { toUtf8 } from "@smartlock/protocol";
import { delay, isEqual, range, withTimeout } from "es-toolkit";
import {
  LockRefusal,
  type LockDriver,
  type LockFacts,
  type LockObserver,
  type LockUser,
} from "../driver";
import { describeOperation, type Operation } from "./doorEvents";
import { doorOf, readFacts } from "./facts";
import { hubsUser, pinIndexesOf, toLockUser } from "./users";

const COMMAND_MS = 10_000;
/** A command that got no answer may wait this long in a router for a sleeping lock. */
const LATE_COMMAND_MS = 120_000;
const BOLT_POLL_MS = 500;
const ALL_USERS = 0xfffe;

const commandsOf = (door: Endpoint) => door.commandsOf(DoorLockClient);
type Commands = ReturnType<typeof commandsOf>;
type CommandOptions = Parameters<Commands["getUser"]>[1];

/** One lock's Door Lock cluster. */
export class MatterDriver implements LockDriver {
  private readonly ownFabric: number;
  private observer: LockObserver | null = null;
  private knownFacts: LockFacts;
  /** By user. PINs are numbered apart from users, and the sender picks the number. */
  private pinIndexes = new Map<number, number[]>();
  private lastUnansweredAt = -Infinity;

  constructor(private readonly node: ClientNode) {
    this.ownFabric = node.state.commissioning.fabricIndexOnPeer!;
    this.knownFacts = readFacts(node);
    node.lifecycle.connectionStateChanged.on(() => {
      this.refreshFacts();
      this.observer?.connection();
    });
  }

  isConnected(): boolean {
    return this.node.lifecycle.isConnected;
  }

  facts(): LockFacts {
    return this.knownFacts;
  }

  observe(observer: LockObserver): void {
    this.observer = observer;
  }

  async listUsers(): Promise<LockUser[]> {
    if (!this.knownFacts.pins) return this.readBolt(COMMAND_MS).then(() => []);
    const users: DoorLock.GetUserResponse[] = [];
    for (let userIndex = 1, last = 0; userIndex > last;) {
      const user = await this.send((door, options) => door.getUser({ userIndex }, options));
      if (user.userStatus) users.push(user);
      [last, userIndex] = [userIndex, user.nextUserIndex ?? 0];
    }
    this.pinIndexes = new Map(users.map((user) => [user.userIndex, pinIndexesOf(user)]));
    return users.map((user) => toLockUser(user, this.ownFabric));
  }

  async addPin(code: string): Promise<LockUser> {
    const taken = [...this.pinIndexes.values()].flat();
    const credentialIndex = range(1, taken.length + 2).find((index) => !taken.includes(index))!;
    // Without a user index the lock makes the user too, so no half of this is ever left behind.
    const request = {
      operationType: DoorLock.DataOperationType.Add,
      credential: { credentialType: DoorLock.CredentialType.Pin, credentialIndex },
      credentialData: toUtf8(code),
      userIndex: null,
      userStatus: DoorLock.UserStatus.OccupiedEnabled,
      userType: DoorLock.UserType.UnrestrictedUser,
    };
    const { status, userIndex } = await this.send((door, options) =>
      door.setCredential(request, options)
    );
    if (status !== Status.Success) throw new LockRefusal(`The lock answered ${status}`);
    if (userIndex === null) throw new Error("The lock did not say where it put the PIN");
    this.pinIndexes.set(userIndex, [credentialIndex]);
    return hubsUser(userIndex, [credentialIndex]);
  }

  async clearUser(userIndex: number): Promise<void> {
    await this.send((door, options) => door.clearUser({ userIndex }, options));
    this.pinIndexes.delete(userIndex);
  }

  async moveBolt(move: "unlock" | "lock", pin: string | null, withinMs: number): Promise<void> {
    const deadline = performance.now() + withinMs;
    const request = pin === null ? {} : { pinCode: toUtf8(pin) };
    await this.send((door, options) => door[`${move}Door`](request, options), withinMs);
    const { Locked, Unlocked, Unlatched } = DoorLock.LockState;
    const arrived: unknown[] = move === "lock" ? [Locked] : [Unlocked, Unlatched];
    // A lock may answer as its motor starts, and then jam.
    while (!arrived.includes(await this.readBolt(deadline - performance.now()))) {
      if (deadline - performance.now() < 2 * BOLT_POLL_MS) throw new LockRefusal("It did not move");
      await delay(BOLT_POLL_MS);
    }
  }

  leave(): Promise<void> {
    return withTimeout(() => this.node.decommission(), COMMAND_MS);
  }

  /** Takes what the library reports of this lock's node. */
  receive(change: ChangeNotificationService.Change): void {
    if (change.kind === "update") this.refreshFacts();
    if (change.kind !== "event") return;
    const { event, number, payload } = change;
    if (event.name === "StartUp") this.observer?.restarted(number);
    if (event.name === "LockUserChange") {
      const mayBeLate = performance.now() - this.lastUnansweredAt < LATE_COMMAND_MS;
      const { fabricIndex, userIndex } = payload as unknown as DoorLock.LockUserChangeEvent;
      const slot = userIndex === ALL_USERS ? null : userIndex;
      if (mayBeLate || fabricIndex !== this.ownFabric) this.observer?.usersChanged(slot);
    }
    if (event.name !== "LockOperation" && event.name !== "LockOperationError") return;
    const operation = describeOperation(payload as unknown as Operation, this.ownFabric);
    const ownTime = change.timestampKind.startsWith("epoch") ? change.resolvedTimestamp : null;
    const at = this.isConnected() ? "now" : (ownTime ?? null);
    if (operation) this.observer?.event({ ...operation, number, at });
  }

  private refreshFacts(): void {
    const facts = this.isConnected() ? readFacts(this.node) : this.knownFacts;
    if (isEqual(facts, this.knownFacts)) return;
    this.knownFacts = facts;
    this.observer?.factsChanged();
  }

  private async readBolt(withinMs: number): Promise<unknown> {
    const read = () => doorOf(this.node)!.getStateOf(DoorLockClient, ["lockState"]);
    return (await withTimeout(read, withinMs)).lockState;
  }

  private async send<T>(
    command: (door: Commands, options: CommandOptions) => Promise<T>,
    withinMs = COMMAND_MS
  ): Promise<T> {
    // Without this the library keeps the command, and an unlock opens the door when the lock is back.
    const options = { abort: AbortSignal.timeout(Math.floor(withinMs)) } as CommandOptions;
    try {
      return await command(commandsOf(doorOf(this.node)!), options);
    } catch (cause) {
      const status = StatusResponseError.of(cause)?.code;
      const isAnswer = status !== undefined && status !== Status.Busy && status !== Status.Timeout;
      if (isAnswer) throw new LockRefusal(`The lock answered ${status}`);
      this.lastUnansweredAt = performance.now();
      throw cause;
    }
  }
}
