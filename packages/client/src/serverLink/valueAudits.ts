import { auditSomeValues } from "../rules/audits";
import type { ServerContext } from "./context";

/** Long enough for a start or a download to be over. */
const FIRST_WAIT_MS = 30_000;
const PAUSE_MS = 500;

/** Works through the locks whose values wait to be checked, a few at a time. */
export class ValueAudits {
  private cancelTimer: (() => void) | null = null;
  private stopped = false;

  constructor(private readonly context: ServerContext) {}

  start(): void {
    const { db } = this.context;
    db.onChange((changes) => {
      if (changes.some(({ table }) => table === "valueAudit")) this.runIn(FIRST_WAIT_MS);
    });
    this.runIn(FIRST_WAIT_MS);
  }

  stop(): void {
    this.stopped = true;
    this.cancelTimer?.();
  }

  private runIn(waitMs: number): void {
    const { db, ports, detach } = this.context;
    if (this.stopped || this.cancelTimer || db.tables.valueAudit.all().length === 0) return;
    this.cancelTimer = ports.clock.after(waitMs, () => detach(this.run()));
  }

  private async run(): Promise<void> {
    try {
      await auditSomeValues(this.context, this.context.ports.clock);
    } finally {
      this.cancelTimer = null;
    }
    this.runIn(PAUSE_MS);
  }
}
