import type { HelperView } from "@smartlock/client";
import type { ReactElement } from "react";
import { Badge, Button, Card, Column, Row, Text, useConfirm } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";

export function HelperCard({ helper }: { helper: HelperView }): ReactElement {
  const { email, group, group_id, status } = helper;
  const { helpers } = useClient();
  const confirm = useConfirm();
  const hasStopped = status.kind === "stopped";
  const label = hasStopped ? "Remove" : "End";

  const end = useAction(async () => {
    const sure =
      hasStopped ||
      (await confirm({
        title: `End the help with ${group}?`,
        message: `${email} no longer sees which of its doors need a visit. Any access of their own stays.`,
        confirmLabel: "End",
        danger: true,
      }));
    if (sure) await helpers.end(group_id, email);
  });

  return (
    <Card>
      <Column gap="xs">
        <Text variant="strong">{email}</Text>
        <Row>
          <Column grow gap="xs">
            <Text variant="small" tone="secondary">
              {group}
            </Text>
            <Badge label={status.label} tone={status.kind === "helping" ? "success" : "warning"} />
          </Column>
          {status.kind !== "ending" && (
            <Button
              label={label}
              spokenLabel={`${label}: ${email}, ${group}`}
              variant="outline"
              compact
              onPress={end.run}
            />
          )}
        </Row>
        {status.detail ? (
          <Text variant="small" tone="muted">
            {status.detail}
          </Text>
        ) : null}
      </Column>
    </Card>
  );
}
