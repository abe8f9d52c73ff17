import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/common/ChipGroup';
import { FilterSheet } from '@/components/common/FilterSheet';
import type { SheetControlProps } from '@/components/common/Sheet';
import type { InventorySummary } from '@/lib/api/generated';
import {
  DEFAULT_STOCK_ORDER,
  NO_STOCK_FILTERS,
  STOCK_STATUSES,
  type StockFilters,
  type StockOrder,
} from '@/lib/inventory/filters';

import { ChoiceFilter } from './ChoiceFilter';

const CHANNELS = ['FBA', 'FBM'] as const;
const ASCENDING_SORTS = ['urgency', 'days_left', 'title'] as const;
const DESCENDING_SORTS = ['restock_quantity', 'daily_units', 'available'] as const;

type Props = SheetControlProps & {
  summary: InventorySummary | undefined;
  filters: StockFilters;
  onFiltersChange: (changes: StockFilters) => void;
  /** Omitted for a list with a fixed order. */
  order?: StockOrder;
  onOrderChange: (order: StockOrder) => void;
  children?: ReactNode;
};

export function StockFilterSheet(props: Props) {
  const { isOpen, onClose, summary, filters, onFiltersChange, order, onOrderChange } = props;
  const { t } = useTranslation(['inventory', 'common']);
  const reset = () => {
    onFiltersChange(NO_STOCK_FILTERS);
    onOrderChange(DEFAULT_STOCK_ORDER);
  };

  return (
    <FilterSheet isOpen={isOpen} onClose={onClose} onReset={reset}>
      <ChipGroup
        label={t('filters.status')}
        options={[null, ...STOCK_STATUSES].map((value) => ({
          value,
          label: t(`status.${value ?? 'all'}`),
        }))}
        value={filters.status ?? null}
        onChange={(status) => onFiltersChange({ status: status ?? undefined })}
      />
      <ChipGroup
        label={t('common:channels.label')}
        options={[null, ...CHANNELS].map((value) => ({
          value,
          label: t(`common:channels.${value ?? 'all'}`),
        }))}
        value={filters.channel ?? null}
        onChange={(channel) => onFiltersChange({ channel: channel ?? undefined })}
      />
      <ChoiceFilter
        label={t('filters.supplier')}
        allLabel={t('filters.allSuppliers')}
        options={summary?.suppliers.map(({ id, name }) => ({ value: id, label: name })) ?? []}
        value={filters.supplierId}
        onChange={(supplierId) => onFiltersChange({ supplierId })}
      />
      <ChoiceFilter
        label={t('filters.brand')}
        allLabel={t('filters.allBrands')}
        options={summary?.brands.map((brand) => ({ value: brand, label: brand })) ?? []}
        value={filters.brand}
        onChange={(brand) => onFiltersChange({ brand })}
      />
      {order && (
        <ChipGroup
          label={t('sort.label')}
          options={[...ASCENDING_SORTS, ...DESCENDING_SORTS].map((value) => ({
            value,
            label: t(`sort.${value}`),
          }))}
          value={order.sort}
          onChange={(sort) =>
            onOrderChange({
              sort,
              direction: DESCENDING_SORTS.some((key) => key === sort) ? 'desc' : 'asc',
            })
          }
        />
      )}
      {props.children}
    </FilterSheet>
  );
}
