import { isClockWrong, Refusal, type Account } from "@smartlock/domain";
import type { StoreApi } from "zustand/vanilla";
import type { ActionContext } from "../actions/context";
import type { AccountSecrets } from "../keys/context";
import type { Keyring } from "../keys/keyring";
import type { LockLinkListener } from "../lockLink/context";
import { LockLink } from "../lockLink/lockLink";
import type { ClientPorts } from "../platform/ports";
import type { LinkStatus } from "../rules/linkStatus";
import { finishInterruptedEdits } from "../rules/repairGrants";
import { createApi } from "../serverLink/api";
import { ServerLink, type ServerLinkListener } from "../serverLink/serverLink";
import { createStorageContext, type StorageContext } from "../storage/context";
import type { Change } from "../storage/database";
import { LiveLog } from "../storage/liveLog";
import { FIRST_TABLES, LATER_TABLES } from "../storage/tables";
import type { ViewContext } from "../views/context";
import { Publisher } from "../views/publisher";
import type { ClientState } from "../views/state";

export interface SessionSetup {
  ports: ClientPorts;
  store: StoreApi<ClientState>;
  deviceId: string;
  account: Account;
  token: string;
  keyring: Keyring;
  secrets: AccountSecrets;
  background: boolean;
  /** Whether the app is on the screen when the session opens. */
  foreground: boolean;
  onUnauthorised(): void;
}

/** Builds the layers for one signed-in account, and passes each one's changes on to the others. */
export class Session {
  readonly storage: StorageContext;
  readonly server: ServerLink;
  readonly actionContext: ActionContext;
  readonly viewContext: ViewContext;
  private readonly lockLink: LockLink;
  private readonly log: LiveLog;
  private readonly views: Publisher;
  private closed = false;

  constructor(private readonly setup: SessionSetup) {
    const { ports, token, background, keyring, secrets } = setup;
    this.storage = createStorageContext(ports, setup.deviceId, setup.account);
    const shared = { ...this.storage, keyring, ports, background, detach: this.detach };
    const api = createApi(ports, {
      token,
      accountKey: () => keyring.accountKey,
      onUnauthorised: setup.onUnauthorised,
    });
    const serverContext = { ...shared, token, api, secrets };
    this.log = new LiveLog(this.storage);
    this.server = new ServerLink(serverContext, this.serverListener());
    this.lockLink = new LockLink({ ...shared, listener: this.lockListener() });
    this.lockLink.setForeground(setup.foreground);

    const { server, lockLink, log } = this;
    const links: LinkStatus = {
      connection: () => server.connection,
      radio: () => ports.radio?.state() ?? "unsupported",
      adverts: lockLink.nearby.adverts,
      progressOf: (lockId) => lockLink.progressOf(lockId),
      isFollowing: (lockId) => lockLink.isFollowing(lockId),
    };
    this.actionContext = { ...serverContext, server, lockLink, links, log };
    this.viewContext = { ...shared, links };
    this.views = new Publisher(this.viewContext, setup.store);
    this.storage.db.onChange((changes) => this.onStored(changes));
    this.storage.serverTime.onChange(() => {
      const lockIds = [...this.storage.db.tables.lock.idsWith("clockToSet")];
      this.views.invalidate(lockIds);
      for (const id of lockIds) lockLink.of(id).syncIfNeeded();
    });
  }

  async start(): Promise<void> {
    await this.storage.db.load(FIRST_TABLES);
    // Loading the rest waits a turn, so that the locks are drawn first.
    const drawn = new Promise<void>((resolve) => this.setup.ports.clock.after(0, resolve));
    const loaded = this.storage.db.load(LATER_TABLES, () =>
      this.setup.background ? drawn : Promise.resolve()
    );
    this.views.publishAll({ phase: "ready", expiredEmail: null, storageProblem: null });
    await loaded;
    // Storage may be full, which must not keep the app from starting.
    await finishInterruptedEdits(this.actionContext).catch(() => null);
    await this.views.publishGrants();
    this.server.start();
    this.lockLink.start();
    this.detach(this.storage.db.packDormant());
  }

  async close(): Promise<void> {
    this.closed = true;
    this.views.stop();
    this.server.stop();
    this.lockLink.stop();
    await this.storage.db.close();
  }

  /** The server goes first, for keys and other devices' changes, and last, for the locks' reports. */
  async sync(lockIds?: string[]): Promise<void> {
    await this.server.syncNow();
    await this.lockLink.syncNow(lockIds);
    this.views.flush();
    await this.server.uploadNow();
  }

  /** After the account's key has been replaced, which changes what every lock and PIN shows. */
  redraw(): void {
    this.views.invalidate(this.storage.db.tables.lock.all().map(({ id }) => id));
  }

  setForeground(active: boolean): void {
    this.lockLink.setForeground(active);
    if (!active) return;
    this.views.publishAll();
    this.server.refreshSoon();
  }

  readonly detach = (work: Promise<unknown>): void => {
    work.catch((error: unknown) => {
      if (!this.closed && !(error instanceof Refusal)) this.setup.ports.onError?.(error);
    });
  };

  private serverListener(): ServerLinkListener {
    return {
      onConnectionChange: () => this.views.publishAll(),
      onEvents: (events) => this.log.announce(events),
      onUnauthorised: this.setup.onUnauthorised,
    };
  }

  private lockListener(): LockLinkListener {
    return {
      onRadioChange: () => this.views.publishAll(),
      onNearbyChange: (lockIds) => this.views.invalidate(lockIds, { nearby: true }),
      onProgress: (lockId) => this.views.invalidate([lockId]),
      onEvents: async (lockId, body) => {
        // Online, the server announces these in a moment, with what only it knows about gaps.
        if (this.server.connection !== "online") await this.log.addFromLock(lockId, body);
      },
    };
  }

  private async onStored(changes: Change[]): Promise<void> {
    if (this.closed) return;
    const byLockId = ["lock", "note", "audit", "carried"];
    const lockIds = new Set(
      changes.flatMap(({ table, record }) =>
        byLockId.includes(table) ? record.id : (record.lock_id ?? [])
      )
    );
    await this.views.publishChanges(changes, lockIds);
    if (this.closed) return;
    if (changes.some(({ entry }) => entry?.op?.attempts === 0)) this.server.uploadSoon();
    // Only the server's time can tell whether it is the lock or this device that is wrong.
    const locks = changes.flatMap(
      ({ table, record }) => (table === "lock" && this.storage.db.tables.lock.get(record.id)) || []
    );
    if (locks.some(isClockWrong) && !this.storage.serverTime.isFresh()) this.server.refreshSoon();
    for (const lockId of lockIds) this.lockLink.of(lockId).syncIfNeeded();
  }
}
