import type { LockView } from "@smartlock/client";
import { router, usePathname } from "expo-router";
import type { ReactElement } from "react";
import { Banner, Button, useConfirm, useToast } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { ownerAllows } from "@/platform/ownerCheck";
import { useTransferWarning } from "./useTransferWarning";

export function RemoveLock({ lock }: { lock: LockView }): ReactElement {
  const { locks } = useClient();
  const confirm = useConfirm();
  const toast = useToast();
  const transferWarning = useTransferWarning(lock.id);
  const besideList = usePathname() === "/";

  const remove = useAction(async () => {
    const sure = await confirm({
      title: `Remove ${lock.name}?`,
      message:
        transferWarning +
        "The lock is wiped when it next syncs: every PIN, tag, fingerprint and phone stops opening it, and it leaves your account. Its log stays in Logs. This cannot be undone.",
      confirmLabel: "Remove lock",
      danger: true,
    });
    if (sure && (await ownerAllows("Remove the lock"))) await locks.remove(lock.id);
  });
  const forget = useAction(async () => {
    const sure = await confirm({
      title: `Forget ${lock.name}?`,
      message:
        "The lock has not been wiped. Its codes, tags and fingerprints go on working, and you can no longer change them. Its log stays in Logs. Do this only if it is broken or gone.",
      confirmLabel: "Forget anyway",
      danger: true,
    });
    if (!sure || !(await ownerAllows("Forget the lock"))) return;
    await locks.forget(lock.id);
    toast(`${lock.name} was forgotten`);
    if (!besideList) router.dismissTo("/");
  });

  if (lock.removing) {
    return (
      <Banner
        tone="warning"
        title="Waiting to wipe this lock"
        message="Its codes still open the door. Take this phone to the lock, or bring its gateway online."
        action={{ label: "Forget anyway", busy: forget.busy, onPress: forget.run }}
      />
    );
  }
  return (
    <Button
      label="Remove lock"
      icon="trash-outline"
      variant="danger"
      disabled={remove.busy}
      onPress={remove.run}
    />
  );
}
