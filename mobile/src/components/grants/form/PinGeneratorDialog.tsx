import { useState, type ReactElement } from "react";
import { Button, Card, copyText, Dialog, Row, SegmentedControl, Text } from "@/components/ui";
import { useClient } from "@/hooks/useClient";
import { useTheme } from "@/themes";

interface Props {
  lockIds: string[];
  lengths: number[];
  onUse: (pin: string) => void;
  onClose: () => void;
}

export function PinGeneratorDialog({ lockIds, lengths, onUse, onClose }: Props): ReactElement {
  const { grants } = useClient();
  const { type } = useTheme();
  const [pin, setPin] = useState(() => grants.generatePin(lockIds));
  const options = lengths.map((value) => ({ value, label: `${value} digits` }));
  const draw = (length: number): void => setPin(grants.generatePin(lockIds, { length }));

  function accept(): void {
    onUse(pin);
    onClose();
  }

  return (
    <Dialog
      title="Generate a PIN"
      onClose={onClose}
      actions={
        <>
          <Button label="Cancel" variant="outline" grow onPress={onClose} />
          <Button label="Use this PIN" grow onPress={accept} />
        </>
      }
    >
      <SegmentedControl label="Length" options={options} value={pin.length} onChange={draw} />
      <Card highlighted>
        <Text
          variant="code"
          centered
          selectable
          aria-live="polite"
          style={{ fontSize: type.title.fontSize, lineHeight: type.title.lineHeight }}
        >
          {pin}
        </Text>
      </Card>
      <Row wrap>
        <Button
          label="Regenerate"
          icon="refresh"
          variant="tinted"
          compact
          grow
          onPress={() => draw(pin.length)}
        />
        <Button
          label="Copy"
          icon="copy-outline"
          variant="tinted"
          compact
          grow
          onPress={() => void copyText("PIN", pin)}
        />
      </Row>
      <Text variant="small" tone="muted">
        {`Random, and not in use at ${lockIds.length === 1 ? "this lock" : "these locks"}.`}
      </Text>
    </Dialog>
  );
}
