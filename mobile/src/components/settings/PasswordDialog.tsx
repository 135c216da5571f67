import { describeRecoveryKey } from "@smartlock/domain";
import { useState, type ReactElement } from "react";
import { confirmedPassword, NewPasswordFields, NO_PASSWORD } from "@/components/auth/AuthFields";
import { FormDialog } from "@/components/forms/FormDialog";
import { SwitchRow, useToast } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { deviceTimeZone } from "@/platform/device";
import { IDENTITY_FIELDS, IdentityFields, NO_CHECK } from "./IdentityFields";

export function PasswordDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { account } = useClient();
  const toast = useToast();
  const profile = useClientState((state) => state.account);
  const [check, setCheck] = useState(NO_CHECK);
  const [chosen, setChosen] = useState(NO_PASSWORD);
  const [keepRecoveryKey, setKeepRecoveryKey] = useState(false);
  const save = useAction(
    async () => {
      await account.changePassword(check, confirmedPassword(chosen), { keepRecoveryKey });
      onClose();
      toast("Password changed");
    },
    { inline: true }
  );
  return (
    <FormDialog
      title="Change password"
      message="Your other devices will be signed out."
      submit={save}
      fields={[...IDENTITY_FIELDS, "password", "again"]}
      onClose={onClose}
    >
      <IdentityFields value={check} onChange={setCheck} error={save.error} />
      <NewPasswordFields
        value={chosen}
        onChange={setChosen}
        error={save.error}
        onSubmit={save.run}
      />
      {profile?.has_recovery_key && (
        <SwitchRow
          label="Replace the recovery key"
          detail={`${describeRecoveryKey(profile.recovery, deviceTimeZone())}. If kept, it goes on opening the account.`}
          value={!keepRecoveryKey}
          onChange={(replace) => setKeepRecoveryKey(!replace)}
        />
      )}
    </FormDialog>
  );
}
