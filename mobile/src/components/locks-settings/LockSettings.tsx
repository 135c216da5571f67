import { router } from "expo-router";
import type { ReactElement } from "react";
import { PendingTransfer } from "@/components/transfers/PendingTransfer";
import { Card, Divider, ListRow, Screen } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { ChangeKeyRow } from "./ChangeKeyRow";
import { EntranceRow } from "./EntranceRow";
import { GatewayRow } from "./GatewayRow";
import { HubRows } from "./HubRows";
import { RemoveLock } from "./RemoveLock";
import { StayRows } from "./StayRows";
import { TimeZoneRow } from "./TimeZoneRow";

interface Props {
  lockId: string;
  about: ReactElement;
}

/** The whole Settings tab of a lock. */
export function LockSettings({ lockId, about }: Props): ReactElement | null {
  const lock = useClientState(({ locks }) => locks.get(lockId));
  const transfer = useClientState(({ transfers }) => transfers.find((t) => t.lock_id === lockId));
  if (!lock) return null;
  return (
    <Screen scroll>
      {transfer && <PendingTransfer offers={[transfer]} />}
      {!lock.removing && (
        <>
          {about}
          <Card>
            {lock.hub ? <HubRows lock={lock} status={lock.hub} /> : <GatewayRow lock={lock} />}
            <Divider />
            <TimeZoneRow lock={lock} />
            <Divider />
            <EntranceRow lock={lock} />
          </Card>
          <StayRows lock={lock} />
          <Card>
            {!transfer && !lock.hub && (
              <>
                <ListRow
                  icon="swap-horizontal"
                  label="Transfer lock"
                  detail="Hand it to another account"
                  onPress={() => router.push(`/lock/${lockId}/transfer`)}
                />
                <Divider />
              </>
            )}
            <ChangeKeyRow lock={lock} />
            {!lock.hub && (
              <>
                <Divider />
                <ListRow
                  icon="construct-outline"
                  label="Replace lock"
                  detail="A new lock takes over this door, its people and its log"
                  onPress={() => router.push(`/lock/${lockId}/replace`)}
                />
              </>
            )}
          </Card>
        </>
      )}
      <RemoveLock lock={lock} />
    </Screen>
  );
}
