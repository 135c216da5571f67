import { findPerson, type GrantView } from "@smartlock/client";
import { delay } from "es-toolkit";
import { useConfirm, useToast } from "@/components/ui";
import { useAction, type Action } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { lockIdsOf, nameOtherDoors } from "./otherDoors";
import { changePeople } from "./outcome";

const DOUBLE_TAP_MS = 500;

/** Pauses or resumes one door, and offers the person's others. */
export function usePauseGrant(grant: GrantView): Action<[]> {
  const { id, lock_id: lockId, person_id: personId, holder_name: name } = grant;
  const client = useClient();
  const confirm = useConfirm();
  const toast = useToast();

  function nameOthers(paused: boolean): string {
    const state = client.store.getState();
    const others = findPerson(state, personId)?.grants.filter(
      (one) => one.lock_id !== lockId && !one.revoked && !one.past && one.paused === paused
    );
    return nameOtherDoors(state, lockIdsOf(others ?? []));
  }

  const pauseEverywhere = useAction(() =>
    changePeople(client, [personId], { title: "Pause everywhere" }, () =>
      client.people.pause([personId])
    )
  );

  async function pause(): Promise<void> {
    await client.grants.edit([id], { paused: true });
    const others = nameOthers(false);
    if (!others) return;
    toast(`${name} can still open ${others}.`, {
      tone: "warning",
      action: { label: "Pause all", onPress: () => void pauseEverywhere.run() },
    });
  }

  async function resume(): Promise<void> {
    if (!grant.person_paused) return client.grants.edit([id], { paused: false });
    const others = nameOthers(true);
    const question = {
      title: `Resume ${name} everywhere?`,
      message: `They were paused at all their doors, so ${others} will open for them too.`,
      confirmLabel: "Resume all",
    };
    const resumePerson = (): Promise<unknown> => client.people.resume([personId]);
    if (!others) await resumePerson();
    else if (await confirm(question))
      await changePeople(client, [personId], { title: "Resume everywhere" }, resumePerson);
  }

  return useAction(async () => {
    await (grant.paused ? resume() : pause());
    // Resume takes the place of Pause at once, so the second tap of a double tap would land on it.
    await delay(DOUBLE_TAP_MS);
  });
}
