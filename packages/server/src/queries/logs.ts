import { eventResultSchema, methodsMatching, type LogFilter } from "@smartlock/domain";
import { sql, type RawBuilder } from "kysely";
import { holderName, type EventRow } from "./events";

export type PageKey = [occurredAt: number, seq: number, id: string];

const NEWEST_FIRST = sql`order by occurred_at desc, seq desc, id desc`;

/**
 * Each log index runs (scope, method, result, time). The query walks it once for every method and
 * result that the filter allows, and merges the walks. So four indexes serve all
 * combinations of filters, and no row is read that does not match.
 */
export function logQuery(
  ownerId: string,
  filter: LogFilter,
  key: PageKey | undefined,
  limit: number
): RawBuilder<EventRow> {
  const { lock_id, group_id, person_id, from, to } = filter;
  const conditions: RawBuilder<unknown>[] = [];
  if (lock_id) conditions.push(sql`lock_id = ${lock_id}`);
  if (group_id) conditions.push(sql`lock_id in (${locksOfGroup(ownerId, group_id)})`);
  if (!lock_id && !group_id) conditions.push(sql`owner_id = ${ownerId}`);
  if (person_id) conditions.push(sql`person_id = ${person_id}`);
  if (from !== undefined) conditions.push(sql`occurred_at >= ${from}`);
  // Only the tighter of the two upper bounds, because SQLite seeks by just one.
  if (key && key[0] < (to ?? Infinity)) {
    conditions.push(sql`(occurred_at, seq, id) < (${sql.join(key)})`);
  } else if (to !== undefined) {
    conditions.push(sql`occurred_at < ${to}`);
  }

  const methods = methodsMatching(filter);
  const results = filter.result ? [filter.result] : eventResultSchema.options;
  const walks = methods.flatMap((method) =>
    results.map(
      (result) => sql`select * from (
        select * from events
        where ${sql.join(conditions, sql` and `)} and method = ${method} and result = ${result}
        ${NEWEST_FIRST} limit ${limit}) as walk`
    )
  );
  return sql<EventRow>`select events.*, ${holderName} from (
    select * from (${sql.join(walks, sql` union all `)}) as walks ${NEWEST_FIRST} limit ${limit}
  ) as events ${NEWEST_FIRST}`;
}

function locksOfGroup(ownerId: string, groupIds: string): RawBuilder<unknown> {
  const isMember = sql`owner_id = ${ownerId} and group_id in (${sql.join(groupIds.split(","))})`;
  return sql`select id from locks where ${isMember}
    union all select id from removed_locks where ${isMember}`;
}
