/** A first try is followed by this many retries before the work shows as failed. */
export const MAX_RETRIES = 5;

export function backoffMs(failures: number): number {
  return Math.min(1000 * 2 ** (failures - 1), 30_000);
}
