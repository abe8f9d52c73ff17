import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { getRecordedBody, getRecordedRoute, type RouteTemplate } from '@/demo/sample';
import type { ProductPage, ScoutItemList, StockPage, SyncResponse } from '@/lib/api/generated';
import { goBack, navigate, navigationRef } from '@/navigation/navigate';
import { routeNames, type AppParamList, type RouteName } from '@/navigation/routes';

import { renderDemo, waitUntilLoaded } from './support/demoApp';

const MAIN_TAB_PATTERN = /^(Dashboard|Orders|Inventory|Scout|More)$/;

function getFirstItem<Page extends { items: unknown[] }>(template: RouteTemplate) {
  return getRecordedBody<Page>(template).items[0] as Page['items'][number];
}

function getFirstId<Id>(template: RouteTemplate): Id {
  return getFirstItem<{ items: { id: Id }[] }>(template).id;
}

const { product_id: productId, brand } = getFirstItem<StockPage>('/inventory');
const supplierId = getFirstItem<ProductPage>('/products').supplier_id ?? '';
const keywordParams = getRecordedRoute('/ads/rows').responses.find(
  ({ params }) => params.keyword_id,
)?.params;
const campaignId = String(keywordParams?.campaign_id);

/** Its type requires an entry for each screen that has mandatory parameters. */
const PARAMS_BY_ROUTE: {
  [Name in RouteName as undefined extends AppParamList[Name] ? never : Name]: AppParamList[Name];
} = {
  AdCampaign: { campaignId },
  AdKeyword: { campaignId, keywordId: String(keywordParams?.keyword_id) },
  AnalyticsOrders: { dimension: 'product', rowKey: String(productId) },
  AnalyticsProducts: { dimension: 'brand', rowKey: brand ?? '' },
  FeedbackCampaign: { campaignId: getFirstId('/feedback-campaigns') },
  FirstSync: { storeId: getRecordedBody<SyncResponse>('/sync').stores[0]?.id ?? 0 },
  Order: { orderId: getFirstId('/orders') },
  Product: { productId },
  ProductEdit: { productId },
  PurchasePlan: { planId: getFirstId('/purchase-plans') },
  ScoutProduct: { scoutProductId: getFirstItem<ScoutItemList>('/scout/items').product.id },
  Supplier: { supplierId },
  SupplierProducts: { supplierId },
};

type Element = ReturnType<typeof screen.getByRole>;

function getRouteKey() {
  return navigationRef.getCurrentRoute()?.key;
}

async function waitForScreen() {
  await waitUntilLoaded();
  expect(screen.queryByText('This screen ran into a problem')).not.toBeOnTheScreen();
}

async function pressElement(element: Element) {
  await fireEvent.press(element);
  await waitForScreen();
}

/** The enabled tabs, segments and filter chips. A custom period opens a sheet. */
function findOptionsByLabel(): Map<string, Element> {
  const options = [
    ...screen.queryAllByRole('tab', { disabled: false }),
    ...screen
      .queryAllByRole('button', { disabled: false })
      .filter(({ props }) => props.accessibilityState?.selected !== undefined),
  ];
  const entries = options.map((option) => {
    const label = within(option).queryAllByText(/\w/).at(-1)?.children.join('') ?? '';
    return [label, option] as const;
  });
  return new Map(entries.filter(([label]) => label !== 'Custom' && !MAIN_TAB_PATTERN.test(label)));
}

/** Opens the first row, if it leads to another screen, and returns. */
async function openFirstRow() {
  const [row] = screen.queryAllByTestId('item-row');
  if (!row) return;
  const routeKey = getRouteKey();
  await pressElement(row);
  if (getRouteKey() === routeKey) return;
  await act(async () => goBack());
  await waitForScreen();
}

/** Selects each option once, depth first, so that a tab's own options precede the next tab. */
async function selectEachOption(seenLabels = new Set<string>()) {
  const labels = [...findOptionsByLabel().keys()].filter((label) => !seenLabels.has(label));
  for (const label of labels) {
    const option = findOptionsByLabel().get(label);
    if (!option) continue;
    await pressElement(option);
    await openFirstRow();
    await selectEachOption(new Set([...seenLabels, ...labels]));
  }
}

test.each(routeNames)('the sample answers %s with its options and rows', async (name) => {
  const { failedRequests } = await renderDemo();
  const params = (PARAMS_BY_ROUTE as Partial<AppParamList>)[name];

  await act(async () => navigate(...([name, params] as Parameters<typeof navigate>)));
  await waitForScreen();
  await openFirstRow();
  await selectEachOption();

  expect(failedRequests).toEqual([]);
});
