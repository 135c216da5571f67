import { UNGROUPED } from "@smartlock/domain";
import { uniqBy } from "es-toolkit";
import type { ReactElement } from "react";
import { Badge, Card, Column, Icon, IconBadge, Row, Text } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { useTheme } from "@/themes";
import { Fact } from "./Fact";
import { batteryReading, gatewayReading, problemReading, type Reading } from "./wording";

const NEARBY: Reading = { icon: "bluetooth", label: "Nearby", tone: "accent" };
const TOGGLE_MODE: Reading = { icon: "toggle", label: "Toggle mode", tone: "accent" };

interface Props {
  lockId: string;
  /** The person through whom a search found this lock. */
  person?: string;
  /** Undefined unless locks are being selected. */
  selected?: boolean;
  highlighted: boolean;
  onPress: (lockId: string) => void;
  onLongPress: (lockId: string) => void;
}

/** Follows its own lock, so that a live update redraws this row alone. */
export function LockCard({
  lockId,
  person,
  selected,
  highlighted,
  onPress,
  onLongPress,
}: Props): ReactElement | null {
  const { space } = useTheme();
  const lock = useClientState((state) => state.locks.get(lockId));
  if (!lock) return null;

  const group = lock.group ?? UNGROUPED;
  const battery = batteryReading(lock);
  const links = [gatewayReading(lock), ...(lock.in_range ? [NEARBY] : [])];
  const problems = uniqBy(lock.problems, ({ kind }) => kind).map(problemReading);
  const badges = lock.toggle_mode ? [...problems, TOGGLE_MODE] : problems;
  const reason = person && `${person} has access`;
  const spoken = [lock.name, group, reason, `battery ${battery.label}`]
    .concat([...links, ...badges].map(({ label }) => label))
    .filter(Boolean)
    .join(", ");

  return (
    <Card
      label={spoken}
      selected={selected}
      highlighted={highlighted}
      onPress={() => onPress(lockId)}
      onLongPress={() => onLongPress(lockId)}
    >
      <Row gap="md">
        <IconBadge icon="lock-closed" tone={problems[0]?.tone === "danger" ? "danger" : "accent"} />
        <Column grow gap="xs">
          <Column gap="none">
            <Text variant="subheading">{lock.name}</Text>
            <Text variant="small" tone="muted">
              {reason ? `${group} · ${reason}` : group}
            </Text>
          </Column>
          <Row wrap gap="none" style={{ columnGap: space.md }}>
            {[battery, ...links].map((fact) => (
              <Fact key={fact.label} {...fact} />
            ))}
          </Row>
          {badges.length > 0 && (
            <Row wrap gap="xs">
              {badges.map((badge) => (
                <Badge key={badge.label} {...badge} />
              ))}
            </Row>
          )}
        </Column>
        {selected !== undefined && (
          <Icon
            name={selected ? "checkmark-circle" : "ellipse-outline"}
            tone={selected ? "accent" : "muted"}
            size={24}
          />
        )}
      </Row>
    </Card>
  );
}
