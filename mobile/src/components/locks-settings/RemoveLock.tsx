import type { LockView } from "@smartlock/client";
import { router, usePathname } from "expo-router";
import type { ReactElement } from "react";
import { howToSync, lockdownsThatStay, OTHER_APPS_STAY } from "@/utils/lockAdvice";
import { Banner, Button, useConfirm, useToast } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { ownerAllows } from "@/platform/ownerCheck";
import { useTransferWarning } from "./useTransferWarning";

const EFFECTS = {
  bluetooth: {
    remove:
      "The lock is wiped once a phone or gateway reaches it: every PIN, tag, fingerprint and phone stops opening it, and it leaves your account.",
    forget: "Its codes, tags and fingerprints go on working, and you can no longer change them.",
  },
  matter: {
    remove: `The hub clears the PINs that you gave, and then the lock leaves your account. ${OTHER_APPS_STAY}`,
    forget: "Its PINs go on working, and you can no longer change them.",
  },
};

export function RemoveLock({ lock }: { lock: LockView }): ReactElement {
  const { locks } = useClient();
  const confirm = useConfirm();
  const toast = useToast();
  const transferWarning = useTransferWarning(lock.id);
  const effects = EFFECTS[lock.hub ? "matter" : "bluetooth"];
  const besideList = usePathname() === "/";

  const remove = useAction(async () => {
    const sure = await confirm({
      title: `Remove ${lock.name}?`,
      message: `${transferWarning}${effects.remove} Its log stays in Logs. This cannot be undone.`,
      confirmLabel: "Remove lock",
      danger: true,
    });
    if (sure && (await ownerAllows("Remove the lock"))) await locks.remove(lock.id);
  });
  const forget = useAction(async () => {
    const sure = await confirm({
      title: `Forget ${lock.name}?`,
      message: `The lock has not been wiped. ${effects.forget}${lockdownsThatStay([lock])} Its log stays in Logs. Do this only if it is broken or gone.`,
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
        message={`${lock.lockdown_held?.on ? "It is still locked down" : "Its codes still open the door"}. ${howToSync([lock])}`}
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
