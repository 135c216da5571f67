/** A first try is followed by this many retries before the work shows as failed. */
export const MAX_RETRIES = 5;
/** After those, whatever ends access is still tried this often. */
export const SLOW_RETRY_MS = 5 * 60_000;

export function backoffMs(failures: number): number {
  return Math.min(1000 * 2 ** (failures - 1), 30_000);
}
