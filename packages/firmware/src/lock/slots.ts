/** Slots are numbered from 1. The wished one is taken if it exists and is free. */
export function lowestFreeSlot(
  holders: Iterable<{ slot: number | null }>,
  capacity: number,
  wish = 0
): number | null {
  const taken = new Uint8Array(capacity + 1);
  taken[0] = 1;
  for (const { slot } of holders) taken[slot ?? 0] = 1;
  const slot = taken[wish] === 0 ? wish : taken.indexOf(0);
  return slot === -1 ? null : slot;
}
