import { useState, type ReactElement } from "react";
import { FormDialog } from "@/components/forms/FormDialog";
import { Button, Card, copyText, Dialog, Row, Text } from "@/components/ui";
import { APP_NAME } from "@/constants/app";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { saveTextFile } from "@/platform/files";

export function RecoveryKeyDialog({ onClose }: { onClose: () => void }): ReactElement {
  const client = useClient();
  const account = useClientState((state) => state.account);
  const [key, setKey] = useState<string | null>(null);
  const create = useAction(async () => setKey(await client.account.createRecoveryKey()), {
    inline: true,
  });
  const save = useAction(() =>
    saveTextFile(
      "recovery-key.txt",
      `${APP_NAME} recovery key for ${account?.email}\n\n${key}\n`,
      "text/plain"
    )
  );

  if (key === null) {
    return (
      <FormDialog
        title="Recovery key"
        message={
          account?.has_recovery_key
            ? "The new key is shown once. Your present recovery key stops working."
            : "If you forget your password and lose your devices, only this key gets your locks back. It is shown once."
        }
        submitLabel="Create key"
        submit={create}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      title="Your recovery key"
      message="Keep it somewhere safe, away from this device. Whoever has it can take over your locks. It is not shown again."
      onClose={onClose}
      actions={<Button label="I have saved it" grow onPress={onClose} />}
    >
      <Card highlighted>
        <Text variant="subheading" selectable centered testID="recovery-key">
          {key}
        </Text>
      </Card>
      <Row wrap>
        <Button
          label="Copy"
          icon="copy-outline"
          variant="outline"
          compact
          grow
          onPress={() => void copyText("Recovery key", key)}
        />
        <Button
          label="Save as file"
          icon="download-outline"
          variant="outline"
          compact
          grow
          onPress={save.run}
        />
      </Row>
    </Dialog>
  );
}
