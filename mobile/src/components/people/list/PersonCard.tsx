import {
  aboutPerson,
  doorsApart,
  namePlaces,
  pinGrantIds,
  type ClientState,
  type GrantView,
  type PersonView,
} from "@smartlock/client";
import { describeSchedule } from "@smartlock/domain";
import { compact, upperFirst } from "es-toolkit";
import type { ReactElement } from "react";
import { Badge, Card, Column, Icon, IconBadge, IconButton, Row, Text } from "@/components/ui";
import { useTightLayout } from "@/hooks/useLayout";
import { deviceTimeZone } from "@/platform/device";
import { useTheme } from "@/themes";
import { statusBadges } from "../peopleWords";

interface Props {
  person: PersonView;
  everyone: PersonView[];
  locks: ClientState["locks"];
  /** Undefined unless people are being selected. */
  selected?: boolean;
  onPress: (personId: string) => void;
  onLongPress: (personId: string) => void;
  /** Puts a Share button on the card, for working through those whose code is not sent. */
  onShare?: (grantIds: string[]) => void;
}

/** Beside access that runs now, a later stay needs no badge unless something is amiss with it. */
function withoutLaterStays(grants: GrantView[]): GrantView[] {
  const present = grants.filter(({ status }) => status.kind !== "upcoming");
  return present.some(({ status }) => status.kind === "active") ? present : grants;
}

/** Nothing for the usual case of one access without limits. */
function describeTimes({ passes }: PersonView): string | null {
  const [first, ...more] = passes.filter(({ past, revoked }) => !past && !revoked);
  if (!first || (first.schedule_type === "always" && !first.once && more.length === 0)) return null;
  const times = upperFirst(describeSchedule(first, first.time_zone, deviceTimeZone()));
  return more.length > 0 ? `${times}, and other times` : times;
}

export function PersonCard({
  person,
  everyone,
  locks,
  selected,
  onPress,
  onLongPress,
  onShare,
}: Props): ReactElement {
  const { size } = useTheme();
  const tight = useTightLayout();
  const current = person.grants.filter(({ past }) => !past);
  const shown = current.length > 0 ? current : person.grants;
  const lockIds = shown.map(({ lock_id }) => lock_id);
  const doors = namePlaces(lockIds, locks, 2);
  const times = describeTimes(person);
  const apart = doorsApart(person, everyone, locks);
  const about = compact([aboutPerson(person), apart]).join(" · ");
  // "Still opens" alone would not say that their access is over.
  const hasEnded = person.lock_ids.length === 0 && shown.every(({ still_opens }) => still_opens);
  return (
    <Card
      selected={selected}
      onPress={() => onPress(person.id)}
      onLongPress={() => onLongPress(person.id)}
      trailing={
        onShare && (
          <IconButton
            icon="share-outline"
            label={`Share PIN with ${person.name}`}
            tone="accent"
            onPress={() => onShare(pinGrantIds(person))}
          />
        )
      }
    >
      <Row gap="md">
        {selected === undefined ? (
          !tight && <IconBadge icon="person" tone={current.length > 0 ? "accent" : "neutral"} />
        ) : (
          <Row justify="center" style={{ width: size.iconBadge }}>
            <Icon
              name={selected ? "checkmark-circle" : "ellipse-outline"}
              tone={selected ? "accent" : "muted"}
              size={32}
            />
          </Row>
        )}
        <Column grow gap="xs">
          <Column gap="none">
            <Text variant="subheading">{person.name}</Text>
            {about !== "" && (
              <Text variant="small" tone="muted">
                {about}
              </Text>
            )}
            <Text variant="small" tone="secondary">
              {doors || "No locks"}
            </Text>
            {times && (
              <Text variant="small" tone="secondary">
                {times}
              </Text>
            )}
          </Column>
          <Row wrap gap="xs">
            {hasEnded && <Badge label={upperFirst(person.state)} />}
            {statusBadges(withoutLaterStays(shown)).map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
            {person.code_not_sent && <Badge label="Code not sent" />}
          </Row>
        </Column>
        {!onShare && <Icon name="chevron-forward" tone="muted" size={18} />}
      </Row>
    </Card>
  );
}
