import type { ClientState, PlannedRow } from "@smartlock/client";
import { describeSchedule } from "@smartlock/domain";
import type { ReactElement } from "react";
import { nameLocks } from "@/components/people/peopleWords";
import { Badge, Card, Column, Icon, Row, Text } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { deviceTimeZone } from "@/platform/device";
import { OUTCOMES } from "./importWords";

interface Props {
  row: PlannedRow;
  unit: "Row" | "Event";
  ticked: boolean;
  onTick: (ticked: boolean) => void;
}

function describePin({ outcome, pin, adds }: PlannedRow): string | null {
  if (outcome === "changed") return "Same PIN";
  if (outcome !== "new") return null;
  if (pin) return `PIN ${pin}`;
  return adds?.pass.pin ? "Same PIN" : "Automatic PIN";
}

/** The doors, PIN and times as they were understood, so that a misread date can be caught. */
function describeRow(row: PlannedRow, locks: ClientState["locks"]): string[] {
  const lockIds = row.outcome === "new" ? row.new_lock_ids : row.lock_ids;
  const zone = locks.get(row.lock_ids[0] ?? "")?.time_zone;
  return [
    [nameLocks(lockIds, locks), describePin(row)].filter(Boolean).join(" · "),
    row.schedule && zone ? `Valid ${describeSchedule(row.schedule, zone, deviceTimeZone())}` : "",
    ...row.replaces,
  ].filter(Boolean);
}

export function PlannedRowCard({ row, unit, ticked, onTick }: Props): ReactElement {
  const details = useClientState(({ locks }) => describeRow(row, locks));
  const isProblem = row.outcome === "problem";
  const isTickable = row.ticked !== null;
  const origin = [
    row.line && `${unit} ${row.line}`,
    row.reference !== row.name && row.reference,
    row.contact,
  ]
    .filter(Boolean)
    .join(" · ");
  return (
    <Card {...(isTickable && { selected: ticked, onPress: () => onTick(!ticked) })}>
      <Column gap="xs" testID="import-row">
        <Row justify="space-between" align="flex-start">
          {isTickable && (
            <Icon
              name={ticked ? "checkbox" : "square-outline"}
              tone={ticked ? "accent" : "muted"}
              size={24}
            />
          )}
          {/* A refused cell can be pages long. */}
          <Column grow gap="none">
            <Text variant="strong" numberOfLines={4}>
              {row.name || "No name"}
            </Text>
          </Column>
          <Badge {...OUTCOMES[row.outcome]} />
        </Row>
        {origin !== "" && (
          <Text variant="caption" tone="muted" numberOfLines={4}>
            {origin}
          </Text>
        )}
        {details.map((detail) => (
          <Text key={detail} variant="small" tone="secondary">
            {detail}
          </Text>
        ))}
        {row.reason && (
          <Text variant="small" tone={isProblem ? "danger" : isTickable ? "warning" : "secondary"}>
            {row.reason}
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
