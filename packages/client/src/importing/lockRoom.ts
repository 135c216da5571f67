import {
  firstCrowdedAt,
  firstFew,
  isExpired,
  pinLengthProblem,
  pinLengthsAt,
  Refusal,
  type Schedule,
} from "@smartlock/domain";
import { requireMethods } from "../rules/lockMethods";
import type { ClientState, LockView } from "../views/state";
import { append } from "./collections";

/** Stays with the same `pin` share a slot of a Matter lock. */
interface Stay {
  pin: string;
  schedule: Schedule;
}

/** What each lock can take, and how much of that the saved grants and the planned rows use. */
export class LockRoom {
  private readonly stays = new Map<string, Stay[]>();

  constructor(
    private readonly locks: ClientState["locks"],
    private readonly now: number
  ) {}

  add(lockIds: string[], stay: Stay): void {
    for (const id of lockIds) append(this.stays, id, stay);
  }

  countAt(lockId: string): number {
    return this.stays.get(lockId)?.length ?? 0;
  }

  /** Refuses a PIN that one of the locks cannot take. Null stands for one yet to be generated. */
  requireFit(pin: string | null, lockIds: string[]): void {
    const locks = this.withIds(lockIds);
    const length = pin?.length ?? pinLengthsAt(locks).min;
    for (const lock of locks) {
      requireMethods(lock, ["pin"]);
      const problem = pinLengthProblem(lock, length);
      if (problem) throw new Refusal("unsupported", problem);
    }
  }

  warnings(lockIds: string[], schedule: Schedule): string[] {
    const full = this.withIds(lockIds)
      .filter((lock) => this.isOverfull(lock, schedule))
      .map(({ name }) => name);
    if (full.length === 0) return [];
    return [
      `Lock storage full at ${firstFew(full, 1)}: the PINs that start last wait for a free slot.`,
    ];
  }

  /** A hub gives a Matter lock each PIN only when it is needed. */
  private isOverfull({ id, capacity, hub }: LockView, schedule: Schedule): boolean {
    if (this.countAt(id) <= capacity) return false;
    if (!hub) return true;
    const start = Math.max(this.now, schedule.valid_from ?? 0);
    const meanwhile = this.stays
      .get(id)!
      .filter(
        (other) =>
          !isExpired(other.schedule, start) && !isExpired(schedule, other.schedule.valid_from ?? 0)
      );
    return firstCrowdedAt(meanwhile, capacity, start) !== null;
  }

  private withIds(lockIds: string[]): LockView[] {
    return lockIds.flatMap((id) => this.locks.get(id) ?? []);
  }
}
