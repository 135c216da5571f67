import { LogFeed, type LogFeedState } from "@smartlock/client";
import type { LogFilter } from "@smartlock/domain";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useClient } from "@/hooks/useClient";

/** Keep `filter` the same object until it changes: a new one starts the feed afresh. */
export function useLogFeed(filter: LogFilter): [LogFeedState, LogFeed] {
  const client = useClient();
  const feed = useMemo(() => new LogFeed(client, filter), [client, filter]);
  useEffect(() => feed.follow(), [feed]);
  return [useStore(feed.store), feed];
}
