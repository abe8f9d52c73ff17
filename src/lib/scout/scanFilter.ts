/** How long a barcode must be out of the camera's view before it counts as a new scan. */
const REPEAT_TIMEOUT_MS = 3000;

/** Returns a predicate that accepts only the first of the frames that show one barcode. */
export function createScanFilter(): (code: string, timeMs: number, isPaused?: boolean) => boolean {
  const lastFrameTimes = new Map<string, number>();
  return (code, timeMs, isPaused = false) => {
    for (const [key, frameTimeMs] of lastFrameTimes) {
      if (timeMs - frameTimeMs >= REPEAT_TIMEOUT_MS) lastFrameTimes.delete(key);
    }
    // A UPC-A is reported with and without a leading zero.
    const key = code.replace(/^0+/, '');
    const isNewScan = !lastFrameTimes.has(key);
    if (isNewScan && isPaused) return false;
    lastFrameTimes.set(key, timeMs);
    return isNewScan;
  };
}
