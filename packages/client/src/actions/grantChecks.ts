import {
  appUserOf,
  CREDENTIAL_LIMITS,
  isExpired,
  lockCan,
  Refusal,
  type GrantRecord,
  type Lock,
} from "@smartlock/domain";
import { memoize } from "es-toolkit";
import type { KeyContext } from "../keys/context";
import { refuseUntilKeyIsChanged } from "../rules/lostKeys";
import { grantsInPlay } from "../rules/grantsInPlay";
import type { PinIndex } from "./pins";

/** What each lock must be able to take, checked for every grant that one transaction changes. */
export class GrantChecks {
  private readonly appUsersAt = memoize((lockId: string) =>
    grantsInPlay(this.context, this.context.ownedLock(lockId)).filter((grant) =>
      this.currentAppUser(grant)
    )
  );

  constructor(
    private readonly context: KeyContext,
    private readonly pins: PinIndex
  ) {}

  /** Refuses only what the change adds, so that access can always be paused or ended. */
  check(before: GrantRecord | undefined, grant: GrantRecord): void {
    if (grant.revoked) return;
    const lock = this.context.ownedLock(grant.lock_id);
    if (!before) refuseUntilKeyIsChanged(this.context.keyring, lock);
    const gainsPin = grant.code_enc !== before?.code_enc || (before.pin_off && !grant.pin_off);
    if (gainsPin) this.pins.claim(lock, grant);
    if (this.currentAppUser(grant) !== this.currentAppUser(before)) this.claimAppUser(lock, grant);
    if (grant.once && !before?.once && !lockCan(lock, "once")) {
      throw new Refusal("unsupported", `${lock.name} does not take one-time access.`, "once");
    }
    if (liveCredentials(grant) > Math.max(CREDENTIAL_LIMITS.live, liveCredentials(before))) {
      const message = `One person can have ${CREDENTIAL_LIMITS.live} tags and fingers on a lock.`;
      throw new Refusal("invalid", message, "credentials");
    }
  }

  private currentAppUser(grant: GrantRecord | undefined): string | null {
    return grant && !grant.revoked && !isExpired(grant, this.context.now())
      ? appUserOf(grant)
      : null;
  }

  private claimAppUser(lock: Lock, grant: GrantRecord): void {
    const email = this.currentAppUser(grant);
    if (!email) return;
    const others = this.appUsersAt(lock.id);
    const other = others.find(
      (each) => each.invite_email === email && each.person_id !== grant.person_id
    );
    if (other) {
      const message = `${other.holder_name} already has access to ${lock.name}. Edit that instead.`;
      throw new Refusal("already_has_access", message);
    }
    others.push(grant);
  }
}

function liveCredentials(grant: GrantRecord | undefined): number {
  return grant?.credentials.filter(({ removed }) => !removed).length ?? 0;
}
