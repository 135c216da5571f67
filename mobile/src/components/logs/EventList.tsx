import { OFFLINE_BANNER } from "@smartlock/client";
import type { LogFilter } from "@smartlock/domain";
import { isKnownZone } from "@smartlock/domain";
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
import { ShareLogButton } from "./ShareLogButton";
import { ShutKeypad } from "./ShutKeypad";
import { useLogFeed } from "./useLogFeed";
import { useLogNotices } from "./useLogNotices";
import { useRemovedLocks } from "./useRemovedLocks";

const UNFILTERED: LogChoices = { dates: ANY_DATE };

function whyEmpty(cached: boolean, filtered: boolean): string {
  if (cached) return "It keeps only recent events. The rest appear once it reaches the server.";
  if (filtered) return "Nothing matches these filters.";
  return "Events appear live through a gateway or hub, or after someone visits the door with the app.";
}

/** The filters and the live log of one lock, or of all. */
export function EventList({ lockId }: { lockId?: string }): ReactElement {
  const { space } = useTheme();
  const [viewerZone] = useState(deviceTimeZone);
  const [choices, setChoices] = useState(UNFILTERED);
  const shownLockId = lockId ?? choices.lock_id?.value;
  const offline = useClientState((state) => state.connection === "offline");
  const loaded = useLoaded();
  const removed = useRemovedLocks(!lockId);
  // Days are in the lock's time zone for one lock's log, and otherwise in the device's.
  const [zone, lockName] = useClientState(({ locks }) => {
    const lock = locks.get(shownLockId ?? "") ?? removed.find(({ id }) => id === shownLockId);
    return [lock?.time_zone ?? viewerZone, lock?.name] as const;
  });
  const filter = useMemo<LogFilter>(
    () => ({
      lock_id: shownLockId,
      group_id: choices.group_id?.value,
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

  const { gaps, shut } = useLogNotices(filter, removed, zone);

  const header = (
    <Column style={{ paddingBottom: space.md }}>
      <LogFilters lockId={lockId} removed={removed} choices={choices} onChange={setChoices}>
        <ShareLogButton
          filter={filter}
          subject={lockName ?? choices.group_id?.label ?? "all locks"}
        />
      </LogFilters>
      {loaded && (cached || offline) && (
        <Banner tone="warning" icon="cloud-offline" message={OFFLINE_BANNER} />
      )}
      {shut.map((lock) => (
        <ShutKeypad key={lock.id} lock={lock} />
      ))}
      {gaps.length > 0 && <Banner tone="neutral" icon="sync" message={gaps.join(" ")} />}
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
      drawRow={(event) => (
        <EventRow
          event={event}
          viewerZone={viewerZone}
          removed={removed.find(({ id }) => id === event.lock_id)}
        />
      )}
      onEndReached={() => void feed.more()}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      contentContainerStyle={{ paddingBottom: space.xl }}
    />
  );
}
