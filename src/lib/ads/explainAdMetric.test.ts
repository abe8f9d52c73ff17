import type { AdPeriod } from '@/lib/api/generated';

import { explainSpendShare } from './explainAdMetric';

test.each([
  [10_000, { label: 'Spend', value: '$100.00' }],
  [4_000, { label: 'Spend on days with order history', value: '$40.00' }],
])(
  'the share of sales is explained with a spend of %d and its denominator',
  (spend, expectedRow) => {
    const period: AdPeriod = {
      start_date: '2026-07-01',
      end_date: '2026-07-08',
      totals: { spend_amount: 10_000, sales_amount: 30_000, click_count: 9, impression_count: 90 },
      days: [],
      spend_share: spend / 80_000,
      spend_share_operands: { spend_amount: spend, store_sales_amount: 80_000 },
    };

    expect(explainSpendShare(period, 'USD')).toEqual([
      expectedRow,
      { label: 'All your store’s sales', value: '$800.00' },
    ]);
  },
);
