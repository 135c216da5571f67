import type { LockView } from "@smartlock/client";
import { useState, type ReactElement } from "react";
import { LockNameField } from "@/components/forms/LockNameField";
import { Column, IconButton, useLeaveGuard } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { useTheme } from "@/themes";

export function LockNameEditor({
  lock,
  onDone,
}: {
  lock: LockView;
  onDone: () => void;
}): ReactElement {
  const { space } = useTheme();
  const client = useClient();
  const [name, setName] = useState(lock.name);
  useLeaveGuard(name !== lock.name);
  const save = useAction(
    async () => {
      await client.locks.rename(lock.id, name);
      onDone();
    },
    { inline: true }
  );

  return (
    <Column style={{ paddingBottom: space.sm }}>
      <LockNameField
        lockId={lock.id}
        value={name}
        error={save.error?.message}
        autoFocus
        selectTextOnFocus
        onChangeText={(text) => {
          setName(text);
          save.clearError();
        }}
        onSubmitEditing={save.run}
        trailing={
          <>
            <IconButton icon="close" label="Cancel" onPress={onDone} />
            <IconButton
              icon="checkmark-circle"
              label="Save name"
              tone="accent"
              onPress={save.run}
            />
          </>
        }
      />
    </Column>
  );
}
