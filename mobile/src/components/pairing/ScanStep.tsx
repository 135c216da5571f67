import { useEffect, useState, type ReactElement } from "react";
import { CardList } from "@/components/lists/CardList";
import { Button, Column, EmptyState, Loading, Row, Screen, Spinner, Text } from "@/components/ui";
import { useBluetoothObstacle } from "@/hooks/useBluetoothObstacle";
import { useTheme } from "@/themes";
import { NearbyLockCard } from "./NearbyLockCard";
import { UnfinishedPairings } from "./UnfinishedPairings";
import { useNearbyLocks } from "./useNearbyLocks";

const PATIENCE_MS = 5000;

interface Props {
  title: string;
  heading: string;
  footer?: ReactElement;
  onPick: (hardwareId: string) => void;
}

export function ScanStep(props: Props): ReactElement {
  const obstacle = useBluetoothObstacle();
  const { title, footer } = props;
  if (!obstacle) return <Scan {...props} />;
  return (
    <Screen back footer={footer} title={title} scroll>
      <EmptyState
        icon="bluetooth"
        tone="accent"
        title={obstacle.title}
        message={`The app needs Bluetooth to find the lock and pair with it. ${obstacle.advice}`}
        action={obstacle.action}
      />
    </Screen>
  );
}

function Scan(props: Props): ReactElement {
  const { title, heading, footer, onPick } = props;
  const { size, space } = useTheme();
  const { hardwareIds, stale, resort } = useNearbyLocks();
  if (hardwareIds.length === 0) return <NothingYet {...props} />;
  return (
    <Screen back footer={footer} title={title}>
      <CardList
        data={hardwareIds}
        keyExtractor={(hardwareId) => hardwareId}
        drawRow={(id) => <NearbyLockCard key={id} hardwareId={id} onPick={onPick} />}
        ListHeaderComponent={
          <Column gap="xs">
            <Text variant="heading">{heading}</Text>
            <Text tone="secondary">
              Match the hardware ID on its label, or tap Identify to make it beep.
            </Text>
            <Row style={{ minHeight: size.control }}>
              <Spinner label="Scanning" />
              <Text variant="small" tone="muted" style={{ flex: 1 }}>
                Scanning…
              </Text>
              {stale && <Button label="Sort by signal" variant="quiet" compact onPress={resort} />}
            </Row>
          </Column>
        }
        ListFooterComponent={
          <Column>
            <UnfinishedPairings onPairAgain={onPick} />
          </Column>
        }
        contentContainerStyle={{ paddingBottom: space.xl }}
      />
    </Screen>
  );
}

function NothingYet({ title, footer, onPick }: Props): ReactElement {
  const [overdue, setOverdue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setOverdue(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Screen back footer={footer} title={title} scroll>
      <UnfinishedPairings onPairAgain={onPick} />
      {overdue ? (
        <EmptyState
          icon="search"
          title="No new locks found"
          message="Stand next to the lock and check its batteries. A lock that has been used before must be reset first; then press the button on its inside."
        >
          <Row>
            <Spinner label="Scanning" />
            <Text variant="small" tone="muted">
              Still scanning…
            </Text>
          </Row>
        </EmptyState>
      ) : (
        <Loading label="Looking for locks nearby…" />
      )}
    </Screen>
  );
}
