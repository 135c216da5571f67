import { doorName, type ClientState, type DoorOffer, type InstantChoice } from "@smartlock/client";
import { describeInstantOffer, firstFew } from "@smartlock/domain";
import { groupBy } from "es-toolkit";
import { deviceTimeZone } from "@/platform/device";

const NAMED_DOORS = 3;

export type DoorChoice = InstantChoice & { lockId: string };

function describeOffer(offer: DoorOffer, locks: ClientState["locks"]): string {
  const zone = locks.get(offer.lock_id)?.time_zone ?? deviceTimeZone();
  return describeInstantOffer(offer, zone, deviceTimeZone());
}

/** A paragraph for each distinct offer or reason. Doors are named unless all are alike. */
export function describeChoices(choices: DoorChoice[], locks: ClientState["locks"]): string {
  const alike = Object.entries(
    groupBy(choices, ({ offer, reason }) =>
      offer ? describeOffer(offer, locks) : `No instant code is possible. ${reason}`
    )
  );
  return alike
    .map(([words, doors]) => {
      const names = doors.map(({ lockId }) => doorName(lockId, locks) ?? "");
      return alike.length === 1 ? words : `${firstFew(names, NAMED_DOORS)}: ${words}`;
    })
    .join("\n\n");
}
