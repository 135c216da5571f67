import { describeWait, doorName, findPerson, statusRank, type GrantView } from "@smartlock/client";
import { listWithAnd } from "@smartlock/domain";
import { compact, difference, minBy, uniq } from "es-toolkit";
import { router } from "expo-router";
import { useConfirm, useToast } from "@/components/ui";
import { useAction, type Action } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import type { Offer } from "@/stores/overlayStore";
import { awaitLock } from "./awaitLock";
import { lookalikeWarning } from "./describePerson";
import { entrancesOnlyFor, lockIdsOf, nameOtherDoors } from "./otherDoors";

/** For one person at one lock: asks, revokes, and then says whether the lock has confirmed it. */
export function useRevokeGrant(): Action<GrantView[]> {
  const client = useClient();
  const confirm = useConfirm();
  const toast = useToast();

  async function announce(grantIds: string[], doors: string, action?: Offer): Promise<void> {
    const answers = await Promise.all(grantIds.map((id) => awaitLock(client, id)));
    const grant = minBy(compact(answers), statusRank);
    if (!grant) return;
    const { holder_name: name, status, lock_id: lockId } = grant;
    const { locks, connection } = client.store.getState();
    const lock = locks.get(lockId);
    if (!lock) return;
    const door = doorName(lockId, locks);
    const advice = describeWait(lock, connection === "online");
    // Each names the person and the door, since it may be read on the next screen.
    if (status.kind === "removed") toast(`${name} can no longer open ${doors}`, { action });
    else if (grant.past) toast(`${name} is revoked at ${door}. ${status.detail}`, { action });
    else toast(`${name} may still open ${door}. ${advice}`, { tone: "warning", action });
  }

  return useAction(async (...stays: GrantView[]) => {
    if (!stays[0]) return;
    const { holder_name: name, lock_id: lockId, person_id: personId } = stays[0];
    const state = client.store.getState();
    const ending = [...stays, ...stays.flatMap((stay) => entrancesOnlyFor(state, stay))];
    const ids = uniq(ending.map(({ id }) => id));
    const kept = findPerson(state, personId)?.grants.filter(
      ({ id, revoked, past }) => !revoked && !past && !ids.includes(id)
    );
    const keptIds = lockIdsOf(kept ?? []);
    const names = uniq(lockIdsOf(ending)).flatMap((id) => doorName(id, state.locks) ?? []);
    const doors = listWithAnd(names) + (keptIds.includes(lockId) ? " for this stay" : "");
    const elsewhere = nameOtherDoors(state, difference(keptIds, lockIdsOf(ending)));
    const sure = await confirm({
      title: "Revoke access?",
      message: compact([
        `${name} loses ${stays.length > 1 ? `${stays.length} stays at` : "access to"} ${doors}.`,
        elsewhere && `They keep ${elsewhere}.`,
        "This cannot be undone.",
        lookalikeWarning(state, personId),
      ]).join(" "),
      confirmLabel: "Revoke",
      danger: true,
    });
    if (!sure) return;
    await client.grants.revoke(ids);
    const showOthers = { label: "Other doors", onPress: () => router.push(`/person/${personId}`) };
    void announce(ids, doors, elsewhere ? showOthers : undefined);
  });
}
