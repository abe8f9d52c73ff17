import type { MarketplaceState, StoreState, Totals } from '@/lib/api/generated';

import { getDefaultPeriod } from './history';
import { getLastUpdateTime } from './lastUpdate';
import { formatMetricFigure, getMetricChange, getPartialCoverage } from './metrics';
import { buildSalesReports, type ReportFilters, type SalesData } from './salesReport';
import { sumRows } from './totals';

const STORE: StoreState = {
  id: 1,
  region: 'na',
  status: 'active',
  last_sync_at: null,
  backfill_percent: null,
};
const US: MarketplaceState = {
  id: 'US',
  store_id: 1,
  country_code: 'US',
  currency: 'USD',
  time_zone: 'America/Los_Angeles',
  utc_offset_minutes: -420,
  today: '2026-07-15',
  history_start_date: '2025-01-01',
  history_end_date: '2026-07-15',
  history_gaps: [],
  comparison_end_minute: 9 * 60 + 30,
  missing_cost_count: 0,
};
const FILTERS: ReportFilters = {
  period: { preset: '7d' },
  channel: 'all',
  isComparing: true,
  comparisonKind: 'previous',
};

function createRow(date: string, revenue: number, overrides: Partial<Totals> = {}): Totals {
  return {
    ...sumRows([]),
    date,
    marketplace_id: 'US',
    currency: 'USD',
    channel: 'FBA',
    revenue_amount: revenue,
    ...overrides,
  };
}

function createData(overrides: Partial<SalesData>): SalesData {
  return {
    stores: [STORE],
    daily_totals: [],
    partial_day_totals: [],
    hourly_totals: [],
    ...overrides,
  };
}

function buildReport(
  data: Partial<SalesData>,
  filters: Partial<ReportFilters> = {},
  marketplace = US,
) {
  const [report] = buildSalesReports(createData(data), [marketplace], { ...FILTERS, ...filters });
  if (!report) throw new Error('buildSalesReports returned no report');
  return report;
}

const COMPARISON_ROWS = {
  daily_totals: [
    createRow('2026-07-02', 100),
    createRow('2026-07-08', 900),
    createRow('2026-07-09', 600),
  ],
  partial_day_totals: [createRow('2026-07-08', 300), createRow('2026-07-14', 5000)],
};

test("a preset cuts the comparison's last day at the current time", () => {
  const report = buildReport(COMPARISON_ROWS);

  expect(report.comparison?.sums?.revenue_amount).toBe(400);
  expect(getMetricChange('revenue', report)).toEqual({ kind: 'percent', value: 0.5 });
});

test('a custom range compares whole days', () => {
  const report = buildReport(COMPARISON_ROWS, {
    period: { preset: 'custom', range: { start: '2026-07-09', end: '2026-07-16' } },
  });

  expect(report.comparison?.sums?.revenue_amount).toBe(1000);
});

test('the same period last year is a second comparison', () => {
  const report = buildReport(
    { daily_totals: [createRow('2025-07-09', 70), createRow('2025-07-08', 5)] },
    { comparisonKind: 'last_year' },
  );

  expect(report.comparison?.sums?.revenue_amount).toBe(70);
});

test('there is no comparison when the history starts inside it', () => {
  expect(
    buildReport(COMPARISON_ROWS, {}, { ...US, history_start_date: '2026-07-03' }).comparison,
  ).toBeNull();
});

test('the channel filter leaves out the other channel', () => {
  const rows = [createRow('2026-07-15', 100), createRow('2026-07-15', 20, { channel: 'FBM' })];

  expect(buildReport({ daily_totals: rows }, { channel: 'FBM' }).current.sums?.revenue_amount).toBe(
    20,
  );
});

test("today has one bucket an hour, known up to the marketplace's current hour", () => {
  const report = buildReport(
    { hourly_totals: [{ ...createRow('2026-07-15', 250), hour: 8 }] },
    { period: { preset: 'today' } },
  );

  expect(report.current.buckets.slice(7, 11).map((sums) => sums?.revenue_amount)).toEqual([
    0,
    250,
    0,
    undefined,
  ]);
});

test('marketplaces are summed only within one currency', () => {
  const marketplaces = [
    US,
    { ...US, id: 'DE', currency: 'EUR' },
    { ...US, id: 'FR', currency: 'EUR' },
  ];
  const rows = marketplaces.map(({ id, currency }) =>
    createRow('2026-07-15', 100, { marketplace_id: id, currency }),
  );

  const reports = buildSalesReports(createData({ daily_totals: rows }), marketplaces, FILTERS);

  expect(reports.map((report) => formatMetricFigure('revenue', report))).toEqual([
    '$1.00',
    '€2.00',
  ]);
});

test('margin divides by the revenue that has costs', () => {
  const row = createRow('2026-07-15', 100_000, {
    covered_revenue_amount: 50_000,
    costed_revenue_amount: 50_000,
    profit_amount: 15_000,
  });
  const report = buildReport({ daily_totals: [row] });

  expect(formatMetricFigure('margin', report)).toBe('30.0%');
  expect(getPartialCoverage(report.current.sums, 'costs')).toBe(0.5);
});

test('profit without any cost is unknown, not zero', () => {
  expect(
    formatMetricFigure('profit', buildReport({ daily_totals: [createRow('2026-07-15', 100)] })),
  ).toBe('—');
});

test('estimated fees mark profit but not revenue', () => {
  const report = buildReport({
    daily_totals: [
      createRow('2026-07-15', 100, {
        covered_revenue_amount: 100,
        profit_amount: 40,
        estimated_fee_amount: 15,
      }),
    ],
  });

  expect([formatMetricFigure('profit', report), formatMetricFigure('revenue', report)]).toEqual([
    '≈ $0.40',
    '$1.00',
  ]);
});

test('a store fed by uploads has unknown refunds', () => {
  expect(
    formatMetricFigure('refunds', buildReport({ stores: [{ ...STORE, status: 'uploaded' }] })),
  ).toBe('—');
});

test('days after the history are unknown, not zero', () => {
  expect(buildReport({}, {}, { ...US, history_end_date: '2026-06-30' }).current.sums).toBeNull();
});

test('an old history opens on its last 30 days', () => {
  expect(getDefaultPeriod([{ start: '2025-01-01', end: '2025-12-31' }], '2026-07-15')).toEqual({
    preset: 'custom',
    range: { start: '2025-12-01', end: '2025-12-31' },
  });
});

test('a history shorter than 30 days opens on all of it', () => {
  const range = { start: '2026-07-01', end: '2026-07-12' };

  expect(getDefaultPeriod([range], '2026-07-15')).toEqual({ preset: 'custom', range });
});

test('there is no comparison with a period that has a gap', () => {
  const gaps = [{ start_date: '2026-07-03', end_date: '2026-07-06' }];

  expect(buildReport(COMPARISON_ROWS, {}, { ...US, history_gaps: gaps }).comparison).toBeNull();
});

test('days in a gap are unknown, not zero', () => {
  const gaps = [{ start_date: '2026-07-10', end_date: '2026-07-11' }];

  const { buckets } = buildReport({}, {}, { ...US, history_gaps: gaps }).current;

  expect(buckets.slice(0, 3).map((sums) => sums?.revenue_amount)).toEqual([0, undefined, 0]);
});

test('yesterday is compared hour by hour', () => {
  const report = buildReport(
    { hourly_totals: [{ ...createRow('2026-07-13', 250), hour: 8 }] },
    { period: { preset: 'custom', range: { start: '2026-07-14', end: '2026-07-15' } } },
  );

  expect(report.comparison?.buckets[8]?.revenue_amount).toBe(250);
});

test('a disconnected store keeps its profit', () => {
  const row = createRow('2026-07-15', 100, {
    known_fee_revenue_amount: 100,
    covered_revenue_amount: 100,
    profit_amount: 40,
  });

  const report = buildReport({ stores: [{ ...STORE, status: 'uploaded' }], daily_totals: [row] });

  expect(formatMetricFigure('profit', report)).toBe('$0.40');
});

test('the last update of a store that stopped syncing is its last sync', () => {
  const stores = [{ ...STORE, last_sync_at: '2026-07-03T12:00:00Z' }];

  expect(getLastUpdateTime({ server_time: '2026-07-15T16:30:00Z', stores }, [US])).toBe(
    Date.parse('2026-07-03T12:00:00Z'),
  );
});
