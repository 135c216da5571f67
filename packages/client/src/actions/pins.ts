import {
  accept,
  generatePin,
  isExpired,
  PIN_LENGTH,
  pinLengthFor,
  pinLengthProblem,
  pinLengthsAt,
  pinSchema,
  Refusal,
  type GrantRecord,
  type Lock,
} from "@smartlock/domain";
import { clamp, compact, memoize, once, union, uniqBy } from "es-toolkit";
import { sealSecret } from "../keys/personSecrets";
import { grantsInPlay, grantsInPlayOrHeld } from "../rules/grantsInPlay";
import type { ActionContext } from "./context";

type GrantsByPin = Map<string, GrantRecord[]>;

/** The PINs in the account, read once for however many checks follow. */
export class PinIndex {
  private readonly newGrantsAt = new Map<string, number>();

  readonly currentGrantsAt = memoize((lockId: string) => {
    const now = this.context.now();
    const grants = grantsInPlay(this.context, this.context.ownedLock(lockId));
    return grants.filter((grant) => !grant.revoked && !isExpired(grant, now)).length;
  });

  private readonly peopleWith = memoize((pin: string) =>
    this.context.db.tables.person.where("pin", sealSecret(this.context.keyring, pin))
  );

  /** A lock's past guests can be thousands, so those that `peopleWith` finds are not decrypted. */
  private readonly openedAt = memoize((lockId: string) => {
    const lock = this.context.ownedLock(lockId);
    const inPlay = grantsInPlayOrHeld(this.context, lock);
    const isWhole = inPlay.length === this.context.db.tables.grant.idsWith("lock", lockId).size;
    const unadopted = isWhole ? [] : this.unadopted().filter(({ lock_id }) => lock_id === lockId);
    return { pins: this.open(lock, union(inPlay, unadopted)), isWhole };
  });

  private readonly unadopted = once(() =>
    this.context.db.grantsWithoutPerson().filter(({ code_enc, revoked }) => code_enc && !revoked)
  );

  /** Of people who have no record yet, and those generated here. */
  private readonly otherPins = once(() => {
    const { keyring, ownedLock } = this.context;
    const distinct = uniqBy(this.unadopted(), ({ person_id, stamps }) => person_id + stamps.pin);
    return new Set(
      compact(distinct.map((grant) => keyring.openPin(ownedLock(grant.lock_id), grant)))
    );
  });

  constructor(private readonly context: ActionContext) {}

  /**
   * The grants that have each PIN on a lock. An expired grant keeps its PIN, since it can be extended.
   * A PIN that is revoked or replaced stays taken until the lock confirms.
   */
  on(lock: Lock): GrantsByPin {
    return this.open(lock, this.context.db.tables.grant.ofLock(lock.id));
  }

  /** Why these people could not have this PIN on these locks, or null. */
  problem(lockIds: string[], typed: string, personIds: string[]): string | null {
    try {
      const pin = accept(pinSchema, typed, "pin");
      for (const id of lockIds) this.refuseIfUnfit(this.context.ownedLock(id), pin, personIds);
      return null;
    } catch (error) {
      if (error instanceof Refusal) return error.message;
      throw error;
    }
  }

  /** Refuses the grant's PIN if that lock cannot take it, or someone else has it there. */
  claim(lock: Lock, grant: GrantRecord): void {
    const pin = this.context.keyring.openPin(lock, grant);
    if (!pin) return;
    this.refuseIfUnfit(lock, pin, [grant.person_id]);
    this.openedAt(lock.id).pins.set(pin, [grant]);
  }

  noteNewGrant(lockId: string): void {
    this.newGrantsAt.set(lockId, (this.newGrantsAt.get(lockId) ?? 0) + 1);
  }

  /**
   * A PIN that nobody in the account has. Without `length`, it is as long as the busiest lock needs.
   * Either gives way to what the locks can take.
   */
  generate(
    lockIds: string[],
    { length, minLength = PIN_LENGTH.min }: { length?: number; minLength?: number } = {}
  ): string {
    const { ports, ownedLock } = this.context;
    const isTaken = (pin: string): boolean =>
      this.otherPins().has(pin) ||
      this.peopleWith(pin).length > 0 ||
      lockIds.some((id) => this.grantsWith(ownedLock(id), pin).length > 0);
    const needed = lockIds.map((id) =>
      pinLengthFor(this.currentGrantsAt(id) + (this.newGrantsAt.get(id) ?? 1))
    );
    const wanted = length ?? Math.min(PIN_LENGTH.max, Math.max(minLength, ...needed));
    const matterLocks = lockIds.map((id) => ownedLock(id)).filter(({ hub }) => hub);
    const { min, max } = pinLengthsAt(matterLocks);
    // Where no length suits them all, saving the PIN names the lock that is in the way.
    const digits = matterLocks.length > 0 && min <= max ? clamp(wanted, min, max) : wanted;
    const pin = generatePin(ports.random, isTaken, digits);
    this.otherPins().add(pin);
    return pin;
  }

  private open(lock: Lock, grants: GrantRecord[]): GrantsByPin {
    const { keyring } = this.context;
    const pins: GrantsByPin = new Map();
    for (const grant of grants.filter(({ held }) => !held?.deleted)) {
      for (const pin of compact([
        keyring.openPin(lock, grant),
        ...keyring.replacedPins(lock, grant).keys(),
      ])) {
        pins.set(pin, [...(pins.get(pin) ?? []), grant]);
      }
    }
    return pins;
  }

  /** As `on(lock).get(pin)`, with the PINs claimed here. */
  private grantsWith(lock: Lock, pin: string): GrantRecord[] {
    const { pins, isWhole } = this.openedAt(lock.id);
    const others = (isWhole ? [] : this.peopleWith(pin))
      .flatMap(({ id }) => this.context.db.tables.grant.ofPerson(id))
      .filter(({ lock_id }) => lock_id === lock.id);
    return [pins, this.open(lock, others)].flatMap((each) => each.get(pin) ?? []);
  }

  private refuseIfUnfit(lock: Lock, pin: string, personIds: string[]): void {
    const wrongLength = pinLengthProblem(lock, pin.length);
    if (wrongLength) throw new Refusal("unsupported", wrongLength, "pin");
    const holder = this.grantsWith(lock, pin).find(
      ({ person_id }) => !personIds.includes(person_id)
    );
    if (!holder) return;
    const isEnded = holder.revoked || this.context.keyring.openPin(lock, holder) !== pin;
    const why = isEnded ? " The lock has not confirmed its removal." : "";
    const message = `This PIN is already in use on ${lock.name}, by ${holder.holder_name}.${why}`;
    throw new Refusal("duplicate", message, "pin");
  }
}
