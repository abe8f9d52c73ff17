import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Stack } from '@/components/common/Stack';
import { divideOrNull, formatPercent } from '@/lib/format/numbers';
import type { SalesReport } from '@/lib/sales/salesReport';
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
  listRankingMetrics,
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

function renderShare(row: RankingRow, report: SalesReport) {
  const share = divideOrNull(row.current.revenue_amount, report.current.sums?.revenue_amount ?? 0);
  return (
    <Stack gap="xs">
      <AppText variant="caption" color="secondary">
        {formatPercent(share)}
      </AppText>
      <ProgressBar label={i18n.t('analytics:share')} fraction={share ?? 0} />
    </Stack>
  );
}

function listColumns(
  dimension: RankingDimension,
  report: SalesReport,
  hasShare: boolean,
): TableColumn<RankingRow>[] {
  const columns: (TableColumn<RankingRow> | false)[] = [
    {
      key: 'name',
      title: i18n.t(`analytics:dimensions.${dimension}`),
      flex: 3.5,
      render: (row) => renderName(row, dimension, { subtitle: formatRowDetail(row, dimension) }),
    },
    hasShare && {
      key: 'share',
      title: i18n.t('analytics:share'),
      flex: 1.5,
      render: (row) => renderShare(row, report),
    },
    ...listRankingMetrics(report).map((metric) => ({
      key: metric,
      title: i18n.t(`dashboard:metrics.${metric}`),
      align: 'right' as const,
      isSortable: true,
      render: (row: RankingRow) => renderFigure(row, metric, report.currency),
    })),
    !report.isUploadOnly && {
      key: 'margin',
      title: i18n.t('dashboard:metrics.margin'),
      width: 64,
      align: 'right',
      render: (row) => formatMargin(row.current),
    },
  ];
  return columns.filter((column) => column !== false);
}

function openRow({ key }: RankingRow, dimension: RankingDimension, currency: string): void {
  const params = { rowKey: key === UNKNOWN_KEY ? undefined : key, currency };
  if (dimension === 'brand' || dimension === 'supplier') {
    navigate('AnalyticsProducts', { dimension, ...params });
  } else {
    navigate('AnalyticsOrders', { dimension, ...params });
  }
}

type Options = {
  /** The figure that leads a phone row. */
  metric?: RankingMetric;
  /** Adds a column with each row's share of the report's revenue. */
  hasShare?: boolean;
};

/** The list props that show ranking rows and open their details. */
export function getRankingListProps(
  dimension: RankingDimension,
  report: SalesReport,
  { metric = 'revenue', hasShare = false }: Options = {},
) {
  return {
    columns: listColumns(dimension, report, hasShare),
    getKey: (row: RankingRow) => row.key,
    onPressRow: (row: RankingRow) => openRow(row, dimension, report.currency),
    renderRow: (row: RankingRow) =>
      renderName(row, dimension, {
        subtitle: formatOtherFigures(row.current, metric, report),
        trailing: renderFigure(row, metric, report.currency),
      }),
  };
}
