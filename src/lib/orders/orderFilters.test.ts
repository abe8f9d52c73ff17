import {
  formatOrderParams,
  getOrderArguments,
  type OrderFilters,
  parseOrderParams,
} from './orderFilters';

const FILTERS: OrderFilters = {
  status: 'unshipped',
  channel: 'FBM',
  period: { preset: 'custom', range: { start: '2026-06-01', end: '2026-07-01' } },
  productId: 7,
};
const CONTEXT = { marketplaceId: 'US', today: '2026-07-15' };

test.each([FILTERS, { ...FILTERS, period: { preset: '7d' } } as const])(
  'filters survive a round trip through the route parameters',
  (filters) => {
    expect(parseOrderParams(formatOrderParams(filters))).toEqual(filters);
  },
);

test('invalid route parameters select everything', () => {
  const params = { status: 'lost', channel: 'x', startDate: '2026-13-40', endDate: '2027-01-01' };

  expect(parseOrderParams(params)).toEqual({ status: 'all', channel: 'all', period: null });
});

test('a complete order number is searched without the filters', () => {
  const search = '111-0000000-0000001';

  expect(getOrderArguments(FILTERS, { ...CONTEXT, search })).toEqual({ search });
});

test('any other search keeps the filters', () => {
  expect(getOrderArguments(FILTERS, { ...CONTEXT, search: '111-0' })).toMatchObject({
    marketplaceId: 'US',
    status: 'unshipped',
    startDate: '2026-06-01',
  });
});
