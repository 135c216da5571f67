import type { PairingStep } from "@smartlock/client";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button, Card, Column, Icon, IconBadge, Row, Screen, Spinner, Text } from "@/components/ui";
import { useTheme } from "@/themes";

const STEPS: Record<PairingStep, string> = {
  connecting: "Connecting to the lock",
  exchanging_keys: "Making its key",
  saving_key: "Saving the key on this device",
  confirming: "Confirming with the lock",
};

interface Props {
  title: string;
  name: string;
  step: PairingStep;
  onStop: () => void;
  viaHub: boolean;
}

export function PairingProgress({ title, name, step, onStop, viaHub }: Props): ReactElement {
  const { space } = useTheme();
  const reached = Object.keys(STEPS).indexOf(step);
  return (
    <Screen
      back={step === "confirming" || onStop}
      footer={
        <Button
          label="Cancel"
          variant="outline"
          disabled={step === "confirming"}
          onPress={onStop}
        />
      }
      title={title}
      scroll
    >
      <Column align="center" style={{ paddingVertical: space.xl }}>
        <IconBadge icon={viaHub ? "git-network" : "bluetooth"} size={96} />
        <Text variant="heading" centered>{`Pairing ${name.trim()}`}</Text>
        <Text tone="muted" centered>
          {viaHub ? "Through the hub." : "Stay next to the lock."}
        </Text>
      </Column>
      <Card>
        {Object.values(STEPS).map((label, place) => (
          <Row key={label} gap="md" aria-live={place === reached ? "polite" : undefined}>
            <View style={{ width: 24, height: 24, justifyContent: "center" }}>
              {place === reached ? (
                <Spinner label="In progress" />
              ) : (
                <Icon
                  name={place < reached ? "checkmark-circle" : "ellipse-outline"}
                  tone={place < reached ? "success" : "muted"}
                  size={24}
                />
              )}
            </View>
            <Text
              variant={place === reached ? "strong" : "body"}
              tone={place > reached ? "muted" : "text"}
            >
              {label}
            </Text>
          </Row>
        ))}
      </Card>
    </Screen>
  );
}
