import { useState, type ReactElement } from "react";
import { FormDialog } from "@/components/forms/FormDialog";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { IDENTITY_FIELDS, IdentityFields, NO_CHECK } from "./IdentityFields";

export function RecoveryKeyDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { account } = useClient();
  const replaces = useClientState((state) => state.account?.has_recovery_key);
  const [check, setCheck] = useState(NO_CHECK);
  const create = useAction(() => account.createRecoveryKey(check).then(onClose), { inline: true });
  return (
    <FormDialog
      title="Recovery key"
      message={
        replaces
          ? "The new key is shown once. Your present recovery key stops working."
          : "If you forget your password and lose your devices, only this key gets your locks back. It is shown once."
      }
      submitLabel="Create key"
      submit={create}
      fields={IDENTITY_FIELDS}
      onClose={onClose}
    >
      <IdentityFields
        value={check}
        onChange={setCheck}
        error={create.error}
        onSubmit={create.run}
      />
    </FormDialog>
  );
}
