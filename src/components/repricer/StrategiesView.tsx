import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { ListRow, type ListRowProps } from '@/components/common/ListRow';
import { ListScreen } from '@/components/common/ListScreen';
import { RowTile } from '@/components/common/RowTile';
import type { TableColumn } from '@/components/common/tableTypes';
import { PendingMark } from '@/components/offline/PendingMark';
import { ReadOnlyNotice } from '@/components/shell/ReadOnlyNotice';
import { RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { useCanEdit } from '@/hooks/useAccess';
import { type SortValues, useTableSort } from '@/hooks/useTableSort';
import { type StrategyDetail, useListStrategiesQuery } from '@/lib/api/generated';
import { formatInteger } from '@/lib/format/numbers';
import { describeRule, describeStrategy } from '@/lib/repricer/text';

import { StrategySheet } from './StrategySheet';
import type { RepricerViewProps } from './viewTypes';

const TILES = {
  match_lowest: { icon: 'swap-horizontal-outline', tone: 'info' },
  beat_lowest: { icon: 'trending-down-outline', tone: 'accent' },
  match_buybox: { icon: 'trophy-outline', tone: 'violet' },
} as const;

const SORT_VALUES: SortValues<StrategyDetail> = {
  name: ({ name }) => name.toLowerCase(),
  assigned: (strategy) => strategy.product_count,
  switchedOn: (strategy) => strategy.repriced_product_count,
};

function StrategyRow({
  strategy,
  ...rowProps
}: Partial<ListRowProps> & { strategy: StrategyDetail }) {
  return (
    <ListRow
      leading={
        <RowTile>
          <IconTile {...TILES[strategy.type]} />
        </RowTile>
      }
      title={strategy.name}
      footer={<PendingMark recordKey={`strategy:${strategy.id}`} />}
      {...rowProps}
    />
  );
}

export function StrategiesView({ getScreenProps }: RepricerViewProps) {
  const { t } = useTranslation('repricer', { keyPrefix: 'strategy' });
  const canEdit = useCanEdit();
  const query = useListStrategiesQuery();
  const sortProps = useTableSort(query.currentData?.items ?? [], SORT_VALUES);
  const [form, setForm] = useState<{ strategy?: StrategyDetail }>();
  const openCreation = () => setForm({});

  const columns: TableColumn<StrategyDetail>[] = [
    {
      key: 'name',
      title: t('name'),
      flex: 3,
      isSortable: true,
      render: (strategy) => <StrategyRow strategy={strategy} />,
    },
    { key: 'rule', title: t('rule'), flex: 2, render: describeRule },
    {
      key: 'competitors',
      title: t('competitors'),
      render: (strategy) => t(strategy.excludes_fbm ? 'fbaOnly' : 'allOffers'),
    },
    ...(['assigned', 'switchedOn'] as const).map((key) => ({
      key,
      title: t(key),
      align: 'right' as const,
      isSortable: true,
      render: (strategy: StrategyDetail) =>
        formatInteger(
          key === 'assigned' ? strategy.product_count : strategy.repriced_product_count,
        ),
    })),
  ];

  return (
    <>
      <ListScreen
        {...sortProps}
        {...getScreenProps(
          <IconButton
            variant="header"
            icon="add"
            label={t('add')}
            disabled={!canEdit}
            onPress={openCreation}
          />,
        )}
        columns={columns}
        getKey={({ id }) => id}
        renderRow={(strategy) => (
          <StrategyRow
            strategy={strategy}
            subtitle={describeStrategy(strategy)}
            value={t('productCount', { count: strategy.product_count })}
            hasChevron={canEdit}
          />
        )}
        onPressRow={canEdit ? (strategy) => setForm({ strategy }) : undefined}
        onRefresh={query.refetch}
        listFooter={<RefreshErrorBanner query={query} />}
        placeholder={
          <ScreenState
            query={query}
            empty={{
              icon: 'pricetags-outline',
              title: t('emptyTitle'),
              message: t('emptyMessage'),
              action: canEdit ? { label: t('emptyAction'), onPress: openCreation } : undefined,
            }}
          />
        }
      >
        <ReadOnlyNotice />
      </ListScreen>
      {form && <StrategySheet strategy={form.strategy} onClose={() => setForm(undefined)} />}
    </>
  );
}
