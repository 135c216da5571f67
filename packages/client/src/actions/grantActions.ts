import { Refusal, type GrantRecord } from "@smartlock/domain";
import { groupBy, uniq, zipObject } from "es-toolkit";
import { isGrantProven } from "../keys/proofs";
import { mapInSlices } from "../platform/slices";
import { overrulingLock } from "../rules/overruleLock";
import { transacting, type ActionContext } from "./context";
import { editAtDoors, existingGrant, giveDraft } from "./editAtDoors";
import { revokeGrant } from "./editPerson";
import { enrol } from "./enrol";
import { passRevoked } from "./givePass";
import { dropDoor } from "./passDoors";
import { editingPeople } from "./peopleEdit";
import { PinIndex } from "./pins";
import { giveNewPin } from "./replacePins";
import type { GrantActions } from "./types";

function recordOf(context: ActionContext, grantId: string): GrantRecord {
  const grant = context.db.tables.grant.get(grantId);
  if (!grant) throw new Refusal("not_found", "This access no longer exists.");
  return grant;
}

const untrusted = (): Refusal =>
  new Refusal(
    "untrusted",
    "This access was changed outside your devices. Revoke it and give it again."
  );

function editableRecord(context: ActionContext, grantId: string): GrantRecord {
  const grant = recordOf(context, grantId);
  if (grant.revoked) throw passRevoked();
  const lock = context.ownedLock(grant.lock_id);
  if (!isGrantProven(context.keyring, lock, grant)) throw untrusted();
  context.keyring.adminKey(lock);
  return grant;
}

function idsByPerson(grants: GrantRecord[]): [personId: string, grantIds: Set<string>][] {
  return Object.entries(groupBy(grants, ({ person_id }) => person_id)).map(([personId, own]) => [
    personId,
    new Set(own.map(({ id }) => id)),
  ]);
}

export function createGrantActions(current: () => ActionContext): GrantActions {
  const change = transacting(current);
  const changePeople = editingPeople(current);
  return {
    create: (items) =>
      changePeople((people) =>
        mapInSlices(people.context.ports.clock, items, ({ lock_id, draft }) => {
          const other = existingGrant(people, lock_id, draft);
          if (!other) return giveDraft(people, [lock_id], draft)[0]!;
          const message = `${other.holder_name} already has access to ${people.context.ownedLock(lock_id).name}. Edit that instead.`;
          throw new Refusal("already_has_access", message);
        })
      ),

    give: (lockIds, draft) =>
      changePeople((people) => {
        const existing = new Map(lockIds.map((id) => [id, existingGrant(people, id, draft)?.id]));
        const lacking = uniq(lockIds).filter((id) => !existing.get(id));
        const given = zipObject(
          lacking,
          lacking.length > 0 ? giveDraft(people, lacking, draft) : []
        );
        return lockIds.map((lock_id) => ({
          lock_id,
          grant_id: existing.get(lock_id) ?? given[lock_id]!,
          existing: !given[lock_id],
        }));
      }),

    async edit(grantIds, changes) {
      const refusals: Refusal[] = [];
      await changePeople((people) => {
        const editable = grantIds.flatMap((id) => {
          try {
            return editableRecord(people.context, id);
          } catch (error) {
            // One door that cannot be paused must not leave the others open.
            if (!changes.paused || !(error instanceof Refusal)) throw error;
            refusals.push(error);
            return [];
          }
        });
        for (const [personId, ids] of idsByPerson(editable)) {
          const edit = people.of(personId);
          const places = edit.doors().filter(({ grant }) => ids.has(grant.id));
          if (places.length === 0) throw untrusted();
          editAtDoors(people, edit, places, changes);
        }
      });
      const [refusal] = refusals;
      if (!refusal) return;
      const done = grantIds.length - refusals.length;
      const partly = done > 0 ? `Paused at only ${done} of ${grantIds.length} locks. ` : "";
      throw new Refusal(refusal.code, partly + refusal.message, refusal.field);
    },

    revoke: (grantIds) =>
      changePeople((people) => {
        const standing = grantIds
          .map((id) => recordOf(people.context, id))
          .filter(({ revoked }) => !revoked);
        for (const [personId, ids] of idsByPerson(standing)) {
          const edit = people.of(personId);
          for (const place of edit.doors()) if (ids.has(place.grant.id)) dropDoor(edit, place);
          for (const id of ids) revokeGrant(edit, id);
        }
      }),

    replacePins: (grantIds) =>
      changePeople(async (people) => {
        const personIds = uniq(grantIds.map((id) => recordOf(people.context, id).person_id));
        await mapInSlices(people.context.ports.clock, personIds, (id) => giveNewPin(people.of(id)));
      }),

    overruleLock: (grantIds) =>
      change((context, tx) => {
        for (const id of grantIds)
          tx.save("grant", overrulingLock(context, editableRecord(context, id)));
      }),

    trustInvitee: (grantId) =>
      change((context, tx) => {
        const { invite_email: email, account_public_key: publicKey } = recordOf(context, grantId);
        if (!email || !publicKey) return;
        for (const grant of context.db.tables.grant.where("invitee", email))
          tx.save("grant", grant);
        tx.put("invitee", { id: email, public_key: publicKey });
      }),

    newPersonId: () => current().newId(),

    pinOf(grantId) {
      const context = current();
      const grant = recordOf(context, grantId);
      return grant.pin_off
        ? null
        : context.keyring.openPin(context.ownedLock(grant.lock_id), grant);
    },

    pinsInUse(lockId) {
      const context = current();
      const pins = new PinIndex(context).on(context.ownedLock(lockId));
      return new Map([...pins].map(([pin, grants]) => [pin, grants.at(-1)!.id]));
    },

    generatePin: (lockIds, digits) => new PinIndex(current()).generate(lockIds, digits),

    pinProblem(lockIds, pin, exceptGrantIds = []) {
      const context = current();
      const personIds = exceptGrantIds.flatMap(
        (id) => context.db.tables.grant.get(id)?.person_id ?? []
      );
      return new PinIndex(context).problem(lockIds, pin, personIds);
    },

    markShared: (grantIds) =>
      change((context, tx) => {
        for (const id of grantIds)
          tx.save("grant", { ...recordOf(context, id), shared_at: context.now() });
      }),

    enrol: async (lockId, kind, label, options) => enrol(current(), lockId, kind, label, options),
  };
}
