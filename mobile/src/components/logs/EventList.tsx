import { describeLogGap, OFFLINE_BANNER } from "@smartlock/client";
import type { LogFilter } from "@smartlock/domain";
import { isKnownZone } from "@smartlock/domain";
import { compact } from "es-toolkit";
import { useMemo, useState, type ReactElement } from "react";
import { CardList } from "@/components/lists/CardList";
import { OnceLoaded } from "@/components/shell/OnceLoaded";
import { Banner, Button, Column, EmptyState, Loading, Spinner } from "@/components/ui";
import { asRefusal } from "@/hooks/useAction";
import { useClientState } from "@/hooks/useClient";
import { useLoaded } from "@/hooks/useLoaded";
import { deviceTimeZone } from "@/platform/device";
import { useTheme } from "@/themes";
import { ANY_DATE, rangeInstants } from "./DateRangeDialog";
import { EventRow } from "./EventRow";
import { LogFilters, type LogChoices } from "./LogFilters";
import { useLogFeed } from "./useLogFeed";

const UNFILTERED: LogChoices = { dates: ANY_DATE };

function whyEmpty(cached: boolean, filtered: boolean): string {
  if (cached) return "It keeps only recent events. The rest appear once it reaches the server.";
  if (filtered) return "Nothing matches these filters.";
  return "Events appear live through a gateway, or when a lock syncs over Bluetooth.";
}

/** The filters and the live log of one lock, or of all. */
export function EventList({ lockId }: { lockId?: string }): ReactElement {
  const { space } = useTheme();
  const [viewerZone] = useState(deviceTimeZone);
  const [choices, setChoices] = useState(UNFILTERED);
  const shownLockId = lockId ?? choices.lock_id?.value;
  const offline = useClientState((state) => state.connection === "offline");
  const loaded = useLoaded();
  // A day is the door's own when there is one door, and else the viewer's.
  const zone = useClientState(({ locks }) => locks.get(shownLockId ?? "")?.time_zone ?? viewerZone);
  const filter = useMemo<LogFilter>(
    () => ({
      lock_id: shownLockId,
      person_id: choices.person_id?.value,
      method: choices.method?.value,
      result: choices.result?.value,
      ...rangeInstants(choices.dates, isKnownZone(zone) ? zone : "UTC"),
    }),
    [choices, shownLockId, zone]
  );
  const [{ events, next, loading, cached, error }, feed] = useLogFeed(filter);
  const problem = useMemo(() => (error ? asRefusal(error).message : null), [error]);
  const filtered = Object.values({ ...filter, lock_id: choices.lock_id }).some(Boolean);

  const gap = useClientState(({ locks }) =>
    describeLogGap(
      shownLockId ? compact([locks.get(shownLockId)]) : [...locks.values()],
      filter,
      zone
    )
  );

  const header = (
    <Column style={{ paddingBottom: space.md }}>
      <LogFilters lockId={lockId} choices={choices} onChange={setChoices} />
      {loaded && (cached || offline) && (
        <Banner tone="warning" icon="cloud-offline" message={OFFLINE_BANNER} />
      )}
      {gap && <Banner tone="neutral" icon="sync" message={gap} />}
    </Column>
  );
  const empty = loading ? (
    <Loading label="Loading activity…" />
  ) : problem ? null : (
    <OnceLoaded what="activity">
      <EmptyState
        icon="time-outline"
        title={cached ? "No activity on this device" : "No activity recorded"}
        message={whyEmpty(cached, filtered)}
      >
        {filtered && (
          <Button label="Clear filters" variant="tinted" onPress={() => setChoices(UNFILTERED)} />
        )}
      </EmptyState>
    </OnceLoaded>
  );
  const footer = problem ? (
    <Banner
      tone="danger"
      message={problem}
      action={{ label: "Try again", onPress: () => void feed.retry() }}
    />
  ) : next === null ? null : loading ? (
    <Spinner label="Loading older events" />
  ) : (
    <Button label="Show older events" variant="quiet" onPress={() => void feed.more()} />
  );

  return (
    <CardList
      data={events}
      keyExtractor={({ id }) => id}
      drawRow={(event) => <EventRow event={event} viewerZone={viewerZone} />}
      onEndReached={() => void feed.more()}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      contentContainerStyle={{ paddingBottom: space.xl }}
    />
  );
}
