import type { UnlockResult, UnlockRoute } from "@smartlock/client";
import { useEffect, useState, type ReactElement } from "react";
import { Button, Column, Icon, Row, Text, type IconName } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import type { Tone } from "@/themes";

const ANSWER_SHOWN_MS = 5000;
const ERROR_SHOWN_MS = 30_000;
const WAYS = {
  ble: { icon: "bluetooth", words: "over Bluetooth" },
  remote: { icon: "wifi", words: "through the gateway" },
  hub: { icon: "wifi", words: "through the hub" },
} as const;

const MOVE_ICONS = { Unlock: "lock-open", Lock: "lock-closed" } as const;
type Move = keyof typeof MOVE_ICONS;

interface Props {
  lockId: string;
  route: UnlockRoute;
  /** Whether the door is held open. With null it may be, so Unlock and Lock are both offered. */
  open: boolean | null;
  /** Tells the buttons of a list apart for screen readers. */
  lockName?: string;
  /** The state of the user's access. An error from before it changed is no longer shown. */
  standing?: string;
}

export function UnlockButton(props: Props): ReactElement {
  // One lock's answer must never be shown for the next.
  return <DoorButton key={props.lockId} {...props} />;
}

function DoorButton({ lockId, route, open, lockName, standing }: Props): ReactElement {
  const { locks } = useClient();
  const isMatter = useClientState((state) => !!state.locks.get(lockId)?.hub);
  const [answer, setAnswer] = useState<UnlockResult | null>(null);
  const [pressed, setPressed] = useState<{ move: Move; standing?: string } | null>(null);
  const action = useAction(
    async (move: Move) => {
      setPressed({ move, standing });
      setAnswer(null);
      setAnswer(
        await (move === "Lock" ? locks.lock(lockId) : locks.unlock(lockId, { keepOpen: true }))
      );
    },
    { inline: true }
  );

  useEffect(() => {
    if (!answer) return;
    const timer = setTimeout(() => setAnswer(null), ANSWER_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [answer]);

  useEffect(() => {
    if (!action.error) return;
    const timer = setTimeout(() => setPressed(null), ERROR_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [action.error]);
  const error = pressed && pressed.standing === standing ? action.error : null;

  function note(): [IconName, Tone, string] {
    if (action.busy) return ["time-outline", "neutral", "Waiting for the lock…"];
    if (answer) {
      const done = `${answer.open ? "Unlocked" : "Locked"} ${WAYS[isMatter ? "hub" : answer.via].words}`;
      return ["checkmark-circle", "success", done];
    }
    if (route.via === null) return ["information-circle-outline", "neutral", route.reason];
    return [
      WAYS[route.via].icon,
      "neutral",
      `${open ? "Locks" : "Opens"} ${WAYS[isMatter ? "hub" : route.via].words}`,
    ];
  }
  const [icon, tone, text] = note();
  const moves: Move[] = open === null ? ["Unlock", "Lock"] : [open ? "Lock" : "Unlock"];

  return (
    <Column gap="sm">
      <Row>
        {moves.map((move, place) => (
          // Keyed by place, so that focus stays on the button when Unlock turns into Lock.
          <Button
            key={place}
            label={move}
            spokenLabel={lockName && `${move} ${lockName}`}
            icon={MOVE_ICONS[move]}
            variant={place > 0 ? "tinted" : undefined}
            grow
            busy={action.busy && move === pressed?.move}
            disabled={route.via === null}
            onPress={() => action.run(move)}
          />
        ))}
      </Row>
      {error && (
        <Row role="alert" gap="xs" justify="center" align="flex-start">
          <Icon name="alert-circle" tone="danger" size={18} />
          <Text variant="label" tone="danger">
            {error.message}
          </Text>
        </Row>
      )}
      {error?.message !== text && (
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
