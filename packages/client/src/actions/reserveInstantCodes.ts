import {
  GRANT_BATCH_LIMIT,
  Refusal,
  SETTINGS_FIELDS,
  ZERO_STAMP,
  type Lock,
} from "@smartlock/domain";
import type { InstantCode } from "@smartlock/protocol";
import { groupBy, isEqual, pick } from "es-toolkit";
import { proveGrantField } from "../keys/proofs";
import { eachInParallel } from "../serverLink/parallel";
import type { ActionContext } from "./context";
import { blankGrant } from "./passDoors";
import {
  freeCodes,
  LOCK_FULL,
  noInstantCode,
  offerAt,
  roomForCodes,
  variantsSpent,
} from "./instantOffers";
import type { DoorOffer, GrantSeed } from "./peopleTypes";

/** What the lock will work out goes under the zero stamp, so that it counts as something it may hold. */
function seedOf(
  context: ActionContext,
  lock: Lock,
  offer: DoorOffer,
  { grant: id, code }: InstantCode
): GrantSeed {
  const { keyring } = context;
  const { schedule, first_use_by, terms } = offer;
  const code_enc = keyring.sealPin(lock, id, code);
  const issued = { ...blankGrant(context, lock.id, ""), id, code_enc, ...schedule };
  const earlier = (["pin", "schedule"] as const).map((field) => ({
    field,
    stamp: ZERO_STAMP,
    values: field === "pin" ? { code_enc } : schedule,
    proof: proveGrantField(keyring.adminKey(lock), issued, field),
  }));
  const stayTimes = terms.kind === "stay" ? lock : { check_in: null, check_out: null };
  const instant = {
    ...pick(lock, ["key_id", "time_zone"]),
    ...pick(stayTimes, ["check_in", "check_out"]),
    ...pick(schedule, ["valid_from", "valid_to"]),
    first_use_by,
  };
  // No `reach`: the code opens the door without ever being sent.
  const extra = { instant, earlier, code_enc, pin_length: code.length, reach: undefined };
  return { grant_id: id, pin: code, schedule, extra };
}

async function reserveAt(
  context: ActionContext,
  lock: Lock,
  offers: DoorOffer[]
): Promise<GrantSeed[]> {
  // The owner agreed to what they were shown, which a setting or the date may since have changed.
  if (
    offers.some(({ asked, schedule }) => !isEqual(offerAt(context, lock, asked).schedule, schedule))
  ) {
    throw noInstantCode("The times of the code have changed. Check them, and try again.");
  }
  if (offers.length > Math.min(GRANT_BATCH_LIMIT, roomForCodes(context, lock)))
    throw noInstantCode(LOCK_FULL);
  const codes = offers.map(({ terms }) => freeCodes(context, lock, terms));
  const body = {
    for_stay: offers.some(({ terms }) => terms.kind === "stay"),
    key_id: lock.key_id,
    stamps: pick(lock.stamps, SETTINGS_FIELDS),
    choices: codes.map((variants) => variants.map(({ grant }) => grant)),
  };
  const { ids } = await context.api("reserveInstantCodes", { id: lock.id, body });
  return offers.map((offer, index) => {
    const reserved = codes[index]!.find(({ grant }) => grant === ids[index]);
    if (!reserved) throw variantsSpent(offer.terms);
    return seedOf(context, lock, offer, reserved);
  });
}

/** One seed for each offer, in their order. A code that is never saved stays free for this device. */
export function reserveInstantCodes(
  context: ActionContext,
  offers: DoorOffer[]
): Promise<GrantSeed[]> {
  return context.server.online(async () => {
    const seeds = new Map<DoorOffer, GrantSeed>();
    await eachInParallel(
      Object.entries(groupBy(offers, ({ lock_id }) => lock_id)),
      async ([lockId, atLock]) => {
        const lock = context.ownedLock(lockId);
        const reserved = await reserveAt(context, lock, atLock).catch((error: unknown) => {
          if (!(error instanceof Refusal)) throw error;
          throw new Refusal(error.code, `No instant code for ${lock.name}. ${error.message}`);
        });
        atLock.forEach((offer, index) => seeds.set(offer, reserved[index]!));
      }
    );
    return offers.map((offer) => seeds.get(offer)!);
  });
}
