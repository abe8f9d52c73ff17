import { WastedTermSheet } from '@/components/ads/WastedTermSheet';
import { getWastedTermListProps } from '@/components/ads/wastedTermListProps';
import { useListSort } from '@/components/analytics/useListSort';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AdPeriodPicker } from '@/components/ads/AdPeriodPicker';
import { AdRowsFooter, AdRowsPlaceholder } from '@/components/ads/AdRowsState';
import { AdSpendHero } from '@/components/ads/AdSpendHero';
import { CurrencyChips } from '@/components/analytics/CurrencyChips';
import { Banner } from '@/components/common/Banner';
import { ListScreen } from '@/components/common/ListScreen';
import { ExportButton } from '@/components/exports/ExportButton';
import { useAdFilters } from '@/hooks/useAdFilters';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { usePagedList } from '@/hooks/usePagedList';
import { convertToQueryParameters } from '@/lib/analytics/periodArguments';
import { type AdRow, api, useGetAdSummaryQuery } from '@/lib/api/generated';
import { formatInteger } from '@/lib/format/numbers';
import { formatMoney } from '@/lib/money/format';
import { useRouteParams } from '@/navigation/useRouteParams';
import { useAppDispatch } from '@/store/hooks';
import { salesFiltersChanged } from '@/store/salesFiltersSlice';

export default function WastedAdSpendScreen() {
  const { t } = useTranslation('ads');
  const params = useRouteParams('WastedAdSpend');
  const { label } = useMarketplaceScope();
  const { currency, rangeArguments, comparisonArguments } = useAdFilters(params?.currency);
  const { sort, sortArguments, onSortChange } = useListSort(['spend', 'clicks'] as const);
  const [openRow, setOpenRow] = useState<AdRow>();
  const filters = {
    ...rangeArguments,
    ...sortArguments,
    level: 'search_term',
    isWasted: true,
  } as const;
  const list = usePagedList(api.endpoints.listAdRows, filters);
  const summary = useGetAdSummaryQuery({ ...rangeArguments, ...comparisonArguments }).currentData;
  const wasted = summary?.wasted_spend;
  const items = list.currentData?.items ?? [];

  // A link from an attention item opens the period that the item describes.
  const dispatch = useAppDispatch();
  const preset = params?.preset;
  useEffect(() => {
    if (preset === '30d') dispatch(salesFiltersChanged({ period: { preset } }));
  }, [dispatch, preset]);

  return (
    <ListScreen
      {...list.listProps}
      {...getWastedTermListProps(currency)}
      sort={sort}
      onSortChange={onSortChange}
      onPressRow={setOpenRow}
      items={items}
      title={t('wasted.title')}
      subtitle={label}
      headerContent={<AdPeriodPicker />}
      actions={
        <ExportButton
          path="/exports/ads"
          params={convertToQueryParameters(filters)}
          fileName="spent-with-no-sales.csv"
        />
      }
      hero={
        wasted &&
        items.length > 0 && (
          <AdSpendHero
            label={t('wasted.count', {
              count: wasted.term_count,
              value: formatInteger(wasted.term_count),
            })}
            value={formatMoney(wasted.spend_amount, currency)}
          />
        )
      }
      placeholder={
        <AdRowsPlaceholder
          list={list}
          empty={{
            icon: 'checkmark-circle-outline',
            tone: 'positive',
            title: t('wasted.emptyTitle'),
            message: t('wasted.emptyMessage'),
          }}
        />
      }
      listFooter={<AdRowsFooter list={list} />}
    >
      <CurrencyChips value={currency} />
      {items.length > 0 && <Banner tone="info" icon="bulb-outline" message={t('wasted.advice')} />}
      {openRow && (
        <WastedTermSheet row={openRow} currency={currency} onClose={() => setOpenRow(undefined)} />
      )}
    </ListScreen>
  );
}
