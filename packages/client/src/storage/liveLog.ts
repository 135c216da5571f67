import { newestFirst, type AccessEvent } from "@smartlock/domain";
import { eventClockError, toAccessEvent, type ReportBody } from "@smartlock/protocol";
import { uniqBy } from "es-toolkit";
import type { StorageContext } from "./context";

/** How many events the device keeps, to show while the server cannot be reached. */
const RECENT_EVENTS = 200;

type Listener = (events: AccessEvent[] | null) => void;

/** The most recent access events, and those who listen for new ones. */
export class LiveLog {
  private readonly listeners = new Set<Listener>();

  constructor(private readonly context: StorageContext) {}

  subscribe(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  announce(events: AccessEvent[] | null): void {
    for (const listener of this.listeners) listener(events);
  }

  recent(): AccessEvent[] {
    const { log, lock } = this.context.db.tables;
    return (log.get("recent")?.events ?? []).filter(({ lock_id }) => lock.get(lock_id));
  }

  remember(events: AccessEvent[]): Promise<void> {
    return this.context.db.transact((tx) => {
      const all = uniqBy([...events, ...this.recent()], ({ id }) => id).sort(newestFirst);
      tx.put("log", { id: "recent", events: all.slice(0, RECENT_EVENTS) });
    });
  }

  /** Keeps and announces the events that this phone read from a lock. */
  async addFromLock(lockId: string, body: ReportBody): Promise<void> {
    const { db } = this.context;
    const events = body.events.map((event, index) =>
      toAccessEvent(lockId, event, db.tables.grant.get(event.grant ?? ""), {
        source: "ble_sync",
        lost_before: index === 0 ? body.lost : 0,
        clock_error_minutes: eventClockError(event, body, this.context.now()),
      })
    );
    await this.remember(events);
    this.announce(events);
  }
}
