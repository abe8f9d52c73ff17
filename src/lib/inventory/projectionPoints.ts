import { sum } from 'd3-array';

import type { ProjectedDay, StockArrival } from '@/lib/api/generated';
import { countDays, type IsoDate } from '@/lib/dates/calendar';

// The chart needs a distinct x for each point.
const ARRIVAL_OFFSET_DAYS = 0.01;

export interface ProjectionPoint {
  /** Days from today. */
  x: number;
  y: number;
  low: number;
  high: number;
  /** Set on the point that precedes an arrival. */
  arrivingQuantity?: number;
}

/** A day's stock includes its arrivals, so each arrival gets an earlier point: a vertical step. */
export function listProjectionPoints(
  days: readonly ProjectedDay[],
  arrivals: readonly Pick<StockArrival, 'date' | 'quantity'>[],
  today: IsoDate,
): ProjectionPoint[] {
  return days.flatMap(({ date, expected, low, high }) => {
    const point = { x: countDays(today, date), y: expected, low, high };
    const arrivingQuantity = sum(arrivals, (arrival) =>
      arrival.date === date ? arrival.quantity : 0,
    );
    if (arrivingQuantity === 0) return point;
    const subtractArrival = (quantity: number) => Math.max(0, quantity - arrivingQuantity);
    const pointBeforeArrival = {
      x: point.x - ARRIVAL_OFFSET_DAYS,
      y: subtractArrival(expected),
      low: subtractArrival(low),
      high: subtractArrival(high),
      arrivingQuantity,
    };
    return [pointBeforeArrival, point];
  });
}
