import { toDoorTime } from "@smartlock/domain";
import type { Session } from "../account/session";
import type { LockView } from "../state";

/** One notification for each lock each day, across restarts. */
export class BatteryNotices {
  private readonly askedOn = new Map<string, string>();

  constructor(private readonly session: Session) {}

  check(lock: LockView): void {
    const { session } = this;
    const { notify, timeZone } = session.ports;
    if (!notify || (lock.battery !== "low" && lock.battery !== "critical")) return;
    const today = toDoorTime(session.now(), timeZone).slice(0, 10);
    if (this.askedOn.get(lock.id) === today || session.noteOf(lock.id).notified_on === today)
      return;
    this.askedOn.set(lock.id, today);
    const body = `${lock.name} is at ${lock.battery_pct}%. Replace its battery soon.`;
    session.detach(
      notify({ lock_id: lock.id, title: "Low battery", body }).then((shown) =>
        session.editNote(lock.id, () => (shown ? { notified_on: today } : {}))
      )
    );
  }
}
