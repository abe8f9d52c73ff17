import type { OrderPage, RunOutTimeline, StockPage } from '@/lib/api/generated';
import type { ApiRequest } from '@/lib/api/transport';

import { sendDemoRequest } from './demoTransport';

function sendRequest(request: ApiRequest) {
  return sendDemoRequest(request, { token: null, organizationId: null });
}

async function fetchPage<Page>(url: string, params: ApiRequest['params'] = {}): Promise<Page> {
  return (await sendRequest({ url, params })).data as Page;
}

test.each(['POST', 'PUT', 'DELETE'])('%s is refused', async (method) => {
  const { error } = await sendRequest({ url: '/suppliers', method });

  expect(error).toEqual({ status: 403, code: 'demo_read_only' });
});

test.each([
  { url: '/unknown' },
  { url: '/orders/0' },
  { url: '/inventory/timeline', params: { sales_percent: 150 } },
])('an unrecorded request gets an error, not a similar response: %j', async (request) => {
  expect((await sendRequest(request)).error?.code).toBe('demo_not_recorded');
});

test('a parameter with its default value matches a recording without it', async () => {
  const page = await fetchPage('/inventory/timeline', { sales_percent: 100, search: undefined });

  expect(page).toHaveProperty('horizon_days', 60);
});

test('orders are filtered by channel and found by SKU', async () => {
  const { items } = await fetchPage<OrderPage>('/orders', { channel: 'FBM', search: 'brd-walnut' });

  expect(new Set(items.map(({ channel }) => channel))).toEqual(new Set(['FBM']));
  expect(items.map(({ title }) => title)).toContain('Walnut cutting board');
});

test('orders can be listed oldest first', async () => {
  const { items } = await fetchPage<OrderPage>('/orders', { sort: 'time', direction: 'asc' });
  const times = items.map((order) => Date.parse(order.purchased_at));

  expect(times).toEqual([...times].sort((first, second) => first - second));
});

test('stock is sorted, then limited', async () => {
  const params = { sort: 'daily_units', direction: 'desc', limit: 1 };
  const { items } = await fetchPage<StockPage>('/inventory', params);

  expect(items.map(({ sku }) => sku)).toEqual(['BTL-750']);
});

test('the counts of a filtered list describe its rows', async () => {
  const params = { search: 'BTL-750' };
  const stock = await fetchPage<StockPage>('/inventory', params);
  const timeline = await fetchPage<RunOutTimeline>('/inventory/timeline', params);

  expect(stock.urgency_counts.filter(({ count }) => count > 0)).toEqual([
    { urgency: 'order_now', count: 1 },
  ]);
  expect(timeline).toMatchObject({ run_out_count: 1, late_count: 1 });
  expect(timeline.weeks.filter(({ count }) => count > 0)).toHaveLength(1);
});
