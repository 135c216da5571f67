import type { Person } from "@smartlock/client";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Badge, Card, Column, Icon, IconBadge, Row, Text } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { nameLocks, statusBadges } from "./peopleWords";

export function PersonCard({ person }: { person: Person }): ReactElement {
  const current = person.grants.filter(({ past }) => !past);
  const shown = current.length > 0 ? current : person.grants;
  const lockIds = shown.map(({ lock_id }) => lock_id);
  const doors = useClientState(({ locks }) => nameLocks(lockIds, locks, 2));
  const contact = person.contact ?? person.invite_email;
  return (
    <Card onPress={() => router.push(`/person/${person.id}`)}>
      <Row gap="md">
        <IconBadge icon="person" tone={current.length > 0 ? "accent" : "neutral"} />
        <Column grow gap="xs">
          <Column gap="none">
            <Text variant="subheading">{person.name}</Text>
            {contact && (
              <Text variant="small" tone="muted">
                {contact}
              </Text>
            )}
            <Text variant="small" tone="secondary">
              {doors}
            </Text>
          </Column>
          <Row wrap gap="xs">
            {statusBadges(shown).map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Row>
        </Column>
        <Icon name="chevron-forward" tone="muted" size={18} />
      </Row>
    </Card>
  );
}
