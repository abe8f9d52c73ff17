import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Columns } from '@/components/common/Columns';
import { Fill } from '@/components/common/Fill';
import { ListScreen } from '@/components/common/ListScreen';
import { PeriodPicker } from '@/components/common/PeriodPicker';
import { ProductTile } from '@/components/common/ProductTile';
import { Row } from '@/components/common/Row';
import type { TableColumn, TableSort } from '@/components/common/tableTypes';
import { ProductRow } from '@/components/products/ProductRow';
import { RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { useIsDemo } from '@/hooks/useAccess';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { usePagedList } from '@/hooks/usePagedList';
import { useServerToday } from '@/hooks/useServerToday';
import { api, type PriceLogEntry } from '@/lib/api/generated';
import { type PeriodSelection, resolvePeriod } from '@/lib/dates/periods';
import { describeReason, formatPriceChange } from '@/lib/repricer/text';
import { navigationRef } from '@/navigation/navigate';
import { useRouteParams } from '@/navigation/useRouteParams';

import { ChangeDetails, ChangeTime } from './ChangeDetails';
import { openPricing } from './openPricing';
import { ResultBadge } from './ResultBadge';
import type { RepricerViewProps } from './viewTypes';

const RESULT_FILTERS = ['all', 'applied', 'clamped', 'failed'] as const;

export function LogView({ getScreenProps }: RepricerViewProps) {
  const { t } = useTranslation('repricer');
  const today = useServerToday();
  const isDemo = useIsDemo();
  const { marketplaceId } = useMarketplaceScope();
  const parameters = useRouteParams('Repricer');
  const result = RESULT_FILTERS.find((name) => name === parameters?.result) ?? 'all';
  const setResult = (name: string) => navigationRef.setParams({ result: name });
  const [period, setPeriod] = useState<PeriodSelection>({ preset: '30d' });
  const [sort, setSort] = useState<TableSort>({ key: 'time', direction: 'desc' });
  const range = resolvePeriod(period, today);
  const list = usePagedList(api.endpoints.listPriceChanges, {
    marketplaceId,
    startDate: range.start,
    endDate: range.end,
    result: result === 'all' ? undefined : result,
    direction: sort.direction,
  });

  const columns: TableColumn<PriceLogEntry>[] = [
    {
      key: 'product',
      title: t('listings.product'),
      flex: 3,
      render: ({ product }) => <ProductRow product={product} />,
    },
    { key: 'price', title: t('listings.price'), flex: 2, render: formatPriceChange },
    {
      key: 'reason',
      title: t('log.reason'),
      flex: 4,
      render: (change) => <AppText variant="label">{describeReason(change)}</AppText>,
    },
    {
      key: 'time',
      title: t('log.time'),
      flex: 2,
      isSortable: true,
      render: (row) => <ChangeTime change={row} />,
    },
    {
      key: 'result',
      title: t('log.result'),
      width: 90,
      render: (change) => <ResultBadge change={change} />,
    },
  ];

  const renderRow = ({ product, ...change }: PriceLogEntry) => (
    <Row gap="md" align="start">
      <ProductTile imageUrl={product.image_url} category={product.category} title={product.title} />
      <Fill>
        <ChangeDetails change={change} productTitle={product.title} />
      </Fill>
    </Row>
  );

  return (
    <ListScreen
      {...getScreenProps()}
      {...list.listProps}
      columns={columns}
      sort={sort}
      onSortChange={setSort}
      getKey={({ id }) => String(id)}
      renderRow={renderRow}
      onPressRow={openPricing}
      listFooter={<RefreshErrorBanner query={list} />}
      placeholder={
        <ScreenState
          query={list}
          onClearFilters={result === 'all' ? undefined : () => setResult('all')}
          empty={{
            icon: 'time-outline',
            title: t('log.emptyTitle'),
            message: t('log.emptyMessage'),
          }}
        />
      }
    >
      <Columns>
        <PeriodPicker value={period} onChange={setPeriod} today={today} isCustomDisabled={isDemo} />
        <View style={styles.resultFilter}>
          <ChipGroup
            options={RESULT_FILTERS.map((value) => ({ value, label: t(`log.results.${value}`) }))}
            value={result}
            onChange={setResult}
          />
        </View>
      </Columns>
    </ListScreen>
  );
}

const styles = StyleSheet.create({ resultFilter: { flexGrow: 1, justifyContent: 'center' } });
