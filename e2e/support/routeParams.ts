import type {
  AdRowPage,
  FeedbackCampaignList,
  OrderPage,
  PlanPage,
  ScoutItemList,
  StockPage,
  SupplierList,
  SyncResponse,
} from '@/lib/api/generated';
import { addDays } from '@/lib/dates/calendar';
import type { AppParamList, RouteName } from '@/navigation/routes';

import { callApi } from '../../test/support/devApi';

/** Requires an entry for each screen that has mandatory parameters. */
type RequiredParamsByRoute = {
  [Name in RouteName as undefined extends AppParamList[Name] ? never : Name]: AppParamList[Name];
};

export type ParamsByRoute = RequiredParamsByRoute & Partial<Record<RouteName, object>>;

/** Route parameters that name records of the account, which must have a generated store. */
export async function fetchRouteParams(account: { token: string }): Promise<ParamsByRoute> {
  async function fetchFirstItem<Page extends { items: unknown[] }>(path: string) {
    const [item] = (await callApi<Page>('GET', path, account)).items;
    if (!item) throw new Error(`GET ${path} returned no items`);
    return item as Page['items'][number];
  }

  const { stores, marketplaces } = await callApi<SyncResponse>('GET', '/sync', account);
  const today = marketplaces[0]?.today ?? '';
  const adPeriod = `start_date=${addDays(today, -30)}&end_date=${today}`;
  const adPath = `/ads/rows?level=keyword&currency=USD&${adPeriod}`;
  const { items: adRows } = await callApi<AdRowPage>('GET', adPath, account);
  const keyword = adRows.find(({ keyword_id: keywordId }) => keywordId !== null);
  if (!keyword?.keyword_id) throw new Error(`GET ${adPath} returned no keyword_id`);
  const { product_id: productId, brand } = await fetchFirstItem<StockPage>('/inventory');
  const { id: supplierId } = await fetchFirstItem<SupplierList>('/suppliers');
  const campaign = await fetchFirstItem<FeedbackCampaignList>('/feedback-campaigns');
  const scoutItem = await fetchFirstItem<ScoutItemList>('/scout/items');

  return {
    AdCampaign: { campaignId: keyword.campaign_id },
    AdKeyword: { campaignId: keyword.campaign_id, keywordId: keyword.keyword_id },
    AnalyticsOrders: { dimension: 'product', rowKey: String(productId) },
    AnalyticsProducts: { dimension: 'brand', rowKey: brand ?? '' },
    FeedbackCampaign: { campaignId: campaign.id },
    FirstSync: { storeId: stores[0]?.id ?? 0 },
    Order: { orderId: (await fetchFirstItem<OrderPage>('/orders')).id },
    Product: { productId },
    ProductEdit: { productId },
    PurchasePlan: { planId: (await fetchFirstItem<PlanPage>('/purchase-plans')).id },
    ScoutProduct: { scoutProductId: scoutItem.product.id },
    Supplier: { supplierId },
    SupplierProducts: { supplierId },
  };
}
