import type { LockView } from "@smartlock/client";
import { lockCan, RELOCK_MS, unconfirmedSettings, UNGROUPED } from "@smartlock/domain";
import { useState, type ReactElement } from "react";
import { GroupPicker } from "@/components/groups/GroupPicker";
import { useMoveLocks } from "@/components/groups/useMoveLocks";
import { Card, Chip, Row, Section, SwitchRow } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { useTightLayout } from "@/hooks/useLayout";
import { Fact } from "./Fact";
import { LockFacts } from "./LockFacts";

export function AboutLock({ lockId }: { lockId: string }): ReactElement | null {
  const lock = useClientState(({ locks }) => locks.get(lockId));
  const tight = useTightLayout();
  if (!lock) return null;
  return (
    <Section title="This lock">
      <Card>
        {tight && <LockFacts lock={lock} />}
        <Row wrap justify="space-between">
          <GroupChip lock={lock} />
          <Fact icon="hardware-chip-outline" label={`Firmware ${lock.firmware}`} tone="neutral" />
        </Row>
        {lockCan(lock, "toggle_mode") && <ToggleModeRow lock={lock} />}
      </Card>
    </Section>
  );
}

function GroupChip({ lock }: { lock: LockView }): ReactElement {
  const [picking, setPicking] = useState(false);
  const move = useMoveLocks();
  const group = lock.group ?? UNGROUPED;
  return (
    <>
      <Chip
        menu
        icon="folder-outline"
        label={group}
        spokenLabel={`Group: ${group}`}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <GroupPicker
          title="Move to group"
          value={lock.group_id}
          onChange={(groupId) => groupId !== lock.group_id && void move([lock.id], groupId)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

function ToggleModeRow({ lock }: { lock: LockView }): ReactElement {
  const client = useClient();
  const change = useAction((on: boolean) =>
    client.locks.changeSettings([lock.id], { toggle_mode: on })
  );
  const waiting = unconfirmedSettings(lock, lock.settings_held).includes("toggle_mode");
  const behaviour = lock.toggle_mode
    ? "Each use opens the door or locks it again."
    : `The door relocks after ${RELOCK_MS / 1000} seconds.`;
  return (
    <SwitchRow
      label="Toggle mode"
      detail={
        waiting ? "Waiting for the lock to confirm. Until then it works as before." : behaviour
      }
      value={lock.toggle_mode}
      disabled={lock.removing}
      onChange={change.run}
    />
  );
}
