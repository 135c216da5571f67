import { mergeLockIntents, settingsVersion, type Lock, type RouteBody } from "@smartlock/domain";
import { HttpError, keyChanged } from "../common/errors";
import { presentLock } from "../presenters/locks";
import type { StoredFrame } from "../queries/frames";
import { changeLock, pageOfLocks } from "../queries/locks";
import { authorisedLock, type Caller } from "../rules/authorise";
import { wakeGateway } from "../rules/gatewayNotices";
import { deleteLock, saveAndPresent, saveLock } from "../rules/saveLock";
import type { Write } from "../storage/write";
import type { Handlers } from "./handler";
import { DEFAULT_PAGE_SIZE, idAfter, toPage } from "./paging";

export const lockHandlers: Handlers<
  "listLocks" | "getLock" | "editLock" | "editLocks" | "forgetLock" | "retryDelivery"
> = {
  async listLocks({ store }, { query: { after, limit = DEFAULT_PAGE_SIZE }, caller }) {
    const locks = await pageOfLocks(store.db, caller.account_id, idAfter(after), limit + 1);
    return toPage(locks.map(presentLock), limit, ({ id }) => id);
  },

  getLock: async ({ store }, { id, caller }) =>
    presentLock(await authorisedLock(store.db, caller, "lock.read", id)),

  editLock: ({ store }, { id, body, caller }) =>
    store.write(caller.account_id, (write) => editLock(write, caller, id, body)),

  async editLocks({ store, epoch }, { body: { edits }, caller }) {
    const { results, write } = await store.write(caller.account_id, async (write) => {
      const results = [];
      for (const { id, ...edit } of edits) {
        const result = editLock(write, caller, id, edit).catch((error: unknown) => {
          if (error instanceof HttpError) return error.body;
          throw error;
        });
        results.push(await result);
      }
      return { results, write };
    });
    // Without a parked frame under the current key, the feed has the device make up for what is missing.
    const ids = results.flatMap((result, index) =>
      "id" in result && result.settings_parked && edits[index]!.frame ? result.id : []
    );
    return { results, echo: write.echo(caller.account_id, { kind: "lock", ids }, epoch) };
  },

  forgetLock: ({ store }, { id, caller }) =>
    store.write(caller.account_id, async (write) => {
      await deleteLock(write, (await authorisedLock(write.db, caller, "lock.edit", id)).record);
      return {};
    }),

  retryDelivery: ({ store }, { id, caller }) =>
    store.write(caller.account_id, async (write) => {
      const lock = await authorisedLock(write.db, caller, "lock.edit", id);
      await saveLock(write, lock, changeLock(lock, { delivery_failed: false }));
      wakeGateway(write, lock.record);
      return {};
    }),
};

/** Any refusal comes before the first write, so the rest of a batch can go on. */
async function editLock(
  write: Write,
  caller: Caller,
  id: string,
  edit: RouteBody<"editLock">
): Promise<Lock> {
  const lock = await authorisedLock(write.db, caller, "lock.edit", id);
  const isStale = edit.key_id !== lock.record.key_id;
  if (isStale && edit.frame !== null) throw keyChanged();
  // A device that has not seen the lock paired again must not bring an old removal back.
  const intent = { ...edit, removing: edit.removing && !isStale };
  const merged = changeLock(lock, mergeLockIntents(lock.record, intent));
  return saveAndPresent(write, lock, merged, framesOf(edit));
}

function framesOf(edit: RouteBody<"editLock">): StoredFrame[] {
  const { frame: envelope, lockdown_frame, stamps } = edit;
  if (envelope === null) return [];
  if (edit.removing)
    return [{ kind: "wipe", grant_id: null, version: { deleted: true }, envelope }];
  const all: StoredFrame = {
    kind: "settings",
    grant_id: null,
    version: settingsVersion(edit),
    envelope,
  };
  const version = { stamps: { lockdown: stamps.lockdown } };
  return lockdown_frame ? [all, { ...all, version, envelope: lockdown_frame }] : [all];
}
