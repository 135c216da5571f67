import { compareNames, isTransferOpen, MINUTE_MS, type Lock } from "@smartlock/domain";
import { groupBy, pick, uniqBy } from "es-toolkit";
import type { StoreApi } from "zustand/vanilla";
import { endSlice, MANY_RECORDS, mapInSlices } from "../platform/slices";
import { foldGroups, type FoldedGroups } from "../rules/groups";
import type { Change } from "../storage/database";
import type { PairingCandidate } from "../storage/tables";
import { accessView } from "./accessView";
import { BatteryNotices } from "./batteryNotices";
import { clockWarning } from "./clockWarning";
import type { ViewContext } from "./context";
import { firstAfter, GrantLists } from "./grantLists";
import { helperViews, roundViews } from "./helperViews";
import { conditionChangesAt } from "./lockCondition";
import { isGone, lockView } from "./lockView";
import { OnDemandViews } from "./onDemandViews";
import { PublishedGrants } from "./publishedGrants";
import { PublishedMap } from "./publishedMap";
import { PublishedPeople } from "./publishedPeople";
import { reuse, reuseList } from "./reuse";
import type { AccessView, ClientState, LockView } from "./state";
import { transferNews } from "./transferNews";

const LOCKS_A_SLICE = 400;

/** Turns records into what the screens show. It redraws only the locks that something touched. */
export class Publisher {
  private readonly dirty = new Set<string>();
  /** When time alone next changes a lock's view. */
  private readonly changesAt = new Map<string, number>();
  private readonly battery: BatteryNotices;
  private readonly grantLists: GrantLists;
  private readonly locks = new PublishedMap<LockView>();
  private readonly grants: PublishedGrants;
  private readonly people: PublishedPeople;
  private readonly onDemand: OnDemandViews | null;
  private groups: FoldedGroups = foldGroups([]);
  private nearbyChanged = false;
  private scheduled = false;
  private stopped = false;
  private wakeAt = Infinity;
  private cancelTimer = (): void => {};

  constructor(
    private readonly context: ViewContext,
    private readonly store: StoreApi<ClientState>
  ) {
    this.battery = new BatteryNotices(context);
    this.grantLists = new GrantLists(context);
    this.grants = new PublishedGrants(context, this.grantLists);
    this.people = new PublishedPeople(context);
    this.onDemand =
      context.db.readsOnDemand && !context.background
        ? new OnDemandViews(context, this.grantLists, () => this.groups)
        : null;
  }

  private get state(): ClientState {
    return this.store.getState();
  }

  stop(): void {
    this.stopped = true;
    this.cancelTimer();
  }

  /** For changes that come in bursts, such as adverts: they are published together. */
  invalidate(lockIds: string[], also?: { nearby: true }): void {
    for (const id of lockIds) this.touch(id);
    this.nearbyChanged ||= !!also;
    if (this.scheduled) return;
    this.scheduled = true;
    void Promise.resolve().then(() => this.flush());
  }

  flush(): void {
    if (this.scheduled) this.publish();
  }

  async publishChanges(changes: Change[], lockIds: Set<string>): Promise<void> {
    if (changes.every(({ table }) => table === "valueAudit")) return;
    const { grant } = this.context.db.tables;
    const { group, invitee = [], pairing = [], person } = groupBy(changes, ({ table }) => table);
    for (const id of lockIds) this.grantLists.forget(id);
    const unpublished = [...lockIds];
    if (changes.length > MANY_RECORDS && !this.onDemand) {
      // Storing so many and publishing them each fill a slice of their own.
      await endSlice(this.context.ports.clock);
      await this.drawGrantsInSlices(lockIds);
      await endSlice(this.context.ports.clock);
      while (unpublished.length > LOCKS_A_SLICE) {
        for (const id of unpublished.splice(0, LOCKS_A_SLICE)) this.dirty.add(id);
        this.publish();
        await endSlice(this.context.ports.clock);
      }
    }
    for (const id of unpublished) this.dirty.add(id);
    if (group) this.regroup();
    for (const { record } of invitee)
      for (const { lock_id } of grant.where("invitee", record.id)) this.touch(lock_id);
    for (const { record } of pairing) {
      const { replaces } = record as PairingCandidate;
      if (replaces) this.touch(replaces);
    }
    this.publish(person ? { people: this.peopleAfter(person) } : {});
  }

  /** Works out every grant's status once the grants are loaded, without holding up the screen. */
  async publishGrants(): Promise<void> {
    if (!this.onDemand)
      await this.drawGrantsInSlices(this.context.db.tables.lock.all().map(({ id }) => id));
    this.publishAll({ grantsLoaded: true, people: this.peopleAfter() });
  }

  /** For a change of the connection, the radio or the time. */
  publishAll(patch?: Partial<ClientState>): void {
    const { lock, group, access } = this.context.db.tables;
    this.groups = foldGroups(group.all());
    if (this.onDemand) this.onDemand.forgetAll();
    else
      for (const id of [...this.state.locks.keys(), ...lock.all().map(({ id }) => id)])
        this.dirty.add(id);
    for (const { lock_id } of access.all()) this.dirty.add(lock_id);
    this.publish(patch);
  }

  private async drawGrantsInSlices(lockIds: Iterable<string>): Promise<void> {
    const { context } = this;
    await mapInSlices(context.ports.clock, lockIds, (id) => {
      const lock = context.db.tables.lock.get(id);
      if (lock) this.grantLists.of(lock, context.now());
    });
  }

  private peopleAfter(changes?: Change[]): ClientState["people"] {
    if (this.onDemand) return this.onDemand.people();
    const ids = changes?.map(({ record }) => record.id) ?? this.context.db.tables.person.ids();
    return this.people.after(ids);
  }

  private touch(lockId: string): void {
    this.dirty.add(lockId);
    this.grantLists.forget(lockId);
  }

  private regroup(): void {
    const { lock, group } = this.context.db.tables;
    const before = this.groups.byId;
    this.groups = foldGroups(group.all());
    if (this.onDemand) return this.onDemand.forgetAll();
    for (const { id, group_id } of lock.all()) {
      const [was, is] = [before.get(group_id ?? ""), this.groups.byId.get(group_id ?? "")];
      if (was?.id !== is?.id || was?.name !== is?.name) this.dirty.add(id);
    }
  }

  private publish(patch: Partial<ClientState> = {}): void {
    const { context } = this;
    this.scheduled = false;
    if (this.stopped) return;
    const before = { ...this.state, ...patch };
    const { gateway, transfer, pairing } = context.db.tables;
    const now = context.now();
    const unfinished = pairing
      .all()
      .filter(({ dismissed }) => !dismissed)
      .sort((a, b) => b.created_at - a.created_at);
    const next: ClientState = {
      ...before,
      ...(this.onDemand?.locks(this.dirty) ?? this.redrawLocks(before, now)),
      access: this.redrawAccess(before.access, now),
      account: reuse(before.account, context.profile().account),
      connection: context.links.connection(),
      lastSyncAt: context.profile().synced_at,
      clockWarning: clockWarning(context),
      radio: context.links.radio(),
      nearby: this.nearbyChanged ? new Map(context.links.adverts) : before.nearby,
      groups: reuseList(before.groups, this.groups.listed),
      helpers: reuseList(before.helpers, helperViews(context, this.groups)),
      rounds: reuseList(before.rounds, roundViews(context, now)),
      gateways: reuseList(
        before.gateways,
        gateway.all().map((each) => ({ ...each, key_lost: context.keyring.isHubKeyLost(each) }))
      ),
      transfers: reuseList(
        before.transfers,
        transfer.all().filter((item) => isTransferOpen(item, now))
      ),
      transferNews: before.grantsLoaded
        ? reuse(before.transferNews, transferNews(context, now))
        : before.transferNews,
      unfinishedPairings: reuseList(
        before.unfinishedPairings,
        uniqBy(unfinished, (item) => item.hardware_id).map((item) =>
          pick(item, ["id", "hardware_id", "name", "group", "time_zone", "replaces"])
        )
      ),
      unsent: context.db.unsent,
    };
    this.dirty.clear();
    this.nearbyChanged = false;
    this.wakeBy(now - (now % MINUTE_MS) + MINUTE_MS, now);
    this.store.setState(next);
  }

  private redrawLocks(before: ClientState, now: number): Pick<ClientState, "locks" | "grants"> {
    const { context, locks, grants } = this;
    for (const id of this.dirty) {
      const lock = context.db.tables.lock.get(id);
      if (!lock || isGone(lock)) {
        locks.set(id, undefined);
        grants.remove(id);
        this.changesAt.delete(id);
        continue;
      }
      const list = before.grantsLoaded ? grants.show(lock, now) : null;
      const group = this.groups.byId.get(lock.group_id ?? "");
      const view = reuse(
        before.locks.get(id),
        lockView(context, lock, { group, grants: list?.unsettled ?? null, now })
      );
      locks.set(id, view);
      this.watchTime(lock, list?.until ?? null, now);
      this.battery.check(view);
    }
    return { locks: locks.map, grants: grants.map };
  }

  private redrawAccess(before: readonly AccessView[], now: number): readonly AccessView[] {
    const redrawn = [...this.dirty].flatMap((id) => this.context.db.tables.access.ofLock(id));
    const kept = before.filter(({ lock_id }) => !this.dirty.has(lock_id));
    if (redrawn.length === 0 && kept.length === before.length) return before;
    const views = [...kept, ...redrawn.map((access) => accessView(this.context, access, now))];
    return reuseList(
      before,
      views.sort((a, b) => compareNames(a.lock.name, b.lock.name) || (a.id < b.id ? -1 : 1))
    );
  }

  private watchTime(lock: Lock, grantsUntil: number | null, now: number): void {
    const next = firstAfter(now, [grantsUntil, lock.lockout_until, ...conditionChangesAt(lock)]);
    this.changesAt.set(lock.id, next);
    this.wakeBy(next, now);
  }

  private wakeBy(moment: number, now: number): void {
    if (moment >= this.wakeAt || !this.context.background) return;
    this.cancelTimer();
    this.wakeAt = moment;
    this.cancelTimer = this.context.ports.clock.after(Math.min(moment - now, MINUTE_MS), () =>
      this.tick()
    );
  }

  private tick(): void {
    const now = this.context.now();
    this.wakeAt = Infinity;
    for (const [id, moment] of this.changesAt) {
      if (moment <= now) this.dirty.add(id);
      else this.wakeBy(moment, now);
    }
    for (const { lock_id } of this.state.access) this.dirty.add(lock_id);
    this.publish();
    for (const lock of this.state.locks.values()) this.battery.check(lock);
  }
}
