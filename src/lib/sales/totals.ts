import type { Channel, Totals } from '@/lib/api/generated';

export const CHANNEL_FILTERS = ['all', 'FBA', 'FBM'] as const;
export type ChannelFilter = 'all' | Channel;

/** The additive fields of a totals row. */
export type Sums = Omit<Totals, 'date' | 'marketplace_id' | 'currency' | 'channel'>;

const ZERO_SUMS: Sums = {
  sales_amount: 0,
  revenue_amount: 0,
  unit_count: 0,
  order_count: 0,
  refund_amount: 0,
  fee_amount: 0,
  cost_amount: 0,
  profit_amount: 0,
  covered_revenue_amount: 0,
  covered_refund_amount: 0,
  covered_fee_amount: 0,
  costed_revenue_amount: 0,
  known_fee_revenue_amount: 0,
  estimated_fee_amount: 0,
  estimated_price_line_count: 0,
};
const SUM_NAMES = Object.keys(ZERO_SUMS) as (keyof Sums)[];

/** `rows` must all have one currency. */
export function sumRows(rows: readonly Sums[]): Sums {
  const sums = { ...ZERO_SUMS };
  for (const row of rows) {
    for (const name of SUM_NAMES) sums[name] += row[name];
  }
  return sums;
}

export function matchesChannel(row: Totals, channel: ChannelFilter): boolean {
  return channel === 'all' || row.channel === channel;
}
