/** Slots are numbered from 1. The preferred one is taken if it exists and is free. */
export function lowestFreeSlot(
  holders: Iterable<{ slot: number | null }>,
  capacity: number,
  preferred = 0
): number | null {
  const taken = new Uint8Array(capacity + 1);
  taken[0] = 1;
  for (const { slot } of holders) taken[slot ?? 0] = 1;
  const slot = taken[preferred] === 0 ? preferred : taken.indexOf(0);
  return slot === -1 ? null : slot;
}
