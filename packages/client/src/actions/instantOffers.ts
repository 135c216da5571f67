import {
  heldBy,
  instantCodeObstacle,
  isExpired,
  isStay,
  isTransferOpen,
  MAX_STAY_NIGHTS,
  nearestInstantOffer,
  Refusal,
  TRANSFER_OBSTACLE,
  variantsOf,
  type InstantOffer,
  type InstantTerms,
  type Lock,
  type Schedule,
} from "@smartlock/domain";
import { deriveInstantCode, type InstantCode } from "@smartlock/protocol";
import { grantsInPlay } from "../rules/grantsInPlay";
import type { ActionContext } from "./context";
import type { DoorOffer, InstantChoice } from "./peopleTypes";

export const noInstantCode = (reason: string): Refusal => new Refusal("no_instant_code", reason);

export function variantsSpent(terms: InstantTerms): Refusal {
  const kind = {
    stay: "for these dates",
    once: "for one opening on this day",
    open: "that start on this day",
  }[terms.kind];
  return noInstantCode(
    `The lock has ${variantsOf(terms).length} instant codes ${kind}, and they have been given out.`
  );
}

/** The codes for these terms that this device does not know to be taken. */
export function freeCodes(
  { db, keyring }: ActionContext,
  lock: Lock,
  terms: InstantTerms
): InstantCode[] {
  const key = keyring.adminKey(lock);
  return variantsOf(terms)
    .map((variant) => deriveInstantCode(key, terms, variant))
    .filter(({ grant }) => !db.tables.grant.get(grant));
}

/** How many more codes the lock could store, if all that are out now were typed first. */
export function roomForCodes(context: ActionContext, lock: Lock): number {
  const time = context.now();
  const current = grantsInPlay(context, lock).filter((grant) => !isExpired(grant, time));
  const unused = current.filter(({ instant, held }) => instant && !held).length;
  const receipts = [...current.map(({ held }) => heldBy(lock, held)), ...lock.unknown_entries];
  const slotsTaken = receipts.filter((held) => held?.slot !== undefined).length;
  return Math.min(lock.capacity - slotsTaken, lock.spare_rows ?? Infinity) - unused;
}

export const LOCK_FULL = "The lock's storage is full.";

const MAX_EXTRA_NIGHTS = 7;

/**
 * A whole building's guests share its entrance, and many have the same dates. So once the codes for
 * those are given out, an entrance offers one that ends a little later. Their own doors never do.
 */
function nearestFreeOffer(context: ActionContext, lock: Lock, asked: Schedule): InstantOffer {
  const mayAdd = lock.entrance_of !== null && isStay(asked) ? MAX_EXTRA_NIGHTS : 0;
  for (let extraNights = 0; ; extraNights++) {
    const offer = nearestInstantOffer(asked, lock, context.now(), extraNights);
    if (freeCodes(context, lock, offer.terms).length > 0) return offer;
    if (extraNights === mayAdd || offer.terms.nights === MAX_STAY_NIGHTS)
      throw variantsSpent(offer.terms);
  }
}

/** Refuses with the reason if there is none. */
export function offerAt(context: ActionContext, lock: Lock, asked: Schedule): DoorOffer {
  const now = context.now();
  const isOnOffer = context.db.tables.transfer
    .all()
    .some((transfer) => transfer.lock_id === lock.id && isTransferOpen(transfer, now));
  const obstacle = isOnOffer ? TRANSFER_OBSTACLE : instantCodeObstacle(lock, isStay(asked));
  if (obstacle) throw noInstantCode(obstacle);
  const offer = nearestFreeOffer(context, lock, asked);
  if (roomForCodes(context, lock) < 1) throw noInstantCode(LOCK_FULL);
  if (context.links.connection() === "offline") {
    throw noInstantCode("An instant code needs the server, and this device is offline.");
  }
  return { ...offer, lock_id: lock.id, asked };
}

export function choiceOf(makeOffer: () => DoorOffer): InstantChoice {
  try {
    return { offer: makeOffer(), reason: null };
  } catch (error) {
    if (error instanceof Refusal) return { offer: null, reason: error.message };
    throw error;
  }
}
