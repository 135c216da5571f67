import type { GrantView, PassDraft } from "@smartlock/client";
import type { ScheduleDraft } from "@smartlock/domain";
import { useMemo, useState } from "react";
import { useToast } from "@/components/ui";
import { asRefusal } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { useNow } from "@/hooks/useNow";
import type { DoorChoice } from "../instantWords";

const REFRESH_MS = 60_000;

export interface InstantChoiceState {
  unreachableIds: string[];
  /** One for each of those doors, while the form gives it a new PIN or more time. */
  doors: DoorChoice[];
  /** The owner wants instant codes, and at least one door can have one. */
  chosen: boolean;
  choose: (chosen: boolean) => void;
  /** Online. The `seeds` for the draft, with the times on show; undefined unless `chosen`. */
  reserve(): Promise<PassDraft["seeds"]>;
  /** Online. For an edit, once it is saved: replaces the grants that it changed, if `chosen`. */
  replace: (grantIds: string[]) => Promise<string[]>;
}

/**
 * `schedule` is null while the form gives no new PIN or times, or those are unfinished. `edited` are
 * the grants that some of these locks have already.
 */
export function useInstantChoice(
  lockIds: string[],
  schedule: ScheduleDraft | null,
  edited: GrantView[] = []
): InstantChoiceState {
  const client = useClient();
  const toast = useToast();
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
  const asked = JSON.stringify([schedule, edited.map(({ id }) => id)]);
  // An offer takes some hashing for each door, which is too slow for every keystroke.
  const doors = useMemo(
    () =>
      schedule
        ? unreachable.flatMap(({ id }) => {
            const grant = edited.find(({ lock_id, revoked }) => lock_id === id && !revoked);
            const choice = grant
              ? client.instant.offerFor(grant.id, schedule)
              : client.instant.offer(id, schedule);
            return choice ? { lockId: id, ...choice } : [];
          })
        : [],
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the client reads the fleet and the time itself
    [client, unreachable, asked, fleet, now]
  );
  const offers = doors.flatMap(({ offer }) => offer ?? []);
  const chosen = wanted && offers.length > 0;
  return {
    unreachableIds: unreachable.map(({ id }) => id),
    doors,
    chosen,
    choose,
    reserve: async () => (chosen ? client.instant.reserve(offers) : undefined),
    async replace(grantIds) {
      const pairs = grantIds.flatMap((id) => {
        const grant = client.grants.find(id);
        const offer = offers.find(({ lock_id }) => lock_id === grant?.lock_id);
        return chosen && offer && !grant?.revoked ? [[id, offer] as const] : [];
      });
      if (pairs.length === 0) return [];
      // The edit itself is saved by now, so the form must not call it a failure.
      return client.instant.replace(Object.fromEntries(pairs)).catch((error: unknown) => {
        toast(`Saved, but without an instant code. ${asRefusal(error).message}`, {
          tone: "danger",
        });
        return [];
      });
    },
  };
}
