import { newestFirst, type AccessEvent } from "@smartlock/domain";
import { toAccessEvent, type ReportBody } from "@smartlock/protocol";
import { uniqBy } from "es-toolkit";
import type { Session } from "../account/session";

/** How many events the device keeps, to show while the server cannot be reached. */
const RECENT_EVENTS = 200;

type Listener = (events: AccessEvent[] | null) => void;

export class LiveLog {
  private readonly listeners = new Set<Listener>();

  constructor(private readonly session: Session) {}

  subscribe(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  announce(events: AccessEvent[] | null): void {
    for (const listener of this.listeners) listener(events);
  }

  recent(): AccessEvent[] {
    const { log, lock } = this.session.db.tables;
    return (log.get("recent")?.events ?? []).filter(({ lock_id }) => lock.get(lock_id));
  }

  remember(events: AccessEvent[]): Promise<void> {
    return this.session.db.transact((tx) => {
      const all = uniqBy([...events, ...this.recent()], ({ id }) => id).sort(newestFirst);
      tx.put("log", { id: "recent", events: all.slice(0, RECENT_EVENTS) });
    });
  }

  /** Online, the server announces these in a moment, with what only it knows about gaps. */
  async addFromDoor(lockId: string, body: ReportBody): Promise<void> {
    const { db, server } = this.session;
    if (server.connection === "online") return;
    const events = body.events.map((event, index) =>
      toAccessEvent(lockId, event, db.tables.grant.get(event.grant ?? ""), {
        source: "ble_sync",
        lost_before: index === 0 ? body.lost : 0,
      })
    );
    await this.remember(events);
    this.announce(events);
  }
}
