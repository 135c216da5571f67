import type { GroupView } from "@smartlock/client";
import { useState, type ReactElement } from "react";
import { Banner } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { GroupNameDialog } from "./GroupNameDialog";

export function ContestedNames(): ReactElement {
  const contested = useClientState(({ groups }) => groups.filter((it) => it.contested_name));
  const [renaming, setRenaming] = useState<GroupView | null>(null);
  return (
    <>
      {contested.map((group) => (
        <Banner
          key={group.id}
          tone="warning"
          icon="folder-outline"
          title={`Two groups were named “${group.contested_name}”`}
          message={`That was done on different devices. They keep their own locks, and one is shown as “${group.name}”.`}
          action={{ label: "Rename it", onPress: () => setRenaming(group) }}
        />
      ))}
      {renaming && <GroupNameDialog group={renaming} onClose={() => setRenaming(null)} />}
    </>
  );
}
