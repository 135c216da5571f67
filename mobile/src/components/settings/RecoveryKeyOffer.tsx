import { useState, type ReactElement } from "react";
import { Banner, Button } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { setPreferences, usePreferences } from "@/stores/preferences";
import { RecoveryKeyDialog } from "./RecoveryKeyDialog";

export function RecoveryKeyOffer(): ReactElement {
  const offerId = useClientState(({ account }) => `recovery-key:${account?.id}`);
  const wanted = useClientState(
    ({ account, locks }) => locks.size > 0 && account?.has_recovery_key === false
  );
  const dismissed = usePreferences((preferences) => preferences.dismissed);
  const [open, setOpen] = useState(false);
  return (
    <>
      {wanted && !dismissed.includes(offerId) && (
        <Banner
          icon="shield-checkmark"
          message="If you forget your password, a recovery key gets your locks back."
          action={{ label: "Create recovery key", onPress: () => setOpen(true) }}
        >
          <Button
            label="No thanks"
            variant="quiet"
            compact
            onPress={() => setPreferences({ dismissed: [...dismissed, offerId] })}
          />
        </Banner>
      )}
      {open && <RecoveryKeyDialog onClose={() => setOpen(false)} />}
    </>
  );
}
