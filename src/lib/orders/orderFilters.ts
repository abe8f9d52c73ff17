import { isValid } from 'date-fns/isValid';

import type { ListOrdersApiArg, OrderStatus } from '@/lib/api/generated';
import { type IsoDate, toLocalDate } from '@/lib/dates/calendar';
import { type PeriodSelection, resolvePeriod } from '@/lib/dates/periods';
import { CHANNEL_FILTERS, type ChannelFilter } from '@/lib/sales/totals';

export const STATUS_FILTERS = [
  'all',
  'pending',
  'unshipped',
  'shipped',
  'delivered',
  'canceled',
] as const;
export const PERIOD_PRESETS = ['today', '7d', '30d'] as const;

const ORDER_ID_PATTERN = /^#?[0-9A-Z]{3}-\d{7}-\d{7}$/i;
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

export type OrderFilters = {
  status: 'all' | OrderStatus;
  channel: ChannelFilter;
  period: PeriodSelection | null;
  currency?: string;
  productId?: number;
};

/** The filters as the Orders route holds them, so that a reload or a link keeps them. */
export type OrderParams = Pick<OrderFilters, 'currency' | 'productId'> &
  Partial<Record<'status' | 'channel' | 'period' | 'startDate' | 'endDate', string>>;

function isDate(text: string | undefined): text is IsoDate {
  return text !== undefined && DATE_PATTERN.test(text) && isValid(toLocalDate(text));
}

function parsePeriod({ period, startDate: start, endDate: end }: OrderParams) {
  if (isDate(start) && isDate(end) && start < end)
    return { preset: 'custom', range: { start, end } } as const;
  const preset = PERIOD_PRESETS.find((candidate) => candidate === period);
  return preset ? { preset } : null;
}

/** An invalid value in `params` selects everything. */
export function parseOrderParams(params: OrderParams = {}): OrderFilters {
  return {
    status: STATUS_FILTERS.find((status) => status === params.status) ?? 'all',
    channel: CHANNEL_FILTERS.find((channel) => channel === params.channel) ?? 'all',
    period: parsePeriod(params),
    currency: params.currency,
    productId: params.productId,
  };
}

/** Every key is present, so that the result replaces the route's earlier parameters. */
export function formatOrderParams(filters: Partial<OrderFilters>): OrderParams {
  const { status, channel, period, currency, productId } = filters;
  const range = period?.preset === 'custom' ? period.range : undefined;
  return {
    status: status === 'all' ? undefined : status,
    channel: channel === 'all' ? undefined : channel,
    period: range ? undefined : period?.preset,
    startDate: range?.start,
    endDate: range?.end,
    currency,
    productId,
  };
}

type Context = { search: string; marketplaceId: string | undefined; today: IsoDate };

/** A complete order number finds its order in any marketplace, whatever the filters. */
export function getOrderArguments(
  filters: OrderFilters,
  { search, marketplaceId, today }: Context,
): ListOrdersApiArg {
  if (ORDER_ID_PATTERN.test(search)) return { search };
  const range = filters.period && resolvePeriod(filters.period, today);
  return {
    marketplaceId,
    currency: marketplaceId === undefined ? filters.currency : undefined,
    channel: filters.channel === 'all' ? undefined : filters.channel,
    status: filters.status === 'all' ? undefined : filters.status,
    startDate: range?.start,
    endDate: range?.end,
    productId: filters.productId,
    search: search || undefined,
  };
}
