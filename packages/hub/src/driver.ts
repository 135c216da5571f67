/** All that the hub needs of a lock on sale. Matter implements it; another radio could too. */
import type { DenialReason } from "@smartlock/domain";
import type { CommissioningProblem } from "@smartlock/protocol";

/** The lock answered, and did not do it. After any other error, it may have. */
export class LockRefusal extends Error {
  override name = "LockRefusal";
}

/** Null if the lock answered no. Any other failure is passed on. */
export function unlessRefused<T>(command: Promise<T>): Promise<T | null> {
  return command.catch((error: unknown) => {
    if (error instanceof LockRefusal) return null;
    throw error;
  });
}

export class CommissioningFailure extends Error {
  override name = "CommissioningFailure";
  constructor(
    readonly problem: CommissioningProblem,
    cause?: unknown
  ) {
    super(`The lock could not be added: ${problem}`, { cause });
  }
}

/** What the lock last said of itself. */
export interface LockFacts {
  model: string;
  firmware: string;
  serial: string;
  batteryPct: number | null;
  open: boolean | null;
  /** Null if it takes no PINs. */
  pins: { slots: number; minDigits: number; maxDigits: number } | null;
  /** It locks and unlocks only for a command that carries one of its PINs. */
  needsPinToMove: boolean;
}

/** One entry of the lock's own table. Its PIN cannot be read back. */
export interface LockUser {
  slot: number;
  /** Differs, as far as the lock lets that be seen, once the slot holds someone else. */
  identity: string;
  name: string;
  /** `altered` is one that the hub made, and that another app has disabled or restricted. */
  origin: "hub" | "altered" | "other_app";
}

export interface DoorEvent {
  /** Rises with each event. One may come again after a restart of the hub. */
  number: bigint;
  /** `now`, the lock's own time for an event that is told late, or null if it has none. */
  at: "now" | number | null;
  source: "keypad" | "hub" | "other_app" | "manual";
  move: "unlock" | "lock";
  slot: number | null;
  denial: DenialReason | null;
}

export interface LockObserver {
  /** `isConnected` has changed. */
  connection(): void;
  factsChanged(): void;
  /** The table may differ from what the answered commands have left, at this slot or anywhere. */
  usersChanged(slot: number | null): void;
  event(event: DoorEvent): void;
  /** The lock restarted, and lost any events that it had not told. */
  restarted(number: bigint): void;
}

/** Every call ends within its own deadline, and is not sent again after that. */
export interface LockDriver {
  isConnected(): boolean;
  facts(): LockFacts;
  observe(observer: LockObserver): void;
  listUsers(): Promise<LockUser[]>;
  /** One write: a new user whose PIN opens at any time. */
  addPin(code: string): Promise<LockUser>;
  clearUser(slot: number): Promise<void>;
  /** Resolves once the bolt has moved. */
  moveBolt(move: "unlock" | "lock", pin: string | null, withinMs: number): Promise<void>;
  /** Gives up the hub's right to manage the lock. */
  leave(): Promise<void>;
}

/** The locks that the hub may manage, each named by a node id. */
export interface LockNetwork {
  drivers(): ReadonlyMap<string, LockDriver>;
  /** Observe the drivers first, or the events that the locks have kept are missed. */
  start(): Promise<void>;
  /** Rejects with a CommissioningFailure. */
  commission(
    code: string,
    address?: { host: string; port: number }
  ): Promise<{ node: string; certified: boolean }>;
  close(): Promise<void>;
}
