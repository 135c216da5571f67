import type { PassDraft } from "@smartlock/client";
import type { ScheduleDraft } from "@smartlock/domain";
import { useMemo, useState } from "react";
import { useClient, useClientState } from "@/hooks/useClient";
import { useNow } from "@/hooks/useNow";
import type { DoorChoice } from "../instantWords";

const REFRESH_MS = 60_000;

export interface InstantChoiceState {
  unreachableIds: string[];
  /** One for each of those doors, while the form gives a new PIN. */
  doors: DoorChoice[];
  /** The owner wants instant codes, and at least one door can have one. */
  chosen: boolean;
  choose: (chosen: boolean) => void;
  /** Online. The `seeds` for the draft, with the times on show; undefined unless `chosen`. */
  reserve(): Promise<PassDraft["seeds"]>;
}

/** `schedule` is null while the form gives no new PIN, or its times are unfinished. */
export function useInstantChoice(
  lockIds: string[],
  schedule: ScheduleDraft | null
): InstantChoiceState {
  const client = useClient();
  const [wanted, choose] = useState(false);
  const unreachable = useClientState(({ locks }) =>
    lockIds.flatMap((id) => locks.get(id) ?? []).filter(({ unlock }) => unlock.via === null)
  );
  const fleet = useClientState(({ grants, transfers, connection }) => [
    grants,
    transfers,
    connection,
  ]);
  const now = useNow(client.now, REFRESH_MS);
  const times = JSON.stringify(schedule);
  // An offer takes some hashing for each door, which is too slow for every keystroke.
  const doors = useMemo(
    () =>
      schedule
        ? unreachable.map(({ id }) => ({ lockId: id, ...client.instant.offer(id, schedule) }))
        : [],
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the client reads the fleet and the time itself
    [client, unreachable, times, fleet, now]
  );
  const offers = doors.flatMap(({ offer }) => offer ?? []);
  const chosen = wanted && offers.length > 0;
  return {
    unreachableIds: unreachable.map(({ id }) => id),
    doors,
    chosen,
    choose,
    reserve: async () => (chosen ? client.instant.reserve(offers) : undefined),
  };
}
