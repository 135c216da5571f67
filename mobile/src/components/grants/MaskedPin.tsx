import { useState, type ReactElement } from "react";
import { copyText, IconButton, LabelledValue, Text } from "@/components/ui";
import { METHODS } from "./methods";

export function MaskedPin({ pin }: { pin: string }): ReactElement {
  // Remembers which PIN was revealed, so that a recycled row never shows the next person's.
  const [revealedPin, setRevealedPin] = useState<string | null>(null);
  const revealed = revealedPin === pin;
  return (
    <LabelledValue
      {...METHODS.pin}
      trailing={
        <>
          <IconButton
            icon={revealed ? "eye-off-outline" : "eye-outline"}
            label={revealed ? "Hide PIN" : "Show PIN"}
            onPress={() => setRevealedPin(revealed ? null : pin)}
          />
          <IconButton
            icon="copy-outline"
            label="Copy PIN"
            onPress={() => void copyText("PIN", pin)}
          />
        </>
      }
    >
      <Text variant="code" selectable={revealed} aria-hidden={!revealed}>
        {revealed ? pin : "•".repeat(pin.length)}
      </Text>
    </LabelledValue>
  );
}
