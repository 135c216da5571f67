import type { RoundView } from "@smartlock/client";
import { firstFew } from "@smartlock/domain";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { Card, Column, Icon, IconBadge, Row, Text } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { useTightLayout } from "@/hooks/useLayout";
import { describeVisits, visitsLeft } from "./roundWords";

const GROUPS_NAMED = 3;

export function RoundCard({ round }: { round: RoundView }): ReactElement {
  const router = useRouter();
  const tight = useTightLayout();
  const left = visitsLeft(round);
  return (
    <Card onPress={() => router.push({ pathname: "/round/[id]", params: { id: round.id } })}>
      <Row gap="md">
        {!tight && <IconBadge icon="walk" tone={left > 0 ? "warning" : "neutral"} />}
        <Column grow gap="none">
          <Text variant="strong">{describeVisits(left)}</Text>
          <Text variant="small" tone="secondary">
            {`${firstFew(round.groups, GROUPS_NAMED)}, for ${round.owner_name}`}
          </Text>
        </Column>
        <Icon name="chevron-forward" tone="muted" size={18} />
      </Row>
    </Card>
  );
}

export function UnfinishedRounds(): ReactElement {
  const rounds = useClientState((state) => state.rounds.filter((round) => visitsLeft(round) > 0));
  return (
    <>
      {rounds.map((round) => (
        <RoundCard key={round.id} round={round} />
      ))}
    </>
  );
}
