import { ChangeIndicator } from '@/components/common/ChangeIndicator';
import { IconTile } from '@/components/common/IconTile';
import { ListRow, type ListRowProps } from '@/components/common/ListRow';
import type { TableColumn } from '@/components/common/tableTypes';
import {
  formatFigure,
  formatMargin,
  formatOtherFigures,
  formatRowDetail,
  formatRowName,
  getFigure,
  getRowChange,
  RANKING_METRICS,
  type RankingMetric,
  UNKNOWN_KEY,
} from '@/lib/analytics/rankingText';
import type { RankingDimension, RankingRow } from '@/lib/api/generated';
import { i18n } from '@/locales';
import { navigate } from '@/navigation/navigate';

import { ProductLabelRow } from './ProductLabelRow';
import { TrailingFigure } from './TrailingFigure';

export const DIMENSION_ICONS = {
  product: { icon: 'cube-outline', tone: 'warning' },
  brand: { icon: 'ribbon-outline', tone: 'violet' },
  supplier: { icon: 'business-outline', tone: 'info' },
  customer: { icon: 'person-outline', tone: 'positive' },
} as const;
const UNKNOWN_ICON = { icon: 'help-outline', tone: 'neutral' } as const;

function renderName(
  row: RankingRow,
  dimension: RankingDimension,
  rowProps: Pick<ListRowProps, 'subtitle' | 'trailing'>,
) {
  if (row.product) return <ProductLabelRow product={row.product} {...rowProps} />;
  const icon = row.key === UNKNOWN_KEY ? UNKNOWN_ICON : DIMENSION_ICONS[dimension];
  return (
    <ListRow
      leading={<IconTile {...icon} size={40} />}
      title={formatRowName(row, dimension)}
      titleLines={1}
      {...rowProps}
    />
  );
}

function renderFigure(row: RankingRow, metric: RankingMetric, currency: string) {
  const isNegative = (getFigure(row.current, metric) ?? 0) < 0;
  return (
    <TrailingFigure
      value={formatFigure(row.current, metric, currency)}
      tone={isNegative ? 'negative' : undefined}
    >
      <ChangeIndicator
        change={getRowChange(row, metric)}
        currency={metric === 'units' ? undefined : currency}
      />
    </TrailingFigure>
  );
}

function listColumns(dimension: RankingDimension, currency: string): TableColumn<RankingRow>[] {
  return [
    {
      key: 'name',
      title: i18n.t(`analytics:dimensions.${dimension}`),
      flex: 3.5,
      render: (row) => renderName(row, dimension, { subtitle: formatRowDetail(row, dimension) }),
    },
    ...RANKING_METRICS.map((metric) => ({
      key: metric,
      title: i18n.t(`dashboard:metrics.${metric}`),
      align: 'right' as const,
      isSortable: true,
      render: (row: RankingRow) => renderFigure(row, metric, currency),
    })),
    {
      key: 'margin',
      title: i18n.t('dashboard:metrics.margin'),
      width: 64,
      align: 'right',
      render: (row) => formatMargin(row.current),
    },
  ];
}

function openRow({ key }: RankingRow, dimension: RankingDimension, currency: string): void {
  if (dimension === 'brand' || dimension === 'supplier') {
    navigate('AnalyticsProducts', { dimension, rowKey: key || undefined, currency });
  } else {
    navigate('AnalyticsOrders', { dimension, rowKey: key, currency });
  }
}

/** The list props that show ranking rows and open their details. Phone rows lead with `metric`. */
export function getRankingListProps(
  dimension: RankingDimension,
  currency: string,
  metric: RankingMetric,
) {
  return {
    columns: listColumns(dimension, currency),
    getKey: (row: RankingRow) => row.key,
    onPressRow: (row: RankingRow) => openRow(row, dimension, currency),
    renderRow: (row: RankingRow) =>
      renderName(row, dimension, {
        subtitle: formatOtherFigures(row.current, metric, currency),
        trailing: renderFigure(row, metric, currency),
      }),
  };
}
