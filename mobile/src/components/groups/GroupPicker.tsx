import { UNGROUPED } from "@smartlock/domain";
import { useState, type ReactElement } from "react";
import { Button, OptionPicker, type Option } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { GroupNameDialog } from "./GroupNameDialog";

interface Props {
  title: string;
  /** Null is "Ungrouped". Leave it out when there is no one present group. */
  value?: string | null;
  onChange: (groupId: string | null) => void;
  onClose: () => void;
}

/** Picks a group, or makes one on the spot. */
export function GroupPicker({ title, value, onChange, onClose }: Props): ReactElement {
  const groups = useClientState((state) => state.groups);
  const [creating, setCreating] = useState(false);
  const options: Option<string | null>[] = [
    ...groups.map(({ id, name }) => ({ value: id, label: name, icon: "folder-outline" as const })),
    { value: null, label: UNGROUPED, icon: "file-tray-outline" },
  ];
  return (
    <OptionPicker
      {...{ title, options, value, onChange, onClose }}
      footer={
        <>
          <Button label="New group" icon="add" variant="tinted" onPress={() => setCreating(true)} />
          {creating && (
            <GroupNameDialog
              onClose={() => setCreating(false)}
              onCreated={(groupId) => {
                onClose();
                onChange(groupId);
              }}
            />
          )}
        </>
      }
    />
  );
}
