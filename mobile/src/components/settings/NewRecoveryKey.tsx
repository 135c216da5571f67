import type { ReactElement } from "react";
import { Button, Card, copyText, Dialog, Row, Text } from "@/components/ui";
import { APP_NAME } from "@/constants/app";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { saveTextFile } from "@/platform/files";

/** Shows a new recovery key over any screen, after a restart too, until the user has saved it. */
export function NewRecoveryKey(): ReactElement | null {
  const { account } = useClient();
  const email = useClientState((state) => state.account?.email);
  const key = useClientState((state) => state.unsavedRecoveryKey);
  const dismiss = useAction(account.markRecoveryKeySaved);
  const save = useAction(() =>
    saveTextFile(
      "recovery-key.txt",
      `${APP_NAME} recovery key for ${email}\n\n${key}\n`,
      "text/plain"
    )
  );
  if (key === null) return null;
  return (
    <Dialog
      title="Your recovery key"
      message="Keep it somewhere safe, away from this device. Whoever has it can take over your locks. It is not shown again."
      // A stray tap outside must not discard the only copy.
      onClose={() => {}}
      actions={<Button label="I have saved it" grow onPress={dismiss.run} />}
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
