import { mayBeHeldOpen, type LockView } from "@smartlock/client";
import { lockCan, RELOCK_MS, unconfirmedSettings, UNGROUPED } from "@smartlock/domain";
import { useState, type ReactElement } from "react";
import { GroupPicker } from "@/components/groups/GroupPicker";
import { useMoveLocks } from "@/components/groups/useMoveLocks";
import { JustPaired } from "@/components/pairing/JustPaired";
import { OfflineBanner } from "@/components/shell/OfflineBanner";
import { Card, Chip, Column, Row, SwitchRow, Text } from "@/components/ui";
import { BluetoothOffer } from "@/components/unlock/BluetoothNotice";
import { UnlockButton } from "@/components/unlock/UnlockButton";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { BoltFact, LastSyncedFact } from "./AgedFacts";
import { Fact } from "./Fact";
import { LockNameEditor } from "./LockNameEditor";
import { LockProblems } from "./LockProblems";
import { batteryReading, gatewayReading } from "./wording";

export function LockSummary({ lockId }: { lockId: string }): ReactElement | null {
  const lock = useClientState(({ locks }) => locks.get(lockId));
  if (!lock) return null;
  return (
    <Column gap="sm">
      <JustPaired lockId={lockId} />
      <OfflineBanner />
      <LockProblems lock={lock} />
      {lock.unlock.via === null && (
        <BluetoothOffer purpose="to open this lock and send it changes" />
      )}
      <UnlockButton lockId={lockId} route={lock.unlock} open={lock.open_now} />
      <Card>
        <Row wrap justify="space-between" align="flex-start" gap="xs">
          <Vital label="Battery">
            <Fact {...batteryReading(lock)} />
          </Vital>
          <Vital label="Gateway">
            <Fact {...gatewayReading(lock)} />
          </Vital>
          <Vital label="Firmware">
            <Fact icon="hardware-chip-outline" label={lock.firmware} tone="neutral" />
          </Vital>
        </Row>
        <Row wrap justify="space-between" gap="xs">
          {mayBeHeldOpen(lock) && <BoltFact lock={lock} />}
          <LastSyncedFact lock={lock} />
        </Row>
        <Column gap="xs">
          <NameAndGroup lock={lock} />
          {lockCan(lock, "toggle_mode") && <ToggleModeRow lock={lock} />}
        </Column>
      </Card>
    </Column>
  );
}

function Vital({ label, children }: { label: string; children: ReactElement }): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="overline" tone="muted">
        {label}
      </Text>
      {children}
    </Column>
  );
}

function NameAndGroup({ lock }: { lock: LockView }): ReactElement {
  const [renaming, setRenaming] = useState(false);
  const [picking, setPicking] = useState(false);
  const move = useMoveLocks();
  const group = lock.group ?? UNGROUPED;
  if (renaming) return <LockNameEditor lock={lock} onDone={() => setRenaming(false)} />;
  return (
    <Row wrap>
      <Chip label="Rename" icon="pencil" onPress={() => setRenaming(true)} />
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
    </Row>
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
