import { matchesLogFilter, newestFirst, type AccessEvent, type LogFilter } from "@smartlock/domain";
import { uniqBy } from "es-toolkit";
import { createStore } from "zustand/vanilla";
import type { Client } from "../client";

export interface LogFeedState {
  /** Newest first, with none missing between the first and the last. */
  events: AccessEvent[];
  /** The cursor of the next older page. */
  next: string | null;
  loading: boolean;
  /** The server could not be reached; these are the recent events that the device has. */
  cached: boolean;
  /** Why the last page did not load. `retry` asks for it again. */
  error: unknown;
}

/** One filter's events: pages from the server, joined with those that arrive live. */
export class LogFeed {
  readonly store = createStore<LogFeedState>(() => ({
    events: [],
    next: null,
    loading: true,
    cached: false,
    error: null,
  }));
  private readonly client: Pick<Client, "logs" | "store">;
  private readonly filter: LogFilter;
  /** The page being fetched, or that failed, and the live events that came meanwhile. */
  private request: { after?: string; arrived: AccessEvent[] } = { arrived: [] };

  constructor(client: Pick<Client, "logs" | "store">, filter: LogFilter) {
    this.client = client;
    this.filter = filter;
  }

  /** Loads the first page and keeps it live until the returned function is called. */
  follow(): () => void {
    const stops = [
      this.client.logs.subscribe((events) => (events ? this.receive(events) : void this.load())),
      this.client.store.subscribe(({ connection }, before) => {
        if (connection === "online" && before.connection !== "online") void this.load();
      }),
    ];
    void this.load();
    return () => stops.forEach((stop) => stop());
  }

  async more(): Promise<void> {
    const { next, loading, error } = this.store.getState();
    if (next !== null && !loading && !error) await this.load(next);
  }

  retry(): Promise<void> {
    return this.load(this.request.after);
  }

  private async load(after?: string): Promise<void> {
    const request = (this.request = { after, arrived: [] });
    this.store.setState({ loading: true, error: null });
    try {
      const { items, next, cached } = await this.client.logs.page(this.filter, after);
      if (request !== this.request) return;
      const events = after ? [...this.store.getState().events, ...items] : items;
      this.store.setState({
        events: join(events, request.arrived, next),
        next,
        cached,
        loading: false,
      });
    } catch (error) {
      if (request === this.request) this.store.setState({ error, loading: false });
    }
  }

  private receive(incoming: AccessEvent[]): void {
    const { locks } = this.client.store.getState();
    const matching = incoming.filter((event) =>
      matchesLogFilter(event, this.filter, locks.get(event.lock_id)?.group_id)
    );
    if (matching.length === 0) return;
    const { events, next, loading } = this.store.getState();
    if (loading) this.request.arrived.push(...matching);
    this.store.setState({ events: join(events, matching, next) });
  }
}

/** A lock may upload old events. Those beyond the loaded pages are left for their own page. */
function join(events: AccessEvent[], live: AccessEvent[], next: string | null): AccessEvent[] {
  const last = next === null ? undefined : events.at(-1);
  const within = last ? live.filter((event) => newestFirst(event, last) < 0) : live;
  return uniqBy([...within, ...events], ({ id }) => id).sort(newestFirst);
}
