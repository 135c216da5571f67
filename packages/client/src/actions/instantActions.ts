import {
  heldBy,
  isExpired,
  isSameSchedule,
  type Refusal,
  resolveSchedule,
  scheduleOf,
  type GrantRecord,
  type ScheduleDraft,
} from "@smartlock/domain";
import { zipObject } from "es-toolkit";
import { unlockRoute } from "../rules/unlockRoute";
import type { ActionContext } from "./context";
import { choiceOf, noInstantCode, offerAt } from "./instantOffers";
import { giveDoor, shareInstantCode } from "./passDoors";
import { editPeople } from "./peopleEdit";
import type { DoorOffer, GrantSeed, InstantChoice } from "./peopleTypes";
import type { PersonEdit } from "./personEdit";
import { reserveInstantCodes } from "./reserveInstantCodes";

/** Codes that open a door which has heard nothing. Show an offer, then pass that same offer on. */
export interface InstantActions {
  offer(lockId: string, schedule: ScheduleDraft): InstantChoice;
  /** Online. Returns the `seeds` for a draft, whose other doors then get the first code as a PIN. */
  reserve(offers: DoorOffer[]): Promise<Record<string, GrantSeed>>;
  /** For a saved PIN. Null unless it waits for a door that cannot be reached now. */
  offerFor(grantId: string): InstantChoice | null;
  /** Online. Replaces each grant by an instant code in the same pass, and returns the new ids. */
  replace(offers: Record<string, DoorOffer>): Promise<string[]>;
}

const changedMeanwhile = (): Refusal =>
  noInstantCode("This access has changed meanwhile. Check it, and try again.");

function canBeReached(context: ActionContext, lockId: string): boolean {
  return unlockRoute(context, context.ownedLock(lockId)).via !== null;
}

function isWaitingPin(context: ActionContext, grant: GrantRecord): boolean {
  const isShut = grant.revoked || grant.paused || grant.person_paused || grant.pin_off;
  if (isShut || !grant.code_enc || isExpired(grant, context.now())) return false;
  return !grant.instant && !heldBy(context.ownedLock(grant.lock_id), grant.held);
}

function replaceByCode(edit: PersonEdit, grantId: string, seed: GrantSeed): void {
  const { context } = edit;
  const before = edit.doors().find(({ grant }) => grant.id === grantId);
  if (!before || !isWaitingPin(context, before.grant)) throw changedMeanwhile();
  giveDoor(edit, before.passId, before.grant.lock_id, { paused: false, seed });
  // A PIN that may have been passed on or used already must go on working.
  const unsent = edit
    .doors([before.passId])
    .filter(
      ({ grant }) =>
        !grant.instant &&
        grant.shared_at === null &&
        (grant.valid_from ?? 0) > context.now() &&
        canBeReached(context, grant.lock_id)
    );
  shareInstantCode(edit, unsent, seed);
}

export function createInstantActions(current: () => ActionContext): InstantActions {
  return {
    offer: (lockId, draft) =>
      choiceOf(() => {
        const lock = current().ownedLock(lockId);
        return offerAt(current(), lock, resolveSchedule(draft, lock.time_zone));
      }),

    reserve: async (offers) =>
      zipObject(
        offers.map(({ lock_id }) => lock_id),
        await reserveInstantCodes(current(), offers)
      ),

    offerFor(grantId) {
      const context = current();
      const grant = context.db.tables.grant.get(grantId);
      if (!grant || !isWaitingPin(context, grant) || canBeReached(context, grant.lock_id))
        return null;
      return choiceOf(() => offerAt(context, context.ownedLock(grant.lock_id), scheduleOf(grant)));
    },

    async replace(offers) {
      const context = current();
      const seeds = await reserveInstantCodes(context, Object.values(offers));
      await context.db.transact((tx) =>
        editPeople(context, tx, (people) =>
          Object.entries(offers).forEach(([id, { asked }], index) => {
            const grant = tx.get("grant", id);
            if (!grant || !isSameSchedule(grant, asked)) throw changedMeanwhile();
            replaceByCode(people.of(grant.person_id), id, seeds[index]!);
          })
        )
      );
      return seeds.map(({ grant_id }) => grant_id);
    },
  };
}
