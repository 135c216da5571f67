import type { ClientState, PlannedRow } from "@smartlock/client";
import { describeSchedule, resolveSchedule } from "@smartlock/domain";
import type { ReactElement } from "react";
import { nameLocks } from "@/components/people/peopleWords";
import { Badge, Card, Column, Row, Text } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { deviceTimeZone } from "@/platform/device";

const OUTCOMES = {
  new: { label: "New", tone: "success", icon: "add-circle" },
  existing: { label: "Already there", tone: "neutral", icon: "checkmark-circle" },
  problem: { label: "Problem", tone: "danger", icon: "alert-circle" },
} as const;

/** The doors, PIN and times as they were understood, so that a misread date can be caught. */
function describeRow(row: PlannedRow, locks: ClientState["locks"]): string[] {
  const lockIds = row.outcome === "new" ? row.new_lock_ids : row.lock_ids;
  const doors = nameLocks(lockIds, locks) || (row.lock ?? row.group ?? "");
  const zone = locks.get(lockIds[0] ?? "")?.time_zone;
  if (row.outcome !== "new" || !zone) return [doors];
  const times = describeSchedule(resolveSchedule(row.schedule, zone), zone, deviceTimeZone());
  return [doors, `${row.pin ? `PIN ${row.pin}` : "PIN chosen for them"} · Valid ${times}`];
}

export function PlannedRowCard({ row }: { row: PlannedRow }): ReactElement {
  const details = useClientState(({ locks }) => describeRow(row, locks).filter(Boolean));
  // Only a refused cell can be pages long.
  const lines = row.problem ? 4 : undefined;
  return (
    <Card>
      <Column gap="xs" testID="import-row">
        <Row justify="space-between" align="flex-start">
          <Column grow gap="none">
            <Text variant="strong" numberOfLines={lines}>
              {row.name || "No name"}
            </Text>
            <Text variant="caption" tone="muted" numberOfLines={lines}>
              {[`Row ${row.line}`, row.contact].filter(Boolean).join(" · ")}
            </Text>
          </Column>
          <Badge {...OUTCOMES[row.outcome]} />
        </Row>
        {details.map((detail) => (
          <Text key={detail} variant="small" tone="secondary" numberOfLines={lines}>
            {detail}
          </Text>
        ))}
        {row.problem && (
          <Text variant="small" tone="danger">
            {row.problem}
          </Text>
        )}
        {row.warnings.map((warning) => (
          <Text key={warning} variant="small" tone="warning">
            {warning}
          </Text>
        ))}
      </Column>
    </Card>
  );
}
