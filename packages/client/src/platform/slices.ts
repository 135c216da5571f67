import { sleep, type Clock } from "@smartlock/protocol";

const SLICE_MS = 40;

/** Like `map`, but long work lets the screen draw and answer between slices. */
export async function mapInSlices<Item, Result>(
  clock: Clock,
  items: Iterable<Item>,
  work: (item: Item) => Result
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStart = clock.uptime();
  for (const item of items) {
    if (clock.uptime() - sliceStart > SLICE_MS) {
      await endSlice(clock);
      sliceStart = clock.uptime();
    }
    results.push(work(item));
  }
  return results;
}

/** More records than can be gone through at once without holding up the screen. */
export const MANY_RECORDS = 1000;

/** Lets the screen draw and answer. */
export function endSlice(clock: Clock): Promise<void> {
  return sleep(clock, 0);
}
