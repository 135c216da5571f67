import {
  hasNewerKeys,
  heldBy,
  isSameHardware,
  logGapsAfter,
  MAX_PAST_KEYS,
  mergeLockIntents,
  type Lock,
  type RouteBody,
} from "@smartlock/domain";
import { blankStatus } from "@smartlock/protocol";
import { compact, pick, uniq } from "es-toolkit";
import { conflict, keyChanged, lockRemoving, notFound } from "../common/errors";
import { presentLock } from "../presenters/locks";
import { changeLock, findLock, insertLock, type StoredLock } from "../queries/locks";
import { hasTombstone } from "../queries/tombstones";
import { announce } from "../rules/announce";
import { authorise, authorisedLock } from "../rules/authorise";
import { dropAllFrames } from "../rules/frames";
import { admitLock } from "../rules/quotas";
import { saveAndPresent } from "../rules/saveLock";
import type { Write } from "../storage/write";
import type { Handlers } from "./handler";

type Pairing = RouteBody<"pairLock">;

const KEPT_REPLACEMENTS = 5;

/** The routes that give a lock an admin key. */
export const lockKeyHandlers: Handlers<"pairLock" | "changeLockKey"> = {
  pairLock: ({ store }, { body, caller }) =>
    store.write(caller.account_id, async (write) => {
      const known = await findLock(write.db, body.id);
      if (!known) return addLock(write, caller.account_id, body);
      const record = authorise(caller, "lock.edit", known.record);
      const isSameLock = isSameHardware(record, body);
      if (!isSameLock && body.paired_rev === record.paired_rev) {
        throw conflict("other_lock", "This id already belongs to a different lock.");
      }
      // Within a pairing a wipe is ordered by an edit, which brings its frame.
      const merged = changeLock(known, mergeLockIntents(record, { ...body, removing: false }));
      if (!hasNewerKeys({ ...record, ...body }, record))
        return saveAndPresent(write, known, isSameLock ? withPastKeys(merged, body) : merged);
      await dropAllFrames(write, record);
      const rekeyed = withNewerKeys(merged, body);
      const isNewPairing = body.paired_rev > record.paired_rev;
      return saveAndPresent(
        write,
        known,
        isNewPairing ? pairedAgain(rekeyed, body, write.now) : rekeyed
      );
    }),

  changeLockKey: ({ store }, { id, body, caller }) =>
    store.write(caller.account_id, async (write) => {
      const lock = await authorisedLock(write.db, caller, "lock.edit", id);
      const { record } = lock;
      if (body.key_id === record.key_id) return presentLock(lock);
      if (body.from_key_id !== record.key_id || lock.keyIds.includes(body.key_id))
        throw keyChanged();
      if (record.removing) throw lockRemoving();
      await dropAllFrames(write, record);
      const changed = changeLock(withKey(lock, body), {
        key_changes: record.key_changes + 1,
        past_keys_enc: body.past_keys_enc,
        key_frames: [...record.key_frames, body.frame],
      });
      return saveAndPresent(write, lock, changed);
    }),
};

async function addLock(write: Write, ownerId: string, pairing: Pairing): Promise<Lock> {
  const { report_key, door_key_id, key_frames = [], ...shown } = pairing;
  if (await hasTombstone(write.db, { kind: "lock", id: pairing.id })) throw notFound("lock");
  const lock: StoredLock = {
    record: {
      ...shown,
      ...blankStatus(pairing.paired_rev, door_key_id ?? pairing.key_id),
      owner_id: ownerId,
      key_frames,
      handover: null,
      inherited_key_ids: [],
      gateway_id: null,
      cursor: { rev: 0, seq: 0 },
      unknown_entries: [],
      settings_parked: false,
      delivery_failed: false,
      log_gaps: [],
    },
    reportKey: report_key,
    keyIds: [pairing.key_id],
    gatewayOnline: false,
    online: false,
    groupDeleted: false,
  };
  await admitLock(write, lock.record);
  await insertLock(write.db, lock);
  await announce(write, { type: "locks", locks: [lock.record] });
  return presentLock((await findLock(write.db, pairing.id))!);
}

function withKey(
  lock: StoredLock,
  { key_id, admin_key_enc, report_key }: Pick<Pairing, "key_id" | "admin_key_enc" | "report_key">
): StoredLock {
  return {
    ...changeLock(lock, { key_id, admin_key_enc, handover: null }),
    reportKey: report_key,
    keyIds: uniq([...lock.keyIds, key_id]),
  };
}

/** After a new pairing, or when a phone brings keys that a restored backup lacks. */
function withNewerKeys(lock: StoredLock, pairing: Pairing): StoredLock {
  const { past_keys_enc, admin_key_enc, door_key_id } = lock.record;
  const isNews = (keyId: string | null | undefined): keyId is string =>
    !!keyId && !lock.keyIds.includes(keyId);
  return changeLock(withKey(lock, pairing), {
    key_changes: pairing.key_changes,
    past_keys_enc: joinPastKeys(admin_key_enc, ...pairing.past_keys_enc, ...past_keys_enc),
    key_frames: pairing.key_frames ?? [],
    door_key_id:
      isNews(pairing.door_key_id) && !isNews(door_key_id) ? pairing.door_key_id : door_key_id,
  });
}

/** After a restore two devices can each have changed the key, and the lock may have taken either. */
function withPastKeys(lock: StoredLock, pairing: Pairing): StoredLock {
  const current = lock.keyIds.includes(pairing.key_id) ? null : pairing.admin_key_enc;
  const past_keys_enc = joinPastKeys(
    ...lock.record.past_keys_enc,
    current,
    ...pairing.past_keys_enc
  );
  return changeLock(lock, { past_keys_enc });
}

function joinPastKeys(...wrapped: (string | null)[]): string[] {
  return uniq(compact(wrapped)).slice(0, MAX_PAST_KEYS);
}

function pairedAgain(lock: StoredLock, pairing: Pairing, now: number): StoredLock {
  const isReplaced = !isSameHardware(lock.record, pairing);
  const { replaced = [], hardware_id } = lock.record;
  const current = { paired_rev: pairing.paired_rev, door_pairing: pairing.paired_rev };
  return changeLock(lock, {
    ...(isReplaced && {
      ...blankStatus(pairing.paired_rev, pairing.key_id),
      // Keys are wrapped for one lock's hardware, so the old copies are of no use.
      ...pick(pairing, ["hardware_id", "public_key", "past_keys_enc"]),
      delivery_failed: false,
      replaced: [...replaced, { hardware_id, removed_at: now }].slice(-KEPT_REPLACEMENTS),
    }),
    log_gaps: logGapsAfter(lock.record, isReplaced ? "replaced" : "reset", now),
    lockdown_held: null,
    ...current,
    door_key_id: pairing.key_id,
    key_frames: [],
    removing: pairing.removing,
    settings_held: null,
    tally: null,
    reading: null,
    reset_report: null,
    unknown_entries: lock.record.unknown_entries.filter((receipt) => heldBy(current, receipt)),
  });
}
