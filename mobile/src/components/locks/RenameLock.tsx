import { useState, type ReactElement } from "react";
import { FormDialog } from "@/components/forms/FormDialog";
import { problemOf } from "@/components/forms/FormProblem";
import { LockNameField } from "@/components/forms/LockNameField";
import { IconButton } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";

export function RenameLockButton({ onPress }: { onPress: () => void }): ReactElement {
  return <IconButton icon="pencil" label="Rename" outlined onPress={onPress} />;
}

interface Props {
  lockId: string;
  onClose: () => void;
}

export function RenameLockDialog({ lockId, onClose }: Props): ReactElement {
  const client = useClient();
  const [name, setName] = useState(() => client.store.getState().locks.get(lockId)?.name ?? "");
  const save = useAction(() => client.locks.rename(lockId, name).then(onClose), { inline: true });
  return (
    <FormDialog
      title="Rename lock"
      submitLabel="Save name"
      submit={save}
      fields={["name"]}
      onClose={onClose}
    >
      <LockNameField
        lockId={lockId}
        value={name}
        error={problemOf(save.error, "name")}
        autoFocus
        selectTextOnFocus
        onChangeText={(text) => {
          setName(text);
          save.clearError();
        }}
        onSubmitEditing={save.run}
      />
    </FormDialog>
  );
}
