import type { ReactElement } from "react";
import { Button, useConfirm } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { countOf } from "@/utils/countOf";

export function SignOutButton(): ReactElement {
  const { auth, store } = useClient();
  const confirm = useConfirm();
  const signOut = useAction(async () => {
    const { unsent } = store.getState();
    const sure = await confirm(
      unsent > 0
        ? {
            title: `${countOf(unsent, "change")} not sent yet`,
            message:
              "Unsent work stays on this device and goes nowhere until you sign in here again. Someone you revoked may still get in until then.",
            confirmLabel: "Sign out anyway",
            danger: true,
          }
        : {
            title: "Sign out?",
            message:
              "Your locks and their codes keep working. You need your password to sign in again.",
            confirmLabel: "Sign out",
          }
    );
    if (sure) await auth.signOut();
  });
  return (
    <Button
      label="Sign out"
      icon="log-out-outline"
      variant="danger"
      disabled={signOut.busy}
      onPress={signOut.run}
    />
  );
}
