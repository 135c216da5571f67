import { generatePin, Refusal, type GrantRecord } from "@smartlock/domain";
import { isEqual } from "es-toolkit";
import type { Session } from "../account/session";
import { transacting } from "../account/transacting";
import type { GrantActions } from "../actions";
import { enrol } from "../doors/enrol";
import { isGrantProven } from "../keys/proofs";
import { mapInSlices } from "../slices";
import type { GrantView } from "../state";
import { editGrant, touched } from "./editGrant";
import { Issuer } from "./issuer";
import { PinIndex } from "./pins";
import { shareMessage } from "./shareMessage";

function recordOf(session: Session, grantId: string): GrantRecord {
  const grant = session.db.tables.grant.get(grantId);
  if (!grant) throw new Refusal("not_found", "This access no longer exists.");
  return grant;
}

function viewOf(session: Session, grantId: string): GrantView | undefined {
  const lockId = session.db.tables.grant.get(grantId)?.lock_id;
  return session.views.state.grants.get(lockId ?? "")?.find(({ id }) => id === grantId);
}

export function createGrantActions(current: () => Session): GrantActions {
  const change = transacting(current);
  return {
    create: (items) =>
      change((session, tx) => {
        const issuer = new Issuer(session, tx);
        return mapInSlices(
          session.ports.clock,
          items,
          ({ lock_id, draft }) => issuer.issue(lock_id, draft).id
        );
      }),

    give: (lockIds, draft) =>
      change((session, tx) => {
        const issuer = new Issuer(session, tx);
        const person = { ...draft, person_id: draft.person_id ?? session.newId() };
        return mapInSlices(session.ports.clock, lockIds, (lock_id) => {
          const existing = issuer.existing(lock_id, person);
          return {
            lock_id,
            grant_id: (existing ?? issuer.issue(lock_id, person)).id,
            existing: !!existing,
          };
        });
      }),

    edit: (grantIds, changes) =>
      change((session, tx) => {
        const pins = new PinIndex(session, new Set(grantIds));
        const issuer = new Issuer(session, tx);
        for (const before of grantIds.map((id) => recordOf(session, id))) {
          if (before.revoked)
            throw new Refusal("revoked", "Revoked access cannot be changed. Give access again.");
          if (!isGrantProven(session.keyring, session.ownedLock(before.lock_id), before)) {
            throw new Refusal(
              "untrusted",
              "This access was changed outside your devices. Revoke it and give it again."
            );
          }
          const grant = editGrant(session, before, changes, { pins });
          issuer.checkEdit(before, grant);
          if (!isEqual(grant, before)) tx.save("grant", grant);
        }
      }),

    revoke: (grantIds) =>
      change((session, tx) => {
        for (const grant of grantIds.map((id) => recordOf(session, id))) {
          if (!grant.revoked) tx.save("grant", touched(session, { ...grant, revoked: true }));
        }
      }),

    trustInvitee: (grantId) =>
      change((session, tx) => {
        const { invite_email: email, account_public_key: publicKey } = recordOf(session, grantId);
        if (!email || !publicKey) return;
        for (const grant of session.db.tables.grant.all()) {
          if (grant.invite_email === email && !grant.revoked) tx.save("grant", grant);
        }
        tx.put("invitee", { id: email, public_key: publicKey });
      }),

    newPersonId: () => current().newId(),

    find: (grantId) => viewOf(current(), grantId),

    pinOf(grantId) {
      const session = current();
      const grant = recordOf(session, grantId);
      return session.keyring.openPin(session.ownedLock(grant.lock_id), grant);
    },

    pinsInUse(lockId) {
      const session = current();
      const pins = new PinIndex(session).on(session.ownedLock(lockId));
      return new Map([...pins].map(([pin, grant]) => [pin, grant.id]));
    },

    generatePin(lockIds, length) {
      const session = current();
      const pins = new PinIndex(session);
      const isTaken = (pin: string): boolean =>
        lockIds.some((id) => pins.on(session.ownedLock(id)).has(pin));
      return generatePin(session.ports.random, isTaken, length);
    },

    pinProblem(lockIds, pin, exceptGrantIds) {
      const session = current();
      const pins = new PinIndex(session, new Set(exceptGrantIds));
      try {
        pins.check(
          lockIds.map((id) => session.ownedLock(id)),
          pin
        );
        return null;
      } catch (error) {
        if (error instanceof Refusal) return error.message;
        throw error;
      }
    },

    shareMessage(grantIds) {
      const session = current();
      return shareMessage(
        session,
        grantIds.flatMap((id) => viewOf(session, id) ?? [])
      );
    },

    markShared: (grantIds) =>
      change((session, tx) => {
        for (const id of grantIds)
          tx.save("grant", { ...recordOf(session, id), shared_at: session.now() });
      }),

    enrol: async (lockId, kind, label, options) => enrol(current(), lockId, kind, label, options),
  };
}
