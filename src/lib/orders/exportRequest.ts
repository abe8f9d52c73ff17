import type { ExportRequest } from '@/hooks/useExport';
import type { ListOrdersApiArg } from '@/lib/api/generated';

/** The CSV download of the orders that `filters` list. */
export function createOrderExportRequest(filters: ListOrdersApiArg): ExportRequest {
  return {
    path: '/exports/orders',
    fileName: 'orders.csv',
    params: {
      marketplace_id: filters.marketplaceId,
      channel: filters.channel,
      status: filters.status,
      start_date: filters.startDate,
      end_date: filters.endDate,
      product_id: filters.productId,
      buyer_key: filters.buyerKey,
      search: filters.search,
    },
  };
}
