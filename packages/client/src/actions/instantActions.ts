import {
  admitsMore,
  heldBy,
  HOUR_MS,
  isExpired,
  isSameSchedule,
  issuedValues,
  nearestInstantOffer,
  type Refusal,
  resolveSchedule,
  scheduleOf,
  stampIn,
  type GrantRecord,
  type Schedule,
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
  /**
   * For a saved PIN, at its own times or at those that it is about to get. Null unless the PIN, or
   * some of those times, must wait for a door that cannot be reached now.
   */
  offerFor(grantId: string, schedule?: ScheduleDraft): InstantChoice | null;
  /** Online. Replaces each grant by an instant code in the same pass, and returns the new ids. */
  replace(offers: Record<string, DoorOffer>): Promise<string[]>;
}

const NO_MORE_HOURS =
  "A code runs from check-in to check-out. For an early arrival or a late departure, also give them one that opens once.";

const changedMeanwhile = (): Refusal =>
  noInstantCode("This access has changed meanwhile. Check it, and try again.");

function canBeReached(context: ActionContext, lockId: string): boolean {
  return unlockRoute(context, context.ownedLock(lockId)).via !== null;
}

/** The times for which the door is known to take the grant, or null if it may not know it at all. */
function timesAtDoor(context: ActionContext, grant: GrantRecord): Schedule | null {
  const held = heldBy(context.ownedLock(grant.lock_id), grant.held);
  if (!held) return grant.instant ? (issuedValues(grant) ?? grant) : null;
  const earlier = grant.earlier?.find(
    ({ field, stamp }) => field === "schedule" && stamp === stampIn(held, field)
  );
  return { ...grant, ...earlier?.values };
}

function isWaitingPin(
  context: ActionContext,
  grant: GrantRecord,
  wanted: Schedule = grant
): boolean {
  const isShut = grant.revoked || grant.paused || grant.person_paused || grant.pin_off;
  if (isShut || !grant.code_enc || isExpired(wanted, context.now())) return false;
  const atDoor = timesAtDoor(context, grant);
  if (!atDoor) return true;
  // A new grant could give a one-time PIN a second opening, or cut off a way in that works now.
  const isReplaceable =
    !atDoor.once && !grant.invite_email && grant.credentials.every(({ removed }) => removed);
  return isReplaceable && admitsMore(wanted, atDoor, context.now());
}

/** Nobody can be relying on this PIN yet: it is not shared, and has not begun or was only just made. */
function isUnused({ shared_at, valid_from, created_at }: GrantRecord, now: number): boolean {
  return shared_at === null && Math.max(valid_from ?? 0, created_at + HOUR_MS) > now;
}

function replaceByCode(edit: PersonEdit, grantId: string, seed: GrantSeed): void {
  const { context } = edit;
  const before = edit.doors().find(({ grant }) => grant.id === grantId);
  if (!before || !isWaitingPin(context, before.grant)) throw changedMeanwhile();
  giveDoor(edit, before.passId, before.grant.lock_id, { paused: false, seed });
  const pinOf = (grant: GrantRecord): string | null =>
    context.keyring.openPin(context.ownedLock(grant.lock_id), grant);
  const unsent = edit
    .doors([before.passId])
    .filter(
      ({ grant }) =>
        !grant.instant &&
        pinOf(grant) === pinOf(before.grant) &&
        isUnused(grant, context.now()) &&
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

    offerFor(grantId, draft) {
      const context = current();
      const grant = context.db.tables.grant.get(grantId);
      if (!grant || canBeReached(context, grant.lock_id)) return null;
      const lock = context.ownedLock(grant.lock_id);
      const wanted = draft ? resolveSchedule(draft, lock.time_zone) : scheduleOf(grant);
      if (!isWaitingPin(context, grant, wanted)) return null;
      return choiceOf(() => {
        const [atDoor, now] = [timesAtDoor(context, grant), context.now()];
        if (atDoor && !admitsMore(nearestInstantOffer(wanted, lock, now).schedule, atDoor, now))
          throw noInstantCode(NO_MORE_HOURS);
        return offerAt(context, lock, wanted);
      });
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
