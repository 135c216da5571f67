import type { RoundStopView } from "@smartlock/client";
import { listWithAnd } from "@smartlock/domain";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { CardList } from "@/components/lists/CardList";
import { OfflineBanner } from "@/components/shell/OfflineBanner";
import { OnceLoaded } from "@/components/shell/OnceLoaded";
import {
  Card,
  Column,
  EmptyState,
  IconBadge,
  Row,
  Screen,
  Text,
  type IconName,
} from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { useTheme, type Tone } from "@/themes";
import { RoundMenu } from "./RoundMenu";
import { describeVisits, visitsLeft } from "./roundWords";
import { WalkingAdvice } from "./WalkingAdvice";

const TITLE = "Doors to visit";

const LOOKS: Record<RoundStopView["state"], { icon: IconName; tone: Tone }> = {
  urgent: { icon: "alert", tone: "danger" },
  waiting: { icon: "walk", tone: "neutral" },
  unreported: { icon: "checkmark", tone: "warning" },
  done: { icon: "checkmark", tone: "success" },
};

function StopCard({ stop }: { stop: RoundStopView }): ReactElement {
  return (
    <Card dense>
      <Row gap="md">
        <IconBadge {...LOOKS[stop.state]} />
        <Column grow gap="none">
          <Text variant="strong">{`${stop.name} (${stop.group})`}</Text>
          <Text variant="small" tone={LOOKS[stop.state].tone}>
            {stop.label}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function RoundScreen(): ReactElement {
  const { space } = useTheme();
  const { id } = useLocalSearchParams<{ id: string }>();
  const client = useClient();
  const round = useClientState(({ rounds }) => rounds.find((each) => each.id === id));
  const refresh = useAction(() => client.sync());

  if (!round) {
    return (
      <Screen back title={TITLE}>
        <OnceLoaded what="the doors">
          <EmptyState
            icon="walk-outline"
            title="You are no longer helping"
            message="The doors come back if their owner asks you again."
          />
        </OnceLoaded>
      </Screen>
    );
  }
  const left = visitsLeft(round);
  return (
    <Screen
      back
      title={TITLE}
      subtitle={`For ${round.owner_name}`}
      actions={<RoundMenu round={round} />}
    >
      <OfflineBanner />
      {round.stops.length > 0 ? (
        <CardList
          data={round.stops}
          keyExtractor={({ lock_id }) => lock_id}
          drawRow={(stop) => <StopCard stop={stop} />}
          gapAfter={() => "sm"}
          ListHeaderComponent={
            <Column style={{ paddingBottom: space.md }}>
              <Text variant="subheading" role="status" aria-live="polite">
                {describeVisits(left)}
              </Text>
              {left > 0 && <WalkingAdvice />}
            </Column>
          }
          refreshing={refresh.busy}
          onRefresh={refresh.run}
        />
      ) : (
        <EmptyState
          icon="checkmark-circle-outline"
          tone="success"
          title={describeVisits(0)}
          message={`Doors of ${listWithAnd(round.groups)} appear here when a change waits for them.`}
        />
      )}
    </Screen>
  );
}
