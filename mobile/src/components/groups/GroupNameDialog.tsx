import type { GroupView } from "@smartlock/client";
import { countCharacters } from "@smartlock/domain";
import { useState, type ReactElement } from "react";
import { Button, Dialog, TextField } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";

const MAX_CHARACTERS = 30;

interface Props {
  /** The group to rename. Leave it out to create one. */
  group?: GroupView;
  onCreated?: (groupId: string) => void;
  onClose: () => void;
}

export function GroupNameDialog({ group, onCreated, onClose }: Props): ReactElement {
  const { groups } = useClient();
  const [name, setName] = useState(group?.name ?? "");
  const save = useAction(
    async () => {
      const createdId = await (group ? groups.rename(group.id, name) : groups.create(name));
      onClose();
      if (createdId) onCreated?.(createdId);
    },
    { inline: true }
  );

  return (
    <Dialog
      title={group ? "Rename group" : "New group"}
      onClose={onClose}
      actions={
        <>
          <Button label="Cancel" variant="outline" grow onPress={onClose} />
          <Button label={group ? "Save" : "Create"} grow busy={save.busy} onPress={save.run} />
        </>
      }
    >
      <TextField
        label="Group name"
        placeholder="A site, a building or a floor"
        value={name}
        counter={{ count: countCharacters(name.trim()), max: MAX_CHARACTERS }}
        error={save.error?.message}
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={(text) => {
          setName(text);
          save.clearError();
        }}
        onSubmitEditing={save.run}
      />
    </Dialog>
  );
}
