import { withEntrances, type GrantChanges, type GrantView } from "@smartlock/client";
import { isEmptyObject, isEqual, union, without } from "es-toolkit";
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

export function useGrantEditor(subject: EditorSubject): GrantEditorState {
  const { lockId, personId } = subject;
  const client = useClient();
  const toast = useToast();
  const navigation = useNavigation();
  // Once a new grant is saved this is its id, so that saving again edits it and makes no second.
  const [grantId, setGrantId] = useState(subject.grantId);
  const grant = useClientState(({ grants }) =>
    grants.get(lockId)?.find(({ id }) => id === grantId)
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
  const form = useGrantForm({ lockIds, atLockId: lockId, grant, personId });
  const share = useShareGrants();
  const release = useLeaveGuard(form.dirty);
  const changes = changesBetween(form.baseline, form.values);
  const isOffered =
    !grant || changes.schedule || !isEqual(form.values.methods, form.baseline.methods);

  /** Locks that each read the same tag by themselves know it by different ids. */
  function withEveryCopy({ remove_credentials: removed, ...rest }: GrantChanges): GrantChanges {
    if (!removed) return rest;
    const tags = form.person?.credentials.filter(
      ({ kind, ids }) => kind === "nfc" && ids.some((id) => removed.includes(id))
    );
    return { ...rest, remove_credentials: union(removed, tags?.flatMap(({ ids }) => ids) ?? []) };
  }

  async function edit(id: string): Promise<string> {
    const ids = [id, ...(isOffered && withOthers ? others.map((other) => other.id) : [])];
    if (!isEmptyObject(changes)) await client.grants.edit(ids, withEveryCopy(changes));
    return id;
  }

  async function give(): Promise<string | undefined> {
    const pass = { lock_ids: lockIds, seeds: await form.instant.reserve() };
    const [given] = await client.people.give([accessToGive(client, form, [pass])]);
    const id = given?.grant_ids[0];
    if (form.person?.grants.some((had) => had.id === id)) {
      toast(`${form.person.name} already had this door at these times.`, { tone: "neutral" });
    }
    return id;
  }

  const save = useAction(async (andShare: boolean) => {
    const id = await (grantId ? edit(grantId) : give()).catch((error: unknown) =>
      form.refuse(asRefusal(error))
    );
    if (!id) return;
    setGrantId(id);
    form.markSaved();
    if (form.dirty || !grantId) {
      const answered = await awaitLock(client, id);
      if (isRefused(answered) || !navigation.isFocused()) return;
    }
    if (andShare) await share.run([id]);
    useSavedGrant.setState({ grantId: id });
    release();
    goBack(`/lock/${lockId}`);
  });

  return {
    form,
    refused: isRefused(grant) && !save.busy ? grant : undefined,
    otherDoors:
      otherDoors && isOffered
        ? {
            label: grant
              ? `Also change this at ${otherDoors}`
              : `Also ${otherDoors}, at the same times`,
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
