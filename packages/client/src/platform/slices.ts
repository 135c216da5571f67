import { sleep, type Clock } from "@smartlock/protocol";

const SLICE_MS = 40;
/** Work that starts this soon after other work is taken to have held up the screen along with it. */
const FOLLOWS_WITHIN_MS = 100;

const lastSlices = new WeakMap<Clock, { usedMs: number; leftAt: number }>();

/** Passes that follow one another share a slice, or many short ones would add up to a long wait. */
function resumeSlice(clock: Clock): number {
  const [last, now] = [lastSlices.get(clock), clock.uptime()];
  return last && now - last.leftAt < FOLLOWS_WITHIN_MS ? now - last.usedMs : now;
}

/** Like `map`, but long work lets the screen draw and answer between slices. */
export async function mapInSlices<Item, Result>(
  clock: Clock,
  items: Iterable<Item>,
  work: (item: Item) => Result
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStart = resumeSlice(clock);
  for (const item of items) {
    if (clock.uptime() - sliceStart > SLICE_MS) {
      await endSlice(clock);
      sliceStart = clock.uptime();
    }
    results.push(work(item));
  }
  const leftAt = clock.uptime();
  lastSlices.set(clock, { usedMs: leftAt - sliceStart, leftAt });
  return results;
}

/** More records than can be gone through at once without holding up the screen. */
export const MANY_RECORDS = 1000;

/** Lets the screen draw and answer. */
export function endSlice(clock: Clock): Promise<void> {
  lastSlices.delete(clock);
  return sleep(clock, 0);
}
