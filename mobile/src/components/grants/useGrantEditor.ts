import { awaitsLock, withEntrances, type GrantChanges, type GrantView } from "@smartlock/client";
import { compact, isEmptyObject, union, without, xor } from "es-toolkit";
import { useNavigation } from "expo-router";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useLeaveGuard, useToast } from "@/components/ui";
import { asRefusal, useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { goBack } from "@/utils/goBack";
import { awaitLock } from "./awaitLock";
import { accessToGive } from "./form/accessToGive";
import { changesBetween } from "./form/grantValues";
import { useGrantForm, type GrantForm } from "./form/useGrantForm";
import { entrancesOnlyFor, lockIdsOf, nameOtherDoors, otherDoorsOf } from "./otherDoors";
import { changedGrants, useOutcome } from "./outcome";
import { useSavedGrant } from "./savedGrant";
import { useShareGrants } from "./useShareGrants";

export interface EditorSubject {
  lockId: string;
  grantId?: string;
  personId?: string;
}

interface GrantEditorState {
  form: GrantForm;
  /** The saved grant, while the lock turns it down. */
  refused: GrantView | undefined;
  /** An offer to give new access its entrances, or to make this edit at the other doors too. */
  otherDoors: { label: string; checked: boolean; onChange: (checked: boolean) => void } | null;
  saving: boolean;
  /** Only a saved PIN is shared, so that no message carries a code that was never given. */
  save(options: { andShare: boolean }): void;
}

function isRefused(grant: GrantView | undefined): boolean {
  return grant?.sync_error === "slot_full" || grant?.sync_error === "duplicate";
}

const isUnsettled = (grant: GrantView): boolean =>
  awaitsLock(grant) && grant.status.kind !== "instant";

export function useGrantEditor(subject: EditorSubject): GrantEditorState {
  const { lockId, personId } = subject;
  const client = useClient();
  const toast = useToast();
  const navigation = useNavigation();
  // Once a new grant is saved this is its id, so that saving again edits it and makes no second.
  const [grantId, setGrantId] = useState(subject.grantId);
  const grant = useClientState(({ grants }) =>
    grantId ? grants.get(lockId)?.find(({ id }) => id === grantId) : undefined
  );
  const entranceIds = useClientState((state) => without(withEntrances(state, [lockId]), lockId));
  const others = useClientState((state) => (grant ? otherDoorsOf(state, grant) : []));
  const otherDoors = useClientState((state) =>
    nameOtherDoors(state, grant ? lockIdsOf(others) : entranceIds)
  );
  // A longer stay is of no use unless the street door follows.
  const areEntrances = useClientState(
    (state) => !grant || entrancesOnlyFor(state, grant).length === others.length
  );
  const [othersChoice, setOthersChoice] = useState<boolean>();
  const withOthers = othersChoice ?? areEntrances;

  const lockIds = !grant && withOthers ? [lockId, ...entranceIds] : [lockId];
  const alsoEdited = withOthers ? others : [];
  const form = useGrantForm({ lockIds, atLockId: lockId, grant, alsoEdited, personId });
  const share = useShareGrants();
  const release = useLeaveGuard(form.dirty);
  const changes = changesBetween(form.baseline, form.values);
  // A finger stays at the lock that read it.
  const switched = without(xor(form.values.methods, form.baseline.methods), "fingerprint");
  const isOffered = !grant || changes.schedule || switched.length > 0;

  /** Locks that each read the same tag by themselves know it by different ids. */
  function withEveryCopy({ remove_credentials: removed, ...rest }: GrantChanges): GrantChanges {
    if (!removed) return rest;
    const tags = form.person?.credentials.filter(
      ({ kind, ids }) => kind === "nfc" && ids.some((id) => removed.includes(id))
    );
    return { ...rest, remove_credentials: union(removed, tags?.flatMap(({ ids }) => ids) ?? []) };
  }

  /** Each of these resolves to this door's grant, and then those of the other doors concerned. */
  async function edit({ id, person_id }: GrantView): Promise<string[]> {
    if (isEmptyObject(changes)) return [id];
    const ids = [id, ...(isOffered && withOthers ? others.map((other) => other.id) : [])];
    const changed = await changedGrants(client, [person_id], () =>
      client.grants.edit(ids, withEveryCopy(changes))
    );
    const codeIds = await form.instant.replace(changed);
    const codeHere = codeIds.find((codeId) => client.grants.find(codeId)?.lock_id === lockId);
    return union([codeHere ?? id], [...codeIds, ...changed]);
  }

  async function give(): Promise<string[]> {
    const pass = { lock_ids: lockIds, seeds: await form.instant.reserve() };
    const [given] = await client.people.give([accessToGive(client, form, [pass])]);
    const id = given?.grant_ids[0];
    if (form.person?.grants.some((had) => had.id === id)) {
      toast(`${form.person.name} already had this door at these times.`, { tone: "neutral" });
    }
    return given?.grant_ids ?? [];
  }

  const save = useAction(async (andShare: boolean) => {
    const grantIds = await (grant ? edit(grant) : give()).catch((error: unknown) =>
      form.refuse(asRefusal(error))
    );
    if (!grantIds?.[0]) return;
    const id = grantIds[0];
    setGrantId(id);
    form.markSaved();
    const awaited = form.dirty || !grantId ? grantIds : [];
    const [here, ...elsewhere] = await Promise.all(awaited.map((each) => awaitLock(client, each)));
    if (isRefused(here) || !navigation.isFocused()) return;
    if (andShare) await share.run([id]);
    useSavedGrant.setState({ grantId: id });
    release();
    goBack(`/lock/${lockId}`);
    // The card that opens next speaks only for this door.
    if (compact(elsewhere).some(isUnsettled))
      useOutcome.setState({ outcome: { title: "Access saved", grantIds } });
  });

  return {
    form,
    refused: isRefused(grant) && !save.busy ? grant : undefined,
    otherDoors:
      otherDoors && isOffered
        ? {
            label: grant ? `Also change this at ${otherDoors}` : `Also give ${otherDoors}`,
            checked: withOthers,
            onChange: setOthersChoice,
          }
        : null,
    saving: save.busy,
    save({ andShare }) {
      if (!form.submit()) return;
      Keyboard.dismiss();
      void save.run(andShare);
    },
  };
}
