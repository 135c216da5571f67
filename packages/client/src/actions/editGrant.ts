import {
  accept,
  ALWAYS,
  amendSchedule,
  contactSchema,
  CREDENTIAL_LIMITS,
  credentialSchema,
  emailSchema,
  GRANT_COLUMNS,
  grantMethods,
  mergeGrants,
  personNameSchema,
  Refusal,
  ZERO_STAMP,
  type GrantField,
  type GrantRecord,
  type Lock,
} from "@smartlock/domain";
import { difference, isEqual, union } from "es-toolkit";
import type { KeyContext } from "../keys/context";
import { requireMethods } from "../rules/lockMethods";
import { restamp, withChangeTime } from "../rules/stamping";
import type { PinIndex } from "./pins";
import type { GrantChanges } from "./types";

/** A grant with every field at its default and unstamped, so that any real value wins over it. */
export function blankGrant(context: KeyContext, lockId: string, holderName: string): GrantRecord {
  const now = context.now();
  return {
    id: context.newId(),
    lock_id: lockId,
    person_id: context.newId(),
    holder_name: holderName,
    contact: null,
    code_enc: null,
    pin_length: null,
    ...ALWAYS,
    paused: false,
    invite_email: null,
    credentials: [],
    revoked: false,
    stamps: {
      holder: ZERO_STAMP,
      pin: ZERO_STAMP,
      schedule: ZERO_STAMP,
      paused: ZERO_STAMP,
      ble: ZERO_STAMP,
    },
    proofs: {},
    shared_at: null,
    changed_at: now,
    created_at: now,
    account_id: null,
    account_public_key: null,
    sealed_for: null,
    held: null,
    parked: false,
  };
}

const optional = (text: string | null): string | null => text?.trim() || null;

function withValues(
  context: KeyContext,
  lock: Lock,
  before: GrantRecord,
  changes: GrantChanges,
  pins: PinIndex
): GrantRecord {
  const grant = { ...before, paused: changes.paused ?? before.paused };
  if (changes.holder_name !== undefined)
    grant.holder_name = accept(personNameSchema, changes.holder_name, "holder_name");
  if (changes.contact !== undefined)
    grant.contact = accept(contactSchema.nullable(), optional(changes.contact), "contact");
  if (changes.invite_email !== undefined) {
    grant.invite_email = accept(emailSchema.nullable(), changes.invite_email, "invite_email");
  }
  if (grant.invite_email !== before.invite_email)
    [grant.account_id, grant.account_public_key] = [null, null];
  if (changes.pin !== undefined) {
    const pin = changes.pin === null ? null : pins.claim(lock, changes.pin, grant);
    if (pin !== context.keyring.openPin(lock, before)) {
      grant.code_enc = pin && pins.seal(lock, pin, before);
      grant.pin_length = pin?.length ?? null;
      grant.shared_at = null;
    }
  }
  if (changes.schedule) {
    Object.assign(grant, amendSchedule(before, changes.schedule, lock.time_zone));
  }
  const added = (changes.add_credentials ?? []).map((item) =>
    accept(credentialSchema, item, "credentials")
  );
  const removed = grant.credentials.filter(({ id }) => changes.remove_credentials?.includes(id));
  const credentials = [...added, ...removed.map((item) => ({ ...item, removed: true }))];
  return mergeGrants(grant, { ...grant, credentials });
}

/** Checks a change and stamps the fields that it alters. */
export function editGrant(
  context: KeyContext,
  before: GrantRecord,
  changes: GrantChanges,
  options: { pins: PinIndex; isNew?: boolean }
): GrantRecord {
  const lock = context.ownedLock(before.lock_id);
  const key = context.keyring.adminKey(lock);
  const grant = withValues(context, lock, before, changes, options.pins);
  if (grantMethods(grant).length === 0 && !changes.paused) {
    throw new Refusal("invalid", "Choose at least one method.", "methods");
  }
  requireMethods(lock, difference(grantMethods(grant), grantMethods(before)));
  const live = grant.credentials.filter(({ removed }) => !removed);
  if (
    changes.add_credentials?.length &&
    (live.length > CREDENTIAL_LIMITS.live || grant.credentials.length > CREDENTIAL_LIMITS.ever / 2)
  ) {
    const message = `One person can have ${CREDENTIAL_LIMITS.live} tags and fingers on a lock, and ${CREDENTIAL_LIMITS.ever / 2} over time.`;
    throw new Refusal("invalid", message, "credentials");
  }
  const altered = (Object.keys(GRANT_COLUMNS) as GrantField[]).filter((field) =>
    GRANT_COLUMNS[field].some((column) => !isEqual(grant[column], before[column]))
  );
  if (options.isNew)
    return restamp(context, key, grant, union(altered, ["holder", "schedule"]), null);
  const stamped = restamp(context, key, grant, altered, before);
  const reachesLock =
    altered.some((field) => field !== "holder") || !isEqual(grant.credentials, before.credentials);
  return reachesLock ? withChangeTime(context, stamped) : stamped;
}
