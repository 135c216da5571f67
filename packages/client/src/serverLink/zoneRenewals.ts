import {
  DAY_MS,
  isReset,
  isZoneTableOutdated,
  settingsOutstanding,
  stampJustAbove,
  type Lock,
} from "@smartlock/domain";
import { proveSetting } from "../keys/proofs";
import { canSendSettings } from "../rules/wantedFrames";
import type { ServerContext } from "./context";

/** Has a lock's zone table sent again when the zone's rules change or the table nears its end. */
export class ZoneRenewals {
  /** Once a day at most, since a device with older rules may deliver its own table each time. */
  private readonly renewedAt = new Map<string, number>();

  constructor(private readonly context: ServerContext) {}

  async runDue(): Promise<void> {
    const { db, keyring, ports } = this.context;
    await db.transact((tx) => {
      for (const lock of this.outdated().filter((lock) => this.isDue(lock))) {
        // The least step, so that it loses to a change of zone that another device has yet to send.
        const stamps = { ...lock.stamps, time_zone: stampJustAbove(lock.stamps.time_zone) };
        const proof = proveSetting(keyring.adminKey(lock), { ...lock, stamps }, "time_zone");
        tx.save("lock", { ...lock, stamps, proofs: { ...lock.proofs, time_zone: proof } });
        this.renewedAt.set(lock.id, ports.clock.uptime());
      }
    });
  }

  /** Most locks hold the same few tables. */
  private outdated(): Lock[] {
    const { db, now } = this.context;
    return db.tables.lock.terms("zoneTable").flatMap((term) => {
      const [held, timeZone]: [NonNullable<Lock["zone_held"]>, string] = JSON.parse(term);
      return isZoneTableOutdated(held, timeZone, now())
        ? db.tables.lock.where("zoneTable", term)
        : [];
    });
  }

  private isDue(lock: Lock): boolean {
    const { keyring, ports } = this.context;
    return (
      lock.settings_held?.time_zone === lock.stamps.time_zone &&
      ports.clock.uptime() - (this.renewedAt.get(lock.id) ?? -Infinity) >= DAY_MS &&
      !(settingsOutstanding(lock) || lock.removing || isReset(lock)) &&
      !!keyring.usableKey(lock) &&
      canSendSettings(keyring, lock)
    );
  }
}
