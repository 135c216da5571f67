import type { ImportFile } from "@smartlock/domain";
import type { Client } from "../client";
import type { ImportChoices } from "../storage/importChoices";
import { sourceId, type Facts } from "./facts";
import type { ImportPlan, PlannedRow } from "./types";

/** All of a site's calendars look alike, so only the bookings in one show which lock it is for. */
async function lockWithSameBookings(client: Client, file: ImportFile): Promise<string | undefined> {
  const map = client.imports.mapInSlices;
  const { rows, source } = await file.read({}, map);
  const ids = new Set(rows.flatMap(({ reference, eventId }) => reference ?? eventId ?? []));
  const lockIds = new Set<string | undefined>();
  await map(client.store.getState().people.values(), ({ passes }) => {
    for (const { fields } of Object.values(passes)) {
      const { reference, event = "", place }: Facts = fields.source?.value?.read ?? {};
      if (ids.has(reference ?? event) && fields.source?.value?.id === sourceId(source, place))
        lockIds.add(place);
    }
  });
  return lockIds.size === 1 ? [...lockIds][0] : undefined;
}

/** What the owner chose on this device for the last file of this kind. */
export async function recallChoices(client: Client, file: ImportFile): Promise<ImportChoices> {
  const lock = file.kind === "calendar" ? await lockWithSameBookings(client, file) : undefined;
  return { ...client.imports.choicesFor(file.layout), lock };
}

const MOST_UNTICKED = 2000;

export function rememberChoices(
  client: Client,
  { file, plan, choices }: { file: ImportFile; plan: ImportPlan; choices: ImportChoices },
  saved: PlannedRow[]
): Promise<void> {
  const unticked = new Set(choices.unticked);
  for (const { id, ticked } of plan.rows) if (ticked) unticked.add(id);
  for (const { id } of saved) unticked.delete(id);
  return client.imports.keepChoices(file.layout, {
    ...choices,
    unticked: [...unticked].slice(-MOST_UNTICKED),
  });
}
