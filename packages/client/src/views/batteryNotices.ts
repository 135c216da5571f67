import { batteryWarning, toDoorTime } from "@smartlock/domain";
import type { ViewContext } from "./context";
import type { LockView } from "./state";

/** One notification for each lock each day, across restarts. */
export class BatteryNotices {
  private readonly askedOn = new Map<string, string>();

  constructor(private readonly context: ViewContext) {}

  check(lock: LockView): void {
    const { context } = this;
    const { notify, timeZone } = context.ports;
    if (!notify || !batteryWarning(lock.battery_pct)) return;
    const today = toDoorTime(context.now(), timeZone).slice(0, 10);
    if (this.askedOn.get(lock.id) === today || context.noteOf(lock.id).notified_on === today)
      return;
    this.askedOn.set(lock.id, today);
    const verb = lock.battery === "unknown" ? "was last read" : "is";
    const body = `${lock.name} ${verb} at ${lock.battery_pct}%. Replace its battery soon.`;
    context.detach(
      notify({ lock_id: lock.id, title: "Low battery", body }).then((shown) =>
        context.editNote(lock.id, () => (shown ? { notified_on: today } : {}))
      )
    );
  }
}
