import { buildExportRequest, buildStockCriteria } from './filters';
import { getForecastHeadline } from './forecastHeadline';
import { formatAmounts, formatDailyUnits } from './format';
import { listProjectionPoints } from './projectionPoints';

const RUNNING_OUT = {
  available: 30,
  arrivals: [],
  forecast_daily_units: 3,
  run_out_date: '2027-01-20',
  earliest_run_out_date: '2027-01-17',
  latest_run_out_date: '2027-01-23',
  horizonDate: '2027-03-10',
};

test.each([
  [{}, 'Wed, Jan 20', 'Likely between Jan 17 and Jan 23'],
  [{ latest_run_out_date: null }, 'Wed, Jan 20', 'As early as Jan 17, or after Mar 10'],
  [{ run_out_date: null }, 'Past Mar 10', 'If sales pick up, as early as Jan 17'],
  [{ available: 0 }, 'Out of stock', 'Nothing is on its way'],
  [{ forecast_daily_units: 0 }, 'No recent sales', 'The forecast starts with the next sale.'],
])('the headline for %j is "%s"', (overrides, value, detail) => {
  expect(getForecastHeadline({ ...RUNNING_OUT, ...overrides })).toMatchObject({ value, detail });
});

test('an arrival is a vertical step from the stock that was left', () => {
  const days = [
    { date: '2027-01-10', expected: 6, low: 6, high: 6 },
    { date: '2027-01-11', expected: 43, low: 40, high: 45 },
  ];

  const points = listProjectionPoints(days, [{ date: '2027-01-11', quantity: 40 }], '2027-01-10');

  expect(points.map(({ x, y }) => [Math.round(x), y])).toEqual([
    [0, 6],
    [1, 3],
    [1, 43],
  ]);
});

test('the headline says when its date counts inbound units', () => {
  const arrivals = [{ date: '2027-01-15', quantity: 40, is_estimated: false }];

  expect(getForecastHeadline({ ...RUNNING_OUT, arrivals }).label).toMatch(/with inbound$/);
});

test('one sale a month does not read as zero a day', () => {
  expect(formatDailyUnits(1 / 30)).toBe('0.03');
});

test('amounts in two currencies are listed, not summed', () => {
  const amounts = [
    { currency: 'USD', amount: 36000 },
    { currency: 'GBP', amount: 40 },
  ];

  expect(formatAmounts(amounts)).toBe('$360 + £0.40');
});

test('the export has the filters of the list', () => {
  const criteria = buildStockCriteria({ status: 'at_risk', brand: 'Forge' }, ' mug ', undefined);

  expect(buildExportRequest(criteria).params).toEqual({
    search: 'mug',
    brand: 'Forge',
    is_at_risk: true,
  });
});
