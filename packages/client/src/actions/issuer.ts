import { isExpired, Refusal, type GrantRecord } from "@smartlock/domain";
import type { Transaction } from "../storage/database";
import type { ActionContext } from "./context";
import { blankGrant, editGrant } from "./editGrant";
import { PinIndex } from "./pins";
import type { GrantDraft } from "./types";

/** Adds grants within one transaction, keeping track of who and which PINs each lock then has. */
export class Issuer {
  private readonly pins: PinIndex;
  private readonly holders = new Map<string, Map<string, GrantRecord>>();

  constructor(
    private readonly context: ActionContext,
    private readonly tx: Transaction
  ) {
    this.pins = new PinIndex(context);
  }

  /** The current grant on this lock of this person, or of their app account. */
  existing(
    lockId: string,
    draft: Pick<GrantDraft, "person_id" | "invite_email">
  ): GrantRecord | undefined {
    const holders = this.holdersOf(lockId);
    return (
      holders.get(draft.person_id ?? "") ??
      holders.get(draft.invite_email?.trim().toLowerCase() ?? "")
    );
  }

  issue(lockId: string, { person_id, credentials, ...changes }: GrantDraft): GrantRecord {
    const { context, pins } = this;
    const lock = context.ownedLock(lockId);
    if (lock.removing) throw new Refusal("removing", `${lock.name} is being removed.`);
    this.refuseSecond(lockId, { ...changes, person_id });
    const blank = { ...blankGrant(context, lockId, ""), ...(person_id && { person_id }) };
    blank.reach = context.links.connection() === "offline" ? "device" : "server";
    const options = { pins, isNew: true };
    const grant = editGrant(context, blank, { ...changes, add_credentials: credentials }, options);
    this.tx.save("grant", grant);
    this.note(this.holdersOf(lockId), grant);
    return grant;
  }

  /** An edit that revives a grant, or names another account, must not make a second current one. */
  checkEdit(before: GrantRecord, grant: GrantRecord): void {
    const now = this.context.now();
    if (isExpired(grant, now)) return;
    if (isExpired(before, now)) this.refuseSecond(grant.lock_id, grant);
    else if (grant.invite_email !== before.invite_email) {
      this.refuseSecond(grant.lock_id, { invite_email: grant.invite_email });
    } else return;
    this.note(this.holdersOf(grant.lock_id), grant);
  }

  private refuseSecond(
    lockId: string,
    holder: Pick<GrantDraft, "person_id" | "invite_email">
  ): void {
    const other = this.existing(lockId, holder);
    if (!other) return;
    const message = `${other.holder_name} already has access to ${this.context.ownedLock(lockId).name}. Edit that instead.`;
    throw new Refusal("already_has_access", message);
  }

  private holdersOf(lockId: string): Map<string, GrantRecord> {
    const known = this.holders.get(lockId);
    if (known) return known;
    const holders = new Map<string, GrantRecord>();
    for (const grant of this.context.db.tables.grant.ofLock(lockId)) this.note(holders, grant);
    this.holders.set(lockId, holders);
    return holders;
  }

  private note(holders: Map<string, GrantRecord>, grant: GrantRecord): void {
    if (grant.revoked || isExpired(grant, this.context.now())) return;
    holders.set(grant.person_id, grant);
    if (grant.invite_email) holders.set(grant.invite_email, grant);
  }
}
