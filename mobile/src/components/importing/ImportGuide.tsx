import { IMPORT_LIMITS, importTemplate } from "@smartlock/domain";
import type { ReactElement } from "react";
import { Button, Card, Column, Section, Text } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { saveTextFile } from "@/platform/files";
import { countOf } from "@/utils/countOf";

const COLUMNS = [
  ["lock or group", "One door, or every door of a group. Required."],
  ["name", "Who gets access. Required."],
  ["contact", "A phone number or an e-mail address."],
  ["pin", "6 to 8 digits. Left empty, one is made."],
  ["from, to", "In the door’s time, such as 2027-03-13 15:00."],
  ["weekly", "Such as Mon-Fri 09:00-17:00."],
];

export function ImportGuide(): ReactElement {
  const template = useAction(() =>
    saveTextFile("people-template.csv", importTemplate(), "text/csv")
  );
  return (
    <>
      <Text tone="secondary">
        Choose a booking site’s calendar or CSV file as it comes, a list of tenants, or a
        spreadsheet of your own saved as CSV. You see what it would do before anything is saved.
      </Text>
      <Text tone="secondary">
        A later file from the same place moves, extends and cancels stays, and keeps their PINs.
      </Text>
      <Button
        label="Download template"
        icon="download-outline"
        variant="tinted"
        onPress={template.run}
      />
      <Section title="Columns of your own file">
        <Card>
          {COLUMNS.map(([name, meaning]) => (
            <Column key={name} gap="none">
              <Text variant="label">{name}</Text>
              <Text variant="small" tone="secondary">
                {meaning}
              </Text>
            </Column>
          ))}
        </Card>
      </Section>
      <Text variant="small" tone="muted">
        {`At most ${IMPORT_LIMITS.bytes / 2 ** 20} MB and ${countOf(IMPORT_LIMITS.rows, "row")}.`}
      </Text>
    </>
  );
}
