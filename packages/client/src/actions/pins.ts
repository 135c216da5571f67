import {
  accept,
  isExpired,
  pinLengthFor,
  pinSchema,
  Refusal,
  type GrantRecord,
  type Lock,
} from "@smartlock/domain";
import type { KeyContext } from "../keys/context";

/** How long a generated PIN must be on this lock, once one more person has access to it. */
export function pinLengthAt(context: KeyContext, lockId: string): number {
  const now = context.now();
  const grants = context.db.tables.grant.ofLock(lockId);
  return pinLengthFor(
    grants.filter((grant) => !grant.revoked && !isExpired(grant, now)).length + 1
  );
}

/** The PINs on some locks, decrypted once for however many checks follow. */
export class PinIndex {
  private readonly byLock = new Map<string, Map<string, GrantRecord>>();

  constructor(
    private readonly context: KeyContext,
    private readonly exceptGrantIds: ReadonlySet<string> = new Set()
  ) {}

  /**
   * An expired grant keeps its PIN, since it can be extended. A PIN that is revoked or replaced stays
   * taken until the lock confirms.
   */
  on(lock: Lock): Map<string, GrantRecord> {
    const known = this.byLock.get(lock.id);
    if (known) return known;
    const pins = new Map<string, GrantRecord>();
    for (const grant of this.context.db.tables.grant.ofLock(lock.id)) {
      if (grant.held?.deleted || this.exceptGrantIds.has(grant.id)) continue;
      for (const pin of this.replaced(lock, grant).keys()) if (!pins.has(pin)) pins.set(pin, grant);
      const pin = this.context.keyring.openPin(lock, grant);
      if (pin) pins.set(pin, grant);
    }
    this.byLock.set(lock.id, pins);
    return pins;
  }

  /** Returns the PIN in its clean form, or refuses it. */
  check(locks: Lock[], typed: string): string {
    const pin = accept(pinSchema, typed, "pin");
    for (const lock of locks) {
      const holder = this.on(lock).get(pin);
      if (!holder) continue;
      const isEnded = holder.revoked || this.replaced(lock, holder).has(pin);
      const until = isEnded ? ", until the lock syncs" : "";
      const message = `This PIN is already in use on ${lock.name}, by ${holder.holder_name}${until}.`;
      throw new Refusal("duplicate", message, "pin");
    }
    return pin;
  }

  claim(lock: Lock, typed: string, grant: GrantRecord): string {
    const pin = this.check([lock], typed);
    this.on(lock).set(pin, grant);
    return pin;
  }

  /** A PIN that comes back keeps its sealed form, by which the server too can tell that it is the same. */
  seal(lock: Lock, pin: string, grant: GrantRecord): string {
    return this.replaced(lock, grant).get(pin) ?? this.context.keyring.sealPin(lock, grant.id, pin);
  }

  /** The grant's earlier PINs that the lock may still hold, each with its sealed form. */
  private replaced(lock: Lock, grant: GrantRecord): Map<string, string> {
    const sealed = (grant.earlier ?? []).flatMap(({ values }) => values?.code_enc ?? []);
    return new Map(
      sealed.flatMap((code_enc) => {
        const pin = this.context.keyring.openPin(lock, { ...grant, code_enc });
        return pin ? [[pin, code_enc] as const] : [];
      })
    );
  }
}
