import {
  hasNewerKeys,
  heldBy,
  mergeLockIntents,
  settingsVersion,
  type Lock,
  type RouteBody,
} from "@smartlock/domain";
import { blankStatus } from "@smartlock/protocol";
import { compact, uniq } from "es-toolkit";
import { conflict, keyChanged, lockRemoving, notFound } from "../errors";
import { wakeGateway } from "../records/bumps";
import { dropAllFrames, type Frame } from "../records/frames";
import {
  changeLock,
  findLock,
  ownedLock,
  pageOfLocks,
  presentLock,
  toLockRow,
  type StoredLock,
} from "../records/locks";
import { deleteLock, saveLock } from "../records/saveLock";
import { isBuried } from "../records/tombstones";
import type { Write } from "../storage/write";
import type { Handlers } from "./handler";
import { DEFAULT_PAGE_SIZE, idAfter, toPage } from "./paging";

type Pairing = RouteBody<"pairLock">;

/** As many as a lock's record may carry. */
const MAX_PAST_KEYS = 200;

export const lockHandlers: Handlers<
  | "listLocks"
  | "getLock"
  | "pairLock"
  | "editLock"
  | "forgetLock"
  | "changeLockKey"
  | "retryDelivery"
> = {
  async listLocks({ store }, { query: { after, limit = DEFAULT_PAGE_SIZE }, caller }) {
    const locks = await pageOfLocks(store.db, caller.account_id, idAfter(after), limit + 1);
    return toPage(locks.map(presentLock), limit, ({ id }) => id);
  },

  getLock: async ({ store }, { id, caller }) =>
    presentLock(await ownedLock(store.db, id, caller.account_id)),

  pairLock: ({ store }, { body, caller: { account_id } }) =>
    store.write(account_id, async (write) => {
      const known = await findLock(write.db, body.id);
      if (!known) return addLock(write, account_id, body);
      const { record } = known;
      if (record.owner_id !== account_id) throw notFound("lock");
      if (record.public_key !== body.public_key || record.hardware_id !== body.hardware_id) {
        throw conflict("other_lock", "This id already belongs to a different lock.");
      }
      // Within a pairing a wipe is ordered by an edit, which brings its frame.
      const merged = changeLock(known, mergeLockIntents(record, { ...body, removing: false }));
      if (!hasNewerKeys({ ...record, ...body }, record)) return saved(write, known, merged);
      await dropAllFrames(write, record.id);
      const rekeyed = withNewerKeys(merged, body);
      const isNewPairing = body.paired_rev > record.paired_rev;
      return saved(write, known, isNewPairing ? pairedAgain(rekeyed, body) : rekeyed);
    }),

  editLock: ({ store }, { id, body, caller: { account_id } }) =>
    store.write(account_id, async (write) => {
      const lock = await ownedLock(write.db, id, account_id);
      const isStale = body.key_id !== lock.record.key_id;
      if (isStale && body.frame !== null) throw keyChanged();
      // A device that has not seen the lock paired again must not bring an old removal back.
      const intent = { ...body, removing: body.removing && !isStale };
      const merged = changeLock(lock, mergeLockIntents(lock.record, intent));
      return saved(write, lock, merged, frameOf(body));
    }),

  forgetLock: ({ store }, { id, caller: { account_id } }) =>
    store.write(account_id, async (write) => {
      await deleteLock(write, (await ownedLock(write.db, id, account_id)).record);
      return {};
    }),

  changeLockKey: ({ store }, { id, body, caller: { account_id } }) =>
    store.write(account_id, async (write) => {
      const lock = await ownedLock(write.db, id, account_id);
      const { record } = lock;
      if (body.key_id === record.key_id) return presentLock(lock);
      if (body.from_key_id !== record.key_id || lock.keyIds.includes(body.key_id))
        throw keyChanged();
      if (record.removing) throw lockRemoving();
      await dropAllFrames(write, id);
      const changed = changeLock(withKey(lock, body), {
        key_changes: record.key_changes + 1,
        past_keys_enc: body.past_keys_enc,
        key_frames: [...record.key_frames, body.frame],
      });
      return saved(write, lock, changed);
    }),

  retryDelivery: ({ store }, { id, caller: { account_id } }) =>
    store.write(account_id, async (write) => {
      const lock = await ownedLock(write.db, id, account_id);
      await saveLock(write, lock, changeLock(lock, { delivery_failed: false }));
      wakeGateway(write, lock.record);
      return {};
    }),
};

async function saved(
  write: Write,
  before: StoredLock,
  wanted: StoredLock,
  frame?: Frame
): Promise<Lock> {
  const after = await saveLock(write, before, wanted, frame);
  // Read back, because it may have moved into a deleted group.
  return presentLock((await findLock(write.db, after.record.id)) ?? after);
}

async function addLock(write: Write, ownerId: string, pairing: Pairing): Promise<Lock> {
  const { report_key, ...shown } = pairing;
  if (await isBuried(write.db, { kind: "lock", id: pairing.id })) throw notFound("lock");
  const lock: StoredLock = {
    record: {
      ...shown,
      ...blankStatus(pairing.paired_rev, pairing.key_id),
      owner_id: ownerId,
      key_frames: [],
      handover: null,
      inherited_key_ids: [],
      gateway_id: null,
      cursor: { rev: 0, seq: 0 },
      unknown_entries: [],
      settings_parked: false,
      delivery_failed: false,
    },
    reportKey: report_key,
    keyIds: [pairing.key_id],
    online: false,
    groupDeleted: false,
  };
  await write.db.insertInto("locks").values(toLockRow(lock)).execute();
  write.bump(ownerId, "lock", pairing.id);
  return presentLock(await ownedLock(write.db, pairing.id, ownerId));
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
  const { past_keys_enc, admin_key_enc } = lock.record;
  const pastKeys = uniq(compact([...past_keys_enc, ...pairing.past_keys_enc, admin_key_enc]));
  return changeLock(withKey(lock, pairing), {
    key_changes: pairing.key_changes,
    past_keys_enc: pastKeys.slice(-MAX_PAST_KEYS),
  });
}

function pairedAgain(lock: StoredLock, pairing: Pairing): StoredLock {
  const current = { paired_rev: pairing.paired_rev, door_pairing: pairing.paired_rev };
  return changeLock(lock, {
    ...current,
    door_key_id: pairing.key_id,
    key_frames: [],
    removing: pairing.removing,
    settings_held: null,
    unknown_entries: lock.record.unknown_entries.filter((receipt) => heldBy(current, receipt)),
  });
}

function frameOf(edit: RouteBody<"editLock">): Frame | undefined {
  if (edit.frame === null) return undefined;
  const common = { grant_id: null, envelope: edit.frame };
  return edit.removing
    ? { ...common, kind: "wipe", version: { deleted: true } }
    : { ...common, kind: "settings", version: settingsVersion(edit) };
}
