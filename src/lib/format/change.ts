/** `percent` and `points` hold a ratio (0.124 is 12.4). `amount` holds the compared values' own unit. */
export type Change = { kind: 'percent' | 'amount' | 'points'; value: number };

/** A percentage of a zero or negative base has no meaning, so that change is an amount. */
export function computeChange(current: number | null, previous: number | null): Change | null {
  if (current === null || previous === null) return null;
  const difference = current - previous;
  return previous > 0
    ? { kind: 'percent', value: difference / previous }
    : { kind: 'amount', value: difference };
}

export function computePointChange(
  currentRatio: number | null,
  previousRatio: number | null,
): Change | null {
  if (currentRatio === null || previousRatio === null) return null;
  return { kind: 'points', value: currentRatio - previousRatio };
}
