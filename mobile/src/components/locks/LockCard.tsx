import { createOccupantLookup, describeBolt, mayBeHeldOpen } from "@smartlock/client";
import { UNGROUPED } from "@smartlock/domain";
import { uniqBy } from "es-toolkit";
import type { ReactElement } from "react";
import { Badge, Card, Column, Icon, IconBadge, Row, Text } from "@/components/ui";
import { useClient, useClientState } from "@/hooks/useClient";
import { useTheme } from "@/themes";
import { BoltFact } from "./AgedFacts";
import { Fact } from "./Fact";
import { batteryReading, boltIcon, gatewayReading, problemReading, type Reading } from "./wording";

const NEARBY: Reading = { icon: "bluetooth", label: "Nearby", tone: "accent" };
const TOGGLE_MODE: Reading = { icon: "toggle", label: "Toggle mode", tone: "accent" };

const BADGE_SIZE = 40;
const occupantOf = createOccupantLookup();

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
  person: foundPerson,
  selected,
  highlighted,
  onPress,
  onLongPress,
}: Props): ReactElement | null {
  const { space } = useTheme();
  const client = useClient();
  const lock = useClientState((state) => state.locks.get(lockId));
  const person = useClientState(({ grants }) => foundPerson ?? occupantOf(grants, lockId));
  if (!lock) return null;

  const group = lock.group ?? UNGROUPED;
  const battery = batteryReading(lock);
  const gateway = gatewayReading(lock);
  const links = [gateway, ...(lock.in_range ? [NEARBY] : [])];
  const problems = uniqBy(lock.problems, ({ kind }) => kind).map((problem) =>
    problemReading(problem, lock)
  );
  const badges = lock.toggle_mode ? [...problems, TOGGLE_MODE] : problems;

  const bolt = mayBeHeldOpen(lock) ? describeBolt(lock, client.now()) : null;
  const spoken = [lock.name, group, person, bolt, `battery ${battery.label}`]
    .concat([...links, ...badges].map(({ label }) => label))
    .filter(Boolean)
    .join(", ");

  return (
    <Card
      dense
      label={spoken}
      selected={selected}
      highlighted={highlighted}
      onPress={() => onPress(lockId)}
      onLongPress={() => onLongPress(lockId)}
    >
      <Row gap="md">
        {selected === undefined ? (
          <IconBadge
            size={BADGE_SIZE}
            icon={boltIcon(lock)}
            tone={problems[0]?.tone === "danger" ? "danger" : "accent"}
          />
        ) : (
          // The checkbox takes the icon's place, so that rows keep their size when selecting starts.
          <Row justify="center" style={{ width: BADGE_SIZE, height: BADGE_SIZE }}>
            <Icon
              name={selected ? "checkmark-circle" : "ellipse-outline"}
              tone={selected ? "accent" : "muted"}
              size={32}
            />
          </Row>
        )}
        <Column grow gap="none">
          <Row wrap align="baseline" gap="none" style={{ columnGap: space.sm }}>
            <Text variant="subheading">{lock.name}</Text>
            {person ? (
              <Text variant="small" tone={foundPerson ? "accent" : "secondary"}>
                {person}
              </Text>
            ) : null}
          </Row>
          <Row wrap gap="none" style={{ columnGap: space.sm }}>
            <Fact {...battery} />
            <Text variant="small" tone="muted">
              {lock.gateway_id ? group : `${group} · ${gateway.label}`}
            </Text>
            {lock.gateway_id ? <Fact {...gateway} /> : null}
            {lock.in_range && <Icon name={NEARBY.icon} tone={NEARBY.tone} size={16} />}
          </Row>
          {bolt ? <BoltFact lock={lock} /> : null}

          {badges.length > 0 && (
            <Row wrap gap="xs" style={{ marginTop: space.xs }}>
              {badges.map((badge) => (
                <Badge key={badge.label} {...badge} />
              ))}
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}
