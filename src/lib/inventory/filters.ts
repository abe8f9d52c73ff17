import type { Channel, StockSort, Urgency } from '@/lib/api/generated';

export const STOCK_STATUSES = [
  'at_risk',
  'order_now',
  'order_soon',
  'enough',
  'overstock',
  'discontinued',
  'no_lead_time',
] as const;

export type StockStatus = (typeof STOCK_STATUSES)[number];

export interface StockFilters {
  status?: StockStatus;
  channel?: Channel;
  supplierId?: string;
  brand?: string;
}

export interface StockOrder {
  sort: StockSort;
  direction: 'asc' | 'desc';
}

export const DEFAULT_STOCK_ORDER: StockOrder = { sort: 'urgency', direction: 'asc' };

export const NO_STOCK_FILTERS: StockFilters = {
  status: undefined,
  channel: undefined,
  supplierId: undefined,
  brand: undefined,
};

function getUrgency(status: StockStatus | undefined): Urgency | undefined {
  return status === 'at_risk' || status === 'no_lead_time' ? undefined : status;
}

/** The filter arguments that the stock list, the timeline and the export share. */
export function buildStockCriteria(
  { status, channel, supplierId, brand }: StockFilters,
  search: string,
  marketplaceId: string | undefined,
) {
  return {
    marketplaceId,
    search: search.trim() || undefined,
    channel,
    supplierId,
    brand,
    urgency: getUrgency(status),
    isAtRisk: status === 'at_risk' ? true : undefined,
    isLeadTimeSet: status === 'no_lead_time' ? false : undefined,
  };
}

export type StockCriteria = ReturnType<typeof buildStockCriteria>;

export function buildExportRequest(criteria: StockCriteria) {
  const { marketplaceId, supplierId, isAtRisk, isLeadTimeSet, ...otherParams } = criteria;
  return {
    path: '/exports/inventory',
    fileName: 'inventory.csv',
    params: {
      ...otherParams,
      marketplace_id: marketplaceId,
      supplier_id: supplierId,
      is_at_risk: isAtRisk,
      is_lead_time_set: isLeadTimeSet,
    },
  };
}
