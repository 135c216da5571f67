import { lockByHardwareId } from "@smartlock/client";
import { isPairedElsewhere } from "@smartlock/domain";
import type { ReactElement } from "react";
import { Badge, Button, Card, Column, Icon, Row, Text, useToast } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { SignalBars } from "./SignalBars";

interface Props {
  hardwareId: string;
  onPick?: (hardwareId: string) => void;
}

export function NearbyLockCard({ hardwareId, onPick }: Props): ReactElement {
  const client = useClient();
  const toast = useToast();
  const advert = useClientState(({ nearby }) => nearby.get(hardwareId));
  const known = useClientState(({ locks }) => lockByHardwareId(locks, hardwareId));
  const identify = useAction(async () => {
    await client.pairing.identify(hardwareId);
    toast(`${hardwareId} is beeping`, { tone: "accent" });
  });
  const pairable = advert?.setup === true;

  return (
    <Card
      onPress={pairable && onPick ? () => onPick(hardwareId) : undefined}
      trailing={
        pairable && (
          <Button
            label="Identify"
            spokenLabel={`Identify ${hardwareId}`}
            icon="volume-high-outline"
            variant="quiet"
            compact
            busy={identify.busy}
            onPress={identify.run}
          />
        )
      }
    >
      <Column gap="xs">
        <Row gap="xs">
          <Text variant="subheading" tone={pairable ? "text" : "muted"}>
            {hardwareId}
          </Text>
          {pairable && onPick && <Icon name="chevron-forward" tone="muted" size={18} />}
        </Row>
        {pairable ? (
          <SignalBars rssi={advert.rssi} />
        ) : (
          <Text variant="small" tone="muted">
            {advert ? "Already paired" : "Out of range"}
          </Text>
        )}
        {known &&
          (isPairedElsewhere(known) && !pairable ? (
            <Badge label={`Was yours: ${known.name}`} tone="neutral" />
          ) : (
            <Badge label={`Yours: ${known.name}`} tone="accent" />
          ))}
      </Column>
    </Card>
  );
}
