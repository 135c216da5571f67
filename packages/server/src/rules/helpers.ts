import { isReset, type Helper, type Round, type RoundStop } from "@smartlock/domain";
import { omit, pick, uniq } from "es-toolkit";
import { ACCOUNT_LIMITS } from "../common/limits";
import { findAccountsBy, loadAccount } from "../queries/accounts";
import { findHelpedGroups } from "../queries/helpedGroups";
import {
  endCurrentHelpers,
  locksWithFrames,
  type HelperRow,
  type Parties,
} from "../queries/helpers";
import { findLocks, type StoredLock } from "../queries/locks";
import type { Db } from "../storage/tables";
import type { Write } from "../storage/write";
import { announce } from "./announce";

export async function endHelpers(
  write: Write,
  parties: Parties,
  by: NonNullable<Helper["ended_by"]>
): Promise<void> {
  await announce(write, {
    type: "helpers",
    helpers: await endCurrentHelpers(write.db, parties, by),
  });
}

/** As their owner sees them. */
export async function describeHelpers(db: Db, helpers: HelperRow[]): Promise<Helper[]> {
  const accounts = await findAccountsBy(
    db,
    "email",
    helpers.map(({ email }) => email)
  );
  const registered = new Set(accounts.map(({ email }) => email));
  return helpers.map((helper) => ({
    ...omit(helper, ["owner_id"]),
    has_account: registered.has(helper.email),
  }));
}

/** Whether a phone can deliver this lock's parked frames, and no gateway is about to. */
function needsVisit({ record, online }: StoredLock): boolean {
  return !record.hub && !isReset(record) && (!online || record.delivery_failed);
}

export async function readRound(db: Db, ownerId: string, email: string): Promise<Round> {
  const groups = await findHelpedGroups(db, ownerId, email);
  if (groups.length === 0) return { id: ownerId, owner_name: "", groups: [], stops: [] };
  const names = new Map(groups.map(({ id, name }) => [id, name]));
  const waiting = await locksWithFrames(db, ownerId, [...names.keys()], ACCOUNT_LIMITS.roundStops);
  const locks = await findLocks(
    db,
    waiting.map(({ lock_id }) => lock_id)
  );
  const stops = waiting.flatMap(({ lock_id, count, newest }): RoundStop[] => {
    const lock = locks.get(lock_id);
    if (!lock || !needsVisit(lock)) return [];
    const { record } = lock;
    return [
      {
        lock_id,
        lock: pick(record, ["name", "hardware_id", "key_id", "cursor"]),
        group: names.get(record.group_id!)!,
        frames_version: [count, newest, record.key_frames.length, record.cursor.rev].join(" "),
      },
    ];
  });
  const owner = await loadAccount(db, ownerId);
  const owner_name = owner.display_name || owner.email;
  return { id: ownerId, owner_name, groups: uniq([...names.values()]), stops };
}
