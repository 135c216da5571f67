import type { UnlockResult, UnlockRoute } from "@smartlock/client";
import { useEffect, useState, type ReactElement } from "react";
import { Button, Column, Icon, Row, Text, type IconName } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import type { Tone } from "@/themes";

const ANSWER_SHOWN_MS = 5000;
const WAYS = {
  ble: { icon: "bluetooth", words: "over Bluetooth" },
  remote: { icon: "wifi", words: "through the gateway" },
} as const;

interface Props {
  lockId: string;
  route: UnlockRoute;
  /** Tells the buttons of a list apart for screen readers. */
  lockName?: string;
}

export function UnlockButton(props: Props): ReactElement {
  // One lock's answer must never be shown for the next.
  return <DoorButton key={props.lockId} {...props} />;
}

function DoorButton({ lockId, route, lockName }: Props): ReactElement {
  const { locks } = useClient();
  const [answer, setAnswer] = useState<UnlockResult | null>(null);
  const unlock = useAction(
    async () => {
      setAnswer(null);
      setAnswer(await locks.unlock(lockId));
    },
    { inline: true }
  );

  useEffect(() => {
    if (!answer) return;
    const timer = setTimeout(() => setAnswer(null), ANSWER_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [answer]);

  function note(): [IconName, Tone, string] {
    if (unlock.busy) return ["time-outline", "neutral", "Waiting for the lock…"];
    if (answer) {
      const done = `${answer.open ? "Unlocked" : "Locked"} ${WAYS[answer.via].words}`;
      return ["checkmark-circle", "success", done];
    }
    if (route.via === null) return ["information-circle-outline", "neutral", route.reason];
    return [WAYS[route.via].icon, "neutral", `Opens ${WAYS[route.via].words}`];
  }
  const [icon, tone, text] = note();

  return (
    <Column gap="sm">
      <Button
        label="Unlock"
        spokenLabel={lockName && `Unlock ${lockName}`}
        icon="lock-open"
        busy={unlock.busy}
        disabled={route.via === null}
        onPress={unlock.run}
      />
      {unlock.error && (
        <Row role="alert" gap="xs" justify="center" align="flex-start">
          <Icon name="alert-circle" tone="danger" size={18} />
          <Text variant="label" tone="danger">
            {unlock.error.message}
          </Text>
        </Row>
      )}
      {unlock.error?.message !== text && (
        <Row role="status" aria-live="polite" gap="xs" justify="center" align="flex-start">
          <Icon name={icon} tone={tone} size={18} />
          <Text variant={answer ? "label" : "small"} tone={tone}>
            {text}
          </Text>
        </Row>
      )}
    </Column>
  );
}
