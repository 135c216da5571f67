import { accept, pinSchema, Refusal, type GrantRecord, type Lock } from "@smartlock/domain";
import type { KeyContext } from "../keys/context";

/** The PINs on some locks, decrypted once for however many checks follow. */
export class PinIndex {
  private readonly byLock = new Map<string, Map<string, GrantRecord>>();

  constructor(
    private readonly context: KeyContext,
    private readonly exceptGrantIds: ReadonlySet<string> = new Set()
  ) {}

  /** An expired grant keeps its PIN, since it can be extended; a revoked one until the lock confirms. */
  on(lock: Lock): Map<string, GrantRecord> {
    const known = this.byLock.get(lock.id);
    if (known) return known;
    const pins = new Map<string, GrantRecord>();
    for (const grant of this.context.db.tables.grant.ofLock(lock.id)) {
      const pin =
        grant.held?.deleted || this.exceptGrantIds.has(grant.id)
          ? null
          : this.context.keyring.openPin(lock, grant);
      if (pin) pins.set(pin, grant);
    }
    this.byLock.set(lock.id, pins);
    return pins;
  }

  /** Returns the PIN in its clean form, or refuses it. */
  check(locks: Lock[], typed: string): string {
    const pin = accept(pinSchema, typed, "pin");
    for (const lock of locks) {
      const holder = this.on(lock).get(pin)?.holder_name;
      if (holder)
        throw new Refusal(
          "duplicate",
          `This PIN is already in use on ${lock.name}, by ${holder}.`,
          "pin"
        );
    }
    return pin;
  }

  claim(lock: Lock, typed: string, grant: GrantRecord): string {
    const pin = this.check([lock], typed);
    this.on(lock).set(pin, grant);
    return pin;
  }
}
