import type { GroupView } from "@smartlock/client";
import { countCharacters, NAME_LIMITS } from "@smartlock/domain";
import { useState, type ReactElement } from "react";
import { FormDialog } from "@/components/forms/FormDialog";
import { problemOf } from "@/components/forms/FormProblem";
import { TextField } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";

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
    <FormDialog
      title={group ? "Rename group" : "New group"}
      submitLabel={group ? "Save" : "Create"}
      submit={save}
      fields={["name"]}
      onClose={onClose}
    >
      <TextField
        label="Group name"
        placeholder="A site, a building or a floor"
        value={name}
        counter={{ count: countCharacters(name.trim()), max: NAME_LIMITS.group }}
        error={problemOf(save.error, "name")}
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
    </FormDialog>
  );
}
