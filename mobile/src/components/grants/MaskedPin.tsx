import { formatPin } from "@smartlock/domain";
import { useState, type ReactElement } from "react";
import { copyText, IconButton, LabelledValue, Text } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { ownerAllows } from "@/platform/ownerCheck";
import { METHODS } from "./methods";

interface Props {
  pin: string;
  label?: string;
  /** The user has just seen it in a field, so it starts revealed. */
  justChosen?: boolean;
}

export function MaskedPin({ pin, label = METHODS.pin.label, justChosen }: Props): ReactElement {
  // Remembers which PIN was revealed, so that a recycled row never shows the next person's.
  const [revealedPin, setRevealedPin] = useState(justChosen ? pin : null);
  const revealed = revealedPin === pin;
  const reveal = useAction(async () => {
    if (await ownerAllows("Show the PIN")) setRevealedPin(pin);
  });
  const copy = useAction(async () => {
    if (await ownerAllows("Copy the PIN")) await copyText("PIN", pin);
  });
  return (
    <LabelledValue
      icon={METHODS.pin.icon}
      label={label}
      trailing={
        <>
          <IconButton
            icon={revealed ? "eye-off-outline" : "eye-outline"}
            label={revealed ? "Hide PIN" : "Show PIN"}
            onPress={revealed ? () => setRevealedPin(null) : reveal.run}
          />
          <IconButton icon="copy-outline" label="Copy PIN" onPress={copy.run} />
        </>
      }
    >
      <Text variant="code" selectable={revealed} aria-hidden={!revealed}>
        {revealed ? formatPin(pin) : "•".repeat(pin.length)}
      </Text>
    </LabelledValue>
  );
}
