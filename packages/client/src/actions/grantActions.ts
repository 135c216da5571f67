import { generatePin, PIN_LENGTH, Refusal, type GrantRecord } from "@smartlock/domain";
import { isEqual } from "es-toolkit";
import { isGrantProven } from "../keys/proofs";
import { mapInSlices } from "../platform/slices";
import { withChangeTime } from "../rules/stamping";
import { transacting, type ActionContext } from "./context";
import { editGrant } from "./editGrant";
import { enrol } from "./enrol";
import { Issuer } from "./issuer";
import { replacePins } from "./replacePins";
import { PinIndex, pinLengthAt } from "./pins";
import type { GrantActions } from "./types";

function recordOf(context: ActionContext, grantId: string): GrantRecord {
  const grant = context.db.tables.grant.get(grantId);
  if (!grant) throw new Refusal("not_found", "This access no longer exists.");
  return grant;
}

function editableRecord(context: ActionContext, grantId: string): GrantRecord {
  const grant = recordOf(context, grantId);
  if (grant.revoked)
    throw new Refusal("revoked", "Revoked access cannot be changed. Give access again.");
  if (isGrantProven(context.keyring, context.ownedLock(grant.lock_id), grant)) return grant;
  const message = "This access was changed outside your devices. Revoke it and give it again.";
  throw new Refusal("untrusted", message);
}

export function createGrantActions(current: () => ActionContext): GrantActions {
  const change = transacting(current);
  return {
    create: (items) =>
      change((context, tx) => {
        const issuer = new Issuer(context, tx);
        return mapInSlices(
          context.ports.clock,
          items,
          ({ lock_id, draft }) => issuer.issue(lock_id, draft).id
        );
      }),

    give: (lockIds, draft) =>
      change((context, tx) => {
        const issuer = new Issuer(context, tx);
        const person = { ...draft, person_id: draft.person_id ?? context.newId() };
        return mapInSlices(context.ports.clock, lockIds, (lock_id) => {
          const existing = issuer.existing(lock_id, person);
          return {
            lock_id,
            grant_id: (existing ?? issuer.issue(lock_id, person)).id,
            existing: !!existing,
          };
        });
      }),

    async edit(grantIds, changes) {
      const refusals: Refusal[] = [];
      await change((context, tx) => {
        const pins = new PinIndex(context, new Set(grantIds));
        const issuer = new Issuer(context, tx);
        for (const id of grantIds) {
          try {
            const before = editableRecord(context, id);
            const grant = editGrant(context, before, changes, { pins });
            issuer.checkEdit(before, grant);
            if (!isEqual(grant, before)) tx.save("grant", grant);
          } catch (error) {
            // One door that cannot be paused must not leave the others open.
            if (!changes.paused || !(error instanceof Refusal)) throw error;
            refusals.push(error);
          }
        }
      });
      const [refusal] = refusals;
      if (!refusal) return;
      const done = grantIds.length - refusals.length;
      const partly = done > 0 ? `Paused at only ${done} of ${grantIds.length} locks. ` : "";
      throw new Refusal(refusal.code, partly + refusal.message, refusal.field);
    },

    revoke: (grantIds) =>
      change((context, tx) => {
        for (const grant of grantIds.map((id) => recordOf(context, id))) {
          if (!grant.revoked)
            tx.save("grant", withChangeTime(context, { ...grant, revoked: true }));
        }
      }),

    replacePins: (grantIds) => change((context, tx) => replacePins(context, tx, grantIds)),

    trustInvitee: (grantId) =>
      change((context, tx) => {
        const { invite_email: email, account_public_key: publicKey } = recordOf(context, grantId);
        if (!email || !publicKey) return;
        for (const grant of context.db.tables.grant.all()) {
          if (grant.invite_email === email && !grant.revoked) tx.save("grant", grant);
        }
        tx.put("invitee", { id: email, public_key: publicKey });
      }),

    newPersonId: () => current().newId(),

    pinOf(grantId) {
      const context = current();
      const grant = recordOf(context, grantId);
      return context.keyring.openPin(context.ownedLock(grant.lock_id), grant);
    },

    pinsInUse(lockId) {
      const context = current();
      const pins = new PinIndex(context).on(context.ownedLock(lockId));
      return new Map([...pins].map(([pin, grant]) => [pin, grant.id]));
    },

    generatePin(lockIds, { length, minLength = PIN_LENGTH.min } = {}) {
      const context = current();
      const pins = new PinIndex(context);
      const isTaken = (pin: string): boolean =>
        lockIds.some((id) => pins.on(context.ownedLock(id)).has(pin));
      const needed = lockIds.map((id) => pinLengthAt(context, id));
      return generatePin(context.ports.random, isTaken, length ?? Math.max(minLength, ...needed));
    },

    pinProblem(lockIds, pin, exceptGrantIds) {
      const context = current();
      const pins = new PinIndex(context, new Set(exceptGrantIds));
      try {
        pins.check(
          lockIds.map((id) => context.ownedLock(id)),
          pin
        );
        return null;
      } catch (error) {
        if (error instanceof Refusal) return error.message;
        throw error;
      }
    },

    markShared: (grantIds) =>
      change((context, tx) => {
        for (const id of grantIds)
          tx.save("grant", { ...recordOf(context, id), shared_at: context.now() });
      }),

    enrol: async (lockId, kind, label, options) => enrol(current(), lockId, kind, label, options),
  };
}
