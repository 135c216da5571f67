import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { GroupPicker } from "@/components/groups/GroupPicker";
import { useMoveLocks } from "@/components/groups/useMoveLocks";
import { LocksByGroup } from "@/components/lists/LocksByGroup";
import { openLockdown } from "@/components/lockdown/openLockdown";
import { startGiveAccess } from "@/components/people/startGiveAccess";
import { Button, Row } from "@/components/ui";
import { keepChoice } from "@/utils/lockChoice";
import type { LockSelection } from "./useLockSelection";

export function SelectionActions({ selection }: { selection: LockSelection }): ReactElement {
  const [moving, setMoving] = useState(false);
  const move = useMoveLocks();
  const { ids, end } = selection;
  return (
    <>
      <LocksByGroup lockIds={ids} mostGroups={2} />
      <Row wrap>
        <Button
          label="Move"
          spokenLabel="Move to group"
          variant="tinted"
          compact
          disabled={ids.length === 0}
          onPress={() => setMoving(true)}
        />
        <Button
          label="Transfer"
          variant="tinted"
          compact
          disabled={ids.length === 0}
          onPress={() => {
            router.push({ pathname: "/transfer", params: { choice: keepChoice(ids) } });
            end();
          }}
        />
        <Button
          label="Lockdown"
          spokenLabel="Lockdown of the selected locks"
          variant="tinted"
          compact
          disabled={ids.length === 0}
          onPress={() => {
            openLockdown(ids);
            end();
          }}
        />
        <Button
          label="Give access"
          compact
          grow
          disabled={ids.length === 0}
          onPress={() => {
            startGiveAccess(ids);
            end();
          }}
        />
        {moving && (
          <GroupPicker
            title="Move to group"
            onClose={() => setMoving(false)}
            onChange={(groupId) => void move(ids, groupId).then((moved) => moved && end())}
          />
        )}
      </Row>
    </>
  );
}
