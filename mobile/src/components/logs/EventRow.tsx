import {
  doorName,
  EVENT_METHODS,
  EVENT_RESULTS,
  eventPerson,
  loggedName,
  UNVERIFIED_EVENT,
} from "@smartlock/client";
import {
  describeBoltMove,
  describeDenial,
  type AccessEvent,
  type RemovedLock,
} from "@smartlock/domain";
import type { ReactElement } from "react";
import { Badge, Banner, Card, Column, IconBadge, Row, Text } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { countOf } from "@/utils/countOf";
import { eventTime, METHOD_ICONS } from "./eventWords";

interface Props {
  event: AccessEvent;
  viewerZone: string;
  /** The event's lock, if it is gone. */
  removed?: RemovedLock;
}

export function EventRow({ event, viewerZone, removed }: Props): ReactElement {
  const [lockName, doorZone] = useClientState(({ locks }) => {
    if (removed) return [loggedName(removed), removed.time_zone] as const;
    const zone = locks.get(event.lock_id)?.time_zone ?? viewerZone;
    return [doorName(event.lock_id, locks) ?? "Removed lock", zone] as const;
  });
  // A row that was loaded before a rename still carries the old name.
  const name = useClientState(
    ({ people }) => people.get(event.person_id ?? "")?.fields.name?.value
  );
  const granted = event.result === "granted";
  return (
    <Column testID="event">
      <Card>
        <Row gap="md" align="flex-start">
          <IconBadge
            icon={METHOD_ICONS[event.method]}
            tone={granted ? "accent" : "danger"}
            size={40}
          />
          <Column grow gap="none">
            <Row wrap justify="space-between" align="flex-start" gap="xs">
              <Text variant="strong">{name ?? eventPerson(event) ?? "Unknown person"}</Text>
              <Badge label={EVENT_RESULTS[event.result]} tone={granted ? "success" : "danger"} />
            </Row>
            <Text variant="small" tone="secondary">
              {[lockName, EVENT_METHODS[event.method], describeBoltMove(event)]
                .filter(Boolean)
                .join(" · ")}
            </Text>
            {event.reason && (
              <Text variant="small" tone="danger">
                {describeDenial(event.reason)}
              </Text>
            )}
            <Text variant="small" tone={event.time_unsure ? "warning" : "muted"}>
              {eventTime(event, doorZone, viewerZone)}
            </Text>
            {!event.proof && (
              <Text variant="small" tone="warning">
                {UNVERIFIED_EVENT}
              </Text>
            )}
          </Column>
        </Row>
      </Card>
      {event.lost_before > 0 && (
        <Banner
          tone="warning"
          title={`${countOf(event.lost_before, "event")} lost`}
          message={`The memory of ${lockName} filled up before they were collected.`}
        />
      )}
      {event.gap_before && (
        <Banner
          tone="warning"
          title="Events may be missing"
          message={`${lockName} restarted, and lost any that it had not yet told its hub.`}
        />
      )}
    </Column>
  );
}
