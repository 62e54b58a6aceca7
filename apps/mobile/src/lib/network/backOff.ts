const FIRST_RETRY_MS = 2_000;

/** Doubles with each failure in a row, up to `longestMs`. */
export function retryDelayMs(failures: number, longestMs: number): number {
  return Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), longestMs);
}
