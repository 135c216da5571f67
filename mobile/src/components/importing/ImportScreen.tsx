import { applyImport, planImport, type ImportPlan } from "@smartlock/client";
import { delay } from "es-toolkit";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { FormProblem } from "@/components/forms/FormProblem";
import { DoorResults } from "@/components/people/DoorResults";
import { Banner, Button, Row, Screen, useConfirm } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { pickFile } from "@/platform/files";
import { countOf } from "@/utils/countOf";
import { ImportGuide } from "./ImportGuide";
import { ImportPreview } from "./ImportPreview";

// A large file holds the thread for a while, so the busy button is given time to be drawn first.
const PAINT_MS = 50;

export function ImportScreen(): ReactElement {
  const client = useClient();
  const confirm = useConfirm();
  const [file, setFile] = useState<{ name: string; plan: ImportPlan } | null>(null);
  const [grantIds, setGrantIds] = useState<string[] | null>(null);

  const save = useAction(
    async (plan: ImportPlan) => {
      const { problem } = plan.counts;
      const sure =
        problem === 0 ||
        (await confirm({
          title: `Leave out ${countOf(problem, "row")}?`,
          message:
            "Rows with a problem are not imported. You can correct them and import the same file again: nobody is added twice.",
          confirmLabel: "Import the rest",
        }));
      if (!sure) return;
      await delay(PAINT_MS);
      setGrantIds(await applyImport(client, plan));
    },
    { inline: true }
  );
  const read = useAction(
    async (picked: { name: string; bytes: Uint8Array }) => {
      setFile(null);
      save.clearError();
      await delay(PAINT_MS);
      setFile({ name: picked.name, plan: planImport(client, picked.bytes) });
    },
    { inline: true }
  );
  const choose = useAction(async () => {
    const picked = await pickFile();
    if (picked) await read.run(picked);
  });

  if (file && grantIds) {
    const { counts } = file.plan;
    const done = (): void => router.dismissTo("/people");
    const leftOut = counts.problem > 0 ? ` ${countOf(counts.problem, "row")} left out.` : "";
    return (
      <Screen
        title="Import saved"
        subtitle={file.name}
        back
        footer={<Button label="Done" onPress={done} />}
      >
        <DoorResults
          grantIds={grantIds}
          withHolders
          onOpen={(grant) => router.push(`/person/${grant.person_id}`)}
          header={
            <Banner
              tone="success"
              message={`${countOf(counts.new, "row")} imported.${leftOut} Tap a line to share that person’s PIN.`}
            />
          }
        />
      </Screen>
    );
  }
  if (file) {
    const { plan } = file;
    return (
      <Screen
        title="Check the import"
        subtitle={file.name}
        back={() => setFile(null)}
        footer={
          <>
            <FormProblem error={save.error} />
            <Row>
              <Button
                label="Other file"
                variant="outline"
                disabled={save.busy}
                onPress={choose.run}
              />
              <Button
                label={
                  plan.counts.new > 0
                    ? `Import ${countOf(plan.counts.new, "row")}`
                    : "Nothing to import"
                }
                grow
                busy={save.busy}
                disabled={plan.counts.new === 0}
                onPress={() => save.run(plan)}
              />
            </Row>
          </>
        }
      >
        <ImportPreview plan={plan} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Import people"
      back
      scroll
      footer={
        <>
          <FormProblem error={read.error} />
          <Button
            label={read.busy ? "Reading the file…" : "Choose a CSV file"}
            icon="folder-open-outline"
            busy={read.busy}
            onPress={choose.run}
          />
        </>
      }
    >
      <ImportGuide />
    </Screen>
  );
}
