import type { ReportBody } from "@smartlock/protocol";
import type { KeyContext } from "../keys/context";
import type { BackgroundWork } from "../platform/background";
import type { ClientPorts } from "../platform/ports";

export interface LockLinkListener {
  onRadioChange(): void;
  /** An advert came, changed or went. `lockIds` are the locks that came into range or left it. */
  onNearbyChange(lockIds: string[]): void;
  onProgress(lockId: string): void;
  /** The owner's phone read access events from a lock. */
  onEvents(lockId: string, body: ReportBody): Promise<void>;
}

export interface LockLinkContext extends KeyContext, BackgroundWork {
  ports: Pick<ClientPorts, "radio" | "clock" | "random">;
  listener: LockLinkListener;
}
