import { isExpired, isKnownZone, toScheduleDraft, type ScheduleDraft } from "@smartlock/domain";
import { maxBy } from "es-toolkit";
import type { PassView } from "./passViews";
import { latestPasses, type PersonView } from "./personViews";

export interface UsualTimes {
  pass: PassView;
  /** The pass's times, without its dates if they are over. */
  schedule: ScheduleDraft;
  /** Its dates are over, so new ones must be asked for: without any, the access would never end. */
  needsDates: boolean;
}

/** Where new access for a known person starts from: their times at these doors, or else anywhere. */
export function usualTimes(person: PersonView, lockIds: string[], now: number): UsualTimes | null {
  const isHere = ({ grants }: PassView): boolean =>
    grants.some(({ lock_id }) => lockIds.includes(lock_id));
  const madeAt = ({ grants }: PassView): number => grants[0]?.created_at ?? 0;
  const latest = latestPasses(person);
  const pass =
    latest.find(isHere) ??
    maxBy(latest, ({ grants }) => grants.length) ??
    maxBy(person.passes, madeAt);
  if (!pass || !isKnownZone(pass.time_zone)) return null;
  const schedule = toScheduleDraft(pass, pass.time_zone);
  const needsDates = isExpired(pass, now);
  return {
    pass,
    needsDates,
    schedule: needsDates ? { ...schedule, from: null, to: null } : schedule,
  };
}
