import type { LockView } from "@smartlock/client";
import type { ReactElement } from "react";
import { ListRow, useConfirm, useToast } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { useTransferWarning } from "./useTransferWarning";

const KEY_CHANGE_EFFECT =
  "After a lost phone, use “I lost a phone” in Settings instead. The old key works until the new one reaches the door.";

export function ChangeKeyRow({ lock }: { lock: LockView }): ReactElement {
  const { locks } = useClient();
  const confirm = useConfirm();
  const toast = useToast();
  const transferWarning = useTransferWarning(lock.id);
  const waiting = lock.problems.find(({ kind }) => kind === "key_change");
  const kept = lock.hub
    ? "PINs keep working."
    : "PINs, tags and fingerprints keep working, and app users get new keys by themselves.";
  const change = useAction(async () => {
    const sure = await confirm({
      title: `Change the key of ${lock.name}?`,
      message: `${transferWarning}${KEY_CHANGE_EFFECT} ${kept}`,
      confirmLabel: "Change key",
    });
    if (!sure) return;
    await locks.changeKey(lock.id);
    toast("New key saved. The old one works until it reaches the door.", { tone: "accent" });
  });
  return (
    <ListRow
      icon="key-outline"
      label="Change key"
      detail={
        waiting?.text ?? `Retires this lock’s key${lock.hub ? "" : " and its app users’ keys"}`
      }
      disabled={change.busy}
      onPress={change.run}
    />
  );
}
