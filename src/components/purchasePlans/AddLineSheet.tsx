import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { SearchField } from '@/components/common/SearchField';
import { Sheet } from '@/components/common/Sheet';
import { Touchable } from '@/components/common/Touchable';
import { StockItem } from '@/components/inventory/StockItem';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { useAccount } from '@/hooks/useAccount';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import {
  type PlanDetail,
  type StockRow,
  useAddPlanLineMutation,
  useListStockQuery,
} from '@/lib/api/generated';
import { formatInteger } from '@/lib/format/numbers';
import { DEFAULT_STOCK_ORDER } from '@/lib/inventory/filters';
import { formatDaysLeft, getStockKey } from '@/lib/inventory/format';

const MAX_ROW_COUNT = 15;
const PAGE_SIZE = 200;

type Props = { plan: PlanDetail; onAdded: (row: StockRow) => void; onClose: () => void };

/** Lists the supplier's most urgent SKUs. A search covers every SKU in the plan's currency. */
export function AddLineSheet({ plan, onAdded, onClose }: Props) {
  const { t } = useTranslation('purchasePlans', { keyPrefix: 'add' });
  const [addLine, { error, isLoading }] = useAddPlanLineMutation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const marketplaceIds = useAccount()
    .marketplaces.filter(({ currency }) => currency === plan.currency)
    .map(({ id }) => id);
  const isOnline = useIsOnline();
  const { marketplaceId } = useMarketplaceScope();
  // Without a connection, the stored first page of the inventory is all that can be offered.
  const query = useListStockQuery(
    isOnline
      ? {
          search,
          supplierId: search ? undefined : (plan.supplier_id ?? undefined),
          marketplaceId: marketplaceIds.length === 1 ? marketplaceIds[0] : undefined,
          limit: PAGE_SIZE,
        }
      : { marketplaceId, ...DEFAULT_STOCK_ORDER },
  );
  const plannedKeys = new Set(plan.lines.map(getStockKey));
  const rows = (query.currentData?.items ?? [])
    .filter((row) => !plannedKeys.has(getStockKey(row)))
    .filter((row) => row.marketplace_ids.some((id) => marketplaceIds.includes(id)))
    .slice(0, MAX_ROW_COUNT);

  const addRow = async (row: StockRow) => {
    const { product_id, pool, restock_quantity } = row;
    const planLineCreation = { product_id, pool, quantity: Math.max(restock_quantity, 1) };
    if (!(await addLine({ planId: plan.id, planLineCreation })).error) onAdded(row);
  };

  return (
    <Sheet isOpen onClose={onClose} title={t('title')}>
      {isOnline && (
        <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('search')} />
      )}
      <ErrorBanner error={error} />
      <ScreenState
        query={query}
        isEmpty={() => rows.length === 0}
        empty={{
          icon: 'search-outline',
          title: t('emptyTitle'),
          message: t('emptyMessage'),
          isPlain: true,
        }}
      >
        {() =>
          rows.map((row) => (
            <Touchable key={getStockKey(row)} disabled={isLoading} onPress={() => void addRow(row)}>
              <StockItem
                item={row}
                trailing={
                  <AppText variant="label" weight="semibold" color="accent">
                    {row.restock_quantity > 0
                      ? t('quantity', { value: formatInteger(row.restock_quantity) })
                      : t('any')}
                  </AppText>
                }
              >
                <AppText variant="caption" color="secondary">
                  {row.available === 0
                    ? formatDaysLeft(row)
                    : t('stock', { days: formatDaysLeft(row) })}
                </AppText>
              </StockItem>
            </Touchable>
          ))
        }
      </ScreenState>
    </Sheet>
  );
}
