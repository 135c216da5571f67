import type { Echo } from "@smartlock/domain";
import { chunk } from "es-toolkit";
import type { Notice } from "./notices";
import type { Db, FeedKind, Tables } from "./tables";

/** Keeps a statement well inside both engines' limits on parameters. */
const ROWS_PER_STATEMENT = 1000;

/** Runs a statement for each slice of `items`, and not at all when there are none. */
export async function inSlices<Item, Row>(
  items: readonly Item[],
  statement: (slice: Item[]) => { execute(): Promise<Row[]> }
): Promise<Row[]> {
  const rows: Row[][] = [];
  for (const slice of chunk(items, ROWS_PER_STATEMENT)) rows.push(await statement(slice).execute());
  return rows.flat();
}

type FeedEntry = Pick<Tables["feed"], "kind" | "record_id">;
type LastStep = (write: Write, ids: string[]) => Promise<void>;

/** One writing transaction. Feed entries and notices are collected, and sent as it commits. */
export class Write {
  private readonly feedEntries = new Map<string, Map<string, FeedEntry>>();
  private readonly feedHeads = new Map<string, number>();
  private readonly notices = new Map<string, Notice>();
  private readonly lastSteps = new Map<LastStep, Set<string>>();

  constructor(
    readonly db: Db,
    readonly now: number,
    readonly newId: () => string
  ) {}

  /** Puts a record at the end of an account's change feed. Only `announce` calls this. */
  addToFeed(accountId: string, kind: FeedKind, id: string): void {
    const entries = this.feedEntries.get(accountId) ?? new Map<string, FeedEntry>();
    this.feedEntries.set(accountId, entries.set(kind + id, { kind, record_id: id }));
  }

  notify(notice: Notice): void {
    this.notices.set(JSON.stringify(notice), notice);
  }

  /** Has `step` run once, just before the commit, with the ids of all the calls that name it. */
  gather(step: LastStep, ids: string[]): void {
    const gathered = this.lastSteps.get(step) ?? new Set();
    for (const id of ids) gathered.add(id);
    this.lastSteps.set(step, gathered);
  }

  /** After the commit: what it added to a feed, unless that is more than its reply has `told`. */
  echo(
    accountId: string,
    told: { kind: FeedKind; ids: string[] },
    epoch: string
  ): Echo | undefined {
    const added = [...(this.feedEntries.get(accountId)?.keys() ?? [])];
    const keys = new Set(told.ids.map((id) => told.kind + id));
    if (added.length === 0 || !added.every((key) => keys.has(key))) return undefined;
    const cursor = this.feedHeads.get(accountId)!;
    return { epoch, since: cursor - added.length, cursor };
  }

  /** A head's row stays locked until the commit, so an account's entries commit in `seq` order. */
  async finish(): Promise<Notice[]> {
    for (const [step, ids] of this.lastSteps) await step(this, [...ids]);
    const rows: Tables["feed"][] = [];
    for (const account_id of [...this.feedEntries.keys()].sort()) {
      const entries = this.feedEntries.get(account_id)!;
      const head = await this.db
        .updateTable("feed_heads")
        .set((eb) => ({ seq: eb("seq", "+", entries.size) }))
        .where("account_id", "=", account_id)
        .returning("seq")
        .executeTakeFirstOrThrow();
      this.feedHeads.set(account_id, head.seq);
      let seq = head.seq - entries.size;
      for (const entry of entries.values()) rows.push({ account_id, ...entry, seq: ++seq });
      this.notify({ type: "changed", account: account_id });
    }
    await inSlices(rows, (slice) =>
      this.db
        .insertInto("feed")
        .values(slice)
        .onConflict((conflict) =>
          conflict
            .columns(["account_id", "kind", "record_id"])
            .doUpdateSet((eb) => ({ seq: eb.ref("excluded.seq") }))
        )
    );
    return [...this.notices.values()];
  }
}
