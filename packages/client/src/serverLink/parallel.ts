import pLimit from "p-limit";

const PARALLEL_REQUESTS = 6;

/** After a failure it starts no more, and rejects once those under way have ended. */
export async function eachInParallel<T>(
  items: T[],
  work: (item: T) => Promise<void>,
  atOnce = PARALLEL_REQUESTS
): Promise<void> {
  const limit = pLimit(atOnce);
  const failures: unknown[] = [];
  const attempt = async (item: T): Promise<void> => {
    if (failures.length === 0) await work(item).catch((error: unknown) => failures.push(error));
  };
  await Promise.all(items.map((item) => limit(attempt, item)));
  if (failures.length > 0) throw failures[0];
}
