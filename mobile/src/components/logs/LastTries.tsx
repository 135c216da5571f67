import { doorName, EVENT_METHODS } from "@smartlock/client";
import { describeDenial, type AccessEvent } from "@smartlock/domain";
import { useMemo, type ReactElement } from "react";
import { Banner, Card, ListRow, Spinner, Text } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { deviceTimeZone } from "@/platform/device";
import { eventTime } from "./eventWords";
import { useLogFeed } from "./useLogFeed";

const SHOWN = 3;

function Try({ event }: { event: AccessEvent }): ReactElement {
  const door = useClientState(({ locks }) => doorName(event.lock_id, locks) ?? "a removed lock");
  const zone = useClientState(({ locks }) => locks.get(event.lock_id)?.time_zone);
  const time = eventTime(event, zone ?? deviceTimeZone(), deviceTimeZone());
  const detail = `${EVENT_METHODS[event.method]} · ${time}`;
  if (event.result === "granted") {
    const label = `${event.open === false ? "Locked" : "Opened"} ${door}`;
    return <ListRow icon="checkmark-circle" label={label} detail={detail} />;
  }
  const label = `Refused at ${door}${event.reason ? `. ${describeDenial(event.reason)}.` : ""}`;
  return <ListRow icon="close-circle" tone="danger" label={label} detail={detail} />;
}

/** Answers "my code doesn't work" without a search of the logs. */
export function LastTries({ personId }: { personId: string }): ReactElement {
  const filter = useMemo(() => ({ person_id: personId }), [personId]);
  const [{ events, loading, cached, error }, feed] = useLogFeed(filter);
  if (error) {
    const retry = { label: "Try again", onPress: () => void feed.retry() };
    return <Banner tone="warning" message="Their last tries did not load." action={retry} />;
  }
  if (loading && events.length === 0) return <Spinner label="Loading their last tries" />;
  return (
    <Card>
      {events.slice(0, SHOWN).map((event) => (
        <Try key={event.id} event={event} />
      ))}
      {events.length === 0 && !cached && <Text tone="secondary">No door has reported a try.</Text>}
      <Text variant="caption" tone="muted">
        {cached
          ? "Offline – only tries that this device has seen are shown."
          : "Tries at a door with no gateway show after a visit. A PIN or tag that a door does not know, such as an old one, is logged without a name."}
      </Text>
    </Card>
  );
}
