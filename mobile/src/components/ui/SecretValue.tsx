import { setStringAsync } from "expo-clipboard";
import { useState, type ReactElement } from "react";
import type { IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { LabelledValue } from "./LabelledValue";
import { showToast } from "./overlayStore";
import { Text } from "./Text";

const LONGEST_PIN = 8;

/** Copies `text`, and says in a toast whether `what` (such as "PIN") was copied. */
export async function copyText(what: string, text: string): Promise<boolean> {
  const copied = await setStringAsync(text).catch(() => false);
  if (copied) showToast(`${what} copied`);
  else showToast(`${what} could not be copied`, { tone: "danger" });
  return copied;
}

interface Props {
  label: string;
  value: string;
  icon?: IconName;
  initiallyRevealed?: boolean;
}

export function SecretValue({
  label,
  value,
  icon = "keypad-outline",
  initiallyRevealed,
}: Props): ReactElement {
  // Remembers which value was revealed, so that a recycled row never shows the next person's.
  const [revealedValue, setRevealedValue] = useState(initiallyRevealed ? value : null);
  const revealed = revealedValue === value;
  return (
    <LabelledValue
      label={label}
      icon={icon}
      trailing={
        <>
          <IconButton
            icon={revealed ? "eye-off-outline" : "eye-outline"}
            label={`${revealed ? "Hide" : "Show"} ${label}`}
            onPress={() => setRevealedValue(revealed ? null : value)}
          />
          <IconButton
            icon="copy-outline"
            label={`Copy ${label}`}
            onPress={() => void copyText(label, value)}
          />
        </>
      }
    >
      <Text
        variant={value.length > LONGEST_PIN ? "strong" : "code"}
        selectable={revealed}
        aria-hidden={!revealed}
      >
        {revealed ? value : "•".repeat(Math.min(value.length, 2 * LONGEST_PIN))}
      </Text>
    </LabelledValue>
  );
}
