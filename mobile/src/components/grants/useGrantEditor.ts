import type { GrantChanges, GrantDraft, GrantView } from "@smartlock/client";
import { isEmptyObject, pick } from "es-toolkit";
import { useNavigation } from "expo-router";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useLeaveGuard } from "@/components/ui";
import { asRefusal, useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { goBack } from "@/utils/goBack";
import { awaitLock } from "./awaitLock";
import { changesBetween } from "./form/grantValues";
import { currentGrants } from "./form/startingValues";
import { useGrantForm, type GrantForm } from "./form/useGrantForm";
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

  const navigation = useNavigation();
  // Once a new grant is saved this is its id, so that saving again edits it and makes no second.
  const [grantId, setGrantId] = useState(subject.grantId);
  const grant = useClientState(({ grants }) =>
    grants.get(lockId)?.find(({ id }) => id === grantId)
  );
  const form = useGrantForm({ lockIds: [lockId], grant, personId });
  const share = useShareGrants();
  const release = useLeaveGuard(form.dirty);

  async function edit(id: string, changes: GrantChanges): Promise<void> {
    if (isEmptyObject(changes)) return;
    await client.grants.edit([id], changes);
    const holder = pick(changes, ["holder_name", "contact"]);
    const others = currentGrants(form.person).flatMap((other) => (other.id === id ? [] : other.id));
    if (!isEmptyObject(holder) && others.length > 0) await client.grants.edit(others, holder);
  }

  async function store(draft: GrantDraft): Promise<string | undefined> {
    if (!grantId) return (await client.grants.create([{ lock_id: lockId, draft }]))[0];
    await edit(grantId, changesBetween(form.baseline, form.values));
    return grantId;
  }

  const save = useAction(async (draft: GrantDraft, andShare: boolean) => {
    const id = await store(draft).catch((error: unknown) => form.refuse(asRefusal(error)));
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
    saving: save.busy,
    save({ andShare }) {
      const draft = form.submit();
      if (!draft) return;
      Keyboard.dismiss();
      void save.run(draft, andShare);
    },
  };
}
