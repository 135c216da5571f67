import {
  sameAccessAs,
  withGroupsAsNow,
  type Client,
  type PassDraft,
  type PersonView,
} from "@smartlock/client";
import { isExpired, isKnownZone, resolveSchedule, type Schedule } from "@smartlock/domain";
import { sortBy } from "es-toolkit";
import { renewedValues, type ScheduleValues } from "@/components/grants/form/scheduleValues";
import { deviceTimeZone } from "@/platform/device";
import type { Doors } from "./useDoorChoice";

export interface CopiedAccess {
  /** The access with most doors, which goes into the form. */
  doors: Doors;
  schedule: ScheduleValues;
  further: PassDraft[];
}

export function copiedAccess(client: Client, person: PersonView): CopiedAccess | undefined {
  if (!person.passes.every(({ time_zone }) => isKnownZone(time_zone))) return undefined;
  const state = client.store.getState();
  const zoneOf = ({ lock_ids: [id = ""] }: PassDraft): string =>
    state.locks.get(id)?.time_zone ?? deviceTimeZone();
  const timesOf = (pass: PassDraft): Schedule => resolveSchedule(pass.schedule, zoneOf(pass));
  const drafts = sameAccessAs(withGroupsAsNow(state, person));
  const [main, ...rest] = sortBy(drafts, [({ lock_ids }) => -lock_ids.length]);
  return (
    main && {
      doors: main,
      schedule: renewedValues(timesOf(main), zoneOf(main), client.now()),
      further: rest.filter((pass) => !isExpired(timesOf(pass), client.now())),
    }
  );
}
