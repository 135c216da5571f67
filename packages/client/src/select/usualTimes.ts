import {
  isExpired,
  isKnownZone,
  toScheduleDraft,
  type Schedule,
  type ScheduleDraft,
} from "@smartlock/domain";
import { maxBy } from "es-toolkit";
import type { Client } from "../client";
import type { PassView } from "./passViews";
import { latestPasses, type PersonView } from "./personViews";

export interface UsualTimes {
  times: Schedule;
  time_zone: string;
  /** Those times, without their dates if they are over. */
  schedule: ScheduleDraft;
  /** Its dates are over, so new ones must be asked for: without any, the access would never end. */
  needsDates: boolean;
}

/** Where new access for a known person starts from: their times at these doors, or else anywhere. */
export function usualTimes(
  client: Client,
  person: PersonView,
  lockIds: string[]
): UsualTimes | null {
  const isHere = ({ grants }: PassView): boolean =>
    grants.some(({ lock_id }) => lockIds.includes(lock_id));
  const madeAt = ({ grants }: PassView): number => grants[0]?.created_at ?? 0;
  const latest = latestPasses(person);
  const pass =
    latest.find(isHere) ??
    maxBy(latest, ({ grants }) => grants.length) ??
    maxBy(person.passes, madeAt);
  // A door's own limits are in no pass, and neither are those of a door that was revoked.
  const own = maxBy(
    person.grants.filter(({ lock_id }) => lock_id === lockIds[0]),
    ({ created_at }) => created_at
  );
  const [times, time_zone] =
    own && own.schedule_type !== "always"
      ? [own, client.store.getState().locks.get(own.lock_id)?.time_zone]
      : [pass, pass?.time_zone];
  if (!times || !time_zone || !isKnownZone(time_zone)) return null;
  const schedule = toScheduleDraft(times, time_zone);
  const needsDates = isExpired(times, client.now());
  return {
    times,
    time_zone,
    needsDates,
    schedule: needsDates ? { ...schedule, from: null, to: null } : schedule,
  };
}

/** The person's own PIN, unless it is known to others or these locks cannot take it. */
function keptPin(client: Client, person: PersonView, lockIds: string[]): string | null {
  const pin = client.people.pinOf(person.id);
  if (!pin || client.people.pinProblem(person.id, lockIds, pin)) return null;
  const isExposed = person.grants.some(
    ({ id, notices }) =>
      notices.some(({ kind }) => kind === "inherited_pin" || kind === "lost_pin") &&
      client.grants.pinOf(id) === pin
  );
  return isExposed ? null : pin;
}

export function suggestedPin(
  client: Client,
  person: PersonView | undefined,
  lockIds: string[]
): string {
  return (person && keptPin(client, person, lockIds)) ?? client.grants.generatePin(lockIds);
}
