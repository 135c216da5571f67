import { unsentImports } from "@smartlock/client";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useStore } from "zustand";
import { FormProblem } from "@/components/forms/FormProblem";
import { WithEveryone } from "@/components/shell/WithEveryone";
import { Banner, Button, ProgressBar, Row, Screen, useConfirm } from "@/components/ui";
import { useClient } from "@/hooks/useClient";
import { countOf } from "@/utils/countOf";
import { ImportGuide } from "./ImportGuide";
import { ImportPreview } from "./ImportPreview";
import { describeSaved, questionBeforeSaving } from "./importWords";
import { SendCodes } from "./SendCodes";
import { useImport, type Importing, type Preview } from "./useImport";

function Progress({ progress, isReading, save, error }: Importing): ReactElement {
  const percent = useStore(progress);
  if (!isReading && !save.busy) return <FormProblem error={error} />;
  return (
    <ProgressBar label={isReading ? "Reading the file" : "Saving"} value={percent} max={100} />
  );
}

function ChooseFile({
  importing,
  onSend,
}: {
  importing: Importing;
  onSend: (grantIds: string[]) => void;
}): ReactElement {
  const client = useClient();
  const [unsent] = useState(() => unsentImports(client.store.getState()));
  const people = new Set(unsent.map(({ person_id }) => person_id)).size;
  return (
    <Screen
      title="Import people"
      back
      scroll
      footer={
        <>
          <Progress {...importing} />
          <Button
            label={importing.isReading ? "Reading the file…" : "Choose a file"}
            icon="folder-open-outline"
            busy={importing.isReading}
            onPress={importing.chooseFile}
          />
        </>
      }
    >
      {people > 0 && (
        <Banner
          message={`Codes from earlier files are still to be sent to ${countOf(people, "person", "people")}.`}
          action={{ label: "Send codes", onPress: () => onSend(unsent.map(({ id }) => id)) }}
        />
      )}
      <ImportGuide />
    </Screen>
  );
}

function CheckImport({
  importing,
  preview,
}: {
  importing: Importing;
  preview: Preview;
}): ReactElement {
  const confirm = useConfirm();
  const { chosen, save, isReading } = importing;
  async function saveIfSure(): Promise<void> {
    const question = questionBeforeSaving(preview.plan.rows, chosen);
    if (!question || (await confirm(question))) await save.run();
  }
  const idleLabel = preview.plan.question ? "Import" : "Nothing to import";
  const unit = preview.file.kind === "calendar" ? "event" : "row";
  return (
    <Screen
      title="Check the import"
      subtitle={preview.name}
      back={() => save.busy || importing.close()}
      footer={
        <>
          <Progress {...importing} />
          <Row>
            <Button
              label="Other file"
              variant="outline"
              disabled={save.busy || isReading}
              onPress={importing.chooseFile}
            />
            <Button
              label={chosen.size > 0 ? `Import ${countOf(chosen.size, unit)}` : idleLabel}
              grow
              busy={save.busy}
              disabled={chosen.size === 0 || isReading}
              onPress={saveIfSure}
            />
          </Row>
        </>
      }
    >
      <ImportPreview importing={importing} preview={preview} />
    </Screen>
  );
}

export function ImportScreen(): ReactElement {
  return (
    <WithEveryone back title="Import people">
      <ImportSteps />
    </WithEveryone>
  );
}

function ImportSteps(): ReactElement {
  const importing = useImport();
  const [unsent, setUnsent] = useState<string[] | null>(null);
  const { preview, result, chosen } = importing;
  const done = <Button label="Done" onPress={() => router.dismissTo("/people")} />;

  if (preview && result) {
    return (
      <Screen title="Import saved" subtitle={preview.name} back footer={done}>
        <SendCodes
          {...result}
          header={<Banner tone="success" message={describeSaved(preview.plan.rows, chosen)} />}
        />
      </Screen>
    );
  }
  if (unsent) {
    return (
      <Screen title="Send codes" back={() => setUnsent(null)} footer={done}>
        <SendCodes made={unsent} />
      </Screen>
    );
  }
  if (preview) return <CheckImport importing={importing} preview={preview} />;
  return <ChooseFile importing={importing} onSend={setUnsent} />;
}
