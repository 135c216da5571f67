import { CompiledQuery } from "kysely";
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  type IRateLimiterOptions,
  type RateLimiterAbstract,
} from "rate-limiter-flexible";
import type { Engine } from "../storage/engine";
import type { Db } from "../storage/tables";

/** Processes share their counts through PostgreSQL. SQLite serves one, which counts in memory. */
export function createRateCounter(
  { db, postgres }: Engine,
  options: IRateLimiterOptions
): RateLimiterAbstract {
  const inMemory = new RateLimiterMemory(options);
  if (!postgres) return inMemory;
  const query = ({ text, values }: { text: string; values: unknown[] }) =>
    db.executeQuery(CompiledQuery.raw(text, values));
  return new RateLimiterPostgres({
    ...options,
    storeClient: { query },
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    // So that a remote unlock still works while the database cannot write.
    insuranceLimiter: inMemory,
  });
}

/** By the machine's time, which is what the library counts in. */
export async function deleteEndedRateWindows(db: Db): Promise<void> {
  await db.deleteFrom("rate_limits").where("expire", "<", Date.now()).execute();
}
