import { describeRecoveryKey } from "@smartlock/domain";
import { useState, type ReactElement } from "react";
import { FormDialog } from "@/components/forms/FormDialog";
import { Expander, ListRow, TextField } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { deviceTimeZone } from "@/platform/device";
import { PasswordDialog } from "./PasswordDialog";
import { RecoveryKeyDialog } from "./RecoveryKeyDialog";

export function AccountCard(): ReactElement {
  const account = useClientState((state) => state.account);
  const { transfers } = useClient();
  const [checkCode] = useState(() => transfers.ownCheckCode());
  const [editing, setEditing] = useState<"name" | "password" | "recovery" | null>(null);
  const close = (): void => setEditing(null);
  return (
    <Expander icon="person-circle" title="Account" subtitle={account?.email}>
      <ListRow
        icon="person-outline"
        label="Display name"
        detail={account?.display_name || "Not set"}
        onPress={() => setEditing("name")}
      />
      <ListRow
        icon="lock-closed-outline"
        label="Change password"
        onPress={() => setEditing("password")}
      />
      <ListRow
        icon="shield-checkmark-outline"
        label="Recovery key"
        detail={
          account?.has_recovery_key
            ? describeRecoveryKey(account.recovery, deviceTimeZone())
            : "Not created yet"
        }
        onPress={() => setEditing("recovery")}
      />
      <ListRow icon="swap-horizontal" label="Check code" detail={checkCode} />
      {editing === "name" && <NameDialog present={account?.display_name ?? ""} onClose={close} />}
      {editing === "password" && <PasswordDialog onClose={close} />}
      {editing === "recovery" && <RecoveryKeyDialog onClose={close} />}
    </Expander>
  );
}

function NameDialog({ present, onClose }: { present: string; onClose: () => void }): ReactElement {
  const { account } = useClient();
  const [name, setName] = useState(present);
  const save = useAction(() => account.setDisplayName(name).then(onClose), { inline: true });
  return (
    <FormDialog title="Display name" submit={save} onClose={onClose}>
      <TextField
        label="Your name"
        hint="Shown to the people you invite."
        value={name}
        onChangeText={setName}
        onSubmitEditing={() => save.run()}
        autoComplete="name"
        autoFocus
      />
    </FormDialog>
  );
}
