import { appUserOf, type GrantIntent } from "@smartlock/domain";
import { notFound } from "../common/errors";
import { findAppUserGrants } from "../queries/grants";
import { findHelpedGroups } from "../queries/helpedGroups";
import { findLock, type StoredLock } from "../queries/locks";
import type { Session } from "../queries/sessions";
import type { Db } from "../storage/tables";

/** Who asks. */
export type Caller = Pick<Session, "account_id" | "email">;

/** The fields of a record that give someone a role in it. */
interface Guarded {
  owner_id?: string;
  from_id?: string;
  to_id?: string;
  helper_email?: string;
  grants?: Pick<GrantIntent, "invite_email" | "ble_off" | "revoked">[];
}

const ROLES = {
  owner: (caller, { owner_id }) => owner_id === caller.account_id,
  appUser: (caller, { grants = [] }) =>
    grants.some((grant) => appUserOf(grant) === caller.email && !grant.revoked),
  revokedAppUser: (caller, { grants = [] }) =>
    grants.some((grant) => appUserOf(grant) === caller.email && grant.revoked),
  helper: (caller, { helper_email }) => helper_email === caller.email,
  sender: (caller, { from_id }) => from_id === caller.account_id,
  recipient: (caller, { to_id }) => to_id === caller.account_id,
} satisfies Record<string, (caller: Caller, record: Guarded) => boolean>;

/** The roles that may take each action. The word before the dot names the record in a refusal. */
const PERMISSIONS = {
  /** With its grants and events. */
  "lock.read": ["owner"],
  /** With its grants, keys and gateway link. */
  "lock.edit": ["owner"],
  "lock.transfer": ["owner"],
  "lock.carryFrames": ["owner", "appUser", "helper"],
  "lock.uploadReports": ["owner", "appUser", "revokedAppUser", "helper"],
  /** A revoked app user is let this far to be told why the unlock is refused. */
  "lock.requestUnlock": ["owner", "appUser", "revokedAppUser"],
  "lock.unlockWithoutGrant": ["owner"],
  "lock.leave": ["appUser", "revokedAppUser"],
  "access.read": ["appUser", "revokedAppUser"],
  "group.edit": ["owner"],
  "helper.edit": ["owner"],
  "round.leave": ["helper"],
  "gateway.edit": ["owner"],
  "transfer.offer": ["sender"],
  "transfer.answer": ["recipient"],
} satisfies Record<`${string}.${string}`, (keyof typeof ROLES)[]>;

export type Action<Kind extends string = string> = Extract<
  keyof typeof PERMISSIONS,
  `${Kind}.${string}`
>;

/** The one function that decides who may do what. */
export function isAllowed(caller: Caller, action: Action, record: Guarded): boolean {
  return PERMISSIONS[action].some((role) => ROLES[role](caller, record));
}

/** Returns the record. Someone else's is refused in the same words as a missing one. */
export function authorise<Found extends Guarded>(
  caller: Caller,
  action: Action,
  record: Found | undefined
): Found {
  if (record && isAllowed(caller, action, record)) return record;
  throw notFound(action.split(".")[0]!);
}

export async function authorisedLock(
  db: Db,
  caller: Caller,
  action: Action<"lock">,
  id: string,
  grants: GrantIntent[] = []
): Promise<StoredLock> {
  const lock = await findLock(db, id);
  if (lock && isAllowed(caller, action, { owner_id: lock.record.owner_id, grants })) return lock;
  const isHelper = lock && (await helpsWith(db, caller, lock));
  return authorise(caller, action, isHelper ? { lock, helper_email: caller.email } : undefined)
    .lock;
}

async function helpsWith(db: Db, { email }: Caller, { record }: StoredLock): Promise<boolean> {
  const groups = await findHelpedGroups(db, record.owner_id, email);
  return groups.some(({ id }) => id === record.group_id);
}

/** For the actions that app users may take too. `grants` are the caller's own on this lock. */
export async function authorisedLockAndGrants(
  db: Db,
  caller: Caller,
  action: Action<"lock">,
  id: string
): Promise<{ lock: StoredLock; grants: GrantIntent[] }> {
  const grants = await findAppUserGrants(db, id, caller.email);
  return { lock: await authorisedLock(db, caller, action, id, grants), grants };
}
