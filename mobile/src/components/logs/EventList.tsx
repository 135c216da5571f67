import { OFFLINE_BANNER } from "@smartlock/client";
import type { LogFilter } from "@smartlock/domain";
import { useMemo, useState, type ReactElement } from "react";
import { View } from "react-native";
import { FlashList } from "@/components/lists/FlashList";
import { Banner, Button, Column, EmptyState, Loading, Spinner } from "@/components/ui";
import { asRefusal } from "@/hooks/useAction";
import { useClientState } from "@/hooks/useClient";
import { deviceTimeZone } from "@/platform/device";
import { useTheme } from "@/themes";
import { ANY_DATE, rangeInstants } from "./DateRangeDialog";
import { EventRow } from "./EventRow";
import { LogFilters, type LogChoices } from "./LogFilters";
import { useLogFeed } from "./useLogFeed";

const UNFILTERED: LogChoices = { dates: ANY_DATE };

/** The filters and the live log of one lock, or of all. */
export function EventList({ lockId }: { lockId?: string }): ReactElement {
  const { space } = useTheme();
  const [viewerZone] = useState(deviceTimeZone);
  const [choices, setChoices] = useState(UNFILTERED);
  const shownLockId = lockId ?? choices.lock_id?.value;
  const offline = useClientState((state) => state.connection === "offline");
  // A day is the door's own when there is one door, and else the viewer's.
  const zone = useClientState(({ locks }) => locks.get(shownLockId ?? "")?.time_zone ?? viewerZone);
  const filter = useMemo<LogFilter>(
    () => ({
      lock_id: shownLockId,
      person_id: choices.person_id?.value,
      method: choices.method?.value,
      result: choices.result?.value,
      ...rangeInstants(choices.dates, zone),
    }),
    [choices, shownLockId, zone]
  );
  const [{ events, next, loading, cached, error }, feed] = useLogFeed(filter);
  const problem = useMemo(() => (error ? asRefusal(error).message : null), [error]);
  const filtered = Object.values({ ...filter, lock_id: choices.lock_id }).some(Boolean);

  const header = (
    <Column style={{ paddingBottom: space.md }}>
      <LogFilters lockId={lockId} choices={choices} onChange={setChoices} />
      {(cached || offline) && (
        <Banner tone="warning" icon="cloud-offline" message={OFFLINE_BANNER} />
      )}
    </Column>
  );
  const empty = loading ? (
    <Loading label="Loading activity…" />
  ) : problem ? null : (
    <EmptyState
      icon="time-outline"
      title="No activity recorded"
      message={
        filtered
          ? "Nothing matches these filters."
          : "Events appear live through a gateway, or when a lock syncs over Bluetooth."
      }
    >
      {filtered && (
        <Button label="Clear filters" variant="tinted" onPress={() => setChoices(UNFILTERED)} />
      )}
    </EmptyState>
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
    <FlashList
      data={events}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={{ paddingBottom: space.md }}>
          <EventRow event={item} viewerZone={viewerZone} />
        </View>
      )}
      // A live event must show at the top, not wait above it.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => void feed.more()}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      contentContainerStyle={{ paddingBottom: space.xl }}
    />
  );
}
