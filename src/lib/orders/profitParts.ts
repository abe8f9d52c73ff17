import { sum } from 'd3-array';

import type { OrderDetail } from '@/lib/api/generated';
import { divideOrNull } from '@/lib/format/numbers';

/** Sums the order's lines whose profit is known. The margin is over those same lines. */
export function sumProfitParts({ lines }: OrderDetail) {
  const knownLines = lines.filter((line) => line.profit_amount !== null);
  const revenue = sum(knownLines, (line) => line.revenue_amount);
  const profit = sum(knownLines, (line) => line.profit_amount);
  return {
    revenue,
    profit,
    cost: sum(knownLines, (line) => line.cost_amount),
    fees: sum(knownLines, (line) => line.fee_amount),
    refunds: sum(knownLines, (line) => line.refund_amount),
    margin: divideOrNull(profit, revenue),
  };
}
